import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { placeSearchSchema } from "@townkeep/domain/schemas/placeHistory.js";
import { Router } from "express";

import { requirePermission } from "../middleware/requirePermission.js";
import { GET_PLACE_HISTORY_TASK } from "../tasks/getPlaceHistory.js";

export function createPlaceHistoryRouter({ taskRunner }) {
  const router = Router();

  router.get("/", requirePermission("runReports"), async (req, res) => {
    res.json(
      await taskRunner.runTask(GET_PLACE_HISTORY_TASK, {
        viewer: req.member,
        search: parseInput(placeSearchSchema, req.query),
      }),
    );
  });

  return router;
}
