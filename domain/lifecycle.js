import findLast from "lodash/findLast.js";

import { WORK_ORDER_STATUS_LABELS } from "./enums.js";
import { ApiError } from "./errors.js";
import { hasPermission } from "./permissions.js";

export const UNFINISHED_STATUSES = ["open", "in_progress", "on_hold"];

const START = { name: "start", label: "Start", to: "in_progress" };
const PAUSE = { name: "pause", label: "Pause", to: "on_hold" };
const RESUME = { name: "resume", label: "Resume", to: "in_progress" };
const COMPLETE = { name: "complete", label: "Complete", to: "completed" };
const REOPEN = { name: "reopen", label: "Reopen", to: "in_progress" };
const CANCEL = { name: "cancel", label: "Cancel", to: "cancelled" };

// An open order offers Complete so that the user is told about the missing log entry.
const ACTIONS_BY_STATUS = {
  open: [START, COMPLETE, CANCEL],
  in_progress: [PAUSE, COMPLETE, CANCEL],
  on_hold: [RESUME, CANCEL],
  completed: [REOPEN],
  cancelled: [],
};

export function isUnfinished(workOrder) {
  return UNFINISHED_STATUSES.includes(workOrder.status);
}

/** `today` is the current YYYY-MM-DD date in the organization's time zone. */
export function isOverdue(workOrder, today) {
  return (
    isUnfinished(workOrder) &&
    Boolean(workOrder.dueDate) &&
    workOrder.dueDate < today
  );
}

/** The status actions to offer `member`, each as `{ name, label, to }`. */
export function getStatusActions(workOrder, member) {
  if (workOrder.invoiceId) return [];
  const canCancel = hasPermission(member, "manageWorkOrders");
  return (ACTIONS_BY_STATUS[workOrder.status] ?? []).filter(
    (action) => action !== CANCEL || canCancel,
  );
}

/** The `{ name, label, to }` of the button that makes this change, or undefined if none does. */
export function findStatusAction({ from, to }) {
  if (to === "in_progress")
    return { on_hold: RESUME, completed: REOPEN }[from] ?? START;
  return [PAUSE, COMPLETE, CANCEL].find((action) => action.to === to);
}

/** Whether `change` is a Pause, Resume, Reopen or Cancel, which supersede other people's older changes. */
export function canSupersede(change) {
  return [PAUSE, RESUME, REOPEN, CANCEL].includes(findStatusAction(change));
}

/** The one of `workOrder.statusChanges` that supersedes a change made by member `by` at time `at`, if any. */
export function findSupersedingChange(workOrder, { by, at }) {
  // A change that had no effect counts only while it confirms the order's status.
  const isStanding = (change) =>
    !change.superseded && (!change.unchanged || change.to === workOrder.status);
  return findLast(
    workOrder.statusChanges,
    (change) =>
      change.by !== by &&
      change.at > at &&
      canSupersede(change) &&
      isStanding(change),
  );
}

/**
 * Whether the request succeeds without changing the order. `from` is the status that the user
 * saw, which tells a delayed Start, Pause or Resume from a deliberate Reopen.
 */
export function isNoOpTransition(workOrder, { from, to }) {
  if (workOrder.status === to) return true;
  const isStale = Boolean(from) && from !== workOrder.status;
  return (
    workOrder.status === "completed" &&
    isStale &&
    ["in_progress", "on_hold"].includes(to)
  );
}

/** Throws the ApiError that forbids moving `workOrder` to the status `to`, if any. */
export function assertTransition(workOrder, { to, hasLogEntry }) {
  if (!ACTIONS_BY_STATUS[workOrder.status].some((action) => action.to === to)) {
    const currentLabel =
      WORK_ORDER_STATUS_LABELS[workOrder.status].toLowerCase();
    const targetLabel = WORK_ORDER_STATUS_LABELS[to].toLowerCase();
    throw new ApiError("bad_transition", {
      message: `This work order is ${currentLabel}, so it cannot be marked ${targetLabel}.`,
    });
  }
  if (workOrder.invoiceId) throw new ApiError("invoiced");
  if (to === "completed" && !hasLogEntry) throw new ApiError("needs_log_entry");
}
