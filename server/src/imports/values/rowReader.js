/** Turns a table's rows into validated field values. It reads no stored records. */
import { createFieldError } from "@townkeep/domain/errors.js";
import {
  IMPORT_FIELDS,
  IMPORT_KEY_FIELDS,
} from "@townkeep/domain/importFields.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import isString from "lodash/isString.js";
import pick from "lodash/pick.js";
import pickBy from "lodash/pickBy.js";

import { cleanCell, isNullWord, unescapeText } from "./cells.js";
import { createRowError, describeRowError } from "../errors.js";
import {
  createCellParsers,
  isClosed,
  listNumberWarnings,
  parseCells,
} from "./fieldParsers.js";
import { createPositionReader } from "../positions/positions.js";
import { RECORD_KINDS } from "../kinds/recordKinds.js";

const TEXT_TYPES = [undefined, "identifier"];
const SURVEYED_FIELD_NAMES = [
  "hourlyRate",
  "submittedAt",
  "lat",
  "lng",
  "position",
];
const NAME_SOURCES = ["name", "firstName", "lastName", "address"];
const POSITION_SAMPLE_SIZE = 1000;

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
function scanTable(table, keyField, getCells) {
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
    if (isString(cells.hourlyRate)) survey.rateTexts.push(cells.hourlyRate);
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
  const getCleanCells = createCellGetter(mappedFields);

  // A key must equal the stored one exactly, and "N/A" is a name when the row has no other.
  function getCells(rawCells) {
    const cells = getCleanCells(rawCells);
    const getLiteralText = (fieldName) =>
      unescapeText(String(rawCells[mapping[fieldName].index] ?? ""));
    if (keyField in cells) cells[keyField] = getLiteralText(keyField);
    else if (
      mapping.name &&
      !NAME_SOURCES.some((fieldName) => fieldName in cells)
    )
      cells.name = getLiteralText("name");
    return cells;
  }

  const surveyedFields = pick(mappedFields, keyField, SURVEYED_FIELD_NAMES);
  const survey = scanTable(table, keyField, createCellGetter(surveyedFields));
  const defaultCells = collectCells(
    fields,
    (fieldName) => options.defaults[fieldName],
  );
  if (defaultCells.submittedAt) survey.dateCells.push(defaultCells.submittedAt);
  const cellParsers = createCellParsers(survey, settings);
  const { systemName, readPosition, listPositionWarnings } =
    createPositionReader(survey.locatedRows, {
      ...settings,
      declaredEpsg: table.epsg,
    });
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
      const warnings = [
        ...listNumberWarnings(cells, values, options.kind),
        ...listPositionWarnings(values),
      ];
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
