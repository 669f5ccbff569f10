import { changeEmailSchema } from "@townkeep/domain/schemas/accounts.js";

import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import { useRuntime } from "../../services/RuntimeContext";
import FormSheet from "../form/FormSheet";
import TextField from "../form/TextField";

/** Mails a confirmation to the new address, and passes that address to `onRequested`. */
export default function EmailSheet({ onRequested, onClose }) {
  const { api } = useRuntime();
  const form = useSchemaForm({
    schema: changeEmailSchema,
    defaultValues: { email: "", currentPassword: "" },
    async save(values) {
      await api.requestEmailChange(values);
      return values.email;
    },
    onSaved: onRequested,
  });
  return (
    <FormSheet
      form={form}
      title="Change e-mail"
      icon="mail"
      submitLabel="Send link"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="email"
        label="New e-mail"
        kind="email"
        autoComplete="email"
        hint="It takes effect once you open the link that we send there."
      />
      <TextField
        control={form.control}
        name="currentPassword"
        label="Current password"
        kind="password"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
