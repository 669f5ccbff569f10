import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { Router } from "express";

import { sendFullExport } from "../exports/fullExport.js";
import { EXPORTED_LISTS } from "../exports/lists.js";
import { sendCsvExport } from "../exports/sendCsvExport.js";
import { WRITE_LIST_TASK } from "../exports/writeList.js";
import { requirePermission } from "../middleware/requirePermission.js";

export function createExportsRouter(context) {
  const { clock } = context;
  const router = Router();

  router.get("/", requirePermission("manageOrganization"), (req, res) =>
    sendFullExport(context, res, req.member.orgId),
  );

  for (const [listName, { permission, querySchema }] of Object.entries(
    EXPORTED_LISTS,
  )) {
    router.get(
      `/${listName}.csv`,
      requirePermission(permission),
      (req, res) => {
        const input = {
          listName,
          viewer: req.member,
          query: parseInput(querySchema, req.query),
          now: clock.now(),
        };
        return sendCsvExport(context, res, {
          fileName: `${listName}.csv`,
          task: WRITE_LIST_TASK,
          input,
        });
      },
    );
  }

  return router;
}
