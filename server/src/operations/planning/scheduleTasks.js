/**
 * Carries out a schedule's queued tasks. A task leaves the queue in the transaction that performs
 * it, so a server that is killed resumes where it stopped.
 */
import { isUnfinished } from "@townkeep/domain/lifecycle.js";
import { TEMPLATE_FIELD_NAMES } from "@townkeep/domain/schemas/schedules.js";
import groupBy from "lodash/groupBy.js";
import pick from "lodash/pick.js";

import { findAsset } from "../../queries/assets/assets.js";
import { findMember } from "../../queries/accounts/members.js";
import {
  deleteScheduleOrder,
  hasScheduleOrder,
  insertScheduleOrder,
  isOrderUnstarted,
  setScheduleOrderPeriod,
} from "../../queries/planning/scheduleOrders.js";
import { findSchedule } from "../../queries/planning/schedules.js";
import {
  hasBatchTasks,
  takeScheduleTasks,
} from "../../queries/planning/scheduleTasks.js";
import { findWorkOrder } from "../../queries/workOrders/workOrders.js";
import { batchNotifications } from "../shared/notify.js";
import { changeStatus } from "../workOrders/statusChanges.js";
import { createWorkOrder, patchWorkOrder } from "../workOrders/workOrders.js";

const TASKS_PER_TRANSACTION = 25;
// Each checklist item is a row of its own, so a long checklist makes a batch shorter.
const CHECKLIST_ITEMS_PER_TRANSACTION = 1000;

/** Null for an asset that was archived, or deleted by undoing its import, after its task was queued. */
function findLocation({ db }, { orgId, lat, lng }, assetId) {
  if (!assetId) return { assetId, lat, lng };
  const asset = findAsset(db, orgId, assetId);
  if (!asset || asset.archived) return null;
  return {
    assetId,
    lat: asset.lat,
    lng: asset.lng,
    address: asset.address ?? asset.name,
  };
}

function createOrder(context, actor, task, schedule) {
  const { db } = context;
  const { orgId, id: scheduleId } = schedule;
  const { assetId, dueDate, runId, projectId } = task;
  const slot = { scheduleId, period: dueDate, assetId, runId };
  const location = findLocation(context, schedule, assetId);
  if (!location || hasScheduleOrder(db, slot)) return;

  const { record } = createWorkOrder(
    context,
    actor,
    {
      ...pick(schedule, TEMPLATE_FIELD_NAMES),
      ...location,
      scheduleId,
      dueDate,
      projectId: projectId ?? undefined,
      assigneeIds: schedule.assigneeIds.filter(
        (memberId) => findMember(db, orgId, memberId).active,
      ),
    },
    { isAutomatic: !task.actorId },
  );
  insertScheduleOrder(db, orgId, { ...slot, workOrderId: record.id });
}

function carryOrder({ db }, actor, { workOrderId, dueDate }) {
  setScheduleOrderPeriod(db, actor.orgId, workOrderId, dueDate);
}

function moveOrder(context, actor, task) {
  const { workOrderId, dueDate } = task;
  carryOrder(context, actor, task);
  if (isUnfinished(findWorkOrder(context.db, actor.orgId, workOrderId)))
    patchWorkOrder(context, actor, workOrderId, { dueDate });
}

function cancelOrder(context, actor, { workOrderId }, schedule) {
  const { db } = context;
  if (!isOrderUnstarted(db, actor.orgId, workOrderId)) return;
  deleteScheduleOrder(db, actor.orgId, workOrderId);
  changeStatus(context, actor, {
    workOrderId,
    to: "cancelled",
    note: schedule.endedAt
      ? "Its schedule was ended."
      : "Its schedule's dates were changed.",
  });
}

const TASK_HANDLERS = {
  create: createOrder,
  carry: carryOrder,
  move: moveOrder,
  cancel: cancelOrder,
};

/**
 * Without an `actorId`, orders are attributed to the schedule's creator. A task was permitted when
 * it was queued, so a later change of role must not block the queue.
 */
function findTaskActor({ db }, schedule, { actorId }) {
  const member = findMember(db, schedule.orgId, actorId ?? schedule.createdBy);
  return { ...member, role: "supervisor" };
}

/** Performs as many of the schedule's tasks as fit one short transaction. Returns whether any may remain. */
export function performScheduleTasks(context, { orgId, id }) {
  const { db } = context;
  const schedule = findSchedule(db, orgId, id);
  const limit = Math.min(
    TASKS_PER_TRANSACTION,
    Math.floor(CHECKLIST_ITEMS_PER_TRANSACTION / schedule.checklist.length),
  );
  const tasks = takeScheduleTasks(db, schedule, limit);

  for (const [batchId, batch] of Object.entries(groupBy(tasks, "batchId"))) {
    const actor = findTaskActor(context, schedule, batch[0]);
    batchNotifications(
      context,
      (batchContext) => {
        for (const task of batch)
          TASK_HANDLERS[task.action](batchContext, actor, task, schedule);
      },
      { batchId, isPartial: hasBatchTasks(db, schedule, batchId) },
    );
  }
  return tasks.length === limit;
}

/**
 * For a request that queued tasks. It waits for all those of a schedule with listed assets, and
 * for the first transaction of a class schedule, whose rest is left to continueScheduleTasks.
 */
export async function startScheduleTasks(context, schedule) {
  let hasMore;
  do {
    hasMore = await context.runTransaction(() =>
      performScheduleTasks(context, schedule),
    );
  } while (hasMore && !schedule.assetClassId);
}
