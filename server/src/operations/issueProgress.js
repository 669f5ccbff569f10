import { randomUUID } from "node:crypto";

import { emailSchema } from "@townkeep/domain/schemas/fields.js";

import { composeOutcomeMail } from "../mail/outcomeMessage.js";
import { getIssueProgress } from "../open311/progress.js";
import { updateIssue } from "../queries/issues.js";
import { findOrganization } from "../queries/organizations.js";
import { insertOutcomeMail } from "../queries/outcomeMails.js";
import {
  findLatestUpdateStatus,
  insertIssueUpdate,
} from "../queries/pairedIssues.js";
import { enqueueMail, MAIL_PRIORITIES } from "./mail.js";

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
  updateIssue(db, orgId, issueId, { updatedAt: now });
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
  if (recipient && insertOutcomeMail(db, issue.orgId, { recordId, recipient }))
    enqueueMail(context, {
      recipient,
      priority: MAIL_PRIORITIES.resident,
      ...composeOutcomeMail({ issue, organization }),
    });
}

/** Runs after a report is triaged or its order changes status. `workOrder` is undefined when it has none. */
export function publishIssueProgress(context, issue, workOrder) {
  if (issue.pairingId) appendFeedUpdate(context, issue, workOrder);
  if (issue.state === "rejected") mailOutcome(context, issue, issue.id);
  if (workOrder?.status === "completed")
    mailOutcome(context, issue, workOrder.id);
}
