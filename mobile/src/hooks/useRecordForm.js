import { useRef, useState } from "react";
import isEmpty from "lodash/isEmpty";

import { useRuntime } from "../services/RuntimeContext";
import { buildPatch } from "../utils/buildPatch";
import { describeSupersededFields } from "../utils/fieldLabels";
import { getChangedFields } from "../utils/getChangedFields";
import { useSchemaForm } from "./useSchemaForm";

/**
 * A form that calls `create(values)`, or `patch(id, changes)` with only the fields that differ
 * from `record` as it was when the form opened. If someone else has changed one of those since,
 * `form.conflict` is set, and its SubmitButton asks which value to keep.
 */
export function useRecordForm({ record, create, patch, ...formOptions }) {
  const { services, clock, feedback } = useRuntime();
  const originalRecordRef = useRef(record);
  const [conflict, setConflict] = useState(null);
  const [id] = useState(() => record?.id ?? services.createId());
  const attemptedValuesRef = useRef([]);

  async function saveChanges(changes) {
    const savedRecord = await patch(id, { ...changes, updatedAt: clock.now() });
    if (savedRecord.superseded?.length > 0) {
      feedback.showToast(describeSupersededFields(savedRecord.superseded), {
        isPersistent: true,
      });
    }
    return savedRecord;
  }

  // If an earlier attempt arrived and its reply was lost, the server responds with that attempt's
  // record, so whatever was edited since must follow as a patch.
  async function createRecord(values) {
    const laterEdits = Object.assign(
      {},
      ...attemptedValuesRef.current.map((attempt) =>
        getChangedFields(attempt, values),
      ),
    );
    attemptedValuesRef.current.push(values);
    const createdRecord = await create({ ...values, id }).catch((error) => {
      if (error.isRejection) attemptedValuesRef.current.pop();
      throw error;
    });
    return isEmpty(laterEdits)
      ? createdRecord
      : { ...createdRecord, ...(await saveChanges(laterEdits)) };
  }

  async function updateRecord(values) {
    const original = originalRecordRef.current;
    // Parsing drops the empty slots that tell a removed checklist item from a reworded one.
    const edited = values.checklist
      ? { ...values, checklist: form.getValues("checklist") }
      : values;
    try {
      return await saveChanges(buildPatch(original, edited));
    } catch (error) {
      const current = error.details?.current;
      if (!current) throw error;
      setConflict({ original, current, edited });
      throw new Error(
        "Not saved yet. Someone else changed this while you were editing.",
        { cause: error },
      );
    }
  }

  const form = useSchemaForm({
    ...formOptions,
    save: (values) =>
      originalRecordRef.current ? updateRecord(values) : createRecord(values),
  });

  function resolveConflict(chosenValues) {
    originalRecordRef.current = { ...conflict.original, ...conflict.current };
    for (const [fieldName, value] of Object.entries(chosenValues))
      form.setValue(fieldName, value, { shouldDirty: true });
    setConflict(null);
    return form.submit();
  }

  return {
    ...form,
    conflict: conflict && {
      ...conflict,
      resolve: resolveConflict,
      dismiss: () => setConflict(null),
    },
  };
}
