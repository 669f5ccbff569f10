import PQueue from "p-queue";

/** Returns `withLock(key, task)`, which runs the tasks of one key one at a time. */
export function createKeyedLock() {
  const queuesByKey = new Map();

  return function withLock(key, task) {
    if (!queuesByKey.has(key)) {
      const queue = new PQueue({ concurrency: 1 });
      queue.once("idle", () => queuesByKey.delete(key));
      queuesByKey.set(key, queue);
    }
    return queuesByKey.get(key).add(task);
  };
}
