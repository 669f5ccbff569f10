import { useEffect, useEffectEvent } from "react";
import { useRoute } from "@react-navigation/native";
import isEmpty from "lodash/isEmpty";
import omitBy from "lodash/omitBy";
import pick from "lodash/pick";

import { useRuntime } from "../../services/RuntimeContext";
import { getChangedFields } from "../../utils/edits/getChangedFields";
import { useMemberValue } from "../useSession";
import { useDraftSetter, useStoredDraft } from "./useDraft";

export const FORM_DRAFT_PREFIX = "formDraft:";

// Stored even if unchanged, because a form that opens later takes other defaults for them from the clock.
const TIME_FIELD_NAMES = ["date", "start", "end"];

function getUnsavedValues(form) {
  return omitBy(
    getChangedFields(form.formState.defaultValues, form.getValues()),
    (value, fieldName) => /password/i.test(fieldName),
  );
}

/**
 * Stores the changed fields of `form`, except passwords, as the member's draft when their session
 * ends. They are restored when the form with that `title` and `subjectId` next opens on the same
 * route. Returns true once they are.
 */
export function useInterruptedForm(
  form,
  { title, subjectId, isEnabled = true },
) {
  const { session } = useRuntime();
  const { name: routeName, params = {} } = useRoute();
  const draftName =
    FORM_DRAFT_PREFIX + JSON.stringify([routeName, params, title, subjectId]);
  const draft = useStoredDraft(draftName);
  const isStored = Boolean(useMemberValue(draftName));
  const setDraft = useDraftSetter(draftName);

  const storeDraft = useEffectEvent(() => {
    const changes = getUnsavedValues(form);
    if (!isEnabled || form.hasSaved() || isEmpty(changes)) return;
    const values = { ...pick(form.getValues(), TIME_FIELD_NAMES), ...changes };
    // With `original`, an edit that someone else makes meanwhile is still a conflict.
    const original = pick(form.getOriginal?.(), Object.keys(values));
    const creation = form.getCreation?.();
    const origin = { routeName, params, title, original, creation };
    setDraft({ ...values, origin });
  });

  const restoreDraft = useEffectEvent(() => {
    if (!draft) return;
    const { origin, ...values } = draft;
    form.restoreOriginal?.(origin.original);
    form.restoreCreation?.(origin.creation);
    form.reset({ ...form.getValues(), ...values }, { keepDefaultValues: true });
    setDraft(null);
  });

  useEffect(() => {
    restoreDraft();
    // The session store changes before the member's state is unloaded.
    return session.store.subscribe(({ member }, previous) => {
      if (previous.member && !member) storeDraft();
    });
  }, [session]);

  return Boolean(draft) && !isStored;
}
