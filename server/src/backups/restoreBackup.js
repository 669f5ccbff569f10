import { existsSync } from "node:fs";
import { mkdir, rename, rm } from "node:fs/promises";
import path from "node:path";

import {
  DATABASE_FILE_NAME,
  lockDataDirectory,
  PHOTOS_DIRECTORY_NAME,
} from "../dataDirectory.js";
import { migrateDatabase } from "../db/migrate.js";
import { openDatabase } from "../db/openDatabase.js";
import { copyFileDurably, flushDirectory } from "../utils/files.js";
import { OperatorError } from "../utils/OperatorError.js";
import { applyRestore } from "./applyRestore.js";
import { formatTimeForFileName } from "./backupCatalog.js";
import { readReplacedData } from "./readReplacedData.js";
import { verifyBackup } from "./verifyBackup.js";

// The write-ahead log moves with its database. Beside another database it would corrupt it.
const DATA_ENTRY_NAMES = [
  PHOTOS_DIRECTORY_NAME,
  DATABASE_FILE_NAME,
  `${DATABASE_FILE_NAME}-wal`,
  `${DATABASE_FILE_NAME}-shm`,
];

function listDataEntries(directory) {
  return DATA_ENTRY_NAMES.filter((name) =>
    existsSync(path.join(directory, name)),
  );
}

async function moveDataEntries(sourceDirectory, outputDirectory) {
  await mkdir(outputDirectory, { recursive: true });
  for (const name of listDataEntries(sourceDirectory)) {
    await rename(
      path.join(sourceDirectory, name),
      path.join(outputDirectory, name),
    );
  }
  await flushDirectory(outputDirectory);
}

async function copyFiles(relativePaths, sourceDirectory, outputDirectory) {
  for (const relativePath of relativePaths) {
    const outputPath = path.join(outputDirectory, relativePath);
    await mkdir(path.dirname(outputPath), { recursive: true });
    await copyFileDurably(path.join(sourceDirectory, relativePath), outputPath);
  }
}

function prepareDatabase(stagingDirectory, restore) {
  const db = openDatabase(path.join(stagingDirectory, DATABASE_FILE_NAME));
  try {
    migrateDatabase(db);
    return applyRestore(db, restore);
  } finally {
    db.close();
  }
}

/**
 * Verifies a backup and copies it into `dataDirectory`. Existing data is refused unless
 * `canReplace` is set, and is then moved aside. Resolves to
 * `{ createdAt, replacedDirectory, needsConfirmation }`.
 */
export async function restoreBackup({
  backupDirectory,
  dataDirectory,
  canReplace,
  now,
}) {
  const { createdAt, checksums } = await verifyBackup(backupDirectory);
  const unlockDataDirectory = lockDataDirectory(dataDirectory);
  const time = formatTimeForFileName(now);
  // Inside dataDirectory, because a rename cannot cross a mount point.
  const stagingDirectory = path.join(dataDirectory, `restoring-${time}`);

  try {
    const hasData = listDataEntries(dataDirectory).length > 0;
    if (hasData && !canReplace) {
      throw new OperatorError(
        `DATA_DIR ${dataDirectory} already holds data. Add --replace to move it aside and restore.`,
      );
    }
    await copyFiles(Object.keys(checksums), backupDirectory, stagingDirectory);
    const { needsConfirmation } = prepareDatabase(stagingDirectory, {
      backupAt: createdAt,
      now,
      replacedData: readReplacedData(
        path.join(dataDirectory, DATABASE_FILE_NAME),
      ),
    });
    const replacedDirectory = hasData
      ? path.join(dataDirectory, `replaced-${time}`)
      : null;
    if (hasData) await moveDataEntries(dataDirectory, replacedDirectory);
    await moveDataEntries(stagingDirectory, dataDirectory);
    return { createdAt, replacedDirectory, needsConfirmation };
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
    unlockDataDirectory();
  }
}
