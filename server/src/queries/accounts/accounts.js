/** Logins. An account belongs to no organization until a member links to it. */
import { getStatement, insertRow } from "../../db/statements.js";

const SELECT_ACCOUNT = `
  SELECT id, name, email, pending_email AS pendingEmail, password_hash AS passwordHash,
         password_changed_at AS passwordChangedAt
  FROM accounts`;

export function findAccount(db, id) {
  return getStatement(db, `${SELECT_ACCOUNT} WHERE id = ?`).get(id);
}

export function findAccountByEmail(db, email) {
  return getStatement(db, `${SELECT_ACCOUNT} WHERE email = ?`).get(email);
}

export function insertAccount(db, account) {
  insertRow(db, "accounts", account);
}

export function updateAccountPassword(db, id, passwordHash, now) {
  const sql =
    "UPDATE accounts SET password_hash = ?, password_changed_at = ? WHERE id = ?";
  getStatement(db, sql).run(passwordHash, now, id);
}

export function updatePendingEmail(db, id, email) {
  const sql = "UPDATE accounts SET pending_email = ? WHERE id = ?";
  getStatement(db, sql).run(email, id);
}

export function applyPendingEmail(db, id) {
  const sql =
    "UPDATE accounts SET email = pending_email, pending_email = NULL WHERE id = ?";
  getStatement(db, sql).run(id);
}
