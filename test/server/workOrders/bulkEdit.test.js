import assert from "node:assert/strict";
import { after, describe, test } from "node:test";

import { createWorkType } from "../../support/dispatchFactories.js";
import {
  changeStatus,
  createAdmin,
  createWorkOrder,
  getWorkOrder,
} from "../../support/factories.js";
import { createCompletedOrder } from "../../support/financeFactories.js";
import { acquireSharedServer } from "../../support/sharedServer.js";

const server = await acquireSharedServer();
after(server.release);
const admin = await createAdmin(server);

const editOrders = (orders, fields) =>
  admin.post("/work-orders/bulk-edit", {
    workOrderIds: orders.map(({ id }) => id),
    ...fields,
  });

describe("a bulk edit", () => {
  test("changes only the fields that it names", async () => {
    const order = await createWorkOrder(admin, { dueDate: "2027-02-01" });
    const { items } = await editOrders([order], { priority: "high" });
    assert.deepEqual(
      [items[0].priority, items[0].dueDate],
      ["high", "2027-02-01"],
    );
  });

  test("of the due date skips and names a completed order", async () => {
    const orders = [
      await createCompletedOrder(admin),
      await createWorkOrder(admin),
    ];
    const { items, skipped } = await editOrders(orders, {
      dueDate: "2027-02-01",
    });
    assert.deepEqual(
      items.map(({ id }) => id),
      [orders[1].id],
    );
    assert.deepEqual(skipped, [
      { id: orders[0].id, number: orders[0].number, reason: "completed" },
    ]);
  });

  test("of the type alone also reaches a completed order", async () => {
    const { id: workTypeId } = await createWorkType(admin, {
      category: "lighting",
    });
    const { items } = await editOrders([await createCompletedOrder(admin)], {
      workTypeId,
    });
    assert.deepEqual(
      [items[0].workTypeId, items[0].category],
      [workTypeId, "lighting"],
    );
  });

  test("skips an order that someone else has changed", async () => {
    const order = await createWorkOrder(admin);
    await admin.patch(`/work-orders/${order.id}`, { priority: "urgent" });
    const { skipped } = await editOrders([order], {
      priority: "low",
      expected: { [order.id]: { priority: "normal" } },
    });
    assert.equal(skipped[0].reason, "stale");
  });

  test("needs a field", async () => {
    await assert.rejects(editOrders([await createWorkOrder(admin)]), {
      code: "invalid",
    });
  });
});

describe("a type that is set in bulk", async () => {
  const { id: workTypeId } = await createWorkType(admin, {
    targetDays: 3,
    checklist: ["Set out cones"],
  });

  async function setType(order) {
    await editOrders([order], { workTypeId });
    const { checklist, ...fields } = await getWorkOrder(admin, order);
    return { ...fields, checklist: checklist.map(({ text }) => text) };
  }

  test("fills in a missing checklist and due date", async () => {
    const order = await setType(await createWorkOrder(admin));
    assert.deepEqual(
      [order.checklist, order.dueDate],
      [["Set out cones"], order.targetDate],
    );
  });

  test("keeps the order's own checklist and due date", async () => {
    const order = await setType(
      await createWorkOrder(admin, {
        checklist: ["Call first"],
        dueDate: "2027-02-01",
      }),
    );
    assert.deepEqual(
      [order.checklist, order.dueDate],
      [["Call first"], "2027-02-01"],
    );
  });

  test("fills in nothing on a completed order", async () => {
    const order = await setType(await createCompletedOrder(admin));
    assert.deepEqual([order.checklist, order.dueDate], [[], null]);
  });
});

describe("sort=dueDate", async () => {
  const founder = await createAdmin(server);
  const createOrder = (fields) =>
    createWorkOrder(founder, { assignees: [founder], ...fields });
  await changeStatus(
    founder,
    await createOrder({ dueDate: "2027-01-01" }),
    "cancelled",
  );
  await createOrder({ priority: "urgent" });
  await createOrder({ dueDate: "2027-03-01" });
  await createOrder({ dueDate: "2027-03-01", priority: "high" });
  await createOrder({ dueDate: "2027-02-01", priority: "low" });

  for (const filters of [
    {},
    { assigneeId: founder.member.id },
    { q: "pothole" },
  ]) {
    test(`pages by date, then priority, with undated and finished orders last (${Object.keys(filters)})`, async () => {
      const query = { ...filters, sort: "dueDate", limit: 3 };
      const firstPage = await founder.get("/work-orders", query);
      const secondPage = await founder.get("/work-orders", {
        ...query,
        cursor: firstPage.nextCursor,
      });
      assert.deepEqual(
        [...firstPage.items, ...secondPage.items].map(({ number }) => number),
        [5, 4, 3, 2, 1],
      );
    });
  }
});
