/** `npm run reset-link -- <e-mail>`: prints a password reset link, without sending mail. */
import { parseArgs } from "node:util";

import { emailSchema } from "@townkeep/domain/schemas/fields.js";

import { systemClock } from "../src/adapters/systemClock.js";
import { openExistingDatabase } from "../src/dataDirectory.js";
import { requireSupportedVersion } from "../src/db/migrate.js";
import {
  issueCode,
  revokeCode,
} from "../src/operations/accounts/oneTimeCodes.js";
import { findAccountByEmail } from "../src/queries/accounts/accounts.js";
import { OperatorError } from "../src/utils/OperatorError.js";
import { runCommand } from "./runCommand.js";

function issueResetLink(context, email) {
  const account = findAccountByEmail(context.db, email);
  if (!account) throw new OperatorError(`No account has the e-mail ${email}.`);
  revokeCode(context, "reset", account.id);
  return issueCode(context, "reset", account.id).link;
}

await runCommand((settings) => {
  const { positionals } = parseArgs({ allowPositionals: true });
  const { data: email } = emailSchema.safeParse(positionals[0]);
  if (!email) throw new OperatorError("Usage: npm run reset-link -- <e-mail>");

  const db = openExistingDatabase(settings.dataDirectory);
  try {
    requireSupportedVersion(db);
    const link = db
      .transaction(issueResetLink)
      .immediate({ db, settings, clock: systemClock }, email);
    console.log(`This link works once, within an hour:\n${link}`);
  } finally {
    db.close();
  }
});
