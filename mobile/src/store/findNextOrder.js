import { hasPosition } from "@townkeep/domain/geo.js";

import { sortByDistance } from "../utils/sortByDistance";
import { ASSIGNED_ORDERS_KEY } from "./offlineQueries";
import { overlayWorkOrderSummary } from "./outbox/overlay";

const WORKABLE_STATUSES = ["open", "in_progress"];

/** The member's next stop after `finishedOrder`, in Home's order. Undefined when there is none. */
export function findNextOrder(
  { queryClient, outbox, memberState },
  finishedOrder,
) {
  const assignedOrders = queryClient.getQueryData(ASSIGNED_ORDERS_KEY) ?? [];
  if (!assignedOrders.some(({ id }) => id === finishedOrder.id))
    return undefined;

  const { items } = outbox.store.getState();
  const candidates = assignedOrders
    .map((workOrder) => overlayWorkOrderSummary(workOrder, items))
    .filter(
      ({ id, status }) =>
        id !== finishedOrder.id && WORKABLE_STATUSES.includes(status),
    );
  const isNearest =
    memberState.getValue("homeSort") === "nearest" &&
    hasPosition(finishedOrder);
  return (
    isNearest ? sortByDistance(candidates, finishedOrder) : candidates
  )[0];
}
