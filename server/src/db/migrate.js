import { readdirSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";

import { OperatorError } from "../utils/OperatorError.js";
import { copyDatabase } from "./copyDatabase.js";
import { DERIVED_DATA_BUILDERS } from "./derivedData.js";

const MIGRATIONS_DIRECTORY = new URL("./migrations/", import.meta.url);

// Unlike import(), require() can load an ES module inside a synchronous transaction.
const require = createRequire(MIGRATIONS_DIRECTORY);

function applyMigrationFile(db, fileName) {
  if (fileName.endsWith(".js")) require(`./${fileName}`).default(db);
  else db.exec(readFileSync(new URL(fileName, MIGRATIONS_DIRECTORY), "utf8"));
}

/** Every migration as `{ version, name, apply(db) }`, oldest first. */
export function listMigrations() {
  return readdirSync(MIGRATIONS_DIRECTORY)
    .filter((fileName) => /^\d+-.*\.(sql|js)$/.test(fileName))
    .sort()
    .map((fileName) => ({
      version: Number.parseInt(fileName, 10),
      name: fileName,
      apply: (db) => applyMigrationFile(db, fileName),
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

/** Defines the SQL function `request_rebuild(name)`, and returns the set that collects its names. */
function collectRebuildRequests(db) {
  const names = new Set();
  db.function("request_rebuild", (name) => {
    if (!Object.hasOwn(DERIVED_DATA_BUILDERS, name))
      throw new Error(`request_rebuild: unknown derived data "${name}"`);
    names.add(name);
  });
  return names;
}

function checkForeignKeys(db) {
  const violation = db.prepare("SELECT * FROM pragma_foreign_key_check").get();
  if (violation) {
    throw new OperatorError(
      `The upgrade of ${db.name} was rolled back: a row of ${violation.table} (rowid ${violation.rowid}) refers to a missing row of ${violation.parent}.`,
    );
  }
}

function applyMigrations(db, migrations, runStep) {
  const requestedRebuilds = collectRebuildRequests(db);
  for (const { version, name, apply } of migrations) {
    runStep(`applying ${name}`, () => apply(db));
    db.pragma(`user_version = ${version}`);
  }
  // The builders are current code, which works only on the latest schema.
  for (const [name, rebuild] of Object.entries(DERIVED_DATA_BUILDERS)) {
    if (requestedRebuilds.has(name))
      runStep(`rebuilding ${name}`, (onProgress) => rebuild(db, onProgress));
  }
  runStep("checking foreign keys", () => checkForeignKeys(db));
}

/**
 * Applies the pending migrations in one transaction. A database that already has a schema is
 * first copied to `<file>.schema-<version>`, which the previous release can open, and each step
 * of its upgrade is written to `log`.
 */
export function migrateDatabase(
  db,
  { log, migrations = listMigrations() } = {},
) {
  const fromVersion = requireSupportedVersion(db);
  const pendingMigrations = migrations.filter(
    ({ version }) => version > fromVersion,
  );
  if (pendingMigrations.length === 0) return;

  const isUpgrade = fromVersion > 0;
  const startMs = performance.now();
  function logProgress(description, details) {
    const elapsedMs = Math.round(performance.now() - startMs);
    if (isUpgrade)
      log?.info({ ...details, elapsedMs }, `Database upgrade: ${description}`);
  }
  function runStep(description, step) {
    logProgress(description);
    step((details) => logProgress(description, details));
  }

  const copyPath = `${db.name}.schema-${fromVersion}`;
  if (isUpgrade)
    runStep(`copying to ${copyPath}`, () => copyDatabase(db, copyPath));

  // A table rebuild drops a referenced table. SQLite ignores this pragma inside a transaction.
  db.pragma("foreign_keys = OFF");
  try {
    db.transaction(applyMigrations).immediate(db, pendingMigrations, runStep);
  } finally {
    db.pragma("foreign_keys = ON");
  }
  const toVersion = pendingMigrations.at(-1).version;
  logProgress("finished", { fromVersion, toVersion });
}
