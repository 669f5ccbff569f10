import { getDurationMs, HOUR_MS } from "@townkeep/domain/timeSpans.js";
import {
  fromWallTimes,
  getSpanEndingAt,
  inferStartDate,
  moveToInferredDate,
  parseDurationMs,
  toWallTimes,
} from "@townkeep/mobile/src/utils/workLog/spanEditing";

const TIME_ZONE = "America/New_York";

/** The date of times that are typed over the default hour of a form opened at `now`. */
function inferDateAt(now, startTime, endTime) {
  return inferStartDate(
    { startTime, endTime },
    { assumedSpan: getSpanEndingAt(now, HOUR_MS), timeZone: TIME_ZONE, now },
  );
}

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
    expect(inferDateAt(now, "22:00", "06:00")).toBe(expectedDate);
  },
);

test.each([
  ["00:05", "00:30", "2026-01-13"],
  ["22:00", "23:45", "2026-01-12"],
  ["22:00", "00:30", "2026-01-12"],
])(
  "%s to %s typed at 00:30 on January 13 starts on %s",
  (startTime, endTime, expectedDate) => {
    expect(inferDateAt("2026-01-13T05:30:00.000Z", startTime, endTime)).toBe(
      expectedDate,
    );
  },
);

test.each([
  ["07:00", "15:30", "2026-01-12"],
  ["00:05", "07:00", "2026-01-13"],
  ["07:00", "08:00", "2026-01-13"],
])(
  "%s to %s typed at 07:30 in a form opened at 20:00 on January 12 starts on %s",
  (startTime, endTime, expectedDate) => {
    const date = inferStartDate(
      { startTime, endTime },
      {
        assumedSpan: getSpanEndingAt("2026-01-13T01:00:00.000Z", HOUR_MS),
        timeZone: TIME_ZONE,
        now: "2026-01-13T12:30:00.000Z",
      },
    );
    expect(date).toBe(expectedDate);
  },
);

test("last night's shift stays there when it is shortened to end before midnight", () => {
  const now = "2026-01-13T13:00:00.000Z";
  const span = getSpanEndingAt("2026-01-13T04:00:00.000Z", HOUR_MS);
  const assumedSpan = getSpanEndingAt(now, HOUR_MS);
  expect(
    moveToInferredDate(span, { assumedSpan, timeZone: TIME_ZONE, now }),
  ).toEqual(span);
});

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
