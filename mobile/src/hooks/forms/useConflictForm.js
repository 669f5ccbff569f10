import { useRef, useState } from "react";
import cloneDeep from "lodash/cloneDeep";
import set from "lodash/set";

import { useSchemaForm } from "./useSchemaForm";

/**
 * useSchemaForm whose `save(values, original)` also receives `record` as it was when the form
 * opened. If the save fails as `stale`, `form.conflict` is set, and its SubmitButton asks which
 * values to keep.
 */
export function useConflictForm({ record, save, ...formOptions }) {
  const originalRecordRef = useRef(record);
  const [conflict, setConflict] = useState(null);

  async function saveValues(parsedValues) {
    const original = originalRecordRef.current;
    // Parsing drops the empty slots that tell a removed checklist item from a reworded one.
    const values =
      original && parsedValues.checklist
        ? { ...parsedValues, checklist: form.getValues("checklist") }
        : parsedValues;
    try {
      return await save(values, original);
    } catch (error) {
      const current = error.details?.current;
      if (!current) throw error;
      setConflict({ original, current, edited: values });
      throw new Error(
        "Not saved yet. Someone else changed this while you were editing.",
        { cause: error },
      );
    }
  }

  const form = useSchemaForm({ ...formOptions, save: saveValues });

  function resolveConflict(chosenValues) {
    originalRecordRef.current = cloneDeep(conflict.original);
    for (const [fieldPath, value] of Object.entries(conflict.current))
      set(originalRecordRef.current, fieldPath, value);
    for (const [fieldName, value] of Object.entries(chosenValues))
      form.setValue(fieldName, value, { shouldDirty: true });
    setConflict(null);
    return form.submit();
  }

  function restoreOriginal(fields) {
    originalRecordRef.current &&= { ...originalRecordRef.current, ...fields };
  }

  return {
    ...form,
    getOriginal: () => originalRecordRef.current,
    restoreOriginal,
    conflict: conflict && {
      ...conflict,
      resolve: resolveConflict,
      dismiss: () => setConflict(null),
    },
  };
}
