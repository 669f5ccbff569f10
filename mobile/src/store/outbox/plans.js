/**
 * What each action does to the outbox, as pure functions that return `{ add, replace, remove }`.
 * A `target` is `{ recordType, recordId, workOrderId, preview }`.
 */
import groupBy from "lodash/groupBy";
import isEmpty from "lodash/isEmpty";
import omit from "lodash/omit";
import partition from "lodash/partition";
import pick from "lodash/pick";
import union from "lodash/union";

import { getParentIds, getRecordType } from "./recordTypes";
import {
  collectRecordIds,
  isCreateItem,
  isPhotoItem,
  needsAttention,
} from "./sendOrder";

const RETRY_STATE = { state: "pending", lastError: null, errorCode: null };

/** A PDF travels as a photo does, with its `pdf: { name, size }` in the payload. */
function buildPhotoItems(target, photoKeys, files = []) {
  return [
    ...photoKeys.map((photoKey) => ({ photoKey })),
    ...files.map(({ key, name, size }) => ({
      photoKey: key,
      pdf: { name, size },
    })),
  ].map((payload) => ({ ...target, action: "attachPhoto", payload }));
}

function listRecordItems(items, recordId) {
  const recordItems = items.filter((item) => item.recordId === recordId);
  return {
    recordItems,
    createItem: recordItems.find(isCreateItem),
  };
}

function reviseItem(item, changes, preview) {
  return {
    ...item,
    ...RETRY_STATE,
    workOrderId: changes.workOrderId ?? item.workOrderId,
    payload: { ...item.payload, ...changes },
    preview: { ...item.preview, ...preview },
  };
}

/** Each record is `{ ...target, payload, photoKeys, files }`. */
export function planCreate(records) {
  return {
    add: records.flatMap(({ payload, photoKeys = [], files, ...target }) => [
      { ...target, action: "create", payload },
      ...buildPhotoItems(target, photoKeys, files),
    ]),
  };
}

/**
 * The changes are merged into the record's rejected items, which resets them to pending, and
 * into a create that was never sent. A PATCH follows unless that create alone carries them.
 */
export function planUpdate(
  items,
  target,
  {
    changes,
    updatedAt,
    addedPhotoKeys = [],
    addedFiles,
    removedPhotoKeys = [],
  },
) {
  const { recordItems, createItem } = listRecordItems(items, target.recordId);
  // A move is never merged, because later items may rely on the record having been on its first order.
  const canRewriteCreate =
    createItem?.wasSent === false &&
    !recordItems.some((item) => item.action === "patch") &&
    !changes.workOrderId;

  // Items that wait for a rejected job move with their record, or they would still wait for it.
  const blockedItems = changes.workOrderId
    ? listDependentItems(
        items,
        collectRecordIds(items.filter(isCreateItem).filter(needsAttention)),
      )
    : [];
  const isRejectedEdit = (item) =>
    (needsAttention(item) || blockedItems.includes(item)) &&
    ["create", "patch"].includes(item.action);
  const revisedItems = (
    canRewriteCreate ? [createItem] : recordItems.filter(isRejectedEdit)
  ).map((item) => reviseItem(item, changes, target.preview));

  const [removedPhotoItems, keptPhotoItems] = partition(
    recordItems.filter(isPhotoItem),
    (item) => removedPhotoKeys.includes(item.payload.photoKey),
  );
  const movedPhotoItems = changes.workOrderId
    ? keptPhotoItems.map((item) => ({
        ...item,
        ...pick(target, ["workOrderId", "preview"]),
      }))
    : [];

  const patch =
    removedPhotoKeys.length > 0
      ? { ...changes, removePhotoKeys: removedPhotoKeys }
      : changes;
  const needsPatch =
    !isEmpty(patch) &&
    !canRewriteCreate &&
    !getRecordType(target).isFinalOnceAccepted;
  const patchItems = needsPatch
    ? [{ ...target, action: "patch", payload: { ...patch, updatedAt } }]
    : [];

  return {
    add: [
      ...patchItems,
      ...buildPhotoItems(target, addedPhotoKeys, addedFiles),
    ],
    replace: [...revisedItems, ...movedPhotoItems],
    remove: removedPhotoItems,
  };
}

/**
 * A pending create stays ahead of the DELETE. It may be in flight, and later items may rely on it,
 * such as a Pause of the order that it started.
 */
export function planDelete(items, target, deletedAt) {
  const { recordItems, createItem } = listRecordItems(items, target.recordId);
  if (createItem && needsAttention(createItem)) return { remove: recordItems };
  return {
    add: [
      {
        ...target,
        action: "delete",
        payload: { deletedAt },
      },
    ],
    remove: recordItems.filter(
      (item) => isPhotoItem(item) || needsAttention(item),
    ),
  };
}

/** A rejection needs attention unless the member has since deleted or corrected the record. */
function planRejection(recordItems, { item: { id: itemId }, error }) {
  const item = recordItems.find(({ id }) => id === itemId);
  if (!item) return {};
  if (
    recordItems.some((other) => other !== item && other.action === "delete")
  ) {
    return { remove: isCreateItem(item) ? recordItems : [item] };
  }

  const patchItems = recordItems.filter(({ action }) => action === "patch");
  if (!isCreateItem(item) || patchItems.length === 0) {
    const rejectedState = {
      state: "needs_attention",
      lastError: error.message,
      errorCode: error.code,
    };
    return { replace: [{ ...item, ...rejectedState }] };
  }
  const correctedItem = patchItems.reduce(
    (merged, patch) =>
      reviseItem(merged, getPayloadFields(patch), patch.preview),
    item,
  );
  return { replace: [correctedItem], remove: patchItems };
}

/** Takes the result of sendBatch, in which a record has at most one rejection. */
export function planBatchResults(items, { accepted, rejected }) {
  const acceptedIds = new Set(accepted.map(({ item }) => item.id));
  const [acceptedItems, otherItems] = partition(items, ({ id }) =>
    acceptedIds.has(id),
  );
  const itemsByRecordId = groupBy(otherItems, "recordId");
  const plans = rejected.map((rejection) =>
    planRejection(itemsByRecordId[rejection.item.recordId] ?? [], rejection),
  );
  return {
    replace: plans.flatMap(({ replace = [] }) => replace),
    remove: [...acceptedItems, ...plans.flatMap(({ remove = [] }) => remove)],
  };
}

export function planRetry(items, itemIds) {
  return {
    replace: items
      .filter(({ id }) => itemIds.includes(id))
      .map((item) => ({ ...item, ...RETRY_STATE })),
  };
}

/** The items of `recordIds`, and of every record that cannot be created without one of them. */
function listDependentItems(items, recordIds) {
  const dependentItems = items.filter((item) =>
    [item.recordId, ...getParentIds(item)].some((id) => recordIds.has(id)),
  );
  const createdIds = collectRecordIds(dependentItems.filter(isCreateItem));
  return createdIds.size > recordIds.size
    ? listDependentItems(items, createdIds)
    : dependentItems;
}

/** Discards rejected items. A rejected create was never stored, so its dependents go with it. */
export function planDiscard(items, itemIds) {
  const rejectedItems = items.filter(
    (item) => itemIds.includes(item.id) && needsAttention(item),
  );
  const recordIds = collectRecordIds(rejectedItems.filter(isCreateItem));
  return { remove: union(rejectedItems, listDependentItems(items, recordIds)) };
}

/** The record's own fields in a queued request. */
export function getPayloadFields(item) {
  return omit(item.payload, ["updatedAt", "removePhotoKeys"]);
}
