import { hash, randomBytes } from "node:crypto";

/** A random token, code or key. Hexadecimal survives mail clients and double-click selection. */
export function generateSecret(byteCount = 32) {
  return randomBytes(byteCount).toString("hex");
}

/** A fast hash is enough, because generated secrets have at least 128 bits of entropy. */
export function hashSecret(secret) {
  return hash("sha256", secret);
}
