import { readdir, rm } from "node:fs/promises";
import path from "node:path";

import moment from "moment-timezone";

import { listBackups } from "../backups/backupCatalog.js";
import { createBackup } from "../backups/createBackup.js";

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

async function listNightlyBackups({ backupsDirectory }) {
  const backups = await listBackups(backupsDirectory);
  return backups.filter(({ kind }) => kind === "nightly");
}

async function deleteOldNightlyBackups(settings) {
  const { backupsDirectory, backupRetentionCount } = settings;
  const expiredDirectories = (await listNightlyBackups(settings))
    .slice(backupRetentionCount)
    .map(({ directory }) => directory);
  const interruptedDirectories = (await readdir(backupsDirectory))
    .filter((name) => name.endsWith("Z-nightly.partial"))
    .map((name) => path.join(backupsDirectory, name));
  for (const directory of [...expiredDirectories, ...interruptedDirectories])
    await rm(directory, { recursive: true });
}

/** Backs up unless there is a nightly backup since the last BACKUP_TIME, so a missed night is caught up. */
export async function runNightlyBackup(context, abortSignal) {
  const { clock, log, settings, taskRunner } = context;
  if (!settings.backupTime) return;
  const now = clock.now();
  const scheduledTime = getLastScheduledTime(now, settings.backupTime);
  const [latestBackup] = await listNightlyBackups(settings);
  if (latestBackup && !scheduledTime.isAfter(latestBackup.createdAt)) return;

  const { directory, missingPaths } = await createBackup(settings, {
    kind: "nightly",
    createdAt: now,
    takeSnapshot: (input) => taskRunner.runTask(SNAPSHOT_TASK_URL, input),
    abortSignal,
  });
  log.info({ directory }, "Nightly backup written");
  if (missingPaths.length > 0)
    log.error({ missingPaths }, "Photo files are missing from DATA_DIR");
  await deleteOldNightlyBackups(settings);
}
