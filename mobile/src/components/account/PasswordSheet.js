import { changePasswordSchema } from "@townkeep/domain/schemas/accounts.js";

import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import { useRuntime } from "../../services/RuntimeContext";
import FormSheet from "../form/FormSheet";
import TextField from "../form/TextField";
import NewPasswordField from "./NewPasswordField";

export default function PasswordSheet({ onClose }) {
  const { api, feedback } = useRuntime();
  const form = useSchemaForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: "", password: "" },
    save: api.changePassword,
    onSaved() {
      feedback.showToast(
        "Password changed. Your other devices are signed out.",
      );
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title="Change password"
      icon="lock-closed"
      submitLabel="Save"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="currentPassword"
        label="Current password"
        kind="password"
      />
      <NewPasswordField form={form} label="New password" />
    </FormSheet>
  );
}
