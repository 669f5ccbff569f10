import { hasDatabase } from "../dataDirectory.js";
import { OperatorError } from "../utils/OperatorError.js";
import { listBackups } from "./backupCatalog.js";

/** Backups without a database mean that the data is lost or unmounted, not that the server is new. */
export async function assertDataPresent({ dataDirectory, backupsDirectory }) {
  if (hasDatabase(dataDirectory)) return;
  const [latestBackup] = await listBackups(backupsDirectory);
  if (!latestBackup) return;
  throw new OperatorError(
    [
      `DATA_DIR ${dataDirectory} holds no database, but BACKUP_DIR ${backupsDirectory} holds backups. Townkeep did not start.`,
      "- If a disk is not mounted or DATA_DIR is wrong, correct that and start again.",
      `- If the data is lost, restore it: npm run restore -- ${latestBackup.directory}`,
      "- To start with no data on purpose, move the backups away or set another BACKUP_DIR.",
    ].join("\n"),
  );
}
