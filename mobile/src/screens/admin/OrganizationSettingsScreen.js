import { patchOrganizationSchema } from "@townkeep/domain/schemas/organizations.js";
import moment from "moment";

import OrganizationFields from "../../components/account/OrganizationFields";
import CheckboxField from "../../components/form/CheckboxField";
import PickerField from "../../components/form/PickerField";
import TextField from "../../components/form/TextField";
import FormScreen from "../../components/layout/FormScreen";
import RecordLoader from "../../components/layout/RecordLoader";
import { DefaultBenefitFields } from "../../components/projects/ClaimDetailFields";
import Panel from "../../components/ui/Panel";
import { useRecordForm } from "../../hooks/forms/useRecordForm";
import { useSession } from "../../hooks/useSession";
import { useRuntime } from "../../services/RuntimeContext";
import { synchronize } from "../../store/backgroundSync";

const TITLE = "Organization settings";
const MONTH_OPTIONS = moment
  .months()
  .map((label, index) => ({ value: String(index + 1), label }));

function OrganizationForm({ organization, navigation }) {
  const runtime = useRuntime();
  const form = useRecordForm({
    schema: patchOrganizationSchema,
    record: organization,
    defaultValues: {
      ...organization,
      fiscalYearStartMonth: String(organization.fiscalYearStartMonth),
    },
    patch: runtime.api.patchOrganization,
    onSaved() {
      synchronize(runtime);
      runtime.feedback.showToast("Settings saved.");
      navigation.goBack();
    },
  });
  const { control } = form;

  return (
    <FormScreen title={TITLE} form={form}>
      <OrganizationFields control={control} />
      <PickerField
        control={control}
        name="fiscalYearStartMonth"
        label="Fiscal year starts in"
        options={MONTH_OPTIONS}
        hint="A fiscal year is named for the calendar year in which it ends."
      />
      <TextField
        control={control}
        name="overtimeMultiplier"
        label="Overtime multiplier"
        kind="decimal"
        hint="1.5 is time and a half. Entries already logged keep theirs."
      />
      <Panel title="Residents' reports">
        <CheckboxField
          control={control}
          name="notifyReporters"
          label="E-mail residents the outcome"
          hint="A reporter who left an e-mail address is told once, when the work is completed or the report is rejected."
        />
        <TextField
          control={control}
          name="onCallEmail"
          label="On-call e-mail"
          kind="email"
          hint="Urgent reports are mailed here at once, day and night."
        />
        <CheckboxField
          control={control}
          name="mailEveryReport"
          label="Mail every new report there"
        />
      </Panel>
      <Panel title="In the field">
        <CheckboxField
          control={control}
          name="fieldCanCreateOrders"
          label="Crews can start their own jobs"
          hint="For work that cannot wait for an order. The office reviews each one."
        />
        <CheckboxField
          control={control}
          name="fieldCanUseAssets"
          label="Crews can look up assets"
          hint="They can also rate one, report a problem or start a job on it, and add a missing one. They see no costs."
        />
      </Panel>
      <Panel title="On invoices">
        <TextField
          control={control}
          name="address"
          label="Your address"
          kind="multiline"
        />
        <TextField
          control={control}
          name="paymentInstructions"
          label="Payment instructions"
          kind="multiline"
        />
        <TextField
          control={control}
          name="nextInvoiceNo"
          label="Next invoice number"
          kind="integer"
          hint="Any number above the highest one used."
        />
      </Panel>
      <DefaultBenefitFields control={control} organization={organization} />
    </FormScreen>
  );
}

export default function OrganizationSettingsScreen({ navigation }) {
  return (
    <RecordLoader
      methodName="getOrganization"
      id={useSession().organization.id}
      title={TITLE}
    >
      {(organization) => (
        <OrganizationForm organization={organization} navigation={navigation} />
      )}
    </RecordLoader>
  );
}
