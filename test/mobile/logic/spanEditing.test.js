import { getDurationMs, HOUR_MS } from "@townkeep/domain/timeSpans.js";
import {
  fromWallTimes,
  toWallTimes,
} from "@townkeep/mobile/src/utils/spanEditing";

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
