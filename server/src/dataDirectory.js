/** The layout of DATA_DIR, which a backup shares, and the lock that gives it one owner. */
import { existsSync, mkdirSync } from "node:fs";
import path from "node:path";

import Database from "better-sqlite3";

import { openDatabase } from "./db/openDatabase.js";
import { OperatorError } from "./utils/OperatorError.js";

export const DATABASE_FILE_NAME = "townkeep.sqlite";
export const PHOTOS_DIRECTORY_NAME = "photos";
const LOCK_FILE_NAME = "townkeep.lock";
const LOCK_TIMEOUT_MS = 2000;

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

/** Opens the database for a command that may run beside the server. It never creates one. */
export function openExistingDatabase(dataDirectory) {
  const databasePath = path.join(dataDirectory, DATABASE_FILE_NAME);
  if (!existsSync(databasePath))
    throw new OperatorError(`DATA_DIR ${dataDirectory} holds no database.`);
  return openDatabase(databasePath);
}
