import { coordinatesFormSchema } from "@townkeep/domain/schemas/coordinates.js";

import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import FormSheet from "./FormSheet";
import TextField from "./TextField";

/** Calls `onApply` with the `{ lat, lng }` that was typed or pasted. */
export default function CoordinatesSheet({ onApply, onClose }) {
  const form = useSchemaForm({
    schema: coordinatesFormSchema,
    defaultValues: { position: "" },
    save: ({ position }) => onApply(position),
    onSaved: onClose,
  });
  return (
    <FormSheet
      title="Enter coordinates"
      icon="navigate"
      form={form}
      submitLabel="Place pin"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="position"
        label="Latitude and longitude"
        kind="code"
        placeholder="42.3601, -71.0589"
        hint="Paste them from another map or a GPS."
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
