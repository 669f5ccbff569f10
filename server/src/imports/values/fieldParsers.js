/** Converts a row's cleaned cells to the types of their fields. */
import { inferDecimalMark } from "@townkeep/domain/decimals.js";
import {
  IMPORT_FIELDS,
  IMPORT_KEY_FIELDS,
} from "@townkeep/domain/importFields.js";
import isString from "lodash/isString.js";
import memoize from "lodash/memoize.js";

import {
  findBooleanValue,
  findEnumValue,
  parseNumberCell,
  toSlug,
} from "./cells.js";
import { createRowError, quoteCell } from "../errors.js";
import { createTimestampParser } from "./timestamps.js";

// Excel shows a long number as 1.01004E+11, and saves it to CSV that way.
const ROUNDED_NUMBER = /^\d([.,]\d+)?E\+\d\d$/i;
const FORMATTED_INTEGER = /^(\d+\.0+|[1-9]\d{0,2}([,. ]\d{3})+)$/;
const THREE_DECIMALS = /[1-9][.,]\d{3}(?!\d)/;
const RATE_UNITS =
  /^[A-Z]{3}(?![A-Za-z])|(?<![A-Za-z])[A-Z]{3}\b|(\/ ?|per )(hour|hr|h)$/g;
const CLOSED_STATUS =
  /^(closed|resolved|completed?$|fixed|done$|cancell?ed|converted|duplicate|rejected)/;

export function isClosed({ closedAt, status }) {
  return (
    (closedAt !== undefined &&
      findBooleanValue(closedAt, "Closed") !== false) ||
    (status !== undefined && CLOSED_STATUS.test(toSlug(status)))
  );
}

/** Numbers that are read as written, but that a spreadsheet's display format may have changed. */
export function listNumberWarnings(cells, values, kind) {
  const keyField = IMPORT_KEY_FIELDS[kind];
  const hasThreeDecimals =
    isString(cells.hourlyRate) &&
    THREE_DECIMALS.test(cells.hourlyRate) &&
    values.hourlyRate < 10;
  return [
    FORMATTED_INTEGER.test(cells[keyField]) &&
      `the ${IMPORT_FIELDS[kind][keyField].label.toLowerCase()} has a decimal or thousands separator, which is kept. If a spreadsheet added it, format the column as text.`,
    hasThreeDecimals &&
      "a rate such as 1.250 is read as 1.25. If it means 1250, write it without the separator.",
  ].filter(Boolean);
}

/** Maps each field type to a function from `(cell, field)` to `{ value }` or `{ error }`. */
export function createCellParsers(
  { rateTexts, dateCells },
  { options, timeZone },
) {
  const decimalMark = inferDecimalMark(
    rateTexts.map((text) => text.replace(RATE_UNITS, "")),
  );
  const parseTimestamp = createTimestampParser(dateCells, {
    dateOrder: options.dateOrder,
    timeZone,
  });
  const toResult = (value, error) =>
    value === undefined || value === null ? { error } : { value };

  return {
    text: (cell) => ({ value: String(cell) }),
    identifier: (cell) =>
      ROUNDED_NUMBER.test(cell)
        ? {
            error:
              "A spreadsheet has rounded it. Format the column as text and save the file again.",
          }
        : { value: String(cell) },
    urls: (cell) => ({
      value: String(cell).split(/[\s,;|]{1,10}(?=https?:\/\/)/i),
    }),
    rate: (cell) =>
      parseNumberCell(
        isString(cell) ? cell.replace(RATE_UNITS, "") : cell,
        decimalMark,
      ),
    // Memoized by cell alone, since no kind has two enum fields.
    enum: memoize((cell, { labels }) =>
      toResult(
        findEnumValue(cell, labels),
        `Use one of ${Object.values(labels).join(", ")}.`,
      ),
    ),
    boolean: (cell, { label }) =>
      toResult(findBooleanValue(cell, label), "Use Yes or No."),
    timestamp: (cell) =>
      toResult(parseTimestamp(cell), "Write a date such as 2026-03-31 14:30."),
  };
}

export function parseCells(cells, fields, cellParsers) {
  const values = {};
  for (const [fieldName, cell] of Object.entries(cells)) {
    const field = fields[fieldName];
    const parseCell = cellParsers[field.type ?? "text"];
    if (!parseCell) continue;
    const { value, error } = parseCell(cell, field);
    if (error)
      throw createRowError(`${field.label} is ${quoteCell(cell)}. ${error}`);
    values[fieldName] = value;
  }
  if (values.firstName || values.lastName)
    values.name ??= [values.firstName, values.lastName]
      .filter(Boolean)
      .join(" ");
  return values;
}
