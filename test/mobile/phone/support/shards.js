/** Jest loads the whole app again for each test file, so the files in suites/ run in a few shards. */
import { readdirSync } from "node:fs";
import path from "node:path";

const SHARD_COUNT = 2;
const SUITES_DIRECTORY = path.join(__dirname, "../suites");

export function listSuitePaths() {
  return readdirSync(SUITES_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith(".js"))
    .sort()
    .map((fileName) => path.join(SUITES_DIRECTORY, fileName));
}

/** Defines the tests of the one-based shard `shardNumber`. */
export function loadShard(shardNumber) {
  listSuitePaths()
    .filter((suitePath, index) => index % SHARD_COUNT === shardNumber - 1)
    .forEach((suitePath) => jest.requireActual(suitePath));
}
