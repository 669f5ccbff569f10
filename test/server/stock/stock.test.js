import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, describe, test } from "node:test";

import {
  buildSpan,
  createAdmin,
  createWorkOrder,
  getWorkOrder,
  logWork,
} from "../../support/factories.js";
import { pickColumns } from "../../support/financeFactories.js";
import {
  createStockItem,
  recordMovement,
} from "../../support/stockFactories.js";
import { acquireSharedServer } from "../../support/sharedServer.js";

const JUNE = "2025-06-10T13:00:00.000Z";
const NOVEMBER = "2025-11-10T13:00:00.000Z";
const DECEMBER = "2025-12-10T13:00:00.000Z";

const server = await acquireSharedServer();
after(server.release);
const admin = await createAdmin(server);
const workOrder = await createWorkOrder(admin);

function logUse(item, qty, fields) {
  const materials = [{ stockItemId: item.id, qty }];
  return logWork(admin, workOrder, { materials, ...fields });
}

function logFreeText(desc, qty) {
  return logWork(admin, workOrder, {
    materials: [{ desc, qty, unitCost: 64 }],
  });
}

function patchItem(item, patch) {
  return admin.patch(`/stock-items/${item.id}`, patch);
}

function matchText(item, desc) {
  return admin.post(`/stock-items/${item.id}/matches`, { desc });
}

async function getOnHand(item) {
  return (await admin.get(`/stock-items/${item.id}`)).onHand;
}

async function createCountedItem(quantity, fields) {
  const item = await createStockItem(admin, fields);
  await recordMovement(admin, item, "count", quantity, { at: NOVEMBER });
  return item;
}

const getMinuteAgo = () => new Date(Date.now() - 60_000).toISOString();

test("two items cannot share a name, whatever its case", async () => {
  await createStockItem(admin, { name: "Gravel" });

  await assert.rejects(createStockItem(admin, { name: "GRAVEL" }), {
    code: "taken",
  });
});

describe("a picked material", () => {
  test("is named and priced by the server, whatever the client sent", async () => {
    const item = await createStockItem(admin);
    const entry = await logWork(admin, workOrder, {
      materials: [{ stockItemId: item.id, qty: 2.5, desc: "Old", unitCost: 1 }],
    });

    assert.deepEqual(entry.materials, [
      {
        stockItemId: item.id,
        desc: item.name,
        unit: "ton",
        qty: 2.5,
        unitCost: 70,
      },
    ]);
    assert.equal(entry.materialsCost, 175);
  });

  test("takes the price in force when it was saved, however late it arrives", async () => {
    const item = await createStockItem(admin);
    await patchItem(item, { unitCost: 90 });

    const lateEntry = await logUse(item, 1, { savedAt: getMinuteAgo() });
    assert.equal(lateEntry.materialsCost, 70);
    assert.equal((await logUse(item, 1)).materialsCost, 90);
  });

  test("is accepted after its item was archived", async () => {
    const item = await createStockItem(admin);
    await patchItem(item, { archived: true });

    assert.equal((await logUse(item, 1)).materialsCost, 70);
  });

  test("keeps its name and price when its quantity is corrected", async () => {
    const item = await createStockItem(admin);
    const entry = await logUse(item, 1);
    await patchItem(item, { name: "Treated salt", unitCost: 90 });

    const { materials } = await admin.patch(`/log-entries/${entry.id}`, {
      materials: [{ stockItemId: item.id, qty: 3 }],
    });
    assert.deepEqual(materials, [{ ...entry.materials[0], qty: 3 }]);
  });

  test("added to an old entry takes the price of that entry's time", async () => {
    const item = await createStockItem(admin);
    const entry = await logWork(admin, workOrder, { savedAt: getMinuteAgo() });
    await patchItem(item, { unitCost: 90 });

    const { materialsCost } = await admin.patch(`/log-entries/${entry.id}`, {
      materials: [{ stockItemId: item.id, qty: 1 }],
    });
    assert.equal(materialsCost, 70);
  });

  test("becomes free text when only the phone knows its item", async () => {
    const material = { desc: "Brine", qty: 2, unitCost: 0.4 };
    const { materials } = await logWork(admin, workOrder, {
      materials: [{ ...material, stockItemId: randomUUID() }],
    });

    assert.deepEqual(materials, [material]);
  });

  test("cannot be another organization's item", async () => {
    const item = await createStockItem(await createAdmin(server));

    await assert.rejects(logUse(item, 1), { code: "not_found" });
  });

  test("is not suggested as free text", async () => {
    const item = await createStockItem(admin);
    await logUse(item, 1);

    assert.deepEqual(
      (await admin.get("/materials", { q: item.name })).items,
      [],
    );
  });
});

describe("on hand", () => {
  test("is the latest count, plus deliveries and minus use since then", async () => {
    const item = await createCountedItem(0.1);
    await recordMovement(admin, item, "count", 500, { at: JUNE });
    await recordMovement(admin, item, "delivery", 40, { at: JUNE });
    await recordMovement(admin, item, "delivery", 0.2, { at: DECEMBER });
    await logUse(item, 7, { start: JUNE });
    await logUse(item, 0.05, { start: DECEMBER });

    assert.equal(await getOnHand(item), 0.25);
  });

  test("starts at zero without a count, and may go below it", async () => {
    const item = await createStockItem(admin);
    await recordMovement(admin, item, "delivery", 1);
    await logUse(item, 3);

    assert.equal(await getOnHand(item), -2);
  });

  test("stays at the count when an earlier use is deleted", async () => {
    const item = await createCountedItem(1);
    const { id } = await logUse(item, 5, { start: JUNE });
    await admin.delete(`/log-entries/${id}`);

    assert.equal(await getOnHand(item), 1);
  });

  test("gets a later use back when its entry is deleted", async () => {
    const item = await createCountedItem(10);
    const { id } = await logUse(item, 4, { start: DECEMBER });
    await admin.delete(`/log-entries/${id}`);

    assert.equal(await getOnHand(item), 10);
  });

  test("follows an entry whose time is corrected across the count", async () => {
    const item = await createCountedItem(10);
    const { id } = await logUse(item, 4, { start: JUNE });
    await admin.patch(`/log-entries/${id}`, buildSpan({ start: DECEMBER }));

    assert.equal(await getOnHand(item), 6);
  });

  test("takes a resent delivery once", async () => {
    const item = await createStockItem(admin);
    const id = randomUUID();
    await recordMovement(admin, item, "delivery", 20, { id });
    await recordMovement(admin, item, "delivery", 20, { id });

    assert.equal(await getOnHand(item), 20);
  });

  test("returns to the former count when a count is removed", async () => {
    const item = await createCountedItem(10);
    const { id } = await recordMovement(admin, item, "count", 1000);
    await admin.delete(`/stock-movements/${id}`);

    assert.equal(await getOnHand(item), 10);
  });

  test("cannot be counted in the future", async () => {
    const item = await createStockItem(admin);

    await assert.rejects(
      recordMovement(admin, item, "count", 1, { at: "2199-01-01T00:00:00Z" }),
      { code: "invalid" },
    );
  });

  test("is low only under the reorder level of a current item", async () => {
    const lowItem = await createCountedItem(4, { reorderLevel: 5 });
    await createCountedItem(5, { reorderLevel: 5 });
    await createCountedItem(4, { reorderLevel: 5, archived: true });

    const { items } = await admin.get("/stock-items", { low: true });
    assert.deepEqual(pickColumns(items, "id"), [[lowItem.id]]);
  });
});

test("an item's movements are paged newest first, uses included", async () => {
  const item = await createCountedItem(10);
  await logUse(item, 4, { start: DECEMBER });
  await recordMovement(admin, item, "delivery", 30, { at: JUNE });

  const query = { stockItemId: item.id, limit: 2 };
  const firstPage = await admin.get("/stock-movements", query);
  const secondPage = await admin.get("/stock-movements", {
    ...query,
    cursor: firstPage.nextCursor,
  });
  assert.deepEqual(
    pickColumns(
      [...firstPage.items, ...secondPage.items],
      "kind",
      "quantity",
      "workOrderId",
    ),
    [
      ["use", 4, workOrder.id],
      ["count", 10, null],
      ["delivery", 30, null],
    ],
  );
});

describe("matched free text", () => {
  test("counts as use, whether it was logged before or after the match", async () => {
    const item = await createCountedItem(10);
    await logFreeText("rock salt", 1);
    await matchText(item, "Rock Salt");
    await logFreeText("ROCK SALT", 2);

    assert.equal(await getOnHand(item), 7);
  });

  test("keeps the entry's words and price", async () => {
    const entry = await logFreeText("Slat", 1);
    await matchText(await createStockItem(admin), "Slat");

    const { logEntries } = await getWorkOrder(admin, workOrder);
    assert.deepEqual(
      logEntries.find(({ id }) => id === entry.id).materials,
      entry.materials,
    );
  });

  test("is no longer suggested", async () => {
    await logFreeText("Deicer", 1);
    await matchText(await createStockItem(admin), "Deicer");

    assert.deepEqual(
      (await admin.get("/materials", { q: "Deicer" })).items,
      [],
    );
  });

  test("stops counting when the match is removed", async () => {
    const item = await createCountedItem(10, { name: "Halite" });
    await logUse(item, 1);
    await logFreeText("Halite", 2);
    const match = await matchText(item, "Halite");
    await admin.delete(`/stock-items/${item.id}/matches/${match.id}`);

    assert.equal(await getOnHand(item), 9);
  });

  test("belongs to one item", async () => {
    await matchText(await createStockItem(admin), "Grit");

    await assert.rejects(matchText(await createStockItem(admin), "grit"), {
      code: "taken",
    });
  });
});
