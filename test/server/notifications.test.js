import assert from "node:assert/strict";
import { after, test } from "node:test";

import {
  changeStatus,
  createStaffClient,
  createTown,
  createWorkOrder,
  logWork,
} from "../support/factories.js";
import { startTestServer } from "../support/testServer.js";

const server = await startTestServer();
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
