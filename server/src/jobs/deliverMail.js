import {
  addMilliseconds,
  DAY_MS,
  MINUTE_MS,
} from "@townkeep/domain/timeSpans.js";

import { appendCodeLink } from "../mail/messages.js";
import { issueCode } from "../operations/oneTimeCodes.js";
import {
  deleteQueuedMail,
  findNextDueMail,
  postponeQueuedMail,
} from "../queries/mailQueue.js";
import { findInvitedMember, updateMember } from "../queries/members.js";

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;
const MAX_QUEUE_AGE_MS = 7 * DAY_MS;
const UNKNOWN_MAILBOX_CODES = [501, 550, 551, 553];

function prepareNextMail(context) {
  const mail = findNextDueMail(context.db, context.clock.now());
  if (!mail?.codePurpose) return mail;
  return {
    ...mail,
    body: appendCodeLink(
      mail.body,
      issueCode(context, mail.codePurpose, mail.codeSubjectId),
    ),
  };
}

function setInviteStatus(db, mail, inviteStatus) {
  const member =
    mail.codePurpose === "invite" && findInvitedMember(db, mail.codeSubjectId);
  if (member) updateMember(db, member.orgId, member.id, { inviteStatus });
}

function recordDelivery({ db }, mail) {
  if (deleteQueuedMail(db, mail.seq)) setInviteStatus(db, mail, "sent");
}

// A relay also answers RCPT TO with 530 or a 5.7.x status when the login or the sender is not
// allowed. Those are configuration errors, so that mail waits for their correction.
function isUnknownMailbox({ command, responseCode, response }) {
  return (
    command === "RCPT TO" &&
    UNKNOWN_MAILBOX_CODES.includes(responseCode) &&
    !/^\d+[ -]5\.7\./.test(response)
  );
}

function recordFailure({ db, clock }, mail, error) {
  const now = clock.now();
  const isExpired = now > addMilliseconds(mail.createdAt, MAX_QUEUE_AGE_MS);
  const delayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** mail.attemptCount,
    MAX_RETRY_DELAY_MS,
  );

  const wasQueued =
    isUnknownMailbox(error) || isExpired
      ? deleteQueuedMail(db, mail.seq)
      : postponeQueuedMail(db, mail.seq, addMilliseconds(now, delayMs));
  if (wasQueued) setInviteStatus(db, mail, "failed");
}

/** Sends every queued mail that is due, and retries failures with exponential backoff. */
export async function deliverMail(context, abortSignal) {
  const { db, clock, mailer, log, runTransaction } = context;
  while (mailer && !abortSignal?.aborted && findNextDueMail(db, clock.now())) {
    const mail = await runTransaction(() => prepareNextMail(context));
    if (!mail) return;
    try {
      await mailer.sendMail({
        to: mail.recipient,
        subject: mail.subject,
        text: mail.body,
      });
    } catch (error) {
      // The error's message can quote the recipient, so only its codes are logged.
      log.warn(
        { code: error.code, responseCode: error.responseCode },
        "Mail delivery failed",
      );
      await runTransaction(() => recordFailure(context, mail, error));
      continue;
    }
    await runTransaction(() => recordDelivery(context, mail));
  }
}
