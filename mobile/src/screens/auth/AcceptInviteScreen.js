import { acceptInviteSchema } from "@townkeep/domain/schemas/accounts.js";
import { openURL } from "expo-linking";

import AuthForm from "../../components/account/AuthForm";
import AuthLayout from "../../components/account/AuthLayout";
import CodeForm from "../../components/account/CodeForm";
import CodeLoader from "../../components/account/CodeLoader";
import NewPasswordField from "../../components/account/NewPasswordField";
import ReturnButton from "../../components/account/ReturnButton";
import ServerForm from "../../components/account/ServerForm";
import Button from "../../components/ui/Button";
import FactRow from "../../components/ui/FactRow";
import { useIsWide } from "../../hooks/useIsWide";
import { useReturnToStart } from "../../hooks/useReturnToStart";
import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import { useSession } from "../../hooks/useSession";
import { useRuntime } from "../../services/RuntimeContext";
import { buildPhoneInviteLink } from "../../utils/links";

function PasswordStep({ code, invite, onAccepted }) {
  const { api, session, services, feedback } = useRuntime();
  const { serverUrl } = useSession();
  const isPhoneBrowser = !useIsWide() && !services.canChangeServer;

  async function acceptInvite(values) {
    try {
      await session.start((await api.acceptInvite(values)).token);
      onAccepted();
    } catch (error) {
      if (error.code !== "already_member") throw error;
      const isConfirmed = await feedback.confirm({
        title: "Leave your organization?",
        message: error.message,
        confirmLabel: "Leave and join",
        isDestructive: true,
      });
      if (isConfirmed) await acceptInvite({ ...values, leaveCurrent: true });
    }
  }

  const form = useSchemaForm({
    schema: acceptInviteSchema,
    defaultValues: { code, password: "" },
    save: acceptInvite,
  });

  return (
    <>
      <FactRow
        icon="business-outline"
        label={invite.organizationName}
        value={invite.name}
        subtitle={invite.email}
      />
      <AuthForm form={form} submitLabel="Accept invite">
        <NewPasswordField form={form} label="Choose a password" />
      </AuthForm>
      {isPhoneBrowser && (
        <Button
          label="Open in the Townkeep app"
          variant="tinted"
          onPress={() => openURL(buildPhoneInviteLink(serverUrl, code))}
        />
      )}
    </>
  );
}

export default function AcceptInviteScreen({ navigation, route }) {
  const { services } = useRuntime();
  const { serverUrl } = useSession();
  const returnToStart = useReturnToStart();
  const { code, server = serverUrl } = route.params ?? {};

  function renderStep() {
    if (!code) return <CodeForm onEntered={navigation.setParams} />;
    if (services.canChangeServer && (!server || server !== serverUrl)) {
      return (
        <ServerForm
          initialAddress={server}
          onConnected={() => navigation.setParams({ server: undefined })}
        />
      );
    }
    return (
      <CodeLoader
        key={code}
        methodName="previewInvite"
        code={code}
        expiredMessage="This invite was already used or has expired. If you accepted it, sign in. Otherwise ask your administrator for a new one."
      >
        {(invite) => (
          <PasswordStep
            code={code}
            invite={invite}
            onAccepted={returnToStart}
          />
        )}
      </CodeLoader>
    );
  }

  return (
    <AuthLayout title="Join your team">
      {renderStep()}
      <ReturnButton />
    </AuthLayout>
  );
}
