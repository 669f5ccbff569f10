import { createLogEntrySchema } from "@townkeep/domain/schemas/logEntries.js";
import {
  addMilliseconds,
  HOUR_MS,
  MINUTE_MS,
} from "@townkeep/domain/timeSpans.js";
import { createLogEntry } from "@townkeep/server/src/operations/workLog/logEntries.js";
import { changeStatus } from "@townkeep/server/src/operations/workOrders/statusChanges.js";
import { listWorkOrders } from "@townkeep/server/src/queries/workOrders/workOrders.js";

/** The newest order that matches `filters` and `isSuitable`, with its first assignee. */
function findAssignment(
  { context, admin, crew },
  filters,
  isSuitable = () => true,
) {
  const { items } = listWorkOrders(context.db, admin.orgId, {
    ...filters,
    limit: 50,
    now: context.clock.now(),
  });
  const workOrder = items.find(isSuitable);
  return {
    workOrder,
    worker: crew.find(({ id }) => id === workOrder.assigneeIds[0]),
  };
}

function seedUnbilledEntry(town) {
  const { workOrder, worker } = findAssignment(
    town,
    { q: "streetlight" },
    ({ invoiceId }) => invoiceId,
  );
  createLogEntry(
    town.context,
    worker,
    createLogEntrySchema.parse({
      workOrderId: workOrder.id,
      start: workOrder.finishedAt,
      end: addMilliseconds(workOrder.finishedAt, HOUR_MS),
      notes: "Stayed to test the photocell.",
    }),
  );
}

function seedSupersededCompletion(town) {
  const { context, supervisor } = town;
  const { workOrder, worker } = findAssignment(
    town,
    { status: ["in_progress"] },
    ({ updatedAt }) => updatedAt < context.clock.now(),
  );
  const change = { workOrderId: workOrder.id, from: "in_progress" };
  changeStatus(context, supervisor, {
    ...change,
    to: "on_hold",
    note: "The inspector must see it first.",
  });
  changeStatus(context, worker, {
    ...change,
    to: "completed",
    at: addMilliseconds(context.clock.now(), -10 * MINUTE_MS),
  });
}

/** What a phone without signal sends late: an hour on an invoiced order, and a Complete older than a hold. */
export function seedLateWork(town) {
  town.setDaysAgo(1);
  seedUnbilledEntry(town);
  seedSupersededCompletion(town);
}
