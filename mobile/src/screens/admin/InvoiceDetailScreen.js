import { useState } from "react";

import RecordComments from "../../components/comments/RecordComments";
import BackingSheetPanel, {
  ADD_BACKING_SHEET_LABEL,
} from "../../components/invoices/BackingSheetPanel";
import ConnectionBanner from "../../components/invoices/ConnectionBanner";
import DraftWarnings from "../../components/invoices/DraftWarnings";
import InvoiceActions from "../../components/invoices/InvoiceActions";
import InvoiceLinesPanel from "../../components/invoices/InvoiceLinesPanel";
import InvoiceOrdersPanel from "../../components/invoices/InvoiceOrdersPanel";
import InvoiceStatusTag from "../../components/invoices/InvoiceStatusTag";
import PaymentSheet from "../../components/invoices/PaymentSheet";
import PaymentsPanel from "../../components/invoices/PaymentsPanel";
import PercentageLineSheet from "../../components/invoices/PercentageLineSheet";
import Columns from "../../components/layout/Columns";
import LoadingScreen from "../../components/layout/LoadingScreen";
import ScrollScreen from "../../components/layout/ScrollScreen";
import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import FactRow from "../../components/ui/FactRow";
import FigureHero from "../../components/ui/FigureHero";
import Panel from "../../components/ui/Panel";
import Row from "../../components/ui/Row";
import Typography from "../../components/ui/Typography";
import { useDraftWrites } from "../../hooks/forms/useDraftWrites";
import { useAction } from "../../hooks/useAction";
import { useApiQuery } from "../../hooks/useApiQuery";
import { useFeatureUsage } from "../../hooks/useFeatureUsage";
import { useFirstCommentAction } from "../../hooks/useFirstCommentAction";
import { useFormat } from "../../hooks/useFormat";
import { useIsWide } from "../../hooks/useIsWide";
import {
  formatLateness,
  getTaxLabel,
  listInvoiceFacts,
} from "../../utils/finance/invoiceFacts";
import { joinFacts } from "../../utils/text";

function TotalsCard({ invoice }) {
  const { formatMoney } = useFormat();
  return (
    <FigureHero
      label="Invoice total"
      value={formatMoney(invoice.total)}
      note={
        invoice.status === "issued" &&
        joinFacts(
          `${formatMoney(invoice.balance)} still owed`,
          formatLateness(invoice),
        )
      }
      parts={[
        { label: "Subtotal", value: formatMoney(invoice.subtotal) },
        { label: getTaxLabel(invoice), value: formatMoney(invoice.tax) },
      ]}
    />
  );
}

function DetailsPanel({ invoice, onEdit }) {
  const { formatDate } = useFormat();
  const editButton = onEdit && (
    <Button
      label="Edit details"
      icon="pencil"
      variant="tinted"
      onPress={onEdit}
    />
  );
  return (
    <Panel title="Details" action={editButton}>
      <FactRow
        label="Created on"
        icon="create-outline"
        value={formatDate(invoice.createdAt)}
      />
      {listInvoiceFacts(invoice).map((fact) => (
        <FactRow key={fact.label} {...fact} />
      ))}
      {invoice.note ? (
        <FactRow
          label="Note"
          icon="document-text-outline"
          value={invoice.note}
        />
      ) : null}
    </Panel>
  );
}

/** What `invoice` could take, of the features that the organization has not used yet. */
function useMoreActions({ id, status }, onOpenSheet) {
  const usage = useFeatureUsage();
  const patchDraft = useAction(useDraftWrites(id).patchDraft);
  const firstCommentAction = useFirstCommentAction({ invoiceId: id });
  return [
    status === "issued" &&
      !usage.partPayments && {
        label: "Add payment",
        hint: "Part of the total, or with its date and reference",
        icon: "cash-outline",
        onPress: () => onOpenSheet("payment"),
      },
    status === "draft" &&
      !usage.percentageLines && {
        label: "Add a percentage",
        hint: "Overhead on the subtotal, or benefits on labor",
        icon: "calculator-outline",
        onPress: () => onOpenSheet("percentage"),
      },
    status === "draft" &&
      !usage.backingSheets && {
        label: ADD_BACKING_SHEET_LABEL,
        hint: "The hours, rates and photos behind the lines",
        icon: "document-attach-outline",
        onPress: () => patchDraft.run({ hasBackingSheet: true }),
      },
    firstCommentAction,
  ];
}

export default function InvoiceDetailScreen({ navigation, route }) {
  const { id } = route.params;
  const isWide = useIsWide();
  const query = useApiQuery("getInvoice", id);
  const invoice = query.data;
  const writes = useDraftWrites(id);
  const [openSheet, setOpenSheet] = useState(null);
  const moreActions = useMoreActions(invoice ?? { id }, setOpenSheet);
  if (!invoice) return <LoadingScreen title="Invoice" query={query} />;

  const isDraft = invoice.status === "draft";
  const handleClose = () => setOpenSheet(null);

  const main = (
    <>
      <Card role="region" aria-label="Summary">
        <Row spread>
          <Typography variant="overline">Bill to</Typography>
          <InvoiceStatusTag invoice={invoice} />
        </Row>
        <Typography variant="figure" level={2} selectable>
          {invoice.billTo}
        </Typography>
        {invoice.billToAddress ? (
          <Typography color="textSecondary" selectable>
            {invoice.billToAddress}
          </Typography>
        ) : null}
        <InvoiceActions invoice={invoice} />
      </Card>
      {!isWide && <TotalsCard invoice={invoice} />}
      <PaymentsPanel invoice={invoice} onAdd={() => setOpenSheet("payment")} />
      <InvoiceLinesPanel invoice={invoice} />
      <BackingSheetPanel invoice={invoice} />
      <RecordComments filter={{ invoiceId: id }} />
    </>
  );
  const side = (
    <>
      {isWide && <TotalsCard invoice={invoice} />}
      <DetailsPanel
        invoice={invoice}
        onEdit={
          isDraft ? () => navigation.navigate("EditInvoice", { id }) : undefined
        }
      />
      <InvoiceOrdersPanel invoice={invoice} />
    </>
  );
  return (
    <ScrollScreen
      title={`Invoice #${invoice.number}`}
      moreActions={moreActions}
    >
      <ConnectionBanner />
      {isDraft && <DraftWarnings invoice={invoice} />}
      <Columns main={main} side={side} />
      {openSheet === "payment" && (
        <PaymentSheet invoice={invoice} onClose={handleClose} />
      )}
      {openSheet === "percentage" && (
        <PercentageLineSheet writes={writes} onClose={handleClose} />
      )}
    </ScrollScreen>
  );
}
