import { formatCount } from "@townkeep/domain/format.js";

/** Resolves to whether to complete `workOrder`, after a question if something on it is left undone. */
export async function confirmCompletion({ feedback, memberState }, workOrder) {
  const uncheckedCount = workOrder.checklist.filter(
    (item) => !item.done,
  ).length;
  const reminders = [
    uncheckedCount > 0 &&
      `${formatCount(uncheckedCount, "checklist item is", "checklist items are")} not ticked.`,
    memberState.getValue("timer")?.workOrderId === workOrder.id &&
      "Your timer is still running, and its time is not logged yet.",
  ].filter(Boolean);
  if (reminders.length === 0) return true;
  return feedback.confirm({
    title: "Complete this work order?",
    message: reminders.join(" "),
    confirmLabel: "Complete anyway",
    cancelLabel: "Not yet",
  });
}
