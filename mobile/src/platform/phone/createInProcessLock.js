import noop from "lodash/noop";

/** Creates `withLock(name, task)`, which runs the tasks of one name one after another. */
export function createInProcessLock() {
  const lastTaskByName = new Map();
  return function withLock(name, task) {
    const result = (lastTaskByName.get(name) ?? Promise.resolve()).then(() =>
      task(),
    );
    lastTaskByName.set(name, result.catch(noop));
    return result;
  };
}
