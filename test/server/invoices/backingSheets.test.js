import assert from "node:assert/strict";
import { after, test } from "node:test";

import {
  allocateEquipment,
  createAdmin,
  createEquipment,
  createStaffClient,
  logWork,
  uploadPhoto,
} from "../../support/factories.js";
import {
  createCompletedOrder,
  createInvoice,
  pickColumns,
} from "../../support/financeFactories.js";
import { acquireSharedServer } from "../../support/sharedServer.js";

const server = await acquireSharedServer();
after(server.release);
const admin = await createAdmin(server);

async function createMemberId(jobTitle) {
  return (
    await admin.post("/members", {
      name: "Eli Private",
      hourlyRate: 40,
      jobTitle,
    })
  ).id;
}

async function createBackedDraft(workOrders, backingPhotoKeys) {
  const { id } = await createInvoice(admin, workOrders);
  return admin.patch(`/invoices/${id}`, {
    hasBackingSheet: true,
    backingPhotoKeys,
  });
}

async function getFirstOrder({ id }) {
  return (await admin.get(`/invoices/${id}/backing-sheet`)).workOrders[0];
}

test("an invoice has no backing sheet unless it is chosen", async () => {
  const draft = await createInvoice(admin, [await createCompletedOrder(admin)]);

  await assert.rejects(getFirstOrder(draft), { code: "not_found" });
});

test("hours are summed by local date, job title and rate, without names", async () => {
  const memberId = await createMemberId("Electrician");
  const workOrder = await createCompletedOrder(admin, { memberId });
  await logWork(admin, workOrder, {
    memberId: await createMemberId("Electrician"),
  });
  await logWork(admin, workOrder, {
    memberId,
    start: "2026-01-13T01:00:00.000Z",
    hours: 1,
    overtime: true,
  });

  const backing = await getFirstOrder(await createBackedDraft([workOrder]));
  assert.deepEqual(
    pickColumns(
      backing.labor,
      "date",
      "jobTitle",
      "durationMs",
      "hourlyRate",
      "overtimeMultiplier",
      "cost",
    ),
    [
      ["2026-01-12", "Electrician", 14_400_000, 40, null, 160],
      ["2026-01-12", "Electrician", 3_600_000, 40, 1.5, 60],
    ],
  );
  assert.doesNotMatch(JSON.stringify(backing), /Eli Private/);
});

test("labor, machines, materials and bills add up to the draft's subtotal", async () => {
  const workOrder = await createCompletedOrder(admin, {
    materials: [{ desc: "Wire", qty: 3, unitCost: 0.335 }],
  });
  await allocateEquipment(admin, workOrder, await createEquipment(admin));
  await admin.post("/outside-costs", {
    workOrderId: workOrder.id,
    kind: "contract",
    vendor: "Ridge Concrete",
    date: "2026-01-13",
    amount: 900,
  });
  const draft = await createBackedDraft([workOrder]);

  const { labor, equipment, materials, bills, costTotal } =
    await getFirstOrder(draft);
  assert.deepEqual(
    [...labor, ...equipment, ...materials, ...bills].map(({ cost }) => cost),
    [100, 130, 1.01, 900],
  );
  assert.equal(costTotal, draft.subtotal);
});

test("work that arrived after invoicing is left out", async () => {
  const workOrder = await createCompletedOrder(admin);
  const draft = await createBackedDraft([workOrder]);
  await logWork(admin, workOrder);

  assert.equal((await getFirstOrder(draft)).costTotal, 100);
});

test("a job title is read when the invoice is issued, and then frozen", async () => {
  const memberId = await createMemberId("Laborer");
  const draft = await createBackedDraft([
    await createCompletedOrder(admin, { memberId }),
  ]);
  await admin.patch(`/members/${memberId}`, { jobTitle: "Driver" });
  await admin.post(`/invoices/${draft.id}/issue`);
  await admin.patch(`/members/${memberId}`, { jobTitle: "Foreman" });

  assert.equal((await getFirstOrder(draft)).labor[0].jobTitle, "Driver");
});

test("only chosen photos of the invoice's own orders are printed", async () => {
  const photoKeys = [await uploadPhoto(admin), await uploadPhoto(admin)];
  const workOrder = await createCompletedOrder(admin, { photoKeys });
  const draft = await createBackedDraft(
    [workOrder],
    [photoKeys[1], await uploadPhoto(admin)],
  );

  assert.deepEqual(draft.backingPhotoKeys, [photoKeys[1]]);
  assert.deepEqual((await getFirstOrder(draft)).photoKeys, [photoKeys[1]]);
});

test("an issued sheet's photo stays readable after its comment is deleted", async () => {
  const supervisor = await createStaffClient(server, admin, {
    role: "supervisor",
  });
  const key = await uploadPhoto(supervisor);
  const workOrder = await createCompletedOrder(admin);
  const comment = await supervisor.post("/comments", {
    workOrderId: workOrder.id,
    text: "The damage",
    mediaKeys: [key],
  });
  const draft = await createBackedDraft([workOrder], [key]);
  await admin.post(`/invoices/${draft.id}/issue`);
  await supervisor.delete(`/comments/${comment.id}`);

  assert.equal((await admin.request("GET", `/media/${key}`)).status, 200);
});
