import assert from "node:assert/strict";
import { afterEach, beforeEach, test } from "node:test";

import { DAY_MS, HOUR_MS } from "@townkeep/domain/timeSpans.js";

import { rateAsset } from "../../support/assetFactories.js";
import {
  changeStatus,
  createAdmin,
  createAsset,
  createWorkOrder,
  logWork,
  TEST_POSITION,
} from "../../support/factories.js";
import { createTemporaryDirectory } from "../../support/temporaryDirectory.js";
import { createTestClock } from "../../support/testClock.js";
import { startTestServer } from "../../support/testServer.js";

const YEAR_MS = 365 * DAY_MS;
const SELECT_STORED_TIMES = `
  SELECT replaced_at FROM rate_history
  UNION ALL SELECT changed_at FROM status_changes
  UNION ALL SELECT at FROM condition_ratings
  UNION ALL SELECT updated_at FROM field_times
  UNION ALL SELECT last_due_date FROM schedules`;

let clock, environment, server, token, workOrder, beforeRaise, expectedTimes;

// In a transaction, so that it follows any queued correction.
function readStoredTimes() {
  const { db, runTransaction } = server.context;
  return runTransaction(() => db.prepare(SELECT_STORED_TIMES).pluck().all());
}

async function restartAfterClockJump(jumpMs) {
  await server.stop();
  clock.advance(jumpMs);
  server = await startTestServer({ environment, clock });
  await readStoredTimes();
}

async function jumpRunningClock(jumpMs) {
  clock.advance(jumpMs);
  server.context.clock.now();
  await readStoredTimes();
}

beforeEach(async () => {
  clock = createTestClock("2027-03-02T15:00:00.000Z");
  environment = { DATA_DIR: createTemporaryDirectory() };
  server = await startTestServer({ environment, clock });
  const admin = await createAdmin(server);
  token = admin.token;
  workOrder = await createWorkOrder(admin);
  await changeStatus(admin, workOrder, "in_progress");
  await rateAsset(admin, await createAsset(admin), "fair");
  beforeRaise = clock.now();
  clock.advance(DAY_MS);
  await admin.patch(`/members/${admin.member.id}`, { hourlyRate: 60 });
  await admin.post("/schedules", {
    title: "Empty the bins",
    category: "common_space",
    priority: "normal",
    ...TEST_POSITION,
    every: { count: 1, unit: "week" },
    firstDueDate: "2027-03-05",
    leadDays: 2,
  });
  expectedTimes = await readStoredTimes();
});
afterEach(() => server.stop());

test("a start with the clock a year behind loses no stored time", async () => {
  await restartAfterClockJump(-YEAR_MS);
  await restartAfterClockJump(YEAR_MS);

  assert.deepEqual(await readStoredTimes(), expectedTimes);
});

test("a running clock that is set back twice and corrected in two steps loses no stored time", async () => {
  for (const jumpMs of [-HOUR_MS, -YEAR_MS, YEAR_MS - DAY_MS, DAY_MS + HOUR_MS])
    await jumpRunningClock(jumpMs);

  assert.deepEqual(await readStoredTimes(), expectedTimes);
});

test("new work takes the current rate while the clock is behind", async () => {
  await restartAfterClockJump(-YEAR_MS);

  const entry = await logWork(server.createClient(token), workOrder);

  assert.equal(entry.hourlyRate, 60);
});

test("late work takes its former rate after the clock was behind", async () => {
  await restartAfterClockJump(-YEAR_MS);
  await restartAfterClockJump(YEAR_MS);

  const entry = await logWork(server.createClient(token), workOrder, {
    savedAt: beforeRaise,
  });

  assert.equal(entry.hourlyRate, 50);
});
