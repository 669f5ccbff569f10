import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import {
  createStatusChangeSchema,
  workOrderChildListQuerySchema,
} from "@townkeep/domain/schemas/workOrders.js";
import { Router } from "express";

import { changeStatus } from "../../operations/workOrders/statusChanges.js";
import { requireWorkOrder } from "../../operations/workOrders/workOrderAccess.js";
import { listStatusChanges } from "../../queries/workOrders/statusChanges.js";
import { sendCreateResult } from "../../utils/responses.js";

export function createStatusChangesRouter(context) {
  const { db, runTransaction } = context;
  const router = Router();

  router.get("/", (req, res) => {
    const query = parseInput(workOrderChildListQuerySchema, req.query);
    requireWorkOrder(context, req.member, query.workOrderId);
    res.json(listStatusChanges(db, req.member.orgId, query));
  });

  router.post("/", async (req, res) => {
    const input = parseInput(createStatusChangeSchema, req.body);
    sendCreateResult(
      res,
      await runTransaction(() => changeStatus(context, req.member, input)),
    );
  });

  return router;
}
