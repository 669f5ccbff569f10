import { getStatement, insertRow } from "../../db/statements.js";

export function findPaymentInvoiceId(db, orgId, id) {
  const sql =
    "SELECT invoice_id FROM invoice_payments WHERE org_id = ? AND id = ?";
  return getStatement(db, sql).pluck().get(orgId, id);
}

export function insertPayment(db, orgId, payment) {
  insertRow(db, "invoice_payments", { ...payment, orgId });
}

export function deletePaymentRow(db, orgId, id) {
  const sql = "DELETE FROM invoice_payments WHERE org_id = ? AND id = ?";
  getStatement(db, sql).run(orgId, id);
}
