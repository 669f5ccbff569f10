import { mailedCodeSchema } from "@townkeep/domain/schemas/accounts.js";

import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import { parseCodeOrLink } from "../../utils/links";
import TextField from "../form/TextField";
import AuthForm from "./AuthForm";

/** Asks for a mailed code or link, and passes `{ code, server }` to `onEntered`. */
export default function CodeForm({ label = "Invite code", onEntered }) {
  const form = useSchemaForm({
    schema: mailedCodeSchema,
    defaultValues: { code: "" },
    save: ({ code }) => onEntered(parseCodeOrLink(code)),
  });
  return (
    <AuthForm form={form} submitLabel="Continue">
      <TextField
        control={form.control}
        name="code"
        label={label}
        kind="code"
        icon="key-outline"
        hint="Paste the code or the whole link from your e-mail."
        onSubmitEditing={form.submit}
      />
    </AuthForm>
  );
}
