import { selectPage } from "../../db/pagination.js";
import { getStatement, insertRow } from "../../db/statements.js";

const SELECT_RECORDED_MOVEMENT = `
  SELECT s.id, s.seq, s.org_id AS orgId, s.stock_item_id AS stockItemId, s.kind, s.quantity, s.at,
         m.name AS memberName, NULL AS workOrderId, NULL AS workOrderNumber, NULL AS workOrderTitle
  FROM stock_movements s CROSS JOIN members m ON m.id = s.created_by`;

const SELECT_USE = `
  SELECT 'use-' || u.seq, u.seq, e.org_id, u.stock_item_id, 'use', u.quantity, u.start_at,
         m.name, w.id, w.number, w.title
  FROM material_uses u CROSS JOIN log_entries e ON e.id = u.log_entry_id
  CROSS JOIN members m ON m.id = e.member_id CROSS JOIN work_orders w ON w.id = e.work_order_id`;

export function findStockMovement(db, orgId, id) {
  const sql = `${SELECT_RECORDED_MOVEMENT} WHERE s.org_id = ? AND s.id = ?`;
  return getStatement(db, sql).get(orgId, id);
}

/** An item's counts, deliveries and uses, newest first. */
export function listStockMovements(db, orgId, { stockItemId, ...page }) {
  return selectPage(
    db,
    {
      select: `SELECT * FROM (${SELECT_RECORDED_MOVEMENT} UNION ALL ${SELECT_USE})`,
      conditions: ["+orgId = @orgId", "stockItemId = @stockItemId"],
      params: { orgId, stockItemId },
      sortKeys: { at: "at", seq: "seq", id: "id" },
      descending: true,
    },
    page,
  );
}

export function insertStockMovement(db, orgId, movement) {
  insertRow(db, "stock_movements", { ...movement, orgId });
}

export function deleteStockMovementRow(db, orgId, id) {
  const sql = "DELETE FROM stock_movements WHERE org_id = ? AND id = ?";
  getStatement(db, sql).run(orgId, id);
}
