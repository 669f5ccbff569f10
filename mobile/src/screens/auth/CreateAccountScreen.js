import { registerSchema } from "@townkeep/domain/schemas/accounts.js";

import AuthForm from "../../components/account/AuthForm";
import AuthLayout from "../../components/account/AuthLayout";
import NewPasswordField from "../../components/account/NewPasswordField";
import ReturnButton from "../../components/account/ReturnButton";
import TextField from "../../components/form/TextField";
import { useApiQuery } from "../../hooks/useApiQuery";
import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import { useSession } from "../../hooks/useSession";
import { useRuntime } from "../../services/RuntimeContext";
import { parseCodeOrLink } from "../../utils/links";

export default function CreateAccountScreen({ route }) {
  const { api, session } = useRuntime();
  const config = useApiQuery("getConfig", useSession().serverUrl).data;
  const linkedCode = route.params?.code;

  async function createAccount({ code, ...details }) {
    const { token } = await api.register({
      ...details,
      code: code ? parseCodeOrLink(code).code : linkedCode,
    });
    await session.start(token, { isNewAccount: true });
  }

  const form = useSchemaForm({
    schema: registerSchema,
    defaultValues: { code: "", name: "", email: "", password: "" },
    save: createAccount,
  });
  return (
    <AuthLayout
      title="Create account"
      message="Start here to set up a new organization. Staff join through their invite."
    >
      <AuthForm form={form} submitLabel="Create account">
        {config?.setupCodeRequired && !linkedCode && (
          <TextField
            control={form.control}
            name="code"
            label="Setup link"
            kind="code"
            icon="key-outline"
            hint="Paste the link that the server printed when it started."
          />
        )}
        <TextField
          control={form.control}
          name="name"
          label="Your name"
          kind="name"
          icon="person-outline"
          autoComplete="name"
        />
        <TextField
          control={form.control}
          name="email"
          label="E-mail"
          kind="email"
          autoComplete="email"
        />
        <NewPasswordField form={form} label="Password" />
      </AuthForm>
      <ReturnButton />
    </AuthLayout>
  );
}
