import { CATEGORY_LABELS, getLabel } from "@townkeep/domain/enums.js";
import { formatCount } from "@townkeep/domain/format.js";

/** Joins the parts that are present with a middle dot. */
export function joinFacts(...parts) {
  return parts.filter(Boolean).join(" · ");
}

/** `[{ value, label, tone, icon }]` from an enum's labels and optional appearance. */
export function toOptions(labels, appearance = {}) {
  return Object.entries(labels).map(([value, label]) => ({
    value,
    label,
    ...appearance[value],
  }));
}

/** A job that was started on this device has no number until it is sent. */
export function getOrderNumberLabel({ number }) {
  return number ? `#${number}` : "New";
}

export function getWorkOrderName({ number, title }) {
  return number ? `#${number} ${title}` : title;
}

/** How a sentence refers to an order. */
export function getShortOrderName({ number, title }) {
  return number ? `#${number}` : `“${title}”`;
}

/** Undefined for a record that was found by its address. */
export function describeDistance({ distanceMeters }) {
  return distanceMeters === undefined ? undefined : `${distanceMeters} m away`;
}

export function describeAssignments({ workOrderCount, scheduleCount }) {
  return [
    workOrderCount > 0 && formatCount(workOrderCount, "unfinished work order"),
    scheduleCount > 0 && formatCount(scheduleCount, "schedule"),
  ]
    .filter(Boolean)
    .join(" and ");
}

/** The type of an order, or else its category. */
export function getWorkKindLabel({ workTypeName, category }) {
  return workTypeName ?? getLabel(CATEGORY_LABELS, category);
}

/** The server gives a `label` to a record that shares its name with another. */
export function getDisplayName({ label, name }) {
  return label ?? name;
}

/** The person of a log entry, or the machine of an equipment use. */
export function getTimeRecordName(record) {
  return (
    record.memberLabel ??
    record.memberName ??
    record.equipmentLabel ??
    record.equipmentName
  );
}

export function getAssigneeNames({ assignees }) {
  return (
    assignees
      .map(
        (assignee) =>
          `${getDisplayName(assignee)}${assignee.deactivated ? " (deactivated)" : ""}`,
      )
      .join(", ") || "Unassigned"
  );
}
