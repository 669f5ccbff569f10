/**
 * Recovers a member's work after the server was restored from a backup. `restores` is the server's
 * history of them, as `{ id, backupAt }`, oldest first. A restore ends every session, so a device
 * learns of it at sign-in.
 */
import { addMilliseconds } from "@townkeep/domain/timeSpans.js";
import chunk from "lodash/chunk";
import differenceBy from "lodash/differenceBy";
import isMatch from "lodash/isMatch";
import mapValues from "lodash/mapValues";

import { MEMBER_STATE_PREFIX, readEntries, removeKeys } from "../storageKeys";
import { readAcceptedItems, removeAcceptedItems } from "./acceptedItems";
import { getItemKey, readAllItems, toStorageEntry } from "./itemStore";
import { collectRecordIds, isPhotoItem } from "./sendOrder";

// Covers the error of the device's corrected clock. Sending a record that was not lost changes nothing.
const CLOCK_MARGIN_MS = 60_000;
// An item is stored twice while it is moved, and storage may be nearly full.
const ITEMS_PER_WRITE = 50;

/** Someone hired after the backup has a new member id, and is recognized by their e-mail address. */
function belongsToOwner(item, owner) {
  if (item.serverUrl !== owner.serverUrl) return false;
  if (item.ownerId === owner.ownerId) return true;
  return (
    item.restoreId !== owner.restoreId &&
    item.organizationId === owner.organizationId &&
    item.ownerEmail === owner.ownerEmail
  );
}

function wasLostInRestore({ restoreId, acceptedAt }, restores) {
  return restores
    .slice(restores.findIndex(({ id }) => id === restoreId) + 1)
    .some(
      ({ backupAt }) =>
        addMilliseconds(acceptedAt, CLOCK_MARGIN_MS) >= backupAt,
    );
}

/** Photos are sent after every other change, so one that was later removed would come back. */
function excludeRemovedPhotos(lostItems, allItems) {
  const deletedIds = collectRecordIds(
    allItems.filter((item) => item.action === "delete"),
  );
  const removedKeys = new Set(
    allItems.flatMap((item) => item.payload.removePhotoKeys ?? []),
  );
  return lostItems.filter(
    (item) =>
      !isPhotoItem(item) ||
      !(
        deletedIds.has(item.recordId) || removedKeys.has(item.payload.photoKey)
      ),
  );
}

function assignOwner(item, owner) {
  return {
    ...item,
    ...owner,
    payload: mapValues(item.payload, (value) =>
      value === item.ownerId ? owner.ownerId : value,
    ),
    predatesRestore:
      item.predatesRestore || (item.restoreId ?? null) !== owner.restoreId,
  };
}

/** Writes each item to the outbox of `owner` before `removeOriginals`, so that a crash loses none. */
async function moveToOutbox(storage, owner, items, removeOriginals) {
  for (const someItems of chunk(items, ITEMS_PER_WRITE)) {
    await storage.multiSet(
      someItems.map((item) => toStorageEntry(assignOwner(item, owner))),
    );
    await removeOriginals(someItems);
  }
}

/** Gives `ownerId` the drafts and timer of the former member ids in `items`. */
async function moveMemberState(storage, ownerId, items) {
  const formerIds = new Set(items.map((item) => item.ownerId));
  formerIds.delete(ownerId);
  for (const formerId of formerIds) {
    const prefix = `${MEMBER_STATE_PREFIX}${formerId}:`;
    for (const [key, value] of await readEntries(storage, prefix)) {
      await storage.setItem(
        key.replace(formerId, ownerId),
        JSON.stringify(value).replaceAll(formerId, ownerId),
      );
      await removeKeys(storage, [key]);
    }
  }
}

/**
 * Queues what the server accepted from `owner` and then lost, and updates the owner's fields in
 * their unsent items. Resolves to the number of lost items.
 */
export async function recoverItems(storage, owner, restores) {
  const isOwn = (item) => belongsToOwner(item, owner);
  const unsentItems = (await readAllItems(storage)).filter(isOwn);
  const acceptedItems =
    restores.length > 0 ? (await readAcceptedItems(storage)).filter(isOwn) : [];
  const allItems = [...acceptedItems, ...unsentItems];
  const lostItems = excludeRemovedPhotos(
    differenceBy(acceptedItems, unsentItems, "id").filter((item) =>
      wasLostInRestore(item, restores),
    ),
    allItems,
  );

  await moveMemberState(storage, owner.ownerId, allItems);
  await moveToOutbox(storage, owner, lostItems, (items) =>
    removeAcceptedItems(storage, items),
  );
  await moveToOutbox(
    storage,
    owner,
    unsentItems.filter((item) => !isMatch(item, owner)),
    (items) =>
      removeKeys(
        storage,
        items.filter((item) => item.ownerId !== owner.ownerId).map(getItemKey),
      ),
  );
  return lostItems.length;
}
