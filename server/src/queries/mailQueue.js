import { getStatement, insertRow } from "../db/statements.js";

export function insertQueuedMail(db, mail) {
  insertRow(db, "mail_queue", mail);
}

export function findNextDueMail(db, now) {
  return getStatement(
    db,
    `SELECT seq, recipient, subject, body, code_purpose AS codePurpose, code_subject_id AS codeSubjectId,
            attempt_count AS attemptCount, created_at AS createdAt
     FROM mail_queue WHERE next_attempt_at <= ? ORDER BY next_attempt_at, seq LIMIT 1`,
  ).get(now);
}

/** Returns false when the mail was cancelled in the meantime. */
export function postponeQueuedMail(db, seq, nextAttemptAt) {
  const sql =
    "UPDATE mail_queue SET attempt_count = attempt_count + 1, next_attempt_at = ? WHERE seq = ?";
  return getStatement(db, sql).run(nextAttemptAt, seq).changes > 0;
}

/** Returns false when the mail was cancelled in the meantime. */
export function deleteQueuedMail(db, seq) {
  return (
    getStatement(db, "DELETE FROM mail_queue WHERE seq = ?").run(seq).changes >
    0
  );
}

export function deleteQueuedCodeMail(db, purpose, subjectId) {
  getStatement(
    db,
    "DELETE FROM mail_queue WHERE code_purpose = ? AND code_subject_id = ?",
  ).run(purpose, subjectId);
}
