import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, describe, test } from "node:test";

import {
  changeStatus,
  createTown,
  createWorkOrder,
  getWorkOrder,
  logWork,
} from "../../support/factories.js";
import { createTestClock } from "../../support/testClock.js";
import { startTestServer } from "../../support/testServer.js";

const clock = createTestClock();
const server = await startTestServer({ clock });
after(server.stop);
const { admin, worker } = await createTown(server);

async function createStartedOrder() {
  const workOrder = await createWorkOrder(admin, { assignees: [worker] });
  await logWork(worker, workOrder);
  return workOrder;
}

const getStatus = async (workOrder) =>
  (await getWorkOrder(admin, workOrder)).status;
const getLastChange = async (workOrder) =>
  (await getWorkOrder(admin, workOrder)).statusChanges.at(-1);

describe("a change older than someone else's", () => {
  for (const [action, officeStatuses] of Object.entries({
    Pause: ["on_hold"],
    Resume: ["on_hold", "in_progress"],
    Reopen: ["completed", "in_progress"],
    Cancel: ["cancelled"],
  })) {
    test(`${action} changes nothing`, async () => {
      const workOrder = await createStartedOrder();
      const expectedStatus = officeStatuses.at(-1);
      for (const status of officeStatuses.slice(0, -1))
        await changeStatus(admin, workOrder, status);
      const at = clock.now();
      await changeStatus(admin, workOrder, expectedStatus);

      const { status, body } = await worker.request("POST", "/status-changes", {
        workOrderId: workOrder.id,
        from: "in_progress",
        to: "completed",
        at,
      });

      assert.deepEqual(
        [status, body.superseded, await getStatus(workOrder)],
        [200, true, expectedStatus],
      );
    });
  }

  test("Start is applied", async () => {
    const workOrder = await createWorkOrder(admin, { assignees: [worker] });
    const at = clock.now();
    await changeStatus(admin, workOrder, "in_progress");
    await changeStatus(worker, workOrder, "on_hold", { at });
    assert.equal(await getStatus(workOrder), "on_hold");
  });
});

describe("a Pause and a Resume made offline before the office's Pause", () => {
  async function prepareOfflineChanges() {
    const workOrder = await createStartedOrder();
    const pause = {
      id: randomUUID(),
      from: "in_progress",
      at: clock.now(),
      note: "Lunch",
    };
    const resume = { from: "on_hold", at: clock.now() };
    return {
      workOrder,
      sendPause: () => changeStatus(worker, workOrder, "on_hold", pause),
      sendResume: () => changeStatus(worker, workOrder, "in_progress", resume),
    };
  }

  test("leave the order on hold, and stay in the history", async () => {
    const { workOrder, sendPause, sendResume } = await prepareOfflineChanges();
    await changeStatus(admin, workOrder, "on_hold", { note: "No dig permit" });
    await sendPause();
    await sendResume();

    const { status, statusChanges } = await getWorkOrder(worker, workOrder);
    assert.equal(status, "on_hold");
    assert.deepEqual(
      statusChanges
        .slice(1)
        .map(({ to, note, superseded }) => [to, note, superseded]),
      [
        ["on_hold", "No dig permit", false],
        ["on_hold", "Lunch", true],
        ["in_progress", null, true],
      ],
    );
  });

  test("leave the order on hold when the office's Pause arrives between them", async () => {
    const { workOrder, sendPause, sendResume } = await prepareOfflineChanges();
    await sendPause();
    await changeStatus(admin, workOrder, "on_hold");
    await sendResume();
    assert.equal(await getStatus(workOrder), "on_hold");
  });

  test("get the same answer when resent", async () => {
    const { workOrder, sendPause } = await prepareOfflineChanges();
    await changeStatus(admin, workOrder, "on_hold");
    assert.deepEqual(await sendPause(), await sendPause());
  });
});

for (const status of ["on_hold", "completed"]) {
  test(`a Pause of an order that is already ${status} keeps its reason`, async () => {
    const workOrder = await createStartedOrder();
    await changeStatus(admin, workOrder, status);
    await changeStatus(worker, workOrder, "on_hold", {
      from: "in_progress",
      note: "Gas line",
    });
    const { note, unchanged } = await getLastChange(workOrder);
    assert.deepEqual(
      [note, unchanged, await getStatus(workOrder)],
      ["Gas line", true, status],
    );
  });
}

test("a change made before its author was taken off is accepted", async () => {
  const workOrder = await createStartedOrder();
  const at = clock.now();
  await admin.patch(`/work-orders/${workOrder.id}`, { assigneeIds: [] });
  await changeStatus(worker, workOrder, "completed", { at });
  assert.equal(await getStatus(workOrder), "completed");
});

test("a change made after its author was taken off is refused with the cause", async () => {
  const workOrder = await createStartedOrder();
  await admin.patch(`/work-orders/${workOrder.id}`, { assigneeIds: [] });
  await assert.rejects(changeStatus(worker, workOrder, "completed"), {
    status: 404,
    message: /You were taken off/,
  });
});

test("finishedAt is when Complete was pressed", async () => {
  const workOrder = await createStartedOrder();
  const at = clock.now();
  await changeStatus(worker, workOrder, "completed", { at });
  assert.equal((await getWorkOrder(admin, workOrder)).finishedAt, at);
});
