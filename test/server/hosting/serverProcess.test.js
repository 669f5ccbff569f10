import assert from "node:assert/strict";
import { once } from "node:events";
import { readdirSync, writeFileSync } from "node:fs";
import http from "node:http";
import net from "node:net";
import path from "node:path";
import { after, test } from "node:test";

import {
  createAdmin,
  createUniqueEmail,
  TEST_PASSWORD,
} from "../../support/factories.js";
import {
  runServerScript,
  startServerProcess,
} from "../../support/serverProcess.js";
import { createTemporaryDirectory } from "../../support/temporaryDirectory.js";
import { startTestServer } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";

const runningServer = await startTestServer();
after(runningServer.stop);

function runResetLink(email) {
  return runServerScript("commands/resetLink.js", {
    args: [email],
    environment: {
      DATA_DIR: runningServer.dataDirectory,
      PUBLIC_URL: "https://works.town.example",
    },
  });
}

test(".env is read, and the environment takes precedence over it", async () => {
  const cwd = createTemporaryDirectory();
  writeFileSync(path.join(cwd, ".env"), "PORT=invalid\nSIGN_UP=invalid\n");

  const { exitCode, stderr } = await runServerScript("index.js", {
    cwd,
    environment: { PORT: "0" },
  });

  assert.equal(exitCode, 1);
  assert.equal(
    stderr,
    "Invalid setting: SIGN_UP must be one of: invite-only, open\n",
  );
});

test("a taken port is reported in one line, before anything is written", async () => {
  const { port } = new URL(runningServer.url);
  const cwd = createTemporaryDirectory();

  const { exitCode, stderr } = await runServerScript("index.js", {
    cwd,
    environment: { PORT: port },
  });

  assert.equal(exitCode, 1);
  assert.match(stderr, new RegExp(`^Port ${port} is in use\\..*\n$`));
  assert.deepEqual(readdirSync(cwd), []);
});

test("a second server on the same DATA_DIR is refused", async () => {
  const { exitCode, stderr } = await runServerScript("index.js", {
    environment: { DATA_DIR: runningServer.dataDirectory },
  });

  assert.equal(exitCode, 1);
  assert.match(stderr, /^DATA_DIR .* is in use by another Townkeep process/);
});

test("SIGTERM closes an unused connection and finishes an open request", async (t) => {
  const server = await startServerProcess();
  t.after(() => server.stop("SIGKILL"));
  const unusedSocket = net.connect(new URL(server.url).port, "127.0.0.1");
  await once(unusedSocket, "connect");
  const request = http.request(`${server.url}/auth/register`, {
    method: "POST",
    headers: { "content-type": "application/json", expect: "100-continue" },
  });
  await once(request, "continue");

  const exit = server.stop("SIGTERM");
  await waitUntil(() => unusedSocket.closed);
  request.end(
    JSON.stringify({
      name: "Ruth",
      email: createUniqueEmail(),
      password: TEST_PASSWORD,
    }),
  );

  const [response] = await once(request, "response");
  assert.equal(response.statusCode, 201);
  assert.equal((await exit).exitCode, 0);
});

test("reset-link prints a link that resets the password on a running server", async () => {
  const { email } = await createAdmin(runningServer);
  const password = "a new long password";

  const { stdout } = await runResetLink(email.toUpperCase());

  const [, code] = stdout.match(
    /https:\/\/works\.town\.example\/app\/reset\?code=(\w+)/,
  );
  const client = runningServer.createClient();
  await client.post("/auth/reset", { code, password });
  const { member } = await client.post("/auth/login", { email, password });
  assert.equal(member.role, "admin");
});

test("reset-link fails for an address that has no account", async () => {
  const { exitCode, stderr } = await runResetLink("nobody@town.example");

  assert.equal(exitCode, 1);
  assert.equal(stderr, "No account has the e-mail nobody@town.example.\n");
});
