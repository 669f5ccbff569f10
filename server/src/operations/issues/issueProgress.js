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

/** The first e-mail address in free text such as "Helen Park <helen@mail.example>", or null. */
function findReporterEmail({ reporterContact }) {
  return (
    reporterContact
      ?.split(/\.?(?:[\s,;:<>()/]+|$)/)
      .map((word) => emailSchema.safeParse(word).data)
      .find(Boolean) ?? null
  );
}

function mailOutcome(context, issue, recordId) {
  const { db } = context;
  const organization = findOrganization(db, issue.orgId);
  if (!organization.notifyReporters) return;

  const recipient = findReporterEmail(issue);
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

/** The id of the rejected report or completed order that the reporter is to hear about, or null. */
function getOutcomeRecordId(issue, workOrder) {
  if (issue.state === "rejected") return issue.id;
  return workOrder?.status === "completed" ? workOrder.id : null;
}

/**
 * Runs after `formerIssue` is corrected to `issue`, and replaces its unsent outcome mail. A new
 * address is mailed the outcome, unless the former address was sent it.
 */
export function recomposeOutcomeMail(context, formerIssue, issue) {
  const { db } = context;
  const { orgId, workOrderId } = issue;
  const recordId = getOutcomeRecordId(
    issue,
    findWorkOrder(db, orgId, workOrderId),
  );
  if (!recordId) return;

  const recalledMails = recallOutdatedMail(context, issue, null);
  const formerRecipient = findReporterEmail(formerIssue);
  const wasMisaddressed =
    formerRecipient !== findReporterEmail(issue) &&
    !hasOutcomeMail(db, orgId, { recordId, recipient: formerRecipient });
  if (recalledMails.length > 0 || wasMisaddressed)
    mailOutcome(context, issue, recordId);
}

/** Runs after a report is triaged or its order changes status. `workOrder` is undefined when it has none. */
export function publishIssueProgress(context, issue, workOrder) {
  if (issue.pairingId) appendFeedUpdate(context, issue, workOrder);
  const outcomeRecordId = getOutcomeRecordId(issue, workOrder);
  recallOutdatedMail(context, issue, outcomeRecordId);
  if (outcomeRecordId) mailOutcome(context, issue, outcomeRecordId);
}
