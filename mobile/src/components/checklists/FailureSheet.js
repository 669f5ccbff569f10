import { useEffect } from "react";
import { failureSchema } from "@townkeep/domain/schemas/checklistItems.js";
import union from "lodash/union";

import {
  useDraftSetter,
  useDraftWriter,
  useStoredDraft,
} from "../../hooks/forms/useDraft";
import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import FormSheet from "../form/FormSheet";
import TextField from "../form/TextField";
import PhotosField from "../photos/PhotosField";
import Typography from "../ui/Typography";

export function getFailureDraftName(item) {
  return `failureDraft:${item.id}`;
}

/**
 * Asks for the note and photos of a checklist `item` that fails. They are a draft until the sheet
 * closes, because a phone can end the app behind the camera.
 */
export default function FailureSheet({ item, onSave, onClose }) {
  const draftName = getFailureDraftName(item);
  const draft = useStoredDraft(draftName);
  const setDraft = useDraftSetter(draftName);

  function handleClose() {
    setDraft(null);
    onClose();
  }

  const form = useSchemaForm({
    schema: failureSchema,
    defaultValues: { note: item.note ?? "", photoKeys: item.photoKeys ?? [] },
    save: onSave,
    onSaved: handleClose,
  });
  const { reset } = form;
  // The restored values count as changes, so dismissing the sheet still asks first.
  useEffect(() => {
    if (!draft) return;
    // Saving removes the photos that the form lacks, and a colleague may have added one since.
    const photoKeys = union(item.photoKeys, draft.photoKeys);
    reset({ ...draft, photoKeys }, { keepDefaultValues: true });
  }, [draft, item, reset]);
  useDraftWriter(draftName, form);

  return (
    <FormSheet
      title="Fail this item"
      form={form}
      subjectId={item.id}
      submitLabel="Save failure"
      submitVariant="danger"
      onClose={handleClose}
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
