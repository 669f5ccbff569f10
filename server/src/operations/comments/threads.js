/** The records that have a thread. A `thread` is any object with one of THREAD_FIELD_NAMES. */
import { getThreadFieldName } from "@townkeep/domain/comments.js";
import { requireRecord } from "@townkeep/domain/errors.js";
import { suggestTitle } from "@townkeep/domain/issueConversion.js";
import {
  assertPermission,
  canReadWorkOrder,
  hasPermission,
  isOfficeMember,
} from "@townkeep/domain/permissions.js";
import compact from "lodash/compact.js";
import uniq from "lodash/uniq.js";

import { findAsset } from "../../queries/assets/assets.js";
import { listCommentAuthorIds } from "../../queries/comments.js";
import { findInvoice } from "../../queries/invoices/invoices.js";
import { findIssue } from "../../queries/issues/issues.js";
import { findMember } from "../../queries/accounts/members.js";
import { listActiveOfficeMembers } from "../../queries/notificationRecipients.js";
import {
  listCommentNotifications,
  setNotificationNote,
} from "../../queries/notifications.js";
import { findRecordId } from "../../queries/recordIds.js";
import { findWorkOrder } from "../../queries/workOrders/workOrders.js";
import {
  listResponsibleMemberIds,
  notifyAboutOrder,
} from "../notifications.js";
import { getNoteExcerpt, notify } from "../shared/notify.js";
import { requireWorkOrder } from "../workOrders/workOrderAccess.js";

/** The threads that a role opens. A work order's depends on its assignees instead. */
const OFFICE_THREAD_TYPES = {
  issueId: {
    recordType: "issue",
    permission: "triageIssues",
    find: findIssue,
    describe: (issue) => ({
      recordNumber: issue.number,
      recordTitle: suggestTitle(issue),
      location: issue.address,
    }),
  },
  assetId: {
    recordType: "asset",
    permission: "manageAssets",
    find: findAsset,
    describe: ({ name, address }) => ({ recordTitle: name, location: address }),
  },
  invoiceId: {
    recordType: "invoice",
    permission: "manageInvoices",
    find: findInvoice,
    describe: ({ number, billTo }) => ({
      recordNumber: number,
      recordTitle: `Invoice to ${billTo}`,
    }),
  },
};

const getOfficeThreadType = (thread) =>
  OFFICE_THREAD_TYPES[getThreadFieldName(thread)];

export function canReadThread(db, member, thread) {
  const { workOrderId } = thread;
  return workOrderId
    ? canReadWorkOrder(member, findWorkOrder(db, member.orgId, workOrderId))
    : hasPermission(member, getOfficeThreadType(thread).permission);
}

/** Returns the thread's record. `asOf` is that of requireWorkOrder. */
export function requireThreadRecord(context, member, thread, asOf) {
  if (thread.workOrderId)
    return requireWorkOrder(context, member, thread.workOrderId, asOf);
  const { permission, find } = getOfficeThreadType(thread);
  assertPermission(member, permission);
  const recordId = thread[getThreadFieldName(thread)];
  return requireRecord(find(context.db, member.orgId, recordId));
}

/** The record's assignees and creator, and the thread's authors, if they are active. */
function listParticipants(db, record, thread) {
  const { orgId, id, assigneeIds = [], createdBy } = record;
  const memberIds = [
    ...assigneeIds,
    createdBy ?? findRecordId(db, id)?.createdBy,
    ...listCommentAuthorIds(db, orgId, thread),
  ];
  return uniq(compact(memberIds))
    .map((memberId) => findMember(db, orgId, memberId))
    .filter((member) => member.active);
}

const listIds = (members) => members.map(({ id }) => id);

function notifyOrderThread(context, comment, notice) {
  const { db } = context;
  const workOrder = findWorkOrder(db, notice.orgId, comment.workOrderId);
  const readers = listParticipants(db, workOrder, comment).filter((member) =>
    canReadWorkOrder(member, workOrder),
  );
  // A crew's question must reach the office even when the order's creator is not in it.
  const officeIds = readers.some(isOfficeMember)
    ? []
    : listResponsibleMemberIds(context, workOrder);
  notifyAboutOrder(
    context,
    workOrder,
    [...listIds(readers), ...officeIds],
    notice,
  );
}

function notifyOfficeThread(context, comment, notice) {
  const { db } = context;
  const { recordType, permission, find, describe } =
    getOfficeThreadType(comment);
  const record = find(db, notice.orgId, comment[getThreadFieldName(comment)]);
  const members = comment.createdBy
    ? listParticipants(db, record, comment)
    : listActiveOfficeMembers(db, notice.orgId);
  const readers = members.filter((member) => hasPermission(member, permission));
  notify(context, listIds(readers), {
    ...notice,
    subject: { recordType, recordId: record.id, ...describe(record) },
  });
}

function getNoticeKind({ createdBy, saysNotFixed }) {
  if (createdBy) return "comment";
  return saysNotFixed ? "not_fixed" : "resident_comment";
}

/** Tells the participants who may read the stored `comment`. A resident's goes to the whole office. */
export function notifyThread(context, orgId, comment) {
  const notifyMembers = comment.workOrderId
    ? notifyOrderThread
    : notifyOfficeThread;
  notifyMembers(context, comment, {
    orgId,
    kind: getNoticeKind(comment),
    actorId: comment.createdBy,
    note: comment.text || null,
    commentId: comment.id,
  });
}

/** Replaces the text that the notifications of `comment` quote. A former reader's quotes none. */
export function refreshNoticeExcerpts({ db }, orgId, comment) {
  const excerpt = getNoteExcerpt(comment.text || null);
  const notifications = listCommentNotifications(db, orgId, comment.id);
  for (const { seq, memberId } of notifications) {
    const canRead = canReadThread(db, findMember(db, orgId, memberId), comment);
    setNotificationNote(db, orgId, seq, canRead ? excerpt : null);
  }
}
