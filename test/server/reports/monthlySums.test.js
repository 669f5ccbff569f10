/** When a month is summed, and that a report never reads outdated sums. reportProperties.test.js checks their figures. */
import assert from "node:assert/strict";
import { after, before, beforeEach, test } from "node:test";

import { DAY_MS } from "@townkeep/domain/timeSpans.js";
import { sumPastMonths } from "@townkeep/server/src/jobs/sumPastMonths.js";
import once from "lodash/once.js";

import { createWorkType } from "../../support/dispatchFactories.js";
import {
  changeStatus,
  createAdmin,
  createWorkOrder,
  logWork,
} from "../../support/factories.js";
import { createTestClock } from "../../support/testClock.js";
import { startTestServer } from "../../support/testServer.js";

const JANUARY = { from: "2026-01-01", to: "2026-01-31" };
const JANUARY_28 = "2026-01-28T15:00:00.000Z";
const FEBRUARY_2 = "2026-02-02T15:00:00.000Z";

const clock = createTestClock(JANUARY_28);
let server;
let admin;
let workOrder;

before(async () => {
  server = await startTestServer({ clock });
});
// The order costs 50, and its target date is January 31.
beforeEach(async () => {
  clock.set(JANUARY_28);
  admin = await createAdmin(server, {
    timeZone: "America/New_York",
    hourlyRate: 50,
  });
  const workType = await createWorkType(admin, { targetDays: 3 });
  workOrder = await createWorkOrder(admin, { workTypeId: workType.id });
  await logOneHour("2026-01-28T13:00:00.000Z");
});
after(() => server.stop());

function logOneHour(start) {
  return logWork(admin, workOrder, { start, hours: 1 });
}

function sumMonthsAt(now) {
  clock.set(now);
  return sumPastMonths(server.context);
}

function findJanuary() {
  const sql = `SELECT m.seq AS monthSeq, m.summed_revision = m.revision AS isSummed
               FROM ledger_months m JOIN organizations o ON o.seq = m.org_seq WHERE o.id = ? AND m.start_date = '2026-01-01'`;
  return server.context.db.prepare(sql).get(admin.organization.id);
}

async function getJanuaryTotal() {
  const query = { ...JANUARY, groupBy: "category" };
  return (await admin.get("/reports", query)).total;
}

test("a report reads a summed month without its orders' subtotals", async () => {
  await sumMonthsAt(FEBRUARY_2);

  server.context.db
    .prepare("DELETE FROM cost_subtotals WHERE month_seq = ?")
    .run(findJanuary().monthSeq);

  assert.equal((await getJanuaryTotal()).cost, 50);
});

test("the current month is not summed", async () => {
  await sumMonthsAt("2026-01-31T15:00:00.000Z");

  assert.equal(findJanuary().isSummed, 0);
});

test("a late entry in a summed month counts at once", async () => {
  await sumMonthsAt(FEBRUARY_2);

  await logOneHour("2026-01-29T13:00:00.000Z");

  assert.equal((await getJanuaryTotal()).cost, 100);
});

test("an order that continues in the next month counts once", async () => {
  await sumMonthsAt(FEBRUARY_2);

  await logOneHour("2026-02-02T13:00:00.000Z");

  const { cost, count } = await getJanuaryTotal();
  assert.deepEqual({ cost, count }, { cost: 50, count: 1 });
});

test("a cancellation removes the order from the summed month of its target date", async () => {
  clock.set(FEBRUARY_2);
  await logOneHour("2026-02-02T13:00:00.000Z");
  await sumPastMonths(server.context);
  assert.equal((await getJanuaryTotal()).dueCount, 1);

  await changeStatus(admin, workOrder, "cancelled");

  assert.equal((await getJanuaryTotal()).dueCount, 0);
});

test("sums that were calculated before an entry and saved after it are not read", async () => {
  const logLateEntry = once(() => logOneHour("2026-01-28T14:00:00.000Z"));
  async function runTask(moduleUrl, input, options) {
    const result = await server.context.taskRunner.runTask(
      moduleUrl,
      input,
      options,
    );
    if (input.month.orgId === admin.organization.id) await logLateEntry();
    return result;
  }
  clock.set(FEBRUARY_2);

  await sumPastMonths({ ...server.context, taskRunner: { runTask } });

  assert.equal((await getJanuaryTotal()).cost, 100);
});

test("an order is not late while its target date has ended only in UTC", async () => {
  await sumMonthsAt("2026-02-01T02:00:00.000Z");

  assert.equal((await getJanuaryTotal()).dueCount, 0);
});

test("a changed month is summed again", async () => {
  await sumMonthsAt(FEBRUARY_2);
  await logOneHour("2026-01-29T13:00:00.000Z");

  clock.advance(DAY_MS);
  await sumPastMonths(server.context);

  assert.equal(findJanuary().isSummed, 1);
});

test("a month that was summed while the clock was ahead is summed again", async () => {
  await sumMonthsAt("2026-02-20T15:00:00.000Z");
  clock.set(FEBRUARY_2);
  await logOneHour("2026-01-29T13:00:00.000Z");

  await sumPastMonths(server.context);

  assert.equal(findJanuary().isSummed, 1);
});
