import { setTimeout as delay } from "node:timers/promises";

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 20;

/** Polls `getValue` until it returns something truthy, and returns that. */
export async function waitUntil(getValue, description = String(getValue)) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(
    `Timed out after ${TIMEOUT_MS} ms waiting for ${description}`,
  );
}
