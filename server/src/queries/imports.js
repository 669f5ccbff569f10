import { getStatement } from "../db/statements.js";

/** Several items can share an identifier, because the editor does not require a unique one. */
export function listEquipmentIdsByIdentifier(db, orgId, identifier) {
  const sql = "SELECT id FROM equipment WHERE org_id = ? AND identifier = ?";
  return getStatement(db, sql).pluck().all(orgId, identifier);
}

export function listIssueIdsByExternalId(db, orgId, externalId) {
  const sql = "SELECT id FROM issues WHERE org_id = ? AND external_id = ?";
  return getStatement(db, sql).pluck().all(orgId, externalId);
}

/** The distinct names of the records that have nothing in `keyColumn`. */
export function listKeylessNames(db, orgId, { tableName, keyColumn }) {
  const sql = `SELECT DISTINCT name FROM ${tableName} WHERE org_id = ? AND coalesce(${keyColumn}, '') = ''`;
  return getStatement(db, sql).pluck().all(orgId);
}

/** Merges the index segments that a bulk write leaves behind. */
export function optimizeSearchIndex(db, tableName) {
  db.exec(
    `INSERT INTO ${tableName}_search (${tableName}_search) VALUES ('optimize')`,
  );
}
