import assert from "node:assert/strict";
import { after, test } from "node:test";

import { addDays } from "@townkeep/domain/calendar.js";
import { addMilliseconds, HOUR_MS } from "@townkeep/domain/timeSpans.js";
import fc from "fast-check";
import pickBy from "lodash/pickBy.js";
import times from "lodash/times.js";

import {
  buildSpan,
  createAdmin,
  createWorkOrder,
} from "../support/factories.js";
import { createTestClock } from "../support/testClock.js";
import { startTestServer } from "../support/testServer.js";
import { approvePeriod } from "../support/timesheetFactories.js";

const server = await startTestServer({ clock: createTestClock() });
after(server.stop);

const RUN_COUNT = Number(process.env.TIMESHEET_RUNS ?? 15);
// The clocks change in the first week. The last week takes only adjustments.
const WEEKS = times(4, (index) => ({
  from: addDays("2026-03-02", index * 7),
  to: addDays("2026-03-08", index * 7),
}));

const recordArbitrary = fc.record({
  memberIndex: fc.nat(1),
  // The days on either side of the boundaries between weeks.
  day: fc.constantFrom(6, 7, 13, 14),
  hour: fc.nat(23),
  hours: fc.integer({ min: 1, max: 40 }).map((quarters) => quarters / 4),
  overtime: fc.boolean(),
});
const stepArbitrary = fc.record({
  name: fc.constantFrom(
    "create",
    "create",
    "create",
    "correct",
    "correct",
    "remove",
    "approve",
    "approve",
    "withdraw",
    "changeZone",
  ),
  path: fc.constantFrom("/log-entries", "/log-entries", "/other-hours"),
  values: recordArbitrary,
  index: fc.nat(99),
  timeZone: fc.constantFrom(
    "America/New_York",
    "Pacific/Auckland",
    "Pacific/Honolulu",
  ),
});

function buildBody({ memberIds, workOrderId }, path, values) {
  const { memberIndex, day, hour, hours, overtime } = values;
  const date = addDays(WEEKS[0].from, day);
  const start = addMilliseconds(date, hour * HOUR_MS);
  return {
    memberId: memberIds[memberIndex],
    overtime,
    ...(path === "/log-entries"
      ? { workOrderId, ...buildSpan({ start, hours }) }
      : { code: "yard", date, hours }),
  };
}

const STEPS = {
  async create(town, { path, values }) {
    const { id } = await town.admin.post(path, buildBody(town, path, values));
    town.records.push({ id, path, values });
  },
  async correct(town, { index, values }) {
    const record = town.records[index % town.records.length];
    if (!record) return;
    await town.admin.patch(
      `${record.path}/${record.id}`,
      buildBody(town, record.path, values),
    );
    record.values = values;
  },
  async remove({ admin, records }, { index }) {
    const [record] = records.splice(index % records.length, 1);
    if (record) await admin.delete(`${record.path}/${record.id}`);
  },
  approve: (town, { index }) =>
    approveWeek(town, WEEKS[index % (WEEKS.length - 1)]),
  async withdraw({ admin, approvals }) {
    const approval = approvals.pop();
    if (approval) await admin.delete(`/timesheet-approvals/${approval.id}`);
  },
  changeZone: ({ admin }, { timeZone }) =>
    admin.patch(`/organizations/${admin.organization.id}`, { timeZone }),
};

async function approveWeek({ admin, approvals }, week) {
  const { approved, version, rows } = await admin.get("/timesheets", week);
  if (approved) return;
  const { id } = await approvePeriod(admin, { ...week, version });
  approvals.push({ id, week, rows });
}

async function createModelledTown() {
  const admin = await createAdmin(server);
  const members = [
    await admin.post("/members", { name: "Ana" }),
    await admin.post("/members", { name: "Carl" }),
  ];
  return {
    admin,
    memberIds: members.map(({ id }) => id),
    workOrderId: (await createWorkOrder(admin)).id,
    records: [],
    approvals: [],
  };
}

/** Sums `[memberId, figureName, hours]` triples, and drops sums of zero. */
function sumByMemberAndFigure(triples) {
  const sums = {};
  for (const [memberId, figureName, hours] of triples) {
    const key = `${memberId} ${figureName}`;
    sums[key] = (sums[key] ?? 0) + hours;
  }
  return pickBy(sums);
}

function listLoggedHours({ records, memberIds }) {
  return records.map(({ path, values }) => {
    const ordinaryName =
      path === "/log-entries" ? "regularHours" : "otherHours";
    return [
      memberIds[values.memberIndex],
      values.overtime ? "overtimeHours" : ordinaryName,
      values.hours,
    ];
  });
}

function listApprovedHours({ approvals }) {
  return approvals
    .flatMap(({ rows }) => rows)
    .flatMap((row) =>
      [row, ...row.adjustments].flatMap((figures) =>
        ["regularHours", "overtimeHours", "otherHours"].map((name) => [
          row.memberId,
          name,
          figures[name],
        ]),
      ),
    );
}

test("approved periods stay as approved, and with their adjustments equal the logged hours", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 20, maxLength: 40 }),
      async (steps) => {
        const town = await createModelledTown();
        for (const step of steps) await STEPS[step.name](town, step);
        for (const week of WEEKS) await approveWeek(town, week);

        assert.deepEqual(
          sumByMemberAndFigure(listApprovedHours(town)),
          sumByMemberAndFigure(listLoggedHours(town)),
        );
        for (const { week, rows } of town.approvals)
          assert.deepEqual(
            (await town.admin.get("/timesheets", week)).rows,
            rows,
          );
      },
    ),
    { numRuns: RUN_COUNT, endOnFailure: true },
  );
});
