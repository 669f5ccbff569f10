/** Turns a table's rows into validated field values. It reads no stored records. */
import { ApiError, createFieldError } from "@townkeep/domain/errors.js";
import { formatNumber } from "@townkeep/domain/format.js";
import {
  IMPORT_FIELDS,
  IMPORT_KEY_FIELDS,
  isChoiceField,
} from "@townkeep/domain/importFields.js";
import mapValues from "lodash/mapValues.js";
import memoize from "lodash/memoize.js";
import noop from "lodash/noop.js";
import pickBy from "lodash/pickBy.js";

import { buildKeptFields, buildKeptSchemas } from "../columns/keptColumns.js";
import { compactObject } from "../compactObject.js";
import { createRowError, describeRowError } from "../errors.js";
import { RECORD_KINDS } from "../kinds/recordKinds.js";
import { createPositionReader } from "../positions/positions.js";
import { addRowWarning } from "../warnings.js";
import { cleanCell, unescapeText } from "./cells.js";
import { assertValuesKnown, listChoiceValues } from "./choices.js";
import {
  createCellParsers,
  isPlaceholder,
  parseCells,
} from "./fieldParsers.js";
import { createValueValidator } from "./valueValidator.js";
import { createFutureTimeFilter, createNumberCheck } from "./valueWarnings.js";

const NAME_SOURCES = ["name", "firstName", "lastName", "address"];
const POSITION_SAMPLE_SIZE = 1000;
// Every value is held in memory until the last row is stored.
const MAX_VALUE_COUNT = 1_500_000;

function createValueLimitError() {
  return new ApiError("too_large", {
    message: `A file can have at most ${formatNumber(MAX_VALUE_COUNT)} filled cells in the columns that are imported. Split it into several files, or import fewer columns.`,
  });
}

/** The cleaned cells that have a value, by field. `getCell(fieldName)` returns the raw cell. */
function collectCells(fieldEntries, getCell) {
  const cells = {};
  for (const [fieldName, field] of fieldEntries) {
    const cell = cleanCell(getCell(fieldName));
    if (cell !== undefined && !isPlaceholder(cell, field))
      cells[fieldName] = cell;
  }
  return cells;
}

/** Each row as `{ rowNumber, cells }`, or as `{ rowNumber, problem }` if it is no record. */
function scanTable(table, { mapping, keptColumns, options }) {
  const fields = IMPORT_FIELDS[options.kind];
  const keyFields = IMPORT_KEY_FIELDS[options.kind];
  const nameSources = [...keyFields, ...NAME_SOURCES];
  const columns = { ...pickBy(mapping), ...keptColumns };
  const fieldEntries = Object.keys(columns).map((fieldName) => [
    fieldName,
    fields[fieldName] ?? {},
  ]);
  const refineCells = RECORD_KINDS[options.kind].createCellRefiner?.(options);

  // A key must equal the stored one exactly, and "N/A" is a name when the row has no other.
  function getCells(rawCells) {
    const getCell = (fieldName) => columns[fieldName].getCell(rawCells);
    const getLiteralText = (fieldName) =>
      unescapeText(String(getCell(fieldName) ?? ""));
    const cells = collectCells(fieldEntries, getCell);
    for (const keyField of keyFields) {
      if (keyField in cells) cells[keyField] = getLiteralText(keyField);
    }
    const isNameless =
      mapping.name && !nameSources.some((fieldName) => fieldName in cells);
    if (isNameless && getLiteralText("name"))
      cells.name = getLiteralText("name");
    refineCells?.(cells);
    return cells;
  }

  const rows = [];
  let valueCount = 0;
  table.forEachRow((rawCells, rowNumber) => {
    const problem = table.findLayoutProblem(rawCells);
    if (problem) {
      rows.push({ rowNumber, problem });
      return;
    }
    const cells = getCells(rawCells);
    valueCount += Object.keys(cells).length;
    if (valueCount > MAX_VALUE_COUNT) throw createValueLimitError();
    rows.push({ rowNumber, cells: compactObject(cells) });
  });
  return rows;
}

/** Settles from all of a file's cells how each field is read. Throws the questions that they raise. */
function surveyCells(rows, defaultCells, settings) {
  const { mapping, keptColumns, options, storedNames } = settings;
  const listCells = memoize((fieldName) =>
    rows
      .map(({ cells }) => cells?.[fieldName])
      .filter((cell) => cell !== undefined),
  );
  const listDistinctCells = memoize((fieldName) =>
    [...new Set(listCells(fieldName))].concat(defaultCells[fieldName] ?? []),
  );

  const keptFields = buildKeptFields(keptColumns, listCells, options);
  const fields = { ...IMPORT_FIELDS[options.kind], ...keptFields };
  const valueLists = mapValues(
    pickBy(
      fields,
      (field, fieldName) =>
        isChoiceField(field) && listCells(fieldName).length > 0,
    ),
    (field, fieldName) =>
      listChoiceValues(listCells(fieldName), {
        field,
        answers: options.values[fieldName],
        storedNames: storedNames[fieldName],
      }),
  );
  assertValuesKnown(valueLists, fields, mapping);
  const cellParsers = createCellParsers(fields, {
    ...settings,
    listDistinctCells,
    valueLists,
  });
  return { fields, keptFields, valueLists, cellParsers };
}

/**
 * Returns `{ rows, defaults, valueLists, keptFields, systemName }`. A row is `{ rowNumber, values }` with
 * any `warnings`, where `values` has only the fields whose cells are filled, or `{ rowNumber, problem }`.
 */
export function readRows(table, settings) {
  const { options, now } = settings;
  const recordKind = RECORD_KINDS[options.kind];
  const keyFields = IMPORT_KEY_FIELDS[options.kind];
  const rows = scanTable(table, settings);
  const defaultCells = collectCells(
    Object.entries(IMPORT_FIELDS[options.kind]),
    (fieldName) => options.defaults[fieldName],
  );
  const { fields, keptFields, valueLists, cellParsers } = surveyCells(
    rows,
    defaultCells,
    settings,
  );
  const { systemName, readPosition, checkPosition } = createPositionReader(
    rows
      .filter(({ cells }) => cells?.lat || cells?.position)
      .slice(0, POSITION_SAMPLE_SIZE)
      .map(({ cells }) => cells),
    { ...settings, declaredEpsg: table.epsg },
  );

  const validateValues = createValueValidator(
    recordKind.valuesSchema.extend(buildKeptSchemas(keptFields)),
    fields,
  );
  const removeFutureTimes = createFutureTimeFilter(fields, now);
  const checkNumbers = createNumberCheck(fields, keyFields);

  function readValues(cells, warn) {
    const values = parseCells(cells, fields, cellParsers);
    const position = readPosition(cells);
    if (position) {
      values.lat = position.lat;
      values.lng = position.lng;
      if (recordKind.hasShape && position.shape !== undefined)
        values.shape = position.shape;
    }
    removeFutureTimes(values, warn);
    return validateValues(recordKind.refineValues?.(values) ?? values);
  }

  function readDefaults() {
    try {
      const keyField = keyFields.find((fieldName) => fieldName in defaultCells);
      if (keyField)
        throw createRowError(
          `${keyField} identifies a record, so it cannot have a default.`,
        );
      return readValues(defaultCells, noop);
    } catch (error) {
      throw createFieldError("defaults", describeRowError(error, fields));
    }
  }

  function readRow({ rowNumber, cells }) {
    try {
      const row = { rowNumber, values: undefined };
      const warn = (message) => addRowWarning(row, message);
      row.values = compactObject(readValues(cells, warn));
      checkNumbers(cells, row.values, warn);
      checkPosition(row.values, warn);
      return row;
    } catch (error) {
      return { rowNumber, problem: describeRowError(error, fields) };
    }
  }

  const defaults = readDefaults();
  // In place, so that the cells and the values of a large file are not both in memory.
  rows.forEach((row, index) => {
    if (row.cells) rows[index] = readRow(row);
  });
  return { rows, defaults, valueLists, keptFields, systemName };
}
