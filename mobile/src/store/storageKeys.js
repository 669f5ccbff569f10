/** Every key that the app writes to AsyncStorage and to the `cacheStorage` service. */
import attempt from "lodash/attempt";
import isError from "lodash/isError";

export const SESSION_KEY = "townkeep:session";
export const SIGN_OUT_PREFIX = "townkeep:signOut:";
export const CLOCK_OFFSET_KEY = "townkeep:clockOffset";
export const CLOCK_READINGS_KEY = "townkeep:clockReadings";
export const OPEN_PICKER_KEY = "townkeep:openPicker";
export const LAUNCH_CODE_KEY = "townkeep:launchCode";
export const OUTBOX_PREFIX = "townkeep:outbox:";
export const ACCEPTED_PREFIX = "townkeep:accepted:";
export const MEMBER_STATE_PREFIX = "townkeep:member:";
/** Where release 1 kept its offline copies. They are moved to `cacheStorage`. */
export const FORMAT_1_CACHE_PREFIX = "townkeep:cache:";

// A key in `cacheStorage` is a file name on a phone.
export const QUERY_COPY_PREFIX = "query_";
export const PHOTO_COPY_PREFIX = "photo_";

export async function listKeys(storage, prefix) {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** `[key, parsedValue]` for every key that starts with `prefix`. */
export async function readEntries(storage, prefix) {
  const keys = await listKeys(storage, prefix);
  const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
  // Another browser tab can remove a key between the two reads, and a value can be corrupt.
  return entries
    .filter(([, json]) => json !== null)
    .map(([key, json]) => [key, attempt(JSON.parse, json)])
    .filter(([, value]) => !isError(value));
}

/** The parsed values in `cacheStorage` whose keys start with `prefix`. */
export async function readCachedValues(cacheStorage, prefix) {
  // A crash can truncate a file.
  return (await cacheStorage.getValues(prefix))
    .map((json) => attempt(JSON.parse, json))
    .filter((value) => !isError(value));
}

export async function removeKeys(storage, keys) {
  // The native module rejects an empty list.
  if (keys.length > 0) await storage.multiRemove(keys);
}
