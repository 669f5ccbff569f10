import { getStatement, insertRow } from "../../db/statements.js";

export function findSession(db, tokenHash) {
  return getStatement(
    db,
    `SELECT token_hash AS tokenHash, account_id AS accountId, last_used_at AS lastUsedAt, revoked
     FROM sessions WHERE token_hash = ?`,
  ).get(tokenHash);
}

export function insertSession(db, session) {
  insertRow(db, "sessions", session);
}

export function recordSessionUse(db, { tokenHash, accountId }, now) {
  getStatement(
    db,
    "UPDATE sessions SET last_used_at = ? WHERE token_hash = ?",
  ).run(now, tokenHash);
  getStatement(
    db,
    "UPDATE members SET last_seen_at = ? WHERE account_id = ?",
  ).run(now, accountId);
}

export function deleteSession(db, tokenHash) {
  getStatement(db, "DELETE FROM sessions WHERE token_hash = ?").run(tokenHash);
}

export function deleteAccountSessions(db, accountId, keptTokenHash = null) {
  getStatement(
    db,
    "DELETE FROM sessions WHERE account_id = ? AND token_hash IS NOT ?",
  ).run(accountId, keptTokenHash);
}

/** Ends the sessions but keeps their rows, so that each device can be told of a deactivation. */
export function revokeAccountSessions(db, accountId) {
  getStatement(db, "UPDATE sessions SET revoked = 1 WHERE account_id = ?").run(
    accountId,
  );
}

export function deleteSessionsUnusedSince(db, timestamp) {
  getStatement(db, "DELETE FROM sessions WHERE last_used_at < ?").run(
    timestamp,
  );
}
