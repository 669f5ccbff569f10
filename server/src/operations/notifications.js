import { randomUUID } from "node:crypto";

import { isUnfinished } from "@townkeep/domain/lifecycle.js";
import difference from "lodash/difference.js";
import intersection from "lodash/intersection.js";

import { composeUrgentAssignmentMail } from "../mail/messages.js";
import { findMember } from "../queries/members.js";
import { insertNotification } from "../queries/notifications.js";
import { enqueueMail } from "./mail.js";

function getRecipientIdsByKind(before, after) {
  const hasFieldChangedTo = (fieldName, value) =>
    before[fieldName] !== value && after[fieldName] === value;
  return {
    assigned: difference(after.assigneeIds, before.assigneeIds),
    unassigned: difference(before.assigneeIds, after.assigneeIds),
    urgent: hasFieldChangedTo("priority", "urgent")
      ? intersection(before.assigneeIds, after.assigneeIds)
      : [],
    cancelled: hasFieldChangedTo("status", "cancelled")
      ? after.assigneeIds
      : [],
    on_hold: hasFieldChangedTo("status", "on_hold") ? [after.createdBy] : [],
    completed: hasFieldChangedTo("status", "completed")
      ? [after.createdBy]
      : [],
  };
}

function mailUrgentAssignment(context, workOrder, memberId) {
  const member = findMember(context.db, workOrder.orgId, memberId);
  if (!member.email || !member.active) return;
  const message = composeUrgentAssignmentMail({
    member,
    workOrder,
    publicUrl: context.settings.publicUrl,
  });
  enqueueMail(context, { ...message, recipient: member.email });
}

/** Tells everyone but `actorId` how the change from `before` to `after` concerns them. */
export function notifyWorkOrderChange(context, { actorId, before, after }) {
  const isUrgent = after.priority === "urgent" && isUnfinished(after);
  for (const [kind, recipientIds] of Object.entries(
    getRecipientIdsByKind(before, after),
  )) {
    for (const memberId of recipientIds.filter((id) => id !== actorId)) {
      insertNotification(context.db, after.orgId, {
        id: randomUUID(),
        memberId,
        kind,
        workOrderId: after.id,
        workOrderNumber: after.number,
        workOrderTitle: after.title,
        actorId,
        createdAt: context.clock.now(),
      });
      if (isUrgent && ["assigned", "urgent"].includes(kind))
        mailUrgentAssignment(context, after, memberId);
    }
  }
}
