/** Decides which column fills each field: the one that the caller names, or else a guess. */
import { createFieldError } from "@townkeep/domain/errors.js";
import {
  IMPORT_FIELDS,
  IMPORT_KEY_FIELDS,
} from "@townkeep/domain/importFields.js";
import isObject from "lodash/isObject.js";
import mapValues from "lodash/mapValues.js";
import sortBy from "lodash/sortBy.js";

import { findBooleanValue, findEnumValue, toSlug } from "../values/cells.js";
import { isPositionCell } from "../positions/coordinates.js";
import { quoteCell } from "../errors.js";
import {
  AXIS_PATTERNS,
  HEADING_PATTERNS,
  toHeadingSlug,
} from "./headingPatterns.js";

const MIN_DISTINCT_KEY_FRACTION = 0.9;
const CURRENCY_CODE = new RegExp(
  `\\b(${Intl.supportedValuesOf("currency").join("|")})\\b`,
  "i",
);
const HOURLY_UNIT = /^(in)?((per)?(hour|hourly|hr|h))?$/;
const POSITION_FIELD_NAMES = ["lat", "lng", "position"];

function matchesHalfOfSamples({ samples }, predicate) {
  return (
    samples.length > 0 && samples.filter(predicate).length >= samples.length / 2
  );
}

function hasGeometry({ samples }) {
  return samples.some(isObject);
}

function hasDistinctValues({ samples }) {
  return (
    samples.length > 0 &&
    new Set(samples).size >=
      Math.floor(samples.length * MIN_DISTINCT_KEY_FRACTION)
  );
}

/** "Rate ($/h)" is hourly. "Rate (per day)", or any other remark in brackets, may not be. */
function hasHourlyUnit({ heading }) {
  const [, ...remarks] = heading.split(/[([]/);
  return HOURLY_UNIT.test(toSlug(remarks.join("").replace(CURRENCY_CODE, "")));
}

/** Whether `column` could hold values of `field`. */
function isCompatibleColumn(column, { type, label, labels }) {
  if (type === "rate") return hasHourlyUnit(column);
  if (column.samples.length === 0) return true;
  if (type === "enum")
    return matchesHalfOfSamples(column, (cell) => findEnumValue(cell, labels));
  if (type === "boolean")
    return matchesHalfOfSamples(
      column,
      (cell) => findBooleanValue(cell, label) !== undefined,
    );
  if (type === "urls")
    return matchesHalfOfSamples(column, (cell) => /^[a-z]{2,}:/i.test(cell));
  return true;
}

function findNamedColumn(columns, heading, fieldName) {
  const column =
    columns.find((candidate) => candidate.heading === heading.trim()) ??
    columns.find((candidate) => toSlug(candidate.heading) === toSlug(heading));
  if (!column)
    throw createFieldError(
      "columns",
      `The file has no column named ${quoteCell(heading)}.`,
    );
  if (hasGeometry(column) && fieldName !== "position")
    throw createFieldError(
      "columns",
      `${quoteCell(heading)} holds shapes, so it can only be the position.`,
    );
  return column;
}

/** The columns whose headings match, in the order of `patterns`, with empty columns last. */
function listMatchingColumns(columns, patterns = []) {
  const matches = patterns.flatMap((pattern) =>
    columns.filter(({ heading }) => pattern.test(toHeadingSlug(heading))),
  );
  return sortBy(matches, ({ samples }) => samples.length === 0);
}

/** Prefers a feature's geometry, then latitude and longitude, then one combined column, then X and Y. */
function guessPositionColumns(columns, patterns, named) {
  if (named.position) return {};
  const findAxis = (fieldName, axisPatterns) =>
    fieldName in named
      ? named[fieldName]
      : listMatchingColumns(columns, axisPatterns)[0];
  const findPair = (getPatterns) => ({
    lat: findAxis("lat", getPatterns("lat")),
    lng: findAxis("lng", getPatterns("lng")),
  });
  const degreePair = findPair((axis) => [
    ...patterns[axis].exact,
    ...patterns[axis].loose,
  ]);
  const axisPair = findPair((axis) => [AXIS_PATTERNS[axis]]);

  const canCombine = !named.lat && !named.lng && !("position" in named);
  const combinedColumns = canCombine
    ? [...listMatchingColumns(columns, patterns.position.exact), ...columns]
    : [];
  const candidates = [
    { position: combinedColumns.find(hasGeometry) },
    degreePair,
    {
      position: combinedColumns.find((column) =>
        matchesHalfOfSamples(column, isPositionCell),
      ),
    },
    axisPair,
    {
      position: listMatchingColumns(
        combinedColumns,
        patterns.position.exact,
      )[0],
    },
  ].filter((candidate) => Object.values(candidate).every(Boolean));

  const hasValues = (candidate) =>
    Object.values(candidate).some(({ samples }) => samples.length > 0);
  return candidates.find(hasValues) ?? candidates[0] ?? {};
}

/** Moves a guessed Name column that holds only half of each name. */
function resolveNameColumns(mapping, named) {
  if ("name" in named || !mapping.name) return;
  const holdsFullNames = matchesHalfOfSamples(mapping.name, (cell) =>
    String(cell).includes(" "),
  );
  if (holdsFullNames) return;
  // Beside "First name" alone, "Name" is the surname; beside "Surname" alone, the given name.
  if (mapping.firstName && !("lastName" in mapping))
    Object.assign(mapping, { lastName: mapping.name, name: null });
  else if (mapping.lastName && !("firstName" in mapping))
    Object.assign(mapping, { firstName: mapping.name, name: null });
}

/** Maps every field of `options.kind` to one of `columns`, or to null. */
export function mapColumns(columns, options, warnings) {
  const fields = IMPORT_FIELDS[options.kind];
  const patterns = HEADING_PATTERNS[options.kind];
  const named = mapValues(options.columns, (heading, fieldName) =>
    heading ? findNamedColumn(columns, heading, fieldName) : null,
  );
  const mapping = { ...named };
  const listUnusedColumns = () =>
    columns.filter((column) => !Object.values(mapping).includes(column));
  const listUnmappedFieldNames = () =>
    Object.keys(patterns).filter(
      (name) => !(name in mapping) && !POSITION_FIELD_NAMES.includes(name),
    );

  function guessColumns(precision, isAcceptable) {
    for (const fieldName of listUnmappedFieldNames()) {
      const column = listMatchingColumns(
        listUnusedColumns(),
        patterns[fieldName][precision],
      ).find(
        (candidate) =>
          isCompatibleColumn(candidate, fields[fieldName]) &&
          isAcceptable(candidate, fieldName),
      );
      if (column) mapping[fieldName] = column;
    }
  }

  guessColumns("exact", () => true);
  if (fields.position)
    Object.assign(
      mapping,
      guessPositionColumns(listUnusedColumns(), patterns, named),
    );
  guessColumns("loose", (column, fieldName) =>
    fieldName === IMPORT_KEY_FIELDS[options.kind]
      ? hasDistinctValues(column)
      : column.samples.length > 0 &&
        !matchesHalfOfSamples(column, isPositionCell),
  );
  resolveNameColumns(mapping, named);

  for (const fieldName of listUnmappedFieldNames()) {
    const [column] = listMatchingColumns(
      listUnusedColumns(),
      patterns[fieldName].exact,
    );
    if (column)
      warnings.add(
        `The column ${quoteCell(column.heading)} is left out, because it does not seem to fit ${fields[fieldName].label}.`,
      );
  }
  return mapValues(fields, (field, fieldName) => mapping[fieldName] ?? null);
}
