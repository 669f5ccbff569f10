import snakeCase from "lodash/snakeCase.js";

import {
  createRowMapper,
  getStatement,
  insertRow,
  selectRows,
  updateRow,
} from "../../db/statements.js";
import { getLastAuditSeq } from "../recordUsage.js";

const IMPORT_COLUMNS = `
  i.id, i.kind, i.file_name AS fileName, i.created_count AS created, i.updated_count AS updated,
  i.created_by AS createdBy, (SELECT name FROM members WHERE id = i.created_by) AS createdByName,
  i.created_at AS createdAt`;

const mapImport = createRowMapper({ jsonFields: ["undoResult"] });

/**
 * `{ keyIndex, id }` for each record that has one of `keys`. Several records can share a key,
 * because their editors do not require a unique one.
 */
export function listKeyMatches(db, orgId, { tableName, keyField, keys }) {
  const collation = keyField === "employeeId" ? "COLLATE NOCASE" : "";
  return selectRows(
    db,
    `SELECT k.key AS keyIndex, r.id FROM json_each(?) k
     CROSS JOIN ${tableName} r ON r.org_id = ? AND r.${snakeCase(keyField)} = k.value ${collation}`,
    JSON.stringify(keys),
    orgId,
  );
}

/** The administrators who can sign in. */
export function listActiveAdminIds(db, orgId) {
  const sql =
    "SELECT id FROM members WHERE org_id = ? AND role = 'admin' AND active AND account_id IS NOT NULL";
  return getStatement(db, sql).pluck().all(orgId);
}

export function insertImport(db, orgId, record) {
  insertRow(db, "imports", { ...record, orgId, state: "storing" });
}

export function updateImport(db, orgId, id, changes) {
  updateRow(db, "imports", { orgId, id }, changes);
}

/** If the import has journals, they replace those of the earlier one of its kind. */
export function markImportStored(db, orgId, id, counts) {
  updateImport(db, orgId, id, { ...counts, state: "stored" });
  getStatement(
    db,
    `DELETE FROM import_journals WHERE org_id = @orgId AND import_id <> @id
       AND kind = (SELECT kind FROM import_journals WHERE import_id = @id)`,
  ).run({ orgId, id });
}

// Being stored or undone, now or when the import's task was interrupted.
const IS_UNFINISHED = "state IN ('storing', 'undoing')";

export function listOrgIdsWithUnfinishedImports(db) {
  const sql = `SELECT DISTINCT org_id FROM imports WHERE ${IS_UNFINISHED}`;
  return getStatement(db, sql).pluck().all();
}

export function listUnfinishedImports(db, orgId) {
  return getStatement(
    db,
    `SELECT id, coalesce(undone_by, created_by) AS actorId FROM imports
     WHERE org_id = ? AND ${IS_UNFINISHED} ORDER BY seq`,
  ).all(orgId);
}

export function findImport(db, orgId, id) {
  const sql = `SELECT ${IMPORT_COLUMNS}, state, undo_result_json AS undoResult FROM imports i WHERE org_id = ? AND id = ?`;
  return mapImport(getStatement(db, sql).get(orgId, id));
}

/** The latest import of each kind, unless it has been undone. Newest first. */
export function listUndoableImports(db, orgId) {
  return getStatement(
    db,
    `SELECT ${IMPORT_COLUMNS} FROM imports i
     WHERE org_id = ? AND state = 'stored' AND id IN (SELECT import_id FROM import_journals) ORDER BY i.seq DESC`,
  ).all(orgId);
}

/** The answers of the latest import with these headings. An import that was undone may have had wrong ones. */
export function findImportAnswers(db, orgId, { kind, headingsHash }) {
  const answersJson = getStatement(
    db,
    `SELECT answers_json FROM imports WHERE org_id = ? AND kind = ? AND headings_hash = ? AND state = 'stored'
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

/** Call last in the step that `journal` undoes: any later audit entry of its records counts as an edit since. */
export function insertImportJournal(db, orgId, row) {
  insertRow(db, "import_journals", {
    ...row,
    orgId,
    auditSeq: getLastAuditSeq(db),
  });
}

/** Null once a later import has replaced the import's journals. */
export function getFirstJournalAuditSeq(db, importId) {
  const sql = "SELECT min(audit_seq) FROM import_journals WHERE import_id = ?";
  return getStatement(db, sql).pluck().get(importId);
}

/** Deletes the import's last journal, and returns it with its `auditSeq`. Undefined when none is left. */
export function takeLastJournal(db, importId) {
  const row = getStatement(
    db,
    `DELETE FROM import_journals WHERE seq = (SELECT max(seq) FROM import_journals WHERE import_id = ?)
     RETURNING audit_seq AS auditSeq, journal_json AS journalJson`,
  ).get(importId);
  return row && { ...JSON.parse(row.journalJson), auditSeq: row.auditSeq };
}
