import { getLabel, ISSUE_CHANNEL_LABELS } from "@townkeep/domain/enums.js";
import { getIssueCategoryLabel } from "@townkeep/domain/issueConversion.js";

import { ISSUE_STATE_APPEARANCE } from "../../constants/appearance";
import { joinFacts } from "../text";
import { describeLocation } from "./describeLocation";

export function describeDecision({ state, workOrderNumber }) {
  return {
    new: "Not decided yet",
    converted: `Became work order #${workOrderNumber}`,
    duplicate: `Linked to work order #${workOrderNumber}`,
    rejected: "Rejected",
  }[state];
}

function toCommentEvent({ id, savedAt, saysNotFixed, text }) {
  return {
    key: id,
    icon: "chatbubble",
    tone: saysNotFixed ? "red" : "violet",
    at: savedAt,
    title: saysNotFixed
      ? "Resident says it is not fixed"
      : "Resident wrote again",
    byName: "A resident",
    details: [text],
  };
}

export function listIssueEvents(issue, residentComments, search) {
  const { id, channel, pairingName, decidedAt, rejectReason } = issue;
  const receipt = {
    key: id,
    ...ISSUE_STATE_APPEARANCE.new,
    at: issue.submittedAt,
    title: joinFacts(
      issue.urgent ? "Urgent report received" : "Report received",
      channel && getLabel(ISSUE_CHANNEL_LABELS, channel),
    ),
    byName: pairingName ?? issue.createdByName,
    details: [
      joinFacts(getIssueCategoryLabel(issue), describeLocation(issue, search)),
      issue.text,
      issue.inspectionOrderNumber &&
        `Found on work order #${issue.inspectionOrderNumber}`,
      // An imported report can have an outcome without a time.
      !decidedAt && joinFacts(describeDecision(issue), rejectReason),
    ],
  };
  const decision = decidedAt && {
    key: `${id}-decision`,
    ...ISSUE_STATE_APPEARANCE[issue.state],
    at: decidedAt,
    title: describeDecision(issue),
    byName: issue.decidedByName,
    details: [rejectReason],
  };
  const comments = residentComments
    .filter(({ issueId }) => issueId === id)
    .map(toCommentEvent);
  const record = {
    id,
    label: `Report #${issue.number}`,
    screenName: "IssueDetail",
  };
  return [receipt, decision, ...comments]
    .filter(Boolean)
    .map((event) => ({ ...event, record }));
}
