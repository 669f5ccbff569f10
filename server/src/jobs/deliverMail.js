import {
  addMilliseconds,
  DAY_MS,
  MINUTE_MS,
} from "@townkeep/domain/timeSpans.js";

import {
  describeDeliveryError,
  isUnknownMailbox,
} from "../mail/deliveryErrors.js";
import { appendCodeLink } from "../mail/messages.js";
import { MAIL_PRIORITIES } from "../operations/mail.js";
import { issueCode } from "../operations/accounts/oneTimeCodes.js";
import { deleteOutcomeMail } from "../queries/issues/outcomeMails.js";
import {
  deleteQueuedMail,
  findNextDueMail,
  postponeQueuedMail,
} from "../queries/mailQueue.js";
import {
  findInvitedMember,
  updateMember,
} from "../queries/accounts/members.js";

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;
const MAX_QUEUE_AGE_MS = 7 * DAY_MS;
const ACCOUNT_PRIORITIES = {
  minPriority: MAIL_PRIORITIES.account,
  maxPriority: MAIL_PRIORITIES.account,
};
const GENERAL_PRIORITIES = {
  minPriority: MAIL_PRIORITIES.resident,
  maxPriority: MAIL_PRIORITIES.invite,
};

function prepareNextMail(context, priorities) {
  const mail = findNextDueMail(context.db, context.clock.now(), priorities);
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

function recordFailure({ db, clock }, mail, error) {
  const now = clock.now();
  const isExpired = now > addMilliseconds(mail.createdAt, MAX_QUEUE_AGE_MS);
  const delayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** mail.attemptCount,
    MAX_RETRY_DELAY_MS,
  );

  const isUndeliverable = isUnknownMailbox(error) || isExpired;
  // A reporter who was not reached is mailed again once their address is corrected.
  if (isUndeliverable) deleteOutcomeMail(db, mail.seq);
  const wasQueued = isUndeliverable
    ? deleteQueuedMail(db, mail.seq)
    : postponeQueuedMail(db, mail.seq, {
        nextAttemptAt: addMilliseconds(now, delayMs),
        lastError: describeDeliveryError(error),
      });
  if (wasQueued) setInviteStatus(db, mail, "failed");
}

/** Sends every due mail within `priorities`, and retries failures with exponential backoff. */
async function deliverDueMail(context, priorities, abortSignal) {
  const { db, clock, mailer, log, runTransaction } = context;
  while (
    mailer &&
    !abortSignal?.aborted &&
    findNextDueMail(db, clock.now(), priorities)
  ) {
    const mail = await runTransaction(() =>
      prepareNextMail(context, priorities),
    );
    if (!mail) return;
    try {
      await mailer.sendMail(
        {
          to: mail.recipient,
          subject: mail.subject,
          text: mail.body,
        },
        abortSignal,
      );
    } catch (error) {
      log.warn(
        {
          code: error.code,
          responseCode: error.responseCode,
          reason: describeDeliveryError(error),
        },
        "Mail delivery failed",
      );
      await runTransaction(() => recordFailure(context, mail, error));
      continue;
    }
    await runTransaction(() => recordDelivery(context, mail));
  }
}

/** A job of its own, so that a password reset never waits for other mail, however slow. */
export function deliverAccountMail(context, abortSignal) {
  return deliverDueMail(context, ACCOUNT_PRIORITIES, abortSignal);
}

export function deliverGeneralMail(context, abortSignal) {
  return deliverDueMail(context, GENERAL_PRIORITIES, abortSignal);
}
