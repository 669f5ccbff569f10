import assert from "node:assert/strict";
import { test } from "node:test";

import {
  STARTER_WORK_TYPES,
  suggestWorkType,
} from "@townkeep/domain/workTypes.js";

for (const [category, text, expectedName] of [
  ["road", "Two pot holes on Elm Street", "Pothole patching"],
  ["Pothole", "Under the big tree", "Pothole patching"],
  ["other", "The lamp outside my house flickers", "Streetlight repair"],
  ["road", "The drain is blocked", "Catch basin cleaning"],
  ["road", "Sidewalk is lifted by a tree root", "Sidewalk repair"],
  ["common_space", "A branch came down across the footpath", "Tree work"],
  ["road", "Something odd on Main Street", undefined],
  ["road", "The sign fell on the sidewalk", undefined],
]) {
  test(`"${text}" under ${category} suggests ${expectedName ?? "no type"}`, () => {
    assert.equal(
      suggestWorkType({ category, text }, STARTER_WORK_TYPES)?.name,
      expectedName,
    );
  });
}

test("an archived type is not suggested", () => {
  const workTypes = [{ name: "Potholes", category: "road", archived: true }];
  assert.equal(
    suggestWorkType({ category: "road", text: "Pothole" }, workTypes),
    undefined,
  );
});
