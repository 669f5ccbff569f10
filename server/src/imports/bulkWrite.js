import { runBulkTransaction } from "../db/bulkTransaction.js";

/**
 * Runs the generator `generateSteps(context)` in as many transactions as it needs, and resolves to
 * its return value. At any `yield`, what it has written may be committed, and other writes may follow.
 * A step of unknown length should end when `context.hasTimeLeft()` is false. `beforePartialCommit`
 * ends every transaction but the last, and can throw to roll it back.
 */
export async function runBulkWrite(
  db,
  { runWithWriteLock },
  generateSteps,
  { pragmas, beforePartialCommit },
) {
  let lock;
  let step;
  const steps = generateSteps({
    db,
    clock: { now: () => lock.now },
    hasTimeLeft: () => lock.hasTimeLeft(),
  });
  function runSteps() {
    do step = steps.next();
    while (!step.done && lock.hasTimeLeft());
    if (!step.done) beforePartialCommit?.();
  }

  while (!step?.done)
    await runWithWriteLock((grantedLock) => {
      lock = grantedLock;
      runBulkTransaction(db, runSteps, pragmas);
    });
  return step.value;
}
