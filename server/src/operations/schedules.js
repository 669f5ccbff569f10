import { addDays } from "@townkeep/domain/calendar.js";
import { createFieldError, requireRecord } from "@townkeep/domain/errors.js";
import { formatNumber } from "@townkeep/domain/format.js";
import { MAX_ORDERS_PER_SCHEDULE_RUN } from "@townkeep/domain/limits.js";
import {
  listDueDatesBetween,
  listPendingDueDates,
} from "@townkeep/domain/recurrence.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import {
  createScheduleSchema,
  TEMPLATE_FIELD_NAMES,
} from "@townkeep/domain/schemas/schedules.js";
import difference from "lodash/difference.js";
import intersection from "lodash/intersection.js";
import max from "lodash/max.js";
import pick from "lodash/pick.js";
import union from "lodash/union.js";

import { findAsset } from "../queries/assets.js";
import { findMember } from "../queries/members.js";
import {
  findSchedule,
  insertSchedule,
  listUntouchedOrdersDueAfter,
  updateSchedule,
} from "../queries/schedules.js";
import { createOnce } from "./shared/createOnce.js";
import { getToday } from "./shared/getToday.js";
import { mergePatch } from "./shared/mergePatch.js";
import { changeStatus } from "./statusChanges.js";
import { assertAssignable, createWorkOrder } from "./workOrders.js";

/** One location per asset that is not archived, or the schedule's own pin. */
function listLocations({ db }, { orgId, assetIds, lat, lng }) {
  if (assetIds.length === 0) return [{ lat, lng }];
  return assetIds
    .map((assetId) => findAsset(db, orgId, assetId))
    .filter((asset) => !asset.archived)
    .map((asset) => ({
      assetId: asset.id,
      lat: asset.lat,
      lng: asset.lng,
      address: asset.address ?? asset.name,
    }));
}

function assertAssetsExist({ db }, orgId, assetIds) {
  for (const assetId of assetIds) requireRecord(findAsset(db, orgId, assetId));
}

export function getPendingDueDates(context, schedule) {
  return schedule.paused
    ? []
    : listPendingDueDates(schedule, getToday(context, schedule.orgId));
}

/**
 * Creates the orders that are due. Advancing `lastDueDate` in the same transaction makes each
 * occurrence happen once. Without an `actor`, the orders are attributed to the schedule's creator.
 */
export function createDueWorkOrders(context, schedule, actor) {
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
  const locations = listLocations(context, schedule);

  for (const dueDate of getPendingDueDates(context, schedule)) {
    const pendingLocations = schedule.keptDueDates.includes(dueDate)
      ? []
      : locations;
    for (const location of pendingLocations) {
      createWorkOrder(
        context,
        creator,
        { ...template, ...location, dueDate },
        { isAutomatic: !actor },
      );
    }
    updateSchedule(db, orgId, scheduleId, { lastDueDate: dueDate });
  }
}

/**
 * Restarts a changed recurrence from today. Orders made ahead for dates that are no longer due
 * are cancelled, unless someone has worked on or edited them. Returns the fields to store.
 */
function restartRecurrence(context, actor, schedule, recurrence) {
  const today = getToday(context, schedule.orgId);
  const lastDueDate = max([schedule.lastDueDate, ...schedule.keptDueDates]);
  if (!lastDueDate || lastDueDate <= today) return {};

  const createdDates = union(
    schedule.keptDueDates,
    listDueDatesBetween(schedule, today, schedule.lastDueDate),
  );
  const keptDueDates = intersection(
    createdDates,
    listDueDatesBetween(recurrence, today, lastDueDate),
  );
  for (const { id, dueDate } of listUntouchedOrdersDueAfter(
    context.db,
    schedule,
    today,
  )) {
    if (keptDueDates.includes(dueDate)) continue;
    changeStatus(context, actor, {
      workOrderId: id,
      to: "cancelled",
      note: "Its schedule's dates were changed.",
    });
  }
  return { lastDueDate: today, keptDueDates };
}

function applySavedSchedule(context, actor, id) {
  const schedule = findSchedule(context.db, actor.orgId, id);
  const orderCount =
    getPendingDueDates(context, schedule).length * schedule.assetIds.length;
  if (orderCount > MAX_ORDERS_PER_SCHEDULE_RUN) {
    throw createFieldError(
      "leadDays",
      `This would create ${formatNumber(orderCount)} work orders at once, and the limit is ${formatNumber(MAX_ORDERS_PER_SCHEDULE_RUN)}. Use fewer days ahead or fewer assets.`,
    );
  }
  createDueWorkOrders(context, schedule, actor);
}

export function createSchedule(context, actor, input) {
  const { db, clock } = context;
  const { orgId } = actor;
  return createOnce(context, actor, {
    recordType: "schedule",
    id: input.id,
    create(id) {
      assertAssetsExist(context, orgId, input.assetIds);
      assertAssignable(context, orgId, input.assigneeIds);
      const now = clock.now();
      insertSchedule(db, orgId, {
        ...input,
        id,
        createdBy: actor.id,
        createdAt: now,
        updatedAt: now,
      });
      applySavedSchedule(context, actor, id);
    },
    find: (id) => findSchedule(db, orgId, id),
  });
}

export function patchSchedule(context, actor, id, patch) {
  const { db } = context;
  const { orgId } = actor;
  const record = requireRecord(findSchedule(db, orgId, id));
  const { changes, superseded } = mergePatch(context, actor, {
    recordType: "schedule",
    record,
    patch,
  });

  const merged = parseInput(createScheduleSchema, { ...record, ...changes });
  assertAssetsExist(context, orgId, merged.assetIds);
  assertAssignable(
    context,
    orgId,
    difference(merged.assigneeIds, record.assigneeIds),
  );
  if (changes.every || changes.months || changes.firstDueDate) {
    Object.assign(changes, restartRecurrence(context, actor, record, merged));
  }
  if (changes.paused === false) {
    // Dates that passed during a pause were skipped on purpose, unlike those missed in downtime.
    changes.lastDueDate = max([
      changes.lastDueDate ?? record.lastDueDate,
      addDays(getToday(context, orgId), -1),
    ]);
  }
  updateSchedule(db, orgId, id, changes);
  applySavedSchedule(context, actor, id);
  return { ...findSchedule(db, orgId, id), superseded };
}
