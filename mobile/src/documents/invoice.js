import { getLabel, INVOICE_STATUS_LABELS } from "@townkeep/domain/enums.js";
import {
  formatCalendarDate,
  formatMoney,
  formatNumber,
  formatUnitPrice,
} from "@townkeep/domain/format.js";
import { calculateLineCents, toAmount } from "@townkeep/domain/money.js";
import { isPercentageLine } from "@townkeep/domain/percentageLines.js";

import { tones } from "../constants/colors";
import { getTaxLabel, listInvoiceFacts } from "../utils/finance/invoiceFacts";
import { joinFacts } from "../utils/text";
import { renderBackingSheet } from "./backingSheet";
import { createDocument } from "./frame";
import { markup } from "./markup";
import {
  renderFacts,
  renderParagraph,
  renderSection,
  renderTable,
  renderTotals,
} from "./parts";
import { loadLargePhotoUri, loadPhotoUris } from "./photos";

const STYLESHEET = `
  .stamp { display: inline-block; margin-top: 6pt; padding: 1pt 8pt; border: 1.5pt solid; border-radius: 4pt; font-weight: 700; letter-spacing: 0.1em; text-transform: uppercase; color: ${tones.red.ink}; }
  .stamp.paid { color: ${tones.green.ink}; }
  .watermark { position: fixed; top: 38%; width: 100%; text-align: center; font-size: 100pt; font-weight: 700; text-transform: uppercase; transform: rotate(-24deg); color: ${tones.red.ink}; opacity: 0.08; }
  .photos img { max-width: 48%; height: 180pt; }
  .totals td { padding-left: 18pt; }
  .billing .facts { flex: none; max-width: 45%; }
  .billing .facts td { text-align: right; font-weight: 700; }`;

// The issuer's details are the invoice's own, so the organization's current ones are not used.
function renderIssuerHeader({ number, status, issuer }) {
  const stamp =
    status !== "issued" &&
    markup`<div class="stamp ${status}">${getLabel(INVOICE_STATUS_LABELS, status)}</div>`;
  return markup`<header class="columns">
    <div><p class="lead">${issuer.name}</p><p>${issuer.address}</p></div>
    <div class="number"><h1>Invoice #${number}</h1>${stamp}</div>
  </header>`;
}

function renderBillingDetails(invoice) {
  return markup`<section class="billing columns">
    <div><h2>Bill to</h2><p class="lead">${invoice.billTo}</p><p>${invoice.billToAddress}</p></div>
    ${renderFacts(listInvoiceFacts(invoice))}
  </section>`;
}

function renderLines({ lines, issuer: { currency } }) {
  const columns = [
    { heading: "Description", getValue: ({ desc }) => desc },
    {
      heading: "Quantity",
      isNumeric: true,
      getValue: (line) =>
        isPercentageLine(line)
          ? `${formatNumber(line.percent)}%`
          : formatNumber(line.qty),
    },
    {
      heading: "Unit price",
      isNumeric: true,
      getValue: (line) =>
        isPercentageLine(line)
          ? `of ${formatMoney(line.baseAmount, currency)}`
          : formatUnitPrice(line.unitPrice, currency),
    },
    {
      heading: "Amount",
      isNumeric: true,
      getValue: ({ qty, unitPrice }) =>
        formatMoney(toAmount(calculateLineCents(qty, unitPrice)), currency),
    },
  ];
  return renderTable(columns, lines);
}

function listPaymentTotals({ status, payments, balance }) {
  const paymentTotals = payments.map(({ date, reference, amount }) => [
    joinFacts(`Paid ${formatCalendarDate(date)}`, reference),
    -amount,
  ]);
  const hasBalance = ["issued", "paid"].includes(status);
  return hasBalance
    ? [...paymentTotals, ["Still owed", balance]]
    : paymentTotals;
}

function renderInvoiceTotals(invoice) {
  const { currency } = invoice.issuer;
  const totals = [
    ["Subtotal", invoice.subtotal],
    [getTaxLabel(invoice), invoice.tax],
    [`Total (${currency})`, invoice.total],
    ...listPaymentTotals(invoice),
  ].map(([label, amount]) => ({ label, value: formatMoney(amount, currency) }));
  return renderTotals(totals);
}

function renderRemark(heading, text) {
  return renderSection(heading, renderParagraph(text, "unbroken"));
}

function renderWatermark({ status }) {
  return (
    ["draft", "void"].includes(status) &&
    markup`<div class="watermark">${getLabel(INVOICE_STATUS_LABELS, status)}</div>`
  );
}

/** `invoice` is from GET /invoices/:id. `backing`, if any, is what renderBackingSheet takes. */
function createInvoiceDocument(invoice, backing) {
  const { number, status, note, issuer } = invoice;
  return createDocument({
    title: `Invoice #${number}`,
    fileName: `invoice-${number}.pdf`,
    stylesheet: STYLESHEET,
    body: [
      renderWatermark(invoice),
      renderIssuerHeader(invoice),
      renderBillingDetails(invoice),
      renderLines(invoice),
      renderInvoiceTotals(invoice),
      renderRemark("Note", note),
      status !== "void" &&
        renderRemark("How to pay", issuer.paymentInstructions),
      backing && renderBackingSheet(invoice, backing),
    ],
  });
}

export async function loadInvoiceDocument(runtime, invoice) {
  if (!invoice.hasBackingSheet) return createInvoiceDocument(invoice);
  const sheet = await runtime.api.getBackingSheet(invoice.id);
  const photoUris = await loadPhotoUris(
    runtime,
    sheet.workOrders,
    loadLargePhotoUri,
  );
  return createInvoiceDocument(invoice, { sheet, photoUris });
}
