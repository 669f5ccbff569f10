import {
  applyChecklistEdits,
  applyIdSetEdits,
  getIdSetEditNames,
  ID_SET_FIELD_NAMES,
} from "@townkeep/domain/listEdits.js";

/** Splits `patch` into its plain `values`, and the `lists` that its list edits make of `record`'s. */
export function resolveListEdits(record, { checklistEdits, ...values }) {
  const base = { ...record, ...values };
  const lists = {};
  for (const fieldName of ID_SET_FIELD_NAMES) {
    const { addName, removeName } = getIdSetEditNames(fieldName);
    if (!values[addName] && !values[removeName]) continue;
    lists[fieldName] = applyIdSetEdits(
      base[fieldName],
      values[addName],
      values[removeName],
    );
    delete values[addName];
    delete values[removeName];
  }
  if (checklistEdits) {
    const items = record.checklist.map((text) => ({ text }));
    lists.checklist = applyChecklistEdits(items, checklistEdits).map(
      (item) => item.text,
    );
  }
  return { values, lists };
}
