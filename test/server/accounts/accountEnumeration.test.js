/** On an invite-only server, no public route tells a known address from an unknown one. */
import assert from "node:assert/strict";
import { after, test } from "node:test";

import {
  createAdmin,
  createStaffClient,
  createUniqueEmail,
} from "../../support/factories.js";
import { startTestServer } from "../../support/testServer.js";

const server = await startTestServer();
after(server.stop);
const admin = await createAdmin(server);
server.context.settings.signUp = "invite-only";
const formerWorker = await createStaffClient(server, admin);
await admin.patch(`/members/${formerWorker.member.id}`, { active: false });

/** What a new client observes when it posts `email` to `path` `count` times. */
async function collectResponses(path, email, count) {
  const client = server.createClient();
  const responses = [];
  for (let index = 0; index < count; index += 1) {
    const { status, headers, body } = await client.request("POST", path, {
      email,
      name: "Ana",
      password: "not the password",
    });
    responses.push({ status, body, headerNames: [...headers.keys()] });
  }
  return responses;
}

for (const { path, count } of [
  // The counts reach past each route's limit per account.
  { path: "/auth/login", count: 11 },
  { path: "/auth/forgot", count: 6 },
  { path: "/auth/register", count: 1 },
]) {
  test(`${path} answers alike for unknown, active and deactivated addresses`, async () => {
    const expected = await collectResponses(path, createUniqueEmail(), count);

    for (const { email } of [admin, formerWorker])
      assert.deepEqual(await collectResponses(path, email, count), expected);
  });
}

test(
  "/auth/forgot answers without waiting for the write that a known address causes",
  { timeout: 30_000 },
  async () => {
    const { email } = await createStaffClient(server, admin);

    const { status } = await server.context.runExclusive(() =>
      server.createClient().request("POST", "/auth/forgot", { email }),
    );

    assert.equal(status, 202);
  },
);
