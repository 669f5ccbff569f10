/** What residents are told about a report, in FixMyStreet's extended statuses. */
import { isUnfinished } from "@townkeep/domain/lifecycle.js";

const AWAITING_TRIAGE = {
  status: "OPEN",
  description: "This report is being reviewed again.",
};
const DUPLICATE = {
  status: "DUPLICATE",
  description: "This problem was already reported, and is being dealt with.",
};
const STARTED = { status: "IN_PROGRESS", description: "Work has started." };

const PROGRESS_BY_WORK_ORDER_STATUS = {
  open: { status: "ACTION_SCHEDULED", description: "Work has been planned." },
  in_progress: STARTED,
  on_hold: STARTED,
  completed: { status: "FIXED", description: "The work is complete." },
  cancelled: {
    status: "NO_FURTHER_ACTION",
    description: "No further work is planned.",
  },
};

/** Returns `{ status, description }`. `previousStatus` is the last one published for `issue`. */
export function getIssueProgress(
  issue,
  workOrder,
  previousStatus = AWAITING_TRIAGE.status,
) {
  if (issue.state === "new") return AWAITING_TRIAGE;
  if (issue.state === "rejected")
    return { status: "NO_FURTHER_ACTION", description: issue.rejectReason };

  // A duplicate is announced once, and follows its order from then on.
  const isNewDuplicate =
    issue.state === "duplicate" && previousStatus === AWAITING_TRIAGE.status;
  if (isNewDuplicate && isUnfinished(workOrder)) return DUPLICATE;
  return PROGRESS_BY_WORK_ORDER_STATUS[workOrder.status];
}
