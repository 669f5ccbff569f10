import { useMemo } from "react";
import { INVOICE_STATUS_LABELS } from "@townkeep/domain/enums.js";
import { formatCalendarDate, formatNumber } from "@townkeep/domain/format.js";

import ConnectionBanner from "../../components/invoices/ConnectionBanner";
import InvoiceCard from "../../components/invoices/InvoiceCard";
import InvoiceStatusTag from "../../components/invoices/InvoiceStatusTag";
import EmptyList from "../../components/layout/EmptyList";
import ListToolbar from "../../components/layout/ListToolbar";
import RecordList from "../../components/layout/RecordList";
import Screen from "../../components/layout/Screen";
import ChipChoice from "../../components/ui/ChipChoice";
import Row from "../../components/ui/Row";
import StatTile from "../../components/ui/StatTile";
import { useApiQuery, usePagedQuery } from "../../hooks/useApiQuery";
import { useFormat } from "../../hooks/useFormat";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import { useTransferActions } from "../../hooks/useTransferActions";
import { formatLateness } from "../../utils/finance/invoiceFacts";
import { toOptions } from "../../utils/text";

const STATUS_OPTIONS = [
  { value: undefined, label: "All" },
  { value: "overdue", label: "Overdue" },
  ...toOptions(INVOICE_STATUS_LABELS),
];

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

export default function InvoicesScreen({ navigation, route }) {
  const params = route.params ?? {};
  const { q, status } = params;
  const format = useFormat();
  const columns = useMemo(() => buildColumns(format), [format]);
  const summary = useApiQuery("getInvoiceSummary").data;
  const filters = status === "overdue" ? { q, overdue: true } : { q, status };
  const list = usePagedQuery("listInvoices", filters);
  const { exportAction } = useTransferActions("invoices", filters);
  const addAction = {
    label: "New invoice",
    onPress: () => navigation.navigate("NewInvoice"),
  };

  const header = (
    <>
      {list.query.data && <ConnectionBanner />}
      {summary && (
        <Row wrap align="stretch">
          {SUMMARY_TILES.map((tile) => (
            <StatTile
              key={tile.field}
              value={format.formatMoney(summary[tile.field].total)}
              label={`${formatNumber(summary[tile.field].count)} ${tile.field}`}
              tone={tile.tone}
              onPress={() =>
                navigation.setParams({ status: tile.status, q: undefined })
              }
            />
          ))}
        </Row>
      )}
      <ListToolbar
        searchLabel="Search invoices"
        params={params}
        onChange={navigation.setParams}
      />
      <ChipChoice
        label="Status"
        scrolls
        options={STATUS_OPTIONS}
        value={status}
        onChange={(value) => navigation.setParams({ status: value })}
      />
    </>
  );
  const empty = (
    <EmptyList
      isFiltered={Boolean(q || status)}
      onClearFilters={() =>
        navigation.setParams({ q: undefined, status: undefined })
      }
      icon="receipt-outline"
      title="No invoices yet"
      message="Bill an insurer, a utility or a neighboring town for completed work."
      addAction={addAction}
    />
  );
  return (
    <Screen
      title="Invoices"
      isTopLevel
      actions={[exportAction]}
      primaryAction={addAction}
    >
      <RecordList
        list={list}
        header={header}
        empty={empty}
        columns={columns}
        CardComponent={InvoiceCard}
        onOpen={useOpenRecord("InvoiceDetail")}
      />
    </Screen>
  );
}
