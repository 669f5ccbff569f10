import { failureSchema } from "@townkeep/domain/schemas/checklistItems.js";

import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import FormSheet from "../form/FormSheet";
import TextField from "../form/TextField";
import PhotosField from "../photos/PhotosField";
import Typography from "../ui/Typography";

/** Asks for the note and photos of a checklist `item` that fails. */
export default function FailureSheet({ item, onSave, onClose }) {
  const form = useSchemaForm({
    schema: failureSchema,
    defaultValues: { note: item.note ?? "", photoKeys: item.photoKeys ?? [] },
    save: onSave,
    onSaved: onClose,
  });
  return (
    <FormSheet
      title="Fail this item"
      form={form}
      subjectId={item.id}
      submitLabel="Save failure"
      submitVariant="danger"
      onClose={onClose}
    >
      <Typography variant="strong">{item.text}</Typography>
      <TextField
        control={form.control}
        name="note"
        label="What is wrong?"
        hint="The office gets a report once the work order is completed."
        kind="multiline"
      />
      <PhotosField form={form} />
    </FormSheet>
  );
}
