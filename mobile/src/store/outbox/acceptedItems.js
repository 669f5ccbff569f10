/**
 * Copies of the items that the server accepted, each with its `acceptedAt`, and their photos. They
 * are sent again if the server is restored from an older backup, and give way to unsent work.
 */
import {
  addMilliseconds,
  DAY_MS,
  HOUR_MS,
} from "@townkeep/domain/timeSpans.js";
import orderBy from "lodash/orderBy";

import { ACCEPTED_PREFIX, readEntries, removeKeys } from "../storageKeys";
import { isPhotoItem } from "./sendOrder";

const RETENTION_MS = 14 * DAY_MS;
const PRUNE_INTERVAL_MS = HOUR_MS;
// Browsers hold about 5 million characters. The rest is for the outbox and drafts.
const MAX_TOTAL_LENGTH = 3_000_000;
const MAX_PHOTO_COUNT = 300;

function getAcceptedKey({ id }) {
  return `${ACCEPTED_PREFIX}${id}`;
}

/** The accepted items of every member who has used this device. */
export async function readAcceptedItems(storage) {
  return (await readEntries(storage, ACCEPTED_PREFIX)).map(([, item]) => item);
}

/** Removes the copies and leaves their photos. */
export function removeAcceptedItems(storage, items) {
  return removeKeys(storage, items.map(getAcceptedKey));
}

function listExpiredItems(items, now) {
  const oldestAcceptedAt = addMilliseconds(now, -RETENTION_MS);
  let totalLength = 0;
  let photoCount = 0;
  return orderBy(items, "acceptedAt", "desc").filter((item) => {
    totalLength += JSON.stringify(item).length;
    if (isPhotoItem(item)) photoCount += 1;
    return (
      item.acceptedAt < oldestAcceptedAt ||
      totalLength > MAX_TOTAL_LENGTH ||
      (isPhotoItem(item) && photoCount > MAX_PHOTO_COUNT)
    );
  });
}

export function createAcceptedItems({ storage, photoStore }, clock) {
  let nextPruneAt = "";

  async function deleteItems(selectItems) {
    const items = selectItems(await readAcceptedItems(storage));
    await removeAcceptedItems(storage, items);
    for (const { payload } of items.filter(isPhotoItem))
      await photoStore.remove(payload.photoKey);
  }

  return {
    evictAll: () => deleteItems((items) => items),

    async addItems(items) {
      const acceptedAt = clock.now();
      await storage.multiSet(
        items.map((item) => [
          getAcceptedKey(item),
          JSON.stringify({ ...item, acceptedAt }),
        ]),
      );
    },

    /** Deletes what is too old or over the limits. It reads every copy, so it acts once an hour. */
    async prune() {
      const now = clock.now();
      if (now < nextPruneAt) return;
      nextPruneAt = addMilliseconds(now, PRUNE_INTERVAL_MS);
      await deleteItems((items) => listExpiredItems(items, now));
    },

    /** A view of `photoStore` whose `save` deletes the sent photos when there is no room. */
    priorityPhotoStore: {
      ...photoStore,
      async save(key, uri) {
        try {
          await photoStore.save(key, uri);
        } catch {
          await deleteItems((items) => items.filter(isPhotoItem));
          await photoStore.save(key, uri);
        }
      },
    },
  };
}
