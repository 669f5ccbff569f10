import { deferIndexing } from "./searchIndex.js";

// With the worker's usual cache, a large write would spill and reread its index pages again and again.
const PAGE_CACHE_KIB = 16 * 1024;

/** Runs `write` in one transaction, with `pragmas` and a larger page cache for its duration. */
export function runBulkTransaction(db, write, pragmas) {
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
    return db.transaction(() => deferIndexing(db, write)).immediate();
  } finally {
    applySettings(formerSettings);
  }
}
