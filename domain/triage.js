/** The rules for deciding on a resident's report. */

/** Reports further apart than this are probably about different problems. */
export const NEARBY_RADIUS_METERS = 75;

/** Long enough for an undo to recall the mail. */
export const OUTCOME_MAIL_DELAY_MINUTES = 10;

export function canLinkIssue(issue) {
  return issue.state === "new" || issue.workOrderStatus === "cancelled";
}

/** A report from a paired app is in the resident's own words. */
export function canCorrectIssue(issue) {
  return !issue.pairingId;
}

/** If so, the problem may have come back, or the work missed it. */
export function wasReportedAfterFinish(issue, workOrder) {
  return (
    Boolean(workOrder.finishedAt) && issue.submittedAt > workOrder.finishedAt
  );
}
