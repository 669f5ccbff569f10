import { isUnfinished } from "@townkeep/domain/lifecycle.js";
import partition from "lodash/partition";
import { createStore } from "zustand";

import { listPhotos } from "../utils/photos";
import { ASSIGNED_ORDERS_KEY, getWorkOrderKey } from "./offlineQueries";
import { listKeys, PHOTO_COPY_PREFIX, removeKeys } from "./storageKeys";

/**
 * Small copies of the report and comment photos of the member's unfinished orders, as data URIs in
 * `cacheStorage`. Its `store` holds `isComplete`, which is true once every upload has one.
 */
export function createPhotoCopies({ services, api, queryClient }) {
  const { cacheStorage, downloadThumbnail, withLock } = services;
  const store = createStore(() => ({ isComplete: false }));
  const attemptedUrls = new Set();
  let memberId = null;

  const getStorageKey = ({ copyId }) =>
    `${PHOTO_COPY_PREFIX}${memberId}_${copyId}`;

  function listNeededPhotos() {
    return (queryClient.getQueryData(ASSIGNED_ORDERS_KEY) ?? [])
      .filter(isUnfinished)
      .flatMap(({ id }) => queryClient.getQueryData(getWorkOrderKey(id)) ?? [])
      .flatMap(({ issues, comments }) => [...issues, ...comments])
      .flatMap(listPhotos);
  }

  /** Resolves to whether all of `photos` were stored. It stops when the session ends. */
  async function storePhotos(photos) {
    const ownerId = memberId;
    let isComplete = true;
    for (const photo of photos) {
      try {
        const dataUri = await downloadThumbnail(
          photo.url
            ? { uri: photo.url }
            : api.describePhotoDownload(photo.key, "thumb"),
        );
        if (memberId !== ownerId) return false;
        await cacheStorage.setItem(getStorageKey(photo), dataUri);
      } catch {
        isComplete = false;
      }
    }
    return isComplete;
  }

  async function updateCopies() {
    const storedKeys = new Set(await listKeys(cacheStorage, PHOTO_COPY_PREFIX));
    if (!memberId) return;
    const photos = listNeededPhotos();
    const neededKeys = new Set(photos.map(getStorageKey));
    await removeKeys(
      cacheStorage,
      [...storedKeys].filter((key) => !neededKeys.has(key)),
    );

    const [links, uploads] = partition(
      photos.filter((photo) => !storedKeys.has(getStorageKey(photo))),
      "url",
    );
    if (uploads.length > 0) store.setState({ isComplete: false });
    store.setState({ isComplete: await storePhotos(uploads) });

    // Another host can be slow or gone, so each link is tried once per start and not awaited.
    const newLinks = links.filter(({ url }) => !attemptedUrls.has(url));
    for (const { url } of newLinks) attemptedUrls.add(url);
    storePhotos(newLinks);
  }

  return {
    store,
    refresh: () => withLock("photoCopies", updateCopies),

    /** Resolves to null when `photo` has no copy. */
    getUri: (photo) => cacheStorage.getItem(getStorageKey(photo)),

    setOwner(ownerId) {
      memberId = ownerId;
      attemptedUrls.clear();
      store.setState({ isComplete: false });
    },
  };
}
