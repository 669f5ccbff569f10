import { assertPermission } from "@townkeep/domain/permissions.js";
import {
  createEquipmentUseSchema,
  equipmentUseListQuerySchema,
  overlapQuerySchema,
  patchEquipmentUseSchema,
} from "@townkeep/domain/schemas/equipmentUses.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { deleteQuerySchema } from "@townkeep/domain/schemas/queryParameters.js";
import { Router } from "express";

import {
  createEquipmentUse,
  deleteEquipmentUse,
  patchEquipmentUse,
} from "../../operations/workLog/equipmentUses.js";
import { requireWorkOrder } from "../../operations/workOrders/workOrderAccess.js";
import { presentWriteResult } from "../../presenters/writeResults.js";
import { listEquipmentUses } from "../../queries/workLog/equipmentUses.js";
import { listOverlappingSpans } from "../../queries/workLog/overlaps.js";
import { sendCreateResult } from "../../utils/responses.js";

export function createEquipmentUsesRouter(context) {
  const { db, runTransaction } = context;
  const router = Router();

  router.get("/", (req, res) => {
    const query = parseInput(equipmentUseListQuerySchema, req.query);
    if (query.workOrderId) {
      requireWorkOrder(context, req.member, query.workOrderId);
    } else {
      assertPermission(req.member, "manageEquipment");
    }
    res.json(listEquipmentUses(db, req.member.orgId, query));
  });

  router.get("/overlaps", (req, res) => {
    res.json({
      items: listOverlappingSpans(
        db,
        req.member.orgId,
        "equipmentUse",
        parseInput(overlapQuerySchema, req.query),
      ),
    });
  });

  router.post("/", async (req, res) => {
    const input = parseInput(createEquipmentUseSchema, req.body);
    const result = await runTransaction(() =>
      createEquipmentUse(context, req.member, input),
    );
    sendCreateResult(res, result, () =>
      presentWriteResult(db, req.member, result),
    );
  });

  router.patch("/:id", async (req, res) => {
    const patch = parseInput(patchEquipmentUseSchema, req.body);
    const record = await runTransaction(() =>
      patchEquipmentUse(context, req.member, req.params.id, patch),
    );
    res.json(presentWriteResult(db, req.member, { record, patch }));
  });

  router.delete("/:id", async (req, res) => {
    const { deletedAt } = parseInput(deleteQuerySchema, req.query);
    await runTransaction(() =>
      deleteEquipmentUse(context, req.member, req.params.id, deletedAt),
    );
    res.status(204).end();
  });

  return router;
}
