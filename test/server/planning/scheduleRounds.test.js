import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, describe, test } from "node:test";

import { addDays } from "@townkeep/domain/calendar.js";
import { MAX_ASSETS_PER_CLASS_SCHEDULE } from "@townkeep/domain/limits.js";
import { createAssetSchema } from "@townkeep/domain/schemas/assets.js";
import { continueScheduleTasks } from "@townkeep/server/src/jobs/continueScheduleTasks.js";
import { runSchedules } from "@townkeep/server/src/jobs/runSchedules.js";
import { createAsset as storeAsset } from "@townkeep/server/src/operations/assets/assets.js";
import { getToday } from "@townkeep/server/src/operations/shared/getToday.js";
import { insertAssets } from "@townkeep/server/src/queries/assets/assets.js";
import map from "lodash/map.js";
import times from "lodash/times.js";
import uniq from "lodash/uniq.js";
import pino from "pino";

import { createAssetClass } from "../../support/assetFactories.js";
import {
  changeStatus,
  createAdmin,
  createAsset,
  createTown,
  getWorkOrder,
  logWork,
  TEST_POSITION,
} from "../../support/factories.js";
import { importFile } from "../../support/imports.js";
import { startTestServer } from "../../support/testServer.js";

const MULTI_BATCH_ASSET_COUNT = 120;

const server = await startTestServer({ log: pino({ level: "silent" }) });
after(server.stop);
const { context } = server;
const { admin, worker } = await createTown(server);
const orgId = admin.organization.id;
const today = getToday(context, orgId);

async function createClassWithAssets(assetCount) {
  const { id: classId } = await createAssetClass(admin);
  const asset = createAssetSchema.parse({
    name: "Hydrant",
    type: "other",
    classId,
    ...TEST_POSITION,
  });
  await context.runTransaction(() =>
    times(assetCount, () =>
      storeAsset(context, { ...admin.member, orgId }, asset),
    ),
  );
  return classId;
}

function postSchedule(fields) {
  return admin.post("/schedules", {
    title: "Inspection",
    category: "other",
    priority: "normal",
    assigneeIds: [worker.member.id],
    checklist: ["Caps"],
    ...fields,
  });
}

async function scheduleClass(assetCount, fields) {
  return postSchedule({
    assetClassId: await createClassWithAssets(assetCount),
    every: { count: 1, unit: "year" },
    firstDueDate: today,
    leadDays: 30,
    ...fields,
  });
}

async function listOrders({ id }) {
  await continueScheduleTasks(context);
  return (await admin.get("/work-orders", { scheduleId: id, limit: 200 }))
    .items;
}

async function listNoticeCounts({ id }, kind) {
  const { items } = await worker.get("/notifications");
  return items
    .filter(
      (notice) => notice.kind === kind && notice.details.scheduleId === id,
    )
    .map(({ recordCount }) => recordCount);
}

/** Runs `action` while every batch after a schedule's first fails halfway, as in a crash. */
async function withInterruptedBatches(
  action,
  createSchedule = () => scheduleClass(MULTI_BATCH_ASSET_COUNT),
) {
  context.db.exec(`
    CREATE TEMP TRIGGER interrupt_batch BEFORE INSERT ON schedule_orders
    WHEN (SELECT count(*) FROM schedule_orders WHERE schedule_id = new.schedule_id) = 37
    BEGIN SELECT RAISE(ABORT, 'Interrupted'); END`);
  try {
    const schedule = await createSchedule();
    await assert.rejects(continueScheduleTasks(context));
    await action(schedule);
    return schedule;
  } finally {
    context.db.exec("DROP TRIGGER interrupt_batch");
  }
}

describe("a class schedule", () => {
  test("makes one order for each asset", async () => {
    const orders = await listOrders(
      await scheduleClass(MULTI_BATCH_ASSET_COUNT),
    );
    assert.equal(orders.length, MULTI_BATCH_ASSET_COUNT);
    assert.equal(uniq(map(orders, "assetId")).length, MULTI_BATCH_ASSET_COUNT);
  });

  test("resumes an interrupted batch, with one notice in all", async () => {
    const schedule = await withInterruptedBatches(async ({ id }) => {
      await runSchedules(context);
      assert.equal((await admin.get(`/schedules/${id}`)).pendingOrderCount, 95);
    });
    assert.equal((await listOrders(schedule)).length, MULTI_BATCH_ASSET_COUNT);
    assert.deepEqual(await listNoticeCounts(schedule, "assigned"), [
      MULTI_BATCH_ASSET_COUNT,
    ]);
  });

  test("says in its urgent mail that more orders follow the first batch", async () => {
    await listOrders(
      await scheduleClass(MULTI_BATCH_ASSET_COUNT, { priority: "urgent" }),
    );
    const { text } = await server.mail.takeMail(worker.member.email);
    assert.match(text, /assigned to over 25 urgent work orders/);
  });

  test("refuses an edit while its orders are being made", () =>
    withInterruptedBatches(({ id }) =>
      assert.rejects(
        admin.patch(`/schedules/${id}`, { leadDays: 3 }),
        /still updating/,
      ),
    ));

  test("gives an asset that is added later one order", async () => {
    const schedule = await scheduleClass(2);
    await createAsset(admin, { type: "other", classId: schedule.assetClassId });
    await runSchedules(context);
    await runSchedules(context);
    assert.equal((await listOrders(schedule)).length, 3);
  });

  test("skips the queued assets that an undone import removed", async () => {
    const rows = times(
      MULTI_BATCH_ASSET_COUNT,
      (index) => `Valve ${index},V-${index},42.${600 + index},-72.93`,
    );
    const { importId } = await importFile(
      admin,
      "assets",
      ["Name,Tag,Latitude,Longitude", ...rows],
      { defaults: { class: "Valve" } },
    );
    const { items } = await admin.get("/asset-classes", { q: "Valve" });
    const schedule = await withInterruptedBatches(
      async ({ pendingOrderCount }) => {
        const { removed, kept } = await admin.post(`/imports/${importId}/undo`);
        assert.equal(removed, pendingOrderCount);
        assert.equal(kept, MULTI_BATCH_ASSET_COUNT - pendingOrderCount);
      },
      () =>
        postSchedule({
          assetClassId: items[0].id,
          every: { count: 1, unit: "year" },
          firstDueDate: today,
        }),
    );
    assert.equal(
      (await listOrders(schedule)).length,
      MULTI_BATCH_ASSET_COUNT - schedule.pendingOrderCount,
    );
  });

  test("refuses a class of more than 20,000 assets", async () => {
    const otherAdmin = await createAdmin(server);
    const { id: classId, createdAt } = await createAssetClass(otherAdmin);
    const assets = times(MAX_ASSETS_PER_CLASS_SCHEDULE + 1, () => ({
      id: randomUUID(),
      name: "Sign",
      type: "other",
      classId,
      ...TEST_POSITION,
      archived: false,
      createdAt,
      updatedAt: createdAt,
    }));
    await context.runTransaction(() =>
      insertAssets(context.db, otherAdmin.organization.id, assets),
    );
    await assert.rejects(
      otherAdmin.post("/schedules", {
        title: "Inspection",
        category: "other",
        priority: "normal",
        assetClassId: classId,
        onDemand: true,
      }),
      /at most 20,000 assets, and this class has 20,001/,
    );
  });

  test("moves its orders to a new date, with one notice", async () => {
    const schedule = await scheduleClass(MULTI_BATCH_ASSET_COUNT);
    await continueScheduleTasks(context);
    const firstDueDate = addDays(today, 3);
    await admin.patch(`/schedules/${schedule.id}`, { firstDueDate });
    assert.deepEqual(
      map(await listOrders(schedule), "dueDate"),
      times(MULTI_BATCH_ASSET_COUNT, () => firstDueDate),
    );
    assert.deepEqual(await listNoticeCounts(schedule, "due_date"), [
      MULTI_BATCH_ASSET_COUNT,
    ]);
  });

  test("counts its round's done and failed orders, and no cancelled one", async () => {
    const schedule = await scheduleClass(3);
    const [failedOrder, cancelledOrder] = await listOrders(schedule);
    const [item] = (await getWorkOrder(worker, failedOrder)).checklist;
    await worker.patch(`/checklist-items/${item.id}`, { result: "fail" });
    await logWork(worker, failedOrder);
    await changeStatus(worker, failedOrder, "completed");
    await changeStatus(admin, cancelledOrder, "cancelled");
    assert.deepEqual((await admin.get(`/schedules/${schedule.id}`)).round, {
      dueDate: today,
      orderCount: 2,
      doneCount: 1,
      failedCount: 1,
    });
  });

  test("cannot also list assets", async () => {
    const { id } = await createAsset(admin);
    await assert.rejects(scheduleClass(1, { assetIds: [id] }), /not both/);
  });

  test("keeps its class from being deleted", async () => {
    const { assetClassId } = await scheduleClass(0);
    await assert.rejects(
      admin.delete(`/asset-classes/${assetClassId}`),
      /only be archived/,
    );
  });
});

describe("ending a schedule", () => {
  test("leaves its orders, and no further dates", async () => {
    const schedule = await scheduleClass(1);
    const { upcoming } = await admin.post(`/schedules/${schedule.id}/end`);
    await createAsset(admin, { type: "other", classId: schedule.assetClassId });
    await runSchedules(context);
    assert.deepEqual(
      [upcoming, map(await listOrders(schedule), "status")],
      [[], ["open"]],
    );
  });

  test("can cancel the orders that nobody has started", async () => {
    const schedule = await scheduleClass(3);
    const [loggedOrder, answeredOrder] = await listOrders(schedule);
    await logWork(worker, loggedOrder);
    const [item] = (await getWorkOrder(worker, answeredOrder)).checklist;
    await worker.patch(`/checklist-items/${item.id}`, { result: "fail" });
    await admin.post(`/schedules/${schedule.id}/end`, {
      cancelUnstartedOrders: true,
    });
    assert.deepEqual(map(await listOrders(schedule), "status"), [
      "in_progress",
      "open",
      "cancelled",
    ]);
  });

  test("stops a round that is still being made", async () => {
    const schedule = await withInterruptedBatches(({ id }) =>
      admin.post(`/schedules/${id}/end`),
    );
    assert.equal((await listOrders(schedule)).length, 25);
  });

  test("refuses a later run", async () => {
    const { id } = await scheduleClass(1);
    await admin.post(`/schedules/${id}/end`);
    await assert.rejects(admin.post(`/schedules/${id}/run`), /has ended/);
  });
});

describe("Run now", () => {
  const scheduleRoutes = async () =>
    postSchedule({
      onDemand: true,
      assetClassId: await createClassWithAssets(12),
    });

  test("is the only source of orders for a schedule on demand", async () => {
    const schedule = await scheduleRoutes();
    await runSchedules(context);
    assert.deepEqual([schedule.upcoming, await listOrders(schedule)], [[], []]);
  });

  test("answers a resend with the same orders", async () => {
    const schedule = await scheduleRoutes();
    const run = { id: randomUUID(), dueDate: addDays(today, 1) };
    const [first, second] = await Promise.all(
      times(2, () => admin.post(`/schedules/${schedule.id}/run`, run)),
    );
    assert.deepEqual(
      map(first.items, "dueDate"),
      times(12, () => run.dueDate),
    );
    assert.deepEqual(second.items, first.items);
    assert.equal((await listOrders(schedule)).length, 12);
  });

  test("puts its orders in the project", async () => {
    const { id } = await scheduleRoutes();
    const { id: projectId } = await admin.post("/projects", { name: "Storm" });
    const { items } = await admin.post(`/schedules/${id}/run`, { projectId });
    assert.deepEqual(uniq(map(items, "projectId")), [projectId]);
  });

  test("queues nothing for an unknown project", async () => {
    const schedule = await scheduleRoutes();
    await assert.rejects(
      admin.post(`/schedules/${schedule.id}/run`, { projectId: randomUUID() }),
    );
    assert.deepEqual(await listOrders(schedule), []);
  });

  test("makes a second set on the same day under a new id", async () => {
    const schedule = await scheduleRoutes();
    await admin.post(`/schedules/${schedule.id}/run`);
    await admin.post(`/schedules/${schedule.id}/run`);
    assert.equal((await listOrders(schedule)).length, 24);
  });

  test("takes no regular date from a recurring schedule", async () => {
    const firstDueDate = addDays(today, 60);
    const { id } = await scheduleClass(1, { firstDueDate });
    await admin.post(`/schedules/${id}/run`, { dueDate: firstDueDate });
    await admin.patch(`/schedules/${id}`, { leadDays: 60 });
    assert.equal((await listOrders({ id })).length, 2);
  });
});
