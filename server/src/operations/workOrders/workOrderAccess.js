/** Who may reach a work order. An order that a member may not read is reported as not found. */
import { ApiError, requireRecord } from "@townkeep/domain/errors.js";
import {
  canReadWorkOrder,
  isOfficeMember,
} from "@townkeep/domain/permissions.js";

import {
  findUnassignedAt,
  listMemberIdsUnassignedAfter,
} from "../../queries/workOrders/unassignments.js";
import { findWorkOrder } from "../../queries/workOrders/workOrders.js";

/**
 * With `asOf`, members who were taken off the order after that time still count as assignees,
 * which lets work from a phone that was offline arrive late.
 */
export function requireWorkOrder({ db }, member, id, asOf) {
  const workOrder = requireRecord(findWorkOrder(db, member.orgId, id));
  if (asOf)
    workOrder.assigneeIds.push(
      ...listMemberIdsUnassignedAfter(db, member.orgId, id, asOf),
    );
  if (canReadWorkOrder(member, workOrder)) return workOrder;
  const message =
    findUnassignedAt(db, member.orgId, id, member.id) &&
    "You were taken off this work order.";
  throw new ApiError("not_found", { message });
}

/** Limits a list or map query to the orders that `member` may read. */
export function scopeWorkOrderQuery({ clock }, member, query) {
  const scope = isOfficeMember(member)
    ? {}
    : { assigneeId: member.id, coAssigneeId: query.assigneeId };
  return { ...query, ...scope, now: clock.now() };
}
