import { createStore } from "zustand";

import {
  ASSIGNED_ORDERS_KEY,
  getWorkOrderKey,
  LIST_QUERY_KEYS,
} from "./offlineQueries";
import {
  FORMAT_1_CACHE_PREFIX,
  listKeys,
  QUERY_COPY_PREFIX,
  readCachedValues,
  readEntries,
  removeKeys,
} from "./storageKeys";
import { decodeQuery, encodeQuery } from "./storedFormats";

/** The name under which a query appears in the cache's `storedNames`. */
export function getCopyName(queryKey) {
  return queryKey.join("_");
}

/**
 * Copies the offline queries between the query cache and `cacheStorage`, most important first.
 * Its `store` holds `storedNames`, and `isFull` when the last save found no room.
 */
export function createOfflineCache({
  storage,
  cacheStorage,
  queryClient,
  withLock,
}) {
  const store = createStore(() => ({ storedNames: new Set(), isFull: false }));
  const storedDataByName = new Map();
  let keyPrefix = null;

  // Unobserved queries would otherwise be garbage-collected during a long day without signal.
  for (const [queryName] of [...LIST_QUERY_KEYS, getWorkOrderKey()])
    queryClient.setQueryDefaults([queryName], { gcTime: Infinity });

  function publishState(isFull) {
    store.setState({ storedNames: new Set(storedDataByName.keys()), isFull });
  }

  function listQueryKeys() {
    const assignedOrders = queryClient.getQueryData(ASSIGNED_ORDERS_KEY) ?? [];
    return [
      ...LIST_QUERY_KEYS,
      ...assignedOrders.map(({ id }) => getWorkOrderKey(id)),
    ];
  }

  async function writeChanges(prefix) {
    for (const queryKey of listQueryKeys()) {
      const name = getCopyName(queryKey);
      const data = queryClient.getQueryData(queryKey);
      if (!data || storedDataByName.get(name) === data) continue;
      await cacheStorage.setItem(
        `${prefix}${name}`,
        JSON.stringify(encodeQuery(queryKey, data)),
      );
      storedDataByName.set(name, data);
    }
  }

  async function reconcileCopies(prefix) {
    const storedKeys = new Set(await listKeys(cacheStorage, QUERY_COPY_PREFIX));
    const neededKeys = new Set(
      listQueryKeys().map((queryKey) => `${prefix}${getCopyName(queryKey)}`),
    );
    for (const name of storedDataByName.keys()) {
      const key = `${prefix}${name}`;
      if (!storedKeys.has(key) || !neededKeys.has(key))
        storedDataByName.delete(name);
    }
    await removeKeys(
      cacheStorage,
      [...storedKeys].filter((key) => !neededKeys.has(key)),
    );
    await writeChanges(prefix);
    await removeKeys(storage, await listKeys(storage, FORMAT_1_CACHE_PREFIX));
  }

  // What was written before a failure remains usable.
  function runWrite(write) {
    return withLock(
      "offlineCache",
      async () => keyPrefix && write(keyPrefix),
    ).then(
      () => publishState(false),
      () => publishState(true),
    );
  }

  async function evictAll() {
    storedDataByName.clear();
    publishState(false);
    await removeKeys(storage, await listKeys(storage, FORMAT_1_CACHE_PREFIX));
    await removeKeys(cacheStorage, await cacheStorage.getAllKeys());
  }

  function restoreQueries(storedQueries) {
    return storedQueries
      .map(decodeQuery)
      .filter(Boolean)
      .map(({ queryKey, data }) => [
        getCopyName(queryKey),
        queryClient.setQueryData(queryKey, data, { updatedAt: 1 }),
      ]);
  }

  return {
    store,
    evictAll,

    /** Writes the queries that changed. */
    save: () => runWrite(writeChanges),

    /** Saves, removes the copies that are no longer needed, and rewrites those that were evicted. */
    reconcile: () => runWrite(reconcileCopies),

    async load(memberId) {
      const prefix = `${QUERY_COPY_PREFIX}${memberId}_`;
      const [format1Entries, storedQueries] = await Promise.all([
        readEntries(storage, `${FORMAT_1_CACHE_PREFIX}${memberId}:`),
        readCachedValues(cacheStorage, prefix),
      ]);
      const format1Queries = format1Entries.map(([, value]) => value);
      // A null marks a copy as stored, but not yet in cacheStorage.
      for (const [name] of restoreQueries(format1Queries))
        storedDataByName.set(name, null);
      for (const [name, data] of restoreQueries(storedQueries))
        storedDataByName.set(name, data);
      keyPrefix = prefix;
      publishState(false);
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
