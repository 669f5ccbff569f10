import { readdirSync, readFileSync } from "node:fs";

import { OperatorError } from "../utils/OperatorError.js";
import { copyDatabase } from "./copyDatabase.js";

const MIGRATIONS_DIRECTORY = new URL("./migrations/", import.meta.url);

/** Every migration as `{ version, sql }`, oldest first. */
export function listMigrations() {
  return readdirSync(MIGRATIONS_DIRECTORY)
    .filter((fileName) => /^\d+-.*\.sql$/.test(fileName))
    .sort()
    .map((fileName) => ({
      version: Number.parseInt(fileName, 10),
      sql: readFileSync(new URL(fileName, MIGRATIONS_DIRECTORY), "utf8"),
    }));
}

/** Returns the schema version of `db`, and throws when a newer release wrote it. */
export function requireSupportedVersion(db) {
  const version = db.pragma("user_version", { simple: true });
  const latestVersion = listMigrations().at(-1).version;
  if (version > latestVersion) {
    throw new OperatorError(
      `${db.name} is from a newer release of Townkeep: its schema version is ${version}, and this release supports up to ${latestVersion}. Install the newer release.`,
    );
  }
  return version;
}

/**
 * Applies the pending migrations in one transaction. A database that already has a schema is
 * first copied to `<file>.schema-<version>`, which the previous release can open.
 */
export function migrateDatabase(db) {
  const currentVersion = requireSupportedVersion(db);
  const pendingMigrations = listMigrations().filter(
    ({ version }) => version > currentVersion,
  );
  if (pendingMigrations.length === 0) return;
  if (currentVersion > 0)
    copyDatabase(db, `${db.name}.schema-${currentVersion}`);

  db.transaction(() => {
    for (const { version, sql } of pendingMigrations) {
      db.exec(sql);
      db.pragma(`user_version = ${version}`);
    }
  }).immediate();
}
