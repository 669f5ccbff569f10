import { useAction } from "../../hooks/useAction";
import { useRuntime } from "../../services/RuntimeContext";
import Button from "../ui/Button";

/** Asks, calls `onDelete()`, and then `onDeleted()`, which may leave `form` without a further question. */
export default function DeleteRecordButton({
  form,
  noun,
  message,
  onDelete,
  onDeleted,
}) {
  const { feedback } = useRuntime();
  const deleteRecord = useAction(async () => {
    const isConfirmed = await feedback.confirm({
      title: `Delete this ${noun}?`,
      message,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await onDelete();
    form.markSaved();
    onDeleted();
  });
  return (
    <Button
      label={`Delete ${noun}`}
      icon="trash-outline"
      variant="dangerTinted"
      isBusy={deleteRecord.isRunning}
      onPress={deleteRecord.run}
    />
  );
}
