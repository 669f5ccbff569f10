/** Turns a table's rows into validated field values. It reads no stored records. */
import { createFieldError } from "@townkeep/domain/errors.js";
import {
  IMPORT_FIELDS,
  IMPORT_KEY_FIELDS,
} from "@townkeep/domain/importFields.js";
import noop from "lodash/noop.js";
import pickBy from "lodash/pickBy.js";

import { buildKeptSchemas } from "../columns/keptColumns.js";
import { compactObject } from "../compactObject.js";
import { createRowError, describeRowError } from "../errors.js";
import { RECORD_KINDS } from "../kinds/recordKinds.js";
import { addRowWarning } from "../warnings.js";
import { collectCells, createCellReader } from "./cellReader.js";
import { parseCells } from "./fieldParsers.js";
import { surveyTable } from "./surveyTable.js";
import { createValueValidator } from "./valueValidator.js";
import { createFutureTimeFilter, createNumberCheck } from "./valueWarnings.js";

/**
 * Returns `{ rows, defaults, valueLists, keptFields, systemName }`. A row is `{ rowNumber, values }` with
 * any `warnings`, where `values` has only the fields whose cells are filled, or `{ rowNumber, problem }`.
 */
export function readRows(table, settings) {
  const { mapping, keptColumns, options, now } = settings;
  const recordKind = RECORD_KINDS[options.kind];
  const keyFields = IMPORT_KEY_FIELDS[options.kind];
  const defaultCells = collectCells(
    Object.entries(IMPORT_FIELDS[options.kind]),
    (fieldName) => options.defaults[fieldName],
  );
  const {
    fields,
    keptFields,
    valueLists,
    cellParsers,
    positionReader,
    layoutProblems,
  } = surveyTable(table, defaultCells, settings);
  const { systemName, readPosition, checkPosition } = positionReader;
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

  function readRow(rowNumber, cells) {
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
  const readCells = createCellReader(
    { ...pickBy(mapping), ...keptColumns },
    options,
  );
  const rows = [];
  table.forEachRow((rawCells, rowNumber) => {
    const problem = layoutProblems.get(rowNumber);
    rows.push(
      problem
        ? { rowNumber, problem }
        : readRow(rowNumber, readCells(rawCells)),
    );
  });
  return { rows, defaults, valueLists, keptFields, systemName };
}
