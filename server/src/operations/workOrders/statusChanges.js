import { randomUUID } from "node:crypto";

import {
  assertTransition,
  canSupersede,
  findStatusAction,
  findSupersedingChange,
  isNoOpTransition,
} from "@townkeep/domain/lifecycle.js";
import { assertPermission } from "@townkeep/domain/permissions.js";

import { listAllLinkedIssues } from "../../queries/issues/issues.js";
import { hasLogEntry } from "../../queries/workLog/logEntries.js";
import { touchWorkOrder } from "../../queries/workOrders/orderPages.js";
import {
  findStatusChange,
  insertStatusChange,
  listStatusChangesAfter,
} from "../../queries/workOrders/statusChanges.js";
import {
  findWorkOrder,
  updateWorkOrder,
} from "../../queries/workOrders/workOrders.js";
import { clampSavedAt, clampTimestampToNow } from "../../utils/timestamps.js";
import { syncFailureReport } from "../issues/failureReports.js";
import { publishIssueProgress } from "../issues/issueProgress.js";
import {
  notifyStatusChange,
  notifySupersededChange,
} from "../notifications.js";
import { createOnce } from "../shared/createOnce.js";
import { requireWorkOrder } from "./workOrderAccess.js";

// A cancellation counts from its arrival, because no crew could know of it sooner.
function getFinishedAt({ to, at }, now) {
  return { completed: at, cancelled: now }[to] ?? null;
}

function storeChange({ db, clock }, actor, workOrder, change, outcome) {
  insertStatusChange(db, actor.orgId, {
    ...change,
    workOrderId: workOrder.id,
    by: actor.id,
    note: change.note ?? null,
    outcome,
  });
  touchWorkOrder(db, actor.orgId, workOrder.id, clock.now());
}

function applyTransition(context, actor, before, request) {
  const { db, clock } = context;
  const { orgId } = actor;
  const workOrderId = before.id;
  const change = { ...request, from: before.status };

  storeChange(context, actor, before, change, "applied");
  const after = updateWorkOrder(db, orgId, workOrderId, {
    status: change.to,
    finishedAt: getFinishedAt(change, clock.now()),
  });

  notifyStatusChange(context, actor, after, change);
  if (change.to === "completed") syncFailureReport(context, actor, after);
  for (const issue of listAllLinkedIssues(db, orgId, workOrderId))
    publishIssueProgress(context, issue, after);
}

/** The first log entry on an open order starts it. */
export function startIfOpen(context, actor, workOrderId, at) {
  const workOrder = findWorkOrder(context.db, actor.orgId, workOrderId);
  if (workOrder.status !== "open") return;
  createOnce(context, actor, {
    recordType: "statusChange",
    create: (id) =>
      applyTransition(context, actor, workOrder, { id, to: "in_progress", at }),
    find: () => null,
  });
}

/** `change.from` is the status that its author saw. */
function resolveChange(context, actor, workOrder, change) {
  const { db } = context;
  const { orgId } = actor;

  const statusChanges = listStatusChangesAfter(
    db,
    orgId,
    workOrder.id,
    change.at,
  );
  const newerChange = findSupersedingChange(
    { ...workOrder, statusChanges },
    { by: actor.id, at: change.at },
  );
  if (newerChange && findStatusAction(change)) {
    storeChange(context, actor, workOrder, change, "superseded");
    notifySupersededChange(context, actor, workOrder, { change, newerChange });
  } else if (isNoOpTransition(workOrder, change)) {
    if (canSupersede(change))
      storeChange(context, actor, workOrder, change, "redundant");
    const addsHoldReason = workOrder.status === "on_hold" && change.note;
    if (addsHoldReason) notifyStatusChange(context, actor, workOrder, change);
  } else {
    assertTransition(workOrder, {
      to: change.to,
      hasLogEntry: hasLogEntry(db, orgId, workOrder.id),
    });
    applyTransition(context, actor, workOrder, change);
  }
}

/** The id of a request that changes nothing is stored too, so that a resend changes nothing either. */
export function changeStatus(context, actor, { id = randomUUID(), ...input }) {
  const { db, clock } = context;
  const { workOrderId, to, note } = input;

  function create() {
    const at = clampTimestampToNow(input.at, clock);
    requireWorkOrder(context, actor, workOrderId, clampSavedAt(at, clock));
    if (to === "cancelled") assertPermission(actor, "manageWorkOrders");
    // Read again, because the order above lists former assignees, who must not be notified.
    const workOrder = findWorkOrder(db, actor.orgId, workOrderId);
    const from = input.from ?? workOrder.status;
    resolveChange(context, actor, workOrder, { id, from, to, at, note });
  }

  const find = () =>
    findStatusChange(db, actor.orgId, id) ?? {
      id,
      workOrderId,
      to,
      unchanged: true,
    };
  const { record, created } = createOnce(context, actor, {
    recordType: "statusChange",
    id,
    create,
    find,
  });
  return { record, created: created && !record.unchanged };
}
