import assert from "node:assert/strict";
import { after, describe, test } from "node:test";

import { DAY_MS, HOUR_MS } from "@townkeep/domain/timeSpans.js";
import moment from "moment-timezone";

import {
  createAdmin,
  createWorkOrder,
  logWork,
  registerAccount,
  TEST_PASSWORD,
} from "../../support/factories.js";
import { createTestClock } from "../../support/testClock.js";
import { startTestServer } from "../../support/testServer.js";

const NEW_PASSWORD = `${TEST_PASSWORD}-new`;
const ORGANIZATION = {
  name: "Second Town",
  currency: "eur",
  taxRatePct: 0,
  timeZone: "Europe/Berlin",
};

const clock = createTestClock();
const server = await startTestServer({ clock });
after(server.stop);

function signIn(email, password = TEST_PASSWORD) {
  return server.createClient().post("/auth/login", { email, password });
}

async function requestResetCode(email) {
  await server.createClient().post("/auth/forgot", { email });
  return (await server.mail.takeMail(email)).code;
}

function resetPassword(code) {
  return server
    .createClient()
    .post("/auth/reset", { code, password: NEW_PASSWORD });
}

describe("signing up and in", () => {
  test("a new account has no membership", async () => {
    const account = await registerAccount(server);
    await assert.rejects(account.get("/me"), {
      status: 403,
      code: "no_membership",
    });
  });

  test("an address is trimmed and compared without case", async () => {
    const { email, member } = await createAdmin(server);
    assert.equal(
      (await signIn(`  ${email.toUpperCase()} `)).member.id,
      member.id,
    );
  });

  test("an address can have only one account", async () => {
    const { email } = await registerAccount(server);
    await assert.rejects(registerAccount(server, { email }), {
      status: 409,
      code: "taken",
    });
  });

  test("a wrong password is refused", async () => {
    const { email } = await registerAccount(server);
    await assert.rejects(signIn(email, NEW_PASSWORD), {
      status: 401,
      code: "bad_credentials",
    });
  });

  test("signing out ends the session", async () => {
    const admin = await createAdmin(server);
    await admin.post("/auth/logout");
    await assert.rejects(admin.get("/me"), {
      status: 401,
      code: "unauthenticated",
    });
  });

  test("a session ends after 30 days without use", async () => {
    const admin = await createAdmin(server);
    clock.advance(31 * DAY_MS);
    await assert.rejects(admin.get("/me"), { code: "unauthenticated" });
  });

  test("use keeps a session alive past 30 days", async () => {
    const admin = await createAdmin(server);
    clock.advance(20 * DAY_MS);
    await admin.get("/me");
    clock.advance(20 * DAY_MS);
    assert.equal((await admin.get("/me")).member.id, admin.member.id);
  });

  test("the database holds no token, code or password in plain text", async () => {
    const { token, email } = await createAdmin(server);
    const code = await requestResetCode(email);
    const databaseBytes = server.context.db.serialize();
    assert.deepEqual(
      [token, code, TEST_PASSWORD].filter((secret) =>
        databaseBytes.includes(secret),
      ),
      [],
    );
  });
});

describe("passwords", () => {
  test("a mailed code sets a new password", async () => {
    const { email, member } = await createAdmin(server);
    await resetPassword(await requestResetCode(email));
    assert.equal((await signIn(email, NEW_PASSWORD)).member.id, member.id);
  });

  test("a reset ends every session", async () => {
    const admin = await createAdmin(server);
    await resetPassword(await requestResetCode(admin.email));
    await assert.rejects(admin.get("/me"), { code: "unauthenticated" });
  });

  test("a reset code works once", async () => {
    const code = await requestResetCode((await registerAccount(server)).email);
    await resetPassword(code);
    await assert.rejects(resetPassword(code), {
      status: 400,
      code: "bad_code",
    });
  });

  test("a reset code can be checked without using it up", async () => {
    const { email } = await registerAccount(server);
    const code = await requestResetCode(email);
    const previewCode = () =>
      server.createClient().post("/auth/reset/preview", { code });

    assert.deepEqual(await previewCode(), { email });
    await resetPassword(code);
    await assert.rejects(previewCode(), { code: "bad_code" });
  });

  test("a reset code expires after an hour", async () => {
    const code = await requestResetCode((await registerAccount(server)).email);
    clock.advance(HOUR_MS);
    await assert.rejects(resetPassword(code), { code: "bad_code" });
  });

  test("a new reset code cancels the old one", async () => {
    const { email } = await registerAccount(server);
    const oldCode = await requestResetCode(email);
    await requestResetCode(email);
    await assert.rejects(resetPassword(oldCode), { code: "bad_code" });
  });

  test("changing the password ends only the other sessions", async () => {
    const admin = await createAdmin(server);
    const otherSession = server.createClient((await signIn(admin.email)).token);
    await admin.post("/auth/password", {
      currentPassword: TEST_PASSWORD,
      password: NEW_PASSWORD,
    });

    const responses = await Promise.all(
      [admin, otherSession].map((client) => client.request("GET", "/me")),
    );
    assert.deepEqual(
      responses.map(({ status }) => status),
      [200, 401],
    );
  });

  test("changing the password needs the current one", async () => {
    const admin = await createAdmin(server);
    await assert.rejects(
      admin.post("/auth/password", {
        currentPassword: "wrong",
        password: NEW_PASSWORD,
      }),
      {
        fields: { currentPassword: "That is not your current password." },
      },
    );
  });
});

describe("organizations", () => {
  test("the creator becomes the administrator under the same token", async () => {
    const account = await registerAccount(server);
    await account.post("/organizations", ORGANIZATION);
    const { member, organization } = await account.get("/me");
    assert.deepEqual([member.role, organization.currency], ["admin", "EUR"]);
  });

  test("the profile has the offsets of the organization's time zone", async () => {
    const admin = await createAdmin(server, { timeZone: "Europe/Berlin" });
    const { organization } = await admin.get("/me");
    assert.deepEqual(moment.tz.unpack(organization.packedTimeZone), {
      ...moment.tz.zone("Europe/Berlin"),
    });
  });

  test("a member cannot create a second organization", async () => {
    const admin = await createAdmin(server);
    await assert.rejects(admin.post("/organizations", ORGANIZATION), {
      code: "already_member",
    });
  });

  test("the currency is locked once a cost is recorded", async () => {
    const admin = await createAdmin(server);
    const path = `/organizations/${admin.organization.id}`;
    await admin.patch(path, { currency: "CAD" });
    await logWork(admin, await createWorkOrder(admin));
    await assert.rejects(admin.patch(path, { currency: "USD" }), {
      code: "currency_locked",
    });
  });
});
