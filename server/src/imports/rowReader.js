/** Turns a table's rows into validated field values. It reads no stored records. */
import { inferDecimalMark } from "@townkeep/domain/decimals.js";
import { createFieldError } from "@townkeep/domain/errors.js";
import {
  IMPORT_FIELDS,
  IMPORT_KEY_FIELDS,
} from "@townkeep/domain/importFields.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import isString from "lodash/isString.js";
import memoize from "lodash/memoize.js";
import pick from "lodash/pick.js";
import pickBy from "lodash/pickBy.js";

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
const SURVEYED_FIELD_NAMES = [
  "hourlyRate",
  "submittedAt",
  "lat",
  "lng",
  "position",
];
const POSITION_SAMPLE_SIZE = 1000;

function isClosed({ closedAt, status }) {
  return (
    (closedAt !== undefined &&
      findBooleanValue(closedAt, "Closed") !== false) ||
    (status !== undefined && CLOSED_STATUS.test(toSlug(status)))
  );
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
function createCellParsers({ rateTexts, dateCells }, { options, timeZone }) {
  const decimalMark = inferDecimalMark(rateTexts);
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

/** A first pass that counts the rows, and keeps the cells that show how their columns are written. */
function surveyTable(table, keyField, getCells) {
  const survey = {
    rowCount: 0,
    hasKeylessRows: false,
    rateTexts: [],
    dateCells: [],
    locatedRows: [],
  };
  table.forEachRow((rawCells) => {
    const cells = getCells(rawCells);
    survey.rowCount += 1;
    if (!(keyField in cells)) survey.hasKeylessRows = true;
    if (isString(cells.hourlyRate))
      survey.rateTexts.push(cells.hourlyRate.replace(RATE_UNITS, ""));
    if (cells.submittedAt) survey.dateCells.push(cells.submittedAt);
    if (
      (cells.lat || cells.position) &&
      survey.locatedRows.length < POSITION_SAMPLE_SIZE
    )
      survey.locatedRows.push(cells);
  });
  return survey;
}

/**
 * Returns what the first pass found, the parsed `defaults`, and `forEachRow`, which parses the rows anew on
 * each call, so they are never all in memory. A row is `{ rowNumber, values }`, where `values` has
 * only the fields whose cells are filled, or `{ rowNumber, problem }`.
 */
export function createRowReader(table, settings) {
  const { mapping, options, now } = settings;
  const fields = IMPORT_FIELDS[options.kind];
  const keyField = IMPORT_KEY_FIELDS[options.kind];
  const { valuesSchema } = RECORD_KINDS[options.kind];
  const mappedFields = pickBy(fields, (field, fieldName) => mapping[fieldName]);
  const createCellGetter = (selectedFields) => (rawCells) =>
    collectCells(
      selectedFields,
      (fieldName) => rawCells[mapping[fieldName].index],
    );
  const getCells = createCellGetter(mappedFields);

  const surveyedFields = pick(mappedFields, keyField, SURVEYED_FIELD_NAMES);
  const survey = surveyTable(table, keyField, createCellGetter(surveyedFields));
  const defaultCells = collectCells(
    fields,
    (fieldName) => options.defaults[fieldName],
  );
  if (defaultCells.submittedAt) survey.dateCells.push(defaultCells.submittedAt);
  const cellParsers = createCellParsers(survey, settings);
  const { systemName, readPosition } = createPositionReader(
    survey.locatedRows,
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
      if (keyField in defaultCells)
        throw createRowError(
          `${keyField} identifies a record, so it cannot have a default.`,
        );
      return readValues(defaultCells);
    } catch (error) {
      throw createFieldError("defaults", describeRowError(error, fields));
    }
  }

  function readRow(rawCells, rowNumber) {
    const problem = table.findLayoutProblem(rawCells);
    if (problem) return { rowNumber, problem };
    try {
      const cells = getCells(rawCells);
      if (isClosed(cells))
        return { rowNumber, problem: "This report is already closed." };
      const values = readValues(cells);
      const warnings = listNumberWarnings(cells, values, options.kind);
      // A report is stored as no later than now, so a future date could never match it again.
      if (values.submittedAt > now) {
        delete values.submittedAt;
        warnings.push(
          "the date is in the future, so the time of the import is used.",
        );
      }
      return { rowNumber, values, warnings };
    } catch (error) {
      return { rowNumber, problem: describeRowError(error, fields) };
    }
  }

  return {
    rowCount: survey.rowCount,
    hasKeylessRows: survey.hasKeylessRows,
    defaults: readDefaults(),
    systemName,
    forEachRow: (visit) =>
      table.forEachRow((rawCells, rowNumber) =>
        visit(readRow(rawCells, rowNumber)),
      ),
  };
}
