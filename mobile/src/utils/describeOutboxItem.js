import { WORK_ORDER_STATUS_LABELS } from "@townkeep/domain/enums.js";

import { joinFacts } from "./text";

const WORK_RECORDS = {
  logEntry: { icon: "time-outline", noun: "Log entry" },
  equipmentUse: { icon: "bus-outline", noun: "Equipment use" },
};

/** ListRow props for an outbox item. `format` is from useFormat. */
export function describeOutboxItem(
  { recordType, action, payload, preview },
  format,
) {
  if (action === "attachPhoto")
    return { icon: "image-outline", title: "Photo" };
  if (recordType === "issue")
    return {
      icon: "megaphone-outline",
      title: "Problem report",
      subtitle: payload.text,
    };
  if (recordType === "statusChange") {
    return {
      icon: "flag-outline",
      title: `Status: ${WORK_ORDER_STATUS_LABELS[payload.to]}`,
      subtitle: payload.note,
    };
  }
  if (recordType === "checklistItem") {
    return {
      icon: "checkbox-outline",
      title: `Checklist item ${payload.done ? "ticked" : "unticked"}`,
      subtitle: preview.text,
    };
  }

  const { icon, noun } = WORK_RECORDS[recordType];
  const name = preview.memberName ?? preview.equipmentName;
  if (action === "create")
    return {
      icon,
      title: noun,
      subtitle: joinFacts(name, format.formatSpan(payload)),
    };
  return {
    icon,
    title: `${noun} ${action === "delete" ? "deleted" : "corrected"}`,
    subtitle: name,
  };
}
