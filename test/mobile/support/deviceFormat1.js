/** What release 1 stored beside the outbox. Never change these values: phones hold them. */

export const FORMAT_1_SPAN = {
  start: "2026-01-12T12:00:00.000Z",
  end: "2026-01-12T16:00:00.000Z",
};

/** `[key, json]` for an order's copies, a draft on each of two orders, the timer and the crew. */
export function buildFormat1DeviceEntries({
  memberId,
  workOrderId,
  timedOrderId,
  updatedAt,
}) {
  const summary = {
    id: workOrderId,
    number: 1,
    title: "Patch pothole",
    category: "road",
    priority: "normal",
    status: "open",
    address: null,
    dueDate: null,
    assignees: [{ id: memberId, name: "Ana Field" }],
    createdAt: "2026-01-12T11:00:00.000Z",
    updatedAt,
  };
  const detail = {
    ...summary,
    description: "",
    lat: 42.61,
    lng: -72.93,
    assetId: null,
    assigneeIds: [memberId],
    invoiceId: null,
    costTotal: 0,
    asset: null,
    checklist: [],
    statusChanges: [],
    logEntries: [],
    equipmentUses: [],
    issues: [],
  };
  const orderFields = { workOrderId, number: 1, title: "Patch pothole" };
  const valuesByKey = {
    [`cache:${memberId}:assignedWorkOrders`]: {
      queryKey: ["assignedWorkOrders"],
      data: [summary],
    },
    [`cache:${memberId}:getWorkOrder:${workOrderId}`]: {
      queryKey: ["getWorkOrder", workOrderId],
      data: detail,
    },
    [`member:${memberId}:logDraft:${workOrderId}`]: {
      id: "0b0e4f0c-5a0e-4a55-9d53-6f4f6f0d8a11",
      ...orderFields,
      ...FORMAT_1_SPAN,
      isTimed: false,
      memberIds: [memberId],
      equipmentIds: [],
      overtime: true,
      splitShift: false,
      notes: "Half done",
      materials: [{ desc: "Cold patch", qty: "2", unitCost: 18.5 }],
      photoKeys: [],
    },
    [`member:${memberId}:logDraft:${timedOrderId}`]: {
      workOrderId: timedOrderId,
      number: 2,
      title: "Patch pothole",
      ...FORMAT_1_SPAN,
      isTimed: true,
    },
    [`member:${memberId}:timer`]: {
      ...orderFields,
      startedAt: FORMAT_1_SPAN.end,
    },
    [`member:${memberId}:crew`]: {
      date: "2026-01-12",
      memberIds: [memberId],
      equipmentIds: [],
    },
    [`member:${memberId}:lastSyncedAt`]: FORMAT_1_SPAN.start,
  };
  return Object.entries(valuesByKey).map(([key, value]) => [
    `townkeep:${key}`,
    JSON.stringify(value),
  ]);
}
