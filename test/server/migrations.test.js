import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import {
  listMigrations,
  migrateDatabase,
} from "@townkeep/server/src/db/migrate.js";
import { openDatabase } from "@townkeep/server/src/db/openDatabase.js";

import { createTemporaryDirectory } from "../support/temporaryDirectory.js";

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
