import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";

import {
  changeStatus,
  createAdmin,
  createAsset,
  createIssue,
  createWorkOrder,
  TEST_POSITION,
} from "../../support/factories.js";
import { acquireSharedServer } from "../../support/sharedServer.js";

const METERS_PER_DEGREE = 111_195;

const server = await acquireSharedServer();
after(server.release);

let admin;
beforeEach(async () => {
  admin = await createAdmin(server);
});

const getPositionNorth = (meters) => ({
  lat: TEST_POSITION.lat + meters / METERS_PER_DEGREE,
});
const listIdsAndDistances = (records) =>
  records.map(({ id, distanceMeters }) => [id, distanceMeters]);

/** The detail of a new pothole report at TEST_POSITION. */
async function getSuggestions(fields) {
  return admin.get(`/issues/${(await createIssue(admin, fields)).id}`);
}

test("orders within 75 m are suggested, nearest first, with their distance", async () => {
  const farOrder = await createWorkOrder(admin, getPositionNorth(74));
  const nearOrder = await createWorkOrder(admin, getPositionNorth(20));
  await createWorkOrder(admin, getPositionNorth(77));
  const { nearbyWorkOrders } = await getSuggestions();
  assert.deepEqual(listIdsAndDistances(nearbyWorkOrders), [
    [nearOrder.id, 20],
    [farOrder.id, 74],
  ]);
});

test("an order of the report's kind comes before a nearer one of another", async () => {
  await createWorkOrder(admin, { category: "lighting" });
  await createWorkOrder(admin, getPositionNorth(50));
  const { nearbyWorkOrders } = await getSuggestions();
  assert.deepEqual(
    nearbyWorkOrders.map(({ category }) => category),
    ["road", "lighting"],
  );
});

test("a finished order is not suggested", async () => {
  await changeStatus(admin, await createWorkOrder(admin), "cancelled");
  assert.deepEqual((await getSuggestions()).nearbyWorkOrders, []);
});

test("only new reports of the same kind within 75 m are suggested", async () => {
  const similar = await createIssue(admin, {
    category: "road",
    ...getPositionNorth(30),
  });
  await createIssue(admin, getPositionNorth(90));
  await createIssue(admin, { category: "lighting" });
  await admin.post(`/issues/${(await createIssue(admin)).id}/reject`, {
    reason: "Private",
  });
  assert.deepEqual(listIdsAndDistances((await getSuggestions()).nearbyIssues), [
    [similar.id, 30],
  ]);
});

test("the nearest asset of the report's kind is suggested", async () => {
  await createAsset(admin, { type: "lighting" });
  await createAsset(admin, { type: "road_segment", ...getPositionNorth(60) });
  const road = await createAsset(admin, {
    type: "road_segment",
    ...getPositionNorth(40),
  });
  assert.equal((await getSuggestions()).nearestAsset.id, road.id);
});

test("an archived asset is not suggested", async () => {
  await admin.patch(`/assets/${(await createAsset(admin)).id}`, {
    archived: true,
  });
  assert.equal((await getSuggestions()).nearestAsset, null);
});

test("a report without a position has no suggestions", async () => {
  await createWorkOrder(admin, { lat: 0, lng: 0 });
  const detail = await getSuggestions({
    lat: null,
    lng: null,
    address: "Mill Road",
  });
  assert.deepEqual(
    [detail.nearbyWorkOrders, detail.nearbyIssues, detail.nearestAsset],
    [[], [], null],
  );
});
