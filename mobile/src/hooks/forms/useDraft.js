import { useEffect, useEffectEvent, useState } from "react";

import { useRuntime } from "../../services/RuntimeContext";
import { useLocalAction } from "../useAction";

/**
 * The stored draft named `draftName`, read once. `isAlreadySaved(draft)` detects the draft of an
 * app that was ended between saving and clearing it, which must not be entered twice.
 */
export function useStoredDraft(draftName, isAlreadySaved) {
  const { memberState } = useRuntime();
  const [draft] = useState(() => {
    const storedDraft = memberState.getValue(draftName);
    return storedDraft && !isAlreadySaved?.(storedDraft) ? storedDraft : null;
  });
  return draft;
}

/** Returns `setDraft(value)`, which shows a failure to store it. Null removes the draft. */
export function useDraftSetter(draftName) {
  const { memberState, feedback } = useRuntime();
  return (value) =>
    memberState
      .setValue(draftName, value)
      .catch((error) => feedback.showToast(error.message));
}

/** Stores the form's values after every change, so that they outlive the app being ended. */
export function useDraftWriter(draftName, { subscribe, hasSaved }) {
  const setDraft = useDraftSetter(draftName);
  const writeDraft = useEffectEvent((values) => {
    if (!hasSaved()) setDraft({ ...values });
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => writeDraft(values),
      }),
    [subscribe],
  );
}

/** An action whose `run(draftName)` removes that draft after a question, and then calls `onDiscarded`. */
export function useDiscardDraft(onDiscarded) {
  const { memberState, feedback } = useRuntime();
  return useLocalAction(async (draftName) => {
    const isConfirmed = await feedback.confirm({
      title: "Discard this draft?",
      message: "Everything in the form, including its photos, is cleared.",
      confirmLabel: "Discard",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await memberState.setValue(draftName, null);
    onDiscarded?.();
  });
}
