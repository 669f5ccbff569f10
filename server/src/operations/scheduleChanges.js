/** Keeps a schedule at one order per asset and period when it is edited. */
import { addDays } from "@townkeep/domain/calendar.js";
import { isUnfinished } from "@townkeep/domain/lifecycle.js";
import { subtractPeriods } from "@townkeep/domain/recurrence.js";
import { planDateChange } from "@townkeep/domain/scheduleChanges.js";
import countBy from "lodash/countBy.js";
import isEqual from "lodash/isEqual.js";
import max from "lodash/max.js";
import min from "lodash/min.js";
import partition from "lodash/partition.js";
import sumBy from "lodash/sumBy.js";
import union from "lodash/union.js";

import {
  deleteScheduleOrder,
  listScheduleOrdersFrom,
  setScheduleOrderPeriod,
} from "../queries/scheduleOrders.js";
import {
  assertOrderCountWithinLimit,
  getPendingDueDates,
  listLocationsWithoutOrder,
} from "./scheduleRuns.js";
import { getToday } from "./shared/getToday.js";
import { changeStatus } from "./statusChanges.js";
import { patchWorkOrder } from "./workOrders.js";

const DATE_FIELD_NAMES = ["every", "months", "firstDueDate"];
// An older order cannot share a period with a date that is still due.
const LOOKBACK_PERIOD_COUNT = 2;

const NO_DATE_CHANGE = {
  carriedOrders: [],
  surplusOrders: [],
  unmovedOrders: [],
  isDueToday: false,
};

/**
 * The result of planDateChange for the edit from `before` to `after`, with the `lastDueDate` to
 * store and the `dueDates` whose missing orders are then created. Writes nothing.
 */
export function planScheduleChange(context, before, after) {
  const today = getToday(context, before.orgId);
  const yesterday = addDays(today, -1);
  const hasChanged = (name) => !isEqual(before[name], after[name]);

  let plan = NO_DATE_CHANGE;
  let { lastDueDate } = before;
  if (DATE_FIELD_NAMES.some(hasChanged)) {
    const firstPeriod = subtractPeriods(after, today, LOOKBACK_PERIOD_COUNT);
    const orders = listScheduleOrdersFrom(context.db, before, firstPeriod);
    plan = planDateChange({ before, after, orders, today });
    lastDueDate = yesterday;
  }
  // Added assets join the periods whose orders were made ahead.
  if (hasChanged("assetIds") && lastDueDate)
    lastDueDate = min([lastDueDate, yesterday]);
  // Dates that passed during a pause were skipped on purpose, unlike those missed in downtime.
  if (before.paused && !after.paused)
    lastDueDate = max([lastDueDate, yesterday]);

  const dueDates = union(
    plan.isDueToday && !after.paused ? [today] : [],
    getPendingDueDates(context, { ...after, lastDueDate }),
  );
  return { ...plan, lastDueDate, dueDates };
}

/** Moves and cancels the existing orders as `plan` says. */
export function applyScheduleChange(context, actor, plan) {
  const { db } = context;
  for (const { id } of plan.surplusOrders.filter(
    (order) => order.isUntouched,
  )) {
    deleteScheduleOrder(db, actor.orgId, id);
    changeStatus(context, actor, {
      workOrderId: id,
      to: "cancelled",
      note: "Its schedule's dates were changed.",
    });
  }
  for (const { id, newPeriod, isMoved } of plan.carriedOrders) {
    setScheduleOrderPeriod(db, actor.orgId, id, newPeriod);
    if (isMoved) patchWorkOrder(context, actor, id, { dueDate: newPeriod });
  }
}

/** How many orders the edit from `before` to `after` would move, create, cancel and leave as they are. */
export function summarizeScheduleChange(context, before, after) {
  const plan = planScheduleChange(context, before, after);
  const [movedOrders, otherCarriedOrders] = partition(
    plan.carriedOrders,
    "isMoved",
  );
  const [cancelledOrders, touchedOrders] = partition(
    plan.surplusOrders,
    "isUntouched",
  );
  const redatedOrders = otherCarriedOrders.filter(
    (order) => isUnfinished(order) && order.dueDate !== order.newPeriod,
  );

  function countNewOrders(dueDate) {
    const carriedAssetIds = new Set(
      plan.carriedOrders
        .filter(({ newPeriod }) => newPeriod === dueDate)
        .map(({ assetId }) => assetId),
    );
    return listLocationsWithoutOrder(context, after, dueDate).filter(
      ({ assetId }) => !carriedAssetIds.has(assetId),
    ).length;
  }

  const created = [];
  for (const dueDate of plan.dueDates) {
    const count = countNewOrders(dueDate);
    if (count > 0) created.push({ dueDate, count });
    assertOrderCountWithinLimit(sumBy(created, "count"));
  }

  return {
    moved: Object.entries(countBy(movedOrders, "newPeriod"))
      .sort()
      .map(([dueDate, count]) => ({ dueDate, count })),
    created,
    cancelledCount: cancelledOrders.length,
    keptCount:
      touchedOrders.length + redatedOrders.length + plan.unmovedOrders.length,
    finishedCount: otherCarriedOrders.filter((order) => !isUnfinished(order))
      .length,
  };
}
