/** Turns a table's rows into validated field values. It reads no stored records. */
import { inferDecimalMark } from "@townkeep/domain/decimals.js";
import { createFieldError } from "@townkeep/domain/errors.js";
import {
  IMPORT_FIELDS,
  IMPORT_KEY_FIELDS,
} from "@townkeep/domain/importFields.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import isString from "lodash/isString.js";

import {
  cleanCell,
  findBooleanValue,
  findEnumValue,
  isNullWord,
  parseNumberCell,
  toSlug,
} from "./cells.js";
import { createRowError, describeRowError, quoteCell } from "./errors.js";
import { createPositionReader } from "./positions.js";
import { RECORD_KINDS } from "./recordKinds.js";
import { createTimestampParser } from "./timestamps.js";

// Excel shows a long number as 1.01004E+11, and saves it to CSV that way.
const ROUNDED_NUMBER = /^\d([.,]\d+)?E\+\d\d$/i;
const FORMATTED_INTEGER = /^(\d+\.0+|[1-9]\d{0,2}([,. ]\d{3})+)$/;
const THREE_DECIMALS = /[1-9][.,]\d{3}(?!\d)/;
const RATE_UNITS =
  /^[A-Z]{3}(?![A-Za-z])|(?<![A-Za-z])[A-Z]{3}\b|(\/ ?|per )(hour|hr|h)$/g;
const CLOSED_STATUS =
  /^(closed|resolved|completed?$|fixed|done$|cancell?ed|converted|duplicate|rejected)/;
const TEXT_TYPES = [undefined, "identifier"];

function assertStillOpen({ closedAt, status }) {
  const isClosed =
    (closedAt !== undefined &&
      findBooleanValue(closedAt, "Closed") !== false) ||
    (status !== undefined && CLOSED_STATUS.test(toSlug(status)));
  if (isClosed) throw createRowError("This report is already closed.");
}

/** Numbers that are read as written, but that a spreadsheet's display format may have changed. */
function listNumberWarnings(cells, values, kind) {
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
function createCellParsers(cellRows, { options, timeZone }) {
  const decimalMark = inferDecimalMark(
    cellRows
      .map(({ hourlyRate }) => hourlyRate)
      .filter(isString)
      .map((text) => text.replace(RATE_UNITS, "")),
  );
  const parseTimestamp = createTimestampParser(
    cellRows.map(({ submittedAt }) => submittedAt).filter(Boolean),
    { dateOrder: options.dateOrder, timeZone },
  );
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
    enum: (cell, { labels }) =>
      toResult(
        findEnumValue(cell, labels),
        `Use one of ${Object.values(labels).join(", ")}.`,
      ),
    boolean: (cell, { label }) =>
      toResult(findBooleanValue(cell, label), "Use Yes or No."),
    timestamp: (cell) =>
      toResult(parseTimestamp(cell), "Write a date such as 2026-03-31 14:30."),
  };
}

function parseCells(cells, fields, cellParsers) {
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

/** The cleaned cells that have a value, by field. `getCell(fieldName)` returns the raw cell. */
function collectCells(fields, getCell) {
  const cells = {};
  for (const fieldName of Object.keys(fields)) {
    const cell = cleanCell(getCell(fieldName));
    const isEmpty =
      cell === undefined ||
      (!TEXT_TYPES.includes(fields[fieldName].type) && isNullWord(cell));
    if (!isEmpty) cells[fieldName] = cell;
  }
  return cells;
}

/**
 * Returns `{ rows, defaults, systemName }`. A row is `{ rowNumber, values }`, where `values` has
 * only the fields whose cells are filled, or `{ rowNumber, problem }`.
 */
export function readRows(table, settings) {
  const { mapping, options, now, warnings } = settings;
  const fields = IMPORT_FIELDS[options.kind];
  const { valuesSchema } = RECORD_KINDS[options.kind];

  const rows = [];
  table.forEachRow((rawCells, rowNumber) => {
    const problem = table.findLayoutProblem(rawCells);
    const cells = problem
      ? {}
      : collectCells(
          fields,
          (fieldName) =>
            mapping[fieldName] && rawCells[mapping[fieldName].index],
        );
    rows.push({ rowNumber, problem, cells });
  });

  const defaultCells = collectCells(
    fields,
    (fieldName) => options.defaults[fieldName],
  );
  const cellParsers = createCellParsers(
    [defaultCells, ...rows.map(({ cells }) => cells)],
    settings,
  );
  const { systemName, readPosition } = createPositionReader(
    rows.map(({ cells }) => cells),
    { ...settings, declaredEpsg: table.epsg },
  );
  const readValues = (cells) =>
    parseInput(
      valuesSchema,
      Object.assign(
        parseCells(cells, fields, cellParsers),
        readPosition(cells),
      ),
    );

  function readDefaults() {
    try {
      if (IMPORT_KEY_FIELDS[options.kind] in defaultCells)
        throw createRowError(
          `${IMPORT_KEY_FIELDS[options.kind]} identifies a record, so it cannot have a default.`,
        );
      return readValues(defaultCells);
    } catch (error) {
      throw createFieldError("defaults", describeRowError(error, fields));
    }
  }

  function readRow({ rowNumber, problem, cells }) {
    if (problem) return { rowNumber, problem };
    try {
      if (options.kind === "issues") assertStillOpen(cells);
      const values = readValues(cells);
      for (const message of listNumberWarnings(cells, values, options.kind))
        warnings.addForRow(rowNumber, message);
      // A report is stored as no later than now, so a future date could never match it again.
      if (values.submittedAt > now) {
        delete values.submittedAt;
        warnings.addForRow(
          rowNumber,
          "the date is in the future, so the time of the import is used.",
        );
      }
      return { rowNumber, values };
    } catch (error) {
      return { rowNumber, problem: describeRowError(error, fields) };
    }
  }

  const defaults = readDefaults();
  // In place, so that a large file's cells are released as its values are built.
  rows.forEach((row, index) => {
    rows[index] = readRow(row);
  });
  return { rows, defaults, systemName };
}
