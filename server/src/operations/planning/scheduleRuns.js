/** Decides which work orders a schedule needs, and queues them for scheduleTasks.js. */
import { randomUUID } from "node:crypto";

import { addDays } from "@townkeep/domain/calendar.js";
import {
  ApiError,
  createFieldError,
  requireRecord,
} from "@townkeep/domain/errors.js";
import { formatNumber } from "@townkeep/domain/format.js";
import {
  MAX_ORDERS_PER_CLASS_SCHEDULE_RUN,
  MAX_ORDERS_PER_SCHEDULE_RUN,
} from "@townkeep/domain/limits.js";
import {
  isRecurring,
  listPendingDueDates,
} from "@townkeep/domain/recurrence.js";
import difference from "lodash/difference.js";
import union from "lodash/union.js";

import { listUnfinishedImports } from "../../queries/imports/imports.js";
import {
  countCoveredAssets,
  listAssetIdsWithOrder,
  listCoveredAssetIds,
} from "../../queries/planning/scheduleOrders.js";
import {
  findSchedule,
  updateSchedule,
} from "../../queries/planning/schedules.js";
import {
  countScheduleTasks,
  insertScheduleTasks,
} from "../../queries/planning/scheduleTasks.js";
import { assertProjectExists } from "../costs/projects.js";
import { createOnce } from "../shared/createOnce.js";
import { getToday } from "../shared/getToday.js";
import { recordAudit } from "../shared/recordAudit.js";

export function requireUnendedSchedule({ db }, orgId, id) {
  const schedule = requireRecord(findSchedule(db, orgId, id));
  if (schedule.endedAt)
    throw new ApiError("bad_transition", {
      message: "This schedule has ended.",
    });
  return schedule;
}

/** Null stands for the schedule's own pin. */
export function listAssetIdsWithoutOrder({ db }, schedule, period) {
  return difference(
    listCoveredAssetIds(db, schedule),
    listAssetIdsWithOrder(db, schedule, period),
  );
}

export function assertOrderCountWithinLimit(schedule, orderCount) {
  const limit = schedule.assetClassId
    ? MAX_ORDERS_PER_CLASS_SCHEDULE_RUN
    : MAX_ORDERS_PER_SCHEDULE_RUN;
  if (orderCount <= limit) return;
  throw createFieldError(
    "leadDays",
    `This would create more than ${formatNumber(limit)} work orders at once. Use fewer days ahead or fewer assets.`,
  );
}

/** The due dates from `today` to the end of the lead time. */
function listCurrentDueDates(schedule, today) {
  return listPendingDueDates(
    { ...schedule, lastDueDate: addDays(today, -1) },
    today,
  );
}

/** About how many orders a save or a run of `schedule` has to check: one round, or each within its lead time. */
export function estimateOrderCount(context, schedule) {
  const today = getToday(context, schedule.orgId);
  const roundCount = Math.max(listCurrentDueDates(schedule, today).length, 1);
  return roundCount * countCoveredAssets(context.db, schedule);
}

/** The dates that may lack orders. An asset that joins a class also joins its rounds that are not yet overdue. */
export function getPendingDueDates(context, schedule) {
  if (schedule.paused || !isRecurring(schedule)) return [];
  const today = getToday(context, schedule.orgId);
  const currentDates = schedule.assetClassId
    ? listCurrentDueDates(schedule, today)
    : [];
  return union(listPendingDueDates(schedule, today), currentDates).sort();
}

/**
 * Queues the missing orders of `dueDates`, in ascending order, and advances `lastDueDate`.
 * `isFilled(assetId, dueDate)` names the orders that queued moves will supply. Without an `actor`
 * it is the scheduler's own run, which has no limit.
 */
export function queueDueOrders(
  context,
  schedule,
  { actor, dueDates, isFilled = () => false },
) {
  const { db } = context;
  const sharedFields = { batchId: randomUUID(), actorId: actor?.id };
  let orderCount = 0;
  for (const dueDate of dueDates) {
    const tasks = listAssetIdsWithoutOrder(context, schedule, dueDate)
      .filter((assetId) => !isFilled(assetId, dueDate))
      .map((assetId) => ({ action: "create", assetId, dueDate }));
    orderCount += tasks.length;
    if (actor) assertOrderCountWithinLimit(schedule, orderCount);
    insertScheduleTasks(db, schedule, tasks, sharedFields);
    updateSchedule(db, schedule.orgId, schedule.id, { lastDueDate: dueDate });
  }
}

// An order would keep its asset if the import that is adding it failed.
function awaitsImport(db, { orgId, assetClassId }) {
  return Boolean(assetClassId) && listUnfinishedImports(db, orgId).length > 0;
}

/** The scheduler's run. It waits for earlier tasks, whose orders would otherwise seem to be missing. */
export function queuePendingOrders(context, { orgId, id }) {
  const { db } = context;
  const schedule = findSchedule(db, orgId, id);
  if (countScheduleTasks(db, schedule) > 0 || awaitsImport(db, schedule))
    return;
  queueDueOrders(context, schedule, {
    dueDates: getPendingDueDates(context, schedule),
  });
}

/** Run now: queues an extra order for each asset, once for each `input.id`. The `record` is the schedule. */
export function runScheduleNow(context, actor, scheduleId, input) {
  const { db } = context;
  const { orgId } = actor;
  const { projectId } = input;

  function create(runId) {
    const schedule = requireUnendedSchedule(context, orgId, scheduleId);
    assertProjectExists(context, orgId, projectId);
    const dueDate = input.dueDate ?? getToday(context, orgId);
    const assetIds = listCoveredAssetIds(db, schedule);
    if (assetIds.length === 0) {
      throw new ApiError("invalid", {
        message:
          "This schedule has no assets in use, so it would create no work orders.",
      });
    }
    insertScheduleTasks(
      db,
      schedule,
      assetIds.map((assetId) => ({ action: "create", assetId, dueDate })),
      { batchId: runId, actorId: actor.id, runId, projectId },
    );
    recordAudit(context, actor, {
      recordType: "schedule",
      recordId: scheduleId,
      action: "run",
      after: { dueDate, projectId },
    });
  }

  return createOnce(context, actor, {
    recordType: "scheduleRun",
    id: input.id,
    create,
    find: () => requireRecord(findSchedule(db, orgId, scheduleId)),
  });
}
