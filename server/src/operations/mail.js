import { ApiError } from "@townkeep/domain/errors.js";
import { addMilliseconds } from "@townkeep/domain/timeSpans.js";

import { insertQueuedMail } from "../queries/mailQueue.js";

/** Higher goes first. `account` is for a person who is waiting at the screen. The values are stored. */
export const MAIL_PRIORITIES = { resident: 0, staff: 1, invite: 2, account: 3 };

export function assertMailAvailable({ mailer }) {
  if (!mailer) throw new ApiError("mail_unavailable");
}

/**
 * Queues `{ recipient, subject, body }` in the current transaction; does nothing without SMTP.
 * With `codePurpose` and `codeSubjectId`, a one-time link is appended when the mail is sent.
 * Returns its `seq`, by which it can be deleted until `delayMs` has passed.
 */
export function enqueueMail({ db, clock, mailer }, { delayMs = 0, ...mail }) {
  if (!mailer) return null;
  const now = clock.now();
  return insertQueuedMail(db, {
    priority: MAIL_PRIORITIES.staff,
    ...mail,
    nextAttemptAt: addMilliseconds(now, delayMs),
    createdAt: now,
  });
}
