/** The first pass over a table, which settles how each field is read. It keeps only distinct cells. */
import { IMPORT_FIELDS, isChoiceField } from "@townkeep/domain/importFields.js";
import mapValues from "lodash/mapValues.js";
import pick from "lodash/pick.js";
import pickBy from "lodash/pickBy.js";

import { hasDistinctValues } from "../columns/columnValues.js";
import { buildKeptFields } from "../columns/keptColumns.js";
import { createPositionReader } from "../positions/positions.js";
import { createCellReader } from "./cellReader.js";
import { assertValuesKnown, listChoiceValues } from "./choices.js";
import { createCellParsers } from "./fieldParsers.js";

const POSITION_FIELD_NAMES = ["lat", "lng", "position"];
const POSITION_SAMPLE_SIZE = 1000;
// A cell of these types is parsed without knowing all the others in its column.
const UNCOUNTED_TYPES = ["text", "email", "identifier", "urls", "position"];

function isCountedField({ type = "text" }) {
  return !UNCOUNTED_TYPES.includes(type);
}

function markRepeatedValues(fields, columns) {
  return mapValues(fields, (field, fieldName) => {
    const column = columns[fieldName];
    const hasRepeatedValues =
      isCountedField(field) || Boolean(column && !hasDistinctValues(column));
    return { ...field, hasRepeatedValues };
  });
}

/** `cellCounts` has a Map for each field, from each distinct cell to its number of rows. */
function scanTable(table, { mapping, keptColumns, options }) {
  const fields = IMPORT_FIELDS[options.kind];
  const countedColumns = pickBy(
    mapping,
    (column, fieldName) => column && isCountedField(fields[fieldName]),
  );
  const readCountedCells = createCellReader(
    { ...countedColumns, ...keptColumns },
    options,
  );
  const readPositionCells = createCellReader(
    pickBy(pick(mapping, POSITION_FIELD_NAMES)),
    options,
  );
  const cellCounts = mapValues({ ...fields, ...keptColumns }, () => new Map());
  const positionSamples = [];
  const layoutProblems = new Map();

  table.forEachRow((rawCells, rowNumber) => {
    const problem = table.findLayoutProblem(rawCells);
    if (problem) {
      layoutProblems.set(rowNumber, problem);
      return;
    }
    const cells = readCountedCells(rawCells);
    for (const fieldName of Object.keys(cells)) {
      const counts = cellCounts[fieldName];
      counts.set(cells[fieldName], (counts.get(cells[fieldName]) ?? 0) + 1);
    }
    if (positionSamples.length === POSITION_SAMPLE_SIZE) return;
    const positionCells = readPositionCells(rawCells);
    if (positionCells.lat || positionCells.position)
      positionSamples.push(positionCells);
  });
  return { cellCounts, positionSamples, layoutProblems };
}

/**
 * Returns `{ fields, keptFields, valueLists, cellParsers, positionReader }`, and `layoutProblems`, which maps
 * the number of each row that is no record to the reason. Throws the questions that the cells raise.
 */
export function surveyTable(table, defaultCells, settings) {
  const { mapping, keptColumns, options, storedNames } = settings;
  const { cellCounts, positionSamples, layoutProblems } = scanTable(
    table,
    settings,
  );
  const keptFields = buildKeptFields(keptColumns, cellCounts, options);
  const fields = markRepeatedValues(
    { ...IMPORT_FIELDS[options.kind], ...keptFields },
    { ...mapping, ...keptColumns },
  );
  const valueLists = mapValues(
    pickBy(
      fields,
      (field, fieldName) =>
        isChoiceField(field) && cellCounts[fieldName].size > 0,
    ),
    (field, fieldName) =>
      listChoiceValues(cellCounts[fieldName], {
        field,
        answers: options.values[fieldName],
        storedNames: storedNames[fieldName],
      }),
  );
  assertValuesKnown(valueLists, fields, mapping);
  const cellParsers = createCellParsers(fields, {
    ...settings,
    listDistinctCells: (fieldName) =>
      [...cellCounts[fieldName].keys()].concat(defaultCells[fieldName] ?? []),
    valueLists,
  });
  // The parsers would otherwise keep every distinct cell in memory until the last row is read.
  for (const counts of Object.values(cellCounts)) counts.clear();
  const positionReader = createPositionReader(positionSamples, {
    ...settings,
    declaredEpsg: table.epsg,
  });
  return {
    fields,
    keptFields,
    valueLists,
    cellParsers,
    positionReader,
    layoutProblems,
  };
}
