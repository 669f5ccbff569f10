import assert from "node:assert/strict";
import { after, test } from "node:test";

import { addMilliseconds, HOUR_MS } from "@townkeep/domain/timeSpans.js";

import {
  changeStatus,
  createAdmin,
  createWorkOrder,
  logWork,
} from "../../support/factories.js";
import { createPairedApp } from "../../support/open311Client.js";
import { createTestClock } from "../../support/testClock.js";
import { startTestServer } from "../../support/testServer.js";

const clock = createTestClock();
const server = await startTestServer({ clock });
after(server.stop);
const admin = await createAdmin(server);

/** A new pairing with one report. */
async function createReport() {
  const app = await createPairedApp(admin);
  const id = await app.submitReport();
  return {
    app,
    id,
    decide: (action, body) => admin.post(`/issues/${id}/${action}`, body),
    getStatus: async () => (await app.getRequest(id)).status,
    listFeedStatuses: async (query) =>
      (await app.listUpdates(query)).map(({ status }) => status),
  };
}

async function completeWorkOrder(workOrder) {
  await logWork(admin, workOrder);
  await changeStatus(admin, workOrder, "completed");
}

test("the feed needs the key", async () => {
  const app = await createPairedApp(admin);
  assert.equal((await app.request("servicerequestupdates.json")).status, 403);
  assert.equal(
    (await app.request("servicerequestupdates.json?api_key=wrong")).status,
    403,
  );
});

test("a converted report is open until its order is completed", async () => {
  const report = await createReport();
  const workOrder = await report.decide("convert");
  assert.equal(await report.getStatus(), "open");
  await completeWorkOrder(workOrder);
  assert.equal(await report.getStatus(), "closed");
  assert.deepEqual(await report.listFeedStatuses(), [
    "ACTION_SCHEDULED",
    "IN_PROGRESS",
    "FIXED",
  ]);
});

test("pausing and resuming add no update", async () => {
  const report = await createReport();
  const workOrder = await report.decide("convert");
  for (const status of ["in_progress", "on_hold", "in_progress"])
    await changeStatus(admin, workOrder, status);
  assert.deepEqual(await report.listFeedStatuses(), [
    "ACTION_SCHEDULED",
    "IN_PROGRESS",
  ]);
});

test("reopening the order opens the report again", async () => {
  const report = await createReport();
  const workOrder = await report.decide("convert");
  await completeWorkOrder(workOrder);
  await changeStatus(admin, workOrder, "in_progress");
  assert.equal(await report.getStatus(), "open");
  assert.equal((await report.listFeedStatuses()).at(-1), "IN_PROGRESS");
});

test("a cancelled order closes the report without its internal note", async () => {
  const report = await createReport();
  await changeStatus(admin, await report.decide("convert"), "cancelled", {
    note: "No budget left",
  });
  const { status, description } = (await report.app.listUpdates()).at(-1);
  assert.deepEqual(
    [status, description],
    ["NO_FURTHER_ACTION", "No further work is planned."],
  );
  assert.equal(await report.getStatus(), "closed");
});

test("a rejection closes the report with its reason", async () => {
  const { app, id, decide } = await createReport();
  await decide("reject", { reason: "This is a state road." });
  const request = await app.getRequest(id);
  const [update] = await app.listUpdates();
  assert.deepEqual(
    [request.status, request.status_notes],
    ["closed", "This is a state road."],
  );
  assert.deepEqual(
    { ...update, update_id: typeof update.update_id },
    {
      update_id: "string",
      service_request_id: id,
      status: "NO_FURTHER_ACTION",
      updated_datetime: request.updated_datetime,
      description: "This is a state road.",
    },
  );
});

test("undoing a rejection opens the report again", async () => {
  const report = await createReport();
  await report.decide("reject", { reason: "Private" });
  await report.decide("restore");
  assert.equal(await report.getStatus(), "open");
  assert.deepEqual(await report.listFeedStatuses(), [
    "NO_FURTHER_ACTION",
    "OPEN",
  ]);
});

test("a duplicate follows its order", async () => {
  const report = await createReport();
  const workOrder = await createWorkOrder(admin);
  await report.decide("duplicate", { workOrderId: workOrder.id });
  assert.equal(await report.getStatus(), "open");
  await completeWorkOrder(workOrder);
  assert.deepEqual(await report.listFeedStatuses(), [
    "DUPLICATE",
    "IN_PROGRESS",
    "FIXED",
  ]);
});

test("a duplicate of a completed order is fixed at once", async () => {
  const report = await createReport();
  const workOrder = await createWorkOrder(admin);
  await completeWorkOrder(workOrder);
  await report.decide("duplicate", { workOrderId: workOrder.id });
  assert.equal(await report.getStatus(), "closed");
  assert.deepEqual(await report.listFeedStatuses(), ["FIXED"]);
});

test("a change that syncs hours late is in a poll of recent updates", async () => {
  const report = await createReport();
  const workOrder = await report.decide("convert");
  const now = clock.now();
  await changeStatus(admin, workOrder, "in_progress", {
    at: addMilliseconds(now, -6 * HOUR_MS),
  });
  assert.deepEqual(await report.listFeedStatuses({ start_date: now }), [
    "IN_PROGRESS",
  ]);
});

test("the feed leaves out updates after end_date", async () => {
  const report = await createReport();
  const workOrder = await report.decide("convert");
  const end = clock.now();
  await completeWorkOrder(workOrder);
  assert.deepEqual(await report.listFeedStatuses({ end_date: end }), [
    "ACTION_SCHEDULED",
  ]);
});

test("the feed holds only the pairing's own reports", async () => {
  const report = await createReport();
  const otherApp = await createPairedApp(admin);
  await report.decide("convert");
  assert.deepEqual(await otherApp.listUpdates(), []);
});
