import { mailedCodeSchema } from "@townkeep/domain/schemas/accounts.js";

import AuthForm from "../../components/account/AuthForm";
import AuthLayout from "../../components/account/AuthLayout";
import CodeForm from "../../components/account/CodeForm";
import CodeLoader from "../../components/account/CodeLoader";
import ReturnButton from "../../components/account/ReturnButton";
import FactRow from "../../components/ui/FactRow";
import { useReturnToStart } from "../../hooks/useReturnToStart";
import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import { useRuntime } from "../../services/RuntimeContext";
import { synchronize } from "../../store/backgroundSync";

function ConfirmationForm({ code, email }) {
  const runtime = useRuntime();
  const returnToStart = useReturnToStart();
  const form = useSchemaForm({
    schema: mailedCodeSchema,
    defaultValues: { code },
    save: runtime.api.confirmEmailChange,
    onSaved() {
      runtime.feedback.showToast(`You now sign in with ${email}.`);
      synchronize(runtime);
      returnToStart();
    },
  });
  return (
    <AuthForm form={form} submitLabel="Confirm address">
      <FactRow icon="mail-outline" label="New e-mail" value={email} />
    </AuthForm>
  );
}

export default function ConfirmEmailScreen({ navigation, route }) {
  const code = route.params?.code;
  return (
    <AuthLayout title="Confirm your e-mail">
      {code ? (
        <CodeLoader
          key={code}
          methodName="previewEmailChange"
          code={code}
          expiredMessage="This link was already used or has expired. You can ask for a new one under Settings."
        >
          {({ email }) => <ConfirmationForm code={code} email={email} />}
        </CodeLoader>
      ) : (
        <CodeForm label="Confirmation code" onEntered={navigation.setParams} />
      )}
      <ReturnButton />
    </AuthLayout>
  );
}
