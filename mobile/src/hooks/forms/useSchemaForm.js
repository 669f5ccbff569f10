import { useRef } from "react";
import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useForm } from "react-hook-form";

import { useRuntime } from "../../services/RuntimeContext";
import { allowUnknownChoices } from "../../utils/edits/allowUnknownChoices";

/**
 * react-hook-form, validated by a domain schema. `submit()` passes the parsed values to `save`
 * once at a time, unless `confirmSave` declines them, then its result to `onSaved`. A failure keeps the values and shows the
 * server's messages. `hasSaved()` is true from a successful save on. A form that saves to the outbox
 * can turn off `refreshesQueries`, because the outbox refreshes them when it has sent the item.
 */
export function useSchemaForm({
  schema,
  defaultValues,
  confirmSave,
  save,
  onSaved,
  refreshesQueries = true,
}) {
  const { queryClient, feedback } = useRuntime();
  const form = useForm({
    defaultValues,
    resolver: standardSchemaResolver(
      allowUnknownChoices(schema, defaultValues),
    ),
  });
  const isSubmittingRef = useRef(false);
  const hasSavedRef = useRef(false);
  const pendingTaskRef = useRef(null);

  function markSaved() {
    hasSavedRef.current = true;
  }

  async function saveValues(values) {
    try {
      if (confirmSave && !(await confirmSave(values))) return;
      const result = await save(values);
      markSaved();
      feedback.blockRepeatTap();
      await onSaved?.(result);
      if (refreshesQueries) queryClient.invalidateQueries();
    } catch (error) {
      // A conflict means that the screen shows outdated records.
      if (error.status === 409) queryClient.invalidateQueries();
      for (const [fieldName, message] of Object.entries(error.fields ?? {}))
        form.setError(fieldName, { message });
      form.setError("root.save", { message: error.message });
    }
  }

  async function submit() {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    try {
      await pendingTaskRef.current;
      await form.handleSubmit(saveValues)();
    } catch (error) {
      form.setError("root.save", { message: error.message });
    } finally {
      isSubmittingRef.current = false;
    }
  }

  /** For a value that is still being prepared, such as a photo that is being resized. */
  function delaySubmitUntil(task) {
    pendingTaskRef.current = task.finally(() => {
      pendingTaskRef.current = null;
    });
    return pendingTaskRef.current;
  }

  return {
    ...form,
    submit,
    delaySubmitUntil,
    markSaved,
    hasSaved: () => hasSavedRef.current,
  };
}
