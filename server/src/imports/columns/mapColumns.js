/** Decides which column fills each field: the one that the caller names, or else a guess. */
import { createFieldError } from "@townkeep/domain/errors.js";
import {
  IMPORT_FIELDS,
  IMPORT_KEY_FIELDS,
} from "@townkeep/domain/importFields.js";
import castArray from "lodash/castArray.js";
import difference from "lodash/difference.js";
import isEqual from "lodash/isEqual.js";
import mapValues from "lodash/mapValues.js";
import uniqWith from "lodash/uniqWith.js";

import { quoteCell } from "../errors.js";
import { RECORD_KINDS } from "../kinds/recordKinds.js";
import { toSlug } from "../values/cells.js";
import {
  hasDistinctValues,
  hasGeometry,
  isCompatibleColumn,
  isEvidentColumn,
  isPlausibleColumn,
  listCodePairs,
} from "./columnValues.js";
import { findNamedColumn, toHeadingSlug } from "./headings.js";
import {
  findAddressParts,
  findTimeColumn,
  joinColumns,
  listMappedColumns,
} from "./joinedColumns.js";
import { guessPositionColumns } from "./positionColumns.js";

function resolveNamedColumns(columns, headings, fieldName, field) {
  const parts = castArray(headings).map((heading) =>
    findNamedColumn(columns, heading, "columns"),
  );
  const shapeColumn = parts.find(hasGeometry);
  if (shapeColumn && fieldName !== "position")
    throw createFieldError(
      "columns",
      `${quoteCell(shapeColumn.heading)} holds shapes, so it can only be the position.`,
    );
  if (parts.length > 1 && field.type === "position")
    throw createFieldError("columns", `${field.label} takes one column.`);
  return joinColumns(parts, field);
}

/** Returns `matches(column, pattern, field)`. A column that spells out codes stands in for their column. */
function createHeadingMatcher(columns) {
  const codePairs = listCodePairs(columns);
  const codeColumns = new Set(codePairs.map(({ code }) => code));
  const stems = new Map(codePairs.map(({ text, stem }) => [text, stem]));
  const slugs = new Map(
    columns.map((column) => [column, toHeadingSlug(column.heading)]),
  );
  return (column, pattern, { type }) => {
    if (type === "identifier") return pattern.test(slugs.get(column));
    // The unit in "Labor (hrs)" is what names the field.
    if (type === "hours" && pattern.test(toSlug(column.heading))) return true;
    return (
      !codeColumns.has(column) &&
      [slugs.get(column), stems.get(column) ?? ""].some((slug) =>
        pattern.test(slug),
      )
    );
  };
}

/** Of columns that fit a field equally by their headings, those between which only the user can choose. */
function narrowCandidates(candidates, field, isKey) {
  const labelled = candidates.filter(
    ({ heading }) => toHeadingSlug(heading) === toSlug(field.label),
  );
  if (labelled.length === 1) return labelled;
  // An export leads with its own key.
  if (isKey && candidates[0]?.index === 0) return [candidates[0]];
  return uniqWith(candidates, (first, second) =>
    isEqual(first.samples, second.samples),
  );
}

/**
 * Returns `mapping`, from every field of `options.kind` to a column or null, and `rivals`, from each
 * field that is left open because several columns fit it to those columns.
 */
export function mapColumns(columns, options, warnings) {
  const fields = IMPORT_FIELDS[options.kind];
  const { headingPatterns, refineMapping } = RECORD_KINDS[options.kind];
  const matchesHeading = createHeadingMatcher(columns);
  const named = mapValues(options.columns, (headings, fieldName) =>
    headings
      ? resolveNamedColumns(columns, headings, fieldName, fields[fieldName])
      : null,
  );
  const mapping = { ...named };
  const rivals = {};
  const isKey = (fieldName) =>
    fields[fieldName].type === "identifier" &&
    IMPORT_KEY_FIELDS[options.kind].includes(fieldName);
  const listUnusedColumns = () =>
    difference(columns, listMappedColumns(mapping), ...Object.values(rivals));
  const listOpenFieldNames = () =>
    Object.keys(headingPatterns).filter(
      (name) =>
        !(name in mapping) &&
        !(name in rivals) &&
        fields[name].type !== "position",
    );

  function assignColumn(fieldName, candidates) {
    const remaining = narrowCandidates(
      candidates,
      fields[fieldName],
      isKey(fieldName),
    );
    if (remaining.length === 1) mapping[fieldName] = remaining[0];
    if (remaining.length > 1) rivals[fieldName] = remaining;
  }

  function guessByHeading(precision, isAcceptable) {
    for (const fieldName of listOpenFieldNames()) {
      const field = fields[fieldName];
      const groups = (headingPatterns[fieldName][precision] ?? []).map(
        (pattern) =>
          listUnusedColumns().filter(
            (column) =>
              matchesHeading(column, pattern, field) &&
              isCompatibleColumn(column, field) &&
              isAcceptable(column, fieldName),
          ),
      );
      const filledGroups = groups.map((group) =>
        group.filter(({ samples }) => samples.length > 0),
      );
      assignColumn(
        fieldName,
        [...filledGroups, ...groups].find((group) => group.length > 0) ?? [],
      );
    }
  }

  function guessByValues() {
    for (const fieldName of listOpenFieldNames()) {
      const pattern = headingPatterns[fieldName].byValues;
      if (!pattern) continue;
      const field = fields[fieldName];
      assignColumn(
        fieldName,
        listUnusedColumns().filter(
          (column) =>
            matchesHeading(column, pattern, field) &&
            isEvidentColumn(column, field),
        ),
      );
    }
  }

  function joinTimeColumns() {
    for (const [fieldName, column] of Object.entries(mapping)) {
      if (
        !column ||
        fields[fieldName].type !== "timestamp" ||
        Array.isArray(options.columns[fieldName])
      )
        continue;
      const timeColumn = findTimeColumn(column, listUnusedColumns());
      if (timeColumn)
        mapping[fieldName] = joinColumns(
          [column, timeColumn],
          fields[fieldName],
        );
    }
  }

  function warnOfMisfits() {
    for (const fieldName of listOpenFieldNames()) {
      const field = fields[fieldName];
      const column = listUnusedColumns().find((candidate) =>
        headingPatterns[fieldName].exact.some((pattern) =>
          matchesHeading(candidate, pattern, field),
        ),
      );
      if (column)
        warnings.add(
          `The column ${quoteCell(column.heading)} is left out, because it does not seem to fit ${field.label}.`,
        );
    }
  }

  const addressParts =
    fields.address && !("address" in named)
      ? findAddressParts(listUnusedColumns())
      : [];
  if (addressParts.length > 0)
    mapping.address = joinColumns(addressParts, fields.address);
  guessByHeading("exact", () => true);
  if (fields.position)
    Object.assign(
      mapping,
      guessPositionColumns(listUnusedColumns(), headingPatterns, named),
    );
  guessByHeading("loose", (column, fieldName) =>
    isKey(fieldName)
      ? hasDistinctValues(column)
      : isPlausibleColumn(column, fields[fieldName]),
  );
  guessByValues();
  joinTimeColumns();
  refineMapping?.(mapping, options);
  warnOfMisfits();
  return {
    mapping: mapValues(
      fields,
      (field, fieldName) => mapping[fieldName] ?? null,
    ),
    rivals,
  };
}
