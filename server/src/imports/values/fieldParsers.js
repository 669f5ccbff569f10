/** Converts a row's cleaned cells to the types of their fields. */
import { inferDecimalMark } from "@townkeep/domain/decimals.js";
import { getLocalDate } from "@townkeep/domain/calendar.js";
import { isChoiceField } from "@townkeep/domain/importFields.js";
import isString from "lodash/isString.js";
import mapValues from "lodash/mapValues.js";
import once from "lodash/once.js";
import round from "lodash/round.js";
import sumBy from "lodash/sumBy.js";

import { createRowError, quoteCell } from "../errors.js";
import { isNullWord, parseNumberCell } from "./cells.js";
import { findBooleanValue, findKnownValue, toChoiceKey } from "./choices.js";
import { memoizeForField } from "./memoizeForField.js";
import { createTimestampParser, isNullDate } from "./timestamps.js";

export const NUMBER_TYPES = ["rate", "amount", "number", "hours"];
export const DATE_TYPES = ["timestamp", "date"];
const CALENDAR_TYPES = [...DATE_TYPES, "year", "closure"];
const WORD_TYPES = ["text", "identifier", "choice", "recordName"];

// Excel shows a long number as 1.01004E+11, and saves it to CSV that way.
const ROUNDED_NUMBER = /^\d([.,]\d+)?E\+\d\d$/i;
const WHOLE_NUMBER = /^\d+$/;
const RATE_UNITS =
  /^[A-Z]{3}(?![A-Za-z])|(?<![A-Za-z])[A-Z]{3}\b|(\/ ?|per )(hour|hr|h)$/g;
const FORMULA_ERROR =
  /^#(DIV\/0!|VALUE!|REF!|NAME\?|NUM!|NULL!|SPILL!|CALC!|#{3,})$/;
const ACCOUNTING_NEGATIVE = /^[^\d(]{0,3}\((.+)\)$/;
const ACCOUNTING_ZERO = /^\p{Currency_Symbol}\s*-$/u;
const HOURS_AND_MINUTES = /^(\d+):([0-5]\d)(:[0-5]\d)?$/;
const HOUR_UNIT = /(hours?|hrs?|h)$/i;
const YEAR = /(?<![\d.,])[12][,. ]?\d{3}(?!\d)|(?<=\.)[12]\d{3}$/;
// Removes the binary noise of a sum.
const SUM_DECIMAL_PLACES = 8;

function toResult(value, error) {
  return value === undefined || value === null ? { error } : { value };
}

function toBareNumber(text) {
  return text
    .replace(RATE_UNITS, "")
    .replace(ACCOUNTING_NEGATIVE, "-$1")
    .replace(ACCOUNTING_ZERO, "0");
}

function findDecimalMark(cells) {
  return inferDecimalMark(cells.flat().filter(isString).map(toBareNumber));
}

/** The cell of several joined columns is an array, whose numbers are added. */
function createNumberParser({ type }, decimalMark) {
  function parseNumber(cell) {
    if (!isString(cell)) return parseNumberCell(cell);
    if (type !== "hours")
      return parseNumberCell(toBareNumber(cell), decimalMark);
    const [, hours, minutes] = HOURS_AND_MINUTES.exec(cell) ?? [];
    return hours
      ? { value: Number(hours) + minutes / 60 }
      : parseNumberCell(cell.replace(HOUR_UNIT, ""), decimalMark);
  }
  return (cell) => {
    if (!Array.isArray(cell)) return parseNumber(cell);
    const results = cell.map(parseNumber);
    return (
      results.find(({ error }) => error) ?? {
        value: round(sumBy(results, "value"), SUM_DECIMAL_PLACES),
      }
    );
  };
}

/** `entries` are from listChoiceValues. A cell that they lack is a default. */
function createChoiceParser(field, entries = []) {
  const resultsByKey = new Map(
    entries.map(({ value, result }) => [toChoiceKey(value), result]),
  );
  return (cell) => {
    const result = resultsByKey.get(toChoiceKey(cell));
    if (result === null) return { error: "You chose to skip these rows." };
    if (result === "") return {};
    if (result !== undefined) return { value: result };
    if (field.type === "recordName") return { value: String(cell) };
    return toResult(
      findKnownValue(cell, field),
      `Use one of ${Object.values(field.labels ?? ["Yes", "No"]).join(", ")}.`,
    );
  };
}

/** Gives every spelling of a choice the form in which it first appears in `choices`. */
function createSpellingParser(choices) {
  const spellings = new Map(
    choices.toReversed().map((choice) => [toChoiceKey(choice), String(choice)]),
  );
  return (cell) => ({ value: spellings.get(toChoiceKey(cell)) });
}

function createDateParsers(cells, { options, timeZone, now }) {
  const parseTimestamp = createTimestampParser(cells, { ...options, timeZone });
  const [parseDayFirst, parseMonthFirst] = ["dmy", "mdy"].map((dateOrder) =>
    createTimestampParser([], { dateOrder, timeZone: "UTC" }),
  );
  const parseInEitherOrder = (cell) =>
    parseDayFirst(cell) ?? parseMonthFirst(cell);

  return {
    timestamp: (cell) =>
      toResult(parseTimestamp(cell), "Write a date such as 2026-03-31 14:30."),
    date: (cell) => {
      const timestamp = parseTimestamp(cell);
      if (!timestamp) return { error: "Write a date such as 2026-03-31." };
      // A GIS writes a date without a time as midnight UTC.
      return {
        value: getLocalDate(
          timestamp,
          timestamp.endsWith("T00:00:00.000Z") ? "UTC" : timeZone,
        ),
      };
    },
    year: (cell) => {
      // A GIS writes 0 for an unknown year.
      if (Number(cell) === 0) return {};
      const year =
        parseInEitherOrder(cell)?.slice(0, 4) ??
        YEAR.exec(cell)?.[0].replace(/\D/, "");
      if (!year) return { error: "Write a year such as 2014." };
      // A year of two digits, as in 1/5/65, is in the past.
      const isCenturyAhead =
        year > now.slice(0, 4) && !String(cell).includes(year);
      return { value: Number(year) - (isCenturyAhead ? 100 : 0) };
    },
    closure: (cell) =>
      toResult(
        parseInEitherOrder(cell) ? true : findBooleanValue(cell, "Closed"),
        "Write a date, or leave it empty for an open report.",
      ),
  };
}

const TEXT_PARSERS = {
  text: (cell) => ({ value: String(cell) }),
  email: (cell) => ({ value: String(cell) }),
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
};

/**
 * Maps each of `fields` to a function from a cell to `{ value }` or `{ error }`.
 * `listDistinctCells(fieldName)` returns the file's cells, which show how numbers and dates are written.
 */
export function createCellParsers(
  fields,
  { listDistinctCells, valueLists, ...settings },
) {
  const listCellsOfTypes = (types) =>
    Object.keys(fields)
      .filter((fieldName) => types.includes(fields[fieldName].type))
      .flatMap((fieldName) => listDistinctCells(fieldName));
  const getFileDecimalMark = once(() =>
    findDecimalMark(listCellsOfTypes(NUMBER_TYPES)),
  );
  const parsersByType = {
    ...TEXT_PARSERS,
    ...createDateParsers(listCellsOfTypes(DATE_TYPES), settings),
  };

  function chooseDecimalMark(cells) {
    // No mark changes a whole number, so the other columns need not be read.
    if (cells.every((cell) => WHOLE_NUMBER.test(cell))) return ".";
    return findDecimalMark(cells) ?? getFileDecimalMark();
  }

  function chooseParser(field, fieldName) {
    if (isChoiceField(field))
      return createChoiceParser(field, valueLists[fieldName]);
    if (NUMBER_TYPES.includes(field.type))
      return createNumberParser(
        field,
        chooseDecimalMark(listDistinctCells(fieldName)),
      );
    if (field.type === "choice")
      return createSpellingParser([
        ...field.choices,
        ...listDistinctCells(fieldName),
      ]);
    return parsersByType[field.type ?? "text"];
  }

  return mapValues(fields, (field, fieldName) => {
    const parseCell = chooseParser(field, fieldName);
    return (
      parseCell &&
      memoizeForField(field, (cell) => {
        if (isPlaceholder(cell, field)) return {};
        return FORMULA_ERROR.test(cell)
          ? { error: "That is a spreadsheet's error. Correct the cell." }
          : parseCell(cell);
      })
    );
  });
}

/** Whether `cell` is a word such as "none" in a field where that cannot be the value. */
export function isPlaceholder(cell, { type = "text", isState }) {
  if (isState || WORD_TYPES.includes(type)) return false;
  return (
    isNullWord(cell) || (CALENDAR_TYPES.includes(type) && isNullDate(cell))
  );
}

export function parseCells(cells, fields, cellParsers) {
  const values = {};
  for (const fieldName of Object.keys(cells)) {
    const cell = cells[fieldName];
    const { value, error } = cellParsers[fieldName]?.(cell) ?? {};
    if (error)
      throw createRowError(
        `${fields[fieldName].label} is ${quoteCell(cell)}. ${error}`,
      );
    if (value !== undefined) values[fieldName] = value;
  }
  return values;
}
