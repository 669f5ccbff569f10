import { toAmount } from "@townkeep/domain/money.js";

import { selectPage } from "../../db/pagination.js";
import {
  createRowMapper,
  getStatement,
  insertRow,
  updateRow,
} from "../../db/statements.js";
import { IMPORTED_CENTS } from "../imports/importedOrders.js";

const OVERDUE_CONDITION = "(status = 'issued' AND due_date < @today) IS TRUE";

const BALANCE_CENTS = `iif(status = 'void', 0, total_cents - (
  SELECT coalesce(sum(amount_cents), 0) FROM invoice_payments WHERE invoice_id = invoices.id))`;

const PAYMENTS_JSON = `(
  SELECT json_group_array(
    json_object('id', p.id, 'date', p.date, 'amountCents', p.amount_cents, 'reference', p.reference,
                'createdBy', p.created_by, 'createdAt', p.created_at)
    ORDER BY p.date, p.seq)
  FROM invoice_payments p WHERE p.invoice_id = invoices.id)`;

const INVOICE_COLUMNS = `
  id, org_id AS orgId, number, status, bill_to AS billTo, bill_to_address AS billToAddress, reference,
  due_date AS dueDate, ${OVERDUE_CONDITION} AS overdue, note, tax_rate_pct AS taxRatePct,
  subtotal_cents / 100.0 AS subtotal, tax_cents / 100.0 AS tax, total_cents / 100.0 AS total,
  ${BALANCE_CENTS} / 100.0 AS balance,
  iif(${OVERDUE_CONDITION}, julianday(@today) - julianday(due_date), 0) AS daysOverdue,
  issued_at AS issuedAt, paid_at AS paidAt, voided_at AS voidedAt, work_order_ids_json AS workOrderIds,
  created_by AS createdBy, created_at AS createdAt, updated_at AS updatedAt`;

const DETAIL_COLUMNS = `${INVOICE_COLUMNS}, issuer_json AS issuer, lines_json AS lines,
  ${PAYMENTS_JSON} AS payments, has_backing_sheet AS hasBackingSheet, backing_photo_keys_json AS backingPhotoKeys`;

const mapListItem = createRowMapper({
  jsonFields: ["workOrderIds"],
  booleanFields: ["overdue"],
});
const mapDetailFields = createRowMapper({
  jsonFields: ["issuer", "lines", "payments", "backingPhotoKeys"],
  booleanFields: ["hasBackingSheet"],
});

function mapDetail(row) {
  if (!row) return row;
  const invoice = mapDetailFields(mapListItem(row));
  const payments = invoice.payments.map(({ amountCents, ...payment }) => ({
    ...payment,
    amount: toAmount(amountCents),
  }));
  return { ...invoice, payments };
}

function buildSearchCondition(textExpression) {
  return `instr(normalize_search_text(${textExpression}), normalize_search_text(@q))`;
}

/** `today` dates the `overdue` field. `issuer` is null until the invoice is issued. */
export function findInvoice(db, orgId, id, today) {
  const sql = `SELECT ${DETAIL_COLUMNS} FROM invoices WHERE org_id = @orgId AND id = @id`;
  return mapDetail(getStatement(db, sql).get({ orgId, id, today }));
}

/** Newest first. `lines: true` adds the fields that findInvoice has. */
export function listInvoices(
  db,
  orgId,
  { status, overdue, q, today, lines, ...page },
) {
  return selectPage(
    db,
    {
      select: `SELECT ${lines ? DETAIL_COLUMNS : INVOICE_COLUMNS} FROM invoices`,
      conditions: [
        "org_id = @orgId",
        status && "status IN (SELECT value FROM json_each(@statusesJson))",
        overdue && OVERDUE_CONDITION,
        q &&
          buildSearchCondition(
            "concat_ws(' ', '#' || number, bill_to, reference)",
          ),
      ],
      params: { orgId, statusesJson: JSON.stringify(status), q, today },
      sortKeys: { number: "number" },
      descending: true,
      mapRow: lines ? mapDetail : mapListItem,
    },
    page,
  );
}

/** `{ count, total }` of the draft, the outstanding and the overdue invoices. `total` sums their balances. */
export function summarizeInvoices(db, orgId, today) {
  const sumInvoices = (condition) =>
    getStatement(
      db,
      `SELECT count(*) AS count, coalesce(sum(${BALANCE_CENTS}), 0) / 100.0 AS total
       FROM invoices WHERE org_id = @orgId AND ${condition}`,
    ).get({ orgId, today });
  return {
    draft: sumInvoices("status = 'draft'"),
    outstanding: sumInvoices("status = 'issued'"),
    overdue: sumInvoices(OVERDUE_CONDITION),
  };
}

/** Each party that was billed, most recent first, with the address on its latest invoice. */
export function listBillingParties(db, orgId, { q, ...page }) {
  return selectPage(
    db,
    {
      // SQLite takes the other columns from the row that has the max().
      select: `SELECT * FROM (
        SELECT org_id AS orgId, bill_to AS billTo, bill_to_address AS billToAddress,
               max(number) AS lastInvoiceNumber
        FROM invoices GROUP BY org_id, bill_to)`,
      conditions: ["orgId = @orgId", q && buildSearchCondition("billTo")],
      params: { orgId, q },
      sortKeys: { lastInvoiceNumber: "lastInvoiceNumber" },
      descending: true,
    },
    page,
  );
}

/** Each order's `costTotal` is what can be billed, so it leaves out imported costs. */
export function listInvoiceOrders(db, orgId, workOrderIds) {
  return getStatement(
    db,
    `SELECT w.id, w.number, w.title, w.status, w.invoice_id AS invoiceId,
            (w.cost_total_cents - ${IMPORTED_CENTS}) / 100.0 AS costTotal, w.unbilled_cents / 100.0 AS unbilledCost
     FROM json_each(?) ids CROSS JOIN work_orders w ON w.id = ids.value
     WHERE w.org_id = ? ORDER BY w.number`,
  ).all(JSON.stringify(workOrderIds), orgId);
}

/** Returns the organization's next invoice number and increments it. */
export function allocateInvoiceNumber(db, orgId) {
  return getStatement(
    db,
    "UPDATE organizations SET next_invoice_no = next_invoice_no + 1 WHERE id = ? RETURNING next_invoice_no - 1",
  )
    .pluck()
    .get(orgId);
}

export function insertInvoice(db, orgId, invoice) {
  insertRow(db, "invoices", { ...invoice, orgId });
}

export function updateInvoice(db, orgId, id, changes) {
  updateRow(db, "invoices", { orgId, id }, changes);
}
