import { readdir, rename, rm } from "node:fs/promises";
import path from "node:path";

import { addMilliseconds } from "@townkeep/domain/timeSpans.js";
import partition from "lodash/partition.js";
import moment from "moment-timezone";

import {
  getBackupDirectory,
  listBackupsOfDatabase,
  readDatabaseId,
} from "../backups/backupCatalog.js";
import { createBackup } from "../backups/createBackup.js";
import { findDatabaseId } from "../queries/databaseIdentity.js";

const SNAPSHOT_TASK_URL = new URL(
  "../tasks/snapshotDatabase.js",
  import.meta.url,
);

/** The latest occurrence of `backupTime`, in the server's time zone, that is not after `now`. */
function getLastScheduledTime(now, backupTime) {
  const [hour, minute] = backupTime.split(":").map(Number);
  const getTimeOn = (day) => day.startOf("day").set({ hour, minute });
  const timeToday = getTimeOn(moment(now));
  return timeToday.isAfter(now)
    ? getTimeOn(moment(now).subtract(1, "day"))
    : timeToday;
}

async function listNightlyBackups({ backupsDirectory }, databaseId) {
  const backups = await listBackupsOfDatabase(backupsDirectory, databaseId);
  return backups.filter(({ kind }) => kind === "nightly");
}

/** Renames backups from a clock that was ahead to just before `now`, so that they expire in turn. */
async function redateFutureBackups({ log, settings }, futureBackups, now) {
  for (const [index, { directory, kind }] of futureBackups.entries()) {
    const newDirectory = getBackupDirectory(settings.backupsDirectory, {
      kind,
      createdAt: addMilliseconds(now, -1 - index),
    });
    await rename(directory, newDirectory);
    log.warn(
      { directory, newDirectory },
      "Renamed a backup that a wrong clock dated in the future",
    );
  }
}

async function deleteOldNightlyBackups(settings, databaseId) {
  const backups = await listNightlyBackups(settings, databaseId);
  for (const { directory } of backups.slice(settings.backupRetentionCount))
    await rm(directory, { recursive: true });
}

async function deleteInterruptedBackups({ backupsDirectory }, databaseId) {
  for (const name of await readdir(backupsDirectory)) {
    if (!name.endsWith("Z-nightly.partial")) continue;
    const directory = path.join(backupsDirectory, name);
    const ownerId = await readDatabaseId(directory);
    if (!ownerId || ownerId === databaseId)
      await rm(directory, { recursive: true });
  }
}

/** Backs up unless there is a nightly backup since the last BACKUP_TIME, so a missed night is caught up. */
export async function runNightlyBackup(context, abortSignal) {
  const { db, clock, log, settings, taskRunner } = context;
  if (!settings.backupTime) return;
  const now = clock.now();
  const scheduledTime = getLastScheduledTime(now, settings.backupTime);
  const databaseId = findDatabaseId(db);
  const [futureBackups, [latestBackup]] = partition(
    await listNightlyBackups(settings, databaseId),
    ({ createdAt }) => createdAt > now,
  );
  const isDue =
    !latestBackup ||
    scheduledTime.isAfter(latestBackup.createdAt) ||
    futureBackups.length > 0;
  if (!isDue) return;

  const { directory, missingPaths } = await createBackup(settings, {
    kind: "nightly",
    createdAt: now,
    databaseId,
    takeSnapshot: (input) => taskRunner.runTask(SNAPSHOT_TASK_URL, input),
    abortSignal,
  });
  log.info({ directory }, "Nightly backup written");
  if (missingPaths.length > 0)
    log.error({ missingPaths }, "Photo files are missing from DATA_DIR");
  await redateFutureBackups(context, futureBackups, now);
  await deleteOldNightlyBackups(settings, databaseId);
  await deleteInterruptedBackups(settings, databaseId);
}
