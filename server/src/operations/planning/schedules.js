import { randomUUID } from "node:crypto";

import { addDays } from "@townkeep/domain/calendar.js";
import {
  ApiError,
  createFieldError,
  requireRecord,
} from "@townkeep/domain/errors.js";
import { formatNumber } from "@townkeep/domain/format.js";
import { MAX_ASSETS_PER_CLASS_SCHEDULE } from "@townkeep/domain/limits.js";
import { hasPeriodDatePassed } from "@townkeep/domain/recurrence.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { createScheduleSchema } from "@townkeep/domain/schemas/schedules.js";
import difference from "lodash/difference.js";

import { findAssetClass } from "../../queries/assets/assetClasses.js";
import { findAsset } from "../../queries/assets/assets.js";
import {
  countCoveredAssets,
  listUnstartedOrderIds,
} from "../../queries/planning/scheduleOrders.js";
import {
  findSchedule,
  insertSchedule,
  updateSchedule,
} from "../../queries/planning/schedules.js";
import {
  countScheduleTasks,
  deleteCreationTasks,
  insertScheduleTasks,
} from "../../queries/planning/scheduleTasks.js";
import { applyWorkTypeCategory, applyWorkTypeDefaults } from "./orderTypes.js";
import {
  planScheduleChange,
  queueScheduleChange,
  summarizeScheduleChange,
} from "./scheduleChanges.js";
import {
  getPendingDueDates,
  queueDueOrders,
  requireUnendedSchedule,
} from "./scheduleRuns.js";
import { createOnce } from "../shared/createOnce.js";
import { getToday } from "../shared/getToday.js";
import { mergePatch } from "../shared/mergePatch.js";
import { recordAudit } from "../shared/recordAudit.js";
import { resolveListEdits } from "../shared/resolveListEdits.js";
import { assertAssignable } from "../workOrders/workOrders.js";

function assertAssetsExist({ db }, orgId, assetIds) {
  for (const assetId of assetIds) requireRecord(findAsset(db, orgId, assetId));
}

function assertClassWithinLimit({ db }, orgId, assetClassId) {
  requireRecord(findAssetClass(db, orgId, assetClassId));
  const assetCount = countCoveredAssets(db, { orgId, assetClassId });
  if (assetCount <= MAX_ASSETS_PER_CLASS_SCHEDULE) return;
  throw createFieldError(
    "assetClassId",
    `A schedule covers at most ${formatNumber(MAX_ASSETS_PER_CLASS_SCHEDULE)} assets, and this class has ${formatNumber(assetCount)}.`,
  );
}

// A change is planned against the stored orders, which queued tasks are about to alter.
function requireIdleSchedule(context, orgId, id) {
  const schedule = requireUnendedSchedule(context, orgId, id);
  if (countScheduleTasks(context.db, schedule) > 0) {
    throw new ApiError("bad_transition", {
      message:
        "This schedule is still updating its work orders. Save again in a minute.",
    });
  }
  return schedule;
}

/** Completes the unparsed `body` of a new schedule. One that runs on demand needs no dates. */
export function applyScheduleDefaults(context, orgId, body) {
  const fields = applyWorkTypeDefaults(context, orgId, body);
  if (!fields?.onDemand) return fields;
  return {
    every: { count: 1, unit: "year" },
    firstDueDate: getToday(context, orgId),
    ...fields,
  };
}

/** Returns `record` with `changes`, or throws if that is not a valid schedule. */
function applyValidChanges(context, record, changes) {
  const schedule = { ...record, ...changes };
  const { orgId, assetIds, assigneeIds } = schedule;
  parseInput(createScheduleSchema, schedule);
  assertAssetsExist(context, orgId, difference(assetIds, record.assetIds));
  if (changes.assetClassId)
    assertClassWithinLimit(context, orgId, changes.assetClassId);
  assertAssignable(context, orgId, difference(assigneeIds, record.assigneeIds));
  return schedule;
}

/** A `firstDueDate` in the past only anchors the recurrence: no order is backdated. */
function queueFirstOrders(context, actor, schedule) {
  const { orgId, id, paused, onDemand } = schedule;
  if (paused || onDemand) return;
  const today = getToday(context, orgId);
  const lastDueDate = addDays(today, -1);
  updateSchedule(context.db, orgId, id, { lastDueDate });
  queueDueOrders(context, schedule, {
    actor,
    dueDates: [
      ...(hasPeriodDatePassed(schedule, today) ? [today] : []),
      ...getPendingDueDates(context, { ...schedule, lastDueDate }),
    ],
  });
}

export function createSchedule(context, actor, input) {
  const { db, clock } = context;
  const { orgId } = actor;
  return createOnce(context, actor, {
    recordType: "schedule",
    id: input.id,
    create(id) {
      assertAssetsExist(context, orgId, input.assetIds);
      if (input.assetClassId)
        assertClassWithinLimit(context, orgId, input.assetClassId);
      assertAssignable(context, orgId, input.assigneeIds);
      const now = clock.now();
      insertSchedule(db, orgId, {
        ...input,
        id,
        createdBy: actor.id,
        createdAt: now,
        updatedAt: now,
      });
      queueFirstOrders(context, actor, findSchedule(db, orgId, id));
    },
    find: (id) => findSchedule(db, orgId, id),
  });
}

export function patchSchedule(context, actor, id, patch) {
  const { db } = context;
  const { orgId } = actor;
  const record = requireIdleSchedule(context, orgId, id);
  const { changes, superseded } = mergePatch(context, actor, {
    recordType: "schedule",
    record,
    patch: applyWorkTypeCategory(context, record, patch),
  });

  const schedule = applyValidChanges(context, record, changes);
  const plan = planScheduleChange(context, record, schedule);
  updateSchedule(db, orgId, id, { ...changes, lastDueDate: plan.lastDueDate });
  queueScheduleChange(context, actor, schedule, plan);
  return { ...findSchedule(db, orgId, id), superseded };
}

/** What `patch` would do to the schedule's work orders. Writes nothing. */
export function previewSchedulePatch(context, actor, id, patch) {
  const record = requireIdleSchedule(context, actor.orgId, id);
  const { values, lists } = resolveListEdits(
    record,
    applyWorkTypeCategory(context, record, patch),
  );
  const schedule = applyValidChanges(context, record, { ...values, ...lists });
  return summarizeScheduleChange(context, record, schedule);
}

/** Ends the schedule for good. Orders that were still to be created never are. */
export function endSchedule(context, actor, id, { cancelUnstartedOrders }) {
  const { db, clock } = context;
  const { orgId } = actor;
  const schedule = requireRecord(findSchedule(db, orgId, id));
  if (schedule.endedAt) return schedule;

  const endedAt = clock.now();
  updateSchedule(db, orgId, id, { endedAt, updatedAt: endedAt });
  deleteCreationTasks(db, schedule);
  if (cancelUnstartedOrders) {
    const tasks = listUnstartedOrderIds(db, schedule).map((workOrderId) => ({
      action: "cancel",
      workOrderId,
    }));
    insertScheduleTasks(db, schedule, tasks, {
      batchId: randomUUID(),
      actorId: actor.id,
    });
  }
  recordAudit(context, actor, {
    recordType: "schedule",
    recordId: id,
    action: "update",
    before: { endedAt: null },
    after: { endedAt },
  });
  return findSchedule(db, orgId, id);
}
