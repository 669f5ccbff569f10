/** The layout of DATA_DIR, which a backup shares, and the lock that gives it one owner. */
import { chmodSync, mkdirSync, readdirSync, statSync } from "node:fs";
import path from "node:path";

import Database from "better-sqlite3";

import { openDatabase } from "./db/openDatabase.js";
import { OperatorError } from "./utils/OperatorError.js";

export const DATABASE_FILE_NAME = "townkeep.sqlite";
export const PHOTOS_DIRECTORY_NAME = "photos";
const LOCK_FILE_NAME = "townkeep.lock";
const LOCK_TIMEOUT_MS = 2000;
const PRIVATE_ENTRY_NAME = /^(townkeep\.sqlite|photos$|replaced-)/;

/**
 * Creates and locks `dataDirectory`, and returns the function that unlocks it. The lock is
 * SQLite's file lock, which the operating system releases when the process dies.
 */
export function lockDataDirectory(dataDirectory) {
  try {
    mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
    const lock = new Database(path.join(dataDirectory, LOCK_FILE_NAME), {
      timeout: LOCK_TIMEOUT_MS,
    });
    lock.exec("PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE");
    return () => lock.close();
  } catch (cause) {
    throw new OperatorError(
      cause.code === "SQLITE_BUSY"
        ? `DATA_DIR ${dataDirectory} is in use by another Townkeep process. Stop that process first.`
        : `DATA_DIR ${dataDirectory} is not writable: ${cause.message}`,
      { cause },
    );
  }
}

/**
 * Removes the group's and other users' permissions from the data. `dataDirectory` itself keeps
 * its mode, because it may be a mount point or hold other programs' files.
 */
export function restrictDataAccess(dataDirectory) {
  for (const name of readdirSync(dataDirectory)) {
    if (!PRIVATE_ENTRY_NAME.test(name)) continue;
    const entryPath = path.join(dataDirectory, name);
    const { mode, uid } = statSync(entryPath);
    // Only the owner can change a mode. Windows has no getuid.
    if (uid === process.getuid?.()) chmodSync(entryPath, mode & 0o700);
  }
}

/** An empty file does not count, because SQLite would take it for a new database. */
export function hasDatabase(dataDirectory) {
  const databasePath = path.join(dataDirectory, DATABASE_FILE_NAME);
  return statSync(databasePath, { throwIfNoEntry: false })?.size > 0;
}

/** Opens the database for a command that may run beside the server. It never creates one. */
export function openExistingDatabase(dataDirectory) {
  if (!hasDatabase(dataDirectory))
    throw new OperatorError(`DATA_DIR ${dataDirectory} holds no database.`);
  return openDatabase(path.join(dataDirectory, DATABASE_FILE_NAME));
}
