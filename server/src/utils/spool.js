/** Uploads and exports pass through files in `context.spoolDirectory`, so that memory stays bounded. */
import { mkdirSync, rmSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import path from "node:path";

const SPOOL_DIRECTORY_NAME = "townkeep.spool";

/**
 * Removes what a killed process left, and returns the directory. It is inside `dataDirectory`,
 * because the system's temporary directory is often held in memory.
 */
export function resetSpoolDirectory(dataDirectory) {
  const spoolDirectory = path.join(dataDirectory, SPOOL_DIRECTORY_NAME);
  rmSync(spoolDirectory, { recursive: true, force: true });
  mkdirSync(spoolDirectory, { mode: 0o700 });
  return spoolDirectory;
}

/** Awaits `callback(directory)` with a new directory, which is deleted afterwards. */
export async function withTemporaryDirectory({ spoolDirectory }, callback) {
  const directory = await mkdtemp(path.join(spoolDirectory, "export-"));
  try {
    return await callback(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
