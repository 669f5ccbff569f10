import { useMemo } from "react";
import { INVOICE_STATUS_LABELS } from "@townkeep/domain/enums.js";
import { formatCalendarDate, formatNumber } from "@townkeep/domain/format.js";

import ConnectionBanner from "../../components/invoices/ConnectionBanner";
import InvoiceCard from "../../components/invoices/InvoiceCard";
import InvoiceStatusTag from "../../components/invoices/InvoiceStatusTag";
import ListScreen, { getListQuery } from "../../components/layout/ListScreen";
import Row from "../../components/ui/Row";
import StatTile from "../../components/ui/StatTile";
import { useApiQuery } from "../../hooks/useApiQuery";
import { useFormat } from "../../hooks/useFormat";
import { useTransferActions } from "../../hooks/useTransferActions";
import { formatLateness } from "../../utils/finance/invoiceFacts";
import { toOptions } from "../../utils/text";

const STATUS_FILTER = {
  paramName: "status",
  label: "Status",
  options: [
    { value: undefined, label: "All" },
    { value: "overdue", label: "Overdue", query: { overdue: true } },
    ...toOptions(INVOICE_STATUS_LABELS),
  ],
};

const SUMMARY_TILES = [
  { field: "outstanding", status: "issued", tone: "blue" },
  { field: "overdue", status: "overdue", tone: "red" },
];

function buildColumns({ formatMoney }) {
  return [
    { title: "No.", width: 72, render: ({ number }) => `#${number}` },
    {
      title: "Bill to",
      flex: 2,
      isPrimary: true,
      render: ({ billTo }) => billTo,
    },
    {
      title: "Reference",
      isOptional: true,
      render: ({ reference }) => reference,
    },
    {
      title: "Due",
      width: 100,
      render: (invoice) =>
        formatLateness(invoice) ||
        (invoice.dueDate && formatCalendarDate(invoice.dueDate)),
    },
    {
      title: "Status",
      width: 90,
      render: (invoice) => <InvoiceStatusTag invoice={invoice} />,
    },
    {
      title: "Total",
      width: 104,
      isNumeric: true,
      render: ({ total }) => formatMoney(total),
    },
    {
      title: "Balance",
      width: 104,
      isNumeric: true,
      isPrimary: true,
      render: ({ status, balance }) =>
        status === "issued" ? formatMoney(balance) : null,
    },
  ];
}

function InvoiceTotals({ summary, onSelectStatus }) {
  const { formatMoney } = useFormat();
  return (
    <Row wrap align="stretch">
      {SUMMARY_TILES.map(({ field, status, tone }) => (
        <StatTile
          key={field}
          value={formatMoney(summary[field].total)}
          label={`${formatNumber(summary[field].count)} ${field}`}
          tone={tone}
          onPress={() => onSelectStatus(status)}
        />
      ))}
    </Row>
  );
}

export default function InvoicesScreen({ navigation, route }) {
  const format = useFormat();
  const columns = useMemo(() => buildColumns(format), [format]);
  const summary = useApiQuery("getInvoiceSummary").data;
  const { exportAction } = useTransferActions(
    "invoices",
    getListQuery(STATUS_FILTER, route.params),
  );
  const banner = (
    <>
      <ConnectionBanner />
      {summary && (
        <InvoiceTotals
          summary={summary}
          onSelectStatus={(status) =>
            navigation.setParams({ status, q: undefined })
          }
        />
      )}
    </>
  );
  return (
    <ListScreen
      title="Invoices"
      isTopLevel
      methodName="listInvoices"
      addLabel="New invoice"
      addScreenName="NewInvoice"
      recordScreenName="InvoiceDetail"
      filter={STATUS_FILTER}
      actions={[exportAction]}
      columns={columns}
      CardComponent={InvoiceCard}
      banner={banner}
      emptyProps={{
        icon: "receipt-outline",
        title: "No invoices yet",
        message:
          "Bill an insurer, a utility or a neighboring town for completed work.",
      }}
    />
  );
}
