import {
  buildClaimSheets,
  CLAIM_SIGNATURE_LABELS,
  listClaimFacts,
} from "@townkeep/domain/claims/claimSheets.js";
import clamp from "lodash/clamp.js";
import max from "lodash/max.js";
import sum from "lodash/sum.js";
import sumBy from "lodash/sumBy.js";
import writeExcelFile from "write-excel-file/node";

const LINE_HEIGHT_POINTS = 14;
const MAX_ROW_HEIGHT_POINTS = 409;
const MIN_TEXT_WIDTH = 10;
const MAX_TEXT_WIDTH = 30;

// Widths are in characters. A text column is as wide as its contents.
const COLUMN_STYLES = {
  text: { cell: { type: String, wrap: true } },
  date: {
    cell: { type: Date, format: "yyyy-mm-dd", align: "left" },
    width: 12,
  },
  number: { cell: { type: Number }, width: 10 },
  hours: { cell: { type: Number, format: "0.00" }, width: 7 },
  rate: { cell: { type: Number, format: "#,##0.00##" }, width: 9 },
  money: { cell: { type: Number, format: "#,##0.00" }, width: 13 },
};

function getColumnWidth({ type, getValue }, rows) {
  if (type !== "text") return COLUMN_STYLES[type].width;
  const maxLength = max(rows.map((row) => getValue(row)?.length)) ?? 0;
  return clamp(maxLength + 1, MIN_TEXT_WIDTH, MAX_TEXT_WIDTH);
}

function buildCell({ type, getValue }, row) {
  const value = getValue(row) ?? undefined;
  return {
    ...COLUMN_STYLES[type].cell,
    alignVertical: "top",
    value: type === "date" ? new Date(value) : value,
  };
}

function buildHeadingCell({ heading, type }) {
  return {
    value: heading,
    fontWeight: "bold",
    wrap: true,
    align: COLUMN_STYLES[type].cell.type === Number ? "right" : "left",
    bottomBorderStyle: "thin",
  };
}

function mergeCells(cell, columnSpan) {
  return [{ ...cell, columnSpan }, ...Array(columnSpan - 1).fill(null)];
}

function buildFactRow({ label, value }, widths) {
  // Spreadsheets do not fit a row's height to a merged cell.
  const lineCount = sumBy(value.split("\n"), (line) =>
    Math.ceil((line.length + 1) / sum(widths.slice(1))),
  );
  const height = Math.min(
    lineCount * LINE_HEIGHT_POINTS,
    MAX_ROW_HEIGHT_POINTS,
  );
  return [
    { value: label, fontWeight: "bold", alignVertical: "top", height },
    ...mergeCells(
      { value, wrap: true, alignVertical: "top" },
      widths.length - 1,
    ),
  ];
}

function buildTotalRow({ label, amount }, columnCount) {
  return [
    ...mergeCells(
      { value: label, fontWeight: "bold", align: "right" },
      columnCount - 1,
    ),
    { ...COLUMN_STYLES.money.cell, value: amount, fontWeight: "bold" },
  ];
}

function buildSignatureRow(label) {
  return [
    { value: label, height: 2 * LINE_HEIGHT_POINTS },
    ...mergeCells({ bottomBorderStyle: "thin" }, 3),
  ];
}

function buildWorksheet({ name, columns, rows, totals }, facts) {
  const widths = columns.map((column) => getColumnWidth(column, rows));
  return {
    sheet: name,
    orientation: "landscape",
    columns: widths.map((width) => ({ width })),
    data: [
      [{ value: `Claim: ${name}`, fontWeight: "bold", fontSize: 14 }],
      ...facts.map((fact) => buildFactRow(fact, widths)),
      [],
      columns.map(buildHeadingCell),
      ...rows.map((row) => columns.map((column) => buildCell(column, row))),
      [],
      ...totals.map((total) => buildTotalRow(total, columns.length)),
      ...CLAIM_SIGNATURE_LABELS.map(buildSignatureRow),
    ],
  };
}

/** Resolves to the bytes of an .xlsx file with a worksheet for each of the claim's sheets. */
export function createClaimWorkbook(claim) {
  const facts = [
    ...listClaimFacts(claim),
    { label: "Currency", value: claim.currency },
  ];
  return writeExcelFile(
    buildClaimSheets(claim).map((sheet) => buildWorksheet(sheet, facts)),
    { fontFamily: "Calibri", fontSize: 10 },
  ).toBuffer();
}
