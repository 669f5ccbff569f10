/**
 * Runs each test file as a suite of this one process. `node --test` starts a process for each
 * file, and importing the server takes longer than most files' tests.
 */
import { readdirSync } from "node:fs";
import path from "node:path";
import { describe, test } from "node:test";

const TEST_DIRECTORIES = ["domain", "server", "dev"];

function listTestFiles(directory) {
  return readdirSync(path.join(import.meta.dirname, directory), {
    recursive: true,
  })
    .filter((fileName) => fileName.endsWith(".test.js"))
    .sort()
    .map((fileName) => `./${directory}/${fileName}`);
}

// Without a parent test, --test-force-exit would end the process after the first suite.
test("every test file passes", async () => {
  for (const filePath of TEST_DIRECTORIES.flatMap(listTestFiles))
    await describe(filePath, () => import(filePath));
});
