import isObject from "lodash/isObject.js";

import { formatCsv } from "../../utils/csv.js";

const NEGATIVE_NUMBER = /^-(0|[1-9]\d{0,8})(\.\d+)?$/;

function toCsvCell(cell) {
  if (isObject(cell) || typeof cell === "boolean") return JSON.stringify(cell);
  // As text, a western longitude would be escaped like a formula.
  return NEGATIVE_NUMBER.test(cell) ? Number(cell) : cell;
}

/** The skipped rows as they were written, with their reasons, ready to correct and import again. */
export function formatSkippedRows(table, problems) {
  const messagesByRow = new Map(
    problems.map(({ row, message }) => [row, message]),
  );
  const chunks = [
    formatCsv([
      [
        "Original row",
        "Why it was skipped",
        ...table.columns.map(({ heading }) => heading),
      ],
    ]),
  ];
  if (problems.length === 0) return chunks[0];

  table.forEachRow((cells, rowNumber) => {
    if (!messagesByRow.has(rowNumber)) return;
    const row = [
      rowNumber,
      messagesByRow.get(rowNumber),
      ...cells.map(toCsvCell),
    ];
    chunks.push(formatCsv([row], { isFirstChunk: false }));
  });
  return chunks.join("");
}
