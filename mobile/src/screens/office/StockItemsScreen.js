import { useMemo } from "react";

import ListScreen, {
  createArchiveFilter,
} from "../../components/layout/ListScreen";
import RecordCard from "../../components/records/RecordCard";
import StockTag from "../../components/stock/StockTag";
import Banner from "../../components/ui/Banner";
import IconTile from "../../components/ui/IconTile";
import { useApiQuery } from "../../hooks/useApiQuery";
import { useFormat } from "../../hooks/useFormat";
import { useTransferActions } from "../../hooks/useTransferActions";
import {
  formatItemPrice,
  formatOnHand,
  formatReorderLevel,
} from "../../utils/stockFacts";
import { joinFacts } from "../../utils/text";

const STOCK_FILTER = createArchiveFilter([
  {
    value: "low",
    label: "Running low",
    query: { archived: false, low: true },
  },
]);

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

export default function StockItemsScreen({ navigation }) {
  const format = useFormat();
  const columns = useMemo(() => buildColumns(format), [format]);
  const hasTypedMaterials =
    useApiQuery("listMaterials", { limit: 1 }).data?.items.length > 0;
  const openTypedMaterials = () => navigation.navigate("TypedMaterials");
  const { importAction } = useTransferActions("stockItems");

  return (
    <ListScreen
      title="Materials"
      methodName="listStockItems"
      addLabel="Add material"
      addScreenName="NewStockItem"
      recordScreenName="StockItemDetail"
      actions={[importAction]}
      filter={STOCK_FILTER}
      columns={columns}
      CardComponent={StockItemCard}
      banner={
        hasTypedMaterials && (
          <Banner
            message="Crews have typed materials that are not on this list."
            action={{ label: "Match them", onPress: openTypedMaterials }}
          />
        )
      }
      emptyProps={{
        icon: "cube-outline",
        title: "No materials listed yet",
        message:
          "List what you keep in the yard. Crews then pick an item and type no price, and you see what is on hand.",
        importAction: hasTypedMaterials && {
          label: "Start from what was logged",
          icon: "list-outline",
          onPress: openTypedMaterials,
        },
      }}
    />
  );
}
