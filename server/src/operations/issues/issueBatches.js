import { requireRecord } from "@townkeep/domain/errors.js";
import { hasPosition } from "@townkeep/domain/geo.js";
import chunk from "lodash/chunk.js";

import { findIssue } from "../../queries/issues/issues.js";
import { convertIssue } from "./triage.js";

const ISSUES_PER_TRANSACTION = 20;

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

function convertIssueBatch(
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

/**
 * Makes one work order for each report, in short transactions so that other requests are answered
 * meanwhile. Reports that cannot be converted are returned in `skipped`, which makes a retry safe.
 */
export async function convertEachIssue(context, actor, input) {
  // An unknown id must fail the request before the first commit.
  for (const id of input.issueIds)
    requireRecord(findIssue(context.db, actor.orgId, id));

  const results = [];
  for (const issueIds of chunk(input.issueIds, ISSUES_PER_TRANSACTION)) {
    results.push(
      await context.runTransaction(() =>
        convertIssueBatch(context, actor, { ...input, issueIds }),
      ),
    );
  }
  return {
    items: results.flatMap((result) => result.items),
    skipped: results.flatMap((result) => result.skipped),
  };
}
