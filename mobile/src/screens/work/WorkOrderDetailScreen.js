import { memo, useState } from "react";

import ConditionControl from "../../components/assets/ConditionControl";
import ConditionSheet, {
  RATE_ASSET_ACTION,
} from "../../components/assets/ConditionSheet";
import ChecklistPanel from "../../components/checklists/ChecklistPanel";
import NotFixedBanner from "../../components/comments/NotFixedBanner";
import OrderComments from "../../components/comments/OrderComments";
import JobReviewPanel from "../../components/fieldJobs/JobReviewPanel";
import BelowFold from "../../components/layout/BelowFold";
import Columns from "../../components/layout/Columns";
import LoadingScreen from "../../components/layout/LoadingScreen";
import ScrollScreen from "../../components/layout/ScrollScreen";
import CheckingTimeBanner from "../../components/outsideCosts/CheckingTimeBanner";
import OutsideCostsPanel, {
  useAddOutsideCostAction,
} from "../../components/outsideCosts/OutsideCostsPanel";
import Banner from "../../components/ui/Banner";
import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import Row from "../../components/ui/Row";
import DraftReminders from "../../components/workLog/DraftReminders";
import RunningTimer from "../../components/workLog/RunningTimer";
import WorkRecordsPanel from "../../components/workLog/WorkRecordsPanel";
import AuditPanel from "../../components/workOrders/AuditPanel";
import CostCard from "../../components/workOrders/CostCard";
import ImportedWorkPanel from "../../components/workOrders/ImportedWorkPanel";
import HoldReasons from "../../components/workOrders/HoldReasons";
import LinkedIssuesPanel from "../../components/workOrders/LinkedIssuesPanel";
import OverlapFlags from "../../components/workOrders/OverlapFlags";
import StatusActions from "../../components/workOrders/StatusActions";
import StatusHistoryPanel from "../../components/workOrders/StatusHistoryPanel";
import UnbilledBanner from "../../components/workOrders/UnbilledBanner";
import WorkOrderFacts from "../../components/workOrders/WorkOrderFacts";
import WorkOrderSummary from "../../components/workOrders/WorkOrderSummary";
import { useFeatureUsage } from "../../hooks/useFeatureUsage";
import { useFirstCommentAction } from "../../hooks/useFirstCommentAction";
import { useIsWide } from "../../hooks/useIsWide";
import { usePrintWorkOrder } from "../../hooks/workOrders/useOrderPrinting";
import { usePlaceHistoryAction } from "../../hooks/usePlaceHistoryAction";
import { useMemberValue, usePermission } from "../../hooks/useSession";
import { useStartTimer } from "../../hooks/workLog/useStartTimer";
import { useWorkAcceptance } from "../../hooks/workLog/useWorkAcceptance";
import { useWorkOrder } from "../../hooks/workOrders/useWorkOrders";

const WorkOrderDetail = memo(function WorkOrderDetail({
  navigation,
  workOrder,
}) {
  const { id } = workOrder;
  const isWide = useIsWide();
  const canEdit = usePermission("manageWorkOrders");
  const timer = useMemberValue("timer");
  const startTimer = useStartTimer();
  const { acceptsAnyWork, acceptsNewWork } = useWorkAcceptance(workOrder);
  const printAction = usePrintWorkOrder(workOrder);
  const placeHistoryAction = usePlaceHistoryAction(workOrder);
  const usage = useFeatureUsage();
  const firstCommentAction = useFirstCommentAction({ workOrderId: id });
  const addOutsideCostAction = useAddOutsideCostAction(id);
  const [isRating, setIsRating] = useState(false);

  const editAction = canEdit && {
    label: "Edit",
    icon: "pencil",
    onPress: () => navigation.navigate("EditWorkOrder", { id }),
  };
  const logAction = acceptsAnyWork && {
    label: "Log work",
    icon: "add",
    onPress: () => navigation.navigate("LogWork", { workOrderId: id }),
  };
  const timerAction = acceptsNewWork &&
    !timer && {
      label: "Start timer",
      icon: "stopwatch-outline",
      onPress: () => startTimer.run(workOrder),
    };
  const phoneFooter = logAction && (
    <Row wrap>
      {timerAction && <Button {...timerAction} variant="tinted" grow isTall />}
      <Button {...logAction} grow isTall />
    </Row>
  );
  const actionProps = isWide
    ? {
        actions: [editAction, timerAction],
        primaryAction: logAction,
      }
    : { actions: [editAction], footer: phoneFooter };
  const costCard = <CostCard workOrder={workOrder} />;
  const hasChecklist = workOrder.checklist.length > 0;
  const canRate = workOrder.asset && workOrder.status !== "cancelled";
  const showsCondition =
    usage.conditionRatings || workOrder.conditionRatings.length > 0;
  const moreActions = [
    firstCommentAction,
    canRate &&
      !showsCondition && {
        ...RATE_ASSET_ACTION,
        onPress: () => setIsRating(true),
      },
    addOutsideCostAction &&
      !usage.outsideCosts && {
        ...addOutsideCostAction,
        hint: "A contractor's or rental bill",
      },
    placeHistoryAction,
    printAction,
  ];
  // A rating is part of an inspection. On other orders it comes after the work.
  const conditionCard = canRate && showsCondition && (
    <Card>
      <ConditionControl
        asset={workOrder.asset}
        workOrder={workOrder}
        label="Condition of the asset"
      />
    </Card>
  );

  const main = (
    <>
      <WorkOrderSummary workOrder={workOrder}>
        <CheckingTimeBanner workOrder={workOrder} />
        <StatusActions workOrder={workOrder} />
      </WorkOrderSummary>
      <JobReviewPanel workOrder={workOrder} />
      {timer?.workOrderId === id && <RunningTimer timer={timer} />}
      {hasChecklist && <ChecklistPanel workOrder={workOrder} />}
      {hasChecklist && conditionCard}
      <OrderComments workOrder={workOrder} />
      {!isWide && costCard}
      <WorkRecordsPanel
        title="Work log"
        emptyMessage="No time is logged yet."
        workOrder={workOrder}
        recordType="logEntry"
      />
      <BelowFold>
        <WorkRecordsPanel
          title="Equipment use"
          emptyMessage="No equipment is allocated."
          workOrder={workOrder}
          recordType="equipmentUse"
        >
          {acceptsAnyWork && (
            <Button
              label="Allocate equipment"
              icon="bus-outline"
              variant="tinted"
              onPress={() =>
                navigation.navigate("AllocateEquipment", { workOrderId: id })
              }
            />
          )}
        </WorkRecordsPanel>
        {!hasChecklist && conditionCard}
        <OutsideCostsPanel workOrder={workOrder} />
        {workOrder.issues.length > 0 && (
          <LinkedIssuesPanel issues={workOrder.issues} />
        )}
      </BelowFold>
    </>
  );
  const side = (
    <BelowFold>
      {isWide && costCard}
      <ImportedWorkPanel workOrder={workOrder} />
      <WorkOrderFacts workOrder={workOrder} />
      <StatusHistoryPanel
        createdAt={workOrder.createdAt}
        statusChanges={workOrder.statusChanges}
      />
      {workOrder.audit && <AuditPanel workOrder={workOrder} />}
    </BelowFold>
  );

  return (
    <ScrollScreen
      title={workOrder.number ? `Work order #${workOrder.number}` : "New job"}
      {...actionProps}
      moreActions={moreActions}
    >
      {workOrder.syncError ? (
        <Banner
          tone="red"
          message={`Not sent: ${workOrder.syncError}`}
          action={{
            label: "Review",
            onPress: () => navigation.navigate("UnsentWork"),
          }}
        />
      ) : null}
      <HoldReasons workOrder={workOrder} />
      <DraftReminders workOrderId={id} />
      <OverlapFlags workOrder={workOrder} />
      {workOrder.issues.map((issue) => (
        <NotFixedBanner key={issue.id} issue={issue} />
      ))}
      <UnbilledBanner workOrder={workOrder} />
      <Columns main={main} side={side} />
      {isRating && canRate && (
        <ConditionSheet
          asset={workOrder.asset}
          workOrder={workOrder}
          onClose={() => setIsRating(false)}
        />
      )}
    </ScrollScreen>
  );
});

export default function WorkOrderDetailScreen({ navigation, route }) {
  const { query, workOrder } = useWorkOrder(route.params.id);
  // A rejection means that access was withdrawn, so the stored copy is no longer shown.
  if (!workOrder || query.error?.isRejection)
    return <LoadingScreen title="Work order" query={query} />;
  return (
    <WorkOrderDetail
      key={workOrder.id}
      navigation={navigation}
      workOrder={workOrder}
    />
  );
}
