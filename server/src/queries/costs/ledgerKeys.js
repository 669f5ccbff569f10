/**
 * The ledger holds only numbers, so each id, status and category in it has a key number. An asset's
 * is its ordinal in the organization instead, by which a report finds thousands of names faster.
 */
import { getStatement } from "../../db/statements.js";

/** Undefined if no order has ever had `key`. */
export function findKeyNumber(db, key) {
  const sql = "SELECT number FROM ledger_keys WHERE key = ?";
  return getStatement(db, sql).pluck().get(key);
}

export function getOrCreateKeyNumber(db, key) {
  return (
    findKeyNumber(db, key) ??
    getStatement(db, "INSERT INTO ledger_keys (key) VALUES (?)").run(key)
      .lastInsertRowid
  );
}
