import { hasPosition } from "@townkeep/domain/geo.js";
import filter from "lodash/filter";
import pick from "lodash/pick";

import { sortByDistance } from "../utils/workOrders/sortByDistance";
import { ASSIGNED_ORDERS_KEY } from "./offlineQueries";
import { overlayWorkOrderSummary } from "./outbox/overlay";

const WORKABLE_STATUSES = ["open", "in_progress"];

/**
 * The member's next stop after `finishedOrder`: the nearest of the same round of its schedule, or
 * else the first in Home's order. Undefined when there is none.
 */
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
  const roundOrders = finishedOrder.scheduleId
    ? filter(candidates, pick(finishedOrder, ["scheduleId", "dueDate"]))
    : [];
  const continuesRound = roundOrders.length > 0;
  const stops = continuesRound ? roundOrders : candidates;
  const isNearest =
    (continuesRound || memberState.getValue("homeSort") === "nearest") &&
    hasPosition(finishedOrder);
  return (isNearest ? sortByDistance(stops, finishedOrder) : stops)[0];
}
