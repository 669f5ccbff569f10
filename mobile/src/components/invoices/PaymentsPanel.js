import { formatCalendarDate } from "@townkeep/domain/format.js";

import { useAction } from "../../hooks/useAction";
import { useFeatureUsage } from "../../hooks/useFeatureUsage";
import { useFormat } from "../../hooks/useFormat";
import { useRuntime } from "../../services/RuntimeContext";
import { describePayment } from "../../utils/finance/invoiceFacts";
import { joinFacts } from "../../utils/text";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import ListRow from "../ui/ListRow";
import Panel from "../ui/Panel";
import Typography from "../ui/Typography";

export default function PaymentsPanel({ invoice, onAdd }) {
  const { api, queryClient, feedback } = useRuntime();
  const format = useFormat();
  const usage = useFeatureUsage();
  const { id, status, payments } = invoice;

  const removePayment = useAction(async (payment) => {
    const outcome =
      status === "void" ? "leaves this void invoice" : "will be owed again";
    const isConfirmed = await feedback.confirm({
      title: "Remove this payment?",
      message: `The ${describePayment(payment, format)} ${outcome}.`,
      confirmLabel: "Remove payment",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    queryClient.setQueryData(
      ["getInvoice", id],
      await api.deletePayment(id, payment.id),
    );
  });
  const offersFirstPayment = status === "issued" && usage.partPayments;
  if (payments.length === 0 && !offersFirstPayment) return null;

  const addButton = status === "issued" && (
    <Button label="Add payment" icon="add" variant="tinted" onPress={onAdd} />
  );
  return (
    <Panel title="Payments" action={addButton}>
      {payments.length === 0 && (
        <Typography variant="secondary">Nothing has been paid yet.</Typography>
      )}
      {payments.map((payment) => (
        <ListRow
          key={payment.id}
          icon="cash-outline"
          tone="green"
          title={format.formatMoney(payment.amount)}
          subtitle={joinFacts(
            formatCalendarDate(payment.date),
            payment.reference,
          )}
          trailing={
            <IconButton
              icon="trash-outline"
              label={`Remove the ${describePayment(payment, format)}`}
              onPress={() => removePayment.run(payment)}
            />
          }
        />
      ))}
    </Panel>
  );
}
