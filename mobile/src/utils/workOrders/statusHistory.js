import { getLabel, WORK_ORDER_STATUS_LABELS } from "@townkeep/domain/enums.js";
import { findStatusAction } from "@townkeep/domain/lifecycle.js";
import takeRightWhile from "lodash/takeRightWhile";

const TITLE_BY_FORMER_STATUS = {
  open: "Started",
  on_hold: "Resumed",
  completed: "Reopened",
};

export function getStatusChangeTitle(change) {
  const { from, to, unchanged, superseded } = change;
  if (unchanged)
    return `${findStatusAction(change).label} ${superseded ? "not applied" : "changed nothing"}`;
  return to === "in_progress"
    ? TITLE_BY_FORMER_STATUS[from]
    : getLabel(WORK_ORDER_STATUS_LABELS, to);
}

/** The status changes whose notes say why the order is on hold now. */
export function listHoldReasons({ status, statusChanges }) {
  if (status !== "on_hold") return [];
  // A Pause of an order that was already on hold changed nothing, but its reason counts too.
  const changes = statusChanges.filter(
    ({ to, superseded, unchanged }) =>
      to === "on_hold" || !(superseded || unchanged),
  );
  return takeRightWhile(changes, ({ to }) => to === "on_hold").filter(
    ({ note }) => note,
  );
}
