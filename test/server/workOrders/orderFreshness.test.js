import assert from "node:assert/strict";
import { after, test } from "node:test";

import {
  allocateEquipment,
  changeStatus,
  createAsset,
  createEquipment,
  createIssue,
  createTown,
  createWorkOrder,
  getWorkOrder,
  logWork,
  uploadPhoto,
} from "../../support/factories.js";
import { createTestClock } from "../../support/testClock.js";
import { startTestServer } from "../../support/testServer.js";

const server = await startTestServer({ clock: createTestClock() });
after(server.stop);
const { admin, worker } = await createTown(server);

async function linkNewIssue(workOrder) {
  const { id } = await createIssue(admin);
  await admin.post(`/issues/${id}/duplicate`, { workOrderId: workOrder.id });
}

/** The detail of an order on hold that has one record of every kind. */
async function createFullOrder() {
  const workOrder = await createWorkOrder(admin, {
    assignees: [worker],
    assetId: (await createAsset(admin)).id,
    checklist: ["Cones"],
  });
  await logWork(worker, workOrder);
  await allocateEquipment(worker, workOrder, await createEquipment(admin));
  await linkNewIssue(workOrder);
  await changeStatus(admin, workOrder, "on_hold");
  return getWorkOrder(admin, workOrder);
}

const PAGE_CHANGES = {
  "a tick": ({ checklist }) =>
    worker.patch(`/checklist-items/${checklist[0].id}`, { done: true }),
  "an entry's photo": async ({ logEntries }) =>
    worker.patch(`/log-entries/${logEntries[0].id}`, {
      addPhotoKeys: [await uploadPhoto(worker)],
    }),
  "linking a report": linkNewIssue,
  "unlinking a report": ({ issues }) =>
    admin.post(`/issues/${issues[0].id}/restore`),
  "a linked report's photo": async ({ issues }) =>
    admin.patch(`/issues/${issues[0].id}`, {
      addPhotoKeys: [await uploadPhoto(admin)],
    }),
  "a second reason for a hold": (workOrder) =>
    changeStatus(worker, workOrder, "on_hold", { note: "Rain" }),
  "editing the asset": ({ assetId }) =>
    admin.patch(`/assets/${assetId}`, { notes: "Live wires" }),
  "renaming a machine": ({ equipmentUses }) =>
    admin.patch(`/equipment/${equipmentUses[0].equipmentId}`, { name: "Plow" }),
  "renaming an assignee": () =>
    admin.patch(`/members/${worker.member.id}`, { name: "Ana Meadow" }),
  "renaming the author of a status change": () =>
    admin.patch(`/members/${admin.member.id}`, { name: "Ruth Meadow" }),
};

for (const [description, changePage] of Object.entries(PAGE_CHANGES)) {
  test(`${description} moves the order's updatedAt`, async () => {
    const workOrder = await createFullOrder();
    await changePage(workOrder);
    const { updatedAt } = await getWorkOrder(admin, workOrder);
    assert.ok(updatedAt > workOrder.updatedAt);
  });
}
