import assert from "node:assert/strict";
import { after, describe, test } from "node:test";

import { addDays } from "@townkeep/domain/calendar.js";

import {
  changeStatus,
  createAsset,
  createStaffClient,
  createTown,
  createWorkOrder,
  logWork,
} from "../support/factories.js";
import {
  createCompletedOrder,
  createInvoice,
} from "../support/financeFactories.js";
import { createTestClock } from "../support/testClock.js";
import { startTestServer } from "../support/testServer.js";

const clock = createTestClock();
const server = await startTestServer({ clock });
after(server.stop);
const { admin, supervisor, worker, colleague } = await createTown(server);

const createAssignedOrder = () =>
  createWorkOrder(supervisor, { assignees: [worker] });

/** Oldest first. */
async function listKinds(client, workOrder) {
  const { items } = await client.get("/notifications");
  return items
    .filter(({ workOrderId }) => workOrderId === workOrder.id)
    .map(({ kind }) => kind)
    .reverse();
}

async function getLatest(client) {
  return (await client.get("/notifications")).items[0];
}

test("reassigning tells the person taken off and the person assigned", async () => {
  const workOrder = await createAssignedOrder();
  await admin.patch(`/work-orders/${workOrder.id}`, {
    assigneeIds: [colleague.member.id],
  });
  assert.deepEqual(
    [await listKinds(worker, workOrder), await listKinds(colleague, workOrder)],
    [["assigned", "unassigned"], ["assigned"]],
  );
});

test("an assignee is told when the order turns urgent and when it is cancelled", async () => {
  const workOrder = await createAssignedOrder();
  await admin.patch(`/work-orders/${workOrder.id}`, { priority: "urgent" });
  await changeStatus(admin, workOrder, "cancelled");
  assert.deepEqual(await listKinds(worker, workOrder), [
    "assigned",
    "urgent",
    "cancelled",
  ]);
});

test("the creator is told when the order is put on hold and when it is completed", async () => {
  const workOrder = await createAssignedOrder();
  await logWork(worker, workOrder);
  for (const status of ["on_hold", "in_progress", "completed"])
    await changeStatus(worker, workOrder, status);
  assert.deepEqual(await listKinds(supervisor, workOrder), [
    "on_hold",
    "completed",
  ]);
});

test("nobody is told of their own act", async () => {
  const workOrder = await createWorkOrder(supervisor, {
    assignees: [supervisor],
  });
  await changeStatus(supervisor, workOrder, "cancelled");
  assert.deepEqual(await listKinds(supervisor, workOrder), []);
});

test("only an urgent assignment is mailed", async () => {
  const newMember = await createStaffClient(server, admin);
  await createWorkOrder(admin, { assignees: [newMember] });
  const { number } = await createWorkOrder(admin, {
    assignees: [newMember],
    priority: "urgent",
    title: "Sinkhole",
  });
  assert.equal(
    (await server.mail.takeMail(newMember.email)).subject,
    `Urgent: #${number} Sinkhole`,
  );
});

test("a line break in a title cannot add a mail header", async () => {
  const newMember = await createStaffClient(server, admin);
  await createWorkOrder(admin, {
    assignees: [newMember],
    priority: "urgent",
    title: "Hole\r\nX-Extra: yes",
  });
  assert.equal(
    (await server.mail.takeMail(newMember.email)).headers.has("x-extra"),
    false,
  );
});

test("marking one notification read lowers the unread count by one", async () => {
  await createAssignedOrder();
  const { items, unreadCount } = await worker.get("/notifications");
  assert.equal(
    (await worker.post("/notifications/read", { ids: [items[0].id] }))
      .unreadCount,
    unreadCount - 1,
  );
});

test("an assignee is told of someone else's hold, resume, completion and reopening", async () => {
  const workOrder = await createAssignedOrder();
  await logWork(admin, workOrder);
  for (const status of ["on_hold", "in_progress", "completed", "in_progress"])
    await changeStatus(admin, workOrder, status);
  assert.deepEqual(await listKinds(worker, workOrder), [
    "assigned",
    "on_hold",
    "resumed",
    "completed",
    "reopened",
  ]);
});

for (const notes of [["Gas line"], ["Rain", "Gas line"]]) {
  test(`the crew is given reason ${notes.length} for a hold`, async () => {
    const workOrder = await createAssignedOrder();
    await logWork(worker, workOrder);
    for (const note of notes)
      await changeStatus(admin, workOrder, "on_hold", { note });
    assert.equal((await getLatest(worker)).note, "Gas line");
  });
}

test("an assignee is told the new due date", async () => {
  const { id } = await createAssignedOrder();
  await admin.patch(`/work-orders/${id}`, { dueDate: "2030-05-01" });
  const { kind, details } = await getLatest(worker);
  assert.deepEqual([kind, details], ["due_date", { dueDate: "2030-05-01" }]);
});

test("the creator is told of a cancellation", async () => {
  const workOrder = await createAssignedOrder();
  await changeStatus(admin, workOrder, "cancelled");
  assert.deepEqual(await listKinds(supervisor, workOrder), ["cancelled"]);
});

for (const [edit, patch, expectedKinds] of [
  [
    "assigned someone",
    { assigneeIds: [worker.member.id, colleague.member.id] },
    ["completed"],
  ],
  ["only edited the title", { title: "Patch two potholes" }, []],
]) {
  test(`an office member who ${edit} gets ${expectedKinds.length} notices of completion`, async () => {
    const workOrder = await createAssignedOrder();
    await admin.patch(`/work-orders/${workOrder.id}`, patch);
    await logWork(worker, workOrder);
    await changeStatus(worker, workOrder, "completed");
    assert.deepEqual(await listKinds(admin, workOrder), expectedKinds);
  });
}

test("the other supervisors are told when the creator is deactivated", async () => {
  const creator = await createStaffClient(server, admin, {
    role: "supervisor",
  });
  const workOrder = await createWorkOrder(creator, { assignees: [worker] });
  await admin.patch(`/members/${creator.member.id}`, { active: false });
  await logWork(worker, workOrder);
  await changeStatus(worker, workOrder, "on_hold");
  assert.deepEqual(await listKinds(supervisor, workOrder), ["on_hold"]);
});

test("a notification says where", async () => {
  const { id: assetId } = await createAsset(admin, { name: "Elm Park" });
  await createWorkOrder(admin, {
    assignees: [worker],
    assetId,
    address: "4 Elm St",
  });
  assert.equal((await getLatest(worker)).location, "Elm Park · 4 Elm St");
});

describe("a superseded status change", () => {
  async function sendSupersededComplete(laterPatch = {}) {
    const workOrder = await createAssignedOrder();
    await logWork(worker, workOrder);
    const at = clock.now();
    await admin.patch(`/work-orders/${workOrder.id}`, laterPatch);
    await changeStatus(admin, workOrder, "on_hold", { note: "No dig permit" });
    await changeStatus(worker, workOrder, "completed", { at });
  }

  test("is reported to its author, with the newer change's reason", async () => {
    await sendSupersededComplete();
    const { kind, note } = await getLatest(worker);
    assert.deepEqual([kind, note], ["status_superseded", "No dig permit"]);
  });

  test("is reported to the newer change's author", async () => {
    await sendSupersededComplete();
    const { kind, actorName } = await getLatest(admin);
    assert.deepEqual([kind, actorName], ["status_retained", "Ana Field"]);
  });

  test("reveals nothing later to an author who was taken off", async () => {
    await sendSupersededComplete({ assigneeIds: [], title: "Later title" });
    const { items } = await worker.get("/notifications", { limit: 2 });
    assert.equal(items[0].kind, "status_superseded");
    assert.doesNotMatch(JSON.stringify(items), /Later title|No dig permit/);
  });
});

test("a crew's work on an invoiced order makes one notice, for administrators only", async () => {
  const workOrder = await createCompletedOrder(admin, {
    orderFields: { assignees: [worker, colleague] },
  });
  await createInvoice(admin, [workOrder]);
  await logWork(worker, workOrder);
  await logWork(colleague, workOrder);
  assert.deepEqual(
    [await listKinds(admin, workOrder), await listKinds(supervisor, workOrder)],
    [["unbilled_work"], []],
  );
});

describe("a schedule's run of three urgent orders", () => {
  async function runSchedule() {
    const inspector = await createStaffClient(server, admin);
    const assetIds = [];
    for (const name of ["Elm Park", "Oak Park", "Ash Park"])
      assetIds.push((await createAsset(admin, { name })).id);
    await admin.post("/schedules", {
      title: "Inspect swings",
      category: "common_space",
      priority: "urgent",
      assetIds,
      assigneeIds: [inspector.member.id],
      every: { count: 1, unit: "month" },
      firstDueDate: addDays(clock.now().slice(0, 10), 1),
      leadDays: 7,
    });
    return inspector;
  }

  test("makes one notification", async () => {
    const { items } = await (await runSchedule()).get("/notifications");
    assert.deepEqual(
      items.map(({ recordCount }) => recordCount),
      [3],
    );
  });

  test("makes one mail that lists them all", async () => {
    const { subject, text } = await server.mail.takeMail(
      (await runSchedule()).email,
    );
    assert.match(subject, /Inspect swings and 2 more$/);
    assert.equal(text.match(/(Elm|Oak|Ash) Park/g).length, 3);
  });
});
