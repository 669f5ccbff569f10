/**
 * What each act does to the outbox, as pure functions that return `{ add, replace, remove }`.
 * A `target` is `{ recordType, recordId, workOrderId, preview }`.
 */
import isEmpty from "lodash/isEmpty";
import omit from "lodash/omit";

import { isPhotoItem, needsAttention } from "./sendOrder";

const RETRY_STATE = { state: "pending", lastError: null };

function buildPhotoItems(target, photoKeys) {
  return photoKeys.map((photoKey) => ({
    ...target,
    action: "attachPhoto",
    payload: { photoKey },
  }));
}

function listRecordItems(items, recordId) {
  const recordItems = items.filter((item) => item.recordId === recordId);
  return {
    recordItems,
    createItem: recordItems.find((item) => item.action === "create"),
  };
}

/** Each record is `{ ...target, payload, photoKeys }`. */
export function planCreate(records) {
  return {
    add: records.flatMap(({ payload, photoKeys = [], ...target }) => [
      { ...target, action: "create", payload },
      ...buildPhotoItems(target, photoKeys),
    ]),
  };
}

/**
 * The changes are merged into the record's queued create and rejected patches, which gives those
 * a new chance. A PATCH follows unless the create is certain not to have arrived.
 */
export function planUpdate(
  items,
  target,
  { changes, updatedAt, addedPhotoKeys = [], removedPhotoKeys = [] },
) {
  const { recordItems, createItem } = listRecordItems(items, target.recordId);
  const removedItems = recordItems.filter((item) =>
    removedPhotoKeys.includes(item.payload.photoKey),
  );

  function reviseItem(item) {
    const revisedItem = {
      ...item,
      workOrderId: target.workOrderId,
      preview: { ...item.preview, ...target.preview },
    };
    const takesChanges =
      item === createItem || (item.action === "patch" && needsAttention(item));
    return takesChanges
      ? {
          ...revisedItem,
          payload: { ...item.payload, ...changes },
          ...RETRY_STATE,
        }
      : revisedItem;
  }

  const patch =
    removedPhotoKeys.length > 0
      ? { ...changes, removePhotoKeys: removedPhotoKeys }
      : changes;
  // The server has no way to edit a report, so only its rejected create can be revised.
  const needsPatch =
    !isEmpty(patch) &&
    (!createItem || createItem.wasSent) &&
    target.recordType !== "issue";
  const patchItems = needsPatch
    ? [{ ...target, action: "patch", payload: { ...patch, updatedAt } }]
    : [];

  return {
    add: [...patchItems, ...buildPhotoItems(target, addedPhotoKeys)],
    replace: recordItems
      .filter((item) => !removedItems.includes(item))
      .map(reviseItem),
    remove: removedItems,
  };
}

/** A create that may still be on its way stays ahead of the DELETE, so it cannot arrive after it. */
export function planDelete(items, target) {
  const { recordItems, createItem } = listRecordItems(items, target.recordId);
  if (createItem && !createItem.wasSent) return { remove: recordItems };
  return {
    add: [
      {
        ...target,
        action: "delete",
        payload: { mayNotExist: Boolean(createItem) },
      },
    ],
    remove: recordItems.filter(
      (item) => item !== createItem || needsAttention(item),
    ),
  };
}

export function planRetry(items, itemId) {
  return {
    replace: items
      .filter(({ id }) => id === itemId)
      .map((item) => ({ ...item, ...RETRY_STATE })),
  };
}

/** Discards a rejected item. A rejected create was never stored, so its dependents go with it. */
export function planDiscard(items, itemId) {
  const item = items.find(
    (candidate) =>
      candidate.id === itemId &&
      (needsAttention(candidate) || isPhotoItem(candidate)),
  );
  if (!item) return {};
  return {
    remove:
      item.action === "create"
        ? listRecordItems(items, item.recordId).recordItems
        : [item],
  };
}

/** The record's own fields in a queued request. */
export function getPayloadFields(item) {
  return omit(item.payload, ["updatedAt", "removePhotoKeys"]);
}
