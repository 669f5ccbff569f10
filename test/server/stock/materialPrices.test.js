import assert from "node:assert/strict";
import { after, test } from "node:test";

import {
  createAdmin,
  createWorkOrder,
  logWork,
} from "../../support/factories.js";
import { acquireSharedServer } from "../../support/sharedServer.js";

const server = await acquireSharedServer();
after(server.release);
const admin = await createAdmin(server);
const workOrder = await createWorkOrder(admin);

function logMaterial(desc, unitCost) {
  return logWork(admin, workOrder, { materials: [{ desc, qty: 1, unitCost }] });
}

function correctMaterial(entry, desc, unitCost) {
  return admin.patch(`/log-entries/${entry.id}`, {
    materials: [{ desc, qty: 1, unitCost }],
  });
}

async function listSuggestedPrices(searchText) {
  const { items } = await admin.get("/materials", { q: searchText });
  return items.map(({ unitCost }) => unitCost);
}

test("a deleted price gives way to the one before", async () => {
  await logMaterial("Cold patch", 18.5);
  const { id } = await logMaterial("cold patch", 1850);
  await admin.delete(`/log-entries/${id}`);

  assert.deepEqual(await listSuggestedPrices("cold"), [18.5]);
});

test("a corrected price is suggested", async () => {
  await correctMaterial(await logMaterial("Sand", 450), "Sand", 4.5);

  assert.deepEqual(await listSuggestedPrices("sand"), [4.5]);
});

test("a misspelling is no longer suggested once it is corrected", async () => {
  await correctMaterial(await logMaterial("Gravle", 20), "Gravel", 20);

  assert.deepEqual(await listSuggestedPrices("gravle"), []);
});

test("correcting an older entry leaves the newest price", async () => {
  const olderEntry = await logWork(admin, workOrder, {
    materials: [{ desc: "Salt", qty: 1, unitCost: 70 }],
    savedAt: new Date(Date.now() - 60_000).toISOString(),
  });
  await logMaterial("Salt", 80);
  await correctMaterial(olderEntry, "Salt", 71);

  assert.deepEqual(await listSuggestedPrices("salt"), [80]);
});
