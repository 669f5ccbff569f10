/** Sorted lists whose matches lie past the first scan of the index, in a history that was stored newest first. */
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, test } from "node:test";

import { addDays } from "@townkeep/domain/calendar.js";
import { MAX_SORTED_MATCHES } from "@townkeep/server/src/db/searchIndex.js";
import { MAX_FIRST_SCAN_ENTRIES } from "@townkeep/server/src/queries/workOrders/sortedOrderKeys.js";
import { insertWorkOrders } from "@townkeep/server/src/queries/workOrders/workOrders.js";
import map from "lodash/map.js";
import times from "lodash/times.js";

import { createAdmin } from "../../support/factories.js";
import { startTestServer } from "../../support/testServer.js";
import {
  fetchAllItems,
  selectExpectedOrders,
} from "../../support/workOrderReference.js";

const ORDERS_PER_DAY = 100;
const LIGHTING_ORDER_COUNT = MAX_SORTED_MATCHES + ORDERS_PER_DAY;
const ROAD_ORDER_COUNT = MAX_FIRST_SCAN_ENTRIES + ORDERS_PER_DAY;

const server = await startTestServer();
after(server.stop);

let admin;
let orders;

function buildOrder(index) {
  const dueDate = addDays("2025-12-31", -Math.floor(index / ORDERS_PER_DAY));
  const createdAt = `${dueDate}T12:00:00.000Z`;
  const isLighting = index < LIGHTING_ORDER_COUNT;
  return {
    id: randomUUID(),
    title: isLighting ? "Replace lamp" : "Patch pothole",
    description: index % 2 === 0 ? "Bring cones" : "",
    category: isLighting ? "lighting" : "road",
    priority: "normal",
    status: "completed",
    assigneeIds: [],
    dueDate,
    createdBy: admin.member.id,
    createdAt,
    updatedAt: createdAt,
    finishedAt: createdAt,
  };
}

before(async () => {
  admin = await createAdmin(server);
  orders = times(LIGHTING_ORDER_COUNT + ROAD_ORDER_COUNT, buildOrder);
  const { db, runTransaction } = server.context;
  await runTransaction(() =>
    insertWorkOrders(db, admin.organization.id, orders),
  );
});

for (const [description, filters] of [
  ["a search with few enough matches to sort", { q: "lamp cones" }],
  ["a search with too many matches to sort", { q: "lamp" }],
  ["two filters", { status: "completed", category: "lighting" }],
])
  test(`the pages of ${description} have every match by due date`, async () => {
    const query = { ...filters, sort: "dueDate" };
    const items = await fetchAllItems(admin, "/work-orders", {
      ...query,
      limit: 200,
    });
    assert.deepEqual(
      map(items, "id"),
      map(selectExpectedOrders(orders, query), "id"),
    );
  });
