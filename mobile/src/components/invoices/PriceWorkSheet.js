import { formatNumber } from "@townkeep/domain/format.js";
import { priceWorkFormSchema } from "@townkeep/domain/schemas/invoices.js";

import { useRecordForm } from "../../hooks/forms/useRecordForm";
import { useSession } from "../../hooks/useSession";
import { useRuntime } from "../../services/RuntimeContext";
import FormSheet from "../form/FormSheet";
import TextField from "../form/TextField";

const PATCH_METHOD_NAMES = {
  member: "patchMember",
  equipment: "patchEquipment",
};

/** Sets the rate of `owner`, an item of `unpricedWork`, and prices their earlier work at it. */
export default function PriceWorkSheet({ owner, onClose }) {
  const { api } = useRuntime();
  const { currency } = useSession().organization;
  const form = useRecordForm({
    schema: priceWorkFormSchema,
    record: owner,
    defaultValues: { hourlyRate: owner.hourlyRate || "" },
    patch: (id, changes) =>
      api[PATCH_METHOD_NAMES[owner.recordType]](id, {
        ...changes,
        priceEarlierWork: true,
      }),
    onSaved: onClose,
  });
  return (
    <FormSheet
      title={`Rate for ${owner.name}`}
      icon="cash"
      form={form}
      submitLabel="Price the work"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="hourlyRate"
        label={`Hourly rate (${currency})`}
        kind="decimal"
        hint={`Applies from now on, and to all work that was logged without a rate, ${formatNumber(owner.hours)} h of it here. Issued invoices do not change.`}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
