import { ApiError } from "@townkeep/domain/errors.js";

import { insertQueuedMail } from "../queries/mailQueue.js";

export function assertMailAvailable({ mailer }) {
  if (!mailer) throw new ApiError("mail_unavailable");
}

/**
 * Queues `{ recipient, subject, body }` in the current transaction; does nothing without SMTP.
 * With `codePurpose` and `codeSubjectId`, a one-time link is appended when the mail is sent.
 */
export function enqueueMail({ db, clock, mailer }, mail) {
  if (!mailer) return;
  const now = clock.now();
  insertQueuedMail(db, { ...mail, nextAttemptAt: now, createdAt: now });
}
