import { getStatement, insertRow } from "../db/statements.js";

export function insertQueuedMail(db, mail) {
  return insertRow(db, "mail_queue", mail);
}

export function findNextDueMail(
  db,
  now,
  { minPriority = 0, maxPriority = Infinity } = {},
) {
  return getStatement(
    db,
    `SELECT seq, recipient, subject, body, code_purpose AS codePurpose, code_subject_id AS codeSubjectId,
            attempt_count AS attemptCount, created_at AS createdAt
     FROM mail_queue WHERE priority BETWEEN ? AND ? AND next_attempt_at <= ?
     ORDER BY priority DESC, next_attempt_at, seq LIMIT 1`,
  ).get(minPriority, maxPriority, now);
}

/** Unscoped: `{ count, since, lastError }` for the mail that awaits a retry, or undefined without any. */
export function findFailingMail(db) {
  return getStatement(
    db,
    `SELECT count(*) OVER () AS count, min(created_at) OVER () AS since, last_error AS lastError
     FROM mail_queue WHERE attempt_count > 0 ORDER BY seq DESC LIMIT 1`,
  ).get();
}

/** Returns false when the mail was cancelled in the meantime. */
export function postponeQueuedMail(db, seq, { nextAttemptAt, lastError }) {
  const sql =
    "UPDATE mail_queue SET attempt_count = attempt_count + 1, next_attempt_at = ?, last_error = ? WHERE seq = ?";
  return getStatement(db, sql).run(nextAttemptAt, lastError, seq).changes > 0;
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
