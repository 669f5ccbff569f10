/** The printed invoice. Every value that a user typed goes through `escape`. */
import { getLabel, INVOICE_STATUS_LABELS } from "@townkeep/domain/enums.js";
import {
  formatMoney,
  formatNumber,
  formatUnitPrice,
} from "@townkeep/domain/format.js";
import { calculateLineCents, toAmount } from "@townkeep/domain/money.js";
import escape from "lodash/escape";

import { palette, tones } from "../constants/colors";
import { getTaxLabel, listInvoiceFacts } from "./invoiceFacts";

const STYLESHEET = `
  * { box-sizing: border-box; margin: 0; }
  body { font: 10pt/1.45 "Helvetica Neue", Helvetica, Roboto, Arial, sans-serif; color: ${palette.text}; overflow-wrap: anywhere; }
  h1 { font-size: 22pt; line-height: 1.1; color: ${palette.deepNavy}; }
  h2, thead th { font-size: 8pt; letter-spacing: 0.08em; text-transform: uppercase; color: ${palette.textSecondary}; }
  p, td { white-space: pre-line; }
  table { border-collapse: collapse; }
  th, td { text-align: left; vertical-align: top; }
  tr, .totals, .remark { break-inside: avoid; }
  .columns { display: flex; justify-content: space-between; align-items: flex-start; gap: 24pt; margin-bottom: 16pt; }
  header { padding-bottom: 14pt; border-bottom: 2pt solid ${palette.deepNavy}; }
  .party { font-size: 13pt; font-weight: 700; }
  .number { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .stamp { display: inline-block; margin-top: 6pt; padding: 1pt 8pt; border: 1.5pt solid; border-radius: 4pt; font-weight: 700; letter-spacing: 0.1em; text-transform: uppercase; color: ${tones.red.ink}; }
  .stamp.paid { color: ${tones.green.ink}; }
  .watermark { position: fixed; top: 38%; width: 100%; text-align: center; font-size: 100pt; font-weight: 700; text-transform: uppercase; transform: rotate(-24deg); color: ${tones.red.ink}; opacity: 0.08; }
  .facts { flex: none; max-width: 45%; }
  .facts th { padding-right: 14pt; font-weight: 400; white-space: nowrap; color: ${palette.textSecondary}; }
  .facts td { text-align: right; font-weight: 700; }
  .lines { width: 100%; }
  .lines th, .lines td { padding: 5pt 0; border-bottom: 0.5pt solid ${palette.handle}; }
  .lines .number { padding-left: 16pt; }
  .totals { min-width: 42%; margin: 8pt 0 0 auto; break-before: avoid; }
  .totals th, .totals td { padding: 3pt 0; font-weight: inherit; }
  .totals tr:last-child { border-top: 1.5pt solid ${palette.deepNavy}; font-size: 13pt; font-weight: 700; }
  .remark { margin-top: 16pt; }`;

// Engines without @page margin boxes, such as iOS's, print the pages unnumbered.
function renderPageRule(number) {
  return `@page {
    margin: 48pt;
    @bottom-right {
      content: "Invoice #${number} · Page " counter(page) " of " counter(pages);
      font: 8pt Helvetica, Arial, sans-serif;
      color: ${palette.textSecondary};
    }
  }`;
}

function renderHeader({ number, status, issuer }) {
  const stamp =
    status === "issued"
      ? ""
      : `<div class="stamp ${status}">${getLabel(INVOICE_STATUS_LABELS, status)}</div>`;
  return `<header class="columns">
    <div><p class="party">${escape(issuer.name)}</p><p>${escape(issuer.address)}</p></div>
    <div class="number"><h1>Invoice #${number}</h1>${stamp}</div>
  </header>`;
}

function renderBillingDetails(invoice) {
  const factRows = listInvoiceFacts(invoice).map(
    ({ label, value }) => `<tr><th>${label}</th><td>${escape(value)}</td></tr>`,
  );
  return `<section class="columns">
    <div><h2>Bill to</h2><p class="party">${escape(invoice.billTo)}</p><p>${escape(invoice.billToAddress)}</p></div>
    <table class="facts">${factRows.join("")}</table>
  </section>`;
}

function renderLines({ lines, issuer: { currency } }) {
  const rows = lines.map(
    ({ desc, qty, unitPrice }) => `<tr>
      <td>${escape(desc)}</td>
      <td class="number">${formatNumber(qty)}</td>
      <td class="number">${formatUnitPrice(unitPrice, currency)}</td>
      <td class="number">${formatMoney(toAmount(calculateLineCents(qty, unitPrice)), currency)}</td>
    </tr>`,
  );
  return `<table class="lines">
    <thead><tr>
      <th>Description</th><th class="number">Quantity</th><th class="number">Unit price</th><th class="number">Amount</th>
    </tr></thead>
    <tbody>${rows.join("")}</tbody>
  </table>`;
}

function renderTotals(invoice) {
  const { currency } = invoice.issuer;
  const rows = [
    ["Subtotal", invoice.subtotal],
    [getTaxLabel(invoice), invoice.tax],
    [`Total (${currency})`, invoice.total],
  ].map(
    ([label, amount]) =>
      `<tr><th>${label}</th><td class="number">${formatMoney(amount, currency)}</td></tr>`,
  );
  return `<table class="totals">${rows.join("")}</table>`;
}

function renderRemark(heading, text) {
  return text
    ? `<section class="remark"><h2>${heading}</h2><p>${escape(text)}</p></section>`
    : "";
}

function renderWatermark({ status }) {
  return ["draft", "void"].includes(status)
    ? `<div class="watermark">${getLabel(INVOICE_STATUS_LABELS, status)}</div>`
    : "";
}

/** A complete HTML document for an invoice from GET /invoices/:id. */
export function renderInvoiceHtml(invoice) {
  return `<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <title>Invoice ${invoice.number}</title>
  <style>${renderPageRule(invoice.number)}${STYLESHEET}</style>
</head>
<body>
  ${renderWatermark(invoice)}
  ${renderHeader(invoice)}
  ${renderBillingDetails(invoice)}
  ${renderLines(invoice)}
  ${renderTotals(invoice)}
  ${renderRemark("Note", invoice.note)}
  ${renderRemark("How to pay", invoice.status === "void" ? null : invoice.issuer.paymentInstructions)}
</body>
</html>`;
}
