import { hash, verify } from "@node-rs/argon2";

/** Argon2id with the library's defaults. */
export function hashPassword(password) {
  return hash(password);
}

/** Does the same work when `account` is undefined, so that timing reveals no address. */
export async function verifyPassword(account, password) {
  if (account) return verify(account.passwordHash, password);
  await hashPassword(password);
  return false;
}
