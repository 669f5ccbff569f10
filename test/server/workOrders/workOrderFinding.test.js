import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";

import {
  createAdmin,
  createAsset,
  createWorkOrder,
  logWork,
  TEST_POSITION,
} from "../../support/factories.js";
import { acquireSharedServer } from "../../support/sharedServer.js";
import { fetchAllItems } from "../../support/workOrderReference.js";

const NO_PIN = { lat: null, lng: null, address: "Mill Road" };

let server;

before(async () => {
  server = await acquireSharedServer();
});

after(() => server.release());

async function listNumbers(client, query) {
  const items = await fetchAllItems(client, "/work-orders", query);
  return items.map(({ number }) => number);
}

describe("a search for an order's number", () => {
  let admin;

  before(async () => {
    admin = await createAdmin(server);
    await createWorkOrder(admin, { address: "2 Elm Street" });
    await createWorkOrder(admin, { category: "lighting" });
    await createWorkOrder(admin, { address: "20 Elm Street" });
    await createWorkOrder(admin, { address: "21 Elm Street" });
  });

  for (const limit of [1, 2, 50]) {
    test(`lists that order first, and once, in pages of ${limit}`, async () => {
      assert.deepEqual(
        await listNumbers(admin, { q: "#2", limit }),
        [2, 4, 3, 1],
      );
    });
  }

  test("lists that order first by priority too", async () => {
    assert.deepEqual(
      await listNumbers(admin, { q: "2", sort: "priority" }),
      [2, 1, 3, 4],
    );
  });

  test("leaves that order out when another filter excludes it", async () => {
    assert.deepEqual(
      await listNumbers(admin, { q: "#2", category: "road" }),
      [4, 3, 1],
    );
  });

  test("finds nothing in another organization", async () => {
    assert.deepEqual(
      await listNumbers(await createAdmin(server), { q: "#2" }),
      [],
    );
  });
});

describe("an order's asset", () => {
  let admin;

  before(async () => {
    admin = await createAdmin(server);
  });

  async function createOrderOnAsset(assetFields) {
    const asset = await createAsset(admin, assetFields);
    return createWorkOrder(admin, { assetId: asset.id });
  }

  test("is named in the list", async () => {
    const { assetId } = await createOrderOnAsset({ name: "Swing", tag: "S-1" });
    const { items } = await admin.get("/work-orders", { assetId });
    assert.deepEqual([items[0].assetName, items[0].assetTag], ["Swing", "S-1"]);
  });

  test("finds the order by its name and tag", async () => {
    const { number } = await createOrderOnAsset({
      name: "Gazebo",
      tag: "GZ-7",
    });
    assert.deepEqual(await listNumbers(admin, { q: "gazebo gz-7" }), [number]);
  });

  test("finds the order only by its new name after a rename", async () => {
    const { number, assetId } = await createOrderOnAsset({ name: "Fountain" });
    await admin.patch(`/assets/${assetId}`, { name: "Birdbath" });
    assert.deepEqual(await listNumbers(admin, { q: "birdbath" }), [number]);
    assert.deepEqual(await listNumbers(admin, { q: "fountain" }), []);
  });
});

describe("an order without a pin", () => {
  let admin;

  before(async () => {
    admin = await createAdmin(server);
    await createWorkOrder(admin);
  });

  test("is saved with its address, and listed as unpinned", async () => {
    const { number, lat } = await createWorkOrder(admin, {
      ...NO_PIN,
      title: "Culvert",
    });
    assert.equal(lat, null);
    assert.deepEqual(
      await listNumbers(admin, { unpinned: true, q: "culvert" }),
      [number],
    );
  });

  test("is refused without an address", async () => {
    await assert.rejects(createWorkOrder(admin, { ...NO_PIN, address: "" }), {
      fields: { address: "Enter an address or coordinates." },
    });
  });

  test("cannot lose its address", async () => {
    const { id } = await createWorkOrder(admin, NO_PIN);
    await assert.rejects(admin.patch(`/work-orders/${id}`, { address: "" }), {
      fields: { address: "Enter an address or coordinates." },
    });
  });

  test("cannot get half a position", async () => {
    const { id } = await createWorkOrder(admin, NO_PIN);
    await assert.rejects(admin.patch(`/work-orders/${id}`, { lat: 42 }), {
      fields: { lat: "Give both latitude and longitude." },
    });
  });

  test("joins the map when it gets a pin", async () => {
    const { id } = await createWorkOrder(admin, { ...NO_PIN, title: "Ditch" });
    const countMarkers = async () =>
      (
        await admin.get("/work-orders/map", {
          bbox: "-180,-90,180,90",
          q: "ditch",
        })
      ).items.length;
    assert.equal(await countMarkers(), 0);

    await admin.patch(`/work-orders/${id}`, TEST_POSITION);

    assert.equal(await countMarkers(), 1);
    assert.deepEqual(
      await listNumbers(admin, { unpinned: true, q: "ditch" }),
      [],
    );
  });
});

describe("GET /work-orders/summary", () => {
  let admin;

  before(async () => {
    admin = await createAdmin(server);
    await logWork(admin, await createWorkOrder(admin), { hours: 0.002 });
    await logWork(
      admin,
      await createWorkOrder(admin, { category: "lighting" }),
      { hours: 0.004 },
    );
    await createWorkOrder(admin, { category: "lighting" });
  });

  test("counts every order and sums their cost exactly", async () => {
    assert.deepEqual(await admin.get("/work-orders/summary"), {
      count: 3,
      costTotal: 0.3,
    });
  });

  test("takes the list's filters", async () => {
    assert.deepEqual(
      await admin.get("/work-orders/summary", {
        category: "lighting",
        q: "patch",
      }),
      { count: 2, costTotal: 0.2 },
    );
  });

  test("answers zeros when nothing matches", async () => {
    assert.deepEqual(
      await admin.get("/work-orders/summary", { q: "zeppelin" }),
      { count: 0, costTotal: 0 },
    );
  });
});
