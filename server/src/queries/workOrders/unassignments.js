import { getStatement } from "../../db/statements.js";

export function recordUnassignment(db, orgId, workOrderId, memberId, now) {
  const sql =
    "INSERT OR REPLACE INTO unassignments (org_id, work_order_id, member_id, unassigned_at) VALUES (?, ?, ?, ?)";
  getStatement(db, sql).run(orgId, workOrderId, memberId, now);
}

/** The members who were taken off the order after `timestamp`. */
export function listMemberIdsUnassignedAfter(
  db,
  orgId,
  workOrderId,
  timestamp,
) {
  const sql =
    "SELECT member_id FROM unassignments WHERE org_id = ? AND work_order_id = ? AND unassigned_at > ?";
  return getStatement(db, sql).pluck().all(orgId, workOrderId, timestamp);
}

/** When the member was last taken off the order, or undefined if they never were. */
export function findUnassignedAt(db, orgId, workOrderId, memberId) {
  const sql =
    "SELECT unassigned_at FROM unassignments WHERE org_id = ? AND work_order_id = ? AND member_id = ?";
  return getStatement(db, sql).pluck().get(orgId, workOrderId, memberId);
}
