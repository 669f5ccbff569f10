import { useMemo } from "react";

import EmptyList from "../../components/layout/EmptyList";
import ListToolbar from "../../components/layout/ListToolbar";
import RecordList from "../../components/layout/RecordList";
import Screen from "../../components/layout/Screen";
import RecordCard from "../../components/records/RecordCard";
import StockTag from "../../components/stock/StockTag";
import Banner from "../../components/ui/Banner";
import ChipChoice from "../../components/ui/ChipChoice";
import IconTile from "../../components/ui/IconTile";
import { useApiQuery, usePagedQuery } from "../../hooks/useApiQuery";
import { useFormat } from "../../hooks/useFormat";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import { useTransferActions } from "../../hooks/useTransferActions";
import {
  formatItemPrice,
  formatOnHand,
  formatReorderLevel,
} from "../../utils/stockFacts";
import { joinFacts } from "../../utils/text";

const SHOW_OPTIONS = [
  { value: undefined, label: "Current" },
  { value: "low", label: "Running low" },
  { value: "archived", label: "Archived" },
];

function buildColumns(format) {
  return [
    { title: "Name", flex: 2, isPrimary: true, render: ({ name }) => name },
    { title: "Status", width: 130, render: (item) => <StockTag item={item} /> },
    {
      title: "Price",
      isNumeric: true,
      render: (item) => formatItemPrice(item, format),
    },
    { title: "Reorder level", isNumeric: true, render: formatReorderLevel },
    {
      title: "On hand",
      isNumeric: true,
      isPrimary: true,
      render: formatOnHand,
    },
  ];
}

function StockItemCard({ item, onPress }) {
  return (
    <RecordCard
      leading={<IconTile icon="cube-outline" size={48} />}
      title={item.name}
      facts={joinFacts(
        `${formatOnHand(item)} on hand`,
        formatItemPrice(item, useFormat()),
      )}
      tags={<StockTag item={item} />}
      onPress={onPress}
    />
  );
}

export default function StockItemsScreen({ navigation, route }) {
  const params = route.params ?? {};
  const { q, show } = params;
  const format = useFormat();
  const columns = useMemo(() => buildColumns(format), [format]);
  const list = usePagedQuery("listStockItems", {
    q,
    archived: show === "archived",
    low: show === "low",
  });
  const hasTypedMaterials =
    useApiQuery("listMaterials", { limit: 1 }).data?.items.length > 0;
  const openTypedMaterials = () => navigation.navigate("TypedMaterials");
  const { importAction } = useTransferActions("stockItems");
  const addAction = {
    label: "Add material",
    onPress: () => navigation.navigate("NewStockItem"),
  };

  const header = (
    <>
      {hasTypedMaterials && list.items.length > 0 && (
        <Banner
          message="Crews have typed materials that are not on this list."
          action={{ label: "Match them", onPress: openTypedMaterials }}
        />
      )}
      <ListToolbar
        searchLabel="Search materials"
        params={params}
        onChange={navigation.setParams}
      />
      <ChipChoice
        label="Show"
        options={SHOW_OPTIONS}
        value={show}
        onChange={(value) => navigation.setParams({ show: value })}
      />
    </>
  );
  const empty = (
    <EmptyList
      isFiltered={Boolean(q || show)}
      onClearFilters={() =>
        navigation.setParams({ q: undefined, show: undefined })
      }
      icon="cube-outline"
      title="No materials listed yet"
      message="List what you keep in the yard. Crews then pick an item and type no price, and you see what is on hand."
      addAction={addAction}
      importAction={
        hasTypedMaterials && {
          label: "Start from what was logged",
          icon: "list-outline",
          onPress: openTypedMaterials,
        }
      }
    />
  );
  return (
    <Screen
      title="Materials"
      actions={[importAction]}
      primaryAction={addAction}
    >
      <RecordList
        list={list}
        header={header}
        empty={empty}
        columns={columns}
        CardComponent={StockItemCard}
        onOpen={useOpenRecord("StockItemDetail")}
      />
    </Screen>
  );
}
