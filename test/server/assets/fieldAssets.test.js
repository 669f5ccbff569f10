import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, describe, test } from "node:test";

import map from "lodash/map.js";

import {
  createAssetClass,
  rateAsset,
  setFieldAssetAccess,
} from "../../support/assetFactories.js";
import {
  createAsset,
  createTown,
  createWorkOrder,
  logWork,
  TEST_POSITION,
} from "../../support/factories.js";
import { acquireSharedServer } from "../../support/sharedServer.js";

const server = await acquireSharedServer();
const { admin, worker, colleague } = await createTown(server);
after(server.release);

const { id: classId } = await createAssetClass(admin);
const createHydrant = (name, degreesNorth) =>
  createAsset(admin, { name, classId, lat: TEST_POSITION.lat + degreesNorth });
const farHydrant = await createHydrant("Far", 0.02);
const hydrant = await createHydrant("Here", 0);
await createHydrant("Close", 0.001);
const ownOrder = await createWorkOrder(admin, {
  assetId: hydrant.id,
  assignees: [worker],
});
const otherOrder = await createWorkOrder(admin, {
  assetId: hydrant.id,
  assignees: [colleague],
});
await logWork(colleague, otherOrder);
await rateAsset(colleague, hydrant, "fair", { workOrderId: otherOrder.id });

const READ_PATHS = [
  "/assets",
  `/assets/${hydrant.id}`,
  `/assets/nearby?${new URLSearchParams(TEST_POSITION)}`,
  "/assets/around-my-orders",
  "/asset-classes",
  `/asset-classes/${classId}`,
  `/condition-ratings?assetId=${hydrant.id}`,
];

describe("by default a field worker", () => {
  test("cannot rate another asset through their order", () =>
    assert.rejects(
      rateAsset(worker, farHydrant, "poor", { workOrderId: ownOrder.id }),
      { status: 400 },
    ));

  test("cannot add an asset by backdating it", () =>
    assert.rejects(createAsset(worker, { savedAt: "2020-01-01T00:00:00Z" }), {
      status: 403,
    }));
});

describe("with fieldCanUseAssets a field worker", () => {
  before(() => setFieldAssetAccess(admin, true));

  test("reads no cost, and nothing that names another's order", async () => {
    const answers = [await createAsset(worker, { classId, lat: 10 })];
    for (const path of READ_PATHS) answers.push(await worker.get(path));
    assert.doesNotMatch(
      JSON.stringify(answers),
      new RegExp(`cost|4321\\.09|${otherOrder.id}|${otherOrder.title}`, "i"),
    );
  });

  test("reads the dates and kinds of past work", async () => {
    const { pastWork } = await worker.get(`/assets/${hydrant.id}`);
    assert.deepEqual(pastWork[0], {
      at: otherOrder.createdAt,
      status: "in_progress",
      category: otherOrder.category,
      failedCount: 0,
      workTypeName: null,
    });
  });

  test("finds the nearest assets first", async () => {
    const { items } = await worker.get("/assets/nearby", TEST_POSITION);
    assert.deepEqual(map(items, "name"), ["Here", "Close", "Far"]);
  });

  test("is sent the assets around their orders", async () => {
    const { items } = await worker.get("/assets/around-my-orders");
    assert.deepEqual(map(items, "name"), ["Here", "Close"]);
  });

  test("is refused the office's routes", async () => {
    for (const [method, path] of [
      ["GET", "/assets/summary"],
      ["GET", `/assets/${hydrant.id}/history`],
      ["GET", "/export/assets.csv"],
      ["PATCH", `/assets/${hydrant.id}`],
      ["POST", "/assets/bulk-edit"],
      ["POST", "/asset-classes"],
      ["PATCH", `/asset-classes/${classId}`],
      ["DELETE", `/asset-classes/${classId}`],
    ])
      assert.equal((await worker.request(method, path)).status, 403, path);
  });

  test("starts a job on an asset, and no other job", async () => {
    const job = await createWorkOrder(worker, { assetId: farHydrant.id });
    assert.equal(job.needsReview, true);
    await assert.rejects(createWorkOrder(worker), { status: 403 });
  });

  test("has a queued asset accepted although another phone took its tag", async () => {
    const queuedAsset = { tag: "HY-9", savedAt: hydrant.createdAt };
    await createAsset(colleague, queuedAsset);
    const id = randomUUID();
    await createAsset(worker, { ...queuedAsset, id });
    const replay = await createAsset(worker, { ...queuedAsset, id });
    assert.equal(replay.tag, "HY-9 (2)");
  });

  test("has a queued asset accepted although its class was deleted", async () => {
    const { id } = await createAssetClass(admin);
    await admin.delete(`/asset-classes/${id}`);
    const asset = await createAsset(worker, {
      classId: id,
      attributes: { flow: 900 },
      savedAt: hydrant.createdAt,
    });
    assert.deepEqual([asset.classId, asset.attributes], [null, { flow: 900 }]);
  });

  test("has work accepted that was saved before the switch was turned off", async () => {
    const savedAt = hydrant.createdAt;
    await setFieldAssetAccess(admin, false);
    const asset = await createAsset(worker, { savedAt });
    await rateAsset(worker, asset, "good", { savedAt });
    await assert.rejects(rateAsset(worker, asset, "poor"), { status: 403 });
  });
});
