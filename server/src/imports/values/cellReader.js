/** Picks a row's cells by field, and cleans them. */
import { ApiError } from "@townkeep/domain/errors.js";
import { formatNumber } from "@townkeep/domain/format.js";
import {
  IMPORT_FIELDS,
  IMPORT_KEY_FIELDS,
} from "@townkeep/domain/importFields.js";

import { RECORD_KINDS } from "../kinds/recordKinds.js";
import { cleanCell, unescapeText } from "./cells.js";
import { isPlaceholder } from "./fieldParsers.js";

const NAME_SOURCES = ["name", "firstName", "lastName", "address"];
// Every value is held in memory until the last row is stored.
const MAX_VALUE_COUNT = 1_500_000;

function createValueLimitError() {
  return new ApiError("too_large", {
    message: `A file can have at most ${formatNumber(MAX_VALUE_COUNT)} filled cells in the columns that are imported. Split it into several files, or import fewer columns.`,
  });
}

/** The cleaned cells that have a value, by field. `getCell(fieldName)` returns the raw cell. */
export function collectCells(fieldEntries, getCell) {
  const cells = {};
  for (const [fieldName, field] of fieldEntries) {
    const cell = cleanCell(getCell(fieldName));
    if (cell !== undefined && !isPlaceholder(cell, field))
      cells[fieldName] = cell;
  }
  return cells;
}

/**
 * Returns `readCells(rawCells)` for one pass over a table: the row's filled cells in `columns`, which maps
 * field names to columns. It throws `too_large` once the pass has read too many.
 */
export function createCellReader(columns, options) {
  const fields = IMPORT_FIELDS[options.kind];
  const keyFields = IMPORT_KEY_FIELDS[options.kind];
  const nameSources = [...keyFields, ...NAME_SOURCES];
  const fieldEntries = Object.keys(columns).map((fieldName) => [
    fieldName,
    fields[fieldName] ?? {},
  ]);
  const refineCells = RECORD_KINDS[options.kind].createCellRefiner?.(options);
  let valueCount = 0;

  // A key must equal the stored one exactly, and "N/A" is a name when the row has no other.
  return (rawCells) => {
    const getCell = (fieldName) => columns[fieldName].getCell(rawCells);
    const getLiteralText = (fieldName) =>
      unescapeText(String(getCell(fieldName) ?? ""));
    const cells = collectCells(fieldEntries, getCell);
    for (const keyField of keyFields) {
      if (keyField in cells) cells[keyField] = getLiteralText(keyField);
    }
    const isNameless =
      columns.name && !nameSources.some((fieldName) => fieldName in cells);
    if (isNameless && getLiteralText("name"))
      cells.name = getLiteralText("name");
    refineCells?.(cells);
    valueCount += Object.keys(cells).length;
    if (valueCount > MAX_VALUE_COUNT) throw createValueLimitError();
    return cells;
  };
}
