import { createItemStore, readAllItems } from "./itemStore";
import {
  planCreate,
  planDelete,
  planDiscard,
  planRetry,
  planUpdate,
} from "./plans";
import { createSender } from "./sender";
import {
  findNextPhotoItem,
  findNextRecordItem,
  isPhotoItem,
} from "./sendOrder";

/**
 * The durable queue for field work. Each action resolves once it is in storage, and never waits
 * for the network. See plans.js for the arguments.
 */
export function createOutbox({
  services,
  storage,
  api,
  clock,
  onAccepted,
  onItemsSent,
}) {
  const { photoStore, withLock, createId } = services;
  const itemStore = createItemStore({
    storage,
    withLock,
    createId,
    clock,
    onRemovedByOtherTab: onItemsSent,
  });
  const senderOptions = {
    itemStore,
    api,
    photoStore,
    withLock,
    onAccepted,
    onItemsSent,
  };
  const recordSender = createSender({
    ...senderOptions,
    lockName: "outboxRecords",
    findNextItem: findNextRecordItem,
    onItemsSent() {
      onItemsSent();
      photoSender.flush();
    },
  });
  const photoSender = createSender({
    ...senderOptions,
    lockName: "outboxPhotos",
    findNextItem: findNextPhotoItem,
  });

  async function flush() {
    await recordSender.flush();
    await photoSender.flush();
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
    retryItem: (itemId) => applyPlan((items) => planRetry(items, itemId)),
    discardItem: (itemId) => applyPlan((items) => planDiscard(items, itemId)),
    countDeviceItems: async () => (await readAllItems(storage)).length,

    setOwner(owner) {
      recordSender.cancelRetry();
      photoSender.cancelRetry();
      return itemStore.setOwner(owner);
    },
  };
}
