/** What to tell someone who asks about their report. It quotes no internal note and names no staff. */
import { formatCalendarDate, formatDate } from "./format.js";
import { isOverdue } from "./lifecycle.js";
import { wasReportedAfterFinish } from "./triage.js";

function describeDueDate(workOrder, today) {
  if (!workOrder.dueDate) return "it has no due date yet";
  const dueDate = formatCalendarDate(workOrder.dueDate);
  return isOverdue(workOrder, today)
    ? `it is running later than the planned ${dueDate}`
    : `it is due by ${dueDate}`;
}

function describeCompletion(issue, workOrder, timeZone) {
  const completion = `The work was completed on ${formatDate(workOrder.finishedAt, timeZone)}`;
  if (issue.notFixedAt)
    return `${completion}, and we have your message that it is not fixed.`;
  return wasReportedAfterFinish(issue, workOrder)
    ? `${completion}, before your report arrived, so please tell us if the problem is still there.`
    : `${completion}.`;
}

/** One sentence. `workOrder` is undefined when the report has none, and `today` is a local date. */
export function composeCallerMessage(issue, workOrder, { timeZone, today }) {
  if (issue.state === "rejected")
    return `We looked at your report and will not be taking it on: ${issue.rejectReason}`;
  if (!workOrder) {
    const urgency = issue.urgent ? "marked urgent and " : "";
    return `We received your report on ${formatDate(issue.submittedAt, timeZone)}, and it is ${urgency}waiting to be reviewed.`;
  }

  const dueText = describeDueDate(workOrder, today);
  switch (workOrder.status) {
    case "completed":
      return describeCompletion(issue, workOrder, timeZone);
    case "cancelled":
      return `The work that we planned was cancelled on ${formatDate(workOrder.finishedAt, timeZone)}.`;
    case "on_hold":
      return "The work has started, and it is on hold for now.";
    case "in_progress":
      return `The work has started, and ${dueText}.`;
    default:
      return workOrder.assigneeIds.length > 0
        ? `A crew is assigned to the work, and ${dueText}.`
        : `The work is waiting for a crew, and ${dueText}.`;
  }
}
