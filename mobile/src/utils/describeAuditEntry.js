import { CATEGORY_LABELS, PRIORITY_LABELS } from "@townkeep/domain/enums.js";
import { formatCalendarDate, formatNumber } from "@townkeep/domain/format.js";
import truncate from "lodash/truncate";
import uniq from "lodash/uniq";
import upperFirst from "lodash/upperFirst";

import { getFieldLabel } from "./fieldLabels";
import { joinFacts } from "./text";

const MAX_VALUE_LENGTH = 160;

const RECORD_TYPE_LABELS = {
  workOrder: "Work order",
  logEntry: "Log entry",
  equipmentUse: "Equipment use",
};

function createValueFormatters(format, namesById) {
  const formatId = (id) => namesById.get(id) ?? "another";
  return {
    category: (category) => CATEGORY_LABELS[category],
    priority: (priority) => PRIORITY_LABELS[priority],
    dueDate: formatCalendarDate,
    start: format.formatDateTime,
    end: format.formatDateTime,
    hourlyRate: format.formatRate,
    overtime: (isOvertime) => (isOvertime ? "yes" : "no"),
    assetId: formatId,
    memberId: formatId,
    equipmentId: formatId,
    workOrderId: formatId,
    assigneeIds: (ids) => ids.map(formatId).join(", "),
    checklist: (texts) => texts.join(", "),
    photoKeys: (keys) => String(keys.length),
    materials: (materials) =>
      materials
        .map(
          ({ desc, qty, unitCost }) =>
            `${desc} ${formatNumber(qty)} × ${format.formatUnitPrice(unitCost)}`,
        )
        .join(", "),
  };
}

/** `{ title, note }` for an audit entry, with names in place of ids. `format` is from useFormat. */
export function describeAuditEntry(
  { recordType, recordId, action, before, after },
  format,
  namesById,
) {
  if (recordType === "checklistItem") {
    return {
      title: `Checklist item ${after.done ? "ticked" : "unticked"}`,
      note: namesById.get(recordId),
    };
  }
  if (action === "delete") {
    return {
      title: `${RECORD_TYPE_LABELS[recordType]} deleted`,
      note: joinFacts(
        before.memberName ?? before.equipmentName,
        format.formatSpan(before),
      ),
    };
  }

  const formatters = createValueFormatters(format, namesById);
  function describeChange(fieldName) {
    if (["lat", "lng"].includes(fieldName)) return "Pin moved";
    const formatValue = formatters[fieldName] ?? String;
    const [beforeText, afterText] = [before[fieldName], after[fieldName]].map(
      (value) =>
        (value !== null &&
          truncate(formatValue(value), { length: MAX_VALUE_LENGTH })) ||
        "none",
    );
    return `${upperFirst(getFieldLabel(fieldName))}: ${beforeText} → ${afterText}`;
  }
  return {
    title: `${RECORD_TYPE_LABELS[recordType]} edited`,
    note: uniq(Object.keys(after).map(describeChange)).join("\n"),
  };
}
