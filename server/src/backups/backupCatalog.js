/** A backup is a directory named `<UTC time>-<kind>`, where the kind is manual or nightly. */
import { existsSync, statSync } from "node:fs";
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";

import moment from "moment-timezone";

/** Holds `{ createdAt, checksums }`, with a SHA-256 for each file by its relative path. */
export const MANIFEST_FILE_NAME = "manifest.json";

// Apart from the manifest, which grows with the photos and is too large to read every minute.
export const DATABASE_ID_FILE_NAME = "database-id";

const TIME_FORMAT = "YYYY-MM-DD[T]HHmmss.SSS[Z]";
const NAME_PATTERN = /^(\d{4}-\d\d-\d\dT\d{6}\.\d{3}Z)-(manual|nightly)$/;

/** A timestamp without colons, which some file systems forbid. */
export function formatTimeForFileName(timestamp) {
  return moment.utc(timestamp).format(TIME_FORMAT);
}

export function getBackupDirectory(backupsDirectory, { createdAt, kind }) {
  return path.join(
    backupsDirectory,
    `${formatTimeForFileName(createdAt)}-${kind}`,
  );
}

/** Resolves to the id of the database that was backed up, or undefined when none is recorded. */
export async function readDatabaseId(backupDirectory) {
  const filePath = path.join(backupDirectory, DATABASE_ID_FILE_NAME);
  return existsSync(filePath) ? readFile(filePath, "utf8") : undefined;
}

/** The complete backups as `{ directory, kind, createdAt }`, newest first. */
export async function listBackups(backupsDirectory) {
  if (
    !existsSync(backupsDirectory) ||
    !statSync(backupsDirectory).isDirectory()
  )
    return [];
  return (await readdir(backupsDirectory))
    .sort()
    .reverse()
    .map((name) => name.match(NAME_PATTERN))
    .filter(Boolean)
    .map(([name, time, kind]) => ({
      directory: path.join(backupsDirectory, name),
      kind,
      createdAt: moment.utc(time, TIME_FORMAT).toISOString(),
    }));
}

/** Like listBackups, for one database. */
export async function listBackupsOfDatabase(backupsDirectory, databaseId) {
  const backups = [];
  for (const backup of await listBackups(backupsDirectory)) {
    if ((await readDatabaseId(backup.directory)) === databaseId)
      backups.push(backup);
  }
  return backups;
}
