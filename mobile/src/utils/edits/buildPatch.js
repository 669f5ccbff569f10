import {
  getChecklistEdits,
  getIdSetEdits,
  ID_SET_FIELD_NAMES,
} from "@townkeep/domain/listEdits.js";
import mapValues from "lodash/mapValues";

import { getChangedFields } from "./getChangedFields";

/**
 * The PATCH body that turns `record`, as it was loaded, into `values` without overwriting anyone
 * else's edit: lists go as additions and removals, and other fields with their `expected` value.
 */
export function buildPatch(record, values) {
  const patch = { expected: {} };
  const changes = getChangedFields(record, values);
  for (const [fieldName, value] of Object.entries(changes)) {
    if (ID_SET_FIELD_NAMES.includes(fieldName)) {
      Object.assign(patch, getIdSetEdits(fieldName, record[fieldName], value));
    } else if (fieldName === "checklist") {
      patch.checklistEdits = getChecklistEdits(record.checklist, value);
      patch.expected.checklist = record.checklist;
    } else if (fieldName === "attributes") {
      patch.attributes = getChangedFields(record.attributes, value);
      patch.expected.attributes = mapValues(
        patch.attributes,
        (newValue, key) => record.attributes[key] ?? null,
      );
    } else {
      patch[fieldName] = value;
      if (fieldName in record) patch.expected[fieldName] = record[fieldName];
    }
  }
  return patch;
}
