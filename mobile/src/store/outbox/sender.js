import { planRejection } from "./plans";
import { sendItem, uploadPhoto } from "./sendItem";

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;

export function getRetryDelayMs(failureCount) {
  const delayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  return delayMs * (0.5 + Math.random() / 2);
}

/**
 * Sends the items that `findNextItem` chooses, one at a time, and retries with jittered backoff.
 * `onAccepted(item, record)` is awaited before the item is removed.
 */
export function createSender({
  lockName,
  findNextItem,
  itemStore,
  api,
  photoStore,
  withLock,
  onAccepted,
  onItemsSent,
}) {
  let failureCount = 0;
  let retryTimeout;
  let queuedPass = null;

  async function claimNextItem(owner, failedIds) {
    const { item } = await itemStore.updateItems((items) => {
      const nextItem = findNextItem(items, failedIds);
      return {
        item: nextItem,
        replace:
          nextItem && !nextItem.wasSent ? [{ ...nextItem, wasSent: true }] : [],
      };
    }, owner);
    return item;
  }

  async function deliverItem(owner, item) {
    function assertSameOwner() {
      if (itemStore.getOwner() !== owner)
        throw new Error(`Outbox owner changed while sending item ${item.id}`);
    }
    const { photoKey } = item.payload;
    if (photoKey)
      await uploadPhoto({ api, photoStore, assertSameOwner }, photoKey);

    // Both senders share this lock, so that a photo is never attached after its own removal.
    await withLock("outboxRequests", async () => {
      const { isQueued } = await itemStore.updateItems(
        (items) => ({ isQueued: items.some(({ id }) => id === item.id) }),
        owner,
      );
      if (!isQueued) return;
      assertSameOwner();
      const record = await sendItem(api, item);
      assertSameOwner();
      await onAccepted(item, record);
    });
    await itemStore.updateItems(
      (items) => ({ remove: items.filter(({ id }) => id === item.id) }),
      owner,
    );
    if (photoKey) await photoStore.remove(photoKey);
  }

  /** Resolves to whether something must be retried. */
  async function sendAvailableItems(owner) {
    const failedIds = new Set();
    let attemptCount = 0;
    while (itemStore.getOwner() === owner) {
      const item = await claimNextItem(owner, failedIds);
      if (!item) break;
      attemptCount += 1;
      try {
        await deliverItem(owner, item);
      } catch (error) {
        if (error.isRejection) {
          await itemStore.updateItems(
            (items) => planRejection(items, item.id, error.message),
            owner,
          );
          continue;
        }
        failedIds.add(item.id);
        // After a 5xx other orders may still succeed; after these, none can.
        if (error.isNetworkError || error.status === 401) break;
      }
    }
    if (attemptCount > failedIds.size) onItemsSent();
    return failedIds.size > 0;
  }

  async function runPass() {
    queuedPass = null;
    clearTimeout(retryTimeout);
    const owner = itemStore.getOwner();
    if (!owner) return;
    // A storage failure leaves the items as they were, so it is retried like a network failure.
    const mustRetry = await sendAvailableItems(owner).catch(() => true);
    failureCount = mustRetry ? failureCount + 1 : 0;
    if (mustRetry && itemStore.getOwner() === owner)
      retryTimeout = setTimeout(flush, getRetryDelayMs(failureCount));
  }

  /** Calls made while a pass is waiting for the lock share that pass. */
  function flush() {
    queuedPass ??= withLock(lockName, runPass);
    return queuedPass;
  }

  return { flush, cancelRetry: () => clearTimeout(retryTimeout) };
}
