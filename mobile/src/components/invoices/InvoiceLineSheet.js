import { invoiceLineFormSchema } from "@townkeep/domain/schemas/invoices.js";

import { useInvoiceLineForm } from "../../hooks/useInvoiceLineForm";
import ChoiceField from "../form/ChoiceField";
import FieldRow from "../form/FieldRow";
import TextField from "../form/TextField";
import LineSheetFrame from "./LineSheetFrame";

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

function usePricedLineForm(sheetProps) {
  const { line } = sheetProps;
  const form = useInvoiceLineForm(sheetProps, {
    schema: invoiceLineFormSchema,
    defaultValues: line
      ? { ...line, ...toPriceValues(line.unitPrice) }
      : { kind: "charge", desc: "", qty: 1, unitPrice: "" },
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
export default function InvoiceLineSheet({ writes, ...frameProps }) {
  const form = usePricedLineForm({ writes, ...frameProps });
  const { control } = form;

  return (
    <LineSheetFrame
      {...frameProps}
      title={frameProps.line ? "Edit line" : "Add a line"}
      form={form}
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
    </LineSheetFrame>
  );
}
