/** Every key that the app writes to AsyncStorage. Values are JSON. */

export const SESSION_KEY = "townkeep:session";
export const CLOCK_OFFSET_KEY = "townkeep:clockOffset";
export const OUTBOX_PREFIX = "townkeep:outbox:";
export const CACHE_PREFIX = "townkeep:cache:";
export const MEMBER_STATE_PREFIX = "townkeep:member:";

export async function listKeys(storage, prefix) {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** `[key, parsedValue]` for every key that starts with `prefix`. */
export async function readEntries(storage, prefix) {
  const keys = await listKeys(storage, prefix);
  const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
  // Another browser tab can remove a key between the two reads.
  return entries
    .filter(([, json]) => json !== null)
    .map(([key, json]) => [key, JSON.parse(json)]);
}

export async function removeKeys(storage, keys) {
  // The native module rejects an empty list.
  if (keys.length > 0) await storage.multiRemove(keys);
}
