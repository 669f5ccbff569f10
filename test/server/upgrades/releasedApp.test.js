/** The requests of a phone that still runs release 1.0.0, and the fields that it reads in the answers. */
import assert from "node:assert/strict";
import { after, before, test } from "node:test";

import pick from "lodash/pick.js";

import { buildFormat1Entries } from "../../mobile/support/outboxFormat1.js";
import {
  buildUploadForm,
  createEquipment,
  createImage,
  createTown,
  createWorkOrder,
  getWorkOrder,
  logWork,
} from "../../support/factories.js";
import { startTestServer } from "../../support/testServer.js";

const PHOTO_KEY = "5f0c7c52-6f0b-4c57-9a55-2f4b1a7f0a11";
const PATHS = {
  logEntry: "/log-entries",
  equipmentUse: "/equipment-uses",
  statusChange: "/status-changes",
  checklistItem: "/checklist-items",
  issue: "/issues",
};

let server, town, workOrder, results;

async function sendItem(client, { recordType, recordId, action, payload }) {
  const recordPath = `${PATHS[recordType]}/${recordId}`;
  if (action === "create")
    return client.post(PATHS[recordType], { ...payload, id: recordId });
  if (action === "patch") return client.patch(recordPath, payload);
  if (action === "delete")
    return client.delete(`${recordPath}?${new URLSearchParams(payload)}`);
  const photo = await createImage().jpeg().toBuffer();
  await client.post("/media", buildUploadForm(photo, { id: payload.photoKey }));
  return client.patch(recordPath, { addPhotoKeys: [payload.photoKey] });
}

before(async () => {
  server = await startTestServer();
  town = await createTown(server);
  const { admin, worker } = town;
  workOrder = await createWorkOrder(admin, {
    assignees: [worker],
    checklist: ["Cones out"],
  });
  const entries = buildFormat1Entries({
    ownerId: worker.member.id,
    workOrderId: workOrder.id,
    equipmentId: (await createEquipment(admin)).id,
    checklistItemId: workOrder.checklist[0].id,
    deletedEntryId: (await logWork(worker, workOrder)).id,
    photoKey: PHOTO_KEY,
  });
  results = [];
  for (const item of entries.map(([, json]) => JSON.parse(json)))
    results.push({ item, record: await sendItem(worker, item) });
});

after(() => server.stop());

test("every kind of item that its outbox sends is stored", async () => {
  const { status, costTotal, logEntries, checklist } = await getWorkOrder(
    town.admin,
    workOrder,
  );

  assert.deepEqual(
    {
      status,
      costTotal,
      entries: logEntries.map((entry) => pick(entry, ["notes", "photoKeys"])),
      isTicked: checklist[0].done,
      reportText: (await town.admin.get("/issues")).items[0].text,
    },
    {
      status: "completed",
      costTotal: 60 + 37 + 130,
      entries: [{ notes: "Corrected", photoKeys: [PHOTO_KEY] }],
      isTicked: true,
      reportText: "Sinkhole",
    },
  );
});

test("each answer has the fields from which it updates its copy of the order", () => {
  const expectedFieldsByType = {
    logEntry: { laborCost: 60, materialsCost: 37 },
    equipmentUse: { cost: 130 },
    checklistItem: { done: true },
    statusChange: { to: "completed" },
  };
  const orderResults = results.filter(
    ({ item }) => item.workOrderId && item.action !== "delete",
  );

  assert.equal(orderResults.length, 6);
  for (const { item, record } of orderResults) {
    const expectedFields = {
      id: item.recordId,
      workOrderId: workOrder.id,
      ...expectedFieldsByType[item.recordType],
    };
    assert.deepEqual(pick(record, Object.keys(expectedFields)), expectedFields);
  }
});

test("the lists that it stores for offline work still answer its queries", async () => {
  const { worker } = town;
  const assigneeId = worker.member.id;
  const lists = await Promise.all([
    worker.get("/work-orders", {
      assigneeId,
      sort: "priority",
      status: "open,in_progress,on_hold",
      limit: 200,
    }),
    worker.get("/work-orders", { assigneeId, status: "completed,cancelled" }),
    worker.get("/equipment", { limit: 200 }),
    worker.get("/materials", { limit: 200 }),
  ]);

  assert.deepEqual(
    lists.map(({ items }) => items.length),
    [0, 1, 1, 1],
  );
});
