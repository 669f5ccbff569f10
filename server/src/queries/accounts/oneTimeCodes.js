import { getStatement, insertRow } from "../../db/statements.js";

export function insertCode(db, code) {
  insertRow(db, "one_time_codes", code);
}

export function hasUnexpiredCode(db, purpose, subjectId, now) {
  const sql =
    "SELECT 1 FROM one_time_codes WHERE purpose = ? AND subject_id = ? AND expires_at > ?";
  return Boolean(getStatement(db, sql).get(purpose, subjectId, now));
}

export function findCodeSubjectId(db, purpose, codeHash, now) {
  const sql =
    "SELECT subject_id FROM one_time_codes WHERE purpose = ? AND code_hash = ? AND expires_at > ?";
  return getStatement(db, sql).pluck().get(purpose, codeHash, now);
}

export function deleteCodes(db, purpose, subjectId) {
  getStatement(
    db,
    "DELETE FROM one_time_codes WHERE purpose = ? AND subject_id = ?",
  ).run(purpose, subjectId);
}

export function deleteExpiredCodes(db, now) {
  getStatement(db, "DELETE FROM one_time_codes WHERE expires_at <= ?").run(now);
}
