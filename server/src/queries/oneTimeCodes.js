import { getStatement } from "../db/statements.js";

/** Stores a code in place of the subject's previous one. */
export function replaceCode(db, code) {
  getStatement(
    db,
    `INSERT OR REPLACE INTO one_time_codes (purpose, subject_id, code_hash, expires_at)
     VALUES (@purpose, @subjectId, @codeHash, @expiresAt)`,
  ).run(code);
}

export function findCodeSubjectId(db, purpose, codeHash, now) {
  const sql =
    "SELECT subject_id FROM one_time_codes WHERE purpose = ? AND code_hash = ? AND expires_at > ?";
  return getStatement(db, sql).pluck().get(purpose, codeHash, now);
}

export function deleteCode(db, purpose, subjectId) {
  getStatement(
    db,
    "DELETE FROM one_time_codes WHERE purpose = ? AND subject_id = ?",
  ).run(purpose, subjectId);
}

export function deleteExpiredCodes(db, now) {
  getStatement(db, "DELETE FROM one_time_codes WHERE expires_at <= ?").run(now);
}
