import { useEffect, useEffectEvent, useState } from "react";

import { useRuntime } from "../services/RuntimeContext";

/**
 * The stored draft named `draftName`, read once. `isAlreadySaved(draft)` detects the draft of an
 * app that was ended between saving and clearing it, which must not be entered twice.
 */
export function useStoredDraft(draftName, isAlreadySaved) {
  const { memberState } = useRuntime();
  const [draft] = useState(() => {
    const storedDraft = memberState.getValue(draftName);
    return storedDraft && !isAlreadySaved(storedDraft) ? storedDraft : null;
  });
  return draft;
}

/** Stores the form's values after every change, so that they outlive the app being ended. */
export function useDraftWriter(draftName, { subscribe, hasSaved }) {
  const { memberState, feedback } = useRuntime();
  const writeDraft = useEffectEvent((values) => {
    if (hasSaved()) return;
    memberState
      .setValue(draftName, { ...values })
      .catch((error) => feedback.showToast(error.message));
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
