import { useState } from "react";
import { isTimeZone } from "@townkeep/domain/calendar.js";
import { createOrganizationSchema } from "@townkeep/domain/schemas/organizations.js";
import moment from "moment";

import AuthForm from "../../components/account/AuthForm";
import AuthLayout from "../../components/account/AuthLayout";
import OrganizationFields from "../../components/account/OrganizationFields";
import TextField from "../../components/form/TextField";
import Button from "../../components/ui/Button";
import Row from "../../components/ui/Row";
import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import { useSignOut } from "../../hooks/useSignOut";
import { useRuntime } from "../../services/RuntimeContext";

// moment's guess alone turns "UTC" into "Africa/Abidjan".
function getDeviceTimeZone() {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return isTimeZone(timeZone) ? timeZone : moment.tz.guess();
}

export default function CreateOrganizationScreen({ navigation }) {
  const { api, session, services } = useRuntime();
  const signOut = useSignOut();
  const [id] = useState(() => services.createId());

  async function createOrganization(organization) {
    await api.createOrganization({ ...organization, id });
    await session.refreshProfile();
  }

  const form = useSchemaForm({
    schema: createOrganizationSchema,
    defaultValues: {
      name: "",
      currency: "USD",
      taxRatePct: "0",
      timeZone: getDeviceTimeZone(),
      hourlyRate: "",
    },
    save: createOrganization,
  });
  return (
    <AuthLayout
      title="Create organization"
      message="You become its administrator. The currency is fixed once costs are recorded. The rest can change later."
    >
      <AuthForm form={form} submitLabel="Create organization">
        <OrganizationFields control={form.control} />
        <TextField
          control={form.control}
          name="hourlyRate"
          label="Your hourly rate"
          kind="decimal"
          icon="cash-outline"
          hint="For time that you log yourself. Optional."
        />
      </AuthForm>
      <Row gap="none" spread wrap>
        <Button
          label="I have an invite"
          variant="link"
          onPress={() => navigation.navigate("AcceptInvite")}
        />
        <Button label="Sign out" variant="link" onPress={signOut.run} />
      </Row>
    </AuthLayout>
  );
}
