import { getStatement, insertRow } from "../db/statements.js";

export function insertRestore(db, orgId, restore) {
  insertRow(db, "restores", { ...restore, orgId });
}

/** Oldest first. */
export function listRestores(db, orgId) {
  const sql =
    "SELECT id, backup_at AS backupAt FROM restores WHERE org_id = ? ORDER BY seq";
  return getStatement(db, sql).all(orgId);
}

/** Of several unconfirmed restores, the one with the oldest backup. */
export function findUnconfirmedRestore(db, orgId) {
  return getStatement(
    db,
    `SELECT id, backup_at AS backupAt, restored_at AS restoredAt FROM restores
     WHERE org_id = ? AND needs_confirmation ORDER BY backup_at LIMIT 1`,
  ).get(orgId);
}

export function markRestoresConfirmed(db, orgId) {
  const sql = "UPDATE restores SET needs_confirmation = 0 WHERE org_id = ?";
  getStatement(db, sql).run(orgId);
}
