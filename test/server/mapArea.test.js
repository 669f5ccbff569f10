import assert from "node:assert/strict";
import { after, test } from "node:test";

import times from "lodash/times.js";

import {
  createAdmin,
  createIssue,
  createWorkOrder,
} from "../support/factories.js";
import { importFile } from "../support/imports.js";
import { acquireSharedServer } from "../support/sharedServer.js";

const server = await acquireSharedServer();
after(server.release);

const getArea = async (client) => (await client.get("/me/map")).area;

async function getAreaOfAssets(latitudes) {
  const admin = await createAdmin(server);
  const lines = latitudes.map(
    (lat, index) => `L${index},${lat.toFixed(4)},-72.5`,
  );
  await importFile(admin, "assets", ["tag,lat,lng", ...lines].join("\n"));
  return getArea(admin);
}

test("a single order is the whole area", async () => {
  const admin = await createAdmin(server);
  const { lat, lng } = await createWorkOrder(admin);
  assert.deepEqual(await getArea(admin), {
    west: lng,
    south: lat,
    east: lng,
    north: lat,
  });
});

test("an organization without records has no area", async () => {
  assert.equal(await getArea(await createAdmin(server)), null);
});

test("the area spans a file that was imported from south to north", async () => {
  const { south, north } = await getAreaOfAssets(
    times(1000, (index) => 42 + index / 1000),
  );
  assert.ok(south < 42.05 && north > 42.95, `The area is ${south} to ${north}`);
});

test("one misplaced pin does not widen the area", async () => {
  const { north } = await getAreaOfAssets([...times(99, () => 42.5), 43.5]);
  assert.equal(north, 42.5);
});

test("a report gives the area when there is nothing else", async () => {
  const admin = await createAdmin(server);
  const { lat } = await createIssue(admin);
  assert.equal((await getArea(admin)).south, lat);
});

test("a stray report does not widen the area of the orders", async () => {
  const admin = await createAdmin(server);
  const { lat } = await createWorkOrder(admin);
  await createIssue(admin, { lat: 0, lng: 0 });
  assert.equal((await getArea(admin)).south, lat);
});
