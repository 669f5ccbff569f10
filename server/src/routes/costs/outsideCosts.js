import { requireRecord } from "@townkeep/domain/errors.js";
import {
  createOutsideCostSchema,
  patchOutsideCostSchema,
} from "@townkeep/domain/schemas/outsideCosts.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { Router } from "express";

import { requirePermission } from "../../middleware/requirePermission.js";
import {
  createOutsideCost,
  deleteOutsideCost,
  patchOutsideCost,
} from "../../operations/costs/outsideCosts.js";
import { presentOutsideCost } from "../../presenters/outsideCosts.js";
import { findOutsideCost } from "../../queries/costs/outsideCosts.js";
import { sendCreateResult } from "../../utils/responses.js";

export function createOutsideCostsRouter(context) {
  const { db, runTransaction } = context;
  const router = Router();
  router.use(requirePermission("manageOutsideCosts"));

  router.get("/:id", (req, res) => {
    const { orgId } = req.member;
    const cost = requireRecord(findOutsideCost(db, orgId, req.params.id));
    res.json(presentOutsideCost(db, orgId, cost));
  });

  router.post("/", async (req, res) => {
    const input = parseInput(createOutsideCostSchema, req.body);
    sendCreateResult(
      res,
      await runTransaction(() => createOutsideCost(context, req.member, input)),
      (cost) => presentOutsideCost(db, req.member.orgId, cost),
    );
  });

  router.patch("/:id", async (req, res) => {
    const patch = parseInput(patchOutsideCostSchema, req.body);
    const cost = await runTransaction(() =>
      patchOutsideCost(context, req.member, req.params.id, patch),
    );
    res.json(presentOutsideCost(db, req.member.orgId, cost));
  });

  router.delete("/:id", async (req, res) => {
    await runTransaction(() =>
      deleteOutsideCost(context, req.member, req.params.id),
    );
    res.status(204).end();
  });

  return router;
}
