import { canApplyInvoiceAction } from "@townkeep/domain/invoicing.js";

import { useAction, useLocalAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { useRuntime } from "../../services/RuntimeContext";
import { renderInvoiceHtml } from "../../utils/invoiceHtml";
import Button from "../ui/Button";
import Row from "../ui/Row";

function describeActions({ number, billTo }, totalText) {
  return {
    issue: {
      button: { label: "Issue" },
      confirmation: {
        title: `Issue invoice #${number}?`,
        message: `It bills ${billTo} for ${totalText}. Once issued, it cannot be edited.`,
        confirmLabel: "Issue invoice",
      },
    },
    pay: {
      button: { label: "Mark paid", variant: "success" },
      confirmation: {
        title: `Mark invoice #${number} paid?`,
        message: `This records that ${billTo} has paid ${totalText} in full. It cannot be undone.`,
        confirmLabel: "Mark paid",
      },
    },
    void: {
      button: { label: "Void", variant: "dangerTinted" },
      confirmation: {
        title: `Void invoice #${number}?`,
        message:
          "It keeps its number, and its work orders can be invoiced again. This cannot be undone.",
        confirmLabel: "Void invoice",
        isDestructive: true,
      },
    },
  };
}

function StatusButton({ invoice, actionName }) {
  const { api, queryClient, feedback } = useRuntime();
  const totalText = useFormat().formatMoney(invoice.total);
  const { button, confirmation } = describeActions(invoice, totalText)[
    actionName
  ];
  const { run, isRunning } = useAction(async () => {
    if (!(await feedback.confirm(confirmation))) return;
    queryClient.setQueryData(
      ["getInvoice", invoice.id],
      await api.applyInvoiceAction(invoice.id, actionName, {
        expectedUpdatedAt: invoice.updatedAt,
      }),
    );
  });
  if (!canApplyInvoiceAction(invoice, actionName)) return null;
  return <Button {...button} grow isBusy={isRunning} onPress={run} />;
}

/** Share, and the changes of status that `invoice` allows. */
export default function InvoiceActions({ invoice }) {
  const { services } = useRuntime();
  const sharePdf = useLocalAction(() =>
    services.documents.sharePdf({
      html: renderInvoiceHtml(invoice),
      fileName: `invoice-${invoice.number}.pdf`,
    }),
  );

  return (
    <Row wrap>
      <StatusButton invoice={invoice} actionName="issue" />
      <StatusButton invoice={invoice} actionName="pay" />
      <Button
        label="Share PDF"

        variant="tinted"
        grow
        isBusy={sharePdf.isRunning}
        onPress={sharePdf.run}
      />
      <StatusButton invoice={invoice} actionName="void" />
    </Row>
  );
}
