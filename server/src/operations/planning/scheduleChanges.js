/** Keeps a schedule at one order per asset and period when it is edited. */
import { randomUUID } from "node:crypto";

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

import { listScheduleOrdersFrom } from "../../queries/planning/scheduleOrders.js";
import { insertScheduleTasks } from "../../queries/planning/scheduleTasks.js";
import {
  assertOrderCountWithinLimit,
  getPendingDueDates,
  listAssetIdsWithoutOrder,
  queueDueOrders,
} from "./scheduleRuns.js";
import { getToday } from "../shared/getToday.js";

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
  if (!after.onDemand && DATE_FIELD_NAMES.some(hasChanged)) {
    const firstPeriod = subtractPeriods(after, today, LOOKBACK_PERIOD_COUNT);
    const orders = listScheduleOrdersFrom(context.db, before, firstPeriod);
    plan = planDateChange({ before, after, orders, today });
    lastDueDate = yesterday;
  }
  // Added assets join the periods whose orders were made ahead.
  if (hasChanged("assetIds") && lastDueDate)
    lastDueDate = min([lastDueDate, yesterday]);
  // Dates that passed during a pause were skipped on purpose, unlike those missed in downtime.
  if ((before.paused && !after.paused) || (before.onDemand && !after.onDemand))
    lastDueDate = max([lastDueDate, yesterday]);

  const dueDates = union(
    plan.isDueToday && !after.paused ? [today] : [],
    getPendingDueDates(context, { ...after, lastDueDate }),
  );
  return { ...plan, lastDueDate, dueDates };
}

function createFilledCheck({ carriedOrders }) {
  const slots = new Set(
    carriedOrders.map(({ assetId, newPeriod }) => `${assetId}/${newPeriod}`),
  );
  return (assetId, dueDate) => slots.has(`${assetId}/${dueDate}`);
}

/** Queues the cancellations, moves and new orders of `plan` for the edited `schedule`. */
export function queueScheduleChange(context, actor, schedule, plan) {
  const cancellations = plan.surplusOrders
    .filter((order) => order.isUntouched)
    .map(({ id }) => ({ action: "cancel", workOrderId: id }));
  const moves = plan.carriedOrders
    .filter(({ period, newPeriod }) => period !== newPeriod)
    .map(({ id, newPeriod, isMoved }) => ({
      action: isMoved ? "move" : "carry",
      workOrderId: id,
      dueDate: newPeriod,
    }));
  insertScheduleTasks(context.db, schedule, [...cancellations, ...moves], {
    batchId: randomUUID(),
    actorId: actor.id,
  });
  queueDueOrders(context, schedule, {
    actor,
    dueDates: plan.dueDates,
    isFilled: createFilledCheck(plan),
  });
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

  const isFilled = createFilledCheck(plan);
  const countNewOrders = (dueDate) =>
    listAssetIdsWithoutOrder(context, after, dueDate).filter(
      (assetId) => !isFilled(assetId, dueDate),
    ).length;

  const created = [];
  for (const dueDate of plan.dueDates) {
    const count = countNewOrders(dueDate);
    if (count > 0) created.push({ dueDate, count });
    assertOrderCountWithinLimit(after, sumBy(created, "count"));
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
