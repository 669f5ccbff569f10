import assert from "node:assert/strict";
import { after, before, test } from "node:test";

import { DAY_MS } from "@townkeep/domain/timeSpans.js";

import { createAdmin, createTown } from "../../support/factories.js";
import { createTestClock } from "../../support/testClock.js";
import { startTestServer } from "../../support/testServer.js";

const JANUARY = { from: "2026-01-01", to: "2026-01-31" };

const clock = createTestClock("2026-03-31T16:00:00Z");
let server;
let admin;
let supervisor;

before(async () => {
  server = await startTestServer({ clock });
  ({ admin, supervisor } = await createTown(server));
});
after(() => server.stop());

/** Saves a report as the supervisor, and returns its path. */
async function saveReport(range) {
  const { id } = await supervisor.post("/saved-reports", {
    name: "Road costs",
    measures: ["cost"],
    groupBy: "category",
    ...range,
  });
  return `/saved-reports/${id}`;
}

test("a saved report is shared by the office", async () => {
  const { name, from, ownerId } = await admin.get(await saveReport(JANUARY));
  assert.deepEqual(
    [name, from, ownerId],
    ["Road costs", JANUARY.from, supervisor.member.id],
  );
});

test("a rolling range moves with the calendar", async () => {
  const path = await saveReport({ rollingRange: "last_month" });
  const inMarch = await admin.get(path);
  clock.advance(DAY_MS);
  const inApril = await admin.get(path);
  assert.deepEqual([inMarch.to, inApril.to], ["2026-02-28", "2026-03-31"]);
});

test("renaming keeps the rolling range", async () => {
  const path = await saveReport({ rollingRange: "last_month" });
  const { name, rollingRange } = await admin.patch(path, { name: "Board" });
  assert.deepEqual([name, rollingRange], ["Board", "last_month"]);
});

test("setting dates replaces the rolling range", async () => {
  const path = await saveReport({ rollingRange: "this_year" });
  const { to, rollingRange } = await admin.patch(path, JANUARY);
  assert.deepEqual([to, rollingRange], [JANUARY.to, null]);
});

test("a report needs dates or a rolling range", async () => {
  await assert.rejects(saveReport({}), { code: "invalid" });
});

test("an edit cannot put the first day after the last", async () => {
  await assert.rejects(
    admin.patch(await saveReport(JANUARY), { from: "2026-02-01" }),
    { code: "invalid" },
  );
});

test("deleting can be repeated", async () => {
  const path = await saveReport(JANUARY);
  await admin.delete(path);
  assert.equal((await admin.request("DELETE", path)).status, 204);
  await assert.rejects(admin.get(path), { code: "not_found" });
});

test("another organization cannot delete a report", async () => {
  const otherAdmin = await createAdmin(server);
  await assert.rejects(otherAdmin.delete(await saveReport(JANUARY)), {
    code: "not_found",
  });
});
