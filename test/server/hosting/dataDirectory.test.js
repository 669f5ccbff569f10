import assert from "node:assert/strict";
import { chmodSync, mkdirSync, readdirSync, statSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { createAdmin, uploadPhoto } from "../../support/factories.js";
import {
  runServerScript,
  startServerProcess,
} from "../../support/serverProcess.js";
import { createTemporaryDirectory } from "../../support/temporaryDirectory.js";
import { startTestServer } from "../../support/testServer.js";

const isPrivate = (...segments) =>
  (statSync(path.join(...segments)).mode & 0o077) === 0;

test("with backups but no database, the server says what to do and creates nothing", async () => {
  const cwd = createTemporaryDirectory();
  mkdirSync(path.join(cwd, "backups/2026-01-10T073000.000Z-nightly"), {
    recursive: true,
  });

  const { exitCode, stderr } = await runServerScript("index.js", { cwd });

  assert.equal(exitCode, 1);
  assert.match(stderr, /holds no database.*npm run restore -- \S+Z-nightly/s);
  assert.deepEqual(readdirSync(cwd), ["backups"]);
});

test("no other user can read anything in a DATA_DIR that was made beforehand", async (t) => {
  const dataDirectory = createTemporaryDirectory();
  chmodSync(dataDirectory, 0o755);
  const server = await startServerProcess({
    environment: { DATA_DIR: dataDirectory },
  });
  t.after(() => server.stop());

  await uploadPhoto(await createAdmin(server));

  const names = readdirSync(dataDirectory);
  assert.ok(names.includes("photos"));
  assert.deepEqual(
    names.filter((name) => !isPrivate(dataDirectory, name)),
    [],
  );
});

test("a database that other users could read becomes private at start", async () => {
  const environment = { DATA_DIR: createTemporaryDirectory() };
  const databasePath = path.join(environment.DATA_DIR, "townkeep.sqlite");
  await (await startTestServer({ environment })).stop();
  chmodSync(databasePath, 0o644);

  await (await startTestServer({ environment })).stop();

  assert.ok(isPrivate(databasePath));
});
