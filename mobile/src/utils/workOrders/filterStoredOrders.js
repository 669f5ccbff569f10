/** The work order list's filters, for the assigned orders on the device. */
import { getLocalDate } from "@townkeep/domain/calendar.js";
import { isOverdue, isUnfinished } from "@townkeep/domain/lifecycle.js";

import { searchWorkOrders } from "./searchWorkOrders";

const PREDICATES = {
  status: ({ status }, value) => value.split(",").includes(status),
  category: ({ category }, value) => category === value,
  workTypeId: ({ workTypeId }, value) => workTypeId === value,
  scheduleId: ({ scheduleId }, value) => scheduleId === value,
  overdue: (workOrder, value, { today }) => isOverdue(workOrder, today),
  undated: (workOrder) => isUnfinished(workOrder) && !workOrder.dueDate,
  from: ({ createdAt }, value, { timeZone }) =>
    getLocalDate(createdAt, timeZone) >= value,
  to: ({ createdAt }, value, { timeZone }) =>
    getLocalDate(createdAt, timeZone) <= value,
};

/** True for every filter that a field worker is offered. A link can hold others. */
export function canFilterStoredOrders(filters) {
  return Object.keys(filters).every(
    (name) => name === "q" || name in PREDICATES,
  );
}

/** `calendar` is the organization's `{ today, timeZone }`. */
export function filterStoredOrders(
  workOrders,
  { q = "", ...filters },
  calendar,
) {
  return searchWorkOrders(workOrders, q).filter((workOrder) =>
    Object.entries(filters).every(([name, value]) =>
      PREDICATES[name](workOrder, value, calendar),
    ),
  );
}
