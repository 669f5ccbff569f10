import { useEffect } from "react";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useFormState } from "react-hook-form";

import { useRuntime } from "../../services/RuntimeContext";

/** Asks before a screen with unsaved changes to `form` (from useSchemaForm) is left. */
export function useLeaveGuard(form, isEnabled = true) {
  const { services, feedback } = useRuntime();
  const navigation = useNavigation();
  const formState = useFormState({ control: form.control });
  // Reading `isDirty` subscribes to it, so a disabled guard does not read it.
  const hasChanges = isEnabled && formState.isDirty;

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave =
      form.hasSaved() ||
      (await feedback.confirm({
        title: "Discard your changes?",
        message: "What you entered here has not been saved.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  useEffect(
    () => (hasChanges ? services.appLifecycle.preventExit() : undefined),
    [hasChanges, services],
  );
}
