/** What the office does to a crew's orders and truck, without the crew knowing. */
import { setTimeout as delay } from "node:timers/promises";

import { runWithOverride } from "./deviceFaults";

// Longer than the error of the device's corrected clock, so that the order of events is certain.
const EVENT_GAP_MS = 2;

/** Whether work that begins now is refused. None of these is undone within a day. */
export function isClosedToCrew({ expected }) {
  return Boolean(
    expected.isReassigned ||
    expected.billedOrder ||
    expected.status === "cancelled",
  );
}

/** An action that runs `act` while the device is offline, on the days when the office is active. */
export function defineOfficeAct(act) {
  return async (day, order) => {
    if (!day.isOfficeActive) return;
    await runWithOverride(
      day,
      () => ({ isOffline: true }),
      async () => {
        await day.device.flush();
        await delay(EVENT_GAP_MS);
        await act(day, order);
        await delay(EVENT_GAP_MS);
      },
    );
  };
}

function fetchOrder({ admin }, order) {
  return admin.get(`/work-orders/${order.id}`);
}

/** Takes the order to each of `statuses` by way of In progress. Resolves to whether it could. */
async function moveThroughStatuses(day, order, statuses) {
  const { status, invoiceId, logEntries } = await fetchOrder(day, order);
  if (status === "cancelled" || invoiceId) return false;
  if (statuses.includes("completed") && logEntries.length === 0) return false;

  const isDirect = statuses[0] === "cancelled" && status !== "completed";
  const needsRestart = status !== "in_progress" && !isDirect;
  for (const to of needsRestart ? ["in_progress", ...statuses] : statuses)
    await day.admin.post("/status-changes", { workOrderId: order.id, to });
  Object.assign(order.expected, {
    status: statuses.at(-1),
    hasOfficeActs: true,
  });
  return true;
}

async function invoiceOrder(day, order) {
  // The invoice would refuse an unsent move, which the model cannot take back from the other order.
  if (day.device.getItems().some((item) => item.sourceWorkOrderId)) return;
  if (!(await moveThroughStatuses(day, order, ["completed"]))) return;
  await day.admin.post("/invoices", {
    workOrderIds: [order.id],
    billTo: "Granite Mutual",
  });
  const billedOrder = await fetchOrder(day, order);
  order.expected.billedOrder = billedOrder;
  for (const id of [
    ...billedOrder.logEntries.map((entry) => entry.id),
    ...order.expected.statusChangeIds,
  ])
    day.expected.refusableIds.add(id);
}

async function reassignOrder({ admin, choose, colleague, supervisor }, order) {
  await admin.patch(`/work-orders/${order.id}`, {
    assigneeIds: [choose([colleague, supervisor]).member.id],
  });
  Object.assign(order.expected, { isReassigned: true, hasOfficeActs: true });
}

async function retireTruck({ admin, truck, expected }) {
  await admin.patch(`/equipment/${truck.id}`, { status: "out_of_service" });
  expected.isTruckRetired = true;
}

function defineStatusAct(...statuses) {
  return defineOfficeAct((day, order) =>
    moveThroughStatuses(day, order, statuses),
  );
}

export const officeActs = {
  setUp(day) {
    day.isOfficeActive = day.choose([true, true, false]);
  },
  actions: [
    [1, defineStatusAct("cancelled")],
    [1, defineStatusAct("on_hold")],
    [1, defineStatusAct("completed", "in_progress")],
    [2, defineOfficeAct(invoiceOrder)],
    [1, defineOfficeAct(reassignOrder)],
    [1, defineOfficeAct(retireTruck)],
  ],
};
