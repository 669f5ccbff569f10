import { resetPasswordSchema } from "@townkeep/domain/schemas/accounts.js";

import AuthForm from "../../components/account/AuthForm";
import AuthLayout from "../../components/account/AuthLayout";
import CodeForm from "../../components/account/CodeForm";
import CodeLoader from "../../components/account/CodeLoader";
import NewPasswordField from "../../components/account/NewPasswordField";
import ReturnButton from "../../components/account/ReturnButton";
import FactRow from "../../components/ui/FactRow";
import { useReturnToStart } from "../../hooks/useReturnToStart";
import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import { useSession } from "../../hooks/useSession";
import { useRuntime } from "../../services/RuntimeContext";

function PasswordForm({ code, email }) {
  const { api, feedback } = useRuntime();
  const returnToStart = useReturnToStart();
  const form = useSchemaForm({
    schema: resetPasswordSchema,
    defaultValues: { code, password: "" },
    save: api.resetPassword,
    onSaved() {
      feedback.showToast("Password changed. Sign in with the new one.");
      returnToStart();
    },
  });
  return (
    <AuthForm form={form} submitLabel="Change password">
      <FactRow icon="mail-outline" label="Account" value={email} />
      <NewPasswordField form={form} label="New password" />
    </AuthForm>
  );
}

export default function ResetPasswordScreen({ navigation, route }) {
  const { token } = useSession();
  const code = route.params?.code;
  const newLinkAction = {
    label: "Get a new link",
    onPress: () => navigation.replace("ForgotPassword"),
  };
  return (
    <AuthLayout
      title="Choose a new password"
      message="This signs you out on every device."
    >
      {code ? (
        <CodeLoader
          key={code}
          methodName="previewPasswordReset"
          code={code}
          expiredMessage="This link was already used or has expired."
          expiredAction={token ? undefined : newLinkAction}
        >
          {({ email }) => <PasswordForm code={code} email={email} />}
        </CodeLoader>
      ) : (
        <CodeForm label="Reset code" onEntered={navigation.setParams} />
      )}
      <ReturnButton />
    </AuthLayout>
  );
}
