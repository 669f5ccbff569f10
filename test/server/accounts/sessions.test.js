import assert from "node:assert/strict";
import { after, describe, test } from "node:test";

import { DAY_MS } from "@townkeep/domain/timeSpans.js";
import times from "lodash/times.js";

import {
  createStaffClient,
  createTown,
  createUniqueEmail,
  registerAccount,
  TEST_PASSWORD,
} from "../../support/factories.js";
import { createTestClock } from "../../support/testClock.js";
import { startTestServer } from "../../support/testServer.js";

const clock = createTestClock();
const server = await startTestServer({
  clock,
  environment: { TRUST_PROXY: undefined },
});
after(server.stop);
const { admin, supervisor } = await createTown(server);

const getPath = ({ member }) => `/members/${member.id}`;

function signIn(email, client = server.createClient()) {
  return client.post("/auth/login", { email, password: TEST_PASSWORD });
}

async function resetPassword(email) {
  const client = server.createClient();
  await client.post("/auth/forgot", { email });
  const { code } = await server.mail.takeMail(email);
  await client.post("/auth/reset", { code, password: TEST_PASSWORD });
}

describe("ending sessions", () => {
  test("reactivation does not revive a session", async () => {
    const worker = await createStaffClient(server, admin);
    await admin.patch(getPath(worker), { active: false });
    await admin.patch(getPath(worker), { active: true });

    await assert.rejects(worker.get("/me"), { code: "unauthenticated" });
  });

  test("signing out everywhere ends the member's other sessions too", async () => {
    const worker = await createStaffClient(server, admin);
    const lostPhone = server.createClient((await signIn(worker.email)).token);

    await worker.post(`${getPath(worker)}/sign-out`);

    await assert.rejects(lostPhone.get("/me"), { code: "unauthenticated" });
  });

  test("a worker whom a supervisor signed out can sign in again", async () => {
    const worker = await createStaffClient(server, admin);
    await supervisor.post(`${getPath(worker)}/sign-out`);
    await assert.rejects(worker.get("/me"), { code: "unauthenticated" });

    const { token } = await signIn(worker.email);

    await assert.doesNotReject(server.createClient(token).get("/me"));
  });

  test("a supervisor cannot sign out an administrator", () =>
    assert.rejects(supervisor.post(`${getPath(admin)}/sign-out`), {
      code: "forbidden",
    }));
});

describe("the sign-in lockout", () => {
  function failSignIn(client, email) {
    return client.request("POST", "/auth/login", { email, password: "wrong" });
  }

  /** Resolves to the attempts that are left after one wrong password for each header value. */
  async function countRemainingAttempts({ url }, forwardedValues) {
    const body = JSON.stringify({
      email: createUniqueEmail(),
      password: "wrong",
    });
    let response;
    for (const value of forwardedValues) {
      const headers = {
        "content-type": "application/json",
        "x-forwarded-for": value,
      };
      response = await fetch(`${url}/auth/login`, {
        method: "POST",
        headers,
        body,
      });
    }
    return Number(response.headers.get("ratelimit-remaining"));
  }

  test("a password reset lifts the account's limit", async () => {
    const account = await registerAccount(server);
    await Promise.all(times(10, () => failSignIn(account, account.email)));
    await assert.rejects(signIn(account.email, account), { status: 429 });

    await resetPassword(account.email);

    await assert.doesNotReject(signIn(account.email, account));
  });

  test("a password reset lifts the address's limit for that account only", async () => {
    const account = await registerAccount(server);
    await Promise.all(
      times(100, () => failSignIn(account, createUniqueEmail())),
    );

    await resetPassword(account.email);

    await assert.doesNotReject(signIn(account.email, account));
    await assert.rejects(signIn(admin.email, account), { status: 429 });
  });

  test("by default, clients behind a proxy on loopback are counted apart", async () => {
    assert.equal(
      await countRemainingAttempts(server, ["192.0.2.1", "192.0.2.2"]),
      9,
    );
  });

  for (const address of ["192.0.2.3", "[2001:db8::1]"]) {
    test(`the ports of ${address} are counted together`, async () => {
      assert.equal(
        await countRemainingAttempts(server, [
          `${address}:50001`,
          `${address}:50002`,
        ]),
        8,
      );
    });
  }

  test("TRUST_PROXY=true ignores addresses that the client added", async (t) => {
    const trustingServer = await startTestServer({
      environment: { TRUST_PROXY: "true" },
    });
    t.after(trustingServer.stop);

    assert.equal(
      await countRemainingAttempts(trustingServer, [
        "192.0.2.5, 192.0.2.4",
        "192.0.2.6, 192.0.2.4",
      ]),
      8,
    );
  });
});

describe("changing one's own address", () => {
  async function requestChange(email = createUniqueEmail()) {
    const worker = await createStaffClient(server, admin);
    await worker.post("/auth/email", { email, currentPassword: TEST_PASSWORD });
    const { code } = await server.mail.takeMail(email);
    const confirmChange = () =>
      server.createClient().post("/auth/email/confirm", { code });
    return { worker, email, confirmChange };
  }

  test("needs the password", () =>
    assert.rejects(
      supervisor.post("/auth/email", {
        email: createUniqueEmail(),
        currentPassword: "wrong",
      }),
      { fields: { currentPassword: "That is not your current password." } },
    ));

  test("cannot be done by editing the staff record", () =>
    assert.rejects(
      admin.patch(getPath(admin), { email: createUniqueEmail() }),
      { code: "forbidden" },
    ));

  test("changes nothing until it is confirmed", async () => {
    const { worker } = await requestChange();

    assert.equal((await signIn(worker.email)).member.email, worker.email);
  });

  test("moves the login and the staff record once confirmed", async () => {
    const { worker, email, confirmChange } = await requestChange();
    await confirmChange();

    assert.equal((await signIn(email)).member.email, email);
    await assert.rejects(signIn(worker.email), { code: "bad_credentials" });
  });

  test("tells the former address", async () => {
    const { worker, email, confirmChange } = await requestChange();
    await confirmChange();

    assert.ok((await server.mail.takeMail(worker.email)).text.includes(email));
  });

  test("cannot take another account's address", async () => {
    const { email } = await registerAccount(server);
    const { confirmChange } = await requestChange(email);

    await assert.rejects(confirmChange(), { code: "taken" });
  });

  test("is cancelled by a password reset", async () => {
    const { worker, confirmChange } = await requestChange();
    await resetPassword(worker.email);

    await assert.rejects(confirmChange(), { code: "bad_code" });
  });

  test("expires after a day", async () => {
    const { confirmChange } = await requestChange();
    clock.advance(DAY_MS);

    await assert.rejects(confirmChange(), { code: "bad_code" });
  });
});
