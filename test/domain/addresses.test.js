import assert from "node:assert/strict";
import { test } from "node:test";

import {
  listAddressKeys,
  listSearchKeyGroups,
  matchesAddress,
} from "@townkeep/domain/addresses.js";

const EQUIVALENT_PAIRS = [
  ["14 Elm St", "14 Elm Street"],
  ["14  ELM st.", "14, Elm Street"],
  ["14 Elm", "14 Elm Street"],
  ["14 Elm St", "14 Elm Street, Maplewood, NY 12345"],
  ["14 Elm St", "14 Elm Street Hartford CT 06101"],
  ["14 Elm St", "Apt 2, 14 Elm Street"],
  ["14 Broadway", "14 Broadway #3B"],
  ["14 Elm St", "14A Elm St"],
  ["14 Elm St", "No. 14 Elm St"],
  ["14 Elm St", "Elm Street 14"],
  ["14 Elm St", "In front of 14 Elm Street (by the hydrant)"],
  ["14 Elm St", "Town Hall - 14 Elm Street"],
  ["14 Elm St", "12-16 Elm Street"],
  ["14 Elm St", "14 & 18 Elm Street"],
  ["138 Main St", "100 block of Main Street"],
  ["14 N Elm St", "14 North Elm Street"],
  ["14 Elm St", "14 North Elm Street"],
  ["14 Elm St N.W.", "14 Elm Street Northwest"],
  ["20 5th Ave", "20 Fifth Avenue"],
  ["5 Avenue", "5th Ave"],
  ["3 St. John’s Pl", "3 Saint Johns Place"],
  ["9 Old Court Rd", "9 Old Court Road"],
  ["9 Flat Rock Rd", "9 Flatrock Road"],
  ["410 Rte. 9", "410 State Route 9"],
  ["Hauptstraße 14", "Hauptstrasse 14"],
  ["Elm St & Oak Ave", "Corner of Oak Avenue and Elm Street"],
  ["Elm/Oak", "Oak Ave at Elm St"],
];

const DIFFERENT_PAIRS = [
  ["14 Elm St", "147 Elm Avenue"],
  ["14 Elm St", "147 Elm Street"],
  ["14 Elm St", "14 Elm Avenue"],
  ["14 Elm St", "14 Elmwood Street"],
  ["14 Elm St", "2 Elm Street Apt 14"],
  ["13 Elm St", "12-16 Elm Street"],
  ["16 Elm St", "14 & 18 Elm Street"],
  ["14 N Elm St", "14 South Elm Street"],
  ["14 North St", "14 South Street"],
  ["9 Old Court Rd", "9 Old Court Lane"],
  ["410 County Road 12", "410 County Road 13"],
  ["14 Elm St, Maplewood", "14 Oak St, Maplewood"],
  ["Elm St & Oak Ave", "Elm St & Pine Ave"],
  ["14", "14 Elm Street"],
  ["?!", "14 Elm Street"],
  [null, "14 Elm Street"],
];

function hasSearchKeys(address, searchText) {
  const keys = listAddressKeys(address);
  return listSearchKeyGroups(searchText).every((group) =>
    group.some((key) => keys.includes(key)),
  );
}

function assertFound(address, searchText) {
  assert.ok(matchesAddress(address, searchText));
  assert.ok(hasSearchKeys(address, searchText));
}

for (const [first, second] of EQUIVALENT_PAIRS)
  test(`"${first}" and "${second}" match each other`, () => {
    assertFound(first, second);
    assertFound(second, first);
  });

for (const [first, second] of DIFFERENT_PAIRS)
  test(`"${first}" and "${second}" do not match`, () => {
    assert.equal(matchesAddress(first, second), false);
    assert.equal(matchesAddress(second, first), false);
  });

test("a search without a house number covers the whole street", () => {
  assertFound("14 Elm St", "Elm Street");
  assertFound("Oak Ave & Elm St", "Elm Street");
});

test("a search with a house number excludes an address without one", () => {
  assert.equal(matchesAddress("Elm Street", "14 Elm St"), false);
});

test("a landmark is found beside its street address", () => {
  assertFound("Riverside Park, 14 Elm St", "riverside park");
});

test("two addresses on one street each have the key of their own house number", () => {
  assert.deepEqual(["14 Elm St", "16 Elm St"].map(listAddressKeys), [
    ["elm", "14 elm"],
    ["elm", "16 elm"],
  ]);
});

test("a number that names a street is not indexed as a house number", () => {
  assert.deepEqual(listAddressKeys("5 Avenue"), ["5"]);
});
