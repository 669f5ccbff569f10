import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, test } from "node:test";

import { addMilliseconds, HOUR_MS } from "@townkeep/domain/timeSpans.js";
import { MAX_SORTED_MATCHES } from "@townkeep/server/src/db/searchIndex.js";
import { insertIssues } from "@townkeep/server/src/queries/issues/issues.js";
import map from "lodash/map.js";
import orderBy from "lodash/orderBy.js";
import times from "lodash/times.js";

import { createAdmin, createIssue } from "../../support/factories.js";
import { startTestServer } from "../../support/testServer.js";
import { fetchAllItems } from "../../support/workOrderReference.js";

const server = await startTestServer();
after(server.stop);

// More potholes than the server sorts in memory. The oldest reports are urgent and so lead the inbox,
// and every tenth is backdated, as by an import.
const issues = times(MAX_SORTED_MATCHES * 1.5, (index) => {
  const hours = index % 10 === 0 ? -index : index;
  const submittedAt = addMilliseconds("2026-01-01T00:00:00Z", hours * HOUR_MS);
  return {
    id: randomUUID(),
    category: "road",
    text: index % 4 === 0 ? "Broken sign" : "Deep pothole",
    photoUrls: [],
    photoKeys: [],
    state: index % 3 === 2 ? "rejected" : "new",
    urgent: index < 2,
    submittedAt,
    updatedAt: submittedAt,
  };
});
const expectedMatches = orderBy(
  issues.filter(({ text }) => text.includes("pothole")),
  ["urgent", "submittedAt"],
  ["desc", "desc"],
);

let admin;
before(async () => {
  admin = await createAdmin(server);
  const { db, runTransaction } = server.context;
  await runTransaction(() => insertIssues(db, admin.organization.id, issues));
});

async function listMatchingIds(filters) {
  const query = { ...filters, q: "pothole", limit: 200 };
  return map(await fetchAllItems(admin, "/issues", query), "id");
}

test("the pages of a common word have every match in the inbox's order", async () => {
  assert.deepEqual(await listMatchingIds(), map(expectedMatches, "id"));
});

test("a search for a common word applies the state filter", async () => {
  assert.deepEqual(
    await listMatchingIds({ state: "rejected" }),
    map(
      expectedMatches.filter(({ state }) => state === "rejected"),
      "id",
    ),
  );
});

for (const wordCount of [3, 15]) {
  test(`a prefix finds each of ${wordCount} words that start with it`, async () => {
    const client = await createAdmin(server);
    const words = times(wordCount, (index) => `drain${"s".repeat(index)}`);
    for (const text of [...words, "drape"]) await createIssue(client, { text });

    const { items } = await client.get("/issues", { q: "drain" });

    assert.deepEqual(map(items, "text").sort(), words);
  });
}
