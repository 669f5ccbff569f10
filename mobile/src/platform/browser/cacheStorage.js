import {
  createStore,
  delMany,
  get,
  keys,
  promisifyRequest,
  set,
} from "idb-keyval";

const store = createStore("townkeep-offline-copies", "copies");

/** IndexedDB, because localStorage holds only about 5 million characters, which the outbox needs. */
export const cacheStorage = {
  getAllKeys: () => keys(store),
  getItem: async (key) => (await get(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  multiRemove: (removedKeys) => delMany(removedKeys, store),

  getValues(keyPrefix) {
    const keyRange = IDBKeyRange.bound(keyPrefix, `${keyPrefix}\uffff`);
    return store("readonly", (objectStore) =>
      promisifyRequest(objectStore.getAll(keyRange)),
    );
  },
};
