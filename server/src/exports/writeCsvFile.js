import { appendFileSync, writeFileSync } from "node:fs";

import sumBy from "lodash/sumBy.js";

import { formatCsv } from "../utils/csv.js";

// By size and not by rows, because one cell can hold an invoice's lines.
export const MAX_PAGE_CHARACTERS = 64 * 1024;
const CELL_OVERHEAD_CHARACTERS = 8;

const estimateCellLength = (cell) =>
  (cell?.length ?? 0) + CELL_OVERHEAD_CHARACTERS;

/** Writes the iterable `rows` one page at a time. For tasks, which supply `throwIfCancelled`. */
export function writeCsvFile(
  filePath,
  { headings, rows },
  { throwIfCancelled },
) {
  let pageRows = [];
  let pageLength = 0;

  function flushPage() {
    throwIfCancelled();
    appendFileSync(filePath, formatCsv(pageRows, { isFirstChunk: false }));
    pageRows = [];
    pageLength = 0;
  }

  writeFileSync(filePath, formatCsv([headings]));
  for (const row of rows) {
    pageRows.push(row);
    pageLength += sumBy(row, estimateCellLength);
    if (pageLength >= MAX_PAGE_CHARACTERS) flushPage();
  }
  flushPage();
}
