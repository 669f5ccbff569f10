import groupBy from "lodash/groupBy";
import partition from "lodash/partition";

import RecordList from "../../components/layout/RecordList";
import Screen from "../../components/layout/Screen";
import OutboxItemCard from "../../components/outbox/OutboxItemCard";
import RejectedOrderCard from "../../components/outbox/RejectedOrderCard";
import Banner from "../../components/ui/Banner";
import EmptyCard from "../../components/ui/EmptyCard";
import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { useMemberValue, usePermission } from "../../hooks/useSession";
import {
  useAssignedWorkOrders,
  useOutboxItems,
} from "../../hooks/workOrders/useWorkOrders";
import { useRuntime } from "../../services/RuntimeContext";
import { synchronize } from "../../store/backgroundSync";
import { needsAttention } from "../../store/outbox/sendOrder";

/** Rejected items come first, by work order. Several of one order are led by a row for them all. */
function buildRows(items, canOpenOrder) {
  const [rejectedItems, pendingItems] = partition(items, needsAttention);
  const rejectedRows = Object.values(
    groupBy(rejectedItems, (item) => item.workOrderId ?? item.id),
  ).flatMap((orderItems) => {
    const [{ workOrderId }] = orderItems;
    const hasOrderAccess = canOpenOrder(workOrderId);
    return [
      ...(orderItems.length > 1 ? [{ id: workOrderId, orderItems }] : []),
      ...orderItems.map((item) => ({ id: item.id, item, hasOrderAccess })),
    ];
  });
  return [
    ...rejectedRows,
    ...pendingItems.map((item) => ({ id: item.id, item })),
  ];
}

function UnsentWorkRow({ item: { orderItems, item, hasOrderAccess } }) {
  return orderItems ? (
    <RejectedOrderCard items={orderItems} />
  ) : (
    <OutboxItemCard item={item} hasOrderAccess={hasOrderAccess} />
  );
}

export default function UnsentWorkScreen() {
  const runtime = useRuntime();
  const { formatRecentTime } = useFormat();
  const lastSyncedAt = useMemberValue("lastSyncedAt");
  const items = useOutboxItems();
  const isOffice = usePermission("manageWorkOrders");
  const assignedOrders = useAssignedWorkOrders().items;
  const rows = buildRows(
    items,
    (workOrderId) =>
      isOffice || assignedOrders.some(({ id }) => id === workOrderId),
  );
  const sendNow = useAction(() => synchronize(runtime));
  const lastSyncText = lastSyncedAt
    ? ` Last synced ${formatRecentTime(lastSyncedAt)}.`
    : "";

  return (
    <Screen title="Unsent work">
      <RecordList
        list={{ query: { data: rows }, items: rows }}
        CardComponent={UnsentWorkRow}
        header={
          items.some((item) => !needsAttention(item)) && (
            <Banner
              message={
                items.some(needsAttention)
                  ? "Pending work is safe on this device. Some of it may be waiting for an item that needs attention."
                  : "This work is safe on this device, and is sent as soon as there is a signal."
              }
              action={{
                label: "Send now",
                isBusy: sendNow.isRunning,
                onPress: sendNow.run,
              }}
            />
          )
        }
        empty={
          <EmptyCard
            icon="cloud-done-outline"
            tone="green"
            title="Everything is sent"
            message={`Work that you save without a signal waits here.${lastSyncText}`}
          />
        }
      />
    </Screen>
  );
}
