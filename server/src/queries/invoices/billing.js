import { getStatement } from "../../db/statements.js";

const WORK_TABLE_NAMES = ["log_entries", "equipment_uses", "outside_costs"];

/** `{ invoiceId, invoiceStatus }`, both null for an order that is on no invoice. */
export function findOrderBilling(db, orgId, workOrderId) {
  return getStatement(
    db,
    `SELECT w.invoice_id AS invoiceId, i.status AS invoiceStatus
     FROM work_orders w LEFT JOIN invoices i ON i.id = w.invoice_id WHERE w.org_id = ? AND w.id = ?`,
  ).get(orgId, workOrderId);
}

/** Ends the distinction between the orders' billed and unbilled records. Returns the ids of the orders that changed. */
export function clearUnbilledFlags(db, orgId, workOrderIds) {
  const changedOrderIds = WORK_TABLE_NAMES.flatMap((tableName) =>
    // The unary plus keeps SQLite on the index by work order.
    getStatement(
      db,
      `UPDATE ${tableName} SET unbilled = 0
       WHERE +org_id = ? AND work_order_id IN (SELECT value FROM json_each(?)) AND unbilled
       RETURNING work_order_id`,
    )
      .pluck()
      .all(orgId, JSON.stringify(workOrderIds)),
  );
  return new Set(changedOrderIds);
}
