import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";

import Database from "better-sqlite3";
import { z } from "zod/v3";

import { DATABASE_FILE_NAME } from "../dataDirectory.js";
import { requireSupportedVersion } from "../db/migrate.js";
import { hashFile } from "../utils/files.js";
import { OperatorError } from "../utils/OperatorError.js";
import { MANIFEST_FILE_NAME } from "./backupCatalog.js";

// No segment starts with a dot, so that a path cannot leave the directory that it is joined to.
const relativePathSchema = z.string().regex(/^\w[\w.-]*(\/\w[\w.-]*)*$/);
const manifestSchema = z.object({
  createdAt: z.string().datetime(),
  checksums: z
    .record(relativePathSchema, z.string())
    .refine((checksums) => DATABASE_FILE_NAME in checksums),
});

async function readManifest(backupDirectory) {
  try {
    const manifestPath = path.join(backupDirectory, MANIFEST_FILE_NAME);
    return manifestSchema.parse(
      JSON.parse(await readFile(manifestPath, "utf8")),
    );
  } catch (cause) {
    throw new OperatorError(
      `${backupDirectory} is not a complete backup: its ${MANIFEST_FILE_NAME} is missing or unreadable.`,
      { cause },
    );
  }
}

function verifyDatabase(databasePath) {
  const db = new Database(databasePath, { readonly: true });
  try {
    requireSupportedVersion(db);
    const result = db.pragma("integrity_check", { simple: true });
    if (result !== "ok")
      throw new OperatorError(`${databasePath} is damaged: ${result}`);
  } finally {
    db.close();
  }
}

/** Checks every file's checksum and the database's integrity, and resolves to the manifest. */
export async function verifyBackup(backupDirectory) {
  const manifest = await readManifest(backupDirectory);
  for (const [relativePath, checksum] of Object.entries(manifest.checksums)) {
    const filePath = path.join(backupDirectory, relativePath);
    if (!existsSync(filePath))
      throw new OperatorError(`${filePath} is missing.`);
    if ((await hashFile(filePath)) !== checksum)
      throw new OperatorError(`${filePath} is damaged: its checksum differs.`);
  }
  verifyDatabase(path.join(backupDirectory, DATABASE_FILE_NAME));
  return manifest;
}
