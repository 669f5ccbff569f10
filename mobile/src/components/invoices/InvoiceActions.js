import { canApplyInvoiceAction } from "@townkeep/domain/invoicing.js";
import { describeUnpricedWork } from "@townkeep/domain/unpricedWork.js";

import { loadInvoiceDocument } from "../../documents/invoice";
import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { usePrintAction } from "../../hooks/usePrintAction";
import { useRuntime } from "../../services/RuntimeContext";
import {
  describePayments,
  formatDueDate,
  listDraftWarnings,
} from "../../utils/finance/invoiceFacts";
import Button from "../ui/Button";
import Row from "../ui/Row";

function describeIssue(invoice, format) {
  const { number, billTo, total, unpricedWork } = invoice;
  const hasUnpricedWork = unpricedWork.length > 0;
  const paragraphs = [
    hasUnpricedWork && describeUnpricedWork(unpricedWork),
    ...listDraftWarnings(invoice, format).map(({ message }) => message),
    `It bills ${billTo} for ${format.formatMoney(total)}, due ${formatDueDate(invoice)}. Once issued, it cannot be edited.`,
  ];
  return {
    title: `Issue invoice #${number}?`,
    message: paragraphs.filter(Boolean).join("\n\n"),
    confirmLabel: hasUnpricedWork ? "Issue without pricing" : "Issue invoice",
  };
}

function describeVoid(invoice, format) {
  const paragraphs = [
    invoice.payments.length > 0 &&
      `It has ${describePayments(invoice, format)}. Refund that money, or record it on the new invoice.`,
    "It keeps its number, and its work orders can be invoiced again. This cannot be undone.",
  ];
  return {
    title: `Void invoice #${invoice.number}?`,
    message: paragraphs.filter(Boolean).join("\n\n"),
    confirmLabel: "Void invoice",
    isDestructive: true,
  };
}

const ACTIONS = {
  issue: { button: { label: "Issue" }, describeConfirmation: describeIssue },
  pay: {
    button: { label: "Mark paid", variant: "success" },
    describeConfirmation: ({ number, billTo, balance }, format) => ({
      title: `Mark invoice #${number} paid?`,
      message: `This records that ${billTo} paid the balance of ${format.formatMoney(balance)} today.`,
      confirmLabel: "Mark paid",
    }),
  },
  void: {
    button: { label: "Void", variant: "dangerTinted" },
    describeConfirmation: describeVoid,
  },
};

function StatusButton({ invoice, actionName }) {
  const { api, queryClient, feedback } = useRuntime();
  const format = useFormat();
  const { button, describeConfirmation } = ACTIONS[actionName];
  const { run, isRunning } = useAction(async () => {
    if (!(await feedback.confirm(describeConfirmation(invoice, format))))
      return;
    queryClient.setQueryData(
      ["getInvoice", invoice.id],
      await api.applyInvoiceAction(invoice.id, actionName, {
        expected: { updatedAt: invoice.updatedAt, total: invoice.total },
        allowUnpriced: invoice.unpricedWork.length > 0,
      }),
    );
  });
  if (!canApplyInvoiceAction(invoice, actionName)) return null;
  return <Button {...button} grow isBusy={isRunning} onPress={run} />;
}

/** Share, and the changes of status that `invoice` allows. */
export default function InvoiceActions({ invoice }) {
  const runtime = useRuntime();

  // The cached invoice may lack someone else's payment, edit or void.
  async function loadDocument() {
    const currentInvoice = await runtime.api.getInvoice(invoice.id);
    runtime.queryClient.setQueryData(
      ["getInvoice", invoice.id],
      currentInvoice,
    );
    return loadInvoiceDocument(runtime, currentInvoice);
  }
  const printAction = usePrintAction(loadDocument, { label: "Share PDF" });

  return (
    <Row wrap>
      <StatusButton invoice={invoice} actionName="issue" />
      <StatusButton invoice={invoice} actionName="pay" />
      <Button {...printAction} icon="share-outline" variant="tinted" grow />
      <StatusButton invoice={invoice} actionName="void" />
    </Row>
  );
}
