import { formatCalendarDate, formatNumber } from "@townkeep/domain/format.js";
import { findStatusAction } from "@townkeep/domain/lifecycle.js";

import {
  PRIORITY_APPEARANCE,
  STATUS_APPEARANCE,
} from "../constants/appearance";

const CONFLICT_APPEARANCE = { icon: "git-compare", tone: "amber" };

/** Each kind has a `title`, or `getTitle(details)`. */
const KINDS = {
  assigned: { title: "Assigned to you", icon: "person-add", tone: "blue" },
  unassigned: {
    title: "You were taken off",
    icon: "person-remove",
    tone: "grey",
  },
  urgent: { title: "Now urgent", ...PRIORITY_APPEARANCE.urgent },
  urgent_report: { title: "Urgent report", ...PRIORITY_APPEARANCE.urgent },
  due_date: {
    getTitle: ({ dueDate }) =>
      dueDate ? `Now due ${formatCalendarDate(dueDate)}` : "Due date removed",
    icon: "calendar",
    tone: "blue",
  },
  on_hold: { title: "Put on hold", ...STATUS_APPEARANCE.on_hold },
  resumed: { title: "Resumed", ...STATUS_APPEARANCE.in_progress },
  reopened: { title: "Reopened", ...STATUS_APPEARANCE.in_progress },
  completed: { title: "Completed", ...STATUS_APPEARANCE.completed },
  cancelled: { title: "Cancelled", ...STATUS_APPEARANCE.cancelled },
  status_superseded: {
    getTitle: (change) =>
      `Your ${findStatusAction(change).label} was not applied`,
    ...CONFLICT_APPEARANCE,
  },
  status_retained: {
    getTitle: (change) =>
      `Your change stands over an older ${findStatusAction(change).label}`,
    ...CONFLICT_APPEARANCE,
  },
  comment: { title: "New comment", icon: "chatbubble", tone: "blue" },
  resident_comment: {
    title: "A resident commented",
    icon: "chatbubble",
    tone: "violet",
  },
  not_fixed: {
    title: "Resident says it is not fixed",
    icon: "flag",
    tone: "red",
  },
  failure_added: {
    title: "Its inspection has a new failure",
    icon: "alert-circle",
    tone: "red",
  },
  unbilled_work: {
    title: "Work arrived after invoicing",
    icon: "receipt",
    tone: "amber",
  },
};

// A newer server may send a kind, or a type of record, that this version of the app does not know.
const UNKNOWN_KIND = { title: "Updated", icon: "notifications", tone: "grey" };

const SCREEN_NAMES_BY_RECORD_TYPE = {
  workOrder: "WorkOrderDetail",
  issue: "IssueDetail",
  asset: "AssetDetail",
  invoice: "InvoiceDetail",
};

/** `{ title, icon, tone, recordName }`. */
export function describeNotification(notification) {
  const { kind, details, recordNumber, recordTitle, recordCount } =
    notification;
  const { title, getTitle, icon, tone } = KINDS[kind] ?? UNKNOWN_KIND;
  return {
    title: title ?? getTitle(details),
    icon,
    tone,
    recordName: [
      recordNumber && `#${recordNumber}`,
      recordTitle,
      recordCount > 1 && `and ${formatNumber(recordCount - 1)} more`,
    ]
      .filter(Boolean)
      .join(" "),
  };
}

/** The `{ name, params }` of the screen that `notification` opens, or null if it has none. */
export function findNotificationRoute({
  recordType,
  recordId,
  recordCount,
  details,
}) {
  const { scheduleId } = details;
  if (recordCount > 1 && scheduleId)
    return {
      name: "Tabs",
      params: { screen: "WorkOrders", params: { scheduleId } },
    };
  const name = SCREEN_NAMES_BY_RECORD_TYPE[recordType];
  return name ? { name, params: { id: recordId } } : null;
}
