import assert from "node:assert/strict";
import { after, before, beforeEach, describe, test } from "node:test";

import { GROUPING_LABELS } from "@townkeep/domain/reporting.js";

import {
  allocateEquipment,
  changeStatus,
  createAdmin,
  createAsset,
  createEquipment,
  createStaffClient,
  createWorkOrder,
  getWorkOrder,
  logWork,
} from "../../support/factories.js";
import {
  createCompletedOrder,
  createInvoice,
  pickColumns,
} from "../../support/financeFactories.js";
import { createTestClock } from "../../support/testClock.js";
import { startTestServer } from "../../support/testServer.js";

const JANUARY = { from: "2026-01-01", to: "2026-01-31" };

let server;
let admin;

before(async () => {
  server = await startTestServer({
    clock: createTestClock("2026-01-20T15:00:00Z"),
  });
});
beforeEach(async () => {
  admin = await createAdmin(server);
});
after(() => server.stop());

function getReport(groupBy, query) {
  return admin.get("/reports", { groupBy, ...JANUARY, ...query });
}

function listRowOrders(groupBy, key, query) {
  return admin.get("/reports/orders", { groupBy, key, ...JANUARY, ...query });
}

function createMember(name, hourlyRate) {
  return admin.post("/members", { name, role: "field", hourlyRate });
}

/** Two hours by people at 32, 28 and 24, with a truck at 65. */
async function logCrewShift() {
  const workOrder = await createWorkOrder(admin);
  for (const [name, hourlyRate] of Object.entries({
    Ana: 32,
    Ben: 28,
    Cy: 24,
  })) {
    const member = await createMember(name, hourlyRate);
    await logWork(admin, workOrder, { memberId: member.id });
  }
  await allocateEquipment(admin, workOrder, await createEquipment(admin));
}

describe("cost", () => {
  test("a crew's shift has the same total under every grouping", async () => {
    await logCrewShift();
    for (const groupBy of Object.keys(GROUPING_LABELS)) {
      assert.deepEqual(
        (await getReport(groupBy)).total,
        {
          cost: 298,
          hours: 6,
          count: 1,
          laborCost: 168,
          equipmentCost: 130,
          materialsCost: 0,
          outsideCost: 0,
          quantity: null,
          unitCost: null,
          onTimePct: null,
          onTimeCount: 0,
          dueCount: 0,
          medianDays: null,
          budget: null,
        },
        groupBy,
      );
    }
  });

  test("by assignee, each person has their labor and equipment has its own row", async () => {
    await logCrewShift();
    const { rows } = await getReport("assignee");
    assert.deepEqual(pickColumns(rows, "label", "cost"), [
      ["Equipment", 130],
      ["Ana", 64],
      ["Ben", 56],
      ["Cy", 48],
    ]);
  });

  test("50 minutes at 100 is 83.33 on the order, the invoice and the report", async () => {
    const member = await createMember("Ana", 100);
    const workOrder = await createCompletedOrder(admin, {
      memberId: member.id,
      hours: 50 / 60,
    });
    const amounts = [
      (await getWorkOrder(admin, workOrder)).costTotal,
      (await createInvoice(admin, [workOrder])).subtotal,
      (await getReport("category")).total.cost,
    ];
    assert.deepEqual(amounts, [83.33, 83.33, 83.33]);
  });

  test("work on a cancelled order counts, under its present status", async () => {
    const workOrder = await createWorkOrder(admin);
    await logWork(admin, workOrder);
    await changeStatus(admin, workOrder, "cancelled");
    assert.deepEqual(
      pickColumns((await getReport("status")).rows, "key", "cost"),
      [["cancelled", 100]],
    );
  });

  test("by asset, orders without one have a row", async () => {
    const asset = await createAsset(admin, {
      name: "Street light",
      tag: "P-17",
    });
    await createCompletedOrder(admin, {
      orderFields: { assetId: asset.id },
      hours: 3,
    });
    await createCompletedOrder(admin);
    assert.deepEqual(
      pickColumns((await getReport("asset")).rows, "key", "label", "cost"),
      [
        [asset.id, "Street light (P-17)", 150],
        ["none", "No asset", 100],
      ],
    );
  });

  test("another organization's work is left out", async () => {
    await createCompletedOrder(await createAdmin(server));
    const { rows, total } = await getReport("category");
    assert.deepEqual([rows, total.cost, total.count], [[], 0, 0]);
  });
});

describe("dates", () => {
  async function logAroundJanuary() {
    const workOrder = await createWorkOrder(admin);
    await logWork(admin, workOrder, {
      start: "2026-01-01T04:30:00Z",
      hours: 0.2,
    });
    await logWork(admin, workOrder, {
      start: "2026-02-01T04:30:00Z",
      hours: 0.4,
    });
    await logWork(admin, workOrder, {
      start: "2026-02-01T05:00:00Z",
      hours: 0.8,
    });
  }

  test("a month is reckoned in the organization's time zone", async () => {
    await logAroundJanuary();
    assert.equal((await getReport("category")).total.cost, 20);
  });

  test("a change of time zone applies to earlier work", async () => {
    await logAroundJanuary();
    await admin.patch(`/organizations/${admin.organization.id}`, {
      timeZone: "Europe/London",
    });
    assert.equal((await getReport("category")).total.cost, 10);
  });

  test("months without work show as zero", async () => {
    await createCompletedOrder(admin);
    const { rows } = await getReport("month", {
      from: "2025-12-15",
      to: "2026-02-10",
    });
    assert.deepEqual(pickColumns(rows, "key", "label", "cost"), [
      ["2025-12", "Dec 2025", 0],
      ["2026-01", "Jan 2026", 100],
      ["2026-02", "Feb 2026", 0],
    ]);
  });

  test("an order that spans months counts in each, and once in the total", async () => {
    await logAroundJanuary();
    const { rows, total } = await getReport("month", {
      from: "2025-12-01",
      to: "2026-02-28",
    });
    assert.deepEqual(
      [...rows, total].map(({ count }) => count),
      [1, 1, 1, 1],
    );
  });

  test("a range that ends before it starts is rejected", async () => {
    await assert.rejects(getReport("month", { to: "2025-12-31" }), {
      fields: { to: "The last day cannot be before the first." },
    });
  });
});

describe("count and hours", () => {
  test("an order counts for those assigned or logged on it, or else as unassigned", async () => {
    const member = await createMember("Ana", 30);
    await createCompletedOrder(admin, {
      orderFields: { assigneeIds: [member.id] },
    });
    await createCompletedOrder(admin);
    await createWorkOrder(admin);
    const { rows } = await getReport("assignee");
    assert.deepEqual(Object.fromEntries(pickColumns(rows, "label", "count")), {
      "Ruth Admin": 2,
      Ana: 1,
      Unassigned: 1,
    });
  });

  test("three rows of 20 minutes add up to one hour", async () => {
    for (const category of ["road", "lighting", "other"])
      await createCompletedOrder(admin, {
        orderFields: { category },
        hours: 1 / 3,
      });
    const { rows, total } = await getReport("category", { measures: "hours" });
    assert.deepEqual(
      [...rows, total].map(({ hours }) => hours),
      [0.34, 0.33, 0.33, 1],
    );
  });
});

describe("the orders behind a row", () => {
  test("have their share of the range and their lifetime cost", async () => {
    const workOrder = await createCompletedOrder(admin);
    await logWork(admin, workOrder, {
      start: "2025-12-12T13:00:00Z",
      hours: 1,
    });
    const { items } = await listRowOrders("category", "road");
    assert.deepEqual(pickColumns(items, "id", "cost", "hours", "costTotal"), [
      [workOrder.id, 100, 2, 150],
    ]);
  });

  test("come in pages, costliest first", async () => {
    for (const hours of [1, 3, 2]) await createCompletedOrder(admin, { hours });
    const first = await listRowOrders("month", "2026-01", { limit: 2 });
    const second = await listRowOrders("month", "2026-01", {
      limit: 2,
      cursor: first.nextCursor,
    });
    assert.deepEqual(
      [...first.items, ...second.items].map(({ cost }) => cost),
      [150, 100, 50],
    );
  });

  test("are empty for a key that has no row", async () => {
    assert.deepEqual(await listRowOrders("month", "1999-01"), {
      items: [],
      nextCursor: null,
    });
  });
});

test("a field worker cannot read any report", async () => {
  const worker = await createStaffClient(server, admin);
  for (const path of [
    "/reports",
    "/reports.csv",
    "/reports/orders",
    "/reports/work-log.csv",
    "/saved-reports",
  ])
    await assert.rejects(worker.get(path), { code: "forbidden" }, path);
});
