import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";

import { addDays, getLocalDate } from "@townkeep/domain/calendar.js";
import { addMilliseconds, HOUR_MS } from "@townkeep/domain/timeSpans.js";
import fc from "fast-check";
import pickBy from "lodash/pickBy.js";
import pull from "lodash/pull.js";
import times from "lodash/times.js";

import {
  buildSpan,
  createAdmin,
  createStaffClient,
  createWorkOrder,
} from "../../support/factories.js";
import { createTestClock } from "../../support/testClock.js";
import { startTestServer } from "../../support/testServer.js";
import { approvePeriod } from "../../support/timesheetFactories.js";

const clock = createTestClock();
const server = await startTestServer({ clock });
after(server.stop);

const RUN_COUNT = Number(process.env.TIMESHEET_RUNS ?? 8);
const FIGURE_NAMES = ["regularHours", "overtimeHours", "otherHours"];
// An organization begins in the first.
const TIME_ZONES = ["America/New_York", "Pacific/Auckland", "Pacific/Honolulu"];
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
    "resend",
    "approve",
    "approve",
    "withdraw",
    "changeZone",
  ),
  path: fc.constantFrom("/log-entries", "/log-entries", "/other-hours"),
  values: recordArbitrary,
  index: fc.nat(99),
  prefersWorker: fc.boolean(),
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

/** The worker writes only their own hours. */
function chooseClient({ admin, worker }, { prefersWorker }, ...bodies) {
  const areOwnHours = bodies.every(
    ({ memberId }) => memberId === worker.member.id,
  );
  return prefersWorker && areOwnHours ? worker : admin;
}

/** Returns whether the server accepted the request, which can then be resent. */
async function sendUnlessLocked({ acceptedRequests }, sendRequest) {
  try {
    await sendRequest();
  } catch (error) {
    if (error.code === "period_locked") return false;
    throw error;
  }
  acceptedRequests.push(sendRequest);
  return true;
}

const STEPS = {
  async create(town, step) {
    const { path, values } = step;
    const id = randomUUID();
    const body = buildBody(town, path, values);
    const sendRequest = () =>
      chooseClient(town, step, body).post(path, { ...body, id });
    await sendRequest();
    town.acceptedRequests.push(sendRequest);
    town.records.push({ id, path, body, hours: values.hours });
  },
  async correct(town, step) {
    const record = town.records[step.index % town.records.length];
    if (!record) return;
    const body = buildBody(town, record.path, step.values);
    const client = chooseClient(town, step, record.body, body);
    const patch = { ...body, updatedAt: clock.now() };
    const sendRequest = () =>
      client.patch(`${record.path}/${record.id}`, patch);
    if (await sendUnlessLocked(town, sendRequest))
      Object.assign(record, { body, hours: step.values.hours });
  },
  async remove(town, step) {
    const record = town.records[step.index % town.records.length];
    if (!record) return;
    const client = chooseClient(town, step, record.body);
    const sendRequest = () => client.delete(`${record.path}/${record.id}`);
    if (await sendUnlessLocked(town, sendRequest)) pull(town.records, record);
  },
  async resend({ acceptedRequests }, { index }) {
    try {
      await acceptedRequests[index % acceptedRequests.length]?.();
    } catch (error) {
      // The record has since been deleted, or given to someone else.
      if (!["not_found", "forbidden"].includes(error.code)) throw error;
    }
  },
  approve: (town, { index }) =>
    approveWeek(town, WEEKS[index % (WEEKS.length - 1)]),
  async withdraw({ admin, approvals }) {
    const approval = approvals.pop();
    if (approval) await admin.delete(`/timesheet-approvals/${approval.id}`);
  },
  changeZone: ({ admin, timeZones }, { index }) =>
    admin.patch(`/organizations/${admin.organization.id}`, {
      timeZone: timeZones[index % timeZones.length],
    }),
};

async function approveWeek({ admin, approvals }, week) {
  const { approved, version, rows } = await admin.get("/timesheets", week);
  if (approved) return;
  const { id } = await approvePeriod(admin, { ...week, version });
  approvals.push({ id, week, rows });
}

/** Runs `steps` in a new organization, then approves every week. Returns its model. */
async function runSteps(steps, timeZones) {
  const admin = await createAdmin(server, { timeZone: timeZones[0] });
  const worker = await createStaffClient(server, admin);
  const colleague = await admin.post("/members", { name: "Carl" });
  const town = {
    admin,
    worker,
    timeZones,
    memberIds: [worker.member.id, colleague.id],
    workOrderId: (await createWorkOrder(admin, { assignees: [worker] })).id,
    records: [],
    approvals: [],
    acceptedRequests: [],
  };
  for (const step of steps) await STEPS[step.name](town, step);
  for (const week of WEEKS) await approveWeek(town, week);
  return town;
}

function listLoggedHours({ records }) {
  return records.map(({ body, hours }) => {
    const ordinaryName = body.start ? "regularHours" : "otherHours";
    return {
      memberId: body.memberId,
      date: body.date ?? getLocalDate(body.start, TIME_ZONES[0]),
      figureName: body.overtime ? "overtimeHours" : ordinaryName,
      hours,
    };
  });
}

/** The days and adjustments that each timesheet showed when it was approved. */
function listPaidHours({ approvals }) {
  return approvals
    .flatMap(({ rows }) => rows)
    .flatMap(({ memberId, days, adjustments }) =>
      [...days, ...adjustments].flatMap((day) =>
        FIGURE_NAMES.map((figureName) => ({
          memberId,
          date: day.date,
          figureName,
          hours: day[figureName],
        })),
      ),
    );
}

/** Drops sums of zero. */
function sumHoursBy(items, fieldNames) {
  const sums = {};
  for (const item of items) {
    const key = fieldNames.map((fieldName) => item[fieldName]).join(" ");
    sums[key] = (sums[key] ?? 0) + item.hours;
  }
  return pickBy(sums);
}

async function assertPaidOnce({ timeZones, fieldNames }) {
  let hasReversal = false;
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 40, maxLength: 60 }),
      async (steps) => {
        const town = await runSteps(steps, timeZones);
        const paidHours = listPaidHours(town);
        hasReversal ||= paidHours.some(({ hours }) => hours < 0);

        assert.deepEqual(
          sumHoursBy(paidHours, fieldNames),
          sumHoursBy(listLoggedHours(town), fieldNames),
        );
        for (const { week, rows } of town.approvals)
          assert.deepEqual(
            (await town.admin.get("/timesheets", week)).rows,
            rows,
          );
      },
    ),
    // By default the first runs favor the first step names, and would approve little.
    { numRuns: RUN_COUNT, endOnFailure: true, unbiased: true },
  );
  assert.ok(hasReversal, "No run corrected approved hours");
}

test("approved periods and their adjustments equal each person's logged hours, day by day", () =>
  assertPaidOnce({
    timeZones: TIME_ZONES.slice(0, 1),
    fieldNames: ["memberId", "date", "figureName"],
  }));

test("every hour is paid once when the time zone changes between approvals", () =>
  assertPaidOnce({
    timeZones: TIME_ZONES,
    fieldNames: ["memberId", "figureName"],
  }));
