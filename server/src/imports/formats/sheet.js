/**
 * Every file format is read into sheets.
 *
 * @typedef {object} Sheet
 * @property {Array[]} leadingRows The first rows, empty ones included, from which columns are guessed.
 * @property {(visit: (cells: Array, rowNumber: number) => void) => void} forEachRow
 * @property {string} [name] The name of a workbook's sheet, or of a layer in an archive.
 * @property {string[]} [headings] Set when the format has no heading row.
 * @property {number | string} [epsg] The coordinate system that the file declares: an EPSG code, or WKT.
 */

import { ApiError } from "@townkeep/domain/errors.js";
import { formatNumber } from "@townkeep/domain/format.js";

export const MAX_COLUMN_COUNT = 1000;

export const LEADING_ROW_COUNT = 1000;

// The height of an Excel sheet. It bounds the time spent on empty rows, which are not records.
export const MAX_ROW_NUMBER = 1_048_576;

export function assertColumnCount(columnCount) {
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new ApiError("too_large", {
      message: `A file can have at most ${formatNumber(MAX_COLUMN_COUNT)} columns.`,
    });
  }
}

/** A Sheet over `rows` in memory. `toCells(row)` returns a row's cells. */
export function createSheet(rows, toCells) {
  return {
    leadingRows: rows.slice(0, LEADING_ROW_COUNT).map(toCells),
    forEachRow: (visit) =>
      rows.forEach((row, index) => visit(toCells(row), index + 1)),
  };
}
