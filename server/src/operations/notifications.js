/** Who is told of what happens to a work order. */
import { formatOrderLocation } from "@townkeep/domain/format.js";
import { findStatusAction, isUnfinished } from "@townkeep/domain/lifecycle.js";
import {
  canReadWorkOrder,
  hasPermission,
} from "@townkeep/domain/permissions.js";
import difference from "lodash/difference.js";
import intersection from "lodash/intersection.js";

import { composeUrgentAssignmentMail } from "../mail/messages.js";
import { findMember } from "../queries/accounts/members.js";
import {
  listActiveOfficeMembers,
  listAssignerIds,
} from "../queries/notificationRecipients.js";
import { hasUnreadNotification } from "../queries/notifications.js";
import { findWorkOrder } from "../queries/workOrders/workOrders.js";
import { notify } from "./shared/notify.js";

/** By the name of the status action. Assignees get all of them. */
const STATUS_NOTICES = {
  pause: { kind: "on_hold", isForOffice: true },
  resume: { kind: "resumed" },
  reopen: { kind: "reopened" },
  complete: { kind: "completed", isForOffice: true },
  cancel: { kind: "cancelled", isForOffice: true },
};

/** `notify` with `workOrder` as the subject. */
export function notifyAboutOrder(context, workOrder, recipientIds, notice) {
  notify(context, recipientIds, {
    ...notice,
    orgId: workOrder.orgId,
    subject: {
      recordType: "workOrder",
      recordId: workOrder.id,
      recordNumber: workOrder.number,
      recordTitle: workOrder.title,
      location: formatOrderLocation(workOrder) || null,
    },
    details: {
      ...notice.details,
      scheduleId: workOrder.scheduleId ?? undefined,
    },
  });
}

/** The order's creator and assigners, or the whole office when none of them is active in it. */
export function listResponsibleMemberIds({ db }, workOrder) {
  const officeIds = listActiveOfficeMembers(db, workOrder.orgId).map(
    ({ id }) => id,
  );
  const responsibleIds = intersection(officeIds, [
    workOrder.createdBy,
    ...listAssignerIds(db, workOrder),
  ]);
  return responsibleIds.length > 0 ? responsibleIds : officeIds;
}

/** Tells the assignees how an edit from `before` to `after` concerns them. */
export function notifyWorkOrderChange(context, { actorId, before, after }) {
  const send = (recipientIds, notice) =>
    notifyAboutOrder(context, after, recipientIds, { ...notice, actorId });
  const isUrgent = after.priority === "urgent";
  const composeMail =
    isUrgent && isUnfinished(after) ? composeUrgentAssignmentMail : undefined;
  const retainedIds = intersection(before.assigneeIds, after.assigneeIds);

  send(difference(after.assigneeIds, before.assigneeIds), {
    kind: "assigned",
    composeMail,
  });
  // `before`, because those taken off may not read the rest of this edit.
  notifyAboutOrder(
    context,
    before,
    difference(before.assigneeIds, after.assigneeIds),
    { kind: "unassigned", actorId },
  );
  if (isUrgent && before.priority !== "urgent")
    send(retainedIds, { kind: "urgent", composeMail });
  if (after.dueDate !== before.dueDate && isUnfinished(after))
    send(retainedIds, {
      kind: "due_date",
      details: { dueDate: after.dueDate },
    });
}

export function notifyStatusChange(context, actor, workOrder, change) {
  const notice = STATUS_NOTICES[findStatusAction(change).name];
  if (!notice) return;
  const officeIds = notice.isForOffice
    ? listResponsibleMemberIds(context, workOrder)
    : [];
  notifyAboutOrder(
    context,
    workOrder,
    [...workOrder.assigneeIds, ...officeIds],
    {
      kind: notice.kind,
      actorId: actor.id,
      note: change.note,
    },
  );
}

// Either author may have been taken off the order since, and then learns only its number.
function notifyChangeAuthor(context, workOrder, memberId, notice) {
  const { orgId, id, number } = workOrder;
  if (canReadWorkOrder(findMember(context.db, orgId, memberId), workOrder)) {
    notifyAboutOrder(context, workOrder, [memberId], notice);
  } else {
    notifyAboutOrder(context, { orgId, id, number, title: "" }, [memberId], {
      ...notice,
      note: null,
    });
  }
}

/** Tells both authors that `newerChange` stands, each with the other's note. */
export function notifySupersededChange(
  context,
  actor,
  workOrder,
  { change, newerChange },
) {
  const details = { from: change.from, to: change.to };
  notifyChangeAuthor(context, workOrder, actor.id, {
    kind: "status_superseded",
    actorId: newerChange.by,
    note: newerChange.note,
    details,
  });
  notifyChangeAuthor(context, workOrder, newerChange.by, {
    kind: "status_retained",
    actorId: actor.id,
    note: change.note,
    details,
  });
}

/** A crew's stop arrives as several records, so an unread notice is not repeated. */
export function notifyUnbilledWork(context, actor, workOrderId) {
  const { db } = context;
  const { orgId } = actor;
  const kind = "unbilled_work";
  const recipientIds = listActiveOfficeMembers(db, orgId)
    .filter((member) => hasPermission(member, "manageInvoices"))
    .map(({ id }) => id)
    .filter(
      (id) =>
        !hasUnreadNotification(db, orgId, id, { kind, recordId: workOrderId }),
    );
  notifyAboutOrder(
    context,
    findWorkOrder(db, orgId, workOrderId),
    recipientIds,
    { kind, actorId: actor.id },
  );
}
