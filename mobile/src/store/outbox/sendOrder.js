/**
 * Which items may be sent, and in what order. `failedIds` holds the items that failed temporarily
 * in the current pass. Records and photos are chosen separately, so a slow upload delays no record.
 */
import { getParentIds } from "./recordTypes";

export function isPhotoItem(item) {
  return item.action === "attachPhoto";
}

export function isCreateItem(item) {
  return item.action === "create";
}

export function needsAttention(item) {
  return item.state === "needs_attention";
}

export function collectRecordIds(items) {
  return new Set(items.map((item) => item.recordId));
}

/** Items that share one of these ids are sent in sequence. */
export function getAffectedIds(item) {
  return [item.recordId, item.sourceWorkOrderId, ...getParentIds(item)].filter(
    Boolean,
  );
}

/**
 * A rejected item holds back only later changes to its own record. A record that the server does
 * not have yet also holds back the records that refer to it.
 */
export function listSendableRecordItems(items, failedIds) {
  const uncreatedIds = collectRecordIds(items.filter(isCreateItem));
  const heldRecordIds = new Set();
  const idsAwaitingRetry = new Set();
  const sendableItems = [];

  for (const item of items.filter((candidate) => !isPhotoItem(candidate))) {
    const affectedIds = getAffectedIds(item);
    if (
      needsAttention(item) ||
      heldRecordIds.has(item.recordId) ||
      getParentIds(item).some((id) => uncreatedIds.has(id))
    ) {
      heldRecordIds.add(item.recordId);
    } else if (
      failedIds.has(item.id) ||
      affectedIds.some((id) => idsAwaitingRetry.has(id))
    ) {
      affectedIds.forEach((id) => idsAwaitingRetry.add(id));
    } else {
      uncreatedIds.delete(item.recordId);
      sendableItems.push(item);
    }
  }
  return sendableItems;
}

/** A photo waits only for the creation of its own record, and for the removal of its other photos. */
export function listSendablePhotoItems(items, failedIds) {
  const blockedRecordIds = collectRecordIds(
    items.filter((item) => isCreateItem(item) || item.payload.removePhotoKeys),
  );
  return items.filter(
    (item) =>
      isPhotoItem(item) &&
      !needsAttention(item) &&
      !failedIds.has(item.id) &&
      !blockedRecordIds.has(item.recordId),
  );
}
