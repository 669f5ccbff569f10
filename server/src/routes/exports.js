import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { Router } from "express";

import { createCsvStream } from "../exports/csvStream.js";
import { FORMAT_LIST_PAGE_TASK } from "../exports/formatListPage.js";
import { createFullExportStream } from "../exports/fullExport.js";
import { EXPORTED_LISTS } from "../exports/lists.js";
import { requirePermission } from "../middleware/requirePermission.js";
import { sendDownload } from "../utils/sendDownload.js";

export function createExportsRouter(context) {
  const { clock, taskRunner } = context;
  const router = Router();

  router.get("/", requirePermission("manageOrganization"), (req, res) =>
    sendDownload(
      res,
      "townkeep-export.zip",
      createFullExportStream(context, req.member.orgId),
    ),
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
        return sendDownload(
          res,
          `${listName}.csv`,
          createCsvStream(taskRunner, FORMAT_LIST_PAGE_TASK, input),
        );
      },
    );
  }

  return router;
}
