/** Everything that is stored only for speed must equal the plain query after any sequence of edits. */
import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";

import { getLocalDate } from "@townkeep/domain/calendar.js";
import {
  CATEGORY_LABELS,
  PRIORITY_LABELS,
  WORK_ORDER_STATUS_LABELS,
} from "@townkeep/domain/enums.js";
import { isUnfinished } from "@townkeep/domain/lifecycle.js";
import { sumAmounts } from "@townkeep/domain/money.js";
import { HOUR_MS } from "@townkeep/domain/timeSpans.js";
import { indexWorkOrder } from "@townkeep/server/src/queries/workOrders/workOrderSearch.js";
import mapValues from "lodash/mapValues.js";
import pickBy from "lodash/pickBy.js";
import seedrandom from "seedrandom";

import {
  allocateEquipment,
  changeStatus,
  createAsset,
  createEquipment,
  createIssue,
  createTown,
  createWorkOrder,
  getWorkOrder,
  logWork,
} from "../support/factories.js";
import { createTestClock } from "../support/testClock.js";
import { startTestServer } from "../support/testServer.js";
import { selectExpectedOrders } from "../support/workOrderReference.js";

const SEEDS = ["first", "second", "third"];
const EDIT_COUNT = 90;

const clock = createTestClock("2026-03-01T12:00:00Z");
let server;

before(async () => {
  server = await startTestServer({ clock });
});

after(() => server.stop());

const selectRows = (sql, ...params) =>
  server.context.db.prepare(sql).raw().all(params);

// A random edit often breaks a rule, and the rolled-back transaction is part of what is tested.
function ignoreRuleViolation(error) {
  if (error.status !== 409) throw error;
}

/** Applies a seeded sequence of edits through the API, and returns the orders as they end up. */
async function applyRandomEdits({ admin, worker, colleague }, seed) {
  const random = seedrandom(seed);
  const choose = (values) => values[Math.floor(random() * values.length)];
  const generateBoolean = () => random() < 0.5;
  const [asset, equipment] = await Promise.all([
    createAsset(admin),
    createEquipment(admin),
  ]);
  const generateAssigneeIds = () =>
    [worker.member.id, colleague.member.id].filter(generateBoolean);
  const generateFields = () => ({
    title: choose(["Patch pothole", "Replace lamp", "Mow verge"]),
    description: choose(["", "Bring cones"]),
    address: choose([null, "12 Elm Street"]),
    category: choose(Object.keys(CATEGORY_LABELS)),
    priority: choose(Object.keys(PRIORITY_LABELS)),
    assetId: choose([null, asset.id]),
    assigneeIds: generateAssigneeIds(),
    dueDate: choose([null, "2026-02-01", "2026-12-01"]),
  });

  const orders = [await createWorkOrder(admin)];
  const entries = [await logWork(admin, orders[0])];
  const edits = [
    async () => orders.push(await createWorkOrder(admin, generateFields())),
    async () => {
      const issue = await createIssue(admin);
      orders.push(
        await admin.post(`/issues/${issue.id}/convert`, generateFields()),
      );
    },
    (order) =>
      admin.patch(
        `/work-orders/${order.id}`,
        pickBy(generateFields(), generateBoolean),
      ),
    (order) =>
      admin.post("/work-orders/assign", {
        workOrderIds: [order.id, choose(orders).id],
        assigneeIds: [choose([worker, colleague]).member.id],
      }),
    (order) =>
      changeStatus(admin, order, choose(Object.keys(WORK_ORDER_STATUS_LABELS))),
    async (order) =>
      entries.push(
        await logWork(admin, order, {
          hours: 0.1 + random(),
          materials: [{ desc: "Gravel", qty: 1.5, unitCost: 9.99 }],
        }),
      ),
    (order) =>
      admin.patch(`/log-entries/${choose(entries).id}`, {
        workOrderId: order.id,
      }),
    async (order) => {
      const use = await allocateEquipment(admin, order, equipment);
      if (generateBoolean()) await admin.delete(`/equipment-uses/${use.id}`);
    },
    async (order) => {
      await logWork(admin, order);
      await changeStatus(admin, order, "completed");
      const invoice = await admin.post("/invoices", {
        workOrderIds: [order.id],
        billTo: "County",
      });
      if (generateBoolean()) await admin.post(`/invoices/${invoice.id}/void`);
      if (generateBoolean()) await changeStatus(admin, order, "in_progress");
    },
  ];

  for (let index = 0; index < EDIT_COUNT; index += 1) {
    clock.advance(Math.round(random() * 4 * HOUR_MS));
    await choose(edits)(choose(orders)).catch(ignoreRuleViolation);
  }
  return Promise.all(orders.map((order) => getWorkOrder(admin, order)));
}

for (const seed of SEEDS) {
  describe(`after the ${seed} sequence of edits`, () => {
    let town;
    let orders;

    before(async () => {
      town = await createTown(server);
      orders = await applyRandomEdits(town, seed);
    });

    test("the dashboard's counters equal a count of the orders", async () => {
      const calendar = {
        today: getLocalDate(clock.now(), town.organization.timeZone),
      };
      const countOrders = (filters) =>
        selectExpectedOrders(orders, filters, calendar).length;
      assert.deepEqual(await town.admin.get("/dashboard"), {
        byStatus: mapValues(WORK_ORDER_STATUS_LABELS, (label, status) =>
          countOrders({ status }),
        ),
        newIssues: 0,
        needsReview: 0,
        overdue: countOrders({ overdue: true }),
        unassigned: countOrders({ unassigned: true }),
      });
    });

    test("the assignee rows equal the orders' assignees", () => {
      assert.deepEqual(
        selectRows(
          "SELECT work_order_seq, member_id, priority_key FROM work_order_assignees ORDER BY 1, 2",
        ),
        selectRows(
          "SELECT seq, value, priority_key FROM work_orders, json_each(assignee_ids_json) ORDER BY 1, 2",
        ),
      );
    });

    test("each day's range spans the orders created on it", () => {
      assert.deepEqual(
        selectRows(
          "SELECT org_id, utc_date, first_seq, last_seq FROM work_order_days ORDER BY 1, 2",
        ),
        selectRows(
          "SELECT org_id, date(created_at), min(seq), max(seq) FROM work_orders GROUP BY 1, 2 ORDER BY 1, 2",
        ),
      );
    });

    test("no order is due before its day's earliest due date", () => {
      assert.deepEqual(
        selectRows(
          `SELECT number FROM work_orders w JOIN work_order_days d ON d.org_id = w.org_id AND utc_date = date(created_at)
           WHERE due_date < min_due_date`,
        ),
        [],
      );
    });

    test("the stored totals by status equal those of the orders", () => {
      assert.deepEqual(
        selectRows(
          "SELECT org_id, status, order_count, cost_total_cents FROM work_order_counts WHERE order_count OR cost_total_cents ORDER BY 1, 2",
        ),
        selectRows(
          "SELECT org_id, status, count(*), sum(cost_total_cents) FROM work_orders GROUP BY 1, 2 ORDER BY 1, 2",
        ),
      );
    });

    test("the search index equals one that is built afresh", () => {
      const { db } = server.context;
      const seqs = orders.map(({ seq }) => seq);
      const listTerms = () =>
        selectRows(
          "SELECT doc, term FROM search_terms WHERE doc BETWEEN ? AND ? ORDER BY 1, 2",
          Math.min(...seqs),
          Math.max(...seqs),
        );

      db.exec("BEGIN IMMEDIATE");
      db.exec(
        "CREATE VIRTUAL TABLE temp.search_terms USING fts5vocab (main, work_orders_search, instance)",
      );
      const storedTerms = listTerms();
      db.exec(
        "INSERT INTO work_orders_search (work_orders_search) VALUES ('delete-all')",
      );
      for (const order of orders) indexWorkOrder(db, order);
      const expectedTerms = listTerms();
      db.exec("ROLLBACK");

      assert.notEqual(expectedTerms.length, 0);
      assert.deepEqual(storedTerms, expectedTerms);
    });

    test("exactly the finished orders have a finishing time", () => {
      for (const order of orders)
        assert.equal(order.finishedAt === null, isUnfinished(order));
    });

    test("each order's total equals the sum of its work", () => {
      for (const { costTotal, logEntries, equipmentUses } of orders) {
        const amounts = [
          ...logEntries.flatMap(({ laborCost, materialsCost }) => [
            laborCost,
            materialsCost,
          ]),
          ...equipmentUses.map(({ cost }) => cost),
        ];
        assert.equal(costTotal, sumAmounts(amounts));
      }
    });
  });
}
