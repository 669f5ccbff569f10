import { stringify } from "csv-stringify/sync";

/**
 * CSV that Excel opens cleanly: the byte-order mark keeps accents, and text that starts like a
 * formula gets a leading apostrophe. Pass numbers as numbers, or negative ones are escaped too.
 */
export function formatCsv(rows, { isFirstChunk = true } = {}) {
  return stringify(rows, {
    bom: isFirstChunk,
    escape_formulas: true,
    record_delimiter: "windows",
    quoted_match: /[\r\n;\t]/,
  });
}
