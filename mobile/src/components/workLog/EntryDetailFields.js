import { formatNumber } from "@townkeep/domain/format.js";
import { MAX_LONG_TEXT_LENGTH } from "@townkeep/domain/limits.js";

import CheckboxField from "../form/CheckboxField";
import TextField from "../form/TextField";
import MaterialsField from "./MaterialsField";

/** The fields that a new log entry and a correction share. */
export default function EntryDetailFields({ form, overtimeMultiplier }) {
  return (
    <>
      <CheckboxField
        control={form.control}
        name="overtime"
        label="Overtime"
        hint={`Costed at ${formatNumber(overtimeMultiplier)} times the hourly rate`}
      />
      <TextField
        control={form.control}
        name="notes"
        label="Notes"
        kind="multiline"
        placeholder="What was done?"
        characterLimit={MAX_LONG_TEXT_LENGTH}
      />
      <MaterialsField form={form} />
    </>
  );
}
