import assert from "node:assert/strict";
import { after, test } from "node:test";

import { hasAnyOrganization } from "@townkeep/server/src/queries/accounts/organizations.js";

import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from "../../dev/seed/logins.js";
import { seedSampleTown } from "../../dev/seed/seedSampleTown.js";
import { startTestServer } from "../support/testServer.js";

const LIST_PATHS = [
  "/work-orders",
  "/issues",
  "/assets",
  "/equipment",
  "/members",
  "/schedules",
  "/notifications",
  "/invoices",
  "/saved-reports",
  "/pairings",
];

const server = await startTestServer();
after(server.stop);
const readingsDuringSeed = new Set();
const readInterval = setInterval(
  () => readingsDuringSeed.add(hasAnyOrganization(server.context.db)),
  10,
);
await seedSampleTown(server.context).finally(() => clearInterval(readInterval));

function signIn(role) {
  return server.createClient().post("/auth/login", {
    email: SAMPLE_LOGINS[role].email,
    password: SAMPLE_PASSWORD,
  });
}

for (const role of Object.keys(SAMPLE_LOGINS)) {
  test(`the printed ${role} login has that role`, async () => {
    assert.equal((await signIn(role)).member.role, role);
  });
}

test("the server's jobs cannot read the sample town before its commit", () => {
  assert.deepEqual([...readingsDuringSeed], [false]);
});

test("no list in the sample town is empty", async () => {
  const admin = server.createClient((await signIn("admin")).token);
  for (const path of LIST_PATHS)
    assert.notDeepEqual((await admin.get(path)).items, [], path);
});

test("the field worker's notifications are listed newest first", async () => {
  const worker = server.createClient((await signIn("field")).token);
  const { items } = await worker.get("/notifications");
  const timestamps = items.map(({ createdAt }) => createdAt);
  assert.deepEqual(timestamps, timestamps.toSorted().reverse());
});

test("less than a quarter of the unfinished work is overdue", async () => {
  const admin = server.createClient((await signIn("admin")).token);
  const { byStatus, overdue } = await admin.get("/dashboard");
  const unfinishedCount =
    byStatus.open + byStatus.in_progress + byStatus.on_hold;
  assert.ok(overdue < unfinishedCount / 4, `${overdue} of ${unfinishedCount}`);
});
