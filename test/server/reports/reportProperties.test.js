/** Seeded random histories, checked against plain sums over the records that the API returns. */
import assert from "node:assert/strict";
import { after, before, test } from "node:test";

import { addDays, getLocalDate } from "@townkeep/domain/calendar.js";
import { CATEGORY_LABELS } from "@townkeep/domain/enums.js";
import { sumAmounts } from "@townkeep/domain/money.js";
import { calculateOrderCost } from "@townkeep/domain/orderCost.js";
import {
  calculateMedian,
  GROUPING_LABELS,
  REPORT_FILTER_NAMES,
} from "@townkeep/domain/reporting.js";
import {
  addMilliseconds,
  DAY_MS,
  getDurationMs,
  HOUR_MS,
} from "@townkeep/domain/timeSpans.js";
import { sumPastMonths } from "@townkeep/server/src/jobs/sumPastMonths.js";
import { rebuildCostLedger } from "@townkeep/server/src/queries/costs/costLedger.js";
import * as fc from "fast-check";
import groupRecords from "lodash/groupBy.js";
import keyBy from "lodash/keyBy.js";
import mapValues from "lodash/mapValues.js";
import round from "lodash/round.js";
import sumBy from "lodash/sumBy.js";
import uniqBy from "lodash/uniqBy.js";

import { createAssetClass } from "../../support/assetFactories.js";
import { createWorkType } from "../../support/dispatchFactories.js";
import {
  buildArea,
  EAST_POSITION,
  setDistricts,
} from "../../support/districtFactories.js";
import {
  allocateEquipment,
  buildSpan,
  changeStatus,
  createAdmin,
  createAsset,
  createEquipment,
  createWorkOrder,
  getWorkOrder,
  logWork,
  TEST_POSITION,
} from "../../support/factories.js";
import {
  createCompletedOrder,
  createInvoice,
} from "../../support/financeFactories.js";
import { createProject } from "../../support/projectFactories.js";
import { createTestClock } from "../../support/testClock.js";
import { startTestServer } from "../../support/testServer.js";

const SEED = 20260131;
// The window holds two month ends and the spring clock changes.
const WINDOW_START = "2026-02-20T00:00:00.000Z";
const WINDOW_DAY_COUNT = 45;
const AFTER_MARCH = "2026-04-02T00:00:00.000Z";
const TIME_ZONES = [
  "America/New_York",
  "Asia/Kathmandu",
  "Europe/London",
  "Pacific/Kiritimati",
];

const POSITIONS = [TEST_POSITION, EAST_POSITION, { lat: 1, lng: 1 }];

const REPORT_CHOICES = Object.keys(GROUPING_LABELS).flatMap((groupBy) => [
  { groupBy, measures: "cost,quantity" },
  { groupBy, measures: "cost,quantity,response" },
]);

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    ...[
      "createOrder",
      "editOrder",
      "log",
      "log",
      "log",
      "allocate",
      "correctEntry",
      "correctUse",
    ],
    ...["moveEntry", "moveUse", "deleteEntry", "deleteUse", "invoice", "void"],
    ...["cancel", "changeTimeZone", "reclassifyAsset", "redistrict", "movePin"],
    ...["createOrder", "complete", "complete", "reopen", "invoice"],
    "sumMonths",
  ),
  orderIndex: fc.nat(99),
  recordIndex: fc.nat(99),
  category: fc.constantFrom(...Object.keys(CATEGORY_LABELS)),
  // A few fixed hours make equal start times and exact midnights likely.
  start: fc
    .oneof(fc.nat(WINDOW_DAY_COUNT * 24), fc.constantFrom(216, 221, 240))
    .map((hours) => addMilliseconds(WINDOW_START, hours * HOUR_MS)),
  hours: fc.integer({ min: 1, max: 57_600 }).map((seconds) => seconds / 3600),
  overtime: fc.boolean(),
  quantity: fc.option(fc.integer({ min: 1, max: 40 }), { freq: 2 }),
  materials: fc.array(
    fc.record({
      desc: fc.constant("Gravel"),
      qty: fc.nat(9999).map((value) => value / 1000),
      unitCost: fc.nat(999_999).map((value) => value / 10_000),
    }),
    { maxLength: 2 },
  ),
});

const rangeArbitrary = fc
  .tuple(fc.nat(WINDOW_DAY_COUNT - 15), fc.nat(30))
  .map(([offset, length]) => ({
    from: addDays("2026-02-20", offset),
    to: addDays("2026-02-20", offset + length),
  }));

const clock = createTestClock(WINDOW_START);
let server;
const drafts = [];
const reports = [];

function pickByIndex(values, index) {
  return values[index % values.length];
}

function setTimeZone(admin, timeZone) {
  return admin.patch(`/organizations/${admin.organization.id}`, { timeZone });
}

async function applyStep(
  town,
  { action, orderIndex, recordIndex, category, ...work },
) {
  const {
    admin,
    memberIds,
    assetIds,
    equipment,
    orders,
    entries,
    uses,
    invoices,
  } = town;
  const order = pickByIndex(orders, orderIndex);
  const entryPath = `/log-entries/${pickByIndex(entries, recordIndex)?.id}`;
  const usePath = `/equipment-uses/${pickByIndex(uses, recordIndex)?.id}`;
  const memberId = pickByIndex(memberIds, orderIndex + recordIndex);
  const orderFields = {
    category,
    workTypeId: pickByIndex(town.workTypeIds, orderIndex + recordIndex),
    projectId: pickByIndex(town.projectIds, orderIndex),
    assetId: pickByIndex(assetIds, recordIndex),
    assigneeIds: memberIds.slice(0, orderIndex % 3),
  };

  const actions = {
    async createOrder() {
      clock.advance(2.1 * DAY_MS);
      orders.push(await createWorkOrder(admin, orderFields));
    },
    editOrder: () => admin.patch(`/work-orders/${order.id}`, orderFields),
    log: async () =>
      entries.push(await logWork(admin, order, { ...work, memberId })),
    allocate: async () =>
      uses.push(await allocateEquipment(admin, order, equipment, work)),
    correctEntry: () =>
      admin.patch(entryPath, { ...work, ...buildSpan(work), memberId }),
    correctUse: () => admin.patch(usePath, buildSpan(work)),
    moveEntry: () => admin.patch(entryPath, { workOrderId: order.id }),
    moveUse: () => admin.patch(usePath, { workOrderId: order.id }),
    deleteEntry: () => admin.delete(entryPath),
    deleteUse: () => admin.delete(usePath),
    async invoice() {
      const billedOrders = uniqBy(
        [order, pickByIndex(orders, recordIndex)],
        "id",
      );
      const orderCosts = [];
      for (const billedOrder of billedOrders) {
        const { status, costTotal } = await getWorkOrder(admin, billedOrder);
        if (status !== "completed")
          await changeStatus(admin, billedOrder, "completed");
        orderCosts.push(costTotal);
      }
      invoices.push(await createInvoice(admin, billedOrders));
      drafts.push({ subtotal: invoices.at(-1).subtotal, orderCosts });
    },
    reclassifyAsset: () =>
      admin.patch(`/assets/${assetIds.at(-1)}`, {
        classId: pickByIndex(town.classIds, recordIndex),
      }),
    redistrict: () =>
      setDistricts(server.context, admin, [
        buildArea("North", pickByIndex(POSITIONS, recordIndex)),
        buildArea(
          `Ward ${orderIndex}`,
          pickByIndex(POSITIONS, recordIndex + 1),
        ),
      ]),
    movePin: () =>
      admin.patch(
        `/work-orders/${order.id}`,
        pickByIndex(POSITIONS, recordIndex),
      ),
    complete: () => changeStatus(admin, order, "completed"),
    reopen: () => changeStatus(admin, order, "in_progress"),
    // Only the first two, so that most orders can still be completed and invoiced.
    cancel: () =>
      changeStatus(
        admin,
        pickByIndex(orders.slice(0, 2), orderIndex),
        "cancelled",
      ),
    changeTimeZone: () =>
      setTimeZone(admin, pickByIndex(TIME_ZONES, recordIndex)),
    sumMonths: () => sumPastMonths(server.context),
    void: () => admin.post(`/invoices/${invoices.shift()?.id}/void`),
  };
  // A step that breaks a rule, or names a missing record, must leave the totals intact too.
  await actions[action]().catch((error) => {
    if (![404, 409].includes(error.status)) throw error;
  });
}

async function createOrderWithUnbilledWork(admin) {
  const order = await createCompletedOrder(admin, { start: WINDOW_START });
  await createInvoice(admin, [order]);
  await logWork(admin, order, { start: addMilliseconds(WINDOW_START, DAY_MS) });
  return order;
}

/** The past months are summed before `finalSteps`, which outdate the sums of some. */
async function createHistory(timeZone, steps, finalSteps) {
  clock.set(WINDOW_START);
  const admin = await createAdmin(server, { timeZone, hourlyRate: 28.15 });
  const member = await admin.post("/members", {
    name: "Ana",
    role: "field",
    hourlyRate: 31.3333,
  });
  const town = {
    admin,
    memberIds: [member.id, admin.member.id],
    assetIds: [
      null,
      (await createAsset(admin)).id,
      (await createAsset(admin)).id,
    ],
    workTypeIds: [
      (await createWorkType(admin, { unit: "each", targetDays: 3 })).id,
      (
        await createWorkType(admin, {
          unit: "each",
          category: "lighting",
          targetDays: 12,
        })
      ).id,
      null,
    ],
    projectIds: [null, (await createProject(admin)).id],
    classIds: [null, (await createAssetClass(admin)).id],
    equipment: await createEquipment(admin, { hourlyRate: 64.995 }),
    orders: [await createWorkOrder(admin)],
    entries: [],
    uses: [],
    invoices: [],
  };
  for (const step of steps) await applyStep(town, step);
  town.orders.push(await createOrderWithUnbilledWork(admin));
  await setTimeZone(admin, timeZone);
  if (clock.now() < AFTER_MARCH) clock.set(AFTER_MARCH);
  clock.advance(DAY_MS);
  await sumPastMonths(server.context);
  for (const step of finalSteps) await applyStep(town, step);
  await setTimeZone(admin, timeZone);
  return {
    admin,
    orders: await Promise.all(
      town.orders.map((order) => getWorkOrder(admin, order)),
    ),
  };
}

function matchesFilters(order, range) {
  return REPORT_FILTER_NAMES.every(
    (name) => !range[name] || range[name] === order[name],
  );
}

function getGroupKeys(order, date) {
  return {
    orderId: order.id,
    category: order.category,
    status: order.status,
    asset: order.assetId ?? "none",
    workType: order.workTypeId ?? "none",
    project: order.projectId ?? "none",
    district: order.districtId ?? "none",
    assetClass: order.assetClassId ?? "none",
    month: date.slice(0, 7),
  };
}

/** The order's creation, entries and uses within `range`, each with its key under every grouping. */
function listExpectedActivity(order, range, timeZone) {
  const activity = [
    { start: order.createdAt },
    ...order.logEntries.map((entry) => ({
      start: entry.start,
      assignee: entry.memberId,
      cost: sumAmounts([entry.laborCost, entry.materialsCost]),
      laborMs: getDurationMs(entry),
      quantity: entry.quantity,
    })),
    ...order.equipmentUses.map(({ start, cost }) => ({
      start,
      cost,
      assignee: "equipment",
    })),
  ]
    .map((record) => ({
      ...record,
      date: getLocalDate(record.start, timeZone),
    }))
    .filter(({ date }) => date >= range.from && date <= range.to);
  if (activity.length === 0) return [];

  const hasPeople =
    order.assigneeIds.length > 0 || activity.some(({ laborMs }) => laborMs);
  const assignments = (hasPeople ? order.assigneeIds : ["unassigned"]).map(
    (assignee) => ({
      assignee,
      date: activity[0].date,
    }),
  );
  return [...activity, ...assignments].map((record) => ({
    cost: 0,
    laborMs: 0,
    ...record,
    ...getGroupKeys(order, record.date),
    unit: order.unit,
  }));
}

/** The order's completion and its target date within `range`, once for each assignee. */
function listExpectedResponses(order, range, timeZone) {
  const { status, reportedAt, finishedAt, targetDate, assigneeIds } = order;
  const responses = [];
  if (status === "completed") {
    const date = getLocalDate(finishedAt, timeZone);
    const days = getDurationMs({ start: reportedAt, end: finishedAt }) / DAY_MS;
    responses.push({ date, days });
    if (targetDate)
      responses.push({ date: targetDate, isOnTime: date <= targetDate });
  } else if (
    status !== "cancelled" &&
    targetDate < getLocalDate(clock.now(), timeZone)
  ) {
    responses.push({ date: targetDate, isOnTime: false });
  }
  const assignees = assigneeIds.length > 0 ? assigneeIds : ["unassigned"];
  return responses
    .filter(({ date }) => date >= range.from && date <= range.to)
    .flatMap((response) =>
      assignees.map((assignee, index) => ({
        ...response,
        ...getGroupKeys(order, response.date),
        assignee,
        isRepeated: index > 0,
      })),
    );
}

function sumField(records, field) {
  return sumAmounts(records.map((record) => record[field]));
}

function summarizeActivity(activity) {
  return {
    cost: sumField(activity, "cost"),
    count: uniqBy(activity, "orderId").length,
  };
}

// Called before the next history moves the clock, which can end the session of `admin`.
async function listRowOrders(admin, query, rows) {
  if (query.measures.includes("response")) return [];
  const rowOrders = [];
  for (const row of rows) {
    const { items } = await admin.get("/reports/orders", {
      ...query,
      key: row.key,
    });
    rowOrders.push({ ...row, items });
  }
  return rowOrders;
}

before(async () => {
  server = await startTestServer({ clock });
  for (const [index, timeZone] of TIME_ZONES.entries()) {
    const sample = (arbitrary, numRuns) =>
      fc.sample(arbitrary, { seed: SEED + index, numRuns, unbiased: true });
    const { admin, orders } = await createHistory(
      timeZone,
      sample(stepArbitrary, 140),
      sample(stepArbitrary, index % 2 === 0 ? 0 : 3),
    );
    const filterName = REPORT_FILTER_NAMES[index + 1];
    const ranges = [
      { from: "2026-01-01", to: "2026-12-31", coversAllWork: true },
      { from: "2026-03-01", to: "2026-03-01" },
      { from: "2026-02-25", to: "2026-04-01", category: "road" },
      ...["2026-03-01", "2026-03-05"].map((from) => ({
        from,
        to: "2026-03-31",
        [filterName]:
          orders.findLast((order) => order[filterName])?.[filterName] ?? "",
      })),
      ...sample(rangeArbitrary, 3),
    ];
    for (const { coversAllWork, ...range } of ranges) {
      const matchingOrders = orders.filter((order) =>
        matchesFilters(order, range),
      );
      const activity = matchingOrders.flatMap((order) =>
        listExpectedActivity(order, range, timeZone),
      );
      const responses = matchingOrders.flatMap((order) =>
        listExpectedResponses(order, range, timeZone),
      );
      for (const choice of REPORT_CHOICES) {
        const query = { ...range, ...choice };
        const description = JSON.stringify({ timeZone, ...query });
        const report = await admin.get("/reports", query);
        reports.push({
          ...report,
          rowOrders: await listRowOrders(admin, query, report.rows),
          orders,
          activity,
          responses,
          query,
          coversAllWork,
          description,
        });
      }
    }
  }
});
after(() => server.stop());

test("each order's stored totals equal the cost of its records", () => {
  const orders = uniqBy(
    reports.flatMap((report) => report.orders),
    "id",
  );
  assert.ok(orders.some(({ unbilledCost }) => unbilledCost > 0));
  for (const order of orders) {
    const unbilledRecords = {
      logEntries: order.logEntries.filter(({ unbilled }) => unbilled),
      equipmentUses: order.equipmentUses.filter(({ unbilled }) => unbilled),
    };
    assert.equal(order.costTotal, calculateOrderCost(order).costTotal);
    assert.equal(
      order.unbilledCost,
      calculateOrderCost(unbilledRecords).costTotal,
    );
  }
});

test("the ledger equals one that is written afresh", () => {
  const { db } = server.context;
  const readLedger = () =>
    ["cost_lines", "ledger_orders", "cost_subtotals"].map((tableName) =>
      db.prepare(`SELECT * FROM ${tableName}`).all(),
    );
  const storedLedger = readLedger();

  db.exec("BEGIN IMMEDIATE");
  rebuildCostLedger(db, () => {});
  const rebuiltLedger = readLedger();
  db.exec("ROLLBACK");

  assert.deepEqual(storedLedger, rebuiltLedger);
});

test("every grouping's total equals the orders' costs", () => {
  for (const { total, orders, description } of reports.filter(
    ({ coversAllWork }) => coversAllWork,
  )) {
    assert.ok(total.cost > 0, description);
    assert.equal(total.cost, sumField(orders, "costTotal"), description);
  }
});

test("every row equals the plain sum of its records", () => {
  for (const { rows, activity, query, description } of reports) {
    const countedRows = rows.filter(({ count }) => count > 0);
    const keyedActivity = activity.filter((record) => record[query.groupBy]);
    assert.deepEqual(
      Object.fromEntries(
        countedRows.map(({ key, cost, count }) => [key, { cost, count }]),
      ),
      mapValues(groupRecords(keyedActivity, query.groupBy), summarizeActivity),
      description,
    );
  }
});

test("every total equals the plain sum of the records in its range", () => {
  for (const { total, activity, description } of reports) {
    const { cost, count, hours } = total;
    const expectedHours =
      Math.round(sumBy(activity, "laborMs") / (HOUR_MS / 100)) / 100;
    assert.deepEqual(
      { cost, count, hours },
      { ...summarizeActivity(activity), hours: expectedHours },
      description,
    );
  }
});

test("a quantity is the plain sum of its entries, if they have one unit", () => {
  function sumQuantities(activity) {
    const entries = activity.filter(({ quantity }) => quantity);
    return uniqBy(entries, "unit").length === 1
      ? sumBy(entries, "quantity")
      : null;
  }

  assert.ok(reports.some(({ total }) => total.quantity > 0));
  for (const { rows, total, activity, query, description } of reports) {
    assert.equal(total.quantity, sumQuantities(activity), description);
    for (const { key, quantity } of rows) {
      assert.equal(
        quantity,
        sumQuantities(
          activity.filter((record) => record[query.groupBy] === key),
        ),
        `${key} of ${description}`,
      );
    }
  }
});

/** Each row and total that has response figures, with the `responses` that it should count. */
function listResponseCases() {
  return reports
    .filter(({ query }) => query.measures.includes("response"))
    .flatMap(({ rows, total, responses, query, description }) => {
      const orderResponses = responses.filter(({ isRepeated }) => !isRepeated);
      const responsesByKey = groupRecords(
        query.groupBy === "assignee" ? responses : orderResponses,
        query.groupBy,
      );
      const rowsByKey = keyBy(rows, "key");
      return [
        {
          figures: total,
          responses: orderResponses,
          description,
        },
        ...Object.keys({ ...responsesByKey, ...rowsByKey }).map((key) => ({
          figures: rowsByKey[key],
          responses: responsesByKey[key] ?? [],
          description: `${key} of ${description}`,
        })),
      ];
    });
}

test("the orders due and on time are plain counts by target date", () => {
  const cases = listResponseCases();
  assert.ok(
    cases.some(
      ({ figures }) => figures.onTimePct > 0 && figures.onTimePct < 100,
    ),
  );
  for (const { figures, responses, description } of cases) {
    const targets = responses.filter((response) => "isOnTime" in response);
    assert.deepEqual(
      [figures.dueCount, figures.onTimeCount],
      [targets.length, targets.filter(({ isOnTime }) => isOnTime).length],
      description,
    );
  }
});

test("median days is the plain median of the completed orders", () => {
  const cases = listResponseCases();
  assert.ok(cases.some(({ figures }) => figures.medianDays > 0));
  for (const { figures, responses, description } of cases) {
    const median = calculateMedian(responses.flatMap(({ days }) => days ?? []));
    assert.equal(figures.medianDays, median && round(median, 2), description);
  }
});

test("rows add up to the total exactly", () => {
  for (const { rows, total, description } of reports) {
    for (const field of [
      "cost",
      "hours",
      "laborCost",
      "equipmentCost",
      "materialsCost",
    ])
      assert.equal(
        sumField(rows, field),
        total[field],
        `${field} of ${description}`,
      );
  }
});

test("a row's orders add up to the row exactly", () => {
  for (const { rowOrders, description } of reports) {
    for (const { key, cost, hours, count, items } of rowOrders) {
      assert.deepEqual(
        [sumField(items, "cost"), sumField(items, "hours"), items.length],
        [cost, hours, count],
        `${key} of ${description}`,
      );
    }
  }
});

test("a fresh draft's subtotal equals its orders' costs", () => {
  assert.ok(drafts.length >= 5, `Only ${drafts.length} drafts were created`);
  for (const { subtotal, orderCosts } of drafts)
    assert.equal(subtotal, sumAmounts(orderCosts));
});
