/** Several columns that fill one field: a split address, a date and its time, or costs to add. */
import compact from "lodash/compact.js";

import { cleanCell, isNullWord, listWords } from "../values/cells.js";
import { NUMBER_TYPES } from "../values/fieldParsers.js";
import { holdsClockTimes, holdsPattern, holdsWords } from "./columnValues.js";
import { toHeadingSlug } from "./headings.js";

const MIDNIGHT = /[T ](0?0:00(:00(\.0+)?)?Z?|12:00(:00)? ?AM)$/i;
const DATE_OR_TIME_WORD = /^(date|time|dt|tm|on|at|of)$/;
const COMPASS_POINT = /^([NS]?[EW]?\.?|north|south|east|west)$/i;
const STREET_TYPE =
  /^(\p{Letter}{2,4}\.?|street|avenue|drive|court|place|boulevard)$/iu;

function joinCells(cells, { type, isMultiline }) {
  const filledCells = cells.filter((cell) => cell !== undefined);
  if (NUMBER_TYPES.includes(type)) {
    const numbers = filledCells.filter((cell) => !isNullWord(cell));
    return numbers.length > 1 ? numbers : numbers[0];
  }
  if (type !== "timestamp") return filledCells.join(isMultiline ? "\n" : " ");
  const [date, ...times] = cells;
  if (date === undefined || isNullWord(date)) return undefined;
  return [
    String(date).replace(MIDNIGHT, ""),
    ...times.filter((cell) => !isNullWord(cell)),
  ].join(" ");
}

/** One column that reads `parts` as a value of `field`. */
export function joinColumns(parts, field) {
  if (parts.length === 1) return parts[0];
  return {
    parts,
    heading: parts.map(({ heading }) => heading).join(" + "),
    samples: parts.flatMap(({ samples }) => samples),
    getCell: (rawCells) =>
      joinCells(
        parts.map((part) => cleanCell(part.getCell(rawCells))),
        field,
      ),
  };
}

/** The file's own columns that `mapping` uses. */
export function listMappedColumns(mapping) {
  return compact(Object.values(mapping)).flatMap(
    (column) => column.parts ?? column,
  );
}

/** The parts of an address that the file has only in pieces, in reading order. Otherwise empty. */
export function findAddressParts(columns) {
  const findColumn = (pattern, predicate) =>
    columns.find(
      (column) =>
        column.samples.length > 0 &&
        pattern.test(toHeadingSlug(column.heading)) &&
        predicate(column),
    );
  const street =
    findColumn(/^(street|st|road)name$/, holdsWords) ??
    findColumn(/^(street|road|strasse|calle|rue)$/, holdsWords);
  if (!street || findColumn(/(?<!mail|ip|web)address$/, holdsWords)) return [];

  const isNextToStreet = ({ index }) => Math.abs(index - street.index) === 1;
  const parts = compact([
    findColumn(
      /^(street|st|house|addr(ess)?|civic)(number|num|no|nr)$|address$/,
      (column) => !holdsWords(column),
    ),
    findColumn(/^(street|st|pre)+(dir|direction|prefix)$/, (column) =>
      holdsPattern(column, COMPASS_POINT),
    ) ??
      findColumn(
        /^(dir|direction|prefix)$/,
        (column) =>
          isNextToStreet(column) && holdsPattern(column, COMPASS_POINT),
      ),
    street,
    findColumn(/^(street|st|road)(type|suffix)$|^suffix$/, (column) =>
      holdsPattern(column, STREET_TYPE),
    ),
  ]);
  return parts.length > 1 ? parts : [];
}

function getEventName({ heading }) {
  return listWords(heading)
    .filter((word) => !DATE_OR_TIME_WORD.test(word))
    .join("")
    .replace(/(date|time)$/, "");
}

/** The column with the times of day that `dateColumn` lacks, as "Received Time" is to "Received Date". */
export function findTimeColumn(dateColumn, columns) {
  if (
    dateColumn.samples.some((cell) =>
      String(cell).replace(MIDNIGHT, "").includes(":"),
    )
  )
    return undefined;
  return columns.find(
    (column) =>
      getEventName(column) === getEventName(dateColumn) &&
      holdsClockTimes(column),
  );
}
