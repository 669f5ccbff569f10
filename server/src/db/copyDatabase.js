import { renameSync, rmSync } from "node:fs";

/**
 * Writes a consistent copy of `db` to `outputPath`, without blocking writers. SQLite's backup
 * API is not used, because it restarts whenever another connection writes.
 */
export function copyDatabase(db, outputPath) {
  const temporaryPath = `${outputPath}.tmp`;
  // VACUUM INTO refuses the file that an interrupted copy left.
  rmSync(temporaryPath, { force: true });
  try {
    db.prepare("VACUUM INTO ?").run(temporaryPath);
    renameSync(temporaryPath, outputPath);
  } finally {
    rmSync(temporaryPath, { force: true });
  }
}
