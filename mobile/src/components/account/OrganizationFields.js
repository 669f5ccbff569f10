import once from "lodash/once";
import moment from "moment";

import FieldRow from "../form/FieldRow";
import PickerField from "../form/PickerField";
import TextField from "../form/TextField";

const listTimeZoneOptions = once(() =>
  moment.tz
    .names()
    .map((name) => ({ value: name, label: name.replaceAll("_", " ") })),
);

/** The fields that creating an organization and its settings share. */
export default function OrganizationFields({ control }) {
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Organization name"
        kind="name"
        icon="business-outline"
      />
      <FieldRow minWidth={120}>
        <TextField
          control={control}
          name="currency"
          label="Currency"
          kind="code"
          autoCapitalize="characters"
          hint="ISO code, such as USD"
        />
        <TextField
          control={control}
          name="taxRatePct"
          label="Tax rate (%)"
          kind="decimal"
          hint="For invoices"
        />
      </FieldRow>
      <PickerField
        control={control}
        name="timeZone"
        label="Time zone"
        icon="time-outline"
        options={listTimeZoneOptions()}
      />
    </>
  );
}
