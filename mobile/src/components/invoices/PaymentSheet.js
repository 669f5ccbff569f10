import { useRef } from "react";
import { createPaymentFormSchema } from "@townkeep/domain/schemas/payments.js";

import { useCreateOnceForm } from "../../hooks/forms/useCreateOnceForm";
import { useFormat } from "../../hooks/useFormat";
import { useRuntime } from "../../services/RuntimeContext";
import { describePayments } from "../../utils/finance/invoiceFacts";
import DateField from "../form/DateField";
import FieldRow from "../form/FieldRow";
import FormSheet from "../form/FormSheet";
import TextField from "../form/TextField";

export default function PaymentSheet({ invoice, onClose }) {
  const { api, queryClient } = useRuntime();
  const format = useFormat();
  const queryKey = ["getInvoice", invoice.id];
  // The balance that the user has seen. It stops two people from recording the same check.
  const seenBalanceRef = useRef(invoice.balance);

  async function createPayment(payment) {
    try {
      const savedInvoice = await api.createPayment(invoice.id, {
        ...payment,
        expected: { balance: seenBalanceRef.current },
      });
      queryClient.setQueryData(queryKey, savedInvoice);
      return (
        savedInvoice.payments.find(({ id }) => id === payment.id) ?? payment
      );
    } catch (error) {
      if (error.code !== "stale") throw error;
      const currentInvoice = await api.getInvoice(invoice.id);
      queryClient.setQueryData(queryKey, currentInvoice);
      seenBalanceRef.current = currentInvoice.balance;
      throw new Error(
        `Not saved yet. Someone else changed the balance, and the invoice now has ${describePayments(currentInvoice, format)}. Save again if yours is another payment.`,
        { cause: error },
      );
    }
  }

  const form = useCreateOnceForm({
    schema: createPaymentFormSchema(format.getToday()),
    defaultValues: { amount: "", date: format.getToday(), reference: "" },
    create: createPayment,
    onSaved: onClose,
  });
  const { control } = form;

  return (
    <FormSheet
      title="Record a payment"
      icon="cash-outline"
      form={form}
      submitLabel="Save payment"
      onClose={onClose}
    >
      <FieldRow minWidth={150}>
        <TextField
          control={control}
          name="amount"
          label={`Amount (${invoice.issuer.currency})`}
          kind="decimal"
          hint={`${format.formatMoney(invoice.balance)} is owed`}
        />
        <DateField control={control} name="date" label="Received on" />
      </FieldRow>
      <TextField
        control={control}
        name="reference"
        label="Reference"
        placeholder="Check or transfer number"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
