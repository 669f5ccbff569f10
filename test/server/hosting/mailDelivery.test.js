import assert from "node:assert/strict";
import { Socket } from "node:net";
import { after, afterEach, test } from "node:test";
import { setTimeout as delay } from "node:timers/promises";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "@townkeep/domain/timeSpans.js";
import { isUnknownMailbox } from "@townkeep/server/src/mail/deliveryErrors.js";
import {
  enqueueMail,
  MAIL_PRIORITIES,
} from "@townkeep/server/src/operations/mail.js";
import { findFailingMail } from "@townkeep/server/src/queries/mailQueue.js";

import {
  createAdmin,
  createUniqueEmail,
  TEST_PASSWORD,
} from "../../support/factories.js";
import { createTemporaryDirectory } from "../../support/temporaryDirectory.js";
import { createTestClock } from "../../support/testClock.js";
import { startTestServer } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";

const clock = createTestClock();
const server = await startTestServer({ clock, environment: { MAIL_FROM: "" } });
after(server.stop);
afterEach(() =>
  Object.assign(server.mail, {
    rejectionCode: null,
    rejectionText: "Recipient refused",
  }),
);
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

test("mail that a relay does not permit waits, with a cause that names no address", async () => {
  server.mail.rejectionCode = 550;
  server.mail.rejectionText = "<ana@town.example> relay not permitted";

  const member = await inviteNewMember(admin);

  await waitForInviteStatus(admin, member, "failed");
  const { count, lastError } = findFailingMail(server.context.db);
  assert.equal(count, 1);
  assert.match(lastError, /550 <…> relay not permitted$/);
});

for (const [response, expected] of [
  [
    "550 5.1.1 <a@b.example>: Recipient address rejected: User unknown in relay recipient table",
    true,
  ],
  ["550 5.1.10 RESOLVER.ADR.RecipientNotFound", true],
  ["550 No such user here <sender@b.example>", true],
  ["550 Sender verify failed", false],
  [
    "550 5.1.0 <a@b.example>: Sender address rejected: User unknown in virtual mailbox table",
    false,
  ],
  ["553 5.1.8 Domain does not exist", false],
  ["550 5.7.1 <a@b.example>: Recipient address rejected: Access denied", false],
  ["553 sorry, that domain isn't in my list of allowed rcpthosts", false],
]) {
  test(`"${response}" ${expected ? "means" : "does not mean"} an unknown mailbox`, () => {
    const error = {
      command: "RCPT TO",
      responseCode: parseInt(response, 10),
      response,
    };
    assert.equal(isUnknownMailbox(error), expected);
  });
}

test("an invite whose acknowledgement was lost still works after it is sent again", async (t) => {
  const { mailer } = server.context;
  const { sendMail } = mailer;
  const mock = t.mock.method(mailer, "sendMail", async (message) => {
    await sendMail(message);
    throw new Error("Timeout");
  });
  const member = await inviteNewMember(admin);
  const { code } = await server.mail.takeMail(member.email);
  await waitForInviteStatus(admin, member, "failed");
  mock.mock.restore();
  clock.advance(HOUR_MS);
  await server.mail.takeMail(member.email);

  await assert.doesNotReject(admin.post("/invites/preview", { code }));
});

test("a server that is slow to acknowledge has ten minutes, and gets one invite", async (t) => {
  const { mock } = t.mock.method(Socket.prototype, "setTimeout");
  const smtpPort = Number(new URL(server.mail.url).port);
  let timeoutMs;
  server.mail.beforeAcknowledge = () => {
    const sockets = mock.calls.map((call) => call.this);
    timeoutMs = sockets.findLast(
      ({ remotePort }) => remotePort === smtpPort,
    )?.timeout;
    return delay(1000);
  };

  const member = await inviteNewMember(admin);

  await waitForInviteStatus(admin, member, "sent");
  assert.equal(timeoutMs, 10 * MINUTE_MS);
  assert.equal(
    server.mail.messages.filter(({ to }) => to === member.email).length,
    1,
  );
});

/** Queues outcome mail to `recipient`. The SMTP server acknowledges none until the returned function is called. */
async function queueStalledMail(recipient, mailCount) {
  let acknowledgeMail;
  const acknowledgement = new Promise((resolve) => (acknowledgeMail = resolve));
  server.mail.beforeAcknowledge = (to) => to === recipient && acknowledgement;
  const mail = {
    recipient,
    subject: "Fixed",
    body: "Fixed",
    priority: MAIL_PRIORITIES.resident,
  };
  for (let index = 0; index < mailCount; index += 1)
    enqueueMail(server.context, mail);
  await server.mail.takeMail(recipient);
  return acknowledgeMail;
}

test("a reset does not wait for other mail", async (t) => {
  t.after(await queueStalledMail(createUniqueEmail(), 2));

  await admin.post("/auth/forgot", { email: admin.email });

  assert.match((await server.mail.takeMail(admin.email)).subject, /^Reset/);
});

test("an invite goes before earlier mail to residents", async () => {
  const resident = { email: createUniqueEmail() };
  const acknowledgeMail = await queueStalledMail(resident.email, 2);
  const member = await inviteNewMember(admin);

  acknowledgeMail();

  await waitUntil(() => countQueuedMail(resident) === 0);
  assert.deepEqual(
    server.mail.messages.slice(-2).map(({ to }) => to),
    [member.email, resident.email],
  );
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
