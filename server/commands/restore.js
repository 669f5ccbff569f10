/** `npm run restore -- <backup>`: restores a backup into DATA_DIR while the server is stopped. */
import path from "node:path";
import { parseArgs } from "node:util";

import { systemClock } from "../src/adapters/systemClock.js";
import { restoreBackup } from "../src/backups/restoreBackup.js";
import { verifyBackup } from "../src/backups/verifyBackup.js";
import { OperatorError } from "../src/utils/OperatorError.js";
import { runCommand } from "./runCommand.js";

const USAGE = `Usage: npm run restore -- <backup directory> [--check | --replace]
  --check    Verify the backup and restore nothing.
  --replace  Move the data in DATA_DIR aside, then restore.`;

await runCommand(async ({ dataDirectory }) => {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: { check: { type: "boolean" }, replace: { type: "boolean" } },
  });
  if (positionals.length !== 1) throw new OperatorError(USAGE);
  const backupDirectory = path.resolve(positionals[0]);

  if (options.check) {
    const { createdAt } = await verifyBackup(backupDirectory);
    console.log(`The backup of ${createdAt} is intact.`);
    return;
  }

  const { createdAt, replacedDirectory, needsConfirmation } =
    await restoreBackup({
      backupDirectory,
      dataDirectory,
      canReplace: options.replace,
      now: systemClock.now(),
    });
  console.log(`Restored the backup of ${createdAt} to ${dataDirectory}`);
  if (replacedDirectory)
    console.log(`The previous data is in ${replacedDirectory}`);
  console.log(
    "Everyone must sign in again, and open invites must be sent again.",
  );
  console.log(
    needsConfirmation
      ? "Not all changes since the backup are known. Administrators get a checklist at their next sign-in, and cannot invoice until they confirm it."
      : "Deactivations, roles, passwords, revoked keys and the next numbers were carried over.",
  );
});
