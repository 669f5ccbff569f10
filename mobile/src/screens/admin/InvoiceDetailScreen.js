import RecordComments from "../../components/comments/RecordComments";
import BackingSheetPanel from "../../components/invoices/BackingSheetPanel";
import ConnectionBanner from "../../components/invoices/ConnectionBanner";
import DraftWarnings from "../../components/invoices/DraftWarnings";
import InvoiceActions from "../../components/invoices/InvoiceActions";
import InvoiceLinesPanel from "../../components/invoices/InvoiceLinesPanel";
import InvoiceOrdersPanel from "../../components/invoices/InvoiceOrdersPanel";
import InvoiceStatusTag from "../../components/invoices/InvoiceStatusTag";
import PaymentsPanel from "../../components/invoices/PaymentsPanel";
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
import { useApiQuery } from "../../hooks/useApiQuery";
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

export default function InvoiceDetailScreen({ navigation, route }) {
  const { id } = route.params;
  const isWide = useIsWide();
  const query = useApiQuery("getInvoice", id);
  const invoice = query.data;
  if (!invoice) return <LoadingScreen title="Invoice" query={query} />;

  const isDraft = invoice.status === "draft";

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
      <PaymentsPanel invoice={invoice} />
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
    <ScrollScreen title={`Invoice #${invoice.number}`}>
      <ConnectionBanner />
      {isDraft && <DraftWarnings invoice={invoice} />}
      <Columns main={main} side={side} />
    </ScrollScreen>
  );
}
