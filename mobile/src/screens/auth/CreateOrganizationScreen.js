import { useState } from "react";
import { isTimeZone } from "@townkeep/domain/calendar.js";
import { createOrganizationSchema } from "@townkeep/domain/schemas/organizations.js";
import moment from "moment-timezone";

import AuthForm from "../../components/account/AuthForm";
import AuthLayout from "../../components/account/AuthLayout";
import OrganizationFields from "../../components/account/OrganizationFields";
import ReturnButton from "../../components/account/ReturnButton";
import TextField from "../../components/form/TextField";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useRuntime } from "../../services/RuntimeContext";

// moment's guess alone turns "UTC" into "Africa/Abidjan".
function getDeviceTimeZone() {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return isTimeZone(timeZone) ? timeZone : moment.tz.guess();
}

export default function CreateOrganizationScreen() {
  const { api, session, services } = useRuntime();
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
      message="The currency is fixed once costs are recorded. The rest can change later."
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
      <ReturnButton />
    </AuthLayout>
  );
}
