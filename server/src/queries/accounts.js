/** Logins. An account belongs to no organization until a member links to it. */
import { getStatement, insertRow } from "../db/statements.js";

const SELECT_ACCOUNT =
  "SELECT id, name, email, password_hash AS passwordHash FROM accounts";

export function findAccount(db, id) {
  return getStatement(db, `${SELECT_ACCOUNT} WHERE id = ?`).get(id);
}

export function findAccountByEmail(db, email) {
  return getStatement(db, `${SELECT_ACCOUNT} WHERE email = ?`).get(email);
}

export function insertAccount(db, account) {
  insertRow(db, "accounts", account);
}

export function updateAccountPassword(db, id, passwordHash) {
  getStatement(db, "UPDATE accounts SET password_hash = ? WHERE id = ?").run(
    passwordHash,
    id,
  );
}

export function updateAccountEmail(db, currentEmail, newEmail) {
  getStatement(db, "UPDATE accounts SET email = ? WHERE email = ?").run(
    newEmail,
    currentEmail,
  );
}
