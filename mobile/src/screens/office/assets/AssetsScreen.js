import { ASSET_TYPE_LABELS, getLabel } from "@townkeep/domain/enums.js";
import pick from "lodash/pick";

import AssetFilterBar from "../../../components/assets/AssetFilterBar";
import AssetSelectionBar from "../../../components/assets/AssetSelectionBar";
import AssetTotals from "../../../components/assets/AssetTotals";
import ConditionTag from "../../../components/assets/ConditionTag";
import EmptyList from "../../../components/layout/EmptyList";
import RecordList from "../../../components/layout/RecordList";
import Screen from "../../../components/layout/Screen";
import ClusterMap from "../../../components/map/ClusterMap";
import AssetCard, {
  ArchivedTag,
  describeAsset,
} from "../../../components/records/AssetCard";
import IconTile from "../../../components/ui/IconTile";
import { usePagedQuery } from "../../../hooks/useApiQuery";
import { useFeatureUsage } from "../../../hooks/useFeatureUsage";
import { useIsWide } from "../../../hooks/useIsWide";
import { useOpenRecord } from "../../../hooks/useOpenRecord";
import { usePickList } from "../../../hooks/usePickList";
import { useSelection } from "../../../hooks/useSelection";
import { useTransferActions } from "../../../hooks/useTransferActions";
import { NO_ASSET_FILTERS } from "../../../utils/assetFilters";

const FILTER_NAMES = Object.keys(NO_ASSET_FILTERS);

const MAP_LAYER = {
  clustersMethodName: "listAssetClusters",
  listMethodName: "listAssets",
  noun: "asset",
  CardComponent: AssetCard,
};

const COLUMNS = [
  {
    title: "",
    width: 30,
    render: (asset) => (
      <IconTile {...pick(describeAsset(asset), ["icon", "tone"])} size={30} />
    ),
  },
  { title: "Name", flex: 2, isPrimary: true, render: ({ name }) => name },
  { title: "Tag", render: ({ tag }) => tag },
  { title: "Address", flex: 2, render: ({ address }) => address },
  {
    title: "Type",
    render: ({ type, className, archived }) =>
      archived ? (
        <ArchivedTag />
      ) : (
        (className ?? getLabel(ASSET_TYPE_LABELS, type))
      ),
  },
];

const COLUMNS_WITH_CONDITION = [
  ...COLUMNS,
  {
    title: "Condition",
    width: 100,
    render: ({ condition }) => <ConditionTag condition={condition} />,
  },
];

const COLUMNS_WITH_CLASSES = [
  ...COLUMNS_WITH_CONDITION.map((column) =>
    column.title === "Type" ? { ...column, title: "Class" } : column,
  ),
  {
    title: "Replace",
    width: 70,
    render: ({ replacementYear }) => replacementYear?.toString(),
  },
];

function getColumns({ hasClasses, hasRatings }) {
  if (hasClasses) return COLUMNS_WITH_CLASSES;
  return hasRatings ? COLUMNS_WITH_CONDITION : COLUMNS;
}

export default function AssetsScreen({ navigation, route }) {
  const params = route.params ?? {};
  const filters = pick(params, [...FILTER_NAMES, "archived"]);
  const isMap = params.view === "map";
  const isWide = useIsWide();
  const list = usePagedQuery("listAssets", filters, { enabled: !isMap });
  const selection = useSelection(list.items, {
    isPartial: list.query.hasNextPage,
  });
  const assetClasses = usePickList("assetClasses").items;
  const hasClasses = assetClasses.length > 0;
  const hasRatings = useFeatureUsage().conditionRatings;
  const openAsset = useOpenRecord("AssetDetail");
  const { importAction, exportAction, exportLayerAction, setExportArea } =
    useTransferActions("assets", filters);
  const addAction = {
    label: "Add an asset",
    onPress: () => navigation.navigate("NewAsset"),
  };

  const selectAction = !isWide &&
    !isMap && {
      label: "Select several",
      icon: "checkbox-outline",
      onPress: selection.begin,
    };

  const header = (
    <>
      <AssetFilterBar
        params={params}
        assetClasses={assetClasses}
        onChange={navigation.setParams}
      />
      {!isMap && list.items.length > 0 && <AssetTotals filters={filters} />}
    </>
  );
  const footer = selection.isActive && !isMap && (
    <AssetSelectionBar
      selection={selection}
      filters={filters}
      hasClasses={hasClasses}
    />
  );
  const empty = (
    <EmptyList
      isFiltered={FILTER_NAMES.some((name) => params[name])}
      onClearFilters={() => navigation.setParams(NO_ASSET_FILTERS)}
      icon="cube-outline"
      title="No assets yet"
      message="Assets are the roads, lights and parks that you look after. Work orders link to them."
      addAction={addAction}
      importAction={importAction}
    />
  );
  return (
    <Screen
      title="Assets"
      isTopLevel
      actions={[
        selectAction,
        importAction,
        exportAction,
        hasClasses && exportLayerAction,
      ]}
      moreActions={[!hasClasses && exportLayerAction]}
      footer={footer}
      primaryAction={isWide || !isMap ? addAction : undefined}
    >
      {isMap ? (
        <ClusterMap
          layer={MAP_LAYER}
          filters={filters}
          header={header}
          onOpen={openAsset}
          onAreaChange={setExportArea}
        />
      ) : (
        <RecordList
          list={list}
          header={header}
          empty={empty}
          columns={getColumns({ hasClasses, hasRatings })}
          selection={selection}
          getItemLabel={({ name }) => name}
          CardComponent={AssetCard}
          onOpen={openAsset}
        />
      )}
    </Screen>
  );
}
