import { requireRecord } from "@townkeep/domain/errors.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { createScheduleSchema } from "@townkeep/domain/schemas/schedules.js";
import difference from "lodash/difference.js";

import { findAsset } from "../queries/assets.js";
import {
  findSchedule,
  insertSchedule,
  updateSchedule,
} from "../queries/schedules.js";
import { applyWorkTypeCategory } from "./orderTypes.js";
import {
  applyScheduleChange,
  planScheduleChange,
  summarizeScheduleChange,
} from "./scheduleChanges.js";
import {
  assertOrderCountWithinLimit,
  createDueWorkOrders,
  getPendingDueDates,
  listLocationsWithoutOrder,
} from "./scheduleRuns.js";
import { createOnce } from "./shared/createOnce.js";
import { mergePatch } from "./shared/mergePatch.js";
import { batchNotifications } from "./shared/notify.js";
import { resolveListEdits } from "./shared/resolveListEdits.js";
import { assertAssignable } from "./workOrders.js";

function assertAssetsExist({ db }, orgId, assetIds) {
  for (const assetId of assetIds) requireRecord(findAsset(db, orgId, assetId));
}

function createOrdersWithinLimit(context, actor, schedule, dueDates) {
  let orderCount = 0;
  for (const dueDate of dueDates) {
    orderCount += listLocationsWithoutOrder(context, schedule, dueDate).length;
    assertOrderCountWithinLimit(orderCount);
  }
  createDueWorkOrders(context, schedule, { actor, dueDates });
}

/** Returns `record` with `changes`, or throws if that is not a valid schedule. */
function applyValidChanges(context, record, changes) {
  const schedule = { ...record, ...changes };
  const { orgId, assetIds, assigneeIds } = schedule;
  parseInput(createScheduleSchema, schedule);
  assertAssetsExist(context, orgId, difference(assetIds, record.assetIds));
  assertAssignable(context, orgId, difference(assigneeIds, record.assigneeIds));
  return schedule;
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
      const schedule = findSchedule(db, orgId, id);
      createOrdersWithinLimit(
        context,
        actor,
        schedule,
        getPendingDueDates(context, schedule),
      );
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
    patch: applyWorkTypeCategory(context, record, patch),
  });

  const schedule = applyValidChanges(context, record, changes);
  const plan = planScheduleChange(context, record, schedule);
  updateSchedule(db, orgId, id, { ...changes, lastDueDate: plan.lastDueDate });
  batchNotifications(context, (batchContext) =>
    applyScheduleChange(batchContext, actor, plan),
  );
  createOrdersWithinLimit(context, actor, schedule, plan.dueDates);
  return { ...findSchedule(db, orgId, id), superseded };
}

/** What `patch` would do to the schedule's work orders. Writes nothing. */
export function previewSchedulePatch(context, actor, id, patch) {
  const record = requireRecord(findSchedule(context.db, actor.orgId, id));
  const { values, lists } = resolveListEdits(
    record,
    applyWorkTypeCategory(context, record, patch),
  );
  const schedule = applyValidChanges(context, record, { ...values, ...lists });
  return summarizeScheduleChange(context, record, schedule);
}
