/** Work orders that were started on this device. Until one is accepted, its `number` is null. */
import {
  ASSIGNED_ORDERS_KEY,
  getWorkOrderKey,
  toOrderSummary,
} from "../offlineQueries";
import { WORK_ORDER_DEFAULTS } from "../storedFormats";

function predictOrder({ recordId, ownerId, payload, preview }) {
  const { checklistItems, savedAt, ...fields } = payload;
  return {
    ...WORK_ORDER_DEFAULTS,
    ...fields,
    ...preview.orderFields,
    id: recordId,
    number: null,
    status: "open",
    needsReview: true,
    checklist: checklistItems.map((item) => ({ ...item, done: false })),
    createdBy: ownerId,
    createdAt: savedAt,
    reportedAt: savedAt,
  };
}

/** The orders that `items` create, newest first, as the server will answer them. */
export function listUnsentOrders(items) {
  return items
    .filter(({ recordType }) => recordType === "workOrder")
    .map(predictOrder)
    .reverse();
}

/** Makes an accepted order available offline at once, because the signal may not last until the next sync. */
export function cacheAcceptedOrder(queryClient, workOrder) {
  // A member who has been taken off the order receives only its id.
  if (!workOrder.number) return;
  queryClient.setQueryData(getWorkOrderKey(workOrder.id), workOrder);
  queryClient.setQueryData(
    ASSIGNED_ORDERS_KEY,
    (rows) =>
      rows && [
        toOrderSummary(workOrder),
        ...rows.filter(({ id }) => id !== workOrder.id),
      ],
  );
}
