/**
 * The outbox's items, one storage key each. Storage is the source of truth, because browser
 * tabs share it; `store` mirrors the signed-in member's items for rendering.
 *
 * @typedef {object} OutboxItem
 * @property {number} formatVersion Changes only with a migration of stored items.
 * @property {string} id
 * @property {string} ownerId The member who made it.
 * @property {string} serverUrl
 * @property {number} sequence
 * @property {string | null} workOrderId
 * @property {string} [sourceWorkOrderId] The order that a moved record leaves.
 * @property {"logEntry" | "equipmentUse" | "statusChange" | "checklistItem" | "issue"} recordType
 * @property {string} recordId
 * @property {"create" | "patch" | "delete" | "attachPhoto"} action
 * @property {object} payload The request body.
 * @property {object} preview Names and rates for display, which are never sent.
 * @property {string} savedAt
 * @property {boolean} wasSent Whether a request was started, so that it may have arrived.
 * @property {"pending" | "needs_attention"} state
 * @property {string | null} lastError
 */
import { replaceEqualDeep } from "@tanstack/react-query";
import differenceBy from "lodash/differenceBy";
import sortBy from "lodash/sortBy";
import { createStore } from "zustand";

import { OUTBOX_PREFIX, readEntries, removeKeys } from "../storageKeys";

const FORMAT_VERSION = 1;

function getItemKey({ ownerId, id }) {
  return `${OUTBOX_PREFIX}${ownerId}:${id}`;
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
    const items = entries
      .map(([, item]) => item)
      .filter((item) => item.serverUrl === serverUrl);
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
    const entries = [...addedItems, ...replacedItems].map((item) => [
      getItemKey(item),
      JSON.stringify(item),
    ]);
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
      const nextSequence = (items.at(-1)?.sequence ?? 0) + 1;
      const addedItems = add.map((fields, index) =>
        buildItem(owner, fields, nextSequence + index),
      );

      await writeItems(addedItems, replace);
      await removeKeys(storage, remove.map(getItemKey));

      const keptItems = items
        .filter((item) => !remove.includes(item))
        .map((item) => replace.find(({ id }) => id === item.id) ?? item);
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
    getOwner: () => currentOwner,

    /** `owner` is `{ ownerId, serverUrl }`, or null after sign-out. */
    async setOwner(owner) {
      currentOwner = owner;
      store.setState({ items: [] });
      if (owner) await updateItems(() => ({}));
    },
  };
}
