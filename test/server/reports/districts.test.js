import assert from "node:assert/strict";
import { after, before, beforeEach, test } from "node:test";

import { continueOrderRefreshes } from "@townkeep/server/src/jobs/continueOrderRefreshes.js";
import { refreshOrders } from "@townkeep/server/src/operations/workOrders/orderRefreshes.js";
import { listAllOrderSeqs } from "@townkeep/server/src/queries/workOrders/orderRefreshes.js";
import runReport from "@townkeep/server/src/tasks/runReport.js";

import {
  buildArea,
  createWards,
  EAST_POSITION,
  setDistricts,
} from "../../support/districtFactories.js";
import {
  createAdmin,
  createWorkOrder,
  getWorkOrder,
  TEST_POSITION,
} from "../../support/factories.js";
import { pickColumns } from "../../support/financeFactories.js";
import { startTestServer } from "../../support/testServer.js";

let server;
let admin;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  admin = await createAdmin(server);
});
after(() => server.stop());

async function listOrderIds(query) {
  return (await admin.get("/work-orders", query)).items.map(({ id }) => id);
}

test("a new order takes the district at its position", async () => {
  const [, eastWard] = await createWards(server.context, admin);
  const workOrder = await createWorkOrder(admin, EAST_POSITION);
  assert.equal(workOrder.districtId, eastWard.id);
});

test("an earlier order is listed under a new district", async () => {
  const workOrder = await createWorkOrder(admin);
  const [ward] = await createWards(server.context, admin);
  assert.deepEqual(await listOrderIds({ districtId: ward.id }), [workOrder.id]);
});

test("an order's district follows its pin", async () => {
  const [, ward] = await createWards(server.context, admin);
  const { id } = await createWorkOrder(admin);
  await admin.patch(`/work-orders/${id}`, EAST_POSITION);
  assert.deepEqual(await listOrderIds({ districtId: ward.id }), [id]);
});

test("an order without a pin has no district", async () => {
  await createWards(server.context, admin);
  const workOrder = await createWorkOrder(admin, {
    lat: null,
    lng: null,
    address: "14 Elm St",
  });
  assert.equal(workOrder.districtId, null);
});

test("an order in a boundary's hole has no district", async () => {
  const area = buildArea("Ward 1", TEST_POSITION);
  const hole = buildArea("Village", TEST_POSITION, 0.001);
  area.geometry.coordinates.push(...hole.geometry.coordinates);
  await setDistricts(server.context, admin, [area]);
  assert.equal((await createWorkOrder(admin)).districtId, null);
});

test("new boundaries reassign orders, and a known name keeps its id", async () => {
  const [, eastWard] = await createWards(server.context, admin);
  const workOrder = await createWorkOrder(admin);
  await setDistricts(server.context, admin, [
    buildArea("WARD 2", TEST_POSITION),
  ]);
  assert.equal((await getWorkOrder(admin, workOrder)).districtId, eastWard.id);
});

test("areas of one name form one district, and numbers sort by value", async () => {
  await createWorkOrder(admin);
  await createWorkOrder(admin, EAST_POSITION);
  await setDistricts(server.context, admin, [
    buildArea("Ward 10", TEST_POSITION),
    buildArea("Ward 10", EAST_POSITION),
    buildArea("Ward 9", { lat: 1, lng: 1 }),
  ]);
  const { items } = await admin.get("/districts/summary");
  assert.deepEqual(pickColumns(items, "name", "orderCount"), [
    ["Ward 9", 0],
    ["Ward 10", 2],
  ]);
});

test("the job reassigns the orders that one batch left", async () => {
  const { db } = server.context;
  const orgId = admin.organization.id;
  const [ward] = await createWards(server.context, admin);
  const olderOrder = await createWorkOrder(admin);
  await createWorkOrder(admin);
  db.prepare("DELETE FROM districts WHERE id = ?").run(ward.id);
  refreshOrders(server.context, "district", listAllOrderSeqs(db, orgId), 1);

  await continueOrderRefreshes(server.context);

  assert.equal((await getWorkOrder(admin, olderOrder)).districtId, null);
});

test("a report by district says when older orders await their district", async () => {
  const { db } = server.context;
  const orgId = admin.organization.id;
  await createWorkOrder(admin);
  await createWorkOrder(admin);
  refreshOrders(server.context, "district", listAllOrderSeqs(db, orgId), 1);

  // Called directly, because the job could empty the backlog during a request.
  const json = runReport(db, {
    output: "json",
    orgId,
    query: {
      groupBy: "district",
      measures: ["cost"],
      from: "2026-01-01",
      to: "2026-12-31",
    },
  });
  assert.equal(JSON.parse(json).reassigning, true);
});

test("a search does not match a district's name", async () => {
  await createWards(server.context, admin);
  await createWorkOrder(admin, { ...EAST_POSITION, address: "9 Main St" });
  assert.deepEqual(await listOrderIds({ q: "2 Main" }), []);
});
