import assert from "node:assert/strict";
import {
  existsSync,
  mkdirSync,
  readdirSync,
  statSync,
  truncateSync,
  writeFileSync,
} from "node:fs";
import path from "node:path";
import { after, test } from "node:test";

import { listPhotoPaths } from "@townkeep/server/src/adapters/diskMediaStore.js";
import { listBackups } from "@townkeep/server/src/backups/backupCatalog.js";
import { verifyBackup } from "@townkeep/server/src/backups/verifyBackup.js";
import { runNightlyBackup } from "@townkeep/server/src/jobs/runNightlyBackup.js";

import { createAdmin, uploadPhoto } from "../../support/factories.js";
import { createLogRecorder } from "../../support/logRecorder.js";
import { createTemporaryDirectory } from "../../support/temporaryDirectory.js";
import { startTestServer } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";

// BACKUP_TIME, like the times without an offset below, is in the process's time zone.
const { timeZone: initialTimeZone } = Intl.DateTimeFormat().resolvedOptions();
process.env.TZ = "America/New_York";
after(() => {
  process.env.TZ = initialTimeZone;
});

const server = await startTestServer();
after(server.stop);
const admin = await createAdmin(server);
const [photoPath] = listPhotoPaths(await uploadPhoto(admin));

const getPhotoPath = ({ directory }) =>
  path.join(directory, "photos", photoPath);

/** The job at 02:30 with a retention of 3. `runAt` runs it at each time, and lists the backups. */
function createJob({ abortSignal } = {}) {
  const backupsDirectory = createTemporaryDirectory();
  const { log, entries: logEntries } = createLogRecorder();
  const settings = {
    ...server.context.settings,
    backupsDirectory,
    backupTime: "02:30",
    backupRetentionCount: 3,
  };

  async function runAt(...localTimes) {
    for (const localTime of localTimes) {
      const clock = { now: () => new Date(localTime).toISOString() };
      await runNightlyBackup(
        { ...server.context, settings, clock, log },
        abortSignal,
      );
    }
    return listBackups(backupsDirectory);
  }

  return { backupsDirectory, logEntries, runAt };
}

test("by default, a server with no backup yet writes one at start", async (t) => {
  const backupsDirectory = createTemporaryDirectory();
  const { stop } = await startTestServer({
    environment: { BACKUP_DIR: backupsDirectory, BACKUP_TIME: undefined },
  });
  t.after(stop);

  const { directory } = await waitUntil(
    async () => (await listBackups(backupsDirectory))[0],
  );

  await assert.doesNotReject(verifyBackup(directory));
});

test("one backup is written each night, at BACKUP_TIME", async () => {
  const backups = await createJob().runAt(
    "2026-01-10T02:30",
    "2026-01-10T02:31",
    "2026-01-11T02:29",
    "2026-01-11T02:30",
  );

  assert.deepEqual(
    backups.map(({ createdAt }) => createdAt),
    ["2026-01-11T07:30:00.000Z", "2026-01-10T07:30:00.000Z"],
  );
});

test("the night on which the clocks skip BACKUP_TIME has one backup", async () => {
  const backups = await createJob().runAt(
    "2026-03-07T02:30",
    "2026-03-08T03:30",
    "2026-03-09T02:29",
  );

  assert.equal(backups.length, 2);
});

test("retention deletes old and interrupted nightly backups, and nothing else", async () => {
  const { backupsDirectory, runAt } = createJob();
  for (const name of [
    "2025-01-01T000000.000Z-manual",
    "2025-01-02T000000.000Z-nightly.partial",
    "unrelated",
  ])
    mkdirSync(path.join(backupsDirectory, name));

  await runAt(...[10, 11, 12, 13].map((day) => `2026-01-${day}T02:30`));

  assert.deepEqual(readdirSync(backupsDirectory).sort(), [
    "2025-01-01T000000.000Z-manual",
    "2026-01-11T073000.000Z-nightly",
    "2026-01-12T073000.000Z-nightly",
    "2026-01-13T073000.000Z-nightly",
    "unrelated",
  ]);
});

test("retention never deletes another database's backups", async () => {
  const { runAt } = createJob();
  const [foreignBackup] = await runAt("2026-01-09T02:30");
  writeFileSync(path.join(foreignBackup.directory, "database-id"), "another");

  const backups = await runAt(
    ...[10, 11, 12, 13].map((day) => `2026-01-${day}T02:30`),
  );

  assert.equal(backups.length, 4);
  assert.deepEqual(backups.at(-1), foreignBackup);
});

test("a backup dated in the future neither stops nor outlives later backups", async () => {
  const { runAt } = createJob();
  await runAt("2026-01-17T02:30");

  const backups = await runAt(
    ...[10, 11, 12].map((day) => `2026-01-${day}T02:30`),
  );

  assert.deepEqual(
    backups.map(({ createdAt }) => createdAt),
    [12, 11, 10].map((day) => `2026-01-${day}T07:30:00.000Z`),
  );
});

test("consecutive backups share a photo through a hard link", async () => {
  const [latest] = await createJob().runAt(
    "2026-01-10T02:30",
    "2026-01-11T02:30",
  );

  assert.equal(statSync(getPhotoPath(latest)).nlink, 2);
});

test("a photo that is damaged in one backup is intact in the next", async () => {
  const { runAt } = createJob();
  const [first] = await runAt("2026-01-10T02:30");
  truncateSync(getPhotoPath(first), 10);

  const [second] = await runAt("2026-01-11T02:30");

  await assert.doesNotReject(verifyBackup(second.directory));
});

test("an aborted backup leaves nothing behind", async () => {
  const { backupsDirectory, runAt } = createJob({
    abortSignal: AbortSignal.abort(),
  });

  await assert.rejects(runAt("2026-01-10T02:30"), { name: "AbortError" });

  assert.deepEqual(readdirSync(backupsDirectory), []);
});

test("a photo that is missing from DATA_DIR is logged, and the rest is backed up", async () => {
  const missingKey = await uploadPhoto(admin);
  await server.context.mediaStore.deletePhoto(missingKey);
  const { logEntries, runAt } = createJob();

  const [backup] = await runAt("2026-01-10T02:30");

  assert.ok(existsSync(getPhotoPath(backup)));
  assert.ok(logEntries.at(-1).missingPaths[0].includes(missingKey));
});
