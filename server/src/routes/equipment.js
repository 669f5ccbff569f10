import { requireRecord } from "@townkeep/domain/errors.js";
import {
  createEquipmentSchema,
  equipmentListQuerySchema,
  patchEquipmentSchema,
} from "@townkeep/domain/schemas/equipment.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { Router } from "express";

import { requirePermission } from "../middleware/requirePermission.js";
import { createEquipment, patchEquipment } from "../operations/equipment.js";
import { countRepriceableUses } from "../operations/costs/rates.js";
import { findEquipment, listEquipment } from "../queries/equipment.js";
import {
  hasManyOrders,
  MAX_INLINE_RECORDS,
  runSizedWrite,
} from "../tasks/runOperation.js";
import { sendCreateResult } from "../utils/responses.js";

export function createEquipmentRouter(context) {
  const { db, runTransaction } = context;
  const router = Router();

  router.get("/", (req, res) => {
    res.json(
      listEquipment(
        db,
        req.member.orgId,
        parseInput(equipmentListQuerySchema, req.query),
      ),
    );
  });

  router.get("/:id", (req, res) => {
    const equipment = requireRecord(
      findEquipment(db, req.member.orgId, req.params.id),
    );
    res.json({
      ...equipment,
      unpricedWorkCount: countRepriceableUses(
        context,
        req.member,
        equipment.id,
      ),
    });
  });

  router.post("/", requirePermission("manageEquipment"), async (req, res) => {
    const input = parseInput(createEquipmentSchema, req.body);
    sendCreateResult(
      res,
      await runTransaction(() => createEquipment(context, req.member, input)),
    );
  });

  router.patch(
    "/:id",
    requirePermission("manageEquipment"),
    async (req, res) => {
      const patch = parseInput(patchEquipmentSchema, req.body);
      const repricedCount = patch.priceEarlierWork
        ? countRepriceableUses(context, req.member, req.params.id)
        : 0;
      res.json(
        await runSizedWrite(context, {
          operation: patchEquipment,
          args: [req.member, req.params.id, patch],
          isLarge:
            repricedCount > MAX_INLINE_RECORDS ||
            ("name" in patch && hasManyOrders(db, req.member.orgId)),
        }),
      );
    },
  );

  return router;
}
