import { useNavigation } from "@react-navigation/native";
import { isOverdue, isUnfinished } from "@townkeep/domain/lifecycle.js";
import partition from "lodash/partition";

import FieldHero from "../../components/home/FieldHero";
import HomeScreenOffer from "../../components/home/HomeScreenOffer";
import InterruptedFormBanners from "../../components/home/InterruptedFormBanners";
import Screen from "../../components/layout/Screen";
import Banner from "../../components/ui/Banner";
import Button from "../../components/ui/Button";
import ChipChoice from "../../components/ui/ChipChoice";
import EmptyCard from "../../components/ui/EmptyCard";
import Row from "../../components/ui/Row";
import Stack from "../../components/ui/Stack";
import Tag from "../../components/ui/Tag";
import Typography from "../../components/ui/Typography";
import DraftReminders from "../../components/workLog/DraftReminders";
import RunningTimer from "../../components/workLog/RunningTimer";
import WorkOrderList from "../../components/workOrders/WorkOrderList";
import { useFormat } from "../../hooks/useFormat";
import { useHomeSort } from "../../hooks/workOrders/useHomeSort";
import { useMemberValue, useSession } from "../../hooks/useSession";
import { useAssignedWorkOrders } from "../../hooks/workOrders/useWorkOrders";
import { useServices } from "../../services/RuntimeContext";

const SORT_OPTIONS = [
  { value: "priority", label: "Most urgent" },
  { value: "nearest", label: "Nearest" },
];

function SortChoice({
  sortName,
  selectSort,
  isLocating,
  isLocationUnavailable,
}) {
  return (
    <Stack gap="xs">
      <ChipChoice
        label="Sort by"
        options={SORT_OPTIONS}
        value={sortName}
        onChange={selectSort}
      />
      {isLocating && (
        <Typography variant="caption">Finding your location…</Typography>
      )}
      {isLocationUnavailable && (
        <Banner
          tone="amber"
          message="Your location is not available, so the most urgent come first. Allow location to sort by nearest."
          action={{ label: "Try again", onPress: () => selectSort("nearest") }}
        />
      )}
    </Stack>
  );
}

export default function FieldHomeScreen() {
  const navigation = useNavigation();
  const { homeScreen } = useServices().appLifecycle;
  const { organization } = useSession();
  const { query, items } = useAssignedWorkOrders();
  const timer = useMemberValue("timer");
  const homeSort = useHomeSort();
  const today = useFormat().getToday();
  // The server has sorted them; an order completed offline still has to move down.
  const [unfinishedOrders, finishedOrders] = partition(items, isUnfinished);
  const overdueCount = unfinishedOrders.filter((workOrder) =>
    isOverdue(workOrder, today),
  ).length;

  const header = (
    <Stack gap="lg">
      <FieldHero />
      {timer && <RunningTimer timer={timer} />}
      <DraftReminders />
      <InterruptedFormBanners />
      {homeScreen && <HomeScreenOffer />}
      {(organization.fieldCanCreateOrders ||
        organization.fieldCanUseAssets) && (
        <Row wrap>
          {organization.fieldCanCreateOrders && (
            <Button
              label="Start a job"
              icon="flash"
              variant="tinted"
              isTall
              grow
              onPress={() => navigation.navigate("StartJob")}
            />
          )}
          {organization.fieldCanUseAssets && (
            <Button
              label="Find an asset"
              icon="cube-outline"
              variant="tinted"
              isTall
              grow
              onPress={() => navigation.navigate("FindAssets")}
            />
          )}
        </Row>
      )}
      <Row spread wrap>
        <Typography variant="heading" level={2}>
          My work orders
        </Typography>
        <Row gap="xs">
          {overdueCount > 0 && (
            <Tag label={`${overdueCount} overdue`} tone="red" />
          )}
          {query.data && (
            <Tag label={`${unfinishedOrders.length} to do`} tone="blue" />
          )}
        </Row>
      </Row>
      {unfinishedOrders.length > 1 && <SortChoice {...homeSort} />}
    </Stack>
  );
  return (
    <Screen hasHeader={false}>
      <WorkOrderList
        list={{
          query,
          items: [...homeSort.sortOrders(unfinishedOrders), ...finishedOrders],
        }}
        header={header}
        initialCardCount={3}
        empty={
          <EmptyCard
            icon="construct-outline"
            title="No work orders yet"
            message="Work that the office assigns to you appears here."
          />
        }
      />
    </Screen>
  );
}
