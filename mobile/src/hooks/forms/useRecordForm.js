import { useRef } from "react";
import isEmpty from "lodash/isEmpty";
import isEqual from "lodash/isEqual";
import omit from "lodash/omit";
import pick from "lodash/pick";

import { useRuntime } from "../../services/RuntimeContext";
import { buildPatch } from "../../utils/edits/buildPatch";
import { describeSupersededFields } from "../../utils/edits/fieldLabels";
import { getChangedFields } from "../../utils/edits/getChangedFields";
import { useConflictForm } from "./useConflictForm";
import { useCreation } from "./useCreation";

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
  const { clock, feedback } = useRuntime();
  const creation = useCreation();
  const unconfirmedChangesRef = useRef({});

  async function saveChanges(id, changes) {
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
    const { id, attemptedValues } = creation.getCreation();
    const laterEdits = Object.assign(
      {},
      ...attemptedValues.map((attempt) => getChangedFields(attempt, values)),
    );
    attemptedValues.push(values);
    const createdRecord = await create({ ...values, id }).catch((error) => {
      if (error.isRejection) attemptedValues.pop();
      throw error;
    });
    return isEmpty(laterEdits)
      ? createdRecord
      : { ...createdRecord, ...(await saveChanges(id, laterEdits)) };
  }

  // The server may hold the changes of an attempt whose reply was lost. A field that was changed
  // back since must therefore be sent, and a conflict with those changes is not someone else's.
  async function patchRecord(values, original) {
    const unconfirmedChanges = unconfirmedChangesRef.current;
    const changes = getChangedFields(original, values);
    const base = {
      ...original,
      ...omit(unconfirmedChanges, Object.keys(changes)),
    };
    try {
      return await saveChanges(original.id, buildPatch(base, values));
    } catch (error) {
      const current = error.details?.current;
      if (
        current &&
        isEqual(current, pick(unconfirmedChanges, Object.keys(current)))
      )
        return saveChanges(
          original.id,
          buildPatch({ ...base, ...current }, values),
        );
      if (error.isRejection === false)
        unconfirmedChangesRef.current = { ...unconfirmedChanges, ...changes };
      throw error;
    }
  }

  const form = useConflictForm({
    defaultValues: emptyValues && {
      ...emptyValues,
      ...pick(record, Object.keys(emptyValues)),
    },
    ...formOptions,
    record,
    save: (values, original) =>
      original ? patchRecord(values, original) : createRecord(values),
  });
  return { ...form, ...creation };
}
