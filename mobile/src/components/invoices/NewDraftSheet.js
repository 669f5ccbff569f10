import { createInvoiceSchema } from "@townkeep/domain/schemas/invoices.js";

import { useRecordForm } from "../../hooks/forms/useRecordForm";
import { useRuntime } from "../../services/RuntimeContext";
import FormSheet from "../form/FormSheet";
import BillingPartyFields from "./BillingPartyFields";
import UnavailableOrdersBanner from "./UnavailableOrdersBanner";

const billingPartySchema = createInvoiceSchema.pick({
  billTo: true,
  billToAddress: true,
});

export default function NewDraftSheet({ selection, onCreated, onClose }) {
  const { api } = useRuntime();
  // After a lost reply, this very draft has made every order unavailable, and the retry must find it.
  const workOrderIds =
    selection.ids.length > 0 ? selection.ids : selection.tickedIds;
  const form = useRecordForm({
    schema: billingPartySchema,
    defaultValues: { billTo: "", billToAddress: "" },
    create: (party) => api.createInvoice({ ...party, workOrderIds }),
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
      <UnavailableOrdersBanner workOrders={selection.unavailableOrders} />
      <BillingPartyFields form={form} />
    </FormSheet>
  );
}
