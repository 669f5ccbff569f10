/** What an administrator must know about the server. Each field is null while all is well. */
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { confirmRestoreSchema } from "@townkeep/domain/schemas/restores.js";
import { Router } from "express";

import { runNightlyBackup } from "../jobs/runNightlyBackup.js";
import { requirePermission } from "../middleware/requirePermission.js";
import { confirmRestore } from "../operations/restores.js";
import { findFailingMail } from "../queries/mailQueue.js";
import { getNextNumbers } from "../queries/nextNumbers.js";
import { findUnconfirmedRestore } from "../queries/restores.js";
import { findLowDiskSpace } from "../utils/diskSpace.js";

export function createServerStatusRouter(context) {
  const { db, jobFailures, runTransaction, settings } = context;
  const router = Router();
  router.use(requirePermission("manageOrganization"));

  router.get("/", async (req, res) => {
    const { orgId } = req.member;
    const restore = findUnconfirmedRestore(db, orgId);
    res.json({
      unconfirmedRestore: restore
        ? { ...restore, ...getNextNumbers(db, orgId) }
        : null,
      failingBackup: jobFailures.get(runNightlyBackup) ?? null,
      failingMail: findFailingMail(db) ?? null,
      lowDataDisk: await findLowDiskSpace(settings.dataDirectory),
      lowBackupDisk: await findLowDiskSpace(settings.backupsDirectory),
    });
  });

  router.post("/confirm-restore", async (req, res) => {
    const input = parseInput(confirmRestoreSchema, req.body);
    res.json(
      await runTransaction(() => confirmRestore(context, req.member, input)),
    );
  });

  return router;
}
