import { booleanSchema } from "@townkeep/domain/schemas/fields.js";
import { createStatusChangeSchema } from "@townkeep/domain/schemas/workOrders.js";

import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import CheckboxField from "../form/CheckboxField";
import FormSheet from "../form/FormSheet";
import TextField from "../form/TextField";
import Typography from "../ui/Typography";

const noteSchema = createStatusChangeSchema
  .pick({ note: true })
  .extend({ stopsTimer: booleanSchema });

const TEXT_BY_ACTION = {
  pause: {
    title: "Put this work order on hold?",
    message: "It can be resumed at any time.",
    submitLabel: "Put on hold",
  },
  cancel: {
    title: "Cancel this work order?",
    message:
      "Cancelling is final. Work that was already logged keeps its cost.",
    submitLabel: "Cancel work order",
    submitVariant: "danger",
  },
};

export default function StatusNoteSheet({
  actionName,
  isTimerRunning,
  onConfirm,
  onClose,
}) {
  const { message, ...sheetProps } = TEXT_BY_ACTION[actionName];
  const form = useSchemaForm({
    schema: noteSchema,
    defaultValues: { note: "", stopsTimer: isTimerRunning },
    save: onConfirm,
    onSaved: onClose,
  });
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      cancelLabel="Go back"
      onClose={onClose}
    >
      <Typography color="textSecondary">{message}</Typography>
      <TextField
        control={form.control}
        name="note"
        label="Reason (optional)"
        onSubmitEditing={form.submit}
      />
      {isTimerRunning && (
        <CheckboxField
          control={form.control}
          name="stopsTimer"
          label="Stop my timer and log its time"
        />
      )}
    </FormSheet>
  );
}
