import { deferIndexing } from "../db/searchIndex.js";

// With the worker's usual cache, a large write would spill and reread its index pages again and again.
const PAGE_CACHE_KIB = 16 * 1024;

/** Runs `write` in one transaction, with `pragmas` and a larger page cache for its duration. */
function runBulkTransaction(db, write, pragmas) {
  const settings = Object.entries({
    cache_size: -PAGE_CACHE_KIB,
    // A write to a table with triggers keeps a statement journal, which is otherwise a file.
    temp_store: "MEMORY",
    ...pragmas,
  });
  const formerSettings = settings.map(([name]) => [
    name,
    db.pragma(name, { simple: true }),
  ]);
  const applySettings = (entries) =>
    entries.forEach(([name, value]) => db.pragma(`${name} = ${value}`));

  applySettings(settings);
  try {
    db.transaction(() => deferIndexing(db, write)).immediate();
  } finally {
    applySettings(formerSettings);
  }
}

/**
 * Runs the generator `generateSteps(context)` in as many transactions as it needs, and resolves to
 * its return value. At any `yield`, what it has written may be committed, and other writes may follow.
 * A step of unknown length should end when `context.hasTimeLeft()` is false.
 */
export async function runBulkWrite(
  db,
  { runWithWriteLock },
  generateSteps,
  pragmas,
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
  }

  while (!step?.done)
    await runWithWriteLock((grantedLock) => {
      lock = grantedLock;
      runBulkTransaction(db, runSteps, pragmas);
    });
  return step.value;
}
