import { createFieldError } from "@townkeep/domain/errors.js";
import { formatNumber } from "@townkeep/domain/format.js";
import { MAX_ORDERS_PER_SCHEDULE_RUN } from "@townkeep/domain/limits.js";
import { listPendingDueDates } from "@townkeep/domain/recurrence.js";
import { TEMPLATE_FIELD_NAMES } from "@townkeep/domain/schemas/schedules.js";
import pick from "lodash/pick.js";

import { findAsset } from "../queries/assets.js";
import { findMember } from "../queries/members.js";
import {
  insertScheduleOrder,
  listAssetIdsWithOrder,
} from "../queries/scheduleOrders.js";
import { updateSchedule } from "../queries/schedules.js";
import { getToday } from "./shared/getToday.js";
import { batchNotifications } from "./shared/notify.js";
import { createWorkOrder } from "./workOrders.js";

/** The assets that are not archived, or the schedule's own pin, that have no order for `period`. */
export function listLocationsWithoutOrder({ db }, schedule, period) {
  const { orgId, assetIds, lat, lng } = schedule;
  const assetIdsWithOrder = new Set(
    listAssetIdsWithOrder(db, schedule, period),
  );
  if (assetIds.length === 0)
    return assetIdsWithOrder.has(null) ? [] : [{ assetId: null, lat, lng }];
  return assetIds
    .filter((assetId) => !assetIdsWithOrder.has(assetId))
    .map((assetId) => findAsset(db, orgId, assetId))
    .filter((asset) => !asset.archived)
    .map((asset) => ({
      assetId: asset.id,
      lat: asset.lat,
      lng: asset.lng,
      address: asset.address ?? asset.name,
    }));
}

export function assertOrderCountWithinLimit(orderCount) {
  if (orderCount <= MAX_ORDERS_PER_SCHEDULE_RUN) return;
  throw createFieldError(
    "leadDays",
    `This would create more than ${formatNumber(MAX_ORDERS_PER_SCHEDULE_RUN)} work orders at once. Use fewer days ahead or fewer assets.`,
  );
}

export function getPendingDueDates(context, schedule) {
  return schedule.paused
    ? []
    : listPendingDueDates(schedule, getToday(context, schedule.orgId));
}

function createOrdersForDates(context, schedule, { actor, dueDates }) {
  const { db } = context;
  const { id: scheduleId, orgId } = schedule;
  const creator = actor ?? findMember(db, orgId, schedule.createdBy);
  const template = {
    ...pick(schedule, TEMPLATE_FIELD_NAMES),
    scheduleId,
    assigneeIds: schedule.assigneeIds.filter(
      (memberId) => findMember(db, orgId, memberId).active,
    ),
  };

  for (const dueDate of dueDates) {
    for (const location of listLocationsWithoutOrder(
      context,
      schedule,
      dueDate,
    )) {
      const { record } = createWorkOrder(
        context,
        creator,
        { ...template, ...location, dueDate },
        { isAutomatic: !actor },
      );
      insertScheduleOrder(db, orgId, {
        workOrderId: record.id,
        scheduleId,
        period: dueDate,
        assetId: location.assetId,
      });
    }
    updateSchedule(db, orgId, scheduleId, { lastDueDate: dueDate });
  }
}

/**
 * Creates the missing orders of `dueDates`, in ascending order, and advances `lastDueDate`.
 * Without an `actor`, the orders are attributed to the schedule's creator.
 */
export function createDueWorkOrders(
  context,
  schedule,
  { actor, dueDates = getPendingDueDates(context, schedule) } = {},
) {
  batchNotifications(context, (batchContext) =>
    createOrdersForDates(batchContext, schedule, { actor, dueDates }),
  );
}
