import { RequestError } from "../../api/RequestError";
import { planBatchResults } from "./plans";
import { sendBatch } from "./sendBatch";

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;
// Each batch reads the whole outbox, so only batches that grow with it keep a drain linear.
const BATCH_FRACTION = 1 / 4;

export function getRetryDelayMs(failureCount) {
  const delayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  return delayMs * (0.5 + Math.random() / 2);
}

/**
 * Sends the items that `listSendableItems` chooses, and retries with jittered backoff.
 * `onAccepted(results, owner)` is awaited before the accepted items are removed.
 */
export function createSender({
  lockName,
  listSendableItems,
  onAccepted,
  onItemsSent,
  ...dependencies
}) {
  const { itemStore, withLock } = dependencies;
  let failureCount = 0;
  let retryTimeout;
  let queuedPass = null;

  async function claimBatch(owner, { failedIds, hasReachedServer }) {
    const { batch } = await itemStore.updateItems((items) => {
      // Items that were never claimed can still be corrected in place, so one item tests the connection.
      const size = hasReachedServer
        ? Math.ceil(items.length * BATCH_FRACTION)
        : 1;
      const batchItems = listSendableItems(items, failedIds).slice(0, size);
      return {
        batch: batchItems,
        replace: batchItems
          .filter((item) => !item.wasSent)
          .map((item) => ({ ...item, wasSent: true })),
      };
    }, owner);
    return batch;
  }

  async function storeResults(owner, results) {
    if (results.accepted.length > 0) await onAccepted(results.accepted, owner);
    await itemStore.updateItems(
      (items) => planBatchResults(items, results),
      owner,
    );
  }

  /** Resolves to whether something must be retried. */
  async function sendAvailableItems(owner) {
    const failedIds = new Set();
    let hasReachedServer = false;
    while (itemStore.getOwner() === owner) {
      const batch = await claimBatch(owner, { failedIds, hasReachedServer });
      if (batch.length === 0) break;
      const results = await sendBatch(dependencies, owner, batch);
      for (const { item, error } of results.failed) {
        failedIds.add(item.id);
        if (!(error instanceof RequestError))
          console.error(`Sending outbox item ${item.id} failed`, error);
      }
      if (results.accepted.length + results.rejected.length > 0) {
        hasReachedServer = true;
        await storeResults(owner, results);
      }
      if (results.isDisconnected) break;
    }
    if (hasReachedServer) onItemsSent();
    return failedIds.size > 0;
  }

  async function runPass() {
    queuedPass = null;
    clearTimeout(retryTimeout);
    const owner = itemStore.getOwner();
    if (!owner) return;
    // A storage failure leaves the items as they were, so it is retried like a network failure.
    const mustRetry = await sendAvailableItems(owner).catch((error) => {
      console.error("Updating the stored outbox failed", error);
      return true;
    });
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
