import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import path from "node:path";
import { describe, test } from "node:test";

import {
  listMigrations,
  migrateDatabase,
} from "@townkeep/server/src/db/migrate.js";
import { openDatabase } from "@townkeep/server/src/db/openDatabase.js";
import { rebuildTable } from "@townkeep/server/src/db/rebuildTable.js";

import { createLogRecorder } from "../../support/logRecorder.js";
import { createTemporaryDirectory } from "../../support/temporaryDirectory.js";

const LATEST_VERSION = listMigrations().at(-1).version;

const getVersion = (db) => db.pragma("user_version", { simple: true });
const listEmails = (db) =>
  db.prepare("SELECT email FROM accounts").pluck().all();

function createEmptyDatabase() {
  return openDatabase(path.join(createTemporaryDirectory(), "townkeep.sqlite"));
}

function createFirstVersionDatabase() {
  const db = createEmptyDatabase();
  listMigrations()[0].apply(db);
  db.exec(`INSERT INTO accounts (id, name, email, password_hash, created_at)
           VALUES ('1', 'Ruth', 'ruth@town.example', '', '')`);
  db.pragma("user_version = 1");
  return db;
}

test("an older database is migrated with its records", () => {
  const db = createFirstVersionDatabase();

  migrateDatabase(db);

  assert.equal(getVersion(db), LATEST_VERSION);
  assert.deepEqual(listEmails(db), ["ruth@town.example"]);
});

test("an older database is copied before it is migrated", () => {
  const db = createFirstVersionDatabase();

  migrateDatabase(db);

  const copy = openDatabase(`${db.name}.schema-1`);
  assert.equal(getVersion(copy), 1);
  assert.deepEqual(listEmails(copy), ["ruth@town.example"]);
});

test("a new or current database is not copied", () => {
  const db = createEmptyDatabase();

  migrateDatabase(db);
  migrateDatabase(db);

  assert.doesNotMatch(readdirSync(path.dirname(db.name)).join(), /schema/);
});

test("a failed migration rolls back the ones before it", () => {
  const db = createFirstVersionDatabase();
  db.exec("CREATE TABLE work_orders (id)");

  assert.throws(() => migrateDatabase(db), /work_orders already exists/);

  assert.equal(getVersion(db), 1);
});

test("a database from a newer release is refused", () => {
  const db = createEmptyDatabase();
  db.pragma(`user_version = ${LATEST_VERSION + 1}`);

  assert.throws(() => migrateDatabase(db), /from a newer release/);
});

describe("an upgrade", () => {
  function createCurrentDatabase() {
    const db = createFirstVersionDatabase();
    migrateDatabase(db);
    db.exec(
      "INSERT INTO sessions (token_hash, account_id, last_used_at) VALUES ('hash', '1', '')",
    );
    return db;
  }

  /** Applies `steps` as further migrations, and returns the log's messages. */
  function applySteps(db, ...steps) {
    const { log, entries } = createLogRecorder();
    const migrations = steps.map((apply, index) => ({
      version: LATEST_VERSION + index + 1,
      name: `step ${index + 1}`,
      apply,
    }));
    migrateDatabase(db, { log, migrations });
    return entries.map(({ msg }) => msg.replace("Database upgrade: ", ""));
  }

  const makeNameOptional = (db) =>
    rebuildTable(db, "accounts", [["name TEXT NOT NULL", "name TEXT"]]);
  const requestReindex = (db) =>
    db.exec("SELECT request_rebuild('assets_search')");

  test("rebuilds a referenced table with its rows", () => {
    const db = createCurrentDatabase();

    applySteps(db, makeNameOptional);

    db.exec("UPDATE accounts SET name = NULL");
    assert.deepEqual(listEmails(db), ["ruth@town.example"]);
  });

  test("keeps the indexes and triggers of a rebuilt table", () => {
    const db = createCurrentDatabase();
    const listDependents = () =>
      db
        .prepare(
          "SELECT name, sql FROM sqlite_schema WHERE type <> 'table' ORDER BY name",
        )
        .all();
    const expected = listDependents();

    applySteps(db, () => rebuildTable(db, "audit_log", []));

    assert.deepEqual(listDependents(), expected);
  });

  test("fails when a rebuild's text is not in the table's definition", () => {
    assert.throws(
      () =>
        applySteps(createCurrentDatabase(), makeNameOptional, makeNameOptional),
      /expected 1 occurrence/,
    );
  });

  test("enforces foreign keys again afterwards", () => {
    const db = createCurrentDatabase();

    applySteps(db, makeNameOptional);

    assert.throws(() => db.exec("DELETE FROM accounts"), /FOREIGN KEY/);
  });

  test("is rolled back when a step breaks a foreign key", () => {
    const db = createCurrentDatabase();

    assert.throws(
      () => applySteps(db, () => db.exec("DELETE FROM accounts")),
      /a row of sessions .* refers to a missing row of accounts/,
    );

    assert.equal(getVersion(db), LATEST_VERSION);
    assert.deepEqual(listEmails(db), ["ruth@town.example"]);
  });

  test("rebuilds requested data once, after the last step", () => {
    const db = createCurrentDatabase();

    assert.deepEqual(applySteps(db, requestReindex, requestReindex), [
      `copying to ${db.name}.schema-${LATEST_VERSION}`,
      "applying step 1",
      "applying step 2",
      "rebuilding assets_search",
      "checking foreign keys",
      "finished",
    ]);
  });

  test("fails when a step requests unknown data", () => {
    assert.throws(
      () =>
        applySteps(createCurrentDatabase(), (db) =>
          db.exec("SELECT request_rebuild('asset_search')"),
        ),
      /unknown derived data/,
    );
  });
});

test("an upgrade revokes only the sessions of members who were already deactivated", () => {
  const db = createFirstVersionDatabase();
  db.exec(`
    INSERT INTO accounts VALUES ('2', 'Joe', 'joe@town.example', '', '');
    INSERT INTO organizations (id, name, currency, tax_rate_pct, time_zone, created_at, updated_at)
    VALUES ('town', 'Testbury', 'USD', 0, 'UTC', '', '');
    INSERT INTO members (id, org_id, account_id, name, role, hourly_rate, active, created_at, updated_at)
    VALUES ('ruth', 'town', '1', 'Ruth', 'admin', 0, 1, '', ''), ('joe', 'town', '2', 'Joe', 'field', 0, 0, '', '');
    INSERT INTO sessions VALUES ('active', '1', ''), ('deactivated', '2', '')`);

  migrateDatabase(db);

  assert.deepEqual(
    db.prepare("SELECT token_hash FROM sessions WHERE revoked").pluck().all(),
    ["deactivated"],
  );
});
