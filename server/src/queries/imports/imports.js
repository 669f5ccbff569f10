import {
  createRowMapper,
  getStatement,
  insertRow,
  updateRow,
} from "../../db/statements.js";

const IMPORT_COLUMNS = `
  i.id, i.kind, i.file_name AS fileName, i.created_count AS created, i.updated_count AS updated,
  i.created_by AS createdBy, (SELECT name FROM members WHERE id = i.created_by) AS createdByName,
  i.created_at AS createdAt`;

const mapImport = createRowMapper({ jsonFields: ["undoResult"] });

/** Several records can share a key, because their editors do not require a unique one. */
export function listIdsByKey(db, orgId, { tableName, keyColumn, key }) {
  const collation = keyColumn === "employee_id" ? "COLLATE NOCASE" : "";
  const sql = `SELECT id FROM ${tableName} WHERE org_id = ? AND ${keyColumn} = ? ${collation}`;
  return getStatement(db, sql).pluck().all(orgId, key);
}

/** The administrators who can sign in. */
export function listActiveAdminIds(db, orgId) {
  const sql =
    "SELECT id FROM members WHERE org_id = ? AND role = 'admin' AND active AND account_id IS NOT NULL";
  return getStatement(db, sql).pluck().all(orgId);
}

export function insertImport(db, orgId, record) {
  insertRow(db, "imports", { ...record, orgId });
}

export function findImport(db, orgId, id) {
  const sql = `SELECT ${IMPORT_COLUMNS}, undo_result_json AS undoResult FROM imports i WHERE org_id = ? AND id = ?`;
  return mapImport(getStatement(db, sql).get(orgId, id));
}

/** The latest import of each kind, unless it has been undone. Newest first. */
export function listUndoableImports(db, orgId) {
  return getStatement(
    db,
    `SELECT ${IMPORT_COLUMNS} FROM import_journals j JOIN imports i ON i.id = j.import_id
     WHERE j.org_id = ? ORDER BY i.seq DESC`,
  ).all(orgId);
}

/** The answers of the latest import with these headings. An import that was undone may have had wrong ones. */
export function findImportAnswers(db, orgId, { kind, headingsHash }) {
  const answersJson = getStatement(
    db,
    `SELECT answers_json FROM imports WHERE org_id = ? AND kind = ? AND headings_hash = ? AND undone_at IS NULL
     ORDER BY seq DESC LIMIT 1`,
  )
    .pluck()
    .get(orgId, kind, headingsHash);
  return JSON.parse(answersJson ?? "{}");
}

export function listImportEncodings(db, orgId, kind) {
  return getStatement(
    db,
    `SELECT DISTINCT answers_json ->> 'encoding' AS encoding FROM imports
     WHERE org_id = ? AND kind = ? AND encoding IS NOT NULL LIMIT 5`,
  )
    .pluck()
    .all(orgId, kind);
}

/** Call last in the import's transaction: any later audit entry counts as an edit since the import. */
export function replaceImportJournal(db, orgId, { kind, importId, journal }) {
  getStatement(
    db,
    `INSERT OR REPLACE INTO import_journals (org_id, kind, import_id, audit_seq, journal_json)
     VALUES (?, ?, ?, (SELECT max(seq) FROM audit_log), ?)`,
  ).run(orgId, kind, importId, JSON.stringify(journal));
}

/** The journal of writePlans with its `auditSeq`, or undefined once a later import has replaced it. */
export function findImportJournal(db, importId) {
  const sql =
    "SELECT audit_seq AS auditSeq, journal_json AS journalJson FROM import_journals WHERE import_id = ?";
  const row = getStatement(db, sql).get(importId);
  return row && { ...JSON.parse(row.journalJson), auditSeq: row.auditSeq };
}

export function markImportUndone(db, orgId, id, changes) {
  updateRow(db, "imports", { orgId, id }, changes);
  getStatement(db, "DELETE FROM import_journals WHERE import_id = ?").run(id);
}
