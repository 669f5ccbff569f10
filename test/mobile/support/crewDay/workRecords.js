/** Every hour begun before the office closed its order or retired its truck must arrive, once. */
import { randomUUID } from "node:crypto";

import { getDurationMs, HOUR_MS } from "@townkeep/domain/timeSpans.js";
import pick from "lodash/pick";
import pull from "lodash/pull";
import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";
import union from "lodash/union";
import unionBy from "lodash/unionBy";

import { isClosedToCrew } from "./officeActs";

const { buildSpan, createEquipment } = globalThis.serverSide;

const COLD_PATCH = { desc: "Cold patch", qty: 2, unitCost: 18.5 };

const getHours = (span) => getDurationMs(span) / HOUR_MS;

function summarizeEntry(entry) {
  return {
    ...pick(entry, ["id", "memberId", "notes", "photoKeys"]),
    materials: entry.materials.map((line) =>
      pick(line, Object.keys(COLD_PATCH)),
    ),
    hours: getHours(entry),
  };
}

function summarizeUse(use) {
  return { id: use.id, hours: getHours(use) };
}

function addExpectedEntry({ expected }, entry) {
  expected.entries.push(entry);
  if (expected.status === "open") expected.status = "in_progress";
}

/** `start` is long ago unless it is given. */
async function saveShift(day, order, { start, isOrderClosed, isTruckRetired }) {
  const { device, choose, crew, truck, expected } = day;
  const records = await device.saveLog(order, {
    start,
    hours: choose([0.5, 1, 2, 3]),
    members: choose([crew.slice(0, 1), crew]),
    equipment: choose([[], [truck]]),
    materials: choose([[], [COLD_PATCH]]),
    photoKeys: choose([false, false, true]) ? [await device.storePhoto()] : [],
  });

  for (const { recordType, recordId: id, payload, photoKeys = [] } of records) {
    const isUse = recordType === "equipmentUse";
    if (isOrderClosed || (isUse && isTruckRetired)) {
      expected.refusedWorkIds.push(id);
      expected.refusableIds.add(id);
    } else if (isUse) {
      order.expected.uses.push(summarizeUse({ ...payload, id }));
    } else {
      addExpectedEntry(order, summarizeEntry({ ...payload, id, photoKeys }));
    }
  }
}

async function stopTimer(day) {
  const { order, ...shift } = day.timedShift;
  const { memberState, timer } = day.device.runtime;
  const start = memberState.getValue("timer").startedAt;
  await saveShift(day, order, { ...shift, start });
  await timer.clear();
  day.timedShift = null;
}

async function restartTimer(day, order) {
  if (day.timedShift) await stopTimer(day);
  await day.device.runtime.timer.start(order);
  day.timedShift = {
    order,
    isOrderClosed: isClosedToCrew(order),
    isTruckRetired: day.expected.isTruckRetired,
  };
}

/** A change made now to billed work is rightly refused. A device drops an order once it learns of a reassignment. */
function chooseEditableEntry({ choose, device }, order) {
  const { expected } = order;
  const billedIds = expected.billedOrder?.logEntries.map(({ id }) => id) ?? [];
  if (expected.isReassigned && !device.getWorkOrder(order)) return undefined;
  return choose(expected.entries.filter(({ id }) => !billedIds.includes(id)));
}

/** The app does not offer to remove the only entry of an order that may be completed. */
function takeRemovableEntry(day, order) {
  const { entries, status } = order.expected;
  if (entries.length === 1 && [null, "completed"].includes(status))
    return undefined;
  const entry = chooseEditableEntry(day, order);
  pull(entries, entry);
  return entry;
}

async function correctEntry(day, order) {
  const entry = chooseEditableEntry(day, order);
  if (!entry) return;
  Object.assign(entry, { hours: day.choose([1, 4]), notes: randomUUID() });
  const removedPhotoKeys = day.choose([false, true])
    ? entry.photoKeys.splice(0)
    : [];
  await day.device.correctEntry(
    order,
    entry.id,
    { ...buildSpan(entry), notes: entry.notes },
    { removedPhotoKeys },
  );
}

async function deleteEntry(day, order) {
  const entry = takeRemovableEntry(day, order);
  if (entry) await day.device.deleteEntry(order, entry.id);
}

async function moveEntry(day, order) {
  const targetOrder = day.orders.find((other) => other !== order);
  const entry = !isClosedToCrew(targetOrder) && takeRemovableEntry(day, order);
  if (!entry) return;
  await day.device.moveEntry(order, entry.id, targetOrder);
  addExpectedEntry(targetOrder, entry);
}

/** Billed entries stay as they were billed, but can still gain their photos. */
function listExpectedEntries({ entries, billedOrder }) {
  const billedEntries = (billedOrder?.logEntries ?? []).map((entry) => ({
    ...summarizeEntry(entry),
    photoKeys: union(
      entry.photoKeys,
      entries.find(({ id }) => id === entry.id)?.photoKeys,
    ),
  }));
  return unionBy(billedEntries, entries, "id");
}

function calculateExpectedCost({ crew, truck }, entries, uses) {
  const getEntryCost = ({ memberId, hours, materials }) =>
    hours * crew.find(({ id }) => id === memberId).hourlyRate +
    sumBy(materials, ({ qty, unitCost }) => qty * unitCost);
  return sumBy(entries, getEntryCost) + sumBy(uses, "hours") * truck.hourlyRate;
}

function verifyOrder(day, { stored, expected }) {
  const entries = listExpectedEntries(expected);
  expect({
    entries: sortBy(stored.logEntries.map(summarizeEntry), "id"),
    uses: sortBy(stored.equipmentUses.map(summarizeUse), "id"),
    costTotal: stored.costTotal,
  }).toEqual({
    entries: sortBy(entries, "id"),
    uses: sortBy(expected.uses, "id"),
    costTotal: calculateExpectedCost(day, entries, expected.uses),
  });
}

export const workRecords = {
  async setUp(day) {
    day.crew = [day.worker.member, day.colleague.member];
    day.truck = await createEquipment(day.admin);
    day.expected.refusedWorkIds = [];
    for (const order of day.orders)
      Object.assign(order.expected, { entries: [], uses: [] });
  },
  actions: [
    [5, (day, order) => saveShift(day, order, {})],
    [4, restartTimer],
    [2, correctEntry],
    [1, deleteEntry],
    [2, moveEntry],
  ],
  finishDay: (day) => day.timedShift && stopTimer(day),
  verify(day) {
    for (const order of day.orders) verifyOrder(day, order);
    const refusedIds = day.device
      .getItems()
      .filter(({ state }) => state === "needs_attention")
      .map(({ recordId }) => recordId);
    expect(refusedIds).toEqual(
      expect.arrayContaining(day.expected.refusedWorkIds),
    );
  },
};
