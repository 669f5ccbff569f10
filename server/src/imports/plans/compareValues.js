/** Compares a row's values with a stored record's. */
import { getDistanceMeters, hasPosition } from "@townkeep/domain/geo.js";
import isPlainObject from "lodash/isPlainObject.js";
import pickBy from "lodash/pickBy.js";
import sortBy from "lodash/sortBy.js";

import { getKeptLabel } from "../columns/keptColumns.js";
import { cleanCell, listWords } from "../values/cells.js";

// A spreadsheet keeps only so many digits of a coordinate. This is about a millimeter.
const COMPARED_DECIMAL_PLACES = 8;
const MIN_SHARED_LETTER_FRACTION = 0.75;

/** `value` without the differences that a round trip through a file introduces. */
function toComparable(fieldName, value) {
  if (typeof value === "number")
    return getKeptLabel(fieldName)
      ? String(value)
      : value.toFixed(COMPARED_DECIMAL_PLACES);
  if (fieldName === "submittedAt") return value.replace(/\.\d+Z$/, "");
  if (isPlainObject(value)) return JSON.stringify(value);
  return cleanCell(Array.isArray(value) ? value.join(" ") : value);
}

/** Equal for records that have the same values for `fieldNames`, and seldom for others. */
export function getFingerprint(record, fieldNames) {
  return fieldNames
    .map((fieldName) => toComparable(fieldName, record[fieldName]))
    .join("\n");
}

/** Those of `values` that differ from `stored`, apart from the field `matchedKey`. */
export function findChanges(values, stored, matchedKey) {
  return pickBy(
    values,
    (value, fieldName) =>
      fieldName !== matchedKey &&
      value !== stored[fieldName] &&
      toComparable(fieldName, value) !==
        toComparable(fieldName, stored[fieldName]),
  );
}

/** 0 unless both have a position. */
export function measureMove(stored, values) {
  return hasPosition(stored) && hasPosition(values)
    ? getDistanceMeters(stored, values)
    : 0;
}

/** Allows for an abbreviation or a typing error, but not in a number. */
function areWordsSimilar(...words) {
  const [shorter, longer] = sortBy(words, "length");
  if (/\d/.test(longer)) return shorter === longer;
  const sharedCount = [...longer].filter((letter) =>
    shorter.includes(letter),
  ).length;
  return (
    longer.startsWith(shorter) ||
    (shorter[0] === longer[0] &&
      sharedCount >= longer.length * MIN_SHARED_LETTER_FRACTION)
  );
}

/** Whether one name has every word of the other. "Elm Park bench" and "Elm Park trash can" are not similar. */
export function areNamesSimilar(...names) {
  const [fewerWords, moreWords] = sortBy(names.map(listWords), "length");
  return fewerWords.every(
    (word) =>
      moreWords.includes(word) ||
      moreWords.some((other) => areWordsSimilar(word, other)),
  );
}
