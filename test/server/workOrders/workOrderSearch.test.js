import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";

import { createAdmin, createWorkOrder } from "../../support/factories.js";
import { startTestServer } from "../../support/testServer.js";

const ORDERS = [
  { title: "Patch pothole", address: "48 Elm Street" },
  { title: "Éclairage du Café", description: "Løkken Straße" },
  { title: "Bench at O'Brien Park", description: "Pole LP-0931 (north)" },
  { title: "Ремонт дороги", description: "Telecommunications cabinet" },
];

// The search text, and the numbers of the orders that it finds.
const CASES = {
  "the beginning of a word": ["poth", [1]],
  "a single letter": ["p", [3, 1]],
  "a prefix longer than any indexed one": ["telecommunicat", [4]],
  "no text inside a word": ["hole", []],
  "words from different fields in any order": ["elm patch", [1]],
  "only orders with every word": ["patch bench", []],
  "an order's number": ["3", [3]],
  "a number after a hash sign": ["#2", [2]],
  "a word in another case": ["POTHOLE", [1]],
  "an accented word typed without accents": ["eclairage cafe", [2]],
  "a plain word typed with accents": ["pátch", [1]],
  "a word typed with combining accents": ["Cafe\u0301", [2]],
  "letters that do not decompose": ["lokken strasse", [2]],
  "Cyrillic in another case": ["РЕМОНТ", [4]],
  "a name with either apostrophe": ["o’brien", [3]],
  "a hyphenated tag": ["lp-09", [3]],
  "a word inside unbalanced punctuation": ['"(north*', [3]],
  "nothing for punctuation alone": ['%_"*', []],
  "nothing for OR, which is an ordinary word": ["patch OR bench", []],
  "nothing for a column filter": ["terms:patch", []],
  "nothing for a status or a category": ["open", []],
  "nothing for the index's own filter terms": ["_filter_tag_open", []],
  "every order for blank text": ["  ", [4, 3, 2, 1]],
};

describe("GET /work-orders?q", () => {
  let server;
  let admin;

  before(async () => {
    server = await startTestServer();
    admin = await createAdmin(server);
    for (const fields of ORDERS) await createWorkOrder(admin, fields);
  });

  after(() => server.stop());

  for (const [description, [q, expectedNumbers]] of Object.entries(CASES)) {
    test(`finds ${description}`, async () => {
      const { items } = await admin.get("/work-orders", { q });
      assert.deepEqual(
        items.map(({ number }) => number),
        expectedNumbers,
      );
    });
  }
});
