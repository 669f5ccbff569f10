/** Changes that reach more orders than one transaction takes. Each test reads the oldest order, which the job refreshes. */
import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";

import { continueOrderRefreshes } from "@townkeep/server/src/jobs/continueOrderRefreshes.js";
import { ORDERS_PER_REFRESH } from "@townkeep/server/src/operations/workOrders/orderRefreshes.js";
import {
  hasOrderRefreshes,
  insertOrderRefreshes,
} from "@townkeep/server/src/queries/workOrders/orderRefreshes.js";

import { createAssetClass } from "../../support/assetFactories.js";
import { insertManyWorkOrders } from "../../support/bulkRecords.js";
import {
  createAdmin,
  createAsset,
  getWorkOrder,
  logWork,
} from "../../support/factories.js";
import { parseCsv } from "../../support/financeFactories.js";
import { createTestClock } from "../../support/testClock.js";
import { startTestServer } from "../../support/testServer.js";

const ORDER_COUNT = ORDERS_PER_REFRESH + 1;
const JANUARY_11 = { from: "2026-01-11", to: "2026-01-11" };

// It is 12 January in New York, and still 11 January in Los Angeles.
const clock = createTestClock("2026-01-12T06:00:00.000Z");
const server = await startTestServer({ clock });
after(server.stop);
const { context } = server;

let admin;
let workTypePath;
let oldestOrder;
beforeEach(async () => {
  admin = await createAdmin(server);
  const { id: workTypeId } = await admin.post("/work-types", {
    name: "Pothole",
    category: "road",
    targetDays: 3,
  });
  workTypePath = `/work-types/${workTypeId}`;
  [{ record: oldestOrder }] = await insertManyWorkOrders(
    server,
    admin,
    ORDER_COUNT,
    { workTypeId, assetId: (await createAsset(admin)).id },
  );
});

test("search finds every order by its type's new name", async () => {
  await admin.patch(workTypePath, { name: "Crater" });
  await continueOrderRefreshes(context);
  const { count } = await admin.get("/work-orders/summary", { q: "crater" });
  assert.equal(count, ORDER_COUNT);
});

test("renaming a type moves the updatedAt of its oldest order", async () => {
  clock.advance(1000);
  await admin.patch(workTypePath, { name: "Crater" });
  await continueOrderRefreshes(context);
  const { updatedAt } = await getWorkOrder(admin, oldestOrder);
  assert.ok(updatedAt > oldestOrder.updatedAt);
});

function changeTimeZone() {
  return admin.patch(`/organizations/${admin.organization.id}`, {
    timeZone: "America/Los_Angeles",
  });
}

test("a report dates every order in a new time zone at once", async () => {
  await changeTimeZone();
  const { total } = await admin.get("/reports", {
    groupBy: "category",
    ...JANUARY_11,
  });
  assert.equal(total.count, ORDER_COUNT);
});

test("the work log dates the oldest order's work in a new time zone at once", async () => {
  await logWork(admin, oldestOrder, {
    start: "2026-01-12T05:00:00.000Z",
    hours: 1,
  });
  await changeTimeZone();
  const csv = await admin.get("/reports/work-log.csv", JANUARY_11);
  assert.equal(parseCsv(csv).length, 1);
});

test("a new time zone moves the target date of the oldest order", async () => {
  await changeTimeZone();
  await continueOrderRefreshes(context);
  const { targetDate } = await getWorkOrder(admin, oldestOrder);
  assert.deepEqual(
    [oldestOrder.targetDate, targetDate],
    ["2026-01-15", "2026-01-14"],
  );
});

async function reclassifyAsset() {
  const { id: classId } = await createAssetClass(admin);
  await admin.post("/assets/bulk-edit", {
    assetIds: [oldestOrder.assetId],
    classId,
  });
  return classId;
}

test("the list has every order under its asset's new class", async () => {
  const assetClassId = await reclassifyAsset();
  await continueOrderRefreshes(context);
  const { count } = await admin.get("/work-orders/summary", { assetClassId });
  assert.equal(count, ORDER_COUNT);
});

test("a report has every order under its asset's new class at once", async () => {
  const { total } = await admin.get("/reports", {
    assetClassId: await reclassifyAsset(),
    groupBy: "category",
    from: "2026-01-01",
    to: "2026-01-31",
  });
  assert.equal(total.count, ORDER_COUNT);
});

test("the job skips a queued order that no longer exists", async () => {
  const { db, runTransaction } = context;
  const unusedSeq = oldestOrder.seq + ORDER_COUNT;
  await runTransaction(() => insertOrderRefreshes(db, "district", [unusedSeq]));
  await continueOrderRefreshes(context);
  assert.equal(hasOrderRefreshes(db, admin.organization.id, "district"), false);
});
