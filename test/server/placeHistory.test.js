import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";

import { METERS_PER_DEGREE } from "@townkeep/domain/geo.js";

import { insertManyWorkOrders } from "../support/bulkRecords.js";
import {
  changeStatus,
  createAdmin,
  createAsset,
  createIssue,
  createWorkOrder,
  logWork,
  TEST_POSITION,
} from "../support/factories.js";
import { createPairedApp } from "../support/open311Client.js";
import { acquireSharedServer } from "../support/sharedServer.js";

const CIRCLE = { ...TEST_POSITION, radius: 100 };
const ADDRESS = { address: "14 Elm St" };
const JANUARY = { from: "2026-01-01", to: "2026-01-31" };
const NO_PIN = { lat: null, lng: null };
const DISTANT_POSITION = { lat: 43, lng: -73 };

const server = await acquireSharedServer();
after(server.release);

let admin;
beforeEach(async () => {
  admin = await createAdmin(server);
});

const getIds = (records) => records.map(({ id }) => id);
const getHistory = (query) => admin.get("/place-history", query);

async function assertHistory(query, { issues = [], workOrders = [] }) {
  const history = await getHistory(query);
  assert.deepEqual(getIds(history.issues), getIds(issues));
  assert.deepEqual(getIds(history.workOrders), getIds(workOrders));
}

function getOffsetPosition(northMeters, eastMeters = 0) {
  const { lat, lng } = TEST_POSITION;
  const longitudeScale = Math.cos((lat * Math.PI) / 180);
  return {
    lat: lat + northMeters / METERS_PER_DEGREE,
    lng: lng + eastMeters / METERS_PER_DEGREE / longitudeScale,
  };
}

test("a radius covers a circle, and not the corners of its bounding box", async () => {
  const [inside, corner] = [
    getOffsetPosition(0, 99),
    getOffsetPosition(80, 80),
  ];
  const issue = await createIssue(admin, inside);
  const workOrder = await createWorkOrder(admin, inside);
  await createIssue(admin, corner);
  await createWorkOrder(admin, corner);

  await assertHistory(CIRCLE, { issues: [issue], workOrders: [workOrder] });
});

test("an address finds other spellings of itself, and no other address", async () => {
  const location = { ...NO_PIN, address: "14 Elm Street" };
  const issue = await createIssue(admin, location);
  const workOrder = await createWorkOrder(admin, location);
  await createIssue(admin, { address: "147 Elm Avenue" });
  await createWorkOrder(admin, { address: "14 Elm Avenue" });

  await assertHistory(ADDRESS, { issues: [issue], workOrders: [workOrder] });
});

test("an edited address is found under its new text only", async () => {
  const workOrder = await createWorkOrder(admin, { address: "2 Oak Road" });
  await admin.patch(`/work-orders/${workOrder.id}`, ADDRESS);

  await assertHistory(ADDRESS, { workOrders: [workOrder] });
  await assertHistory({ address: "2 Oak Road" }, {});
});

test("a point with an address finds each record that matches either, once, oldest first", async () => {
  const [both, addressOnly, pinOnly] = await Promise.all([
    createIssue(admin, ADDRESS),
    createIssue(admin, {
      ...NO_PIN,
      ...ADDRESS,
      submittedAt: "2026-01-05T12:00:00Z",
    }),
    createIssue(admin, { submittedAt: "2025-01-05T12:00:00Z" }),
  ]);

  await assertHistory(
    { ...CIRCLE, ...ADDRESS },
    { issues: [pinOnly, addressOnly, both] },
  );
});

test("a rejected report is listed with its reason and who decided", async () => {
  const { id } = await createIssue(admin);
  await admin.post(`/issues/${id}/reject`, { reason: "State road" });

  const [issue] = (await getHistory(CIRCLE)).issues;

  assert.equal(issue.rejectReason, "State road");
  assert.equal(issue.decidedByName, admin.member.name);
});

test("an order carries its status changes and work", async () => {
  const workOrder = await createWorkOrder(admin);
  await logWork(admin, workOrder, { notes: "Patched" });
  await changeStatus(admin, workOrder, "completed");

  const [{ logEntries, statusChanges }] = (await getHistory(CIRCLE)).workOrders;

  assert.equal(logEntries[0].notes, "Patched");
  assert.equal(statusChanges.at(-1).to, "completed");
});

test("a report and its order are found together when only one is at the place", async () => {
  const issue = await createIssue(admin, { ...NO_PIN, ...ADDRESS });
  const workOrder = await createWorkOrder(admin, DISTANT_POSITION);
  await admin.post(`/issues/${issue.id}/duplicate`, {
    workOrderId: workOrder.id,
  });
  const expected = { issues: [issue], workOrders: [workOrder] };

  await assertHistory(ADDRESS, expected);
  await assertHistory({ ...CIRCLE, ...DISTANT_POSITION }, expected);
});

test("a record without an address is found by its asset's address", async () => {
  const { id: assetId } = await createAsset(admin, ADDRESS);
  await createWorkOrder(admin, { assetId, address: "900 Elm St" });
  const fields = { assetId, address: null, ...TEST_POSITION };
  await assertHistory(ADDRESS, {
    issues: [await createIssue(admin, fields)],
    workOrders: [await createWorkOrder(admin, fields)],
  });
});

test("a record without a pin is found by its asset's pin", async () => {
  const { id: assetId } = await createAsset(admin);
  await createWorkOrder(admin, { assetId, ...DISTANT_POSITION });
  await assertHistory(CIRCLE, {
    issues: [await createIssue(admin, { assetId, ...ADDRESS, ...NO_PIN })],
  });
});

test("the dates are whole days in the organization's time zone", async () => {
  const issue = await createIssue(admin, {
    submittedAt: "2026-01-31T23:59:00-05:00",
  });
  await createIssue(admin, { submittedAt: "2025-12-31T23:59:00-05:00" });
  await createIssue(admin, { submittedAt: "2026-02-01T00:00:00-05:00" });

  await assertHistory({ ...CIRCLE, ...JANUARY }, { issues: [issue] });
});

test("an order created outside the dates is listed if it was worked on within them", async () => {
  const workOrder = await createWorkOrder(admin);
  await logWork(admin, workOrder, { start: "2026-01-12T13:00:00.000Z" });
  await createWorkOrder(admin);

  await assertHistory({ ...CIRCLE, ...JANUARY }, { workOrders: [workOrder] });
});

test("hasEarlierRecords reports a record that the first date excludes", async () => {
  const query = { ...CIRCLE, ...JANUARY };
  assert.equal((await getHistory(query)).hasEarlierRecords, false);

  await createIssue(admin, { submittedAt: "2025-12-01T12:00:00Z" });

  assert.equal((await getHistory(query)).hasEarlierRecords, true);
});

test("the condition ratings of assets at the place are listed", async () => {
  for (const [condition, location] of [
    ["good", {}],
    ["poor", { ...DISTANT_POSITION, ...ADDRESS }],
    ["critical", DISTANT_POSITION],
  ]) {
    const { id } = await createAsset(admin, location);
    await admin.post("/condition-ratings", { assetId: id, condition });
  }

  const { conditionRatings } = await getHistory({ ...CIRCLE, ...ADDRESS });

  assert.deepEqual(
    conditionRatings.map(({ condition }) => condition),
    ["good", "poor"],
  );
});

test("a resident's comment on a report is listed, and the office's is not", async () => {
  const app = await createPairedApp(admin);
  const issueId = await app.submitReport({ address_string: ADDRESS.address });
  await admin.post("/comments", { issueId, text: "Ask the county" });
  await app.request(
    "servicerequestupdates.xml",
    app.buildForm({
      service_request_id: issueId,
      update_id: "1",
      status: "OPEN",
      description: "Still there",
    }),
  );

  const { residentComments } = await getHistory(ADDRESS);

  assert.deepEqual(
    residentComments.map(({ text }) => text),
    ["Still there"],
  );
});

test("another organization's records at the same place are not listed", async () => {
  const otherAdmin = await createAdmin(server);
  await createIssue(otherAdmin, ADDRESS);
  await createWorkOrder(otherAdmin, ADDRESS);

  await assertHistory({ ...CIRCLE, ...ADDRESS }, {});
});

test("more than 1,000 records are refused instead of truncated", async () => {
  await insertManyWorkOrders(server, admin, 1001);

  await assert.rejects(getHistory(CIRCLE), {
    status: 400,
    message: /smaller radius/,
  });
});

for (const [description, query, fieldName] of [
  ["no place", JANUARY, "address"],
  ["no radius", TEST_POSITION, "radius"],
  ["a latitude that is not a number", { ...CIRCLE, lat: "north" }, "lat"],
  ["reversed dates", { ...CIRCLE, from: JANUARY.to, to: JANUARY.from }, "to"],
]) {
  test(`a search with ${description} is refused, naming ${fieldName}`, async () => {
    const { fields } = await getHistory(query).catch((error) => error);
    assert.deepEqual(Object.keys(fields), [fieldName]);
  });
}
