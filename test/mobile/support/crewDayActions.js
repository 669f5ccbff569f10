/**
 * What a crew can do in a day. Each action changes the device and, in the simplest possible way,
 * `day.expected`: a record of what was entered that shares no code with the outbox.
 */
import { randomUUID } from "node:crypto";

import { getStatusActions } from "@townkeep/domain/lifecycle.js";
import { buildTarget } from "@townkeep/mobile/src/utils/workRecords";

const { buildSpan, waitUntil, TEST_POSITION } = globalThis.serverSide;

function addExpectedEntry(expectedOrder, entry) {
  expectedOrder.entries.push(entry);
  if (expectedOrder.status === "open") expectedOrder.status = "in_progress";
}

/** The app does not offer to remove a completed order's only entry. */
function takeRemovableEntry({ choose }, expectedOrder) {
  const { entries, status } = expectedOrder;
  if (entries.length <= (status === "completed" ? 1 : 0)) return null;
  return entries.splice(entries.indexOf(choose(entries)), 1)[0];
}

async function logCrewWork(
  { device, choose, crew, truck },
  order,
  expectedOrder,
) {
  const hours = choose([0.5, 1, 2, 3]);
  const members = choose([crew.slice(0, 1), crew]);
  const equipment = choose([[], [truck]]);
  const materials = choose([
    [],
    [{ desc: "Cold patch", qty: 2, unitCost: 18.5 }],
  ]);
  const photoKeys = choose([false, false, true])
    ? [await device.storePhoto()]
    : [];
  const knownIds = device.getWorkOrder(order).logEntries.map(({ id }) => id);
  await device.logWork(order, {
    hours,
    members,
    equipment,
    materials,
    photoKeys,
  });

  const newEntries = device
    .getWorkOrder(order)
    .logEntries.filter(({ id }) => !knownIds.includes(id));
  members.forEach(({ id: memberId }, index) => {
    const { id } = newEntries.find((entry) => entry.memberId === memberId);
    const extras =
      index === 0 ? { materials, photoKeys } : { materials: [], photoKeys: [] };
    addExpectedEntry(expectedOrder, {
      id,
      memberId,
      hours,
      notes: "",
      ...extras,
    });
  });
  if (equipment.length > 0) expectedOrder.truckHours.push(hours);
}

async function correctEntry({ device, choose }, order, expectedOrder) {
  const entry = choose(expectedOrder.entries);
  if (!entry) return;
  Object.assign(entry, { hours: choose([1, 4]), notes: randomUUID() });
  const removedPhotoKeys = choose([false, true])
    ? entry.photoKeys.splice(0)
    : [];
  await device.correctEntry(
    order,
    entry.id,
    { ...buildSpan(entry), notes: entry.notes },
    { removedPhotoKeys },
  );
}

async function deleteEntry(day, order, expectedOrder) {
  const entry = takeRemovableEntry(day, expectedOrder);
  if (entry) await day.device.deleteEntry(order, entry.id);
}

async function moveEntry(day, order, expectedOrder) {
  const entry = takeRemovableEntry(day, expectedOrder);
  if (!entry) return;
  const targetOrder = day.orders.find((other) => other !== order);
  await day.device.moveEntry(order, entry.id, targetOrder);
  addExpectedEntry(day.expected.orders.get(targetOrder), entry);
}

async function changeStatus({ device, choose, worker }, order, expectedOrder) {
  const { to } = choose(getStatusActions(expectedOrder, worker.member));
  if (to === "completed" && expectedOrder.entries.length === 0) return;
  await device.changeStatus(order, to);
  expectedOrder.status = to;
}

async function toggleChecklistItem({ device }, order, expectedOrder) {
  expectedOrder.isChecked = !expectedOrder.isChecked;
  const target = buildTarget(order, "checklistItem", order.checklist[0].id);
  await device.runtime.outbox.updateRecord(target, {
    changes: { done: expectedOrder.isChecked },
  });
}

async function reportProblem({ device, expected, name }) {
  const recordId = randomUUID();
  await device.runtime.outbox.createRecords([
    {
      recordType: "issue",
      recordId,
      payload: { category: "road", text: name, ...TEST_POSITION },
    },
  ]);
  expected.issueIds.push(recordId);
}

function sendOutbox({ device }) {
  return device.flush();
}

function refetchOrders({ device }) {
  return device.runtime.queryClient
    .invalidateQueries()
    .then(device.refresh)
    .catch(() => {});
}

function crashWhileSending({ device, random }) {
  return device.crashWhileSending(1 + Math.floor(random() * 40));
}

async function expireSession({ device, server, worker }) {
  await server.createClient(device.getSession().token).post("/auth/logout");
  await device.flush();

  const { override } = device.switches;
  device.switches.override = null;
  await device.refresh().catch(() => {});
  await waitUntil(() => !device.getSession().token);
  await device.signIn(worker);
  device.switches.override = override;
}

/** An action is listed once for each unit of its likelihood. */
export const CREW_DAY_ACTIONS = [
  ...Array(5).fill(logCrewWork),
  ...Array(4).fill(changeStatus),
  ...Array(3).fill(sendOutbox),
  ...Array(2).fill(correctEntry),
  ...Array(2).fill(crashWhileSending),
  deleteEntry,
  moveEntry,
  toggleChecklistItem,
  reportProblem,
  refetchOrders,
  expireSession,
];
