import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, describe, test } from "node:test";

import { addDays } from "@townkeep/domain/calendar.js";
import {
  CATEGORY_LABELS,
  PRIORITY_LABELS,
  WORK_ORDER_STATUS_LABELS,
} from "@townkeep/domain/enums.js";
import { HOUR_MS } from "@townkeep/domain/timeSpans.js";
import { insertWorkOrder } from "@townkeep/server/src/queries/workOrders/workOrders.js";
import fc from "fast-check";
import chunk from "lodash/chunk.js";
import mapValues from "lodash/mapValues.js";
import sumBy from "lodash/sumBy.js";
import times from "lodash/times.js";
import seedrandom from "seedrandom";

import {
  createAdmin,
  createAsset,
  createTown,
  createWorkOrder,
  TEST_POSITION,
} from "../../support/factories.js";
import { createTestClock } from "../../support/testClock.js";
import { startTestServer } from "../../support/testServer.js";
import {
  fetchAllItems,
  selectExpectedOrders,
} from "../../support/workOrderReference.js";

// Enough that the word "repair" and the work type have more matches than the server sorts in memory.
const ORDER_COUNT = 1100;
const CALENDAR = { today: "2026-03-20", timeZone: "America/New_York" };
const WORLD_BBOX = "-180,-90,180,90";

const orders = [];
let server;
let town;
let neighbor;
let valuesByFilter;

const getNumbers = (items) => items.map(({ number }) => number);

const random = seedrandom("work order list");
const choose = (values) => values[Math.floor(random() * values.length)];

/** Inserted directly, because this many requests would take seconds. */
function insertRandomOrders(
  indexes,
  { assetId, projectId, scheduleId, workTypeId },
) {
  const [workerId, colleagueId] = [
    town.worker.member.id,
    town.colleague.member.id,
  ];
  return indexes.map((index) => {
    // Roughly hourly across a change to summer time, and out of order, as after a clock correction.
    const createdAt = new Date(
      Date.parse("2026-02-01") + (index + random() * 30) * HOUR_MS,
    ).toISOString();
    const status = choose(Object.keys(WORK_ORDER_STATUS_LABELS));
    return insertWorkOrder(server.context.db, town.organization.id, {
      id: randomUUID(),
      title: `Repair ${choose(["pothole", "pole", "bench"])}`,
      description: choose(["", "Bring cones.", "Beside the school gate"]),
      address: choose([null, "12 Elm Street", "7 Elmwood Road"]),
      category: choose(Object.keys(CATEGORY_LABELS)),
      // Mostly one priority, so that its matches too are more than the server sorts in memory.
      priority: choose(["normal", choose(Object.keys(PRIORITY_LABELS))]),
      status,
      lat: 42 + random(),
      lng: -73 + random(),
      assetId: choose([null, null, assetId]),
      projectId: choose([null, null, projectId]),
      scheduleId: choose([null, null, scheduleId]),
      workTypeId: index % 20 === 0 ? null : workTypeId,
      assigneeIds: choose([
        [],
        [workerId],
        [colleagueId],
        [colleagueId, workerId],
      ]),
      dueDate: choose([
        null,
        addDays(createdAt.slice(0, 10), choose([-3, 2, 10])),
        addDays(CALENDAR.today, choose([-9, -1, 0, 1, 6])),
      ]),
      finishedAt: ["completed", "cancelled"].includes(status)
        ? createdAt
        : null,
      createdBy: town.admin.member.id,
      createdAt,
      updatedAt: createdAt,
    });
  });
}

async function invoiceSomeOrders() {
  const billedOrders = orders.filter(
    ({ status, number }) => status === "completed" && number % 2 === 0,
  );
  const invoice = await town.admin.post("/invoices", {
    workOrderIds: billedOrders.map(({ id }) => id),
    billTo: "County",
  });
  for (const order of billedOrders) order.invoiceId = invoice.id;
}

before(async () => {
  // 22:00 in New York, when the date in UTC is already the next one.
  server = await startTestServer({
    clock: createTestClock("2026-03-21T02:00:00Z"),
  });
  town = await createTown(server);
  neighbor = await createAdmin(server);
  await createWorkOrder(neighbor, { title: "Repair pothole" });

  const asset = await createAsset(town.admin);
  const schedule = await town.admin.post("/schedules", {
    title: "Inspect",
    category: "road",
    priority: "low",
    every: { count: 1, unit: "year" },
    firstDueDate: "2030-01-01",
    leadDays: 0,
    ...TEST_POSITION,
  });
  const workType = await town.admin.post("/work-types", {
    name: "Upkeep",
    category: "road",
  });
  const project = await town.admin.post("/projects", { name: "Flood" });
  // In batches, so that the client can drop its idle connections before the server resets them.
  for (const indexes of chunk(times(ORDER_COUNT), 50)) {
    await server.context.runTransaction(() =>
      orders.push(
        ...insertRandomOrders(indexes, {
          assetId: asset.id,
          projectId: project.id,
          scheduleId: schedule.id,
          workTypeId: workType.id,
        }),
      ),
    );
  }
  await invoiceSomeOrders();

  valuesByFilter = {
    status: [
      "on_hold",
      "open,in_progress,on_hold",
      "completed,cancelled",
      "open,completed",
    ],
    category: ["road", "common_space"],
    assigneeId: [town.worker.member.id, town.colleague.member.id],
    assetId: [asset.id],
    projectId: [project.id],
    scheduleId: [schedule.id],
    workTypeId: [workType.id],
    from: ["2026-03-08", "2026-02-10"],
    to: ["2026-02-10", "2026-03-08", "2025-01-01"],
    dueFrom: [CALENDAR.today],
    dueTo: [CALENDAR.today, "2026-03-21"],
    overdue: [true],
    unassigned: [true],
    undated: [true],
    uninvoiced: [true],
    bbox: ["-72.8,42.2,-72.3,42.9"],
    q: ["po", "repair", "elm str", "10"],
  };
});

after(() => server.stop());

function getVisibleOrders({ member }) {
  return member.role === "field"
    ? orders.filter(({ assigneeIds }) => assigneeIds.includes(member.id))
    : orders;
}

async function assertListMatchesReference(client, query, limit = 200) {
  assert.deepEqual(
    getNumbers(
      await fetchAllItems(client, "/work-orders", { ...query, limit }),
    ),
    getNumbers(selectExpectedOrders(getVisibleOrders(client), query, CALENDAR)),
    `The list differs from the reference for ${JSON.stringify(query)}`,
  );
}

/** Runs `check(filters)` for seeded combinations of two to four filters. */
function checkFilterCombinations(check, numRuns) {
  const filtersArbitrary = fc
    .subarray(Object.entries(valuesByFilter), { minLength: 2, maxLength: 4 })
    .chain((entries) =>
      fc.record(
        mapValues(Object.fromEntries(entries), (values) =>
          fc.constantFrom(...values),
        ),
      ),
    );
  return fc.assert(fc.asyncProperty(filtersArbitrary, check), {
    seed: 1,
    numRuns,
  });
}

for (const sort of ["newest", "priority", "dueDate"]) {
  describe(`GET /work-orders?sort=${sort}`, () => {
    test("lists all of the organization's orders and no others", () =>
      assertListMatchesReference(town.admin, { sort }));

    test("applies each filter", async () => {
      for (const [name, values] of Object.entries(valuesByFilter))
        for (const value of values)
          await assertListMatchesReference(town.admin, { sort, [name]: value });
    });

    test("applies combinations of filters", () =>
      checkFilterCombinations(
        (filters) =>
          assertListMatchesReference(town.admin, { ...filters, sort }),
        80,
      ));

    test("limits a field worker to their own orders under any filters", () =>
      checkFilterCombinations(
        (filters) =>
          assertListMatchesReference(town.worker, { ...filters, sort }),
        50,
      ));

    test("neither skips nor repeats an order between small pages", () =>
      assertListMatchesReference(
        town.admin,
        { sort, status: "completed", category: "road" },
        3,
      ));

    test("neither skips nor repeats a match of a common word between pages", () =>
      assertListMatchesReference(town.admin, { sort, q: "repair" }, 30));
  });
}

describe("paging", () => {
  test("answers 50 orders by default", async () => {
    assert.equal((await town.admin.get("/work-orders")).items.length, 50);
  });

  test("continues after the same order when a newer one arrives", async () => {
    const admin = await createAdmin(server);
    await Promise.all(times(4, () => createWorkOrder(admin)));
    const { nextCursor: cursor } = await admin.get("/work-orders", {
      limit: 2,
    });
    await createWorkOrder(admin);

    const { items, nextCursor } = await admin.get("/work-orders", {
      limit: 2,
      cursor,
    });
    assert.deepEqual([getNumbers(items), nextCursor], [[2, 1], null]);
  });

  test("shows nothing of another organization through that organization's cursor", async () => {
    const { nextCursor: cursor } = await town.admin.get("/work-orders");
    assert.deepEqual(
      (await neighbor.get("/work-orders", { cursor })).items,
      [],
    );
  });

  test("rejects the cursor of another sort order", async () => {
    const { nextCursor: cursor } = await town.admin.get("/work-orders", {
      sort: "priority",
    });
    await assert.rejects(town.admin.get("/work-orders", { cursor }), {
      code: "invalid",
    });
  });

  for (const query of [
    { cursor: "not-a-cursor" },
    { limit: 0 },
    { limit: 201 },
    { category: "park" },
    { sort: "title" },
    { bbox: "1,2,3" },
  ]) {
    test(`rejects ${JSON.stringify(query)} and names the parameter`, async () => {
      const { status, fields } = await town.admin
        .get("/work-orders", query)
        .catch((error) => error);
      assert.deepEqual(
        [status, Object.keys(fields)],
        [400, Object.keys(query)],
      );
    });
  }
});

describe("GET /work-orders/map", () => {
  const getClusters = async (client, query) =>
    (await client.get("/work-orders/map", query)).items;

  for (const role of ["admin", "worker"]) {
    test(`has counts that add up to the ${role}'s orders in the box`, () =>
      checkFilterCombinations(async (filters) => {
        const query = { bbox: WORLD_BBOX, ...filters };
        const expectedOrders = selectExpectedOrders(
          getVisibleOrders(town[role]),
          query,
          CALENDAR,
        );
        assert.equal(
          sumBy(await getClusters(town[role], query), "count"),
          expectedOrders.length,
        );
      }, 50));
  }

  test("answers at most 500 clusters for all the orders at any zoom", async () => {
    for (const zoom of [0, 10, 15, 30]) {
      const clusters = await getClusters(town.admin, {
        bbox: "-73,42,-72,43",
        zoom,
      });
      assert.ok(
        clusters.length <= 500,
        `${clusters.length} clusters at zoom ${zoom}`,
      );
      assert.equal(sumBy(clusters, "count"), ORDER_COUNT);
    }
  });

  test("gives a single order its id and exact position", async () => {
    const [{ id, lat, lng, title }] = orders;
    assert.deepEqual(
      await getClusters(town.admin, { bbox: [lng, lat, lng, lat].join() }),
      [{ id, lat, lng, label: title, count: 1 }],
    );
  });

  test("covers both sides of a box across the antimeridian", async () => {
    const admin = await createAdmin(server);
    for (const lng of [179.9, -179.9, 0])
      await createWorkOrder(admin, { lat: -16.8, lng });
    assert.equal(
      sumBy(await getClusters(admin, { bbox: "179,-17,-179,-16" }), "count"),
      2,
    );
  });
});
