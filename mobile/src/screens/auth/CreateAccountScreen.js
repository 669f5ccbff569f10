import { registerSchema } from "@townkeep/domain/schemas/accounts.js";

import AuthForm from "../../components/account/AuthForm";
import AuthLayout from "../../components/account/AuthLayout";
import NewPasswordField from "../../components/account/NewPasswordField";
import ReturnButton from "../../components/account/ReturnButton";
import TextField from "../../components/form/TextField";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useRuntime } from "../../services/RuntimeContext";

export default function CreateAccountScreen() {
  const { api, session } = useRuntime();
  const form = useSchemaForm({
    schema: registerSchema,
    defaultValues: { name: "", email: "", password: "" },
    save: async (details) => session.start((await api.register(details)).token),
  });
  return (
    <AuthLayout
      title="Create account"
      message="Start here to set up a new organization. Staff join through their invite."
    >
      <AuthForm form={form} submitLabel="Create account">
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
