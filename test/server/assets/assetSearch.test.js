import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, describe, test } from "node:test";

import { insertAsset } from "@townkeep/server/src/queries/assets/assets.js";
import sumBy from "lodash/sumBy.js";
import times from "lodash/times.js";

import {
  createAdmin,
  createAsset,
  TEST_POSITION,
} from "../../support/factories.js";
import { startTestServer } from "../../support/testServer.js";
import { fetchAllItems } from "../../support/workOrderReference.js";

const server = await startTestServer();
after(server.stop);
const { db, clock, runTransaction } = server.context;
const admin = await createAdmin(server);
await createAsset(await createAdmin(server), { name: "Lamp by the bench" });

// There are more lamps, and fewer benches, than the server sorts in memory.
const assets = times(1200, (index) => ({
  id: randomUUID(),
  name: `${index % 10 === 0 ? "Bench" : "Lamp"} ${index}`,
  type: "other",
  ...TEST_POSITION,
  archived: index % 7 === 0,
  createdAt: clock.now(),
  updatedAt: clock.now(),
}));
await runTransaction(() => {
  for (const asset of assets) insertAsset(db, admin.organization.id, asset);
});

for (const q of ["Lamp", "Bench"]) {
  describe(`searching assets for ${q}`, () => {
    const expectedNames = assets
      .filter(({ name, archived }) => name.startsWith(q) && !archived)
      .map(({ name }) => name)
      .sort();

    test("lists the organization's unarchived matches by name", async () => {
      const items = await fetchAllItems(admin, "/assets", { q, limit: 100 });
      assert.deepEqual(
        items.map(({ name }) => name),
        expectedNames,
      );
    });

    test("counts the same matches on the map", async () => {
      const { items } = await admin.get("/assets/map", {
        q,
        bbox: "-74,42,-72,43",
      });
      assert.equal(sumBy(items, "count"), expectedNames.length);
    });
  });
}
