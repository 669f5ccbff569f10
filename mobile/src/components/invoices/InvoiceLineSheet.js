import { invoiceLineFormSchema } from "@townkeep/domain/schemas/invoices.js";

import { useSchemaForm } from "../../hooks/useSchemaForm";
import ChoiceField from "../form/ChoiceField";
import FieldRow from "../form/FieldRow";
import FormSheet from "../form/FormSheet";
import TextField from "../form/TextField";
import Button from "../ui/Button";

const KIND_OPTIONS = [
  { value: "charge", label: "Charge", icon: "add-circle-outline" },
  { value: "discount", label: "Discount", icon: "remove-circle-outline" },
];

function toFormValues(line) {
  if (!line) return { kind: "charge", desc: "", qty: 1, unitPrice: "" };
  return {
    ...line,
    kind: line.unitPrice < 0 ? "discount" : "charge",
    unitPrice: Math.abs(line.unitPrice),
  };
}

/** Edits `line`, or adds one when it is undefined. */
export default function InvoiceLineSheet({ line, onSave, onRemove, onClose }) {
  const form = useSchemaForm({
    schema: invoiceLineFormSchema,
    defaultValues: toFormValues(line),
    // The server's field errors name the whole invoice's `lines`, which is no field of this form.
    save: (values) =>
      onSave(values).catch((error) => {
        throw new Error(error.message);
      }),
    onSaved: onClose,
  });
  const { control } = form;

  return (
    <FormSheet
      title={line ? "Edit line" : "Add a line"}
      icon="list"
      form={form}
      submitLabel="Save line"
      onClose={onClose}
    >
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
      {line && (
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
