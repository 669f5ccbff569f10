import { resetPasswordSchema } from "@townkeep/domain/schemas/accounts.js";

import AuthForm from "../../components/account/AuthForm";
import AuthLayout from "../../components/account/AuthLayout";
import NewPasswordField from "../../components/account/NewPasswordField";
import ReturnButton from "../../components/account/ReturnButton";
import TextField from "../../components/form/TextField";
import { useReturnToStart } from "../../hooks/useReturnToStart";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useRuntime } from "../../services/RuntimeContext";
import { parseCodeOrLink } from "../../utils/links";

export default function ResetPasswordScreen({ route }) {
  const { api, feedback } = useRuntime();
  const returnToStart = useReturnToStart();
  const linkedCode = route.params?.code;
  const form = useSchemaForm({
    schema: resetPasswordSchema,
    defaultValues: { code: linkedCode ?? "", password: "" },
    save: ({ code, password }) =>
      api.resetPassword({ code: parseCodeOrLink(code).code, password }),
    onSaved() {
      feedback.showToast("Password changed. Sign in with the new one.");
      returnToStart();
    },
  });
  return (
    <AuthLayout
      title="Choose a new password"
      message="This signs you out on every device."
    >
      <AuthForm form={form} submitLabel="Change password">
        {!linkedCode && (
          <TextField
            control={form.control}
            name="code"
            label="Reset code"
            kind="code"
            icon="key-outline"
            hint="Paste the code or the whole link from your e-mail."
          />
        )}
        <NewPasswordField form={form} label="New password" />
      </AuthForm>
      <ReturnButton />
    </AuthLayout>
  );
}
