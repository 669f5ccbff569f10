import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { Router } from "express";

import { sendFullExport } from "../exports/fullExport.js";
import { EXPORTED_LISTS } from "../exports/lists.js";
import { sendFileExport } from "../exports/sendFileExport.js";
import { WRITE_ASSET_LAYER_TASK } from "../exports/writeAssetLayer.js";
import { WRITE_LIST_TASK } from "../exports/writeList.js";
import { requirePermission } from "../middleware/requirePermission.js";

export function createExportsRouter(context) {
  const { clock } = context;
  const router = Router();

  router.get("/", requirePermission("manageOrganization"), (req, res) =>
    sendFullExport(context, res, req.member.orgId),
  );

  function addListRoute(listName, extension, task) {
    const { permission, querySchema } = EXPORTED_LISTS[listName];
    const fileName = `${listName}.${extension}`;
    router.get(`/${fileName}`, requirePermission(permission), (req, res) => {
      const input = {
        listName,
        viewer: req.member,
        query: parseInput(querySchema, req.query),
        now: clock.now(),
      };
      return sendFileExport(context, res, { fileName, task, input });
    });
  }

  for (const listName of Object.keys(EXPORTED_LISTS))
    addListRoute(listName, "csv", WRITE_LIST_TASK);
  addListRoute("assets", "geojson", WRITE_ASSET_LAYER_TASK);

  return router;
}
