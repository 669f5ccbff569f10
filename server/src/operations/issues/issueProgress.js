import { randomUUID } from "node:crypto";

import { OUTCOME_MAIL_DELAY_MINUTES } from "@townkeep/domain/triage.js";
import { MINUTE_MS } from "@townkeep/domain/timeSpans.js";
import { emailSchema } from "@townkeep/domain/schemas/fields.js";

import { composeOutcomeMail } from "../../mail/outcomeMessage.js";
import { getIssueProgress } from "../../open311/progress.js";
import {
  listAllLinkedIssues,
  updateIssue,
} from "../../queries/issues/issues.js";
import { deleteQueuedMail } from "../../queries/mailQueue.js";
import { findOrganization } from "../../queries/accounts/organizations.js";
import {
  deleteUnsentOutcomeMails,
  hasOutcomeMail,
  insertOutcomeMail,
} from "../../queries/issues/outcomeMails.js";
import {
  findLatestUpdateStatus,
  insertIssueUpdate,
} from "../../queries/issues/pairedIssues.js";
import { findWorkOrder } from "../../queries/workOrders/workOrders.js";
import { enqueueMail, MAIL_PRIORITIES } from "../mail.js";

function appendFeedUpdate({ db, clock }, issue, workOrder) {
  const { orgId, id: issueId, pairingId } = issue;
  const previousStatus = findLatestUpdateStatus(db, orgId, issueId);
  const progress = getIssueProgress(issue, workOrder, previousStatus);
  if (progress.status === previousStatus) return;

  // The server's time, not the device's: clients poll only recent updates, and would miss late syncs.
  const now = clock.now();
  insertIssueUpdate(db, orgId, {
    ...progress,
    id: randomUUID(),
    pairingId,
    issueId,
    createdAt: now,
  });
  // Reopening the work or deciding again answers a resident who said that it is not fixed.
  updateIssue(db, orgId, issueId, { updatedAt: now, notFixedAt: null });
}

/** The first e-mail address in free text such as "Helen Park <helen@mail.example>". */
function findEmailAddress(contact) {
  return contact
    .split(/\.?(?:[\s,;:<>()/]+|$)/)
    .map((word) => emailSchema.safeParse(word).data)
    .find(Boolean);
}

function mailOutcome(context, issue, recordId) {
  const { db } = context;
  const organization = findOrganization(db, issue.orgId);
  if (!organization.notifyReporters || !issue.reporterContact) return;

  const recipient = findEmailAddress(issue.reporterContact);
  if (!recipient || hasOutcomeMail(db, issue.orgId, { recordId, recipient }))
    return;

  const mailSeq = enqueueMail(context, {
    recipient,
    priority: MAIL_PRIORITIES.resident,
    delayMs: OUTCOME_MAIL_DELAY_MINUTES * MINUTE_MS,
    ...composeOutcomeMail({ issue, organization }),
  });
  insertOutcomeMail(db, issue.orgId, {
    recordId,
    recipient,
    issueId: issue.id,
    mailSeq,
  });
}

/** Returns the recalled mails. */
function recallOutdatedMail(context, { orgId, id }, outcomeRecordId) {
  const { db } = context;
  const mails = deleteUnsentOutcomeMails(db, orgId, id, outcomeRecordId);
  for (const { recordId, mailSeq } of mails) {
    deleteQueuedMail(db, mailSeq);
    if (findWorkOrder(db, orgId, recordId)?.status !== "completed") continue;
    // The recalled mail may also have stood for the same person's other report.
    for (const other of listAllLinkedIssues(db, orgId, recordId))
      mailOutcome(context, other, recordId);
  }
  return mails;
}

/** Replaces the unsent outcome mail of a corrected `issue`, which may have had the wrong recipient. */
export function recomposeOutcomeMail(context, issue) {
  for (const { recordId } of recallOutdatedMail(context, issue, null))
    mailOutcome(context, issue, recordId);
}

/** The id of the rejected report or completed order that the reporter is to hear about, or null. */
function getOutcomeRecordId(issue, workOrder) {
  if (issue.state === "rejected") return issue.id;
  return workOrder?.status === "completed" ? workOrder.id : null;
}

/** Runs after a report is triaged or its order changes status. `workOrder` is undefined when it has none. */
export function publishIssueProgress(context, issue, workOrder) {
  if (issue.pairingId) appendFeedUpdate(context, issue, workOrder);
  const outcomeRecordId = getOutcomeRecordId(issue, workOrder);
  recallOutdatedMail(context, issue, outcomeRecordId);
  if (outcomeRecordId) mailOutcome(context, issue, outcomeRecordId);
}
