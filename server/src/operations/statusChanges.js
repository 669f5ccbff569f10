import { randomUUID } from "node:crypto";

import {
  assertTransition,
  isNoOpTransition,
  isUnfinished,
} from "@townkeep/domain/lifecycle.js";
import { assertPermission } from "@townkeep/domain/permissions.js";

import { listAllLinkedIssues } from "../queries/issues.js";
import { hasLogEntry } from "../queries/logEntries.js";
import {
  findStatusChange,
  insertStatusChange,
} from "../queries/statusChanges.js";
import { findWorkOrder, updateWorkOrder } from "../queries/workOrders.js";
import { clampTimestampToNow } from "../utils/timestamps.js";
import { publishIssueProgress } from "./issueProgress.js";
import { notifyWorkOrderChange } from "./notifications.js";
import { createOnce } from "./shared/createOnce.js";
import { requireWorkOrder } from "./workOrderAccess.js";

function applyTransition(context, actor, before, { id, to, at, note = null }) {
  const { db, clock } = context;
  const { orgId } = actor;
  const now = clock.now();
  const workOrderId = before.id;

  insertStatusChange(db, orgId, {
    id,
    workOrderId,
    from: before.status,
    to,
    by: actor.id,
    at: clampTimestampToNow(at, clock),
    note,
  });
  const finishedAt = isUnfinished({ status: to }) ? null : now;
  const after = updateWorkOrder(db, orgId, workOrderId, {
    status: to,
    finishedAt,
    updatedAt: now,
  });

  notifyWorkOrderChange(context, { actorId: actor.id, before, after });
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

/** A request that changes nothing stores only its id, so that a resend changes nothing either. */
export function changeStatus(context, actor, { id = randomUUID(), ...input }) {
  const { db } = context;
  const { workOrderId, to } = input;

  function create() {
    const workOrder = requireWorkOrder(context, actor, workOrderId);
    if (to === "cancelled") assertPermission(actor, "manageWorkOrders");
    if (isNoOpTransition(workOrder, input)) return;
    assertTransition(workOrder, {
      to,
      hasLogEntry: hasLogEntry(db, actor.orgId, workOrderId),
    });
    applyTransition(context, actor, workOrder, { ...input, id });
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
