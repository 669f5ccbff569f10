import { ASSET_TYPE_LABELS, getLabel } from "@townkeep/domain/enums.js";
import pick from "lodash/pick";

import EmptyList from "../../components/layout/EmptyList";
import ListToolbar from "../../components/layout/ListToolbar";
import RecordList from "../../components/layout/RecordList";
import Screen from "../../components/layout/Screen";
import ClusterMap from "../../components/map/ClusterMap";
import AssetCard, {
  ArchivedTag,
  describeAsset,
} from "../../components/records/AssetCard";
import Chip from "../../components/ui/Chip";
import ChipChoice from "../../components/ui/ChipChoice";
import ChipRow from "../../components/ui/ChipRow";
import IconTile from "../../components/ui/IconTile";
import { usePagedQuery } from "../../hooks/useApiQuery";
import { useIsWide } from "../../hooks/useIsWide";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import { useTransferActions } from "../../hooks/useTransferActions";
import { toOptions } from "../../utils/text";

const TYPE_OPTIONS = [
  { value: undefined, label: "All" },
  ...toOptions(ASSET_TYPE_LABELS),
];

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
    width: 110,
    render: ({ type, archived }) =>
      archived ? <ArchivedTag /> : getLabel(ASSET_TYPE_LABELS, type),
  },
];

export default function AssetsScreen({ navigation, route }) {
  const params = route.params ?? {};
  const filters = pick(params, ["q", "type", "archived"]);
  const isMap = params.view === "map";
  const isWide = useIsWide();
  const list = usePagedQuery("listAssets", filters, { enabled: !isMap });
  const openAsset = useOpenRecord("AssetDetail");
  const { importAction, exportAction, setExportArea } = useTransferActions(
    "assets",
    filters,
  );
  const addAction = {
    label: "Add an asset",
    onPress: () => navigation.navigate("NewAsset"),
  };

  const header = (
    <>
      <ListToolbar
        searchLabel="Search assets"
        params={params}
        onChange={navigation.setParams}
        hasMap
      />
      <ChipRow scrolls>
        <ChipChoice
          label="Type"
          options={TYPE_OPTIONS}
          value={params.type}
          onChange={(type) => navigation.setParams({ type })}
        />
        <Chip
          role="checkbox"
          label="Include archived"
          icon="archive-outline"
          isSelected={Boolean(params.archived)}
          onPress={() =>
            navigation.setParams({
              archived: params.archived ? undefined : "true",
            })
          }
        />
      </ChipRow>
    </>
  );
  const empty = (
    <EmptyList
      isFiltered={Boolean(params.q || params.type)}
      onClearFilters={() =>
        navigation.setParams({ q: undefined, type: undefined })
      }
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
      actions={[importAction, exportAction]}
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
          columns={COLUMNS}
          CardComponent={AssetCard}
          onOpen={openAsset}
        />
      )}
    </Screen>
  );
}
