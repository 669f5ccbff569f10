import assert from "node:assert/strict";
import { after, afterEach, test } from "node:test";

import { DAY_MS, HOUR_MS } from "@townkeep/domain/timeSpans.js";

import {
  createAdmin,
  createUniqueEmail,
  TEST_PASSWORD,
} from "../support/factories.js";
import { createTemporaryDirectory } from "../support/temporaryDirectory.js";
import { createTestClock } from "../support/testClock.js";
import { startTestServer } from "../support/testServer.js";
import { waitUntil } from "../support/waitUntil.js";

const clock = createTestClock();
const server = await startTestServer({ clock, environment: { MAIL_FROM: "" } });
after(server.stop);
afterEach(() => (server.mail.rejectionCode = null));
const admin = await createAdmin(server);

async function inviteNewMember(inviter) {
  const { id } = await inviter.post("/members", {
    name: "Ana Field",
    email: createUniqueEmail(),
  });
  return inviter.post("/invites", { memberId: id });
}

function waitForInviteStatus(inviter, member, expectedStatus) {
  return waitUntil(async () => {
    const { inviteStatus } = await inviter.get(`/members/${member.id}`);
    return inviteStatus === expectedStatus;
  }, `inviteStatus ${expectedStatus}`);
}

function countQueuedMail({ email }) {
  const sql = "SELECT count(*) FROM mail_queue WHERE recipient = ?";
  return server.context.db.prepare(sql).pluck().get(email);
}

test("SMTP_URL without MAIL_FROM sends from a default address", async () => {
  const { email } = await inviteNewMember(admin);

  const { headers } = await server.mail.takeMail(email);

  assert.equal(headers.get("from").value[0].address, "townkeep@localhost");
});

for (const [rejectionCode, cause] of [
  [451, "a temporary failure"],
  [530, "a relay that requires a login"],
]) {
  test(`an invite that met ${cause} is sent later, with a valid code`, async () => {
    server.mail.rejectionCode = rejectionCode;
    const member = await inviteNewMember(admin);
    await waitForInviteStatus(admin, member, "failed");

    server.mail.rejectionCode = null;
    clock.advance(HOUR_MS);

    const { code } = await server.mail.takeMail(member.email);
    const session = await server
      .createClient()
      .post("/invites/accept", { code, password: TEST_PASSWORD });
    assert.equal(session.member.id, member.id);
  });
}

test("mail queued while the SMTP server is down is sent after a restart", async (t) => {
  const options = {
    clock,
    environment: { DATA_DIR: createTemporaryDirectory() },
  };
  const firstServer = await startTestServer(options);
  const inviter = await createAdmin(firstServer);
  t.mock.method(firstServer.context.mailer, "sendMail", () =>
    Promise.reject(new Error("connect ECONNREFUSED")),
  );
  const member = await inviteNewMember(inviter);
  await waitForInviteStatus(inviter, member, "failed").finally(
    firstServer.stop,
  );

  clock.advance(HOUR_MS);
  const secondServer = await startTestServer(options);
  t.after(secondServer.stop);

  assert.match(
    (await secondServer.mail.takeMail(member.email)).subject,
    /^Join /,
  );
});

test("mail to an unknown mailbox is not retried", async () => {
  server.mail.rejectionCode = 550;

  const member = await inviteNewMember(admin);

  await waitForInviteStatus(admin, member, "failed");
  assert.equal(countQueuedMail(member), 0);
});

test("mail is dropped after failing for seven days", async () => {
  server.mail.rejectionCode = 451;
  const member = await inviteNewMember(admin);
  await waitForInviteStatus(admin, member, "failed");
  assert.equal(countQueuedMail(member), 1);

  clock.advance(7 * DAY_MS + HOUR_MS);

  await waitUntil(() => countQueuedMail(member) === 0);
});

test("a line break in an organization's name adds no mail header", async () => {
  const inviter = await createAdmin(server, { name: "Testbury\r\nX-Extra: 1" });
  const { email } = await inviteNewMember(inviter);

  const { headers } = await server.mail.takeMail(email);

  assert.equal(headers.has("x-extra"), false);
});
