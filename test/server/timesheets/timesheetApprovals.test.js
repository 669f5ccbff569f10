import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, describe, test } from "node:test";

import {
  createTown,
  createWorkOrder,
  logWork,
  uploadPhoto,
} from "../../support/factories.js";
import { pickColumns } from "../../support/financeFactories.js";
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
const workOrder = await createWorkOrder(admin, {
  assignees: [worker, colleague],
});

const LOCKED = { status: 409, code: "period_locked" };
let nextYear = 2000;

/** In a year of its own, the worker's 3 hours on October 5 and vacation on October 6. */
async function createOctober() {
  const year = nextYear++;
  const getRange = (from, to) => ({
    from: `${year}-${from}`,
    to: `${year}-${to}`,
  });
  const getSpan = (day, hours = 3) => ({
    start: `${year}-${day}T13:00:00Z`,
    end: `${year}-${day}T${13 + hours}:00:00Z`,
  });
  const logOn = async (day) =>
    `/log-entries/${(await logWork(worker, workOrder, getSpan(day))).id}`;
  const leave = await enterOtherHours(worker, { date: `${year}-10-06` });
  return {
    year,
    getRange,
    getSpan,
    logOn,
    october: getRange("10-01", "10-31"),
    november: getRange("11-01", "11-30"),
    december: getRange("12-01", "12-31"),
    entryPath: await logOn("10-05"),
    leavePath: `/other-hours/${leave.id}`,
  };
}

async function createApprovedOctober() {
  const month = await createOctober();
  const timeBeforeApproval = clock.now();
  return {
    ...month,
    timeBeforeApproval,
    approval: await approvePeriod(supervisor, month.october),
  };
}

function setTimeZone(timeZone) {
  return admin.patch(`/organizations/${organization.id}`, { timeZone });
}

async function getRow(range, { member } = worker) {
  return (await admin.get("/timesheets", { ...range, memberId: member.id }))
    .rows[0];
}

/** Each as `[MM-DD, regular, overtime, other]`. */
async function listAdjustments(range, client) {
  const { adjustments } = await getRow(range, client);
  return pickColumns(
    adjustments,
    "date",
    "regularHours",
    "overtimeHours",
    "otherHours",
  ).map(([date, ...figures]) => [date.slice(5), ...figures]);
}

describe("in an approved period, a field worker", () => {
  test("cannot change hours", async () => {
    const { entryPath, leavePath } = await createApprovedOctober();

    await assert.rejects(worker.patch(entryPath, { overtime: true }), LOCKED);
    await assert.rejects(worker.patch(leavePath, { hours: 4 }), LOCKED);
  });

  test("cannot delete hours", async () => {
    const { entryPath, leavePath } = await createApprovedOctober();

    await assert.rejects(worker.delete(entryPath), LOCKED);
    await assert.rejects(worker.delete(leavePath), LOCKED);
  });

  test("cannot move hours in, out or to a colleague", async () => {
    const { entryPath, getSpan, logOn } = await createApprovedOctober();

    await assert.rejects(
      worker.patch(await logOn("11-02"), getSpan("10-20")),
      LOCKED,
    );
    await assert.rejects(worker.patch(entryPath, getSpan("11-03")), LOCKED);
    await assert.rejects(
      worker.patch(entryPath, { memberId: colleague.member.id }),
      LOCKED,
    );
  });

  test("can still attach a photo", async () => {
    const { entryPath } = await createApprovedOctober();
    const addPhotoKeys = [await uploadPhoto(worker)];

    assert.deepEqual(
      (await worker.patch(entryPath, { addPhotoKeys })).photoKeys,
      addPhotoKeys,
    );
  });

  test("cannot change or delete hours by dating the request before the approval", async () => {
    const {
      entryPath,
      leavePath,
      timeBeforeApproval: updatedAt,
    } = await createApprovedOctober();

    for (const path of [entryPath, leavePath]) {
      await assert.rejects(
        worker.patch(path, { overtime: true, updatedAt }),
        LOCKED,
      );
      await assert.rejects(
        worker.delete(`${path}?deletedAt=${updatedAt}`),
        LOCKED,
      );
    }
  });

  test("keeps notes that were changed offline before the approval, and no later ones", async () => {
    const { entryPath, timeBeforeApproval: updatedAt } =
      await createApprovedOctober();

    const { notes } = await worker.patch(entryPath, {
      notes: "Two lifts",
      updatedAt,
    });
    assert.equal(notes, "Two lifts");
    await assert.rejects(worker.patch(entryPath, { notes: "Three" }), LOCKED);
  });

  test("can resend a correction that the approval included", async () => {
    const { entryPath, october } = await createOctober();
    const patch = { overtime: true, updatedAt: clock.now() };
    await worker.patch(entryPath, patch);
    await approvePeriod(admin, october);

    assert.equal((await worker.patch(entryPath, patch)).overtime, true);
  });

  test("can fix a late entry until its adjustment is approved", async () => {
    const { november, getSpan, logOn } = await createApprovedOctober();
    const latePath = await logOn("10-20");
    await worker.patch(latePath, getSpan("10-20", 2));
    await approvePeriod(admin, november);

    assert.deepEqual(await listAdjustments(november), [["10-20", 2, 0, 0]]);
    await assert.rejects(worker.delete(latePath), LOCKED);
  });

  test("can log and correct Friday's hours when it ends on Thursday", async () => {
    await approvePeriod(admin, { from: "2026-10-05", to: "2026-10-08" });
    const { id } = await logWork(worker, workOrder, {
      start: "2026-10-09T00:00:00-04:00",
    });
    await worker.patch(`/log-entries/${id}`, { overtime: true });

    const row = await getRow({ from: "2026-10-05", to: "2026-10-11" });
    assert.deepEqual([row.overtimeHours, row.adjustments], [2, []]);
  });
});

describe("an adjustment", () => {
  test("leaves the approved figures as they were", async () => {
    const { october, entryPath, logOn } = await createApprovedOctober();
    const expected = await getRow(october);
    await logOn("10-20");
    await admin.delete(entryPath);

    assert.deepEqual(await getRow(october), expected);
  });

  test("appears on the next unapproved period only", async () => {
    const { november, december, logOn } = await createApprovedOctober();
    await logOn("10-20");

    assert.deepEqual(await listAdjustments(november), [["10-20", 3, 0, 0]]);
    assert.deepEqual(await listAdjustments(december), []);
  });

  test("holds only the difference when an entry is corrected again", async () => {
    const { november, december, entryPath, getSpan } =
      await createApprovedOctober();
    await admin.patch(entryPath, getSpan("10-05", 8));
    await approvePeriod(admin, november);
    await admin.patch(entryPath, getSpan("10-05", 6));

    assert.deepEqual(await listAdjustments(november), [["10-05", 5, 0, 0]]);
    assert.deepEqual(await listAdjustments(december), [["10-05", -2, 0, 0]]);
  });

  test("moves hours from one person to another", async () => {
    const { november, entryPath } = await createApprovedOctober();
    await admin.patch(entryPath, { memberId: colleague.member.id });

    assert.deepEqual(await listAdjustments(november), [["10-05", -3, 0, 0]]);
    assert.deepEqual(await listAdjustments(november, colleague), [
      ["10-05", 3, 0, 0],
    ]);
  });

  test("is flagged when it repeats leave that was approved", async () => {
    const { year, november } = await createApprovedOctober();
    const date = `${year}-10-06`;
    await enterOtherHours(worker, { date });

    assert.deepEqual((await admin.get("/timesheets", november)).flags, [
      { memberId: worker.member.id, kind: "overlap", date },
    ]);
  });

  test("passes over a few skipped days, which the timesheet names", async () => {
    const { getRange, logOn } = await createApprovedOctober();
    const week = getRange("11-03", "11-07");
    await logOn("10-20");

    assert.deepEqual(await listAdjustments(week), [["10-20", 3, 0, 0]]);
    assert.deepEqual(
      (await admin.get("/timesheets", week)).earlierUnapproved,
      getRange("11-01", "11-02"),
    );
  });

  test("does not arise from a change of time zone", async (t) => {
    t.after(() => setTimeZone(organization.timeZone));
    const { year, october, november } = await createOctober();
    const { id } = await logWork(worker, workOrder, {
      start: `${year}-11-01T02:00:00Z`,
    });
    await approvePeriod(admin, october);
    await setTimeZone("Europe/London");

    const row = await getRow(november);
    assert.deepEqual([row.days, row.adjustments], [[], []]);
    await assert.rejects(worker.delete(`/log-entries/${id}`), LOCKED);
  });

  test("pays an entry that a new time zone moves into an approved period", async (t) => {
    t.after(() => setTimeZone(organization.timeZone));
    const { year, october, november } = await createOctober();
    await logWork(worker, workOrder, { start: `${year}-11-01T06:00:00Z` });
    await approvePeriod(admin, october);
    await setTimeZone("Pacific/Honolulu");

    assert.deepEqual(await listAdjustments(november), [["10-31", 2, 0, 0]]);
  });
});

describe("an approval", () => {
  test("cannot share a day with another", async () => {
    const { getRange } = await createApprovedOctober();

    for (const range of [
      getRange("10-31", "11-06"),
      getRange("09-01", "12-01"),
    ])
      await assert.rejects(approvePeriod(admin, range), LOCKED);
  });

  test("is refused when the figures changed after they were loaded", async () => {
    const { october, logOn } = await createOctober();
    const loadVersion = async () =>
      (await admin.get("/timesheets", october)).version;
    const version = await loadVersion();
    await logOn("10-20");
    await assert.rejects(approvePeriod(admin, { ...october, version }), {
      code: "stale",
    });

    await approvePeriod(admin, { ...october, version: await loadVersion() });
    assert.equal((await admin.get("/timesheets", october)).approved, true);
  });

  test("is safe to send twice", async () => {
    const request = { ...(await createOctober()).october, id: randomUUID() };

    assert.deepEqual(
      await approvePeriod(admin, request),
      await approvePeriod(admin, request),
    );
  });

  test("once withdrawn, returns late hours to their own period and lifts the lock", async () => {
    const { approval, october, november, leavePath, logOn } =
      await createApprovedOctober();
    await logOn("10-20");
    await admin.delete(`/timesheet-approvals/${approval.id}`);
    await worker.delete(leavePath);

    assert.deepEqual((await getRow(october)).payable, {
      regularHours: 6,
      overtimeHours: 0,
      otherHours: 0,
    });
    assert.deepEqual(await listAdjustments(november), []);
  });

  test("cannot be withdrawn once a later one exists", async () => {
    const { approval, november } = await createApprovedOctober();
    await approvePeriod(admin, november);

    await assert.rejects(
      admin.delete(`/timesheet-approvals/${approval.id}`),
      LOCKED,
    );
  });
});
