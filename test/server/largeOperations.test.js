/** Operations that are large enough to run in a worker thread. */
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, beforeEach, describe, test } from "node:test";

import { addDays } from "@townkeep/domain/calendar.js";
import { createLogEntrySchema } from "@townkeep/domain/schemas/logEntries.js";
import { runSchedules } from "@townkeep/server/src/jobs/runSchedules.js";
import { createLogEntry } from "@townkeep/server/src/operations/workLog/logEntries.js";
import { changeStatus } from "@townkeep/server/src/operations/workOrders/statusChanges.js";
import { insertAssets } from "@townkeep/server/src/queries/assets/assets.js";
import { insertIssues } from "@townkeep/server/src/queries/issues/issues.js";
import { updateSchedule } from "@townkeep/server/src/queries/planning/schedules.js";
import { insertWorkOrders } from "@townkeep/server/src/queries/workOrders/workOrders.js";
import {
  MAX_INLINE_RECORDS,
  MAX_INLINE_LOOKUPS,
  MAX_INLINE_ROWS,
} from "@townkeep/server/src/tasks/runOperation.js";
import times from "lodash/times.js";

import { createAssetClass } from "../support/assetFactories.js";
import { insertManyWorkOrders } from "../support/bulkRecords.js";
import {
  buildSpan,
  createAdmin,
  createStaffClient,
  getWorkOrder,
  TEST_POSITION,
} from "../support/factories.js";
import {
  createCompletedOrder,
  createInvoice,
} from "../support/financeFactories.js";
import { createStockItem } from "../support/stockFactories.js";
import { startTestServer } from "../support/testServer.js";

const ORDER_COUNT = MAX_INLINE_RECORDS + 1;

const server = await startTestServer();
after(server.stop);
const { context } = server;

let admin;
let workOrders;
let workOrderIds;
beforeEach(async () => {
  admin = await createAdmin(server);
  const results = await insertManyWorkOrders(server, admin, ORDER_COUNT);
  workOrders = results.map(({ record }) => record);
  workOrderIds = workOrders.map(({ id }) => id);
});

/** Logs two hours of `member` on each order, and completes it. */
function completeOrders(member, entryFields) {
  return context.runTransaction(() => {
    for (const workOrderId of workOrderIds) {
      const entry = {
        workOrderId,
        memberId: member.id,
        ...buildSpan(),
        ...entryFields,
      };
      createLogEntry(context, admin.member, createLogEntrySchema.parse(entry));
      changeStatus(context, admin.member, { workOrderId, to: "completed" });
    }
  });
}

async function completeOrdersWithoutRate() {
  const member = await admin.post("/members", { name: "Volunteer" });
  await completeOrders(member);
  return member;
}

/** Counts the rows written on the request thread's connection. */
function countChanges() {
  return context.db.prepare("SELECT total_changes()").pluck().get();
}

/** Until the end of the test `t`, only another thread's connection can insert into `tableName`. */
function forbidRequestThreadInserts(t, tableName) {
  context.db.exec(
    `CREATE TEMP TRIGGER forbid_inserts BEFORE INSERT ON ${tableName}
     BEGIN SELECT raise(ABORT, 'The request thread inserted into ${tableName}'); END`,
  );
  t.after(() => context.db.exec("DROP TRIGGER forbid_inserts"));
}

test("a large batch writes nothing on the request thread's connection", async () => {
  const formerCount = countChanges();

  await admin.post("/work-orders/bulk-edit", { workOrderIds, priority: "low" });

  assert.equal((await getWorkOrder(admin, workOrders.at(-1))).priority, "low");
  // A job may write a row meanwhile.
  assert.ok(countChanges() - formerCount < ORDER_COUNT);
});

test("a large batch that fails at its last order changes none", async () => {
  await assert.rejects(
    admin.post("/work-orders/bulk-edit", {
      workOrderIds: [...workOrderIds, randomUUID()],
      priority: "low",
    }),
    { code: "not_found" },
  );
  assert.equal((await getWorkOrder(admin, workOrders[0])).priority, "normal");
});

test("a large batch is refused when its author is deactivated while it waits", async () => {
  // Express authenticates in the "request" listener that precedes this one.
  server.httpServer.once("request", () =>
    context.db
      .prepare("UPDATE members SET active = 0 WHERE id = ?")
      .run(admin.member.id),
  );
  await assert.rejects(
    admin.post("/work-orders/bulk-edit", { workOrderIds, priority: "low" }),
    { code: "inactive" },
  );
});

test("a large invoice bills every order", async () => {
  await completeOrders(admin.member);
  const { subtotal } = await createInvoice(admin, workOrders);
  assert.equal(subtotal, ORDER_COUNT * 100);
});

test("adding many orders to a draft writes nothing on the request thread's connection", async () => {
  await completeOrders(admin.member);
  const { id } = await createInvoice(admin, [
    await createCompletedOrder(admin),
  ]);
  const formerCount = countChanges();

  const { subtotal } = await admin.patch(`/invoices/${id}`, {
    addWorkOrderIds: workOrderIds,
  });

  assert.equal(subtotal, (ORDER_COUNT + 1) * 100);
  assert.ok(countChanges() - formerCount < ORDER_COUNT);
});

test("the orders of a large invoice leave the list of those to invoice", async () => {
  await completeOrders(admin.member);
  await createInvoice(admin, workOrders);
  const { items } = await admin.get("/work-orders", { uninvoiced: true });
  assert.deepEqual(items, []);
});

test("voiding a large invoice lets search find its orders as uninvoiced", async () => {
  await completeOrders(admin.member);
  const { id } = await createInvoice(admin, workOrders);
  await admin.post(`/invoices/${id}/void`);
  const totals = await admin.get("/work-orders/summary", { uninvoiced: true });
  assert.equal(totals.count, ORDER_COUNT);
});

test("a large invoice's backing sheet has every order", async () => {
  await completeOrders(admin.member);
  const { id } = await createInvoice(admin, workOrders);
  await admin.patch(`/invoices/${id}`, { hasBackingSheet: true });
  const sheet = await admin.get(`/invoices/${id}/backing-sheet`);
  assert.equal(sheet.workOrders.length, ORDER_COUNT);
});

test("the refusal to issue a large invoice names the unpriced work", async () => {
  await completeOrdersWithoutRate();
  const { id } = await createInvoice(admin, workOrders);
  const { body } = await admin.request("POST", `/invoices/${id}/issue`, {});
  assert.equal(body.unpricedWork[0].hours, ORDER_COUNT * 2);
});

test("pricing many entries prices the draft that holds them", async () => {
  const member = await completeOrdersWithoutRate();
  const { id } = await createInvoice(admin, workOrders);
  await admin.patch(`/members/${member.id}`, {
    hourlyRate: 20,
    priceEarlierWork: true,
  });
  assert.equal((await admin.get(`/invoices/${id}`)).subtotal, ORDER_COUNT * 40);
});

test("a large assignment of urgent orders mails the assignee a link", async () => {
  const worker = await createStaffClient(server, admin);
  await admin.post("/work-orders/bulk-edit", {
    workOrderIds,
    priority: "urgent",
  });
  await admin.post("/work-orders/assign", {
    workOrderIds,
    assigneeIds: [worker.member.id],
  });
  const { text } = await server.mail.takeMail(worker.email);
  assert.ok(text.includes(`${server.url}/app/`));
});

test("approving a period of many entries freezes all of their hours", async () => {
  const entryCount = MAX_INLINE_ROWS + 1;
  const entry = createLogEntrySchema.parse({
    workOrderId: workOrderIds[0],
    ...buildSpan(),
  });
  await context.runTransaction(() =>
    times(entryCount, (index) =>
      createLogEntry(context, admin.member, {
        ...entry,
        workOrderId: workOrderIds[index % ORDER_COUNT],
      }),
    ),
  );
  const range = { from: "2026-01-11", to: "2026-01-17" };

  await admin.post("/timesheet-approvals", range);

  const { approved, payable } = await admin.get("/timesheets", range);
  assert.deepEqual([approved, payable.regularHours], [true, entryCount * 2]);
});

/** Matches free text with more than MAX_INLINE_LOOKUPS uses to a new stock item. */
async function matchManyUses() {
  const material = { desc: "Salt", qty: 1, unitCost: 1 };
  const materials = times(
    Math.ceil((MAX_INLINE_LOOKUPS + 1) / ORDER_COUNT),
    () => material,
  );
  await completeOrders(admin.member, { materials });
  const itemPath = `/stock-items/${(await createStockItem(admin)).id}`;
  const { id } = await admin.post(`${itemPath}/matches`, { desc: "Salt" });
  return {
    itemPath,
    matchPath: `${itemPath}/matches/${id}`,
    useCount: materials.length * ORDER_COUNT,
  };
}

test("matching a much used material counts every use", async () => {
  const { itemPath, useCount } = await matchManyUses();
  assert.equal((await admin.get(itemPath)).onHand, -useCount);
});

test("removing the match of a much used material frees every use", async () => {
  const { itemPath, matchPath } = await matchManyUses();
  await admin.delete(matchPath);
  assert.equal((await admin.get(itemPath)).onHand, 0);
});

describe("a large class with a schedule", () => {
  const assetCount = MAX_INLINE_LOOKUPS + 1;
  let owner;
  let classId;
  let schedulePath;

  function createSchedule(daysUntilDue) {
    return owner.post("/schedules", {
      title: "Inspection",
      category: "other",
      priority: "normal",
      assetClassId: classId,
      every: { count: 1, unit: "year" },
      firstDueDate: addDays(context.clock.now().slice(0, 10), daysUntilDue),
      leadDays: 7,
    });
  }

  const endSchedule = ({ id }) =>
    owner.post(`/schedules/${id}/end`, { cancelUnstartedOrders: true });
  const countRoundOrders = ({ round, pendingOrderCount }) =>
    (round?.orderCount ?? 0) + pendingOrderCount;

  before(async () => {
    owner = await createAdmin(server);
    classId = (await createAssetClass(owner, { type: "other" })).id;
    const now = context.clock.now();
    const assets = times(assetCount, () => ({
      id: randomUUID(),
      name: "Hydrant",
      type: "other",
      classId,
      ...TEST_POSITION,
      archived: false,
      createdAt: now,
      updatedAt: now,
    }));
    await context.runTransaction(() =>
      insertAssets(context.db, owner.organization.id, assets),
    );
    schedulePath = `/schedules/${(await createSchedule(100)).id}`;
  });

  test("the schedule's page counts the orders of a round", async () => {
    assert.equal((await owner.get(schedulePath)).ordersPerRound, assetCount);
  });

  test("a preview counts the orders that an edit would create", async () => {
    const { created } = await owner.post(`${schedulePath}/preview`, {
      firstDueDate: addDays(context.clock.now().slice(0, 10), 2),
    });
    assert.equal(created[0].count, assetCount);
  });

  test("the list shows an edit of the schedule", async () => {
    await owner.patch(schedulePath, { title: "Flushing" });
    const { items } = await owner.get("/schedules");
    assert.equal(items[0].title, "Flushing");
  });

  test("a new schedule's round is queued off the request thread", async (t) => {
    forbidRequestThreadInserts(t, "schedule_tasks");
    const schedule = await createSchedule(2);
    t.after(() => endSchedule(schedule));
    assert.equal(countRoundOrders(schedule), assetCount);
  });

  test("the scheduler queues a round off the request thread", async (t) => {
    const schedule = await createSchedule(100);
    t.after(() => endSchedule(schedule));
    await context.runTransaction(() =>
      updateSchedule(context.db, schedule.orgId, schedule.id, {
        leadDays: 120,
      }),
    );
    forbidRequestThreadInserts(t, "schedule_tasks");

    await runSchedules(context);

    assert.equal(
      countRoundOrders(await owner.get(`/schedules/${schedule.id}`)),
      assetCount,
    );
  });

  test("Run now queues its orders off the request thread", async (t) => {
    const schedule = await createSchedule(100);
    t.after(() => endSchedule(schedule));
    forbidRequestThreadInserts(t, "schedule_tasks");
    const { items, pendingOrderCount } = await owner.post(
      `/schedules/${schedule.id}/run`,
    );
    assert.equal(items.length + pendingOrderCount, assetCount);
  });

  test("ending a schedule queues its cancellations off the request thread", async (t) => {
    const schedule = await createSchedule(2);
    forbidRequestThreadInserts(t, "schedule_tasks");

    await endSchedule(schedule);

    const { items } = await owner.get("/work-orders", {
      scheduleId: schedule.id,
      status: "cancelled",
    });
    assert.ok(items.length > 0);
  });

  test("every asset takes the class's new type", async () => {
    await owner.patch(`/asset-classes/${classId}`, { type: "lighting" });
    const { count } = await owner.get("/assets/summary", { type: "lighting" });
    assert.equal(count, assetCount);
  });
});

test("a list of the area of many reports is read off the request thread", async (t) => {
  const now = context.clock.now();
  const issues = times(MAX_INLINE_LOOKUPS + 1, () => ({ id: randomUUID() }));
  await context.runTransaction(() =>
    insertIssues(context.db, admin.organization.id, issues, {
      category: "Pothole",
      text: "Deep pothole",
      photoUrls: [],
      photoKeys: [],
      ...TEST_POSITION,
      channel: "phone",
      state: "new",
      submittedAt: now,
      updatedAt: now,
    }),
  );
  const runTask = t.mock.method(context.taskRunner, "runTask");

  const { items } = await admin.get("/issues", { bbox: "-180,-90,180,90" });

  assert.equal(items[0].number, MAX_INLINE_LOOKUPS + 1);
  const taskNames = runTask.mock.calls.map((call) => call.arguments[1].name);
  assert.ok(taskNames.includes("listIssuePage"));
});

describe("an organization with many orders", () => {
  let owner;
  let workTypeId;

  before(async () => {
    owner = await createAdmin(server);
    workTypeId = (
      await owner.post("/work-types", { name: "Patching", category: "road" })
    ).id;
    const now = context.clock.now();
    const orders = times(MAX_INLINE_LOOKUPS + 1, () => ({
      id: randomUUID(),
      title: "Patch",
      description: "",
      category: "road",
      workTypeId,
      priority: "normal",
      status: "open",
      assigneeIds: [],
      dueDate: "2026-05-01",
      ...TEST_POSITION,
      createdBy: owner.member.id,
      createdAt: now,
      updatedAt: now,
    }));
    await context.runTransaction(() =>
      insertWorkOrders(context.db, owner.organization.id, orders),
    );
  });

  for (const [rangeName, query] of [
    ["area", { bbox: "-180,-90,180,90" }],
    ["due dates", { dueFrom: "2026-01-01" }],
  ])
    test(`a list of their ${rangeName} is read off the request thread`, async (t) => {
      const runTask = t.mock.method(context.taskRunner, "runTask");

      const { items } = await owner.get("/work-orders", query);

      assert.equal(items[0].number, MAX_INLINE_LOOKUPS + 1);
      const taskNames = runTask.mock.calls.map(
        (call) => call.arguments[1].name,
      );
      assert.ok(taskNames.includes("listWorkOrderPage"));
    });

  test("a new time zone queues them off the request thread", async (t) => {
    forbidRequestThreadInserts(t, "order_refreshes");
    const path = `/organizations/${owner.organization.id}`;
    const { timeZone } = await owner.patch(path, { timeZone: "Asia/Tokyo" });
    assert.equal(timeZone, "Asia/Tokyo");
  });

  test("a person's new name queues them off the request thread", async (t) => {
    forbidRequestThreadInserts(t, "order_refreshes");
    const path = `/members/${owner.member.id}`;
    assert.equal((await owner.patch(path, { name: "Ann" })).name, "Ann");
  });

  test("a work type's new name queues them off the request thread", async (t) => {
    forbidRequestThreadInserts(t, "order_refreshes");
    const path = `/work-types/${workTypeId}`;
    assert.equal((await owner.patch(path, { name: "Paving" })).name, "Paving");
  });
});
