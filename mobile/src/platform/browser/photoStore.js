import { createStore, del, get, keys, set } from "idb-keyval";

import { fetchLocalBlob, toDataUri } from "./blobs";

const store = createStore("townkeep", "unsent-photos");

/** Blobs in IndexedDB, because the picker's `blob:` URIs do not survive a reload. */
export const photoStore = {
  save: async (id, uri) => set(id, await fetchLocalBlob(uri), store),

  async getUri(id) {
    const blob = await get(id, store);
    return blob ? toDataUri(blob) : null;
  },

  getFilePart: async (id) => (await get(id, store)) ?? null,
  remove: (id) => del(id, store),
  listIds: () => keys(store),
};
