import { getDurationMs, HOUR_MS } from "@townkeep/domain/timeSpans.js";
import {
  fromWallTimes,
  inferStartDate,
  parseDurationMs,
  toWallTimes,
} from "@townkeep/mobile/src/utils/workLog/spanEditing";

const TIME_ZONE = "America/New_York";

test.each([
  ["2026-01-10", 8],
  ["2026-03-07", 7],
  ["2026-10-31", 9],
])("22:00 to 06:00 from %s lasts %i hours", (date, expectedHours) => {
  const span = fromWallTimes(
    { date, startTime: "22:00", endTime: "06:00" },
    TIME_ZONE,
  );
  expect(getDurationMs(span) / HOUR_MS).toBe(expectedHours);
});

test("a span is shown in the organization's zone", () => {
  expect(
    toWallTimes(
      { start: "2026-01-11T03:00:00Z", end: "2026-01-11T11:00:00Z" },
      TIME_ZONE,
    ),
  ).toEqual({
    date: "2026-01-10",
    startTime: "22:00",
    endDate: "2026-01-11",
    endTime: "06:00",
  });
});

test.each([
  ["the next morning", "2026-01-12T12:00:00.000Z", "2026-01-11"],
  ["at 23:00", "2026-01-13T04:00:00.000Z", "2026-01-12"],
])(
  "22:00 to 06:00 typed %s is the night that has begun",
  (description, now, expectedDate) => {
    const wallTimes = {
      date: "2026-01-12",
      startTime: "22:00",
      endTime: "06:00",
    };
    expect(inferStartDate(wallTimes, TIME_ZONE, now)).toBe(expectedDate);
  },
);

test.each([
  "1.5",
  "1,5",
  "1:30",
  "01:30",
  "1h30",
  "1 h 30 min",
  "90 min",
  "1.5 Hours",
])("%s is an hour and a half", (text) => {
  expect(parseDurationMs(text)).toBe(1.5 * HOUR_MS);
});

test.each(["", "0", "-1", "1:5", "1:75", "soon"])(
  "%p is not a duration",
  (text) => {
    expect(parseDurationMs(text)).toBeNull();
  },
);
