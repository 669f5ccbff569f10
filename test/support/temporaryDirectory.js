import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const rootDirectory = mkdtempSync(path.join(tmpdir(), "townkeep-test-"));
process.once("exit", () => rmSync(rootDirectory, { recursive: true }));

/** An empty directory that is deleted when the test process exits. */
export function createTemporaryDirectory() {
  return mkdtempSync(`${rootDirectory}${path.sep}`);
}
