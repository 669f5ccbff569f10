import AssetAccessGate from "../../components/assets/AssetAccessGate";
import ListToolbar from "../../components/layout/ListToolbar";
import RecordList from "../../components/layout/RecordList";
import Screen from "../../components/layout/Screen";
import AssetCard from "../../components/records/AssetCard";
import Banner from "../../components/ui/Banner";
import EmptyCard from "../../components/ui/EmptyCard";
import { useFoundAssets } from "../../hooks/useAssets";
import { useDevicePosition } from "../../hooks/location/useDevicePosition";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import { useIsOffline } from "../../hooks/useSession";

const TITLE = "Find an asset";

function AssetFinder({ navigation, params }) {
  const isOffline = useIsOffline();
  const positionQuery = useDevicePosition();
  const { query, items } = useFoundAssets({
    searchText: params.q,
    position: positionQuery.data,
  });
  const addAction = {
    label: "Add a missing asset",
    onPress: () => navigation.navigate("AddFieldAsset"),
  };

  const header = (
    <>
      <ListToolbar
        searchLabel="Search by tag, name or address"
        params={params}
        onChange={navigation.setParams}
      />
      {positionQuery.data === null && !params.q && (
        <Banner
          tone="amber"
          message="Allow location to see the nearest assets first."
          action={{ label: "Try again", onPress: positionQuery.refetch }}
        />
      )}
      {isOffline && (
        <Banner
          icon="cloud-offline-outline"
          message="Without a signal, only the assets around your work orders are listed."
        />
      )}
    </>
  );
  const nearbyTitle = positionQuery.data
    ? "No assets near you"
    : "Search for an asset";
  const empty = (
    <EmptyCard
      icon="cube-outline"
      title={params.q ? "Nothing matches" : nearbyTitle}
      message="Search for its tag. If it is not in the register, add it."
    />
  );
  return (
    <Screen title={TITLE} primaryAction={addAction}>
      <RecordList
        list={{ query: isOffline ? { data: items } : query, items }}
        header={header}
        empty={empty}
        CardComponent={AssetCard}
        onOpen={useOpenRecord("FieldAsset")}
      />
    </Screen>
  );
}

export default function FindAssetsScreen({ navigation, route }) {
  return (
    <AssetAccessGate title={TITLE}>
      <AssetFinder navigation={navigation} params={route.params ?? {}} />
    </AssetAccessGate>
  );
}
