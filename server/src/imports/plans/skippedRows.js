import isObject from "lodash/isObject.js";

import { formatCsv } from "../../utils/csv.js";

const ROWS_PER_PAGE = 200;
const NEGATIVE_NUMBER = /^-(0|[1-9]\d{0,8})(\.\d+)?$/;

function toCsvCell(cell) {
  if (isObject(cell) || typeof cell === "boolean") return JSON.stringify(cell);
  // As text, a western longitude would be escaped like a formula.
  return NEGATIVE_NUMBER.test(cell) ? Number(cell) : cell;
}

/** Calls `write(csv)` with each page of the skipped rows as they were written, with their reasons, ready to correct and import again. */
export function writeSkippedRows(table, problems, write) {
  const headings = table.columns.map(({ heading }) => heading);
  write(formatCsv([["Original row", "Why it was skipped", ...headings]]));
  if (problems.length === 0) return;

  const messagesByRow = new Map(
    problems.map(({ row, message }) => [row, message]),
  );
  const pageRows = [];
  const flushPage = () =>
    write(formatCsv(pageRows.splice(0), { isFirstChunk: false }));
  table.forEachRow((cells, rowNumber) => {
    if (!messagesByRow.has(rowNumber)) return;
    pageRows.push([
      rowNumber,
      messagesByRow.get(rowNumber),
      ...cells.map(toCsvCell),
    ]);
    if (pageRows.length === ROWS_PER_PAGE) flushPage();
  });
  flushPage();
}
