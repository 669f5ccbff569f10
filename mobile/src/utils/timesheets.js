import { getLabel } from "@townkeep/domain/enums.js";
import { formatNumber } from "@townkeep/domain/format.js";
import {
  FIGURE_LABELS,
  OTHER_HOURS_LABELS,
  WORK_CODE,
} from "@townkeep/domain/timesheets/hourLines.js";
import round from "lodash/round";

import { joinFacts } from "./text";

export function formatHours(hours) {
  return formatNumber(round(hours, 2));
}

export function formatHoursChange(hours) {
  return `${hours < 0 ? "−" : "+"}${formatHours(Math.abs(hours))}`;
}

/** "32 regular · 2 overtime", without the figures that are zero. */
export function describeFigures(figures) {
  const parts = Object.entries(FIGURE_LABELS).map(
    ([name, label]) =>
      figures[name] && `${formatHours(figures[name])} ${label.toLowerCase()}`,
  );
  return joinFacts(...parts) || "No hours";
}

export function getCodeLabel({ code, overtime }) {
  if (code === WORK_CODE) return overtime ? "Overtime" : "Regular";
  return `${getLabel(OTHER_HOURS_LABELS, code)}${overtime ? " overtime" : ""}`;
}

/** "Regular −3 h · Overtime +8 h". */
export function describeAdjustment({ parts }) {
  return joinFacts(
    ...parts.map((part) => {
      const account = part.accountCode ? ` (${part.accountCode})` : "";
      return `${getCodeLabel(part)} ${formatHoursChange(part.hours)} h${account}`;
    }),
  );
}

export function getApprovalLabel({ approved }) {
  return approved ? "Approved" : "Not approved";
}
