import { requireRecord } from "@townkeep/domain/errors.js";
import { hasPosition } from "@townkeep/domain/geo.js";

import { findIssue } from "../queries/issues.js";
import { convertIssue } from "./triage.js";

/** `{ reason, message }` if the report cannot be converted with `fields`. */
function findConversionProblem(issue, fields, requirePin) {
  if (issue.state !== "new") {
    const message = issue.workOrderId
      ? `Already on work order #${issue.workOrderNumber}.`
      : "Already rejected.";
    return { reason: "already_triaged", message };
  }
  const location = { ...issue, ...fields };
  if (hasPosition(location)) return null;
  if (!location.address)
    return { reason: "no_location", message: "It has no address and no pin." };
  return requirePin
    ? { reason: "no_pin", message: "It has an address but no pin." }
    : null;
}

/** Makes one work order for each report. Those that cannot be converted are returned in `skipped`. */
export function convertEachIssue(
  context,
  actor,
  { issueIds, requirePin, ...fields },
) {
  const items = [];
  const skipped = [];
  for (const id of issueIds) {
    const issue = requireRecord(findIssue(context.db, actor.orgId, id));
    const problem = findConversionProblem(issue, fields, requirePin);
    if (problem) skipped.push({ id, ...problem });
    else
      items.push(
        convertIssue(context, actor, id, { ...fields, otherIssueIds: [] })
          .record,
      );
  }
  return { items, skipped };
}
