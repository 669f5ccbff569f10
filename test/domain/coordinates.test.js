import assert from "node:assert/strict";
import { test } from "node:test";

import { parsePosition } from "@townkeep/domain/coordinates.js";

const SPELLINGS = [
  "42.5, -72.25",
  "42.5,-72.25",
  " 42.5\t-72.25 ",
  "(42.5, -72.25)",
  "42,5; -72,25",
  "42,5, -72,25",
  "+42.5, −72.25",
  "42.5° N, 72.25° W",
  "72.25W 42.5N",
  `42°30'00.0"N 72°15'00.0"W`,
];

for (const text of SPELLINGS) {
  test(`parsePosition reads ${JSON.stringify(text)}`, () => {
    assert.deepEqual(parsePosition(text), { lat: 42.5, lng: -72.25 });
  });
}

const NON_POSITIONS = {
  "an address": "12 Elm",
  "one number": "42.5",
  "one number with a decimal comma": "42,61",
  "three numbers": "42.5, -72.25, 17.0",
  "a latitude out of range": "-122.4, 37.7",
  "grid coordinates": "531979.3, 179607.1",
};

for (const [description, text] of Object.entries(NON_POSITIONS)) {
  test(`parsePosition rejects ${description}`, () => {
    assert.equal(parsePosition(text), null);
  });
}
