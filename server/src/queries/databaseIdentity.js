import { getStatement } from "../db/statements.js";

/** Undefined for a database that a command opens before the server has upgraded it. */
export function findDatabaseId(db) {
  if (db.pragma("table_list(database_identity)").length === 0) return undefined;
  return getStatement(db, "SELECT id FROM database_identity").pluck().get();
}

export function setDatabaseId(db, id) {
  getStatement(db, "UPDATE database_identity SET id = ?").run(id);
}
