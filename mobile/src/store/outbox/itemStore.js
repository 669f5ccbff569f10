/**
 * The outbox's items, one storage key each. Storage is the source of truth, because browser
 * tabs share it; `store` mirrors the signed-in member's items for rendering.
 *
 * @typedef {object} OutboxItem
 * @property {number} formatVersion Changes only with a migration of stored items.
 * @property {string} id
 * @property {string} ownerId The member who made it.
 * @property {string} serverUrl
 * @property {string} [ownerEmail] With `organizationId`, identifies the member across a restore.
 * @property {string} [organizationId]
 * @property {string | null} [restoreId] The server's latest restore when the owner signed in.
 * @property {boolean} [predatesRestore] Whether it was saved before that restore.
 * @property {number} sequence Also orders it among the accepted items.
 * @property {string | null} workOrderId
 * @property {string} [sourceWorkOrderId] The order that a moved record leaves.
 * @property {string} recordType A key of RECORD_TYPES.
 * @property {string} recordId
 * @property {"create" | "patch" | "delete" | "attachPhoto"} action
 * @property {object} payload The request body.
 * @property {object} preview Names and rates for display, which are never sent.
 * @property {string} savedAt
 * @property {boolean} wasSent Whether a request was started, so that it may have arrived.
 * @property {"pending" | "needs_attention"} state
 * @property {string | null} lastError The message of its rejection.
 * @property {string | null} [errorCode] The code of its rejection.
 */
import { replaceEqualDeep } from "@tanstack/react-query";
import differenceBy from "lodash/differenceBy";
import keyBy from "lodash/keyBy";
import sortBy from "lodash/sortBy";
import { createStore } from "zustand";

import { OUTBOX_PREFIX, readEntries, removeKeys } from "../storageKeys";
import { getRecordType } from "./recordTypes";

const FORMAT_VERSION = 1;

export function getItemKey({ ownerId, id }) {
  return `${OUTBOX_PREFIX}${ownerId}:${id}`;
}

export function toStorageEntry(item) {
  return [getItemKey(item), JSON.stringify(item)];
}

/** The items of every member who has used this device. */
export async function readAllItems(storage) {
  return (await readEntries(storage, OUTBOX_PREFIX)).map(([, item]) => item);
}

/** `onRemovedByOtherTab` is called when another browser tab has removed items. */
export function createItemStore({
  storage,
  withLock,
  createId,
  clock,
  onRemovedByOtherTab,
}) {
  const store = createStore(() => ({ items: [] }));
  let currentOwner = null;

  async function readItems({ ownerId, serverUrl }) {
    const entries = await readEntries(storage, `${OUTBOX_PREFIX}${ownerId}:`);
    // An item of an unknown type is left to the browser tab with the newer release that made it.
    const items = entries
      .map(([, item]) => item)
      .filter((item) => item.serverUrl === serverUrl && getRecordType(item));
    return sortBy(items, "sequence");
  }

  function buildItem(owner, fields, sequence) {
    const defaults = {
      workOrderId: null,
      payload: {},
      preview: {},
      savedAt: clock.now(),
    };
    const initialState = { wasSent: false, state: "pending", lastError: null };
    return {
      formatVersion: FORMAT_VERSION,
      id: createId(),
      ...owner,
      sequence,
      ...defaults,
      ...fields,
      ...initialState,
    };
  }

  async function writeItems(addedItems, replacedItems) {
    const entries = [...addedItems, ...replacedItems].map(toStorageEntry);
    if (entries.length === 0) return;
    try {
      await storage.multiSet(entries);
    } catch (error) {
      // multiSet is not atomic in a browser, and half of a crew's entries must not be sent.
      await removeKeys(storage, addedItems.map(getItemKey));
      throw error;
    }
  }

  /**
   * Applies `planChanges(items)`, which returns `{ add, replace, remove }`, under a lock.
   * Resolves to that plan once storage holds the result.
   */
  function updateItems(planChanges, owner = currentOwner) {
    return withLock("outboxItems", async () => {
      const items = await readItems(owner);
      const plan = planChanges(items);
      const { add = [], replace = [], remove = [] } = plan;
      // The time in microseconds keeps the sequence rising when the outbox has been empty.
      const nextSequence = Math.max(
        (items.at(-1)?.sequence ?? 0) + 1,
        Date.parse(clock.now()) * 1000,
      );
      const addedItems = add.map((fields, index) =>
        buildItem(owner, fields, nextSequence + index),
      );

      await writeItems(addedItems, replace);
      await removeKeys(storage, remove.map(getItemKey));

      const replacementsById = keyBy(replace, "id");
      const keptItems = differenceBy(items, remove, "id").map(
        (item) => replacementsById[item.id] ?? item,
      );
      if (owner === currentOwner) {
        if (differenceBy(store.getState().items, items, "id").length > 0)
          onRemovedByOtherTab();
        store.setState((state) => ({
          items: replaceEqualDeep(state.items, [...keptItems, ...addedItems]),
        }));
      }
      return plan;
    });
  }

  return {
    store,
    updateItems,
    hasItem: async (item) => (await storage.getItem(getItemKey(item))) !== null,
    getOwner: () => currentOwner,

    /** `owner` holds the fields that name an item's owner, and is null after sign-out. */
    async setOwner(owner) {
      currentOwner = owner;
      store.setState({ items: [] });
      if (owner) await updateItems(() => ({}));
    },
  };
}
