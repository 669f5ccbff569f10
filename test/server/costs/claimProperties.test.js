import assert from "node:assert/strict";
import { after, test } from "node:test";

import { addDays } from "@townkeep/domain/calendar.js";
import { MAX_SPAN_HOURS } from "@townkeep/domain/limits.js";
import { sumAmounts } from "@townkeep/domain/money.js";
import { calculateOrderCost } from "@townkeep/domain/orderCost.js";
import { addMilliseconds, MINUTE_MS } from "@townkeep/domain/timeSpans.js";
import fc from "fast-check";
import map from "lodash/map.js";
import mapValues from "lodash/mapValues.js";

import {
  createAdmin,
  createEquipment,
  createWorkOrder,
  getWorkOrder,
} from "../../support/factories.js";
import { parseCsv } from "../../support/financeFactories.js";
import { createProject } from "../../support/projectFactories.js";
import { acquireSharedServer } from "../../support/sharedServer.js";

const server = await acquireSharedServer();
after(server.release);

const RUN_COUNT = Number(process.env.CLAIM_RUNS ?? 8);
const ORDER_COUNT = 3;
const DATE_RANGE = { from: "2026-03-01", to: "2026-03-31" };
// The clocks change in New York on the next day.
const FIRST_DATE = "2026-03-07";

const createAmountArbitrary = (min, max, scale = 100) =>
  fc
    .integer({ min: min * scale, max: max * scale })
    .map((value) => value / scale);
const rateArbitrary = createAmountArbitrary(0, 150, 10_000);
const orderIndexArbitrary = fc.nat(ORDER_COUNT - 1);

const spanArbitrary = fc
  .tuple(fc.nat(3 * 24 * 60), fc.integer({ min: 1, max: MAX_SPAN_HOURS * 60 }))
  .map(([offsetMinutes, minutes]) => {
    const start = addMilliseconds(FIRST_DATE, offsetMinutes * MINUTE_MS);
    return { start, end: addMilliseconds(start, minutes * MINUTE_MS) };
  });

const FIELD_ARBITRARIES = {
  "/log-entries": fc
    .tuple(
      spanArbitrary,
      fc.boolean(),
      createAmountArbitrary(1, 9),
      rateArbitrary,
    )
    .map(([span, overtime, qty, unitCost]) => ({
      ...span,
      overtime,
      materials: [{ desc: "Salt", qty, unitCost }],
    })),
  "/equipment-uses": spanArbitrary,
  "/outside-costs": fc
    .tuple(fc.nat(3), createAmountArbitrary(-500, 5000))
    .map(([dayCount, amount]) => ({
      kind: "contract",
      vendor: "Acme",
      date: addDays(FIRST_DATE, dayCount),
      amount,
    })),
};

const recordEditArbitraries = Object.entries(FIELD_ARBITRARIES).map(
  ([path, fields]) => ({
    weight: 3,
    arbitrary: fc.record({
      name: fc.constantFrom("create", "create", "create", "correct", "remove"),
      path: fc.constant(path),
      orderIndex: orderIndexArbitrary,
      fields,
    }),
  }),
);

const editArbitrary = fc.oneof(
  ...recordEditArbitraries,
  fc.record({
    name: fc.constant("setProject"),
    orderIndex: orderIndexArbitrary,
    isInProject: fc.boolean(),
  }),
  fc.record({ name: fc.constant("setRates"), hourlyRate: rateArbitrary }),
  fc.record({
    name: fc.constant("setTimeZone"),
    timeZone: fc.constantFrom(
      "America/New_York",
      "Pacific/Honolulu",
      "Asia/Kathmandu",
    ),
  }),
);

const EDITS = {
  async create(
    { admin, workOrders, truck, recordIds },
    { path, orderIndex, fields },
  ) {
    const { id } = await admin.post(path, {
      ...fields,
      workOrderId: workOrders[orderIndex].id,
      equipmentId: truck.id,
    });
    recordIds[path].push(id);
  },
  async correct(
    { admin, workOrders, recordIds },
    { path, orderIndex, fields },
  ) {
    const id = recordIds[path].at(-1);
    if (id)
      await admin.patch(`${path}/${id}`, {
        ...fields,
        workOrderId: workOrders[orderIndex].id,
      });
  },
  async remove({ admin, recordIds }, { path }) {
    const id = recordIds[path].shift();
    if (id) await admin.delete(`${path}/${id}`);
  },
  setProject: ({ admin, workOrders, projectId }, { orderIndex, isInProject }) =>
    admin.patch(`/work-orders/${workOrders[orderIndex].id}`, {
      projectId: isInProject ? projectId : null,
    }),
  async setRates({ admin, truck }, { hourlyRate }) {
    const patch = { hourlyRate, priceEarlierWork: true };
    await admin.patch(`/members/${admin.member.id}`, patch);
    await admin.patch(`/equipment/${truck.id}`, patch);
  },
  setTimeZone: ({ admin }, { timeZone }) =>
    admin.patch(`/organizations/${admin.organization.id}`, { timeZone }),
};

async function createProjectTown() {
  const admin = await createAdmin(server, { hourlyRate: 28.1575 });
  const { id: projectId } = await createProject(admin);
  return {
    admin,
    projectId,
    truck: await createEquipment(admin, { hourlyRate: 65.35 }),
    workOrders: await Promise.all(
      Array.from({ length: ORDER_COUNT }, () =>
        createWorkOrder(admin, { projectId }),
      ),
    ),
    recordIds: mapValues(FIELD_ARBITRARIES, () => []),
  };
}

/** The project's cost according to each source. */
async function readTotals({ admin, projectId, workOrders }) {
  const sumField = (rows, fieldName) => sumAmounts(map(rows, fieldName));
  const details = await Promise.all(
    workOrders.map((workOrder) => getWorkOrder(admin, workOrder)),
  );
  const orders = details.filter((order) => order.projectId);
  const claim = await admin.get(`/projects/${projectId}/claim`);
  const report = await admin.get("/reports", {
    ...DATE_RANGE,
    groupBy: "assignee",
    projectId,
  });
  const workLog = parseCsv(
    await admin.get("/reports/work-log.csv", DATE_RANGE),
  );
  return {
    records: sumField(orders.map(calculateOrderCost), "costTotal"),
    orders: sumField(orders, "costTotal"),
    project: (await admin.get(`/projects/${projectId}`)).costTotal,
    report: report.total.cost,
    claim: claim.totals.total,
    claimDays: sumField(claim.days, "total"),
    claimRows: sumField(
      [
        claim.labor,
        claim.equipment,
        claim.materials,
        claim.outsideCosts,
      ].flat(),
      "cost",
    ),
    workLog: sumField(
      workLog.filter((row) =>
        map(orders, "number").includes(row["Work order"]),
      ),
      "Cost (USD)",
    ),
  };
}

test("order, project, report, claim and work log agree after any edits", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(editArbitrary, { minLength: 15, maxLength: 40 }),
      async (edits) => {
        const town = await createProjectTown();
        for (const edit of edits) await EDITS[edit.name](town, edit);
        const totals = await readTotals(town);

        assert.deepEqual(
          totals,
          mapValues(totals, () => totals.records),
        );
      },
    ),
    { numRuns: RUN_COUNT, endOnFailure: true },
  ));
