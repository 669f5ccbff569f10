import { ROLLING_RANGE_LABELS } from "@townkeep/domain/reporting.js";
import { dateRangeSchema } from "@townkeep/domain/schemas/reports.js";

import { useSchemaForm } from "../../hooks/forms/useSchemaForm";
import { toOptions } from "../../utils/text";
import DateField from "../form/DateField";
import FieldRow from "../form/FieldRow";
import FormSheet from "../form/FormSheet";
import ChipChoice from "../ui/ChipChoice";

const RANGE_OPTIONS = toOptions(ROLLING_RANGE_LABELS);
const NO_RANGE = { rollingRange: undefined, from: undefined, to: undefined };

/** Calls `onApply` with `rollingRange`, `from` and `to`, of which the unused are undefined. */
export default function DateRangeSheet({
  range: { rollingRange, from, to },
  onApply,
  onClose,
}) {
  function applyRange(range) {
    onClose();
    onApply({ ...NO_RANGE, ...range });
  }

  const form = useSchemaForm({
    schema: dateRangeSchema,
    defaultValues: { from, to },
    save: applyRange,
  });
  return (
    <FormSheet
      title="Choose dates"
      icon="calendar"
      form={form}
      submitLabel="Apply dates"
      onClose={onClose}
    >
      <ChipChoice
        label="Date range"
        options={RANGE_OPTIONS}
        value={rollingRange}
        onChange={(value) => applyRange({ rollingRange: value })}
      />
      <FieldRow minWidth={200}>
        <DateField control={form.control} name="from" label="First day" />
        <DateField control={form.control} name="to" label="Last day" />
      </FieldRow>
    </FormSheet>
  );
}
