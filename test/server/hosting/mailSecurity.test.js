import assert from "node:assert/strict";
import { test } from "node:test";

import { isTlsRequired } from "@townkeep/server/src/adapters/smtpMailer.js";

import { registerAccount } from "../../support/factories.js";
import { createLogRecorder } from "../../support/logRecorder.js";
import { startMailCatcher } from "../../support/mailCatcher.js";
import { startTestServer } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";

// smtp-server's built-in certificate is self-signed.
const ACCEPT_CERTIFICATE = "?tls.rejectUnauthorized=false";

/** Requests a reset through an SMTP server that needs a login and, unless disabled, offers STARTTLS. */
async function sendThroughRelay(testContext, { query = "", ...relayOptions }) {
  const logins = [];
  const relay = await startMailCatcher({
    disabledCommands: [],
    allowInsecureAuth: true,
    onAuth({ username, password }, { secure }, callback) {
      logins.push({ username, password, secure });
      callback(null, { user: username });
    },
    ...relayOptions,
  });
  const scheme = relayOptions.secure ? "smtps" : "smtp";
  const { log, entries } = createLogRecorder();
  const server = await startTestServer({
    log,
    environment: {
      SMTP_URL: `${scheme}://works:p%40ss@${new URL(relay.url).host}${query}`,
    },
  });
  testContext.after(() => server.stop().then(relay.close));

  const account = await registerAccount(server);
  await account.post("/auth/forgot", { email: account.email });
  return {
    logins,
    waitForMail: () => relay.takeMail(account.email),
    waitForFailure: () =>
      waitUntil(() =>
        entries.find(({ msg }) => msg === "Mail delivery failed"),
      ),
  };
}

for (const [protocol, secure] of [
  ["STARTTLS", false],
  ["TLS", true],
]) {
  test(`the login and the mail go over ${protocol}`, async (t) => {
    const { logins, waitForMail } = await sendThroughRelay(t, {
      secure,
      query: ACCEPT_CERTIFICATE,
    });
    await waitForMail();

    assert.deepEqual(logins, [
      { username: "works", password: "p@ss", secure: true },
    ]);
  });
}

test("a server without STARTTLS never gets the password", async (t) => {
  const { logins, waitForFailure } = await sendThroughRelay(t, {
    disabledCommands: ["STARTTLS"],
  });
  await waitForFailure();

  assert.deepEqual(logins, []);
});

test("the URL can allow a login without TLS", async (t) => {
  const { logins, waitForMail } = await sendThroughRelay(t, {
    disabledCommands: ["STARTTLS"],
    query: "?requireTLS=false",
  });
  await waitForMail();

  assert.equal(logins[0].secure, false);
});

test("the log names a certificate error", async (t) => {
  const { waitForFailure } = await sendThroughRelay(t, {});

  assert.match((await waitForFailure()).reason, /certificate/);
});

for (const [smtpUrl, expected] of [
  ["smtp://mail.town.example", true],
  ["smtp://127.0.0.1.town.example", true],
  ["smtp://mail.town.example?ignoreTLS=false", true],
  ["smtp://mail.town.example?ignoreTLS=true", false],
  ["smtp://localhost:25", false],
  ["smtp://[::1]:25", false],
]) {
  test(`${smtpUrl} ${expected ? "requires" : "does not require"} TLS`, () => {
    assert.equal(isTlsRequired(smtpUrl), expected);
  });
}
