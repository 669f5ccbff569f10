import { createItemStore, readAllItems } from "./itemStore";
import {
  planCreate,
  planDelete,
  planDiscard,
  planRetry,
  planUpdate,
} from "./plans";
import { recoverItems } from "./restoreRecovery";
import { createSender } from "./sender";
import {
  isPhotoItem,
  listSendablePhotoItems,
  listSendableRecordItems,
} from "./sendOrder";

const logFailure = (taskName) => (error) =>
  console.error(`${taskName} failed`, error);

function buildOwner({ member, organization, serverUrl }) {
  return {
    ownerId: member.id,
    ownerEmail: member.email,
    organizationId: organization.id,
    restoreId: organization.restores?.at(-1)?.id ?? null,
    serverUrl,
  };
}

/**
 * The durable queue for field work. Each action resolves once it is in storage, and never waits
 * for the network. See plans.js for the arguments. `onAccepted(results)` receives each
 * `{ item, record }` that the server accepted, before those items leave the store.
 */
export function createOutbox({
  services,
  storage,
  acceptedItems,
  api,
  clock,
  onAccepted,
  onItemsSent,
  onItemsRecovered,
}) {
  const { photoStore, withLock, createId } = services;
  const itemStore = createItemStore({
    storage,
    withLock,
    createId,
    clock,
    onRemovedByOtherTab: onItemsSent,
  });

  async function reportAccepted(results) {
    const queuedIds = new Set(
      itemStore.store.getState().items.map(({ id }) => id),
    );
    await onAccepted(results.filter(({ item }) => queuedIds.has(item.id)));
  }

  // No failure here keeps an item queued: the server has its record, and the next refetch shows it.
  async function handleAccepted(results, owner) {
    await acceptedItems
      .addItems(results.map(({ item }) => item))
      .catch(logFailure("Keeping copies of accepted items"));
    if (itemStore.getOwner() === owner)
      await reportAccepted(results).catch(logFailure("onAccepted"));
  }

  const senderOptions = {
    itemStore,
    api,
    photoStore,
    withLock,
    onAccepted: handleAccepted,
    onItemsSent,
  };
  const recordSender = createSender({
    ...senderOptions,
    lockName: "outboxRecords",
    listSendableItems: listSendableRecordItems,
    onItemsSent() {
      onItemsSent();
      photoSender.flush();
    },
  });
  const photoSender = createSender({
    ...senderOptions,
    lockName: "outboxPhotos",
    listSendableItems: listSendablePhotoItems,
  });

  let recoveredCount = 0;

  async function flush() {
    // Not reported by setOwner, which runs before the session starts and clears its messages.
    if (recoveredCount > 0) onItemsRecovered(recoveredCount);
    recoveredCount = 0;
    await recordSender.flush();
    await photoSender.flush();
    await acceptedItems.prune().catch(logFailure("Pruning accepted items"));
  }

  async function recoverFromRestores(owner, restores = []) {
    recoveredCount = await withLock("outboxItems", () =>
      recoverItems(storage, owner, restores),
    );
  }

  async function applyPlan(planChanges) {
    const { remove = [] } = await itemStore.updateItems(planChanges);
    flush();
    // The plan is already stored, so a photo that cannot be deleted must not fail the save.
    await Promise.allSettled(
      remove
        .filter(isPhotoItem)
        .map((item) => photoStore.remove(item.payload.photoKey)),
    );
  }

  return {
    store: itemStore.store,
    flush,
    createRecords: (records) => applyPlan(() => planCreate(records)),
    updateRecord: (target, update) =>
      applyPlan((items) =>
        planUpdate(items, target, { ...update, updatedAt: clock.now() }),
      ),
    deleteRecord: (target) =>
      applyPlan((items) => planDelete(items, target, clock.now())),
    retryItems: (itemIds) => applyPlan((items) => planRetry(items, itemIds)),
    discardItems: (itemIds) =>
      applyPlan((items) => planDiscard(items, itemIds)),
    countDeviceItems: async () => (await readAllItems(storage)).length,

    /** Takes `{ member, organization, serverUrl }`, or null after sign-out. */
    async setOwner(session) {
      recordSender.cancelRetry();
      photoSender.cancelRetry();
      recoveredCount = 0;
      if (!session) return itemStore.setOwner(null);

      const owner = buildOwner(session);
      // Both take one lock, so the items are loaded after the recovery.
      await Promise.all([
        recoverFromRestores(owner, session.organization.restores).catch(
          logFailure("Recovering items after a restore"),
        ),
        itemStore.setOwner(owner),
      ]);
    },
  };
}
