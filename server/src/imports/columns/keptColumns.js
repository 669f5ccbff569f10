/**
 * Columns that fill none of a kind's fields but are stored all the same: as fields of an asset's
 * class, or in an order's description. Among a row's values, each is named `kept:<label>`.
 */
import { MAX_ATTRIBUTE_LENGTH } from "@townkeep/domain/assetClasses.js";
import { inferDecimalMark } from "@townkeep/domain/decimals.js";
import { createFieldError } from "@townkeep/domain/errors.js";
import { MAX_TITLE_LENGTH } from "@townkeep/domain/limits.js";
import { createTextSchema } from "@townkeep/domain/schemas/fields.js";
import mapValues from "lodash/mapValues.js";
import pickBy from "lodash/pickBy.js";
import sum from "lodash/sum.js";
import uniq from "lodash/uniq.js";
import uniqBy from "lodash/uniqBy.js";

import { quoteCell } from "../errors.js";
import { isNullWord, parseNumberCell } from "../values/cells.js";
import { toChoiceKey } from "../values/choices.js";
import { isDateCell } from "../values/timestamps.js";
import { hasGeometry } from "./columnValues.js";
import { findNamedColumn } from "./headings.js";

const KEPT_PREFIX = "kept:";
const MAX_SUGGESTED_CHOICES = 30;
const MIN_USES_PER_CHOICE = 2;
// A number would lose a leading zero, a plus sign or its last digits.
const CODE_OF_DIGITS = /^(0\d|\+)|\d{12}/;

export function toKeptFieldName(label) {
  return `${KEPT_PREFIX}${label}`;
}

/** Undefined if `fieldName` is one of the kind's own fields. */
export function getKeptLabel(fieldName) {
  return fieldName.startsWith(KEPT_PREFIX)
    ? fieldName.slice(KEPT_PREFIX.length)
    : undefined;
}

export function listKeptFieldNames(values) {
  return Object.keys(values).filter(getKeptLabel);
}

/**
 * Maps the name of each kept field to its column, which gains `storedFields`: those of `classFields`
 * that have its heading as their label. Without `keepColumns`, the unmapped columns that have one are kept.
 */
export function findKeptColumns({
  columns,
  unmappedColumns,
  keepColumns,
  classFields = [],
}) {
  const listStoredFields = ({ heading }) =>
    classFields.filter(
      ({ label }) => toChoiceKey(label) === toChoiceKey(heading),
    );
  const keptColumns =
    keepColumns?.map((heading) =>
      findNamedColumn(columns, heading, "keepColumns"),
    ) ??
    unmappedColumns.filter(
      (column) => !hasGeometry(column) && listStoredFields(column).length > 0,
    );
  const shapeColumn = keptColumns.find(hasGeometry);
  if (shapeColumn)
    throw createFieldError(
      "keepColumns",
      `${quoteCell(shapeColumn.heading)} holds shapes, so it can only be the position.`,
    );

  return Object.fromEntries(
    columns
      .filter((column) => keptColumns.includes(column))
      .map((column) => {
        const storedFields = listStoredFields(column);
        const label =
          storedFields[0]?.label ??
          column.heading.slice(0, MAX_TITLE_LENGTH).trim();
        return [toKeptFieldName(label), { ...column, storedFields }];
      }),
  );
}

/** The kind of field that holds every cell of the Map `cellCounts` without loss. */
function suggestFieldKind(cellCounts) {
  const texts = Array.from(cellCounts.keys(), String).filter(
    (text) => !isNullWord(text),
  );
  if (texts.length === 0) return "text";
  const decimalMark = inferDecimalMark(texts);
  if (
    texts.every(
      (text) =>
        !CODE_OF_DIGITS.test(text) &&
        Number.isFinite(parseNumberCell(text, decimalMark).value),
    )
  )
    return "number";
  if (texts.every(isDateCell)) return "date";
  const choiceCount = uniqBy(texts, toChoiceKey).length;
  const isChoice =
    choiceCount <= MAX_SUGGESTED_CHOICES &&
    sum([...cellCounts.values()]) >= choiceCount * MIN_USES_PER_CHOICE &&
    texts.every((text) => text.length <= MAX_TITLE_LENGTH);
  return isChoice ? "choice" : "text";
}

/** A field like those of IMPORT_FIELDS for each kept column. Its `type` is a kind of class field. */
export function buildKeptFields(keptColumns, cellCounts, { kind, fieldKinds }) {
  return mapValues(keptColumns, ({ heading, storedFields }, fieldName) => {
    const field = { heading, label: getKeptLabel(fieldName) };
    if (kind !== "assets") return field;
    const storedKinds = uniq(storedFields.map((stored) => stored.kind));
    const chosenKind = Object.hasOwn(fieldKinds, heading)
      ? fieldKinds[heading]
      : undefined;
    return {
      ...field,
      type:
        storedKinds.length > 1
          ? "text"
          : (storedKinds[0] ??
            chosenKind ??
            suggestFieldKind(cellCounts[fieldName])),
      choices: storedFields.flatMap(({ choices }) => choices ?? []),
      isNew: storedFields.length === 0,
    };
  });
}

/** The schemas that limit the length of the kept fields' values. */
export function buildKeptSchemas(keptFields) {
  const schemas = {
    text: createTextSchema(MAX_ATTRIBUTE_LENGTH).optional(),
    choice: createTextSchema().optional(),
  };
  return pickBy(mapValues(keptFields, ({ type }) => schemas[type]));
}
