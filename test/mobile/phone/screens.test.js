/**
 * Runs every file in suites/, because Jest loads the whole app again for each test file.
 * `npx jest screens -t camera.js` runs only suites/camera.js.
 */
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import difference from "lodash/difference";

import { ALL_DESTINATIONS } from "./support/testScreen";

const SUITES_DIRECTORY = path.join(__dirname, "suites");

const suitePaths = readdirSync(SUITES_DIRECTORY, { recursive: true })
  .filter((fileName) => fileName.endsWith(".js"))
  .sort()
  .map((fileName) => path.join(SUITES_DIRECTORY, fileName));

for (const suitePath of suitePaths) {
  describe(path.basename(suitePath), () => {
    jest.requireActual(suitePath);
  });
}

test("every destination has a screen test", () => {
  const testedNames = suitePaths
    .map((suitePath) => readFileSync(suitePath, "utf8"))
    .flatMap((source) => [...source.matchAll(/^\s*testScreen\(\s*"(\w+)"/gm)])
    .map((match) => match[1]);
  const names = ALL_DESTINATIONS.map(({ name }) => name);
  expect(difference(names, testedNames)).toEqual([]);
});
