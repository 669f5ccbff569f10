import { formatDate } from "@townkeep/domain/format.js";
import { getIssueCategoryLabel } from "@townkeep/domain/issueConversion.js";

/**
 * Tells a reporter that their report was rejected or its work completed. The recipient's address
 * is unverified, so the mail does not repeat the report's text.
 */
export function composeOutcomeMail({ issue, organization }) {
  const isRejected = issue.state === "rejected";
  const facts = [
    `Category: ${getIssueCategoryLabel(issue)}`,
    issue.address && `Location: ${issue.address}`,
    `Reported: ${formatDate(issue.submittedAt, organization.timeZone)}`,
  ];
  return {
    subject: `Your report to ${organization.name}: ${isRejected ? "no further action" : "work completed"}`,
    body: [
      "Hello,",
      isRejected
        ? `We have looked at your report and will take no further action.\nReason: ${issue.rejectReason}`
        : "The work on the problem that you reported is complete.",
      facts.filter(Boolean).join("\n"),
      `Thank you for letting us know.\n${organization.name}`,
    ].join("\n\n"),
  };
}
