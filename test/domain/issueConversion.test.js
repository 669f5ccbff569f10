import assert from "node:assert/strict";
import { describe, test } from "node:test";

import {
  getIssueCategoryLabel,
  suggestCategory,
  suggestTitle,
  suggestWorkOrderFields,
} from "@townkeep/domain/issueConversion.js";
import { createWorkOrderSchema } from "@townkeep/domain/schemas/workOrders.js";
import fastCheck from "fast-check";

describe("suggestCategory", () => {
  const EXAMPLES = [
    ["common_space", "The lamp is out", "common_space"],
    ["Street Light Outages", "", "lighting"],
    ["Request for Pothole Repair", "Under the street light", "road"],
    ["Street Tree", "", "common_space"],
    ["Sign Repair", "", "road"],
    ["Parking Enforcement", "", "other"],
    ["General", "The playground gate is broken", "common_space"],
    ["constructor", "Slightly noisy", "other"],
  ];
  for (const [category, text, expected] of EXAMPLES) {
    test(`"${category}" with the text "${text}" is ${expected}`, () => {
      assert.equal(suggestCategory({ category, text }), expected);
    });
  }
});

describe("suggestTitle", () => {
  const getTitle = (text) => suggestTitle({ category: "road", text });

  test("is the first line", () => {
    assert.equal(getTitle("Deep pothole\r\nBy the bakery"), "Deep pothole");
  });

  test("is FixMyStreet's title line without its label", () => {
    assert.equal(
      getTitle("title: Deep pothole\n\ndetail: By the bakery"),
      "Deep pothole",
    );
  });

  test("shortens a long line between words", () => {
    assert.equal(
      getTitle("pothole ".repeat(20)),
      `${"pothole ".repeat(10).trim()}…`,
    );
  });

  test("falls back to the category when the text is too short", () => {
    assert.equal(getTitle("Hi"), "Road report");
  });
});

test("a category code is shown by its label, and any other category as sent", () => {
  assert.equal(
    getIssueCategoryLabel({ category: "common_space" }),
    "Common space",
  );
  assert.equal(
    getIssueCategoryLabel({ category: "Needle Pickup" }),
    "Needle Pickup",
  );
});

test("any report with a position suggests a valid work order", () => {
  const textArbitrary = fastCheck.oneof(
    fastCheck.string({ maxLength: 200, size: "max" }),
    fastCheck.string({ unit: "binary", maxLength: 200, size: "max" }),
  );
  fastCheck.assert(
    fastCheck.property(textArbitrary, textArbitrary, (category, text) => {
      const fields = suggestWorkOrderFields({
        category,
        text,
        lat: 1,
        lng: 2,
        address: null,
      });
      assert.equal(createWorkOrderSchema.safeParse(fields).error, undefined);
    }),
  );
});
