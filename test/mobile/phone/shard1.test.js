import { readFileSync } from "node:fs";

import difference from "lodash/difference";

import { listSuitePaths, loadShard } from "./support/shards";
import { ALL_DESTINATIONS } from "./support/testScreen";

loadShard(1);

// The suites are read as text, because the other shards' tests are defined in other processes.
test("every destination has a screen test", () => {
  const testedNames = listSuitePaths()
    .map((suitePath) => readFileSync(suitePath, "utf8"))
    .flatMap((source) => [...source.matchAll(/^\s*testScreen\(\s*"(\w+)"/gm)])
    .map((match) => match[1]);
  const names = ALL_DESTINATIONS.map(({ name }) => name);
  expect(difference(names, testedNames)).toEqual([]);
});
