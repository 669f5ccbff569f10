import { AsyncLocalStorage, AsyncResource } from "node:async_hooks";
import { setImmediate } from "node:timers/promises";

import PQueue from "p-queue";

import { deferIndexing } from "./searchIndex.js";

const writeChecks = new AsyncLocalStorage();

/**
 * Calls `callback`. Every write that is queued from its asynchronous context calls
 * `assertAuthorized` once it holds the write lock, and fails if that throws.
 */
export function runWithWriteCheck(assertAuthorized, callback) {
  return writeChecks.run(assertAuthorized, callback);
}

/**
 * Serializes writes asynchronously. better-sqlite3 waits for a lock synchronously, so a write
 * that met a worker thread's open transaction would otherwise block every read.
 */
export function createWriteQueue(db) {
  // The statement journal of a write to work_orders, with its many indexes, would otherwise spill to a new file.
  db.pragma("temp_store = MEMORY");
  const queue = new PQueue({ concurrency: 1 });
  // Unbound, a task would run in the asynchronous context of the task before it.
  const enqueue = (task) => queue.add(AsyncResource.bind(task));

  function runChecked(operation) {
    writeChecks.getStore()?.();
    return operation();
  }
  const transaction = db.transaction((operation) =>
    deferIndexing(db, () => runChecked(operation)),
  );

  return {
    /**
     * Runs the synchronous `operation` in one transaction and resolves after its commit. Search finds
     * what it writes only afterwards.
     */
    runTransaction: (operation) =>
      enqueue(async () => {
        // One write per turn of the event loop, so that reads do not wait for a whole burst of writes.
        await setImmediate();
        return transaction.immediate(operation);
      }),
    /** Holds back every other write until the asynchronous `task` settles. */
    runExclusive: (task) => enqueue(() => runChecked(task)),
  };
}
