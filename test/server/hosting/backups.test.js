import assert from "node:assert/strict";
import {
  cpSync,
  readdirSync,
  readFileSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from "node:fs";
import path from "node:path";
import { after, before, test } from "node:test";

import { listPhotoPaths } from "@townkeep/server/src/adapters/diskMediaStore.js";
import { restoreBackup } from "@townkeep/server/src/backups/restoreBackup.js";

import {
  createAdmin,
  createWorkOrder,
  getWorkOrder,
} from "../../support/factories.js";
import { runServerScript } from "../../support/serverProcess.js";
import { signIn } from "../../support/signIn.js";
import { createTemporaryDirectory } from "../../support/temporaryDirectory.js";
import { startTestServer } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";
import { startWriteLoad } from "../../support/writeLoad.js";

let server, admin, workOrder, backupDirectory, entriesBeforeBackup, writeErrors;

function runCommand(name, dataDirectory, ...args) {
  return runServerScript(`commands/${name}.js`, {
    args,
    environment: { DATA_DIR: dataDirectory },
  });
}

function createOccupiedDataDirectory() {
  const dataDirectory = createTemporaryDirectory();
  writeFileSync(path.join(dataDirectory, "townkeep.sqlite"), "current data");
  writeFileSync(path.join(dataDirectory, "townkeep.sqlite-wal"), "current log");
  return dataDirectory;
}

const readText = (...segments) => readFileSync(path.join(...segments), "utf8");
const getFirstPhotoPath = (directory) =>
  path.join(
    directory,
    "photos",
    listPhotoPaths(entriesBeforeBackup[0].photoKeys[0])[0],
  );

before(async () => {
  server = await startTestServer();
  admin = await createAdmin(server);
  workOrder = await createWorkOrder(admin);
  const load = startWriteLoad(admin, workOrder);
  await waitUntil(() => load.entries.length >= 5);
  entriesBeforeBackup = [...load.entries];
  const { stdout } = await runCommand("backup", server.dataDirectory);
  writeErrors = await load.stop();
  [, backupDirectory] = stdout.match(/^Backup written to (.+)/);
});
after(() => server.stop());

test("no write fails during a backup", () => {
  assert.deepEqual(writeErrors, []);
});

test("a backup taken under load restores to the same records and photos", async (t) => {
  const dataDirectory = createTemporaryDirectory();

  await runCommand("restore", dataDirectory, backupDirectory);

  const restoredServer = await startTestServer({
    environment: { DATA_DIR: dataDirectory },
  });
  t.after(restoredServer.stop);
  const restoredAdmin = await signIn(restoredServer, admin);
  const { logEntries, costTotal } = await getWorkOrder(
    restoredAdmin,
    workOrder,
  );
  const original = await getWorkOrder(admin, workOrder);
  assert.ok(logEntries.length >= entriesBeforeBackup.length);
  assert.deepEqual(logEntries, original.logEntries.slice(0, logEntries.length));
  assert.equal(costTotal, logEntries.length * 100);
  for (const key of logEntries.flatMap(({ photoKeys }) => photoKeys)) {
    for (const url of [`/media/${key}`, `/media/${key}?size=thumb`])
      assert.deepEqual(await restoredAdmin.get(url), await admin.get(url));
  }
});

test("restore --check verifies a backup and writes nothing", async () => {
  const dataDirectory = createTemporaryDirectory();

  const { stdout } = await runCommand(
    "restore",
    dataDirectory,
    backupDirectory,
    "--check",
  );

  assert.match(stdout, /is intact/);
  assert.deepEqual(readdirSync(dataDirectory), []);
});

test("restore leaves existing data alone without --replace", async () => {
  const dataDirectory = createOccupiedDataDirectory();

  const { exitCode, stderr } = await runCommand(
    "restore",
    dataDirectory,
    backupDirectory,
  );

  assert.equal(exitCode, 1);
  assert.match(stderr, /already holds data\. Add --replace/);
  assert.equal(readText(dataDirectory, "townkeep.sqlite"), "current data");
});

test("restore --replace moves the existing database and its log aside", async () => {
  const dataDirectory = createOccupiedDataDirectory();

  const { stdout } = await runCommand(
    "restore",
    dataDirectory,
    backupDirectory,
    "--replace",
  );

  const [, replacedDirectory] = stdout.match(/previous data is in (.+)/);
  assert.equal(readText(replacedDirectory, "townkeep.sqlite"), "current data");
  assert.equal(
    readText(replacedDirectory, "townkeep.sqlite-wal"),
    "current log",
  );
  assert.match(readText(dataDirectory, "townkeep.sqlite"), /^SQLite format 3/);
});

test("restore refuses a directory that a server is using", async () => {
  const { exitCode, stderr } = await runCommand(
    "restore",
    server.dataDirectory,
    backupDirectory,
    "--replace",
  );

  assert.equal(exitCode, 1);
  assert.match(stderr, /in use by another Townkeep process/);
});

for (const [fault, damageBackup, expectedMessage] of [
  [
    "a truncated database",
    (directory) => truncateSync(path.join(directory, "townkeep.sqlite"), 8192),
    /townkeep\.sqlite is damaged/,
  ],
  [
    "a truncated photo",
    (directory) => truncateSync(getFirstPhotoPath(directory), 10),
    /\.jpg is damaged/,
  ],
  [
    "a missing photo",
    (directory) => rmSync(getFirstPhotoPath(directory)),
    /\.jpg is missing/,
  ],
  [
    "no manifest",
    (directory) => rmSync(path.join(directory, "manifest.json")),
    /is not a complete backup/,
  ],
]) {
  test(`a backup with ${fault} replaces nothing`, async () => {
    const damagedDirectory = createTemporaryDirectory();
    cpSync(backupDirectory, damagedDirectory, { recursive: true });
    damageBackup(damagedDirectory);
    const dataDirectory = createOccupiedDataDirectory();

    const restoration = restoreBackup({
      backupDirectory: damagedDirectory,
      dataDirectory,
      canReplace: true,
      now: new Date().toISOString(),
    });

    await assert.rejects(restoration, expectedMessage);
    assert.equal(readText(dataDirectory, "townkeep.sqlite"), "current data");
  });
}

test("backup fails when DATA_DIR holds no database", async () => {
  const { exitCode, stderr } = await runCommand(
    "backup",
    createTemporaryDirectory(),
  );

  assert.equal(exitCode, 1);
  assert.match(stderr, /holds no database/);
});
