import assert from "node:assert/strict";
import { test } from "node:test";

import { issueSetupLink } from "@townkeep/server/src/operations/accounts/accounts.js";

import { createUniqueEmail, TEST_PASSWORD } from "../../support/factories.js";
import { startServerProcess } from "../../support/serverProcess.js";
import { startTestServer } from "../../support/testServer.js";

const FORWARDED = { "x-forwarded-for": "127.3.0.1" };
const ORGANIZATION = {
  name: "Testbury",
  currency: "USD",
  taxRatePct: 0,
  timeZone: "UTC",
};

async function startEmptyServer(testContext, settings) {
  const server = await startTestServer({
    environment: { SIGN_UP: undefined, TRUST_PROXY: undefined },
  });
  testContext.after(server.stop);
  Object.assign(server.context.settings, settings);
  return server;
}

async function register(server, { code, headers } = {}) {
  const response = await fetch(`${server.url}/auth/register`, {
    method: "POST",
    headers: { "content-type": "application/json", ...headers },
    body: JSON.stringify({
      name: "Ruth",
      email: createUniqueEmail(),
      password: TEST_PASSWORD,
      code,
    }),
  });
  return { status: response.status, ...(await response.json()) };
}

test("on one computer, the first account needs no link", async (t) => {
  assert.equal((await register(await startEmptyServer(t))).status, 201);
});

for (const [cause, { settings, headers }] of Object.entries({
  "HOST is not loopback": { settings: { host: "0.0.0.0" } },
  "PUBLIC_URL is not loopback": {
    settings: { publicUrl: "https://works.town.example" },
  },
  "a proxy added X-Forwarded-For": { headers: FORWARDED },
  "a proxy added Forwarded": { headers: { forwarded: "for=127.3.0.1" } },
})) {
  test(`the first account needs the link when ${cause}`, async (t) => {
    const server = await startEmptyServer(t, settings);

    assert.equal((await register(server, { headers })).status, 403);
  });
}

test("the printed link creates one account", async (t) => {
  const server = await startServerProcess({ environment: { SIGN_UP: "" } });
  t.after(() => server.stop());
  const [, code] = server.output.stdout.match(
    /\/app\/create-account\?code=(\w+)/,
  );

  const first = await register(server, { code, headers: FORWARDED });
  const second = await register(server, { code, headers: FORWARDED });

  assert.deepEqual([first.status, second.status], [201, 403]);
});

test("a new link cancels the previous one", async (t) => {
  const server = await startEmptyServer(t);
  const code = new URL(issueSetupLink(server.context)).searchParams.get("code");
  issueSetupLink(server.context);

  assert.equal(
    (await register(server, { code, headers: FORWARDED })).status,
    403,
  );
});

test("the app is told that the link is needed", async (t) => {
  const server = await startEmptyServer(t);

  assert.deepEqual(await server.createClient().get("/config"), {
    signUpOpen: true,
    hasOrganization: false,
    setupCodeRequired: true,
  });
});

test("sign-up closes once an organization exists", async (t) => {
  const server = await startEmptyServer(t);
  const earlyAccount = server.createClient((await register(server)).token);
  const founder = server.createClient((await register(server)).token);
  await founder.post("/organizations", ORGANIZATION);

  assert.equal((await register(server)).status, 403);
  await assert.rejects(earlyAccount.post("/organizations", ORGANIZATION), {
    status: 403,
  });
});
