import {
  buildClaimSheets,
  CLAIM_SIGNATURE_LABELS,
  getClaimFileName,
  listClaimFacts,
} from "@townkeep/domain/claims/claimSheets.js";
import chunk from "lodash/chunk";
import partition from "lodash/partition";

import { formatClaimCell, isNumericColumn } from "../utils/finance/claimCells";
import { createDocument, renderHeader } from "./frame";
import { markup } from "./markup";
import {
  renderBlanks,
  renderFacts,
  renderSection,
  renderTable,
  renderTotals,
} from "./parts";

const MAX_INLINE_DAY_COUNT = 5;
const NUMERIC_COLUMN_PERCENT = 6;
const DAYS_PER_TABLE = 12;
const IDENTIFYING_COLUMN_COUNT = 2;

const STYLESHEET = `
  body { font-size: 8.5pt; }
  header.columns { padding-bottom: 6pt; margin-bottom: 8pt; }
  h1 { font-size: 16pt; }
  section { margin-top: 8pt; }
  .rows > * > tr > * { padding-top: 2pt; padding-bottom: 2pt; }`;

function renderClaimTable(columns, rows, format) {
  return renderTable(
    columns.map((column) => ({
      heading: column.heading,
      isNumeric: isNumericColumn(column),
      isUnwrapped: column.isUnwrapped,
      width: isNumericColumn(column) && NUMERIC_COLUMN_PERCENT,
      getValue: (row) => formatClaimCell(column, row, format),
    })),
    rows,
  );
}

// When the days do not fit across the page, their hours follow in tables of their own.
function renderSheetBody({ columns, rows, totals }, format) {
  const [dayColumns, otherColumns] = partition(columns, "date");
  const fitsPage = dayColumns.length <= MAX_INLINE_DAY_COUNT;
  const renderDays = (days) =>
    renderSection(
      "Hours by day",
      renderClaimTable(
        [...columns.slice(0, IDENTIFYING_COLUMN_COUNT), ...days],
        rows.filter((row) => days.some(({ getValue }) => getValue(row))),
        format,
      ),
    );
  return [
    markup`<section>${renderClaimTable(fitsPage ? columns : otherColumns, rows, format)}</section>`,
    !fitsPage && chunk(dayColumns, DAYS_PER_TABLE).map(renderDays),
    renderTotals(
      totals.map(({ label, amount }) => ({
        label,
        value: format.formatMoney(amount),
      })),
    ),
  ];
}

/** The summary and each sheet that has rows, every one on its own page with lines to sign. */
export function createClaimDocument(claim, context) {
  const renderSheet = (sheet, index) =>
    markup`<div class="${index > 0 && "new-page"}">${[
      renderHeader({ title: `Claim: ${sheet.name}` }, context),
      renderFacts(listClaimFacts(claim)),
      renderSheetBody(sheet, context.format),
      renderBlanks(CLAIM_SIGNATURE_LABELS.map((label) => ({ label }))),
    ]}</div>`;
  return createDocument({
    title: `Claim for ${claim.project.name}`,
    fileName: getClaimFileName(claim.project, "pdf"),
    stylesheet: STYLESHEET,
    isLandscape: true,
    body: buildClaimSheets(claim)
      .filter(({ rows }, index) => index === 0 || rows.length > 0)
      .map(renderSheet),
  });
}
