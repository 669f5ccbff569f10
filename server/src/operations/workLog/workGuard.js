/** The one guard on writing work records. It loads what findWorkRefusal decides on. */
import { ApiError, requireRecord } from "@townkeep/domain/errors.js";
import {
  canCorrectWorkRecord,
  canReadWorkOrder,
} from "@townkeep/domain/permissions.js";
import { findWorkRefusal } from "@townkeep/domain/workWrites.js";
import memoize from "lodash/memoize.js";
import min from "lodash/min.js";

import { findOrderBilling } from "../../queries/invoices/billing.js";
import { findEquipment } from "../../queries/equipment.js";
import { findPeriodLock } from "../../queries/timesheets/periodLocks.js";
import { findUnassignedAt } from "../../queries/workOrders/unassignments.js";
import { findWorkOrder } from "../../queries/workOrders/workOrders.js";
import { clampSavedAt } from "../../utils/timestamps.js";
import { requireWorkOrder } from "../workOrders/workOrderAccess.js";

/**
 * Returns the order of `record`, which other hours lack, if `actor` may correct the record. One who
 * was taken off that order still may, if the record's start or `editedAt` precedes that.
 */
export function requireCorrectionAccess(context, actor, record, editedAt) {
  const workOrder =
    record.workOrderId &&
    requireWorkOrder(
      context,
      actor,
      record.workOrderId,
      clampSavedAt(min([record.start, editedAt]), context.clock),
    );
  if (!canCorrectWorkRecord(actor, record)) {
    throw new ApiError("forbidden", {
      message: "You can change only your own time and what you entered.",
    });
  }
  return workOrder;
}

function loadTarget({ db }, actor, record) {
  if (!record.workOrderId) return { record };
  const { orgId } = actor;
  const workOrder = requireRecord(findWorkOrder(db, orgId, record.workOrderId));
  const unassignedAt = canReadWorkOrder(actor, workOrder)
    ? undefined
    : requireRecord(findUnassignedAt(db, orgId, workOrder.id, actor.id));
  const equipment =
    record.equipmentId &&
    requireRecord(findEquipment(db, orgId, record.equipmentId));
  return { record, workOrder, unassignedAt, equipment };
}

/**
 * Throws unless `actor` may turn the stored record `before` into `after`. A new record has no
 * `before`, and a deletion no `after`. `editedAt` is the client's time of a correction or deletion.
 * Returns `{ unbilled }`, to be stored with `after`.
 */
export function guardWorkWrite(context, actor, { before, after, editedAt }) {
  const findLock = (record) => findPeriodLock(context.db, actor.orgId, record);
  const write = {
    member: actor,
    now: context.clock.now(),
    editedAt: clampSavedAt(editedAt, context.clock),
    before: before && {
      record: before,
      workOrder: requireCorrectionAccess(context, actor, before, editedAt),
      ...findLock(before),
    },
    after: after && {
      ...loadTarget(context, actor, after),
      ...(before && findLock(after)),
    },
  };
  const refusal = findWorkRefusal(write);
  if (refusal) throw refusal;
  return { unbilled: Boolean(write.after?.workOrder?.invoiceId) };
}

/** Those of `records` to which `actor` may give a rate. */
export function filterRepriceable({ db }, actor, records) {
  const findBilling = memoize((workOrderId) =>
    findOrderBilling(db, actor.orgId, workOrderId),
  );
  return records.filter(
    (record) =>
      !findWorkRefusal({
        member: actor,
        before: { record, workOrder: findBilling(record.workOrderId) },
        isRepricing: true,
      }),
  );
}
