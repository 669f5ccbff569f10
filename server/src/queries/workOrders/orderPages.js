/** Devices refresh their copy of an order when its `updatedAt` moves, so any change to its page must move it. */
import { getStatement } from "../../db/statements.js";

/** Selects the orders whose page shows the record `@id`, by record type. */
const ORDER_CONDITIONS = {
  workOrder: "id = @id",
  issue: "id = (SELECT work_order_id FROM issues WHERE id = @id)",
  asset: "asset_id = @id",
  workType: "work_type_id = @id",
  project: "project_id = @id",
  equipment:
    "id IN (SELECT work_order_id FROM equipment_uses WHERE equipment_id = @id)",
  // Comments, ticks and status changes name their author too, and have no index by member.
  member: `seq IN (
    SELECT work_order_seq FROM work_order_assignees WHERE member_id = @id
    UNION ALL SELECT w.seq FROM log_entries e JOIN work_orders w ON w.id = e.work_order_id WHERE e.member_id = @id
    UNION ALL SELECT seq FROM work_orders WHERE org_id = @orgId AND finished_at IS NULL)`,
};

/** Does nothing for a `recordType` that no order's page shows. */
export function touchOrdersShowing(db, orgId, { recordType, id }, now) {
  const condition = ORDER_CONDITIONS[recordType];
  if (!condition) return;
  // The unary plus keeps SQLite off the indexes by organization.
  getStatement(
    db,
    `UPDATE work_orders SET updated_at = @now WHERE +org_id = @orgId AND ${condition}`,
  ).run({ orgId, id, now });
}

export function touchWorkOrder(db, orgId, id, now) {
  touchOrdersShowing(db, orgId, { recordType: "workOrder", id }, now);
}
