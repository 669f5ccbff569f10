import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { patchChecklistItemSchema } from "@townkeep/domain/schemas/checklistItems.js";
import { Router } from "express";

import { patchChecklistItem } from "../../operations/workOrders/checklistResults.js";
import { presentWriteResult } from "../../presenters/writeResults.js";

export function createChecklistItemsRouter(context) {
  const router = Router();

  router.patch("/:id", async (req, res) => {
    const patch = parseInput(patchChecklistItemSchema, req.body);
    const record = await context.runTransaction(() =>
      patchChecklistItem(context, req.member, req.params.id, patch),
    );
    res.json(presentWriteResult(context.db, req.member, { record, patch }));
  });

  return router;
}
