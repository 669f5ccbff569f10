import { payPeriodSchema } from "@townkeep/domain/schemas/timesheets.js";
import { PAY_PERIOD_LABELS } from "@townkeep/domain/timesheets/payPeriods.js";
import { useWatch } from "react-hook-form";

import { useRecordForm } from "../../hooks/forms/useRecordForm";
import { useSession } from "../../hooks/useSession";
import { useRuntime } from "../../services/RuntimeContext";
import { toOptions } from "../../utils/text";
import ChoiceField from "../form/ChoiceField";
import DateField from "../form/DateField";
import FormSheet from "../form/FormSheet";

const PERIOD_OPTIONS = toOptions(PAY_PERIOD_LABELS);

export default function PayPeriodSheet({ onClose }) {
  const { api, session } = useRuntime();
  const { organization } = useSession();
  const form = useRecordForm({
    schema: payPeriodSchema,
    record: organization,
    defaultValues: organization,
    patch: api.patchOrganization,
    async onSaved() {
      await session.refreshProfile();
      onClose();
    },
  });
  const { control } = form;
  const isMonthly = useWatch({ control, name: "payPeriod" }) === "monthly";
  return (
    <FormSheet
      title="Pay period"
      icon="calendar-outline"
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <ChoiceField
        control={control}
        name="payPeriod"
        label="People are paid"
        options={PERIOD_OPTIONS}
      />
      <DateField
        control={control}
        name="payPeriodStart"
        label={
          isMonthly
            ? "First day of any work week"
            : "First day of any pay period"
        }
        hint="Weeks begin on this weekday. Approved periods keep their dates."
      />
    </FormSheet>
  );
}
