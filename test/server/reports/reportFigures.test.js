/** Quantities, response, budgets, fiscal years and the comparison with the year before. */
import assert from "node:assert/strict";
import { after, before, beforeEach, describe, test } from "node:test";

import { updateWorkOrder } from "@townkeep/server/src/queries/workOrders/workOrders.js";
import pick from "lodash/pick.js";

import { createWorkType } from "../../support/dispatchFactories.js";
import { createWards } from "../../support/districtFactories.js";
import {
  changeStatus,
  createAdmin,
  createWorkOrder,
  logWork,
} from "../../support/factories.js";
import { parseCsv, pickColumns } from "../../support/financeFactories.js";
import { createTestClock } from "../../support/testClock.js";
import { startTestServer } from "../../support/testServer.js";

const START = "2026-01-10T15:00:00.000Z";
const YEAR_2026 = { from: "2026-01-01", to: "2026-12-31" };
const QUERY = {
  ...YEAR_2026,
  groupBy: "workType",
  measures: "cost,quantity,response",
};

const clock = createTestClock(START);
let server;
let admin;
let potholes;

before(async () => {
  server = await startTestServer({ clock });
});
beforeEach(async () => {
  clock.set(START);
  admin = await createAdmin(server, {
    timeZone: "America/New_York",
    hourlyRate: 50,
  });
  potholes = await createWorkType(admin, {
    name: "Potholes",
    unit: "each",
    targetDays: 3,
    budgets: [{ fiscalYear: 2026, amount: 400 }],
  });
});
after(() => server.stop());

const getReport = (query) => admin.get("/reports", { ...QUERY, ...query });

async function assertTotal(expected, query) {
  const { total } = await getReport(query);
  assert.deepEqual(pick(total, Object.keys(expected)), expected);
}

/** Its target date is January 13. */
function createPotholeOrder(fields) {
  return createWorkOrder(admin, { workTypeId: potholes.id, ...fields });
}

/** Costs 100. */
function logTwoHours(workOrder, fields) {
  return logWork(admin, workOrder, {
    start: "2026-01-09T14:00:00.000Z",
    hours: 2,
    ...fields,
  });
}

async function completeAt(workOrder, timestamp) {
  await logTwoHours(workOrder);
  clock.set(timestamp);
  return changeStatus(admin, workOrder, "completed");
}

describe("quantity", () => {
  test("unit cost leaves out the orders without a quantity, under every grouping", async () => {
    const countedOrder = await createPotholeOrder();
    await logTwoHours(countedOrder, { quantity: 3 });
    await logTwoHours(countedOrder, { start: "2026-01-08T14:00:00.000Z" });
    await logTwoHours(await createPotholeOrder());
    for (const groupBy of ["district", "asset", "assignee", "month"]) {
      await assertTotal(
        { cost: 300, quantity: 3, unitCost: 66.67, withoutQuantityCount: 1 },
        { groupBy },
      );
    }
  });

  test("different units are never added", async () => {
    const mowing = await createWorkType(admin, {
      name: "Mowing",
      unit: "acre",
    });
    await logTwoHours(await createPotholeOrder(), { quantity: 4 });
    await logTwoHours(await createWorkOrder(admin, { workTypeId: mowing.id }), {
      quantity: 2.5,
    });
    const { rows, total } = await getReport();
    assert.deepEqual(pickColumns([...rows, total], "quantity", "unitCost"), [
      [2.5, 40],
      [4, 25],
      [null, null],
    ]);
  });

  test("a month with one unit has a quantity beside a month with two", async () => {
    const mowing = await createWorkType(admin, {
      name: "Mowing",
      unit: "acre",
    });
    const potholeOrder = await createPotholeOrder();
    await logTwoHours(potholeOrder, {
      start: "2025-12-09T14:00:00.000Z",
      quantity: 5,
    });
    await logTwoHours(potholeOrder, { quantity: 4 });
    await logTwoHours(await createWorkOrder(admin, { workTypeId: mowing.id }), {
      quantity: 2.5,
    });
    const { rows, total } = await getReport({
      groupBy: "month",
      from: "2025-12-01",
      to: "2026-01-31",
    });
    assert.deepEqual(pickColumns([...rows, total], "quantity", "unitCost"), [
      [5, 20],
      [null, null],
      [null, null],
    ]);
  });

  test("units that differ only in case are added, under every grouping", async () => {
    const signs = await createWorkType(admin, { name: "Signs", unit: "Each" });
    await logTwoHours(await createPotholeOrder(), { quantity: 4 });
    await logTwoHours(await createWorkOrder(admin, { workTypeId: signs.id }), {
      quantity: 1,
    });
    for (const groupBy of ["workType", "asset", "assignee", "month"])
      await assertTotal({ quantity: 5, unitCost: 40 }, { groupBy });
  });
});

describe("response", () => {
  test("the target date ends at local midnight", async () => {
    const promptOrder = await createPotholeOrder();
    const lateOrder = await createPotholeOrder();
    await completeAt(promptOrder, "2026-01-14T04:59:00.000Z");
    await completeAt(lateOrder, "2026-01-14T05:00:00.000Z");
    await assertTotal({ onTimePct: 50 });
  });

  test("an open order does not count on its target date", async () => {
    await createPotholeOrder();
    clock.set("2026-01-14T04:00:00.000Z");
    await assertTotal({ onTimePct: null });
  });

  test("an order on hold past its target date counts as late", async () => {
    const workOrder = await createPotholeOrder();
    await changeStatus(admin, workOrder, "in_progress");
    await changeStatus(admin, workOrder, "on_hold");
    clock.set("2026-01-14T06:00:00.000Z");
    await assertTotal({ onTimePct: 0, dueCount: 1 });
  });

  test("a cancelled order is left out", async () => {
    await changeStatus(admin, await createPotholeOrder(), "cancelled");
    clock.set("2026-01-20T06:00:00.000Z");
    await assertTotal({ onTimePct: null, medianDays: null });
  });

  test("an order that ends before it begins is left out", async () => {
    const workOrder = await createPotholeOrder();
    await completeAt(workOrder, START);
    updateWorkOrder(server.context.db, workOrder.orgId, workOrder.id, {
      finishedAt: "2026-01-02T00:00:00.000Z",
    });
    await assertTotal({ onTimePct: null, medianDays: null });
  });

  test("a late order has a row in dates without any work", async () => {
    await createPotholeOrder();
    clock.set("2026-01-20T06:00:00.000Z");
    const { rows } = await getReport({ from: "2026-01-12" });
    assert.deepEqual(pickColumns(rows, "label", "count", "onTimePct"), [
      ["Potholes", 0, 0],
    ]);
  });

  test("the total has the same median under every grouping", async () => {
    const { id } = await admin.post("/members", { name: "Ana" });
    const assigneeIds = [id, admin.member.id];
    const sharedOrder = await createPotholeOrder({ assigneeIds });
    const untypedOrder = await createWorkOrder(admin);
    await completeAt(sharedOrder, "2026-01-11T15:00:00.000Z");
    await completeAt(untypedOrder, "2026-01-14T15:00:00.000Z");
    for (const groupBy of ["workType", "asset", "assignee", "month"])
      await assertTotal({ medianDays: 2.5, dueCount: 1 }, { groupBy });
  });
});

describe("a report that names no measures", () => {
  const getDefaultReport = (query) =>
    admin.get("/reports", { ...YEAR_2026, groupBy: "category", ...query });

  async function createLateOrder() {
    await createPotholeOrder();
    clock.set("2026-01-20T06:00:00.000Z");
  }

  test("answers every figure", async () => {
    const workOrder = await createPotholeOrder();
    await logTwoHours(workOrder, { quantity: 8 });
    await completeAt(workOrder, "2026-01-12T03:00:00.000Z");
    const { rows } = await getDefaultReport();
    assert.deepEqual(
      pickColumns(rows, "quantity", "unitCost", "onTimePct", "medianDays"),
      [[8, 25, 100, 1.5]],
    );
  });

  test("has no row for a late order without any work", async () => {
    await createLateOrder();
    assert.deepEqual((await getDefaultReport({ from: "2026-01-12" })).rows, []);
  });

  test("counts a late order in the row of a month without any work", async () => {
    await createLateOrder();
    const { rows } = await getDefaultReport({
      from: "2026-01-12",
      groupBy: "month",
    });
    assert.equal(rows[0].onTimePct, 0);
  });

  test("counts a late order in the row of a budget without any work", async () => {
    clock.set("2025-12-31T15:00:00.000Z");
    await createLateOrder();
    const { rows } = await getDefaultReport({ groupBy: "workType" });
    assert.deepEqual(pickColumns(rows, "count", "onTimePct"), [[0, 0]]);
  });

  test("counts a late order in a year before without any work", async () => {
    await createLateOrder();
    const { rows } = await getDefaultReport({
      from: "2027-01-12",
      to: "2027-12-31",
      compare: true,
    });
    assert.equal(rows[0].previous.onTimePct, 0);
  });
});

describe("budgets", () => {
  test("only the cost of budgeted types uses up the total budget", async () => {
    await createWorkType(admin, {
      budgets: [{ fiscalYear: 2026, amount: 600 }],
    });
    await logTwoHours(await createPotholeOrder());
    await logTwoHours(await createWorkOrder(admin), { hours: 1 });
    const { rows, total } = await getReport();
    assert.deepEqual(pickColumns([...rows, total], "budget", "budgetUsedPct"), [
      [400, 25],
      [null, undefined],
      [600, 0],
      [1000, 10],
    ]);
  });

  test("a fiscal year is named for the year in which it ends", async () => {
    await admin.patch(`/organizations/${admin.organization.id}`, {
      fiscalYearStartMonth: 7,
    });
    await assertTotal(
      { budget: 400 },
      { from: "2025-07-01", to: "2026-06-30" },
    );
  });

  test("a range that starts within the fiscal year has no budget", () =>
    assertTotal({ budget: null }, { from: "2026-01-05" }));

  test("one district's part of the cost has no budget", async () => {
    const [ward] = await createWards(server.context, admin);
    await assertTotal({ budget: null }, { districtId: ward.id });
  });
});

describe("the year before", () => {
  beforeEach(async () => {
    await logTwoHours(await createPotholeOrder(), { quantity: 4 });
    await logTwoHours(await createWorkOrder(admin), {
      start: "2025-01-09T14:00:00.000Z",
      hours: 1,
    });
  });

  test("has a row even where this year has no work", async () => {
    const { rows } = await getReport({ compare: true, to: "2026-01-09" });
    assert.deepEqual(
      rows.map(({ label, cost, previous }) => [label, cost, previous.cost]),
      [
        ["Potholes", 100, 0],
        ["No work type", 0, 50],
      ],
    );
  });

  test("pairs each month with its namesake", async () => {
    const { rows } = await getReport({ compare: true, groupBy: "month" });
    assert.deepEqual([rows[0].key, rows[0].previous.cost], ["2026-01", 50]);
  });

  test("has its own columns in the CSV", async () => {
    const query = new URLSearchParams({ ...QUERY, compare: true });
    const response = await fetch(`${server.url}/reports.csv?${query}`, {
      headers: { authorization: `Bearer ${admin.token}` },
    });
    const total = parseCsv(Buffer.from(await response.arrayBuffer())).at(-1);
    assert.deepEqual(
      [total["Unit cost (USD)"], total["Year before: Cost (USD)"]],
      [25, 50],
    );
  });
});

test("a saved report keeps its filters, comparison and fiscal year through a rename", async () => {
  await admin.patch(`/organizations/${admin.organization.id}`, {
    fiscalYearStartMonth: 7,
  });
  const { id } = await admin.post("/saved-reports", {
    name: "Potholes",
    measures: ["quantity", "response"],
    groupBy: "district",
    rollingRange: "last_fiscal_year",
    workTypeId: potholes.id,
    compare: true,
  });
  const renamed = await admin.patch(`/saved-reports/${id}`, { name: "Wards" });
  assert.deepEqual(pick(renamed, ["workTypeId", "compare", "from", "to"]), {
    workTypeId: potholes.id,
    compare: true,
    from: "2024-07-01",
    to: "2025-06-30",
  });
});
