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

export function deleteRecordId(db, id) {
  getStatement(db, "DELETE FROM record_ids WHERE id = ?").run(id);
}
