/** Devices refresh their copy of an order when its `updatedAt` moves, so any change to its page must move it. */
import { getSeqRange } from "../../db/searchIndex.js";
import { getStatement, updateRow } from "../../db/statements.js";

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
  member: `id IN (SELECT work_order_id FROM log_entries WHERE member_id = @id)
    UNION SELECT work_order_seq FROM work_order_assignees WHERE member_id = @id
    UNION SELECT seq FROM work_orders INDEXED BY unfinished_orders_by_due_date WHERE org_id = @orgId AND finished_at IS NULL`,
};

/** In ascending order. Empty for a `recordType` that no order's page shows. */
export function listOrderSeqsShowing(db, orgId, { recordType, id }) {
  const condition = ORDER_CONDITIONS[recordType];
  if (!condition) return [];
  // The range scopes by organization without reading the rows, and the unary plus keeps it from driving the scan.
  const sql = `SELECT seq FROM (SELECT seq FROM work_orders WHERE ${condition})
               WHERE +seq BETWEEN @minSeq AND @maxSeq ORDER BY +seq`;
  return getStatement(db, sql)
    .pluck()
    .all({ orgId, id, ...getSeqRange(db, orgId) });
}

export function touchOrders(db, seqs, now) {
  getStatement(
    db,
    "UPDATE work_orders SET updated_at = ? WHERE seq IN (SELECT value FROM json_each(?))",
  ).run(now, JSON.stringify(seqs));
}

export function touchWorkOrder(db, orgId, id, now) {
  updateRow(db, "work_orders", { orgId, id }, { updatedAt: now });
}
