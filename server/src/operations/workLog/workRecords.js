/** Rules shared by the work records: log entries, equipment uses and outside costs. */
import { ApiError, createFieldError } from "@townkeep/domain/errors.js";
import { assertWithinAmountLimit } from "@townkeep/domain/money.js";
import { getSpanError } from "@townkeep/domain/timeSpans.js";

import { sumHiddenCosts } from "../../queries/costs/hiddenCosts.js";
import { findRecordId } from "../../queries/recordIds.js";
import {
  getOrderSeq,
  recalculateCostTotal,
} from "../../queries/workOrders/workOrders.js";
import { notifyUnbilledWork } from "../notifications.js";
import { recordAudit } from "../shared/recordAudit.js";
import { guardWorkWrite } from "./workGuard.js";

export function assertValidSpan(span) {
  const message = getSpanError(span);
  if (message) throw createFieldError("end", message);
}

export function refreshCostTotal({ db, clock }, actor, workOrderId) {
  const totalCents = recalculateCostTotal(
    db,
    actor.orgId,
    workOrderId,
    clock.now(),
  );
  const seq = getOrderSeq(db, actor.orgId, workOrderId);
  // A limit on the sum would reveal the hidden part, by the amount at which it starts to refuse.
  const hiddenCents =
    sumHiddenCosts(db, actor, [seq]).get(seq)?.totalCents ?? 0;
  assertWithinAmountLimit(totalCents - hiddenCents);
  assertWithinAmountLimit(hiddenCents);
}

/** Runs once `record` is stored on an order that did not have it. */
export function addToOrderCost(context, actor, record) {
  refreshCostTotal(context, actor, record.workOrderId);
  if (record.unbilled) notifyUnbilledWork(context, actor, record.workOrderId);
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
  guardWorkWrite(context, actor, { before: record, editedAt: deletedAt });
  deleteRow(db, actor.orgId, id);
  recordAudit(context, actor, {
    recordType,
    recordId: id,
    workOrderId,
    action: "delete",
    before: record,
  });
  refreshCostTotal(context, actor, workOrderId);
  return record;
}

/** Updates the totals after a correction, and audits a move on the receiving order as well. */
export function finishCorrection(context, actor, recordType, before, after) {
  refreshCostTotal(context, actor, before.workOrderId);
  if (after.workOrderId === before.workOrderId) return;
  addToOrderCost(context, actor, after);
  recordAudit(context, actor, {
    recordType,
    recordId: before.id,
    workOrderId: after.workOrderId,
    action: "update",
    before: { workOrderId: before.workOrderId },
    after: { workOrderId: after.workOrderId },
  });
}
