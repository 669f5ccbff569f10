import { useMemo, useState } from "react";

import { fetchAllPages } from "../../api/fetchAllPages";
import { DateFilterControl } from "../../components/form/DateField";
import FieldRow from "../../components/form/FieldRow";
import ConnectionBanner from "../../components/invoices/ConnectionBanner";
import InvoiceSelectionBar from "../../components/invoices/InvoiceSelectionBar";
import NewDraftSheet from "../../components/invoices/NewDraftSheet";
import EmptyList from "../../components/layout/EmptyList";
import ListToolbar from "../../components/layout/ListToolbar";
import RecordList from "../../components/layout/RecordList";
import Screen from "../../components/layout/Screen";
import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import Row from "../../components/ui/Row";
import Stack from "../../components/ui/Stack";
import Typography from "../../components/ui/Typography";
import { useAction } from "../../hooks/useAction";
import { usePagedQuery } from "../../hooks/useApiQuery";
import { useDraftWrites } from "../../hooks/forms/useDraftWrites";
import { useFormat } from "../../hooks/useFormat";
import { useInvoiceSelection } from "../../hooks/useInvoiceSelection";
import { useRuntime } from "../../services/RuntimeContext";
import { getWorkOrderName } from "../../utils/text";

function buildColumns({ formatDate, formatMoney }) {
  return [
    { title: "Work order", flex: 2, isPrimary: true, render: getWorkOrderName },
    { title: "Address", isOptional: true, render: ({ address }) => address },
    {
      title: "Created",
      width: 96,
      render: ({ createdAt }) => formatDate(createdAt),
    },
    {
      title: "Completed",
      width: 96,
      render: ({ finishedAt }) => formatDate(finishedAt),
    },
    {
      title: "Cost",
      width: 100,
      isNumeric: true,
      render: ({ costTotal }) => formatMoney(costTotal),
    },
  ];
}

function BillableOrderCard({ item: workOrder, onPress }) {
  const { formatDate, formatMoney } = useFormat();
  return (
    <Card onPress={onPress}>
      <Stack gap="xs">
        <Typography variant="strong" numberOfLines={2}>
          {getWorkOrderName(workOrder)}
        </Typography>
        <Row spread wrap>
          <Typography variant="caption">
            Completed {formatDate(workOrder.finishedAt)}
          </Typography>
          <Typography variant="strong" color="royalNavy">
            {formatMoney(workOrder.costTotal)}
          </Typography>
        </Row>
      </Stack>
    </Card>
  );
}

/** Chooses completed orders for a new draft, or for the draft `route.params.id`. */
export default function NewInvoiceScreen({ navigation, route }) {
  const params = route.params ?? {};
  const { id: draftId, q, from, to } = params;
  const { api } = useRuntime();
  const format = useFormat();
  const columns = useMemo(() => buildColumns(format), [format]);
  const filters = { status: "completed", uninvoiced: true, q, from, to };
  const list = usePagedQuery("listWorkOrders", filters);
  const selection = useInvoiceSelection(list.items);
  const [isChoosingParty, setIsChoosingParty] = useState(false);
  const selectAll = useAction(
    async () => {
      const { items } = await fetchAllPages(api.listWorkOrders, filters);
      selection.add(items);
    },
    { refreshesQueries: false },
  );
  const { patchDraft } = useDraftWrites(draftId);
  const addToDraft = useAction(async () => {
    await patchDraft({ addWorkOrderIds: selection.ids });
    navigation.popTo("InvoiceDetail", { id: draftId });
  });

  const renderDateFilter = (name, label) => (
    <DateFilterControl
      label={label}
      value={params[name]}
      onChange={(date) => navigation.setParams({ [name]: date || undefined })}
    />
  );
  const header = (
    <>
      {list.query.data && <ConnectionBanner />}
      <ListToolbar
        searchLabel="Search completed work"
        params={params}
        onChange={navigation.setParams}
      />
      <FieldRow minWidth={from || to ? 200 : 150}>
        {renderDateFilter("from", "Created from")}
        {renderDateFilter("to", "Created to")}
      </FieldRow>
      {list.items.length > 0 && (
        <Row spread wrap>
          <Typography variant="panelTitle" level={2}>
            Choose the work to bill
          </Typography>
          <Button
            label="Select all"
            variant="link"
            isBusy={selectAll.isRunning}
            onPress={selectAll.run}
          />
        </Row>
      )}
    </>
  );
  const footer = selection.tickedIds.length > 0 && (
    <InvoiceSelectionBar
      selection={selection}
      verb={draftId ? "Add" : "Bill"}
      isBusy={addToDraft.isRunning}
      onSubmit={draftId ? addToDraft.run : () => setIsChoosingParty(true)}
    />
  );
  const empty = (
    <EmptyList
      isFiltered={Boolean(q || from || to)}
      onClearFilters={() =>
        navigation.setParams({ q: undefined, from: undefined, to: undefined })
      }
      icon="checkmark-done-outline"
      title="Nothing to bill"
      message="Completed work orders that are not on an invoice appear here."
    />
  );

  return (
    <Screen title={draftId ? "Add work orders" : "New invoice"} footer={footer}>
      <RecordList
        list={list}
        header={header}
        empty={empty}
        columns={columns}
        CardComponent={BillableOrderCard}
        selection={selection}
        getItemLabel={getWorkOrderName}
        onOpen={selection.toggle}
      />
      {isChoosingParty && (
        <NewDraftSheet
          selection={selection}
          onCreated={({ id }) => navigation.replace("InvoiceDetail", { id })}
          onClose={() => setIsChoosingParty(false)}
        />
      )}
    </Screen>
  );
}
