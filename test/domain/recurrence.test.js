import assert from "node:assert/strict";
import { test } from "node:test";

import {
  listDueDatesAfter,
  listPendingDueDates,
} from "@townkeep/domain/recurrence.js";

function buildRecurrence(firstDueDate, count, unit, fields) {
  return {
    firstDueDate,
    every: { count, unit },
    months: [],
    leadDays: 0,
    lastDueDate: null,
    ...fields,
  };
}

test("the 31st falls on a short month's last day without drifting", () => {
  assert.deepEqual(
    listDueDatesAfter(
      buildRecurrence("2027-01-31", 1, "month"),
      "2027-01-31",
      3,
    ),
    ["2027-02-28", "2027-03-31", "2027-04-30"],
  );
});

test("a clamped date is not repeated", () => {
  assert.deepEqual(
    listDueDatesAfter(
      buildRecurrence("2027-01-31", 1, "month"),
      "2027-02-28",
      1,
    ),
    ["2027-03-31"],
  );
});

test("February 29 returns in the next leap year", () => {
  assert.deepEqual(
    listDueDatesAfter(buildRecurrence("2028-02-29", 2, "year"), null, 3),
    ["2028-02-29", "2030-02-28", "2032-02-29"],
  );
});

test("dates outside the chosen months are skipped", () => {
  const recurrence = buildRecurrence("2027-10-18", 2, "week", {
    months: [4, 10],
  });
  assert.deepEqual(listDueDatesAfter(recurrence, null, 2), [
    "2027-10-18",
    "2028-04-03",
  ]);
});

test("of the missed dates only the latest is pending, with those within the lead time", () => {
  const schedule = buildRecurrence("2027-01-04", 1, "week", {
    leadDays: 7,
    lastDueDate: "2027-01-04",
  });
  assert.deepEqual(listPendingDueDates(schedule, "2027-04-07"), [
    "2027-04-05",
    "2027-04-12",
  ]);
});

test("a daily schedule that began in 1900 has one pending date", () => {
  assert.deepEqual(
    listPendingDueDates(buildRecurrence("1900-01-01", 1, "day"), "2027-04-07"),
    ["2027-04-07"],
  );
});
