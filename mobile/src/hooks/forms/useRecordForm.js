import { useRef, useState } from "react";
import isEmpty from "lodash/isEmpty";
import pick from "lodash/pick";

import { useRuntime } from "../../services/RuntimeContext";
import { buildPatch } from "../../utils/edits/buildPatch";
import { describeSupersededFields } from "../../utils/edits/fieldLabels";
import { getChangedFields } from "../../utils/edits/getChangedFields";
import { useConflictForm } from "./useConflictForm";

/**
 * A form that calls `create(values)`, or `patch(id, changes)` with only the fields that differ
 * from `record` as it was when the form opened. useConflictForm handles a conflict.
 * It starts from `defaultValues`, or from `emptyValues` overlaid with the same fields of `record`.
 */
export function useRecordForm({
  record,
  emptyValues,
  create,
  patch,
  ...formOptions
}) {
  const { services, clock, feedback } = useRuntime();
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

  return useConflictForm({
    defaultValues: emptyValues && {
      ...emptyValues,
      ...pick(record, Object.keys(emptyValues)),
    },
    ...formOptions,
    record,
    save: (values, original) =>
      original
        ? saveChanges(buildPatch(original, values))
        : createRecord(values),
  });
}
