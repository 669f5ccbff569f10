import { appendFileSync, writeFileSync } from "node:fs";

import { writeSkippedRows } from "./plans/skippedRows.js";

/**
 * Writes `result` as JSON. With `table`, it gains `skippedRowsCsv`, which can be as large as the
 * imported file, and so is never held in memory.
 */
export function writeResultFile(filePath, result, table) {
  const json = JSON.stringify(result);
  if (!table) {
    writeFileSync(filePath, json);
    return;
  }
  const unclosedJson = json.slice(0, -1);
  const escapeText = (text) => JSON.stringify(text).slice(1, -1);
  writeFileSync(filePath, `${unclosedJson},"skippedRowsCsv":"`);
  writeSkippedRows(table, result.problems, (csv) =>
    appendFileSync(filePath, escapeText(csv)),
  );
  appendFileSync(filePath, '"}');
}
