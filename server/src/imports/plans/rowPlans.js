/** The plan of one row, as planRows.js describes it. */
import isEmpty from "lodash/isEmpty.js";
import isEqual from "lodash/isEqual.js";
import pickBy from "lodash/pickBy.js";

import { compactObject } from "../compactObject.js";
import { describeRowError } from "../errors.js";
import { addRowWarning } from "../warnings.js";
import { findChanges } from "./compareValues.js";

export function planSkip(row, error, { fields }) {
  return {
    row,
    outcome: "skipped",
    problem: describeRowError(error, fields),
    missingField: error.missingField,
  };
}

export function omitIgnoredKeys(values, { ignoredKeyFields }) {
  return ignoredKeyFields.length > 0
    ? pickBy(
        values,
        (value, fieldName) => !ignoredKeyFields.includes(fieldName),
      )
    : values;
}

export function fitValues(row, base, { recordKind }) {
  return (
    recordKind.fitValues?.(row.values, base, (message) =>
      addRowWarning(row, message),
    ) ?? row.values
  );
}

export function planCreate(row, scope) {
  const { recordKind, defaults, hasDefaults } = scope;
  const values = fitValues(row, defaults, scope);
  // An ignored key can still give the record its name.
  const input = recordKind.buildInput(
    values === row.values && !hasDefaults
      ? values
      : compactObject(Object.assign({}, defaults, values)),
  );
  return { row, outcome: "created", input: omitIgnoredKeys(input, scope) };
}

export function planUpdate(row, stored, scope, keyField) {
  const values = omitIgnoredKeys(fitValues(row, stored, scope), scope);
  // Every plan stays in memory, so it holds one copy of each equal value.
  for (const fieldName of Object.keys(values)) {
    if (isEqual(stored[fieldName], values[fieldName]))
      stored[fieldName] = values[fieldName];
  }
  const changes = findChanges(values, stored, keyField);
  return {
    row,
    outcome: isEmpty(changes) ? "unchanged" : "updated",
    stored,
    changes,
    keyField,
  };
}
