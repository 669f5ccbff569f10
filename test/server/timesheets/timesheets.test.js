import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, describe, test } from "node:test";

import { getLocalDate } from "@townkeep/domain/calendar.js";
import { listDates } from "@townkeep/domain/timesheets/payPeriods.js";
import { DAY_MS } from "@townkeep/domain/timeSpans.js";
import map from "lodash/map.js";

import { createWorkType } from "../../support/dispatchFactories.js";
import {
  createTown,
  createWorkOrder,
  logWork,
} from "../../support/factories.js";
import { parseCsv, pickColumns } from "../../support/financeFactories.js";
import { createTestClock } from "../../support/testClock.js";
import { startTestServer } from "../../support/testServer.js";
import {
  approvePeriod,
  enterOtherHours,
} from "../../support/timesheetFactories.js";

const clock = createTestClock();
const server = await startTestServer({ clock });
after(server.stop);
const { admin, supervisor, worker, colleague, organization } =
  await createTown(server);
const workType = await createWorkType(admin, { accountCode: "01-420" });
const workOrder = await createWorkOrder(admin, {
  assignees: [worker, colleague],
  workTypeId: workType.id,
});

const WEEK = { from: "2026-01-12", to: "2026-01-18" };
const FIGURES = ["regularHours", "overtimeHours", "otherHours"];

/** A new member, with functions that write and read only their hours. */
async function createPerson(fields) {
  const { id: memberId } = await admin.post("/members", {
    name: randomUUID(),
    ...fields,
  });
  return {
    memberId,
    log: (entry) => logWork(admin, workOrder, { memberId, ...entry }),
    enter: (record) => enterOtherHours(supervisor, { memberId, ...record }),
    getSheet: (range = WEEK) =>
      supervisor.get("/timesheets", { ...range, memberId }),
  };
}

async function listFlagDates(person, kind, range) {
  const { flags } = await person.getSheet(range);
  return map(
    flags.filter((flag) => flag.kind === kind),
    "date",
  );
}

describe("a timesheet", () => {
  test("keeps regular, overtime and other hours apart", async () => {
    const person = await createPerson();
    await person.log({ hours: 6 });
    await person.log({ start: "2026-01-12T22:00:00Z", overtime: true });
    await person.enter({ hours: "7,5" });
    await person.enter({ code: "yard", hours: 1, overtime: true });

    const [row] = (await person.getSheet()).rows;
    assert.deepEqual(pickColumns([row], ...FIGURES), [[6, 3, 7.5]]);
    assert.deepEqual(pickColumns(row.days, "date", ...FIGURES), [
      ["2026-01-12", 6, 2, 0],
      ["2026-01-13", 0, 1, 7.5],
    ]);
  });

  test("counts a night shift in the week of the local day on which it started", async () => {
    const person = await createPerson();
    await person.log({ start: "2026-01-19T03:00:00Z", hours: 8 });

    const [row] = (await person.getSheet({ ...WEEK, to: "2026-01-25" })).rows;
    assert.deepEqual(map(row.days, "date"), ["2026-01-18"]);
    assert.deepEqual(map(row.weeks, "regularHours"), [8, 0]);
  });

  test("rounds only the sum", async () => {
    const person = await createPerson();
    for (const hour of [13, 14, 15])
      await person.log({ start: `2026-01-12T${hour}:00:00Z`, hours: 1 / 3 });

    assert.equal((await person.getSheet()).rows[0].regularHours, 1);
  });

  test("lists a deactivated member only where they have hours", async () => {
    const person = await createPerson();
    await admin.patch(`/members/${person.memberId}`, { active: false });
    await person.enter();

    assert.deepEqual(
      pickColumns((await person.getSheet()).rows, "active", "otherHours"),
      [[false, 8]],
    );
    assert.deepEqual(
      (await person.getSheet({ from: "2026-02-01", to: "2026-02-28" })).rows,
      [],
    );
  });

  test("follows the organization's pay period", async () => {
    await admin.patch(`/organizations/${organization.id}`, {
      payPeriod: "biweekly",
      payPeriodStart: WEEK.from,
    });

    const { from, to } = await admin.get("/timesheets/period", {
      date: "2026-02-01",
    });
    assert.deepEqual([from, to], ["2026-01-26", "2026-02-08"]);
  });

  test("refuses a reversed or overlong range", async () => {
    for (const to of ["2026-01-11", "2028-01-01"])
      await assert.rejects(admin.get("/timesheets", { ...WEEK, to }), {
        status: 400,
      });
  });
});

describe("flags", () => {
  test("mark entries that overlap, and leave that was entered twice", async () => {
    const person = await createPerson();
    await Promise.all([
      person.log(),
      person.log(),
      person.enter(),
      person.enter(),
    ]);

    assert.deepEqual(await listFlagDates(person, "overlap"), [
      "2026-01-12",
      "2026-01-13",
    ]);
  });

  test("mark a full day of other hours that has more ordinary hours", async () => {
    const person = await createPerson();
    await person.log();
    await person.enter({ date: "2026-01-12" });
    await person.enter({ code: "training" });
    await person.enter({ code: "training" });

    assert.deepEqual(await listFlagDates(person, "overlap"), [
      "2026-01-12",
      "2026-01-13",
    ]);
  });

  test("do not mark standby or a call-out on a holiday", async () => {
    const person = await createPerson();
    await person.log({ overtime: true });
    for (const code of ["holiday", "standby"])
      await person.enter({ code, date: "2026-01-12" });

    assert.deepEqual(await listFlagDates(person, "overlap"), []);
  });

  test("mark weekdays under eight hours, and no weekend", async () => {
    const person = await createPerson();
    for (const [day, hours] of [
      [12, 8],
      [13, 7.5],
      [15, 8],
      [16, 8],
      [17, 2],
    ])
      await person.enter({ date: `2026-01-${day}`, hours });

    assert.deepEqual(await listFlagDates(person, "short_day"), [
      "2026-01-13",
      "2026-01-14",
    ]);
  });

  test("mark a week over 40 hours until it has overtime, also across a month's end", async () => {
    const person = await createPerson();
    const april = { from: "2026-04-01", to: "2026-04-30" };
    for (const date of listDates({ from: "2026-03-30", to: "2026-04-03" }))
      await person.log({ start: `${date}T12:00:00Z`, hours: 8.5 });
    assert.deepEqual(await listFlagDates(person, "no_overtime", april), [
      "2026-03-30",
    ]);

    await person.log({ start: "2026-03-31T22:00:00Z", overtime: true });
    assert.deepEqual(await listFlagDates(person, "no_overtime", april), []);
  });

  test("do not count leave toward the 40 hours", async () => {
    const person = await createPerson();
    for (const date of listDates(WEEK)) await person.enter({ date });

    assert.deepEqual(await listFlagDates(person, "no_overtime"), []);
  });
});

describe("other hours", () => {
  test("count once when they are sent twice", async () => {
    const person = await createPerson();
    const id = randomUUID();
    await person.enter({ id });
    await person.enter({ id });

    assert.equal((await person.getSheet()).rows[0].otherHours, 8);
  });

  test("add nothing to the cost of work", async () => {
    const getReport = () =>
      admin.get("/reports", { ...WEEK, groupBy: "category", measures: "cost" });
    const expected = await getReport();
    await enterOtherHours(colleague, { code: "yard" });

    assert.deepEqual(await getReport(), expected);
  });

  test("name the field that is wrong", async () => {
    for (const fields of [
      { hours: 0 },
      { hours: 25 },
      { code: "lunch" },
      { date: "2026-02-30" },
    ]) {
      const error = await enterOtherHours(worker, fields).catch(
        (reason) => reason,
      );
      assert.deepEqual(Object.keys(error.fields), Object.keys(fields));
    }
  });

  test("cannot be handed to a colleague by a field worker", async () => {
    const { id } = await enterOtherHours(worker);

    await assert.rejects(
      worker.patch(`/other-hours/${id}`, { memberId: colleague.member.id }),
      { status: 403 },
    );
  });

  test("are audited from creation to deletion", async () => {
    const { id } = await enterOtherHours(worker);
    await worker.patch(`/other-hours/${id}`, { hours: 4 });
    await worker.delete(`/other-hours/${id}`);

    const actions = server.context.db
      .prepare("SELECT action FROM audit_log WHERE record_id = ? ORDER BY seq")
      .pluck()
      .all(id);
    assert.deepEqual(actions, ["create", "update", "delete"]);
  });
});

describe("a field worker", () => {
  test("reads nobody else's hours, whatever they ask for", async () => {
    await logWork(colleague, workOrder);
    await enterOtherHours(colleague, { code: "sick" });
    await logWork(worker, workOrder);
    const query = { ...WEEK, date: WEEK.from, memberId: colleague.member.id };

    for (const path of [
      "/timesheets",
      "/timesheets/entries",
      "/timesheets/mine",
    ]) {
      const text = JSON.stringify(await worker.get(path, query));
      assert.ok(text.includes(worker.member.id), path);
      assert.ok(!text.includes(colleague.member.id), path);
    }
  });

  test("keeps the hours, but not the title, of an order that they were taken off", async () => {
    const { id } = await createWorkOrder(admin, { assignees: [worker] });
    await logWork(worker, { id }, { start: "2026-05-04T13:00:00Z" });
    await admin.patch(`/work-orders/${id}`, { assigneeIds: [] });

    const { logEntries } = await worker.get("/timesheets/mine", {
      date: "2026-05-04",
    });
    assert.deepEqual(pickColumns(logEntries, "workOrderId", "workOrderTitle"), [
      [id, ""],
    ]);
  });
});

test("the CSV has a row per day and code, with the employee id, account code and adjustments", async () => {
  const person = await createPerson({ employeeId: "E-17" });
  await approvePeriod(admin, { from: "2026-01-05", to: "2026-01-11" });
  await person.log({ start: "2026-01-06T13:00:00Z", overtime: true });
  await person.log();
  await person.log({ start: "2026-01-12T18:00:00Z", hours: 3 });
  await person.enter();

  const rows = parseCsv(
    await admin.get("/timesheets.csv", { ...WEEK, memberId: person.memberId }),
  );
  assert.deepEqual(
    pickColumns(
      rows,
      "Employee ID",
      "Date",
      "Code",
      "Hours",
      "Account code",
      "Adjustment",
    ),
    [
      ["E-17", "2026-01-12", "regular", 5, "01-420", "No"],
      ["E-17", "2026-01-13", "vacation", 8, null, "No"],
      ["E-17", "2026-01-06", "overtime", 2, "01-420", "Yes"],
    ],
  );
});

test("a device is listed until it is heard from after the period's end", async () => {
  const today = getLocalDate(clock.now(), organization.timeZone);
  clock.advance(2 * DAY_MS);
  await enterOtherHours(colleague);

  const { unsyncedMembers } = await admin.get("/timesheets", {
    from: today,
    to: today,
  });
  assert.deepEqual(map(unsyncedMembers, "memberId"), [worker.member.id]);
});
