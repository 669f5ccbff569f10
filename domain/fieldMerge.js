/**
 * Last-write-wins per field. `fieldTimes` maps a field name to the UTC timestamp of its newest
 * edit. Returns the `accepted` values and the names that a newer edit `superseded`.
 */
export function mergeFields(fieldTimes, values, updatedAt) {
  const accepted = {};
  const superseded = [];
  for (const [fieldName, value] of Object.entries(values)) {
    if (value === undefined) continue;
    if (fieldName in fieldTimes && fieldTimes[fieldName] > updatedAt) {
      superseded.push(fieldName);
    } else {
      accepted[fieldName] = value;
    }
  }
  return { accepted, superseded };
}
