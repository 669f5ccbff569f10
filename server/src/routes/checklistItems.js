import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { patchChecklistItemSchema } from "@townkeep/domain/schemas/workOrders.js";
import { Router } from "express";

import { patchChecklistItem } from "../operations/checklists.js";

export function createChecklistItemsRouter(context) {
  const router = Router();

  router.patch("/:id", async (req, res) => {
    const patch = parseInput(patchChecklistItemSchema, req.body);
    res.json(
      await context.runTransaction(() =>
        patchChecklistItem(context, req.member, req.params.id, patch),
      ),
    );
  });

  return router;
}
