import { createStore, delMany, get, getMany, keys, set } from "idb-keyval";

const store = createStore("townkeep-offline-copies", "copies");

/** IndexedDB, because localStorage holds only about 5 million characters, which the outbox needs. */
export const cacheStorage = {
  getAllKeys: () => keys(store),
  getItem: async (key) => (await get(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  multiRemove: (removedKeys) => delMany(removedKeys, store),

  async multiGet(requestedKeys) {
    const values = await getMany(requestedKeys, store);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
};
