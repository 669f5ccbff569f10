import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";

import { createAdmin } from "../../support/factories.js";
import { startTestServer } from "../../support/testServer.js";

const MEMBERS = [
  { name: "Pat O’Neil", phone: "+1 (845) 555-0123" },
  { name: "Zoë D'Arcy-Lee", phone: "8455550999" },
];

// The search text, and the names that it finds.
const CASES = {
  "a curly apostrophe typed straight": ["O'Neil", ["Pat O’Neil"]],
  "a straight apostrophe typed curly": ["d’arcy", ["Zoë D'Arcy-Lee"]],
  "a name typed without its punctuation": ["zoe darcy lee", ["Zoë D'Arcy-Lee"]],
  "a punctuated phone number by its digits": ["8455550123", ["Pat O’Neil"]],
  "a plain phone number typed with punctuation": [
    "(845) 555-0999",
    ["Zoë D'Arcy-Lee"],
  ],
  "only literal matches for punctuation alone": ["(", ["Pat O’Neil"]],
};

describe("GET /members?q", () => {
  let server;
  let admin;

  before(async () => {
    server = await startTestServer();
    admin = await createAdmin(server);
    for (const fields of MEMBERS) await admin.post("/members", fields);
  });

  after(() => server.stop());

  for (const [description, [q, expectedNames]] of Object.entries(CASES)) {
    test(`finds ${description}`, async () => {
      const { items } = await admin.get("/members", { q });
      assert.deepEqual(
        items.map(({ name }) => name),
        expectedNames,
      );
    });
  }
});
