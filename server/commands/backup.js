/** `npm run backup [-- <directory>]`: backs up DATA_DIR, whether or not the server is running. */
import path from "node:path";
import { parseArgs } from "node:util";

import { systemClock } from "../src/adapters/systemClock.js";
import { createBackup } from "../src/backups/createBackup.js";
import { openExistingDatabase } from "../src/dataDirectory.js";
import { findDatabaseId } from "../src/queries/databaseIdentity.js";
import snapshotDatabase from "../src/tasks/snapshotDatabase.js";
import { OperatorError } from "../src/utils/OperatorError.js";
import { runCommand } from "./runCommand.js";

await runCommand(async ({ dataDirectory, backupsDirectory }) => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length > 1)
    throw new OperatorError("Usage: npm run backup [-- <directory>]");

  const db = openExistingDatabase(dataDirectory);
  const { directory, missingPaths } = await createBackup(
    {
      dataDirectory,
      backupsDirectory: path.resolve(positionals[0] ?? backupsDirectory),
    },
    {
      kind: "manual",
      createdAt: systemClock.now(),
      databaseId: findDatabaseId(db),
      takeSnapshot: (input) => snapshotDatabase(db, input),
    },
  ).finally(() => db.close());

  console.log(`Backup written to ${directory}`);
  if (missingPaths.length > 0) {
    throw new OperatorError(
      `These photo files are missing from DATA_DIR, and so from the backup:\n${missingPaths.join("\n")}`,
    );
  }
});
