/** The numbers that an organization hands out next, as `{ nextInvoiceNo, nextWorkOrderNo }`. */
import { getStatement } from "../db/statements.js";

export function getNextNumbers(db, orgId) {
  return getStatement(
    db,
    `SELECT next_invoice_no AS nextInvoiceNo,
            max(min_work_order_no,
                coalesce((SELECT max(number) FROM work_orders WHERE org_id = o.id), 0) + 1) AS nextWorkOrderNo
     FROM organizations o WHERE id = ?`,
  ).get(orgId);
}

/** Never lowers a number. */
export function raiseNextNumbers(
  db,
  orgId,
  { nextInvoiceNo, nextWorkOrderNo },
) {
  getStatement(
    db,
    `UPDATE organizations
     SET next_invoice_no = max(next_invoice_no, @nextInvoiceNo), min_invoice_no = max(min_invoice_no, @nextInvoiceNo),
         min_work_order_no = max(min_work_order_no, @nextWorkOrderNo)
     WHERE id = @orgId`,
  ).run({ nextInvoiceNo, nextWorkOrderNo, orgId });
}

/** One more than the highest invoice number that was used, also by an invoice that a restore removed. */
export function getMinInvoiceNumber(db, orgId) {
  return getStatement(
    db,
    `SELECT max(min_invoice_no, coalesce((SELECT max(number) FROM invoices WHERE org_id = o.id), 0) + 1)
     FROM organizations o WHERE id = ?`,
  )
    .pluck()
    .get(orgId);
}
