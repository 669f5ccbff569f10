import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";

import { createAdmin, createStaffClient } from "../../support/factories.js";
import {
  createOpen311Client,
  createPairedApp,
} from "../../support/open311Client.js";
import { startTestServer } from "../../support/testServer.js";

const server = await startTestServer();
after(server.stop);
const admin = await createAdmin(server);

async function findListedPairing(id) {
  return (await admin.get("/pairings")).items.find((item) => item.id === id);
}

test("a new pairing has a key and an unguessable endpoint that ends in a slash", async () => {
  const { status, body } = await admin.request("POST", "/pairings", {
    name: "Fix It",
  });
  assert.equal(status, 201);
  assert.match(
    body.endpoint,
    new RegExp(`^${server.url}/open311/[0-9a-f]{32}/$`),
  );
  assert.match(body.apiKey, /^[0-9a-f]{64}$/);
});

test("the list shows the endpoint and never the key", async () => {
  const { id, name, endpoint, createdAt } = await createPairedApp(admin);
  assert.deepEqual(await findListedPairing(id), {
    id,
    name,
    endpoint,
    createdAt,
    lastReportAt: null,
  });
});

test("the list shows when the last report arrived", async () => {
  const app = await createPairedApp(admin);
  await app.submitReport();
  const newest = await app.getRequest(await app.submitReport());
  assert.equal(
    (await findListedPairing(app.id)).lastReportAt,
    newest.requested_datetime,
  );
});

test("the key is stored only as a hash", async () => {
  const { apiKey } = await createPairedApp(admin);
  assert.equal(server.context.db.serialize().includes(apiKey), false);
});

test("a replayed create answers with the same endpoint and no key", async () => {
  const input = { id: randomUUID(), name: "Fix It" };
  const first = await admin.post("/pairings", input);
  const { status, body } = await admin.request("POST", "/pairings", input);
  assert.deepEqual(
    [status, body.endpoint, body.apiKey],
    [200, first.endpoint, undefined],
  );
});

test("a replaced key works in place of the old one", async () => {
  const app = await createPairedApp(admin);
  const rekeyedApp = createOpen311Client(
    await admin.post(`/pairings/${app.id}/key`),
  );
  assert.deepEqual(
    [(await app.post()).status, (await rekeyedApp.post()).status],
    [403, 200],
  );
});

test("a supervisor cannot manage pairings", async () => {
  const supervisor = await createStaffClient(server, admin, {
    role: "supervisor",
  });
  const { id } = await createPairedApp(admin);
  const expected = { code: "forbidden" };
  await assert.rejects(supervisor.post("/pairings", { name: "App" }), expected);
  await assert.rejects(supervisor.get("/pairings"), expected);
  await assert.rejects(supervisor.delete(`/pairings/${id}`), expected);
});

test("another organization neither sees nor revokes a pairing", async () => {
  const { id } = await createPairedApp(admin);
  const otherAdmin = await createAdmin(server);
  assert.deepEqual((await otherAdmin.get("/pairings")).items, []);
  await assert.rejects(otherAdmin.delete(`/pairings/${id}`), {
    code: "not_found",
  });
});

test("revoking ends both the key and the endpoint", async () => {
  const app = await createPairedApp(admin);
  const id = await app.submitReport();
  await admin.delete(`/pairings/${app.id}`);
  assert.equal((await app.post()).status, 403);
  assert.equal((await app.request("services.json")).status, 403);
  assert.equal((await app.request(`requests/${id}.json`)).status, 403);
});

test("revoking removes the pairing from the list, and may be repeated", async () => {
  const { id } = await createPairedApp(admin);
  await admin.delete(`/pairings/${id}`);
  assert.equal((await admin.request("DELETE", `/pairings/${id}`)).status, 204);
  assert.equal(await findListedPairing(id), undefined);
});

test("a revoked pairing's reports stay in the inbox under its name", async () => {
  const app = await createPairedApp(admin, "Old app");
  const id = await app.submitReport();
  await admin.delete(`/pairings/${app.id}`);
  const { state, pairingName } = await admin.get(`/issues/${id}`);
  assert.deepEqual([state, pairingName], ["new", "Old app"]);
});
