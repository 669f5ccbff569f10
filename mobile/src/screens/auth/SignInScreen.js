import { useState } from "react";
import { loginSchema } from "@townkeep/domain/schemas/accounts.js";

import AuthForm from "../../components/account/AuthForm";
import AuthLayout from "../../components/account/AuthLayout";
import ServerForm from "../../components/account/ServerForm";
import TextField from "../../components/form/TextField";
import Banner from "../../components/ui/Banner";
import Button from "../../components/ui/Button";
import FactRow from "../../components/ui/FactRow";
import Row from "../../components/ui/Row";
import { useApiQuery } from "../../hooks/useApiQuery";
import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import { useSession } from "../../hooks/useSession";
import { useRuntime } from "../../services/RuntimeContext";

export default function SignInScreen({ navigation }) {
  const { api, session, services } = useRuntime();
  const { serverUrl, signOutMessage } = useSession();
  const [isEditingServer, setIsEditingServer] = useState(false);
  const config = useApiQuery("getConfig", serverUrl, {
    enabled: Boolean(serverUrl),
  }).data;
  const form = useSchemaForm({
    schema: loginSchema,
    defaultValues: { email: "", password: "" },
    save: async (credentials) =>
      session.start((await api.signIn(credentials)).token),
  });
  const inviteButton = (
    <Button
      label="I have an invite"
      variant="link"
      onPress={() => navigation.navigate("AcceptInvite")}
    />
  );

  if (!serverUrl || isEditingServer) {
    return (
      <AuthLayout
        title="Connect to your town"
        message="Your administrator can give you the address. It is also the start of your invite link."
      >
        <ServerForm
          initialAddress={serverUrl}
          onConnected={() => setIsEditingServer(false)}
        />
        {serverUrl ? (
          <Button
            label="Back to sign in"
            variant="link"
            onPress={() => setIsEditingServer(false)}
          />
        ) : (
          inviteButton
        )}
      </AuthLayout>
    );
  }

  return (
    <AuthLayout
      title="Sign in"
      message="For your organization's field and office staff."
    >
      {signOutMessage ? <Banner tone="amber" message={signOutMessage} /> : null}
      <AuthForm form={form} submitLabel="Sign in">
        <TextField
          control={form.control}
          name="email"
          label="E-mail"
          kind="email"
          autoComplete="username"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus("password")}
        />
        <TextField
          control={form.control}
          name="password"
          label="Password"
          kind="password"
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
      </AuthForm>
      {config?.signUpOpen && (
        <Button
          label="Create account"
          variant="tinted"
          onPress={() => navigation.navigate("CreateAccount")}
        />
      )}
      <Row gap="none" spread wrap>
        <Button
          label="Forgot password?"
          variant="link"
          onPress={() => navigation.navigate("ForgotPassword")}
        />
        {inviteButton}
      </Row>
      {services.canChangeServer && (
        <FactRow
          icon="globe-outline"
          label="Server"
          value={serverUrl}
          onPress={() => setIsEditingServer(true)}
        />
      )}
    </AuthLayout>
  );
}
