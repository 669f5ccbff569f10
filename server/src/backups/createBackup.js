import { existsSync } from "node:fs";
import { link, mkdir, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";

import { listMediaPaths } from "../adapters/diskMediaStore.js";
import { DATABASE_FILE_NAME, PHOTOS_DIRECTORY_NAME } from "../dataDirectory.js";
import { copyFileDurably, flushDirectory, hashFile } from "../utils/files.js";
import {
  DATABASE_ID_FILE_NAME,
  getBackupDirectory,
  listBackups,
  MANIFEST_FILE_NAME,
} from "./backupCatalog.js";

/** Returns the file's checksum. A file that the previous backup holds intact is hard-linked. */
async function backUpPhotoFile({ sourcePath, previousPath, outputPath }) {
  const checksum = await hashFile(sourcePath);
  const copySource = () => copyFileDurably(sourcePath, outputPath);
  const isUnchanged =
    previousPath &&
    existsSync(previousPath) &&
    (await hashFile(previousPath)) === checksum;

  await mkdir(path.dirname(outputPath), { recursive: true });
  // exFAT and some network shares have no hard links.
  if (isUnchanged) await link(previousPath, outputPath).catch(copySource);
  else await copySource();
  return checksum;
}

async function backUpUploads(
  uploads,
  { dataDirectory, previousDirectory, outputDirectory, abortSignal },
) {
  const checksums = {};
  const missingPaths = [];
  for (const mediaPath of uploads.flatMap(listMediaPaths)) {
    abortSignal?.throwIfAborted();
    const relativePath = `${PHOTOS_DIRECTORY_NAME}/${mediaPath}`;
    const sourcePath = path.join(dataDirectory, relativePath);
    // One lost photo must not prevent every later backup of everything else.
    if (!existsSync(sourcePath)) {
      missingPaths.push(relativePath);
      continue;
    }
    checksums[relativePath] = await backUpPhotoFile({
      sourcePath,
      previousPath:
        previousDirectory && path.join(previousDirectory, relativePath),
      outputPath: path.join(outputDirectory, relativePath),
    });
  }
  return { checksums, missingPaths };
}

/**
 * Writes a backup under `backupsDirectory`, and resolves to `{ directory, missingPaths }`.
 * `takeSnapshot({ outputPath })` runs tasks/snapshotDatabase.js. Photos are copied after it: a
 * photo is stored before its row and never changes, so the two are consistent.
 */
export async function createBackup(
  { dataDirectory, backupsDirectory },
  { kind, createdAt, databaseId, takeSnapshot, abortSignal },
) {
  const [previousBackup] = await listBackups(backupsDirectory);
  const directory = getBackupDirectory(backupsDirectory, { createdAt, kind });
  const stagingDirectory = `${directory}.partial`;
  await mkdir(stagingDirectory, { recursive: true, mode: 0o700 });

  try {
    if (databaseId) {
      const idPath = path.join(stagingDirectory, DATABASE_ID_FILE_NAME);
      await writeFile(idPath, databaseId, { flush: true });
    }
    const databasePath = path.join(stagingDirectory, DATABASE_FILE_NAME);
    const uploads = await takeSnapshot({ outputPath: databasePath });
    const { checksums, missingPaths } = await backUpUploads(uploads, {
      dataDirectory,
      previousDirectory: previousBackup?.directory,
      outputDirectory: stagingDirectory,
      abortSignal,
    });
    checksums[DATABASE_FILE_NAME] = await hashFile(databasePath);
    await writeFile(
      path.join(stagingDirectory, MANIFEST_FILE_NAME),
      JSON.stringify({ createdAt, checksums }, null, 2),
      { flush: true },
    );
    await rename(stagingDirectory, directory);
    await flushDirectory(backupsDirectory);
    return { directory, missingPaths };
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}
