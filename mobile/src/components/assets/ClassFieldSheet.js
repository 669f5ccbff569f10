import { useWatch } from "react-hook-form";
import { FIELD_KIND_LABELS } from "@townkeep/domain/assetClasses.js";
import { createFieldError } from "@townkeep/domain/errors.js";
import { classFieldFormSchema } from "@townkeep/domain/schemas/assetClasses.js";

import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import { toOptions } from "../../utils/text";
import FormSheet from "../form/FormSheet";
import PickerField from "../form/PickerField";
import TextField from "../form/TextField";

const KIND_OPTIONS = toOptions(FIELD_KIND_LABELS);

/** Edits one `field` of a class, or a new one, and passes it to `onSave`. */
export default function ClassFieldSheet({
  field,
  isLabelTaken,
  onSave,
  onClose,
}) {
  const form = useSchemaForm({
    schema: classFieldFormSchema,
    defaultValues: { ...field, choices: field.choices?.join("\n") ?? "" },
    save(values) {
      if (isLabelTaken(values.label))
        throw createFieldError("label", "Another field has this name.");
      onSave(values);
    },
    onSaved: onClose,
  });
  const { control } = form;
  const kind = useWatch({ control, name: "kind" });
  return (
    <FormSheet
      title={field.key ? "Edit field" : "New field"}
      icon="list-outline"
      form={form}
      subjectId={field.key}
      submitLabel="Keep field"
      onClose={onClose}
    >
      <TextField
        control={control}
        name="label"
        label="Field name"
        placeholder="Material"
      />
      <PickerField
        control={control}
        name="kind"
        label="Kind"
        options={KIND_OPTIONS}
        hint={
          field.key && kind !== field.kind
            ? "Values that are already recorded stay as they are."
            : undefined
        }
      />
      {kind === "choice" && (
        <TextField
          control={control}
          name="choices"
          label="Choices"
          kind="multiline"
          hint="One on each line. Assets keep a choice that you remove."
        />
      )}
    </FormSheet>
  );
}
