/** The parts that documents are made of. Wherever one takes text, it also takes markup. */
import { markup } from "./markup";

/** Omitted when `content` is empty text, null or false. */
export function renderSection(heading, content) {
  return content && markup`<section><h2>${heading}</h2>${content}</section>`;
}

export function renderParagraph(text, className) {
  return text && markup`<p class="${className}">${text}</p>`;
}

/** `facts` are `{ label, value }`. Those without a value are omitted. */
export function renderFacts(facts) {
  const rows = facts
    .filter((fact) => fact?.value || fact?.value === 0)
    .map(
      ({ label, value }) => markup`<tr><th>${label}</th><td>${value}</td></tr>`,
    );
  return markup`<table class="facts">${rows}</table>`;
}

function getColumnClass({ isNumeric, isUnwrapped }) {
  if (isNumeric) return "number";
  return isUnwrapped && "nowrap";
}

/**
 * A table whose heading repeats on every page, or null when `rows` is empty.
 *
 * @param {object[]} columns `{ heading, getValue(row), isNumeric, isUnwrapped, width, total }`.
 *   `width` is a percentage. If any column has a `total`, the totals form the last row.
 */
export function renderTable(columns, rows) {
  if (rows.length === 0) return null;
  const headings = columns.map(
    ({ heading, isNumeric, width }) =>
      markup`<th class="${isNumeric && "number"}" style="${width && `width: ${width}%`}">${heading}</th>`,
  );
  const renderCells = (getContent) =>
    columns.map(
      (column) =>
        markup`<td class="${getColumnClass(column)}">${getContent(column)}</td>`,
    );
  // A <tfoot> would repeat on every page.
  const totalRow =
    columns.some(({ total }) => total !== undefined) &&
    markup`<tr class="total">${renderCells(({ total }) => total)}</tr>`;
  return markup`<table class="rows">
    <thead><tr>${headings}</tr></thead>
    <tbody>
      ${rows.map((row) => markup`<tr>${renderCells(({ getValue }) => getValue(row))}</tr>`)}
      ${totalRow}
    </tbody>
  </table>`;
}

/** Right-aligned `{ label, value }` rows, of which the last is the grand total. */
export function renderTotals(totals) {
  const rows = totals.map(
    ({ label, value }) =>
      markup`<tr><th>${label}</th><td class="number">${value}</td></tr>`,
  );
  return markup`<table class="totals unbroken">${rows}</table>`;
}

/** A row of lines to write on. `blanks` are `{ label, weight }`; `weight` is a relative width. */
export function renderBlanks(blanks) {
  const lines = blanks.map(
    ({ label, weight = 1 }) =>
      markup`<div style="flex-grow: ${weight}">${label}</div>`,
  );
  return markup`<div class="blanks unbroken">${lines}</div>`;
}

/** A signature line and a date line for each of `signerLabels`, side by side. */
export function renderSignatureLines(signerLabels) {
  const blanks = signerLabels.flatMap((label) => [
    { label, weight: 3 },
    { label: "Date" },
  ]);
  return markup`<section class="signatures">${renderBlanks(blanks)}</section>`;
}
