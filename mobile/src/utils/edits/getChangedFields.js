import isEqual from "lodash/isEqual";
import pickBy from "lodash/pickBy";

export function getChangedFields(originalValues, values) {
  return pickBy(
    values,
    (value, fieldName) =>
      !isEqual(value ?? null, originalValues[fieldName] ?? null),
  );
}
