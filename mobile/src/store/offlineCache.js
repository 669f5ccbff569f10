import {
  ASSIGNED_ORDERS_KEY,
  getWorkOrderKey,
  PICK_LIST_KEYS,
} from "./offlineQueries";
import { CACHE_PREFIX, listKeys, readEntries, removeKeys } from "./storageKeys";

// Browsers hold about 5 million characters and Android 2 MB per value. The rest is for the outbox.
const MAX_TOTAL_LENGTH = 2_000_000;
const MAX_VALUE_LENGTH = 600_000;

/** Copies the offline queries between the query cache and storage, most important first. */
export function createOfflineCache({ storage, queryClient, withLock }) {
  const storedByKey = new Map();
  let keyPrefix = null;

  // Unobserved queries would otherwise be garbage-collected during a long day without signal.
  for (const [queryName] of [
    ASSIGNED_ORDERS_KEY,
    ...PICK_LIST_KEYS,
    getWorkOrderKey(),
  ]) {
    queryClient.setQueryDefaults([queryName], { gcTime: Infinity });
  }

  function listEntriesWithinBudget() {
    const assignedOrders = queryClient.getQueryData(ASSIGNED_ORDERS_KEY) ?? [];
    const queryKeys = [
      ASSIGNED_ORDERS_KEY,
      ...PICK_LIST_KEYS,
      ...assignedOrders.map(({ id }) => getWorkOrderKey(id)),
    ];
    const entries = new Map();
    let totalLength = 0;
    for (const queryKey of queryKeys) {
      const data = queryClient.getQueryData(queryKey);
      if (!data) continue;
      const key = `${keyPrefix}${queryKey.join(":")}`;
      const stored = storedByKey.get(key);
      const entry =
        stored?.data === data
          ? stored
          : { data, json: JSON.stringify({ queryKey, data }) };
      if (
        entry.json.length > MAX_VALUE_LENGTH ||
        totalLength + entry.json.length > MAX_TOTAL_LENGTH
      )
        continue;
      totalLength += entry.json.length;
      entries.set(key, entry);
    }
    return entries;
  }

  async function writeChanges() {
    if (!keyPrefix) return;
    const entries = listEntriesWithinBudget();
    const staleKeys = (await listKeys(storage, CACHE_PREFIX)).filter(
      (key) => !entries.has(key),
    );
    await removeKeys(storage, staleKeys);
    staleKeys.forEach((key) => storedByKey.delete(key));

    for (const [key, entry] of entries) {
      if (storedByKey.get(key) === entry) continue;
      await storage.setItem(key, entry.json);
      storedByKey.set(key, entry);
    }
  }

  async function evictAll() {
    storedByKey.clear();
    await removeKeys(storage, await listKeys(storage, CACHE_PREFIX));
  }

  return {
    evictAll,

    /** Resolves to false when storage is full. What was written until then remains usable. */
    save: () =>
      withLock("offlineCache", writeChanges).then(
        () => true,
        () => false,
      ),

    async load(memberId) {
      const prefix = `${CACHE_PREFIX}${memberId}:`;
      for (const [key, value] of await readEntries(storage, prefix)) {
        const data = queryClient.setQueryData(value.queryKey, value.data, {
          updatedAt: 1,
        });
        storedByKey.set(key, { data, json: JSON.stringify(value) });
      }
      keyPrefix = prefix;
    },

    clear() {
      keyPrefix = null;
      queryClient.clear();
      return withLock("offlineCache", evictAll);
    },
  };
}

/** A view of `storage` whose writes evict the cache and try again when there is no room. */
export function createPriorityStorage(storage, offlineCache) {
  async function writeWithEviction(write) {
    try {
      await write();
    } catch {
      await offlineCache.evictAll();
      await write().catch((cause) => {
        throw new Error(
          "This device has no room left, so this was not saved. Free some space and try again.",
          { cause },
        );
      });
    }
  }
  return {
    ...storage,
    setItem: (key, value) =>
      writeWithEviction(() => storage.setItem(key, value)),
    multiSet: (entries) => writeWithEviction(() => storage.multiSet(entries)),
  };
}
