/** Reads the database that a restore replaces. It is not migrated, so it may have any released schema. */
import Database from "better-sqlite3";

import { findDatabaseId } from "../queries/databaseIdentity.js";
import { getNextNumbers } from "../queries/nextNumbers.js";
import { findUnconfirmedRestore } from "../queries/restores.js";

const FIRST_RELEASE_SCHEMA_VERSION = 10;

const SELECT_ORGANIZATIONS = `
  SELECT id, next_invoice_no AS nextInvoiceNo,
         coalesce((SELECT max(number) FROM work_orders WHERE org_id = o.id), 0) + 1 AS nextWorkOrderNo
  FROM organizations o`;
const SELECT_MEMBERS = `
  SELECT m.id, m.name, m.email, m.role, m.active, m.hourly_rate AS hourlyRate,
         m.last_seen_at AS lastSeenAt, a.password_hash AS passwordHash
  FROM members m LEFT JOIN accounts a ON a.id = m.account_id WHERE m.org_id = ?`;
const SELECT_REVOKED_PAIRINGS =
  "SELECT id, revoked_at AS revokedAt FROM pairings WHERE org_id = ? AND revoked_at IS NOT NULL";

function readTables(db) {
  const isFirstRelease =
    db.pragma("user_version", { simple: true }) <= FIRST_RELEASE_SCHEMA_VERSION;
  const readOrganization = ({ id, ...nextNumbers }) => ({
    id,
    nextNumbers: isFirstRelease ? nextNumbers : getNextNumbers(db, id),
    hasUnconfirmedRestore:
      !isFirstRelease && Boolean(findUnconfirmedRestore(db, id)),
    members: db.prepare(SELECT_MEMBERS).all(id),
    revokedPairings: db.prepare(SELECT_REVOKED_PAIRINGS).all(id),
  });
  return {
    databaseId: findDatabaseId(db),
    organizations: db.prepare(SELECT_ORGANIZATIONS).all().map(readOrganization),
  };
}

/** Returns `{ databaseId, organizations }`, or undefined when the file is missing or damaged. */
export function readReplacedData(databasePath) {
  let db;
  try {
    db = new Database(databasePath, { readonly: true });
    return readTables(db);
  } catch (error) {
    if (error instanceof Database.SqliteError) return undefined;
    throw error;
  } finally {
    db?.close();
  }
}
