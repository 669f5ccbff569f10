import { setImmediate } from "node:timers/promises";

import PQueue from "p-queue";

/**
 * Serializes writes asynchronously. better-sqlite3 waits for a lock synchronously, so a write
 * that met a worker thread's open transaction would otherwise block every read.
 */
export function createWriteQueue(db) {
  const queue = new PQueue({ concurrency: 1 });
  const transaction = db.transaction((operation) => operation());

  return {
    /** Runs the synchronous `operation` in one transaction and resolves after its commit. */
    runTransaction: (operation) =>
      queue.add(async () => {
        // One write per turn of the event loop, so that reads do not wait for a whole burst of writes.
        await setImmediate();
        return transaction.immediate(operation);
      }),
    /** Holds back every other write until the asynchronous `task` settles. */
    runExclusive: (task) => queue.add(task),
  };
}
