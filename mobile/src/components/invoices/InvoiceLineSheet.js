import { useState } from "react";
import { invoiceLineFormSchema } from "@townkeep/domain/schemas/invoices.js";

import { useRecordForm } from "../../hooks/useRecordForm";
import { useServices } from "../../services/RuntimeContext";
import ChoiceField from "../form/ChoiceField";
import FieldRow from "../form/FieldRow";
import FormSheet from "../form/FormSheet";
import TextField from "../form/TextField";
import Banner from "../ui/Banner";
import Button from "../ui/Button";

const KIND_OPTIONS = [
  { value: "charge", label: "Charge", icon: "add-circle-outline" },
  { value: "discount", label: "Discount", icon: "remove-circle-outline" },
];

function toPriceValues(unitPrice) {
  return {
    kind: unitPrice < 0 ? "discount" : "charge",
    unitPrice: Math.abs(unitPrice),
  };
}

function useLineForm({ line, writes, wasRemoved, onClose }) {
  const [replacementId] = useState(useServices().createId);
  const form = useRecordForm({
    schema: invoiceLineFormSchema,
    record: line,
    defaultValues: line
      ? { ...line, ...toPriceValues(line.unitPrice) }
      : { kind: "charge", desc: "", qty: 1, unitPrice: "" },
    create: writes.createLine,
    patch: (id, changes) =>
      wasRemoved
        ? writes.createLine({ ...line, ...changes, id: replacementId })
        : writes.patchLine(id, changes),
    onSaved: onClose,
  });
  // A price that is chosen in a conflict is signed, and the form holds the sign as `kind`.
  const resolve = (values) =>
    form.conflict.resolve(
      "unitPrice" in values
        ? { ...values, ...toPriceValues(values.unitPrice) }
        : values,
    );
  return { ...form, conflict: form.conflict && { ...form.conflict, resolve } };
}

/** Edits `line`, or adds one when it is undefined. `writes` is from useDraftWrites. */
export default function InvoiceLineSheet({
  line,
  writes,
  wasRemoved,
  onRemove,
  onClose,
}) {
  const form = useLineForm({ line, writes, wasRemoved, onClose });
  const { control } = form;

  return (
    <FormSheet
      title={line ? "Edit line" : "Add a line"}
      icon="list"
      form={form}
      submitLabel="Save line"
      onClose={onClose}
    >
      {wasRemoved && (
        <Banner
          tone="amber"
          message="Someone else has removed this line. Saving puts it back."
        />
      )}
      <ChoiceField
        control={control}
        name="kind"
        label="Kind"
        options={KIND_OPTIONS}
      />
      <TextField
        control={control}
        name="desc"
        label="Description"
        kind="multiline"
      />
      <FieldRow minWidth={130}>
        <TextField
          control={control}
          name="qty"
          label="Quantity"
          kind="decimal"
        />
        <TextField
          control={control}
          name="unitPrice"
          label="Unit price"
          kind="decimal"
          onSubmitEditing={form.submit}
        />
      </FieldRow>
      {line && !wasRemoved && (
        <Button
          label="Remove line"
          icon="trash-outline"
          variant="dangerTinted"
          onPress={onRemove}
        />
      )}
    </FormSheet>
  );
}
