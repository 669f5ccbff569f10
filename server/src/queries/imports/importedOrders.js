/** Work orders as imports see them: `id` and the values of the row that they came from. */
import { selectPage } from "../../db/pagination.js";
import { getStatement, selectRows } from "../../db/statements.js";

const SELECT_IMPORTED_ORDER =
  "SELECT seq, id, imported_row_json -> 'values' AS valuesJson FROM work_orders";

/** The part of the order `w`'s cost that was imported, which is never billed or claimed. */
export const IMPORTED_CENTS =
  "(SELECT total(value) FROM json_each(w.imported_row_json, '$.cents'))";

function mapImportedOrder({ seq, id, valuesJson }) {
  return { seq, id, ...JSON.parse(valuesJson) };
}

export function listImportedOrdersByIds(db, orgId, ids) {
  const sql = `${SELECT_IMPORTED_ORDER} WHERE +org_id = ? AND id IN (SELECT value FROM json_each(?))`;
  return selectRows(db, sql, orgId, JSON.stringify(ids)).map(mapImportedOrder);
}

export function listImportedOrders(db, orgId, page) {
  return selectPage(
    db,
    {
      select: `${SELECT_IMPORTED_ORDER} INDEXED BY imported_orders`,
      conditions: ["org_id = @orgId", "imported_row_json IS NOT NULL"],
      params: { orgId },
      sortKeys: { seq: "seq" },
      mapRow: mapImportedOrder,
    },
    page,
  );
}

/** `{ values, costedAt, cents, laborMs, quantity }`, or null for an order that was not imported. */
export function findImportedRow(db, id) {
  const sql = "SELECT imported_row_json FROM work_orders WHERE id = ?";
  return JSON.parse(getStatement(db, sql).pluck().get(id));
}

/** Whether anyone has edited the order, changed its status, logged work on it or invoiced it. */
export function isOrderWorkedOn(db, id) {
  const sql = `SELECT invoice_id IS NOT NULL
                 OR EXISTS (SELECT 1 FROM field_times WHERE record_id = w.id)
                 OR EXISTS (SELECT 1 FROM status_changes WHERE work_order_id = w.id)
                 OR EXISTS (SELECT 1 FROM log_entries WHERE work_order_id = w.id)
               FROM work_orders w WHERE id = ?`;
  return Boolean(getStatement(db, sql).pluck().get(id));
}

/** Whether the organization's order `number` was created in the minute of `createdAt`, as in its own export. */
export function hasOwnOrder(db, orgId, { number, createdAt }) {
  if (!Number.isInteger(number) || !createdAt) return false;
  const sql =
    "SELECT 1 FROM work_orders WHERE org_id = ? AND number = ? AND NOT imported AND substr(created_at, 1, 16) = substr(?, 1, 16)";
  return Boolean(getStatement(db, sql).get(orgId, number, createdAt));
}

export function listStaffNames(db, orgId) {
  return getStatement(
    db,
    "SELECT id, name, active FROM members WHERE org_id = ?",
  ).all(orgId);
}
