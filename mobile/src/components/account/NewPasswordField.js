import { MIN_PASSWORD_LENGTH } from "@townkeep/domain/limits.js";

import TextField from "../form/TextField";

export default function NewPasswordField({ form, label }) {
  return (
    <TextField
      control={form.control}
      name="password"
      label={label}
      kind="password"
      autoComplete="new-password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
      onSubmitEditing={form.submit}
    />
  );
}
