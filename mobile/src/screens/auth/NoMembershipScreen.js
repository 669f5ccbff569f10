import AuthLayout from "../../components/account/AuthLayout";
import CodeForm from "../../components/account/CodeForm";
import Button from "../../components/ui/Button";
import Rule from "../../components/ui/Rule";
import Spinner from "../../components/ui/Spinner";
import Typography from "../../components/ui/Typography";
import { useApiQuery } from "../../hooks/useApiQuery";
import { useSession } from "../../hooks/useSession";
import { useSignOut } from "../../hooks/useSignOut";
import { createLazyScreen } from "../createLazyScreen";

const CreateOrganizationScreen = createLazyScreen("CreateOrganizationScreen");

export default function NoMembershipScreen({ navigation }) {
  const { serverUrl, isNewAccount } = useSession();
  const { data: config, isFetched } = useApiQuery("getConfig", serverUrl);
  const signOut = useSignOut();

  if (!isFetched)
    return (
      <AuthLayout title="Welcome">
        <Spinner />
      </AuthLayout>
    );
  if (config?.signUpOpen && (isNewAccount || !config.hasOrganization))
    return <CreateOrganizationScreen navigation={navigation} />;
  return (
    <AuthLayout
      title="Ask your administrator for an invite"
      message="You are signed in, but not part of an organization yet."
    >
      <CodeForm
        onEntered={({ code }) => navigation.navigate("AcceptInvite", { code })}
      />
      {config?.signUpOpen && (
        <>
          <Rule />
          <Typography variant="secondary">
            Setting Townkeep up for your team? You become its administrator.
          </Typography>
          <Button
            label="Create organization"
            icon="business-outline"
            variant="tinted"
            onPress={() => navigation.navigate("CreateOrganization")}
          />
        </>
      )}
      <Button label="Sign out" variant="link" onPress={signOut.run} />
    </AuthLayout>
  );
}
