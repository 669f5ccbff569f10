import {
  canReadWorkOrder,
  hasPermission,
} from "@townkeep/domain/permissions.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import {
  assignWorkOrdersSchema,
  bulkEditWorkOrdersSchema,
  createWorkOrderSchema,
  patchWorkOrderSchema,
  workOrderFilterSchema,
  workOrderListQuerySchema,
  workOrderMapQuerySchema,
} from "@townkeep/domain/schemas/workOrders.js";
import { Router } from "express";

import { requirePermission } from "../../middleware/requirePermission.js";
import { createFieldJob } from "../../operations/workOrders/fieldJobs.js";
import { applyWorkTypeDefaults } from "../../operations/planning/orderTypes.js";
import {
  requireWorkOrder,
  scopeWorkOrderQuery,
} from "../../operations/workOrders/workOrderAccess.js";
import { patchWorkOrders } from "../../operations/workOrders/workOrderBatches.js";
import {
  createWorkOrder,
  patchWorkOrder,
} from "../../operations/workOrders/workOrders.js";
import { listWorkOrderPage } from "../../presenters/workOrderPage.js";
import {
  presentWorkOrderDetail,
  presentWorkOrders,
} from "../../presenters/workOrders.js";
import { readsWideRange } from "../../queries/workOrders/workOrderAccessPaths.js";
import { LIST_CLUSTERS_TASK } from "../../tasks/listClusters.js";
import {
  hasManyOrders,
  MAX_INLINE_RECORDS,
  runSizedRead,
  runSizedWrite,
} from "../../tasks/runOperation.js";
import { SUMMARIZE_WORK_ORDERS_TASK } from "../../tasks/summarizeWorkOrders.js";
import { sendCreateResult } from "../../utils/responses.js";

export function createWorkOrdersRouter(context) {
  const { db, runTransaction, taskRunner } = context;
  const router = Router();
  const requireOffice = requirePermission("manageWorkOrders");

  router.get("/", async (req, res) => {
    const query = parseInput(workOrderListQuerySchema, req.query);
    res.json(
      await runSizedRead(context, {
        operation: listWorkOrderPage,
        args: [req.member, query],
        isLarge: readsWideRange(query) && hasManyOrders(db, req.member.orgId),
      }),
    );
  });

  router.get("/summary", requireOffice, async (req, res) => {
    const query = scopeWorkOrderQuery(
      context,
      req.member,
      parseInput(workOrderFilterSchema, req.query),
    );
    res.json(
      await taskRunner.runTask(SUMMARIZE_WORK_ORDERS_TASK, {
        orgId: req.member.orgId,
        query,
      }),
    );
  });

  router.get("/map", async (req, res) => {
    const query = scopeWorkOrderQuery(
      context,
      req.member,
      parseInput(workOrderMapQuerySchema, req.query),
    );
    res.json(
      await taskRunner.runTask(LIST_CLUSTERS_TASK, {
        layer: "workOrders",
        orgId: req.member.orgId,
        query,
      }),
    );
  });

  router.get("/:id", (req, res) => {
    res.json(
      presentWorkOrderDetail(
        db,
        req.member,
        requireWorkOrder(context, req.member, req.params.id),
      ),
    );
  });

  function createOrderAs(member, body) {
    if (!hasPermission(member, "manageWorkOrders"))
      return createFieldJob(context, member, body);
    const input = parseInput(
      createWorkOrderSchema,
      applyWorkTypeDefaults(context, member.orgId, body),
    );
    return createWorkOrder(context, member, input);
  }

  router.post("/", async (req, res) => {
    const result = await runTransaction(() =>
      createOrderAs(req.member, req.body),
    );
    // A worker may resend a job that they have since been taken off.
    sendCreateResult(res, result, (workOrder) =>
      canReadWorkOrder(req.member, workOrder)
        ? presentWorkOrderDetail(db, req.member, workOrder)
        : { id: workOrder.id },
    );
  });

  const createBatchHandler = (schema) => async (req, res) => {
    const input = parseInput(schema, req.body);
    const { items, skipped } = await runSizedWrite(context, {
      operation: patchWorkOrders,
      args: [req.member, input],
      isLarge: input.workOrderIds.length > MAX_INLINE_RECORDS,
    });
    res.json({ items: presentWorkOrders(db, req.member, items), skipped });
  };
  router.post(
    "/assign",
    requireOffice,
    createBatchHandler(assignWorkOrdersSchema),
  );
  router.post(
    "/bulk-edit",
    requireOffice,
    createBatchHandler(bulkEditWorkOrdersSchema),
  );

  router.patch("/:id", requireOffice, async (req, res) => {
    const patch = parseInput(patchWorkOrderSchema, req.body);
    const workOrder = await runTransaction(() =>
      patchWorkOrder(context, req.member, req.params.id, patch),
    );
    res.json(presentWorkOrderDetail(db, req.member, workOrder));
  });

  return router;
}
