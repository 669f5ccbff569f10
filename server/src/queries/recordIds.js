import { getStatement, insertRow } from "../db/statements.js";

/** Not scoped to an organization, because ids are unique across the whole server. */
export function findRecordId(db, id) {
  return getStatement(
    db,
    "SELECT org_id AS orgId, record_type AS recordType, created_by AS createdBy FROM record_ids WHERE id = ?",
  ).get(id);
}

export function insertRecordId(db, orgId, { id, recordType, createdBy }) {
  insertRow(db, "record_ids", { id, orgId, recordType, createdBy });
}

export function insertRecordIds(db, orgId, { ids, recordType, createdBy }) {
  getStatement(
    db,
    "INSERT INTO record_ids (id, org_id, record_type, created_by) SELECT value, ?, ?, ? FROM json_each(?)",
  ).run(orgId, recordType, createdBy, JSON.stringify(ids));
}

export function deleteRecordId(db, id) {
  getStatement(db, "DELETE FROM record_ids WHERE id = ?").run(id);
}
