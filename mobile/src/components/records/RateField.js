import { formatCount } from "@townkeep/domain/format.js";

import { useSession } from "../../hooks/useSession";
import CheckboxField from "../form/CheckboxField";
import TextField from "../form/TextField";

/** Edits `hourlyRate`. It offers to price the `record`'s work that was logged without one. */
export default function RateField({ control, record, isReadOnly = false }) {
  const { currency } = useSession().organization;
  const hasUnpricedWork = record?.unpricedWorkCount > 0;
  return (
    <>
      <TextField
        control={control}
        name="hourlyRate"
        label={`Hourly rate (${currency})`}
        kind="decimal"
        icon="cash-outline"
        readOnly={isReadOnly}
        hint={
          isReadOnly
            ? "An administrator sets rates."
            : record && "Time that is already logged keeps the rate it had."
        }
      />
      {hasUnpricedWork && !isReadOnly && (
        <CheckboxField
          control={control}
          name="priceEarlierWork"
          label="Price earlier work at this rate"
          hint={`${formatCount(record.unpricedWorkCount, "entry was", "entries were")} logged without a rate. Draft invoices follow; issued ones do not change.`}
        />
      )}
    </>
  );
}
