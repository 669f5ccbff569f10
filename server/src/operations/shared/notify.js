import { randomUUID } from "node:crypto";

import groupBy from "lodash/groupBy.js";
import truncate from "lodash/truncate.js";

import { findMember } from "../../queries/accounts/members.js";
import {
  extendBatchNotification,
  insertNotification,
} from "../../queries/notifications.js";
import { enqueueMail } from "../mail.js";

const MAX_NOTE_LENGTH = 200;

/** The part of a user's `note` that a notification quotes. */
export function getNoteExcerpt(note) {
  return note && truncate(note, { length: MAX_NOTE_LENGTH, omission: "…" });
}

function mailNotices(context, notices, isPartial) {
  const [{ orgId, memberId, composeMail }] = notices;
  const member = findMember(context.db, orgId, memberId);
  if (!member.email || !member.active) return;
  const message = composeMail({
    member,
    subjects: notices.map((notice) => notice.subject),
    isPartial,
    publicUrl: context.settings.publicUrl,
  });
  enqueueMail(context, { ...message, recipient: member.email });
}

/** `notices` share a recipient and a kind, and become one notification that names the first. */
function deliverNotices(context, notices, { batchId, isPartial } = {}) {
  const [
    { orgId, memberId, kind, subject, actorId, note, details, commentId },
  ] = notices;
  const batchFields = { batchId, memberId, kind, recordCount: notices.length };
  if (batchId && extendBatchNotification(context.db, batchFields)) return;
  insertNotification(context.db, orgId, {
    ...subject,
    id: randomUUID(),
    ...batchFields,
    note: getNoteExcerpt(note),
    details,
    commentId,
    actorId,
    createdAt: context.clock.now(),
  });
  const mailedNotices = notices.filter((notice) => notice.composeMail);
  if (mailedNotices.length > 0) mailNotices(context, mailedNotices, isPartial);
}

/**
 * Notifies each of `recipientIds` but the actor. `notice` has:
 * - `orgId`, `kind`, and `actorId`, which is null when no member acted;
 * - `subject`: `{ recordType, recordId, recordTitle }`, with any `recordNumber` and `location`;
 * - optionally a user's `note`, and `details` that the app needs to word this kind;
 * - optionally the `commentId` that `note` quotes, whose deletion deletes the notification;
 * - optionally `composeMail({ member, subjects, isPartial, publicUrl })`, to mail it as well.
 */
export function notify(context, recipientIds, notice) {
  for (const memberId of new Set(recipientIds)) {
    if (memberId === notice.actorId) continue;
    if (context.batchedNotices) {
      context.batchedNotices.push({ ...notice, memberId });
    } else {
      deliverNotices(context, [{ ...notice, memberId }]);
    }
  }
}

/**
 * Returns the result of `runOperation(batchContext)`. What it notifies through `batchContext`
 * becomes one notification, and at most one mail, for each member and kind. A batch inside
 * another joins it, and so does a later transaction's with the same `batch.batchId`.
 * `batch.isPartial` tells the mail that such transactions will follow.
 */
export function batchNotifications(context, runOperation, batch) {
  if (context.batchedNotices) return runOperation(context);
  const batchedNotices = [];
  const result = runOperation({ ...context, batchedNotices });
  const groups = groupBy(
    batchedNotices,
    ({ memberId, kind }) => `${memberId} ${kind}`,
  );
  for (const notices of Object.values(groups))
    deliverNotices(context, notices, batch);
  return result;
}
