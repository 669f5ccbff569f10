import assert from "node:assert/strict";
import { after, describe, test } from "node:test";

import { DAY_MS } from "@townkeep/domain/timeSpans.js";

import {
  buildSpan,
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
const { admin, worker, colleague } = await createTown(server);

const createAssignedOrder = () =>
  createWorkOrder(admin, { assignees: [worker, colleague] });
const getCostTotal = async (workOrder) =>
  (await getWorkOrder(admin, workOrder)).costTotal;
const getPath = (entry) => `/log-entries/${entry.id}`;
const createMember = (hourlyRate) =>
  admin.post("/members", { name: "Seasonal", hourlyRate });

describe("cost", () => {
  test("the total is labor plus materials", async () => {
    const workOrder = await createAssignedOrder();
    await logWork(worker, workOrder, {
      materials: [{ desc: "Gravel", qty: 2.5, unitCost: 10.01 }],
    });
    assert.equal(await getCostTotal(workOrder), 85.03);
  });

  test("an entry saved before a raise and sent after it has the former rate", async () => {
    const member = await createMember(30);
    const savedAt = clock.now();
    await admin.patch(`/members/${member.id}`, { hourlyRate: 34 });
    assert.equal(
      (
        await logWork(admin, await createAssignedOrder(), {
          memberId: member.id,
          savedAt,
        })
      ).laborCost,
      60,
    );
  });

  test("a correction after a raise keeps the entry's rate", async () => {
    const member = await createMember(30);
    const entry = await logWork(admin, await createAssignedOrder(), {
      memberId: member.id,
    });
    await admin.patch(`/members/${member.id}`, { hourlyRate: 34 });
    assert.equal(
      (await admin.patch(getPath(entry), buildSpan({ hours: 3 }))).laborCost,
      90,
    );
  });

  test("naming another member reprices the entry", async () => {
    const entry = await logWork(worker, await createAssignedOrder());
    assert.equal(
      (await admin.patch(getPath(entry), { memberId: colleague.member.id }))
        .laborCost,
      56,
    );
  });

  for (const [priceEarlierWork, expectedCost] of [
    [true, 40],
    [false, 0],
  ]) {
    test(`a first rate with priceEarlierWork=${priceEarlierWork} leaves earlier work at ${expectedCost}`, async () => {
      const member = await createMember(0);
      const workOrder = await createAssignedOrder();
      await logWork(admin, workOrder, { memberId: member.id });
      await admin.patch(`/members/${member.id}`, {
        hourlyRate: 20,
        priceEarlierWork,
      });
      assert.equal(await getCostTotal(workOrder), expectedCost);
    });
  }

  test("work that was left unpriced can be priced later", async () => {
    const member = await createMember(0);
    const workOrder = await createAssignedOrder();
    await logWork(admin, workOrder, { memberId: member.id });
    await admin.patch(`/members/${member.id}`, { hourlyRate: 20 });
    await admin.patch(`/members/${member.id}`, { priceEarlierWork: true });
    assert.equal(await getCostTotal(workOrder), 40);
  });

  test("a material is suggested with its last price", async () => {
    const workOrder = await createAssignedOrder();
    for (const unitCost of [18, 19.5])
      await logWork(worker, workOrder, {
        materials: [{ desc: "Cold patch", qty: 1, unitCost }],
      });
    const { items } = await worker.get("/materials", { q: "COLD" });
    assert.deepEqual(
      items.map(({ unitCost }) => unitCost),
      [19.5],
    );
  });
});

describe("time limits", () => {
  test("16 hours is accepted", async () => {
    assert.equal(
      (await logWork(worker, await createAssignedOrder(), { hours: 16 }))
        .laborCost,
      480,
    );
  });

  for (const hours of [0, -1, 16.01]) {
    test(`${hours} hours is refused`, async () =>
      assert.rejects(logWork(worker, await createAssignedOrder(), { hours }), {
        status: 400,
      }));
  }

  test("a correction cannot put the end before the start", async () => {
    const entry = await logWork(worker, await createAssignedOrder());
    await assert.rejects(
      worker.patch(getPath(entry), { end: "2026-01-01T00:00:00Z" }),
      { fields: { end: "The end must be after the start." } },
    );
  });

  test("savedAt is held to the last 30 days", async () => {
    const { savedAt, createdAt } = await logWork(
      worker,
      await createAssignedOrder(),
      { savedAt: "2020-01-01T00:00:00Z" },
    );
    assert.equal(
      Math.round((Date.parse(createdAt) - Date.parse(savedAt)) / DAY_MS),
      30,
    );
  });
});

describe("a field worker", () => {
  test("is not told a colleague's rate or labor cost", async () => {
    const workOrder = await createAssignedOrder();
    const created = await logWork(worker, workOrder, {
      memberId: colleague.member.id,
    });
    const patched = await worker.patch(getPath(created), {
      notes: "Corrected",
    });
    const listed = await worker.get("/log-entries", {
      workOrderId: workOrder.id,
    });
    const detail = await getWorkOrder(worker, workOrder);
    assert.doesNotMatch(
      JSON.stringify([created, patched, listed, detail]),
      /hourlyRate|laborCost/,
    );
  });

  test("sees a total without other people's labor", async () => {
    const workOrder = await createAssignedOrder();
    await Promise.all([
      logWork(worker, workOrder),
      logWork(colleague, workOrder),
    ]);
    const [listRow] = (await worker.get("/work-orders", { limit: 1 })).items;
    const { costTotal, costExcludesOthersLabor } = await getWorkOrder(
      worker,
      workOrder,
    );
    assert.deepEqual(
      [listRow.costTotal, costTotal, costExcludesOthersLabor],
      [60, 60, true],
    );
  });

  test("cannot log time for someone who is not assigned", async () => {
    await assert.rejects(
      logWork(worker, await createAssignedOrder(), {
        memberId: admin.member.id,
      }),
      { status: 403 },
    );
  });

  test("cannot correct a colleague's own entry", async () => {
    const entry = await logWork(colleague, await createAssignedOrder());
    await assert.rejects(worker.patch(getPath(entry), { notes: "Mine now" }), {
      status: 403,
    });
  });

  test("can correct their own time that a colleague entered", async () => {
    const entry = await logWork(colleague, await createAssignedOrder(), {
      memberId: worker.member.id,
    });
    assert.equal(
      (await worker.patch(getPath(entry), buildSpan({ hours: 1 }))).laborCost,
      30,
    );
  });
});

describe("deleting and moving", () => {
  test("a deletion removes the cost, and can be repeated", async () => {
    const workOrder = await createAssignedOrder();
    const entry = await logWork(worker, workOrder);
    await worker.delete(getPath(entry));
    await worker.delete(getPath(entry));
    assert.equal(await getCostTotal(workOrder), 0);
  });

  test("a resent create does not restore a deleted entry", async () => {
    const workOrder = await createAssignedOrder();
    const entry = await logWork(worker, workOrder);
    await admin.delete(getPath(entry));
    await logWork(worker, workOrder, { id: entry.id });
    assert.equal(await getCostTotal(workOrder), 0);
  });

  test("a completed order's last entry cannot be deleted", async () => {
    const workOrder = await createAssignedOrder();
    const entry = await logWork(worker, workOrder);
    await changeStatus(worker, workOrder, "completed");
    await assert.rejects(admin.delete(getPath(entry)), {
      status: 409,
      code: "needs_log_entry",
    });
  });

  test("moving an entry moves its cost", async () => {
    const [source, target] = [
      await createAssignedOrder(),
      await createAssignedOrder(),
    ];
    await worker.patch(getPath(await logWork(worker, source)), {
      workOrderId: target.id,
    });
    assert.deepEqual(
      [await getCostTotal(source), await getCostTotal(target)],
      [0, 60],
    );
  });
});

describe("late work", () => {
  const LATE_EVENTS = [
    {
      event: "the order was cancelled",
      refusalStatus: 409,
      applyEvent: (workOrder) => changeStatus(admin, workOrder, "cancelled"),
    },
    {
      event: "the worker was taken off",
      refusalStatus: 404,
      applyEvent: ({ id }) =>
        admin.patch(`/work-orders/${id}`, { assigneeIds: [] }),
    },
  ];

  for (const { event, refusalStatus, applyEvent } of LATE_EVENTS) {
    test(`saved before ${event} is accepted`, async () => {
      const workOrder = await createAssignedOrder();
      const savedAt = clock.now();
      await applyEvent(workOrder);
      await logWork(worker, workOrder, {
        savedAt,
        memberId: colleague.member.id,
      });
      assert.equal(await getCostTotal(workOrder), 56);
    });

    test(`begun before and saved after ${event} is accepted`, async () => {
      const workOrder = await createAssignedOrder();
      await applyEvent(workOrder);
      await logWork(worker, workOrder, { memberId: colleague.member.id });
      assert.equal(await getCostTotal(workOrder), 56);
    });

    test(`begun after ${event} is refused`, async () => {
      const workOrder = await createAssignedOrder();
      const savedAt = clock.now();
      await applyEvent(workOrder);
      await assert.rejects(
        logWork(worker, workOrder, { savedAt, start: clock.now() }),
        { status: refusalStatus },
      );
    });
  }

  test("is accepted on a completed order, which stays completed", async () => {
    const workOrder = await createAssignedOrder();
    await logWork(worker, workOrder);
    await changeStatus(worker, workOrder, "completed");
    await logWork(colleague, workOrder);
    const { status, costTotal } = await getWorkOrder(admin, workOrder);
    assert.deepEqual([status, costTotal], ["completed", 116]);
  });
});
