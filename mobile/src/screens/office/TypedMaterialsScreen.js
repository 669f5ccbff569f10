import { useCallback, useMemo, useState } from "react";

import EmptyList from "../../components/layout/EmptyList";
import ListToolbar from "../../components/layout/ListToolbar";
import RecordList from "../../components/layout/RecordList";
import Screen from "../../components/layout/Screen";
import RecordCard from "../../components/records/RecordCard";
import StockItemPickerSheet from "../../components/stock/StockItemPickerSheet";
import Banner from "../../components/ui/Banner";
import Typography from "../../components/ui/Typography";
import { useAction } from "../../hooks/useAction";
import { usePagedQuery } from "../../hooks/useApiQuery";
import { useFormat } from "../../hooks/useFormat";
import { useHasStockItems } from "../../hooks/workLog/useHasStockItems";
import { useRuntime } from "../../services/RuntimeContext";

function buildColumns({ formatDate, formatUnitPrice }) {
  return [
    { title: "Typed as", flex: 2, isPrimary: true, render: ({ desc }) => desc },
    { title: "Last logged", render: ({ usedAt }) => formatDate(usedAt) },
    {
      title: "Last price",
      isNumeric: true,
      render: ({ unitCost }) => formatUnitPrice(unitCost),
    },
  ];
}

function TypedMaterialCard({ item: { desc, unitCost, usedAt }, onPress }) {
  const { formatDate, formatUnitPrice } = useFormat();
  return (
    <RecordCard
      title={desc}
      facts={`Last logged ${formatDate(usedAt)} at ${formatUnitPrice(unitCost)}`}
      onPress={onPress}
    />
  );
}

/** The free-text materials of log entries that are matched to no item. */
export default function TypedMaterialsScreen({ navigation, route }) {
  const { api, feedback } = useRuntime();
  const params = route.params ?? {};
  const format = useFormat();
  const columns = useMemo(() => buildColumns(format), [format]);
  const { query, items } = usePagedQuery("listMaterials", { q: params.q });
  const rows = useMemo(
    () => items.map((material) => ({ ...material, id: material.searchText })),
    [items],
  );
  const hasStockItems = useHasStockItems();
  const [openMaterial, setOpenMaterial] = useState(null);

  const openNewItem = useCallback(
    ({ desc, unitCost }) =>
      navigation.navigate("NewStockItem", { desc, unitCost }),
    [navigation],
  );
  const matching = useAction(async (item, { desc }) => {
    await api.createMaterialMatch(item.id, { desc });
    feedback.showToast(`“${desc}” now counts as ${item.name}.`);
  });

  const header = (
    <>
      <Banner message="Add one to the list, or match it to an item, and its use counts against stock. Entries keep their own words and prices." />
      <ListToolbar
        searchLabel="Search typed materials"
        params={params}
        onChange={navigation.setParams}
      />
    </>
  );
  const empty = (
    <EmptyList
      isFiltered={Boolean(params.q)}
      onClearFilters={() => navigation.setParams({ q: undefined })}
      icon="checkmark-circle-outline"
      title="Nothing left to match"
      message="A material that a crew types by hand appears here."
    />
  );
  return (
    <Screen title="Typed materials">
      <RecordList
        list={{ query, items: rows }}
        header={header}
        empty={empty}
        columns={columns}
        CardComponent={TypedMaterialCard}
        onOpen={hasStockItems ? setOpenMaterial : openNewItem}
      />
      {openMaterial && (
        <StockItemPickerSheet
          title={`Match “${openMaterial.desc}”`}
          otherAction={{
            label: "Add as a new material",
            onPress: () => openNewItem(openMaterial),
          }}
          onSelect={(item) => matching.run(item, openMaterial)}
          onClose={() => setOpenMaterial(null)}
        >
          <Typography variant="secondary">
            Its quantities will count in the unit of the item that you choose.
          </Typography>
        </StockItemPickerSheet>
      )}
    </Screen>
  );
}
