import { formatDateTime } from "@townkeep/domain/format.js";
import { formatPosition, hasPosition } from "@townkeep/domain/geo.js";
import {
  getIssueCategoryLabel,
  suggestTitle,
} from "@townkeep/domain/issueConversion.js";
import compact from "lodash/compact.js";

/** Leaves out the reporter's contact, because whoever is on call may not be in the office. */
export function composeOnCallMail({ issue, organization, publicUrl }) {
  const facts = [
    `Category: ${getIssueCategoryLabel(issue)}`,
    issue.address && `Address: ${issue.address}`,
    hasPosition(issue) && `Position: ${formatPosition(issue)}`,
    issue.assetName && `Asset: ${issue.assetName}`,
    `Received: ${formatDateTime(issue.submittedAt, organization.timeZone)}`,
    issue.createdByName && `Entered by: ${issue.createdByName}`,
  ];
  return {
    subject: `${issue.urgent ? "Urgent" : "New"} report #${issue.number}: ${suggestTitle(issue)}`,
    body: compact([
      issue.text,
      compact(facts).join("\n"),
      `${publicUrl}/app/inbox/${issue.id}`,
    ]).join("\n\n"),
  };
}
