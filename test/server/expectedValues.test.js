import assert from "node:assert/strict";
import { after, describe, test } from "node:test";

import {
  changeStatus,
  createAsset,
  createEquipment,
  createTown,
  createWorkOrder,
  getWorkOrder,
  logWork,
} from "../support/factories.js";
import { acquireSharedServer } from "../support/sharedServer.js";

const server = await acquireSharedServer();
after(server.release);
const { admin, supervisor, worker, colleague, organization } =
  await createTown(server);

const patchOrder = ({ id }, patch) => admin.patch(`/work-orders/${id}`, patch);
const getIds = (...clients) => clients.map(({ member }) => member.id);
const getTexts = ({ checklist }) => checklist.map(({ text }) => text);

describe("expected", () => {
  const pathFactories = {
    asset: async () => `/assets/${(await createAsset(admin)).id}`,
    equipment: async () => `/equipment/${(await createEquipment(admin)).id}`,
    member: () => `/members/${supervisor.member.id}`,
    organization: () => `/organizations/${organization.id}`,
  };
  for (const [recordType, createPath] of Object.entries(pathFactories)) {
    test(`a stale ${recordType} edit is refused with the current value`, async () => {
      const path = await createPath();
      const { name } = await admin.get(path);
      await admin.patch(path, { name: "First", expected: { name } });
      const { status, body } = await admin.request("PATCH", path, {
        name: "Second",
        expected: { name },
      });
      assert.deepEqual(
        [status, body.code, Object.keys(body.fields), body.current],
        [409, "stale", ["name"], { name: "First" }],
      );
    });
  }

  test("a stale edit stores none of its fields", async () => {
    const workOrder = await createWorkOrder(admin, { description: "Theirs" });
    await assert.rejects(
      patchOrder(workOrder, {
        description: "Mine",
        priority: "urgent",
        expected: { description: "" },
      }),
      { code: "stale" },
    );
    assert.equal((await getWorkOrder(admin, workOrder)).priority, "normal");
  });

  test("a replay after a lost response succeeds", async () => {
    const workOrder = await createWorkOrder(admin);
    const patch = { dueDate: "2026-05-01", expected: { dueDate: null } };
    await patchOrder(workOrder, patch);
    assert.equal((await patchOrder(workOrder, patch)).dueDate, "2026-05-01");
  });

  test("a field that the role cannot read cannot be compared", async () => {
    const workOrder = await createWorkOrder(admin, {
      assignees: [worker, colleague],
    });
    const { id } = await logWork(worker, workOrder, {
      memberId: colleague.member.id,
    });
    await assert.rejects(
      worker.patch(`/log-entries/${id}`, { expected: { hourlyRate: 1 } }),
      { code: "invalid" },
    );
  });
});

describe("assignees", () => {
  test("a move keeps the person whom someone else added", async () => {
    const workOrder = await createWorkOrder(admin, { assignees: [worker] });
    await patchOrder(workOrder, { addAssigneeIds: getIds(supervisor) });
    const { assigneeIds } = await patchOrder(workOrder, {
      addAssigneeIds: getIds(colleague),
      removeAssigneeIds: getIds(worker),
      updatedAt: "2020-01-01T00:00:00Z",
    });
    assert.deepEqual(assigneeIds, getIds(supervisor, colleague));
  });

  test("bulk assignment skips and names a cancelled order", async () => {
    const open = await createWorkOrder(admin);
    const cancelled = await createWorkOrder(admin);
    await changeStatus(admin, cancelled, "cancelled", { note: "Not ours" });
    const { items, skipped } = await admin.post("/work-orders/assign", {
      workOrderIds: [open.id, cancelled.id],
      assigneeIds: getIds(worker),
    });
    assert.deepEqual(
      [items.map(({ id }) => id), skipped],
      [
        [open.id],
        [{ id: cancelled.id, number: cancelled.number, reason: "cancelled" }],
      ],
    );
    assert.deepEqual((await getWorkOrder(admin, cancelled)).assigneeIds, []);
  });

  test("bulk assignment skips an order whose assignees have changed", async () => {
    const { id } = await createWorkOrder(admin, { assignees: [colleague] });
    const { skipped } = await admin.post("/work-orders/assign", {
      workOrderIds: [id],
      assigneeIds: getIds(worker),
      expected: { [id]: { assigneeIds: [] } },
    });
    assert.equal(skipped[0].reason, "stale");
  });
});

describe("checklists", () => {
  async function createOrderWithCheckedItem() {
    const workOrder = await createWorkOrder(admin, {
      checklist: ["Gate", "Swngs", "Slide"],
    });
    const { id } = workOrder.checklist[1];
    await admin.patch(`/checklist-items/${id}`, { done: true });
    return { workOrder, id };
  }

  const rewordings = {
    "a whole list": { checklist: ["Fence", "Gate", "Swings", "Slide"] },
    "an edit": { checklistEdits: [{ from: "Swngs", to: "Swings" }] },
  };
  for (const [name, patch] of Object.entries(rewordings)) {
    test(`an item reworded by ${name} keeps its id and tick`, async () => {
      const { workOrder, id } = await createOrderWithCheckedItem();
      const { checklist } = await patchOrder(workOrder, patch);
      const item = checklist.find(({ text }) => text === "Swings");
      assert.deepEqual([item.id, item.done], [id, true]);
    });
  }

  test("an item added in place of a removed one is not ticked", async () => {
    const { workOrder } = await createOrderWithCheckedItem();
    const { checklist } = await patchOrder(workOrder, {
      checklistEdits: [{ from: "Swngs" }, { to: "Sandpit" }],
    });
    assert.ok(checklist.every(({ done }) => !done));
  });

  test("two people's additions are both kept, once each", async () => {
    const workOrder = await createWorkOrder(admin, { checklist: ["Gate"] });
    for (const to of ["Fence", "Slide", "Slide"])
      await patchOrder(workOrder, { checklistEdits: [{ index: 1, to }] });
    assert.deepEqual(getTexts(await getWorkOrder(admin, workOrder)), [
      "Gate",
      "Fence",
      "Slide",
    ]);
  });

  async function rewordAfterColleague(from) {
    const checklist = ["Gate", "Swngs"];
    const workOrder = await createWorkOrder(admin, { checklist });
    await patchOrder(workOrder, {
      checklistEdits: [{ from: "Swngs", to: "Swings" }],
    });
    return patchOrder(workOrder, {
      checklistEdits: [{ from, to: "Chains" }],
      expected: { checklist },
    });
  }

  test("two rewordings of one item conflict", () =>
    assert.rejects(rewordAfterColleague("Swngs"), { code: "stale" }));

  test("rewordings of different items are both kept", async () =>
    assert.deepEqual(getTexts(await rewordAfterColleague("Gate")), [
      "Chains",
      "Swings",
    ]));

  test("additions cannot exceed the item limit", async () => {
    const workOrder = await createWorkOrder(admin, {
      checklist: Array.from({ length: 100 }, (_, index) => `Item ${index}`),
    });
    await assert.rejects(
      patchOrder(workOrder, { checklistEdits: [{ to: "One more" }] }),
      { code: "invalid" },
    );
  });
});
