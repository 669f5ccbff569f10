import { suggestTitle } from "@townkeep/domain/issueConversion.js";

import { composeOnCallMail } from "../../mail/onCallMessage.js";
import { listActiveOfficeMembers } from "../../queries/notificationRecipients.js";
import { findOrganization } from "../../queries/accounts/organizations.js";
import { enqueueMail, MAIL_PRIORITIES } from "../mail.js";
import { notify } from "../shared/notify.js";

function notifyOffice(context, actor, issue) {
  const { orgId } = issue;
  notify(
    context,
    listActiveOfficeMembers(context.db, orgId).map(({ id }) => id),
    {
      orgId,
      kind: "urgent_report",
      actorId: actor.id,
      subject: {
        recordType: "issue",
        recordId: issue.id,
        recordNumber: issue.number,
        recordTitle: suggestTitle(issue),
        location: issue.address,
      },
    },
  );
}

/** Call when a report has arrived or has become urgent. */
export function sendIssueAlerts(context, actor, issue) {
  const { db, settings } = context;
  if (issue.urgent) notifyOffice(context, actor, issue);

  const organization = findOrganization(db, issue.orgId);
  const { onCallEmail, mailEveryReport } = organization;
  if (!onCallEmail || !(issue.urgent || mailEveryReport)) return;
  enqueueMail(context, {
    recipient: onCallEmail,
    // A flood of ordinary reports must not delay an urgent one.
    priority: issue.urgent ? MAIL_PRIORITIES.account : MAIL_PRIORITIES.resident,
    ...composeOnCallMail({
      issue,
      organization,
      publicUrl: settings.publicUrl,
    }),
  });
}
