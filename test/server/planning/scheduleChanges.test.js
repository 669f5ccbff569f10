import assert from "node:assert/strict";
import { after, test } from "node:test";

import { runSchedules } from "@townkeep/server/src/jobs/runSchedules.js";

import {
  changeStatus,
  createAdmin,
  createAsset,
  logWork,
  TEST_PASSWORD,
} from "../../support/factories.js";
import { createTestClock } from "../../support/testClock.js";
import { startTestServer } from "../../support/testServer.js";

const clock = createTestClock();
const server = await startTestServer({ clock });
after(server.stop);
let admin = await createAdmin(server);
const { email, member } = admin;
const assetIds = [(await createAsset(admin)).id, (await createAsset(admin)).id];

/** Moves the clock, runs the scheduler, and signs in again in case the session has expired. */
async function runSchedulerOn(date) {
  clock.set(`${date}T17:00:00Z`);
  await runSchedules(server.context);
  const credentials = { email, password: TEST_PASSWORD };
  const { token } = await server
    .createClient()
    .post("/auth/login", credentials);
  admin = server.createClient(token);
}

async function createMonthlySchedule(firstDueDate, fields) {
  await runSchedulerOn("2027-01-09");
  return admin.post("/schedules", {
    title: "Inspection",
    category: "other",
    priority: "normal",
    every: { count: 1, unit: "month" },
    firstDueDate,
    leadDays: 7,
    assetIds,
    ...fields,
  });
}

const patchSchedule = ({ id }, patch) => admin.patch(`/schedules/${id}`, patch);
const moveSchedule = (schedule, firstDueDate) =>
  patchSchedule(schedule, { firstDueDate });
const listOrders = async ({ id }) =>
  (await admin.get("/work-orders", { scheduleId: id })).items.reverse();

/** The month and day of each order that is not cancelled, oldest order first. */
const listDueDays = async (schedule) =>
  (await listOrders(schedule))
    .filter(({ status }) => status !== "cancelled")
    .map(({ dueDate }) => dueDate.slice(5));

test("an earlier day moves the orders, assigned ones too", async () => {
  const schedule = await createMonthlySchedule("2027-01-15");
  const [{ id }] = await listOrders(schedule);
  await admin.patch(`/work-orders/${id}`, { addAssigneeIds: [member.id] });
  await moveSchedule(schedule, "2027-01-14");
  assert.deepEqual(await listDueDays(schedule), ["01-14", "01-14"]);
});

test("correcting today to a later day moves today's orders", async () => {
  const schedule = await createMonthlySchedule("2027-01-09");
  await moveSchedule(schedule, "2027-01-15");
  assert.deepEqual(await listDueDays(schedule), ["01-15", "01-15"]);
});

test("postponing the start moves the orders, and their date makes no more", async () => {
  const schedule = await createMonthlySchedule("2027-01-09");
  const { upcoming } = await moveSchedule(schedule, "2027-03-01");
  await runSchedulerOn("2027-03-01");
  assert.equal(upcoming[0], "2027-04-01");
  assert.deepEqual(await listDueDays(schedule), ["03-01", "03-01"]);
});

test("a later day moves the overdue order and does not repeat the completed one", async () => {
  const schedule = await createMonthlySchedule("2027-01-15");
  await runSchedulerOn("2027-01-16");
  const [workOrder] = await listOrders(schedule);
  await logWork(admin, workOrder);
  await changeStatus(admin, workOrder, "completed");
  await moveSchedule(schedule, "2027-01-20");
  await runSchedulerOn("2027-01-20");
  assert.deepEqual(await listDueDays(schedule), ["01-15", "01-20"]);
});

test("a later day makes no order for a past month", async () => {
  const schedule = await createMonthlySchedule("2027-03-20");
  await runSchedulerOn("2027-04-09");
  await moveSchedule(schedule, "2027-03-25");
  await runSchedulerOn("2027-04-18");
  assert.deepEqual(await listDueDays(schedule), [
    "03-20",
    "03-20",
    "04-25",
    "04-25",
  ]);
});

test("a day that has passed leaves this month's orders on their date", async () => {
  const schedule = await createMonthlySchedule("2027-01-15");
  await moveSchedule(schedule, "2027-01-05");
  assert.deepEqual(await listDueDays(schedule), ["01-15", "01-15"]);
});

test("a day that has passed makes this month's missing orders due today", async () => {
  const schedule = await createMonthlySchedule("2027-01-25");
  await moveSchedule(schedule, "2027-01-05");
  assert.deepEqual(await listDueDays(schedule), ["01-09", "01-09"]);
});

test("repeated edits within a month leave one order per asset", async () => {
  const schedule = await createMonthlySchedule("2027-01-25");
  for (const day of ["05", "31", "09", "01", "12", "02", "10"])
    await moveSchedule(schedule, `2027-01-${day}`);
  assert.deepEqual(await listDueDays(schedule), ["01-10", "01-10"]);
});

test("a due date that was set by hand stays", async () => {
  const schedule = await createMonthlySchedule("2027-01-15");
  const [{ id }] = await listOrders(schedule);
  await admin.patch(`/work-orders/${id}`, { dueDate: "2027-01-11" });
  await moveSchedule(schedule, "2027-01-14");
  assert.deepEqual(await listDueDays(schedule), ["01-11", "01-14"]);
});

test("dropping a month cancels its orders, unless someone has edited them", async () => {
  const schedule = await createMonthlySchedule("2027-01-15");
  await moveSchedule(schedule, "2027-01-14");
  const [{ id }] = await listOrders(schedule);
  await admin.patch(`/work-orders/${id}`, { priority: "high" });
  await patchSchedule(schedule, { months: [6] });
  assert.deepEqual(
    (await listOrders(schedule)).map(({ status }) => status),
    ["open", "cancelled"],
  );
});

test("weekly to monthly keeps one order per asset", async () => {
  const schedule = await createMonthlySchedule("2027-01-11", {
    every: { count: 1, unit: "week" },
    leadDays: 14,
  });
  await patchSchedule(schedule, {
    every: { count: 1, unit: "month" },
    firstDueDate: "2027-01-20",
  });
  assert.deepEqual(await listDueDays(schedule), ["01-20", "01-20"]);
});

test("an added asset gets the order that the others already have", async () => {
  const schedule = await createMonthlySchedule("2027-01-15");
  await patchSchedule(schedule, {
    addAssetIds: [(await createAsset(admin)).id],
  });
  assert.deepEqual(await listDueDays(schedule), ["01-15", "01-15", "01-15"]);
});

test("the preview counts the effects and stores nothing", async () => {
  const schedule = await createMonthlySchedule("2027-01-15");
  const preview = await admin.post(`/schedules/${schedule.id}/preview`, {
    firstDueDate: "2027-01-14",
    leadDays: 40,
  });
  assert.deepEqual(preview, {
    moved: [{ dueDate: "2027-01-14", count: 2 }],
    created: [{ dueDate: "2027-02-14", count: 2 }],
    cancelledCount: 0,
    keptCount: 0,
    finishedCount: 0,
  });
  assert.deepEqual(await listDueDays(schedule), ["01-15", "01-15"]);
});
