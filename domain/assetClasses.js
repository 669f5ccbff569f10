/** The fields of an asset class, and what follows from a class for its assets. */
import differenceBy from "lodash/differenceBy.js";
import isEmpty from "lodash/isEmpty.js";
import isEqual from "lodash/isEqual.js";
import mapValues from "lodash/mapValues.js";
import omit from "lodash/omit.js";
import omitBy from "lodash/omitBy.js";
import snakeCase from "lodash/snakeCase.js";

import { formatCalendarDate } from "./format.js";
import { hasPermission } from "./permissions.js";

export const MAX_FIELDS_PER_CLASS = 100;
export const MAX_CHOICES_PER_FIELD = 500;
export const MAX_FIELD_KEY_LENGTH = 64;
export const MAX_ATTRIBUTE_LENGTH = 500;

const KEY_SUFFIX_LENGTH = 4;
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

export const FIELD_KIND_LABELS = {
  text: "Text",
  number: "Number",
  date: "Date",
  choice: "Choice",
};

/** Best first. */
export const CONDITION_LABELS = {
  excellent: "Excellent",
  good: "Good",
  fair: "Fair",
  poor: "Poor",
  critical: "Critical",
};

export const POOR_CONDITIONS = ["poor", "critical"];

/** Whether `member` may find, read, rate and add assets. */
export function canUseAssets(member, organization) {
  return (
    hasPermission(member, "manageAssets") ||
    Boolean(organization.fieldCanUseAssets)
  );
}

export function getReplacementYear({ installYear }, assetClass) {
  return installYear && assetClass?.lifeYears
    ? installYear + assetClass.lifeYears
    : null;
}

/** A key for a new field named `label` that is none of `usedKeys`. */
export function buildFieldKey(label, usedKeys) {
  const baseKey =
    snakeCase(label)
      .replace(/[^a-z0-9_]/g, "")
      .replace(/^_+/, "")
      .slice(0, MAX_FIELD_KEY_LENGTH - KEY_SUFFIX_LENGTH) || "field";
  let key = baseKey;
  for (let suffix = 2; usedKeys.includes(key) || key in {}; suffix += 1)
    key = `${baseKey}_${suffix}`;
  return key;
}

/** Current fields first. A retired field keeps its label, because assets keep its values. */
export function listAllFields(assetClass) {
  return assetClass ? [...assetClass.fields, ...assetClass.retiredFields] : [];
}

/** The retired fields of `assetClass` once its current ones are `fields`. */
export function listRetiredFields(assetClass, fields) {
  return differenceBy(listAllFields(assetClass), fields, "key");
}

/**
 * The current fields after `fieldEdits`, which maps a key to the properties that change, or to
 * null to retire the field. Any other key adds a field, or restores a retired one.
 */
export function applyFieldEdits(assetClass, fieldEdits) {
  const fieldsByKey = new Map(
    assetClass.fields.map((field) => [field.key, field]),
  );
  const storedFields = listAllFields(assetClass);
  for (const [key, edit] of Object.entries(fieldEdits)) {
    const storedField = storedFields.find((field) => field.key === key);
    if (edit) fieldsByKey.set(key, { ...storedField, ...edit, key });
    else fieldsByKey.delete(key);
  }
  return [...fieldsByKey.values()];
}

/** The `fieldEdits` that turn `originalFields` into `fields`. */
export function getFieldEdits(originalFields, fields) {
  const fieldEdits = {};
  for (const { key } of differenceBy(originalFields, fields, "key"))
    fieldEdits[key] = null;
  for (const { key, ...properties } of fields) {
    const original = originalFields.find((field) => field.key === key);
    const edit = omitBy(properties, (value, name) =>
      isEqual(value, original?.[name]),
    );
    if (!isEmpty(edit)) fieldEdits[key] = edit;
  }
  return fieldEdits;
}

/** `fieldEdits` without the fields and properties that `otherEdits` also change. */
export function omitOverlappingEdits(fieldEdits, otherEdits) {
  const propertyEdits = omitBy(
    fieldEdits,
    (edit, key) => Object.hasOwn(otherEdits, key) && !(edit && otherEdits[key]),
  );
  return mapValues(
    propertyEdits,
    (edit, key) => edit && omit(edit, Object.keys(otherEdits[key] ?? {})),
  );
}

/** A value from before its field changed kind is shown as it was stored. */
export function formatAttribute({ kind }, value) {
  return kind === "date" && DATE_PATTERN.test(value)
    ? formatCalendarDate(value)
    : String(value);
}
