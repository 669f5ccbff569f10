import { addDays } from "@townkeep/domain/calendar.js";
import { createInvoiceSchema } from "@townkeep/domain/schemas/invoices.js";

import { useFormat } from "../../hooks/useFormat";
import { useRecordForm } from "../../hooks/useRecordForm";
import { useRuntime } from "../../services/RuntimeContext";
import FormSheet from "../form/FormSheet";
import BillingPartyFields from "./BillingPartyFields";

const DEFAULT_PAYMENT_TERM_DAYS = 30;

const billingPartySchema = createInvoiceSchema.pick({
  billTo: true,
  billToAddress: true,
});

export default function NewDraftSheet({ workOrderIds, onCreated, onClose }) {
  const { api } = useRuntime();
  const dueDate = addDays(useFormat().getToday(), DEFAULT_PAYMENT_TERM_DAYS);
  const form = useRecordForm({
    schema: billingPartySchema,
    defaultValues: { billTo: "", billToAddress: "" },
    create: (party) => api.createInvoice({ ...party, workOrderIds, dueDate }),
    patch: api.patchInvoice,
    onSaved(invoice) {
      onClose();
      onCreated(invoice);
    },
  });
  return (
    <FormSheet
      title="Who is billed?"
      icon="receipt"
      form={form}
      submitLabel="Create draft"
      onClose={onClose}
    >
      <BillingPartyFields form={form} />
    </FormSheet>
  );
}
