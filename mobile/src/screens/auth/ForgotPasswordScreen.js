import { useState } from "react";
import { forgotPasswordSchema } from "@townkeep/domain/schemas/accounts.js";

import AuthForm from "../../components/account/AuthForm";
import AuthLayout from "../../components/account/AuthLayout";
import ReturnButton from "../../components/account/ReturnButton";
import TextField from "../../components/form/TextField";
import Banner from "../../components/ui/Banner";
import Button from "../../components/ui/Button";
import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import { useRuntime } from "../../services/RuntimeContext";

export default function ForgotPasswordScreen({ navigation }) {
  const { api } = useRuntime();
  const [isRequested, setIsRequested] = useState(false);
  const form = useSchemaForm({
    schema: forgotPasswordSchema,
    defaultValues: { email: "" },
    save: api.requestPasswordReset,
    onSaved: () => setIsRequested(true),
  });
  return (
    <AuthLayout
      title="Forgot password"
      message="We will e-mail you a link to choose a new one."
    >
      {isRequested ? (
        <>
          <Banner
            tone="green"
            message="If that address has an account, a link is on its way. It works for one hour."
          />
          <Button
            label="Enter the code"
            variant="tinted"
            onPress={() => navigation.navigate("ResetPassword")}
          />
        </>
      ) : (
        <AuthForm form={form} submitLabel="Send link">
          <TextField
            control={form.control}
            name="email"
            label="E-mail"
            kind="email"
            autoComplete="email"
            onSubmitEditing={form.submit}
          />
        </AuthForm>
      )}
      <ReturnButton />
    </AuthLayout>
  );
}
