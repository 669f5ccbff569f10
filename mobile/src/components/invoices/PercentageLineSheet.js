import { percentageLineFormSchema } from "@townkeep/domain/schemas/invoices.js";

import { useInvoiceLineForm } from "../../hooks/useInvoiceLineForm";
import ChoiceField from "../form/ChoiceField";
import TextField from "../form/TextField";
import LineSheetFrame from "./LineSheetFrame";

const BASE_OPTIONS = [
  { value: "subtotal", label: "Subtotal", icon: "receipt-outline" },
  { value: "labor", label: "Labor", icon: "people-outline" },
];

/** Takes the props of InvoiceLineSheet. */
export default function PercentageLineSheet({ writes, ...frameProps }) {
  const { line } = frameProps;
  const form = useInvoiceLineForm(
    { writes, ...frameProps },
    {
      schema: percentageLineFormSchema,
      defaultValues: line ?? { desc: "", percent: "", percentOf: "subtotal" },
    },
  );
  const { control } = form;

  return (
    <LineSheetFrame
      {...frameProps}
      title={line ? "Edit percentage" : "Add a percentage"}
      form={form}
    >
      <TextField
        control={control}
        name="desc"
        label="Description"
        placeholder="Overhead, benefits…"
      />
      <ChoiceField
        control={control}
        name="percentOf"
        label="Worked out on"
        options={BASE_OPTIONS}
      />
      <TextField
        control={control}
        name="percent"
        label="Percent"
        kind="decimal"
        hint="The amount follows every change to this draft."
        onSubmitEditing={form.submit}
      />
    </LineSheetFrame>
  );
}
