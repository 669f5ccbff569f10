import { useState } from "react";
import { formatNumber } from "@townkeep/domain/format.js";

import AssetFactsPanel from "../../../components/assets/AssetFactsPanel";
import AssetHeading from "../../../components/assets/AssetHeading";
import AssetHistoryPanels from "../../../components/assets/AssetHistoryPanels";
import ConditionPanel from "../../../components/assets/ConditionPanel";
import ConditionSheet, {
  RATE_ASSET_ACTION,
} from "../../../components/assets/ConditionSheet";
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
import { useFeatureUsage } from "../../../hooks/useFeatureUsage";
import { useFirstCommentAction } from "../../../hooks/useFirstCommentAction";
import { useFormat } from "../../../hooks/useFormat";
import { usePlaceHistoryAction } from "../../../hooks/usePlaceHistoryAction";
import { useOrderSort } from "../../../hooks/workOrders/useOrderSort";
import { useWorkOrderList } from "../../../hooks/workOrders/useWorkOrders";
import { useRuntime } from "../../../services/RuntimeContext";

function AssetOverview({ asset, showsCondition }) {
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
      {showsCondition && <ConditionPanel asset={asset} />}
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
  const usage = useFeatureUsage();
  const firstCommentAction = useFirstCommentAction({ assetId: id });
  const placeHistoryAction = usePlaceHistoryAction(asset);
  const [isRating, setIsRating] = useState(false);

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
  const showsCondition =
    usage.conditionRatings || asset.conditionRatings.length > 0;
  const moreActions = [
    firstCommentAction,
    !showsCondition && {
      ...RATE_ASSET_ACTION,
      onPress: () => setIsRating(true),
    },
    placeHistoryAction,
  ];
  const addAction = !asset.archived && {
    label: "New work order",
    onPress: () => navigation.navigate("NewWorkOrder", { assetId: id }),
  };
  return (
    <Screen
      title="Asset"
      actions={actions}
      moreActions={moreActions}
      primaryAction={addAction}
    >
      <WorkOrderList
        list={list}
        sort={sort}
        header={<AssetOverview asset={asset} showsCondition={showsCondition} />}
        empty={
          <EmptyCard
            icon="construct-outline"
            title="No work orders yet"
            message="Work orders linked to this asset appear here."
          />
        }
      />
      {isRating && (
        <ConditionSheet asset={asset} onClose={() => setIsRating(false)} />
      )}
    </Screen>
  );
}
