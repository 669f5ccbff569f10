import { patchInvoiceSchema } from "@townkeep/domain/schemas/invoices.js";
import pick from "lodash/pick";

import DateField from "../../components/form/DateField";
import FieldRow from "../../components/form/FieldRow";
import TextField from "../../components/form/TextField";
import BillingPartyFields from "../../components/invoices/BillingPartyFields";
import FormScreen from "../../components/layout/FormScreen";
import RecordLoader from "../../components/layout/RecordLoader";
import { useRecordForm } from "../../hooks/forms/useRecordForm";
import { useRuntime } from "../../services/RuntimeContext";
import { DEFAULT_DUE_TEXT } from "../../utils/finance/invoiceFacts";

const TITLE = "Edit invoice details";
const FIELD_NAMES = [
  "billTo",
  "billToAddress",
  "reference",
  "dueDate",
  "taxRatePct",
  "note",
];

function InvoiceForm({ invoice, navigation }) {
  const { api } = useRuntime();
  const form = useRecordForm({
    schema: patchInvoiceSchema,
    record: invoice,
    defaultValues: pick(invoice, FIELD_NAMES),
    patch: api.patchInvoice,
    onSaved: ({ id }) => navigation.popTo("InvoiceDetail", { id }),
  });
  const { control } = form;
  return (
    <FormScreen title={TITLE} form={form}>
      <BillingPartyFields form={form} />
      <TextField
        control={control}
        name="reference"
        label="Reference"
        placeholder="Claim or purchase order number"
      />
      <FieldRow>
        <DateField
          control={control}
          name="dueDate"
          label="Due date"
          hint={`If empty, ${DEFAULT_DUE_TEXT}`}
          isClearable
        />
        <TextField
          control={control}
          name="taxRatePct"
          label="Tax rate (%)"
          kind="decimal"
          hint="For this invoice only"
        />
      </FieldRow>
      <TextField
        control={control}
        name="note"
        label="Note"
        kind="multiline"
        hint="Printed below the total"
      />
    </FormScreen>
  );
}

export default function InvoiceEditorScreen({ navigation, route }) {
  return (
    <RecordLoader methodName="getInvoice" id={route.params.id} title={TITLE}>
      {(invoice) => <InvoiceForm invoice={invoice} navigation={navigation} />}
    </RecordLoader>
  );
}
