/** Rules shared by the two kinds of work record: log entries and equipment uses. */
import { ApiError, createFieldError } from "@townkeep/domain/errors.js";
import { assertNotInvoiced } from "@townkeep/domain/lifecycle.js";
import { assertWithinAmountLimit } from "@townkeep/domain/money.js";
import { canCorrectWorkRecord } from "@townkeep/domain/permissions.js";
import { getSpanError } from "@townkeep/domain/timeSpans.js";

import { findRecordId } from "../queries/recordIds.js";
import { recalculateCostTotal } from "../queries/workOrders.js";
import { clampSavedAt } from "../utils/timestamps.js";
import { recordAudit } from "./shared/recordAudit.js";
import { requireWorkOrder } from "./workOrderAccess.js";

/** The time by which the work was both begun and saved. Later events do not reject it. */
export function getRecordedAt({ start, savedAt }) {
  return start > savedAt ? start : savedAt;
}

/** Returns the order of `record` if `actor` may add that work to it. */
export function requireOrderAcceptingWork(context, actor, record) {
  const recordedAt = getRecordedAt(record);
  const workOrder = requireWorkOrder(
    context,
    actor,
    record.workOrderId,
    recordedAt,
  );
  assertNotInvoiced(workOrder);
  if (workOrder.status === "cancelled" && recordedAt >= workOrder.finishedAt) {
    throw new ApiError("bad_transition", {
      message: "This work order was cancelled before the work was saved.",
    });
  }
  return workOrder;
}

/** Returns the order of `record` if `actor` could correct the record at `editedAt`. */
export function requireCorrectionAccess(context, actor, record, editedAt) {
  const workOrder = requireWorkOrder(
    context,
    actor,
    record.workOrderId,
    editedAt,
  );
  if (!canCorrectWorkRecord(actor, record)) {
    throw new ApiError("forbidden", {
      message: "You can change only your own time and what you entered.",
    });
  }
  return workOrder;
}

export function assertValidSpan(span) {
  const message = getSpanError(span);
  if (message) throw createFieldError("end", message);
}

export function refreshCostTotal({ db, clock }, orgId, workOrderId) {
  assertWithinAmountLimit(
    recalculateCostTotal(db, orgId, workOrderId, clock.now()),
  );
}

/** Deletes and audits a work record, and returns it. Repeating a deletion returns undefined. */
export function deleteWorkRecord(
  context,
  actor,
  { recordType, id, deletedAt, findRow, deleteRow },
) {
  const { db } = context;
  const record = findRow(db, actor.orgId, id);
  if (!record) {
    const knownId = findRecordId(db, id);
    if (knownId?.orgId !== actor.orgId || knownId.recordType !== recordType)
      throw new ApiError("not_found");
    return undefined;
  }

  const { workOrderId } = record;
  assertNotInvoiced(
    requireCorrectionAccess(
      context,
      actor,
      record,
      clampSavedAt(deletedAt, context.clock),
    ),
  );
  deleteRow(db, actor.orgId, id);
  recordAudit(context, actor, {
    recordType,
    recordId: id,
    workOrderId,
    action: "delete",
    before: record,
  });
  refreshCostTotal(context, actor.orgId, workOrderId);
  return record;
}

/** Updates the totals after a correction, and audits a move on the receiving order as well. */
export function finishCorrection(context, actor, recordType, before, after) {
  refreshCostTotal(context, actor.orgId, before.workOrderId);
  if (after.workOrderId === before.workOrderId) return;
  refreshCostTotal(context, actor.orgId, after.workOrderId);
  recordAudit(context, actor, {
    recordType,
    recordId: before.id,
    workOrderId: after.workOrderId,
    action: "update",
    before: { workOrderId: before.workOrderId },
    after: { workOrderId: after.workOrderId },
  });
}
