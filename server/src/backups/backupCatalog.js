/** A backup is a directory named `<UTC time>-<kind>`, where the kind is manual or nightly. */
import { existsSync } from "node:fs";
import { readdir } from "node:fs/promises";
import path from "node:path";

import moment from "moment-timezone";

/** Holds `{ createdAt, checksums }`, with a SHA-256 for each file by its relative path. */
export const MANIFEST_FILE_NAME = "manifest.json";

const TIME_FORMAT = "YYYY-MM-DD[T]HHmmss.SSS[Z]";
const NAME_PATTERN = /^(\d{4}-\d\d-\d\dT\d{6}\.\d{3}Z)-(manual|nightly)$/;

/** A timestamp without colons, which some file systems forbid. */
export function formatTimeForFileName(timestamp) {
  return moment.utc(timestamp).format(TIME_FORMAT);
}

/** The complete backups as `{ directory, kind, createdAt }`, newest first. */
export async function listBackups(backupsDirectory) {
  if (!existsSync(backupsDirectory)) return [];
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
