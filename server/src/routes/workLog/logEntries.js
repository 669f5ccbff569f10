import { ApiError } from "@townkeep/domain/errors.js";
import { canLogTimeFor } from "@townkeep/domain/permissions.js";
import {
  createLogEntrySchema,
  logEntryOverlapQuerySchema,
  patchLogEntrySchema,
} from "@townkeep/domain/schemas/logEntries.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { deleteQuerySchema } from "@townkeep/domain/schemas/queryParameters.js";
import { workOrderChildListQuerySchema } from "@townkeep/domain/schemas/workOrders.js";
import { Router } from "express";

import {
  createLogEntry,
  deleteLogEntry,
  patchLogEntry,
} from "../../operations/workLog/logEntries.js";
import { requireWorkOrder } from "../../operations/workOrders/workOrderAccess.js";
import { presentLogEntry } from "../../presenters/workOrders.js";
import { presentWriteResult } from "../../presenters/writeResults.js";
import { listLogEntries } from "../../queries/workLog/logEntries.js";
import { listOverlappingSpans } from "../../queries/workLog/overlaps.js";
import { sendCreateResult } from "../../utils/responses.js";

export function createLogEntriesRouter(context) {
  const { db, runTransaction } = context;
  const router = Router();

  const presentResult = (viewer, result) =>
    presentLogEntry(viewer, presentWriteResult(db, viewer, result));

  router.get("/", (req, res) => {
    const query = parseInput(workOrderChildListQuerySchema, req.query);
    requireWorkOrder(context, req.member, query.workOrderId);
    const { items, nextCursor } = listLogEntries(db, req.member.orgId, query);
    res.json({
      items: items.map((entry) => presentLogEntry(req.member, entry)),
      nextCursor,
    });
  });

  router.get("/overlaps", (req, res) => {
    const query = parseInput(logEntryOverlapQuerySchema, req.query);
    const workOrder = requireWorkOrder(context, req.member, query.workOrderId);
    if (!canLogTimeFor(req.member, workOrder, query.memberId))
      throw new ApiError("forbidden");
    res.json({
      items: listOverlappingSpans(db, req.member.orgId, "logEntry", query),
    });
  });

  router.post("/", async (req, res) => {
    const input = parseInput(createLogEntrySchema, req.body);
    const result = await runTransaction(() =>
      createLogEntry(context, req.member, input),
    );
    sendCreateResult(res, result, () => presentResult(req.member, result));
  });

  router.patch("/:id", async (req, res) => {
    const patch = parseInput(patchLogEntrySchema, req.body);
    const record = await runTransaction(() =>
      patchLogEntry(context, req.member, req.params.id, patch),
    );
    res.json(presentResult(req.member, { record, patch }));
  });

  router.delete("/:id", async (req, res) => {
    const { deletedAt } = parseInput(deleteQuerySchema, req.query);
    await runTransaction(() =>
      deleteLogEntry(context, req.member, req.params.id, deletedAt),
    );
    res.status(204).end();
  });

  return router;
}
