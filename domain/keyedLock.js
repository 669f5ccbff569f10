import noop from "lodash/noop.js";

/** Returns `withLock(key, task)`, which runs the tasks of one key one at a time, in order. */
export function createKeyedLock() {
  const lastTaskByKey = new Map();

  return function withLock(key, task) {
    const result = (lastTaskByKey.get(key) ?? Promise.resolve()).then(() =>
      task(),
    );
    // An idle key is deleted, because the server locks by record id.
    const settled = result.catch(noop).then(() => {
      if (lastTaskByKey.get(key) === settled) lastTaskByKey.delete(key);
    });
    lastTaskByKey.set(key, settled);
    return result;
  };
}
