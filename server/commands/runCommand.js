import { existsSync } from "node:fs";

import { readSettings } from "../src/settings.js";
import { OperatorError } from "../src/utils/OperatorError.js";

/** Calls `command(settings)` with the settings of the environment and .env, and reports its failure. */
export async function runCommand(command) {
  // Every file that a command creates can hold personal data, so only its user may read it.
  process.umask(0o077);
  try {
    // Variables that are already set take precedence over the file.
    if (existsSync(".env")) process.loadEnvFile();
    await command(readSettings(process.env));
  } catch (error) {
    // File system, SQLite and argument errors have a code, and a message that names the cause.
    const isExpected = error instanceof OperatorError || error.code;
    console.error(isExpected ? error.message : error);
    process.exitCode = 1;
  }
}
