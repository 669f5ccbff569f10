/** What a work type gives to an order: its defaults, its category and its target date. */
import { requireRecord } from "@townkeep/domain/errors.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { workTypeChoiceSchema } from "@townkeep/domain/schemas/workTypes.js";
import { getTargetDate } from "@townkeep/domain/workTypes.js";

import { listAllChecklistItems } from "../../queries/workOrders/checklistItems.js";
import { findEarliestReportTime } from "../../queries/issues/issues.js";
import { findOrganization } from "../../queries/accounts/organizations.js";
import {
  findWorkOrder,
  updateWorkOrder,
} from "../../queries/workOrders/workOrders.js";
import { findWorkType } from "../../queries/planning/workTypes.js";

/** Gives the unparsed `body` of a new order or schedule its type's category, and any omitted title or checklist. */
export function applyWorkTypeDefaults({ db }, orgId, body) {
  const { workTypeId } = parseInput(workTypeChoiceSchema, body);
  if (!workTypeId) return body;
  const { name, category, checklist } = requireRecord(
    findWorkType(db, orgId, workTypeId),
  );
  return { title: name, checklist, ...body, category };
}

/** Adds the category of the type that `patch` gives to `record`, an order or a schedule. */
export function applyWorkTypeCategory({ db }, record, patch) {
  const { workTypeId } = patch;
  if (!workTypeId || workTypeId === record.workTypeId) return patch;
  const { category } = requireRecord(
    findWorkType(db, record.orgId, workTypeId),
  );
  return { ...patch, category };
}

/** The `targetDays` and `targetDate` of an order that is given the type `workTypeId`, or none. */
export function buildTarget({ db }, orgId, { workTypeId, reportedAt }) {
  if (!workTypeId) return { targetDays: null, targetDate: null };
  const { targetDays } = requireRecord(findWorkType(db, orgId, workTypeId));
  const { timeZone } = findOrganization(db, orgId);
  return {
    targetDays,
    targetDate: getTargetDate({ reportedAt, targetDays }, timeZone),
  };
}

/** The `checklist` and `dueDate` that the type `workTypeId` fills in where `workOrder` has none. */
export function buildTypeFillPatch(context, workOrder, workTypeId) {
  const { db } = context;
  const { orgId, id, reportedAt, dueDate } = workOrder;
  const { checklist } = requireRecord(findWorkType(db, orgId, workTypeId));
  const { targetDate } = buildTarget(context, orgId, {
    workTypeId,
    reportedAt,
  });
  const hasChecklist = listAllChecklistItems(db, orgId, id).length > 0;
  return {
    ...(!hasChecklist && checklist.length > 0 && { checklist }),
    ...(!dueDate && targetDate && { dueDate: targetDate }),
  };
}

/** Call after a report joins or leaves the order, or a linked report's `submittedAt` changes. */
export function refreshReportedAt({ db, clock }, orgId, workOrderId) {
  const workOrder = findWorkOrder(db, orgId, workOrderId);
  const reportedAt =
    findEarliestReportTime(db, orgId, workOrderId) ?? workOrder.createdAt;
  if (reportedAt === workOrder.reportedAt) return;
  const { timeZone } = findOrganization(db, orgId);
  updateWorkOrder(db, orgId, workOrderId, {
    reportedAt,
    targetDate: getTargetDate({ ...workOrder, reportedAt }, timeZone),
    updatedAt: clock.now(),
  });
}
