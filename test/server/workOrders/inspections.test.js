import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, describe, test } from "node:test";

import { addMilliseconds, MINUTE_MS } from "@townkeep/domain/timeSpans.js";
import Papa from "papaparse";

import {
  changeStatus,
  createAsset,
  createTown,
  createWorkOrder,
  getWorkOrder,
  logWork,
  uploadPhoto,
} from "../../support/factories.js";
import { acquireSharedServer } from "../../support/sharedServer.js";

const server = await acquireSharedServer();
after(server.release);
const { admin, worker, colleague } = await createTown(server);

const getMinutesAgo = (count) =>
  addMilliseconds(server.context.clock.now(), -count * MINUTE_MS);
const patchItem = (item, patch, client = worker) =>
  client.patch(`/checklist-items/${item.id}`, patch);
const failItem = (item, note = "Worn") =>
  patchItem(item, { result: "fail", note });

async function startInspection(assignees = [worker]) {
  const asset = await createAsset(admin, { name: "Swings" });
  const order = await createWorkOrder(admin, {
    assetId: asset.id,
    assignees,
    checklist: ["Chains", "Seats"],
  });
  await logWork(worker, order);
  const [chains, seats] = (await getWorkOrder(worker, order)).checklist;
  return { asset, order, chains, seats };
}

async function listReports(order) {
  const { items } = await admin.get("/issues", { limit: 200 });
  return items.filter((issue) => issue.inspectionOrderId === order.id);
}

async function getOnlyReport(order) {
  const reports = await listReports(order);
  assert.equal(reports.length, 1);
  return reports[0];
}

async function completeWithFailure() {
  const inspection = await startInspection();
  await failItem(inspection.chains);
  await changeStatus(worker, inspection.order, "completed");
  return { ...inspection, report: await getOnlyReport(inspection.order) };
}

const convertReport = (report, fields) =>
  admin.post(`/issues/${report.id}/convert`, { ...fields });

describe("answers", () => {
  test("a tick is a pass, and clearing it leaves no result", async () => {
    const { chains } = await startInspection();
    assert.equal((await patchItem(chains, { done: true })).result, "pass");
    assert.equal((await patchItem(chains, { done: false })).result, null);
  });

  test("any result makes the item done, by its author", async () => {
    const { chains } = await startInspection();
    const item = await patchItem(chains, { result: "not_applicable" });
    assert.deepEqual([item.done, item.doneBy], [true, worker.member.id]);
  });

  test("an unknown result is refused", async () => {
    const { chains } = await startInspection();
    await assert.rejects(patchItem(chains, { result: "maybe" }));
  });

  test("a colleague's newer tick replaces no failure, in either order of arrival", async () => {
    const { order, chains, seats } = await startInspection([worker, colleague]);
    const failure = { result: "fail", updatedAt: getMinutesAgo(5) };
    await patchItem(chains, failure);
    await patchItem(chains, { done: true }, colleague);
    await patchItem(seats, { done: true }, colleague);
    await patchItem(seats, failure);
    assert.equal((await getWorkOrder(admin, order)).failedCount, 2);
  });

  test("a result that is older than the stored one is superseded", async () => {
    const { chains } = await startInspection();
    await failItem(chains);
    const item = await patchItem(chains, {
      result: "pass",
      updatedAt: getMinutesAgo(5),
    });
    assert.deepEqual([item.result, item.superseded], ["fail", ["result"]]);
  });

  test("the list counts and filters failures", async () => {
    const { asset, order, chains, seats } = await startInspection();
    const query = { assetId: asset.id, failed: true };
    assert.deepEqual((await admin.get("/work-orders", query)).items, []);
    await failItem(chains);
    await failItem(seats);
    const [listed] = (await admin.get("/work-orders", query)).items;
    assert.deepEqual([listed.id, listed.failedCount], [order.id, 2]);
  });

  test("the export counts failures", async () => {
    const { asset } = await completeWithFailure();
    const csv = await admin.get("/export/work-orders.csv", {
      assetId: asset.id,
    });
    const [row] = Papa.parse(String(csv), { header: true }).data;
    assert.equal(row["Failed items"], "1");
  });

  test("a failed item cannot be removed from the checklist", async () => {
    const { order, chains } = await startInspection();
    await failItem(chains);
    await assert.rejects(
      admin.patch(`/work-orders/${order.id}`, { checklist: ["Seats"] }),
      /cannot be removed/,
    );
  });
});

describe("the report of failures", () => {
  test("is not made before Complete", async () => {
    const { order, chains } = await startInspection();
    await failItem(chains);
    assert.deepEqual(await listReports(order), []);
  });

  test("is not made for a passed inspection", async () => {
    const { order, chains } = await startInspection();
    await patchItem(chains, { result: "pass" });
    await changeStatus(worker, order, "completed");
    assert.deepEqual(await listReports(order), []);
  });

  test("names the asset, the failed items and their notes", async () => {
    const { asset, order, report } = await completeWithFailure();
    assert.deepEqual(
      [report.state, report.assetId, report.text],
      ["new", asset.id, "Chains: Worn"],
    );
    assert.equal((await getWorkOrder(admin, order)).failureReportId, report.id);
  });

  test("stays one after a resend, and after Reopen and Complete", async () => {
    const { order, chains } = await startInspection();
    await failItem(chains);
    const id = randomUUID();
    await changeStatus(worker, order, "completed", { id });
    await changeStatus(worker, order, "completed", { id });
    await changeStatus(admin, order, "in_progress");
    await changeStatus(admin, order, "completed");
    assert.equal((await listReports(order)).length, 1);
  });

  test("is made by a failure that arrives after Complete", async () => {
    const { order, seats } = await startInspection();
    await changeStatus(worker, order, "completed");
    await failItem(seats, "Cracked");
    assert.equal((await getOnlyReport(order)).text, "Seats: Cracked");
  });

  test("is made by a failure that arrives after the order was cancelled", async () => {
    const { order, chains } = await startInspection();
    await changeStatus(admin, order, "cancelled", { note: "Round ended" });
    await failItem(chains);
    assert.equal((await getOnlyReport(order)).text, "Chains: Worn");
  });

  test("gains a late photo, which the repair crew can open", async () => {
    const { order, chains, report } = await completeWithFailure();
    await convertReport(report, { assigneeIds: [colleague.member.id] });
    const key = await uploadPhoto(worker);
    await patchItem(chains, { addPhotoKeys: [key] });
    assert.deepEqual((await getOnlyReport(order)).photoKeys, [key]);
    await assert.doesNotReject(colleague.get(`/media/${key}`));
  });

  test("loses the text and photo of a corrected item", async () => {
    const { order, chains, seats } = await completeWithFailure();
    await patchItem(chains, { addPhotoKeys: [await uploadPhoto(worker)] });
    await changeStatus(admin, order, "in_progress");
    await failItem(seats, "Cracked");
    await patchItem(chains, { result: "pass" });
    const { text, photoKeys } = await getOnlyReport(order);
    assert.deepEqual([text, photoKeys], ["Seats: Cracked", []]);
  });

  test("leaves the inbox when nothing fails, and returns with a failure", async () => {
    const { order, chains, seats } = await completeWithFailure();
    await patchItem(chains, { result: "pass" });
    assert.equal((await getOnlyReport(order)).state, "rejected");
    await failItem(seats);
    assert.equal((await getOnlyReport(order)).state, "new");
  });

  test("tells the crew of an unfinished repair about a further failure", async () => {
    const { order, seats, report } = await completeWithFailure();
    await convertReport(report, { assigneeIds: [colleague.member.id] });
    await failItem(seats);
    const [notification] = (await colleague.get("/notifications")).items;
    assert.equal(notification.kind, "failure_added");
    assert.equal((await getOnlyReport(order)).state, "converted");
  });

  test("returns to the inbox with a failure that follows the finished repair", async () => {
    const { order, seats, report } = await completeWithFailure();
    const repair = await convertReport(report);
    await logWork(admin, repair);
    await changeStatus(admin, repair, "completed");
    await failItem(seats);
    assert.equal((await getOnlyReport(order)).state, "new");
  });

  test("keeps the office's wording when a photo arrives", async () => {
    const { order, chains, report } = await completeWithFailure();
    await admin.patch(`/issues/${report.id}`, { text: "Left chain is worn" });
    await patchItem(chains, { addPhotoKeys: [await uploadPhoto(worker)] });
    assert.equal((await getOnlyReport(order)).text, "Left chain is worn");
  });

  test("is offered as a duplicate only of work on its own asset", async () => {
    const { asset, report } = await completeWithFailure();
    const repair = await createWorkOrder(admin, { assetId: asset.id });
    await createWorkOrder(admin);
    await completeWithFailure();
    const { nearbyWorkOrders, nearbyIssues } = await admin.get(
      `/issues/${report.id}`,
    );
    assert.deepEqual(
      [nearbyWorkOrders.map(({ id }) => id), nearbyIssues],
      [[repair.id], []],
    );
  });

  test("gives its repair a title that says the item failed", async () => {
    const { report } = await completeWithFailure();
    assert.equal((await convertReport(report)).title, "Failed: Chains: Worn");
  });

  test("gives its repair the category of the inspection", async () => {
    await admin.post("/work-types", { name: "Snow chains", category: "other" });
    const { order, report } = await completeWithFailure();
    assert.equal((await convertReport(report)).category, order.category);
  });

  test("converts to a repair on the same asset", async () => {
    const { asset, report } = await completeWithFailure();
    assert.equal((await convertReport(report)).assetId, asset.id);
  });
});
