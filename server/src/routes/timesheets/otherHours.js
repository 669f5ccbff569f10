import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { deleteQuerySchema } from "@townkeep/domain/schemas/queryParameters.js";
import {
  createOtherHoursSchema,
  patchOtherHoursSchema,
} from "@townkeep/domain/schemas/timesheets.js";
import { Router } from "express";

import {
  createOtherHours,
  deleteOtherHours,
  patchOtherHours,
  requireOtherHours,
} from "../../operations/timesheets/otherHours.js";
import { sendCreateResult } from "../../utils/responses.js";

export function createOtherHoursRouter(context) {
  const { runTransaction } = context;
  const router = Router();

  router.get("/:id", (req, res) => {
    res.json(requireOtherHours(context, req.member, req.params.id));
  });

  router.post("/", async (req, res) => {
    const input = parseInput(createOtherHoursSchema, req.body);
    sendCreateResult(
      res,
      await runTransaction(() => createOtherHours(context, req.member, input)),
    );
  });

  router.patch("/:id", async (req, res) => {
    const patch = parseInput(patchOtherHoursSchema, req.body);
    res.json(
      await runTransaction(() =>
        patchOtherHours(context, req.member, req.params.id, patch),
      ),
    );
  });

  router.delete("/:id", async (req, res) => {
    const { deletedAt } = parseInput(deleteQuerySchema, req.query);
    await runTransaction(() =>
      deleteOtherHours(context, req.member, req.params.id, deletedAt),
    );
    res.status(204).end();
  });

  return router;
}
