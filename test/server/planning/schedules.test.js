import assert from "node:assert/strict";
import { after, test } from "node:test";

import { runSchedules } from "@townkeep/server/src/jobs/runSchedules.js";

import {
  createAdmin,
  createAsset,
  TEST_PASSWORD,
  TEST_POSITION,
} from "../../support/factories.js";
import { createTestClock } from "../../support/testClock.js";
import { startTestServer } from "../../support/testServer.js";

const clock = createTestClock();
const server = await startTestServer({ clock });
after(server.stop);
let admin = await createAdmin(server);
const { email } = admin;

/** Moves the clock, runs the scheduler, and signs in again in case the session has expired. */
async function runSchedulerAt(timestamp) {
  clock.set(timestamp);
  await runSchedules(server.context);
  admin = server.createClient(
    (
      await server
        .createClient()
        .post("/auth/login", { email, password: TEST_PASSWORD })
    ).token,
  );
}

const runSchedulerOn = (date) => runSchedulerAt(`${date}T17:00:00Z`);

async function createScheduleOn(date, fields) {
  await runSchedulerOn(date);
  const defaults = {
    title: "Inspection",
    category: "other",
    priority: "normal",
    every: { count: 1, unit: "month" },
    firstDueDate: date,
    leadDays: 0,
  };
  return admin.post("/schedules", { ...defaults, ...TEST_POSITION, ...fields });
}

const listOrders = async ({ id }) =>
  (await admin.get("/work-orders", { scheduleId: id })).items.reverse();
const listDueDates = async (schedule) =>
  (await listOrders(schedule)).map(({ dueDate }) => dueDate);

test("an order that is already due is created at once, and is not upcoming", async () => {
  const schedule = await createScheduleOn("2027-01-10", {
    firstDueDate: "2027-01-15",
    leadDays: 5,
  });
  assert.deepEqual(await listDueDates(schedule), ["2027-01-15"]);
  assert.deepEqual(schedule.upcoming, [
    "2027-02-15",
    "2027-03-15",
    "2027-04-15",
    "2027-05-15",
    "2027-06-15",
    "2027-07-15",
  ]);
});

test("the 31st follows month ends through a leap year", async () => {
  const schedule = await createScheduleOn("2028-01-31");
  for (const date of [
    "2028-02-28",
    "2028-02-29",
    "2028-03-30",
    "2028-03-31",
    "2028-04-30",
  ])
    await runSchedulerOn(date);
  assert.deepEqual(await listDueDates(schedule), [
    "2028-01-31",
    "2028-02-29",
    "2028-03-31",
    "2028-04-30",
  ]);
});

test("overlapping runs create an occurrence once", async () => {
  const schedule = await createScheduleOn("2027-01-10", {
    firstDueDate: "2027-01-11",
  });
  clock.set("2027-01-11T17:00:00Z");
  await Promise.all([
    runSchedules(server.context),
    runSchedules(server.context),
  ]);
  assert.deepEqual(await listDueDates(schedule), ["2027-01-11"]);
});

test("after three months of downtime only the latest missed occurrence is created", async () => {
  const schedule = await createScheduleOn("2027-01-04", {
    every: { count: 1, unit: "week" },
  });
  await runSchedulerOn("2027-04-07");
  assert.deepEqual(await listDueDates(schedule), ["2027-01-04", "2027-04-05"]);
});

test("the day turns at local midnight across a clock change", async () => {
  const schedule = await createScheduleOn("2027-03-13", {
    every: { count: 1, unit: "day" },
  });
  const orderCounts = [];
  for (const time of [
    "2027-03-14T04:50Z",
    "2027-03-14T05:00Z",
    "2027-03-15T03:50Z",
    "2027-03-15T04:00Z",
  ]) {
    await runSchedulerAt(time);
    orderCounts.push((await listOrders(schedule)).length);
  }
  assert.deepEqual(orderCounts, [1, 2, 2, 3]);
});

test("an archived asset is passed over", async () => {
  const assets = [
    await createAsset(admin),
    await createAsset(admin, { archived: true }),
  ];
  const schedule = await createScheduleOn("2027-01-10", {
    assetIds: assets.map(({ id }) => id),
  });
  assert.deepEqual(
    (await listOrders(schedule)).map(({ assetId }) => assetId),
    [assets[0].id],
  );
});

test("a deactivated assignee is passed over", async () => {
  const { id } = await admin.post("/members", { name: "Seasonal" });
  const schedule = await createScheduleOn("2027-01-10", { assigneeIds: [id] });
  await admin.patch(`/members/${id}`, { active: false });
  await runSchedulerOn("2027-02-10");
  assert.deepEqual(
    (await listOrders(schedule)).map(({ assigneeIds }) => assigneeIds),
    [[id], []],
  );
});

test("dates that pass during a pause are skipped", async () => {
  const schedule = await createScheduleOn("2027-01-10");
  await admin.patch(`/schedules/${schedule.id}`, { paused: true });
  await runSchedulerOn("2027-03-01");
  await admin.patch(`/schedules/${schedule.id}`, { paused: false });
  await runSchedulerOn("2027-03-10");
  assert.deepEqual(await listDueDates(schedule), ["2027-01-10", "2027-03-10"]);
});

test("an edit applies to later orders only", async () => {
  const schedule = await createScheduleOn("2027-01-10");
  await admin.patch(`/schedules/${schedule.id}`, { title: "Renamed" });
  await runSchedulerOn("2027-02-10");
  assert.deepEqual(
    (await listOrders(schedule)).map(({ title }) => title),
    ["Inspection", "Renamed"],
  );
});

test("a schedule needs assets or a pin", () =>
  assert.rejects(createScheduleOn("2027-01-10", { lat: null, lng: null }), {
    fields: { address: "Enter an address or coordinates." },
  }));

test("a schedule that never falls in its months is refused", () =>
  assert.rejects(
    createScheduleOn("2027-01-10", {
      every: { count: 1, unit: "year" },
      months: [6],
    }),
    /never falls/,
  ));

test("moving the first due date moves the order that was made ahead", async () => {
  const schedule = await createScheduleOn("2027-01-08", {
    firstDueDate: "2027-01-10",
    leadDays: 7,
  });
  await admin.patch(`/schedules/${schedule.id}`, {
    firstDueDate: "2027-01-12",
  });
  assert.deepEqual(
    (await listOrders(schedule)).map(({ dueDate, status }) => [
      dueDate,
      status,
    ]),
    [["2027-01-12", "open"]],
  );
});

test("a more frequent recurrence fills in the new dates and repeats none", async () => {
  const schedule = await createScheduleOn("2027-01-08", {
    firstDueDate: "2027-01-25",
    leadDays: 20,
  });
  await admin.patch(`/schedules/${schedule.id}`, {
    firstDueDate: "2027-01-11",
    every: { count: 1, unit: "week" },
  });
  assert.deepEqual((await listDueDates(schedule)).sort(), [
    "2027-01-11",
    "2027-01-18",
    "2027-01-25",
  ]);
});

test("a schedule that is created out of season makes no order for last season", async () => {
  const schedule = await createScheduleOn("2027-01-08", {
    firstDueDate: "2026-04-06",
    months: [4, 5],
  });
  assert.deepEqual(await listDueDates(schedule), []);
});

test("a first date earlier this month makes this month's order due today", async () => {
  const schedule = await createScheduleOn("2027-01-09", {
    firstDueDate: "2027-01-05",
  });
  await runSchedulerOn("2027-02-05");
  assert.deepEqual(await listDueDates(schedule), ["2027-01-09", "2027-02-05"]);
});

test("a first date in a past month makes no order for that month", async () => {
  const schedule = await createScheduleOn("2027-01-09", {
    firstDueDate: "2026-12-20",
  });
  for (const date of ["2027-01-10", "2027-01-20"]) await runSchedulerOn(date);
  assert.deepEqual(await listDueDates(schedule), ["2027-01-20"]);
});
