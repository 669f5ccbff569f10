/** Translates a report's calendar dates to the times of the cost ledger. */
import { getNextDayStart } from "@townkeep/domain/calendar.js";
import { DAY_MS } from "@townkeep/domain/timeSpans.js";
import memoize from "lodash/memoize.js";

// A report converts the same few hundred days thousands of times.
const getDayEndCache = memoize(() => new Map());

export function toEpochDay(date) {
  return Date.parse(date) / DAY_MS;
}

/** Returns a function from a day since the epoch to the millisecond at which it ends in `timeZone`. */
export function createDayEndGetter(timeZone) {
  const endMsByDay = getDayEndCache(timeZone);
  return (epochDay) => {
    if (!endMsByDay.has(epochDay)) {
      const [date] = new Date(epochDay * DAY_MS).toISOString().split("T");
      endMsByDay.set(epochDay, Date.parse(getNextDayStart(date, timeZone)));
    }
    return endMsByDay.get(epochDay);
  };
}

/** The half-open interval that a date range covers. */
export function buildPeriod({ from, to }, timeZone) {
  const getDayEndMs = createDayEndGetter(timeZone);
  return {
    startMs: getDayEndMs(toEpochDay(from) - 1),
    endMs: getDayEndMs(toEpochDay(to)),
  };
}
