import isEmpty from "lodash/isEmpty.js";
import isEqual from "lodash/isEqual.js";
import mapValues from "lodash/mapValues.js";

import { ApiError } from "./errors.js";

// Blank text equals null, and the order of a list of ids has no meaning.
function normalizeValue(fieldName, value) {
  if (fieldName.endsWith("Ids") && Array.isArray(value)) return new Set(value);
  return value === "" ? null : (value ?? null);
}

function hasValue(record, fieldName, value) {
  return isEqual(
    normalizeValue(fieldName, record[fieldName]),
    normalizeValue(fieldName, value),
  );
}

/**
 * The values of `record` that differ from `expected`. A field that already has its value in
 * `newValues` is no conflict, so a replay succeeds.
 */
export function getConflictingValues(record, expected = {}, newValues = {}) {
  const current = {};
  for (const [fieldName, expectedValue] of Object.entries(expected)) {
    const isAlreadyApplied =
      fieldName in newValues &&
      hasValue(record, fieldName, newValues[fieldName]);
    if (!isAlreadyApplied && !hasValue(record, fieldName, expectedValue))
      current[fieldName] = record[fieldName] ?? null;
  }
  return current;
}

/** Throws `stale`, with the `current` values, if there is a conflict. */
export function assertExpected(record, expected, newValues) {
  const current = getConflictingValues(record, expected, newValues);
  if (isEmpty(current)) return;
  throw new ApiError("stale", {
    fields: mapValues(current, () => "Someone else has changed this."),
    details: { current },
  });
}
