import { formatNumber } from "@townkeep/domain/format.js";

import AssetFactsPanel from "../../../components/assets/AssetFactsPanel";
import AssetHeading from "../../../components/assets/AssetHeading";
import AssetHistoryPanels from "../../../components/assets/AssetHistoryPanels";
import ConditionPanel from "../../../components/assets/ConditionPanel";
import RecordComments from "../../../components/comments/RecordComments";
import Columns from "../../../components/layout/Columns";
import LoadingScreen from "../../../components/layout/LoadingScreen";
import Screen from "../../../components/layout/Screen";
import LocationFacts from "../../../components/map/LocationFacts";
import Card from "../../../components/ui/Card";
import EmptyCard from "../../../components/ui/EmptyCard";
import Row from "../../../components/ui/Row";
import Stack from "../../../components/ui/Stack";
import StatTile from "../../../components/ui/StatTile";
import Typography from "../../../components/ui/Typography";
import WorkOrderList from "../../../components/workOrders/WorkOrderList";
import { useAction } from "../../../hooks/useAction";
import { useAsset } from "../../../hooks/useAssets";
import { useFormat } from "../../../hooks/useFormat";
import { useOrderSort } from "../../../hooks/workOrders/useOrderSort";
import { useWorkOrderList } from "../../../hooks/workOrders/useWorkOrders";
import { useRuntime } from "../../../services/RuntimeContext";

function AssetOverview({ asset }) {
  const { formatMoney } = useFormat();
  const main = (
    <>
      <AssetHeading asset={asset} />
      <Row gap="md" wrap>
        <StatTile
          value={formatMoney(asset.lifetimeCost)}
          label="Lifetime cost"
        />
        <StatTile
          value={formatNumber(asset.workOrderCount)}
          label="Work orders"
          tone="blue"
        />
      </Row>
      <AssetFactsPanel asset={asset} />
      <AssetHistoryPanels assetId={asset.id} />
      <RecordComments filter={{ assetId: asset.id }} />
    </>
  );
  const side = (
    <>
      <ConditionPanel asset={asset} />
      <Card>
        <LocationFacts record={asset} />
      </Card>
    </>
  );
  return (
    <Stack gap="lg">
      <Columns main={main} side={side} />
      <Typography variant="heading" level={2}>
        Linked work orders
      </Typography>
    </Stack>
  );
}

export default function AssetDetailScreen({ navigation, route }) {
  const { id } = route.params;
  const { api, feedback } = useRuntime();
  const { query, asset } = useAsset(id);
  const sort = useOrderSort();
  const list = useWorkOrderList({ assetId: id, sort: sort.name });

  const toggleArchived = useAction(async () => {
    const isConfirmed =
      asset.archived ||
      (await feedback.confirm({
        title: `Archive ${asset.name}?`,
        message:
          "It keeps its work orders, but is hidden from pickers and passed over by schedules. You can restore it.",
        confirmLabel: "Archive",
      }));
    if (isConfirmed) await api.patchAsset(id, { archived: !asset.archived });
  });
  if (!asset) return <LoadingScreen title="Asset" query={query} />;

  const actions = [
    {
      label: "Edit",
      icon: "pencil",
      onPress: () => navigation.navigate("EditAsset", { id }),
    },
    {
      label: asset.archived ? "Restore" : "Archive",
      icon: "archive-outline",
      onPress: toggleArchived.run,
    },
  ];
  const addAction = !asset.archived && {
    label: "New work order",
    onPress: () => navigation.navigate("NewWorkOrder", { assetId: id }),
  };
  return (
    <Screen title="Asset" actions={actions} primaryAction={addAction}>
      <WorkOrderList
        list={list}
        sort={sort}
        header={<AssetOverview asset={asset} />}
        empty={
          <EmptyCard
            icon="construct-outline"
            title="No work orders yet"
            message="Work orders linked to this asset appear here."
          />
        }
      />
    </Screen>
  );
}
