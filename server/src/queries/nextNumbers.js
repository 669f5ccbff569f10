/** The numbers that an organization hands out next, as `{ nextInvoiceNo, nextWorkOrderNo, nextIssueNo }`. */
import { getStatement } from "../db/statements.js";

export function getNextNumbers(db, orgId) {
  return getStatement(
    db,
    `SELECT next_invoice_no AS nextInvoiceNo,
            max(min_work_order_no,
                coalesce((SELECT max(number) FROM work_orders WHERE org_id = o.id), 0) + 1) AS nextWorkOrderNo,
            max(min_issue_no,
                coalesce((SELECT max(number) FROM issues WHERE org_id = o.id), 0) + 1) AS nextIssueNo
     FROM organizations o WHERE id = ?`,
  ).get(orgId);
}

/** Never lowers a number. */
export function raiseNextNumbers(
  db,
  orgId,
  { nextInvoiceNo = 1, nextWorkOrderNo = 1, nextIssueNo = 1 },
) {
  getStatement(
    db,
    `UPDATE organizations
     SET next_invoice_no = max(next_invoice_no, @nextInvoiceNo), min_invoice_no = max(min_invoice_no, @nextInvoiceNo),
         min_work_order_no = max(min_work_order_no, @nextWorkOrderNo), min_issue_no = max(min_issue_no, @nextIssueNo)
     WHERE id = @orgId`,
  ).run({ nextInvoiceNo, nextWorkOrderNo, nextIssueNo, orgId });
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
