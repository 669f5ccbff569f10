/**
 * Runs each test file as a suite of this one process. `node --test` starts a process for each
 * file, and importing the server takes longer than most files' tests.
 */
import "./support/reusePasswordHashes.cjs";

import { readdirSync } from "node:fs";
import path from "node:path";
import { describe } from "node:test";

import { acquireSharedServer } from "./support/sharedServer.js";

const TEST_DIRECTORIES = ["domain", "server", "dev"];
const EXIT_TIMEOUT_MS = 5000;

function listTestFiles(directory) {
  return readdirSync(path.join(import.meta.dirname, directory), {
    recursive: true,
  })
    .filter((fileName) => fileName.endsWith(".test.js"))
    .sort()
    .map((fileName) => `./${directory}/${fileName}`);
}

// This reference keeps the shared server running between files.
const sharedServer = await acquireSharedServer();
for (const filePath of TEST_DIRECTORIES.flatMap(listTestFiles))
  await describe(filePath, () => import(filePath));
await sharedServer.release();

// A file whose setup failed leaves its server listening. --test-force-exit would truncate the report.
setTimeout(() => process.exit(), EXIT_TIMEOUT_MS).unref();
