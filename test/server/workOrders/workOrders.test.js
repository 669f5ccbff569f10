import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, describe, test } from "node:test";

import {
  changeStatus,
  createAsset,
  createTown,
  createWorkOrder,
  getWorkOrder,
  logWork,
  TEST_POSITION,
} from "../../support/factories.js";
import { createTestClock } from "../../support/testClock.js";
import { startTestServer } from "../../support/testServer.js";

const clock = createTestClock();
const server = await startTestServer({ clock });
after(server.stop);
const { admin, supervisor, worker, colleague } = await createTown(server);

const createAssignedOrder = (fields) =>
  createWorkOrder(admin, { assignees: [worker, colleague], ...fields });
const patchOrder = (client, { id }, patch) =>
  client.patch(`/work-orders/${id}`, patch);
const getStatus = async (workOrder) =>
  (await getWorkOrder(admin, workOrder)).status;

async function createCompletedOrder() {
  const workOrder = await createAssignedOrder();
  await logWork(worker, workOrder);
  await changeStatus(worker, workOrder, "completed");
  return workOrder;
}

describe("creating", () => {
  const buildInput = () => ({
    id: randomUUID(),
    title: "Original",
    category: "road",
    priority: "low",
    ...TEST_POSITION,
  });

  test("orders are numbered consecutively", async () => {
    const first = await createWorkOrder(admin);
    assert.equal((await createWorkOrder(supervisor)).number, first.number + 1);
  });

  test("a repeated create answers 200 with the stored record", async () => {
    const input = buildInput();
    const first = await admin.request("POST", "/work-orders", input);
    const repeat = await admin.request("POST", "/work-orders", {
      ...input,
      title: "Changed",
    });
    assert.deepEqual(
      [first.status, repeat.status, repeat.body],
      [201, 200, first.body],
    );
  });

  test("an id in upper case addresses the record that it created", async () => {
    const id = randomUUID().toUpperCase();
    await admin.post("/work-orders", { ...buildInput(), id });
    assert.equal((await getWorkOrder(admin, { id })).title, "Original");
  });

  test("someone else's id is taken", async () => {
    const input = buildInput();
    await admin.post("/work-orders", input);
    await assert.rejects(supervisor.post("/work-orders", input), {
      status: 409,
      code: "taken",
    });
  });

  test("each invalid field is named", async () => {
    const { body } = await admin.request("POST", "/work-orders", {
      ...buildInput(),
      title: "ab",
      lat: 91,
    });
    assert.deepEqual(body.fields, {
      title: "Use at least 3 characters.",
      lat: "Latitude must be from -90 to 90.",
    });
  });

  test("a deactivated member cannot be assigned", async () => {
    const { id } = await admin.post("/members", {
      name: "Gone",
      active: false,
    });
    await assert.rejects(createWorkOrder(admin, { assigneeIds: [id] }), {
      status: 400,
    });
  });
});

describe("editing", () => {
  test("the newest edit wins field by field", async () => {
    const workOrder = await createWorkOrder(admin);
    const olderTime = clock.now();
    await patchOrder(admin, workOrder, { title: "Newer title" });
    const { title, priority, superseded } = await patchOrder(
      supervisor,
      workOrder,
      { title: "Older title", priority: "high", updatedAt: olderTime },
    );
    assert.deepEqual(
      { title, priority, superseded },
      { title: "Newer title", priority: "high", superseded: ["title"] },
    );
  });

  test("an edit dated in the future does not block later ones", async () => {
    const workOrder = await createWorkOrder(admin);
    await patchOrder(admin, workOrder, {
      title: "From the future",
      updatedAt: "2100-01-01T00:00:00Z",
    });
    assert.equal(
      (await patchOrder(admin, workOrder, { title: "From today" })).title,
      "From today",
    );
  });

  test("an edit is audited with who, before and after", async () => {
    const [entry] = (
      await patchOrder(supervisor, await createWorkOrder(admin), {
        priority: "urgent",
      })
    ).audit;
    assert.deepEqual(
      [entry.by, entry.before, entry.after],
      [supervisor.member.id, { priority: "normal" }, { priority: "urgent" }],
    );
  });

  test("the audit log cannot be emptied", async () => {
    await patchOrder(admin, await createWorkOrder(admin), {
      priority: "urgent",
    });
    assert.throws(
      () => server.context.db.exec("DELETE FROM audit_log"),
      /append-only/,
    );
  });

  test("assigning several orders changes none when one is missing", async () => {
    const workOrder = await createWorkOrder(admin);
    await assert.rejects(
      admin.post("/work-orders/assign", {
        workOrderIds: [workOrder.id, randomUUID()],
        assigneeIds: [worker.member.id],
      }),
      { status: 404 },
    );
    assert.deepEqual((await getWorkOrder(admin, workOrder)).assigneeIds, []);
  });
});

describe("status", () => {
  test("Complete needs a log entry", async () => {
    await assert.rejects(
      changeStatus(worker, await createAssignedOrder(), "completed"),
      { status: 409, code: "needs_log_entry" },
    );
  });

  test("every change is recorded, including the start by the first entry", async () => {
    const { statusChanges } = await getWorkOrder(
      admin,
      await createCompletedOrder(),
    );
    assert.deepEqual(
      statusChanges.map(({ from, to, by }) => [from, to, by]),
      [
        ["open", "in_progress", worker.member.id],
        ["in_progress", "completed", worker.member.id],
      ],
    );
  });

  test("a second Start succeeds and changes nothing, also when it is resent after a Pause", async () => {
    const workOrder = await createAssignedOrder();
    const secondStart = {
      id: randomUUID(),
      workOrderId: workOrder.id,
      from: "open",
      to: "in_progress",
    };
    await changeStatus(worker, workOrder, "in_progress");
    assert.equal(
      (await colleague.request("POST", "/status-changes", secondStart)).status,
      200,
    );

    await changeStatus(worker, workOrder, "on_hold");
    await colleague.post("/status-changes", secondStart);
    assert.equal(await getStatus(workOrder), "on_hold");
  });

  test("a late Start does not reopen a completed order", async () => {
    const workOrder = await createCompletedOrder();
    await changeStatus(colleague, workOrder, "in_progress", { from: "open" });
    assert.equal(await getStatus(workOrder), "completed");
  });

  test("a Reopen from the completed status reopens the order", async () => {
    const workOrder = await createCompletedOrder();
    await changeStatus(colleague, workOrder, "in_progress", {
      from: "completed",
    });
    assert.equal(await getStatus(workOrder), "in_progress");
  });

  test("a field worker cannot cancel", async () => {
    await assert.rejects(
      changeStatus(worker, await createAssignedOrder(), "cancelled"),
      { status: 403 },
    );
  });

  test("a completed order cannot be cancelled", async () => {
    await assert.rejects(
      changeStatus(admin, await createCompletedOrder(), "cancelled"),
      { status: 409, code: "bad_transition" },
    );
  });
});

describe("checklists", () => {
  test("a tick records who and when", async () => {
    const [item] = (await createAssignedOrder({ checklist: ["Swings"] }))
      .checklist;
    const checkedAt = clock.now();
    const { doneBy, doneAt } = await worker.patch(
      `/checklist-items/${item.id}`,
      { done: true, updatedAt: checkedAt },
    );
    assert.deepEqual([doneBy, doneAt], [worker.member.id, checkedAt]);
  });

  test("editing the list keeps the ticks of the items that remain", async () => {
    const workOrder = await createAssignedOrder({
      checklist: ["Swings", "Slide"],
    });
    await worker.patch(`/checklist-items/${workOrder.checklist[0].id}`, {
      done: true,
    });
    const { checklist } = await patchOrder(admin, workOrder, {
      checklist: ["Gate", "Swings"],
    });
    assert.deepEqual(
      checklist.map(({ text, done }) => [text, done]),
      [
        ["Gate", false],
        ["Swings", true],
      ],
    );
  });
});

describe("assets", () => {
  test("a tag is unique without regard to case", async () => {
    await createAsset(admin, { tag: "SL-1" });
    await assert.rejects(createAsset(admin, { tag: "sl-1" }), {
      status: 409,
      code: "taken",
    });
  });

  test("an archived asset is listed only on request", async () => {
    await createAsset(admin, { name: "Footbridge", archived: true });
    const countListed = async (archived) =>
      (await admin.get("/assets", { q: "footbr", archived })).items.length;
    assert.deepEqual(
      [await countListed(false), await countListed(true)],
      [0, 1],
    );
  });

  test("an archived asset keeps its orders and their cost", async () => {
    const { id: assetId } = await createAsset(admin);
    await logWork(worker, await createAssignedOrder({ assetId }));
    await admin.patch(`/assets/${assetId}`, { archived: true });
    const { workOrderCount, lifetimeCost } = await admin.get(
      `/assets/${assetId}`,
    );
    assert.deepEqual([workOrderCount, lifetimeCost], [1, 60]);
  });
});
