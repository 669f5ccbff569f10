/**
 * Which item may be sent next. `failedIds` holds the items that failed temporarily in the
 * current pass. Records and photos are chosen separately, so a slow upload delays no record.
 */

export function isPhotoItem(item) {
  return item.action === "attachPhoto";
}

export function needsAttention(item) {
  return item.state === "needs_attention";
}

/**
 * Items go in sequence within a work order. A rejected item blocks only later changes to its
 * own record and that order's later status changes.
 */
export function findNextRecordItem(items, failedIds) {
  const idsWithRejection = new Set();
  const idsAwaitingRetry = new Set();

  for (const item of items.filter((candidate) => !isPhotoItem(candidate))) {
    const affectedIds = [
      item.recordId,
      item.workOrderId,
      item.sourceWorkOrderId,
    ].filter(Boolean);
    const isBlockedByRejection =
      needsAttention(item) ||
      idsWithRejection.has(item.recordId) ||
      (item.recordType === "statusChange" &&
        idsWithRejection.has(item.workOrderId));

    if (isBlockedByRejection) {
      affectedIds.forEach((id) => idsWithRejection.add(id));
    } else if (
      failedIds.has(item.id) ||
      affectedIds.some((id) => idsAwaitingRetry.has(id))
    ) {
      affectedIds.forEach((id) => idsAwaitingRetry.add(id));
    } else {
      return item;
    }
  }
  return undefined;
}

/** A photo waits only for the creation of its own record, and for the removal of its other photos. */
export function findNextPhotoItem(items, failedIds) {
  const blockingItems = items.filter(
    (item) => item.action === "create" || item.payload.removePhotoKeys,
  );
  const blockedRecordIds = new Set(blockingItems.map((item) => item.recordId));
  return items.find(
    (item) =>
      isPhotoItem(item) &&
      !needsAttention(item) &&
      !failedIds.has(item.id) &&
      !blockedRecordIds.has(item.recordId),
  );
}
