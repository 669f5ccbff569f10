/** A claim's window is `{ from, to }`: two optional UTC timestamps, of which `to` is exclusive. */
import memoize from "lodash/memoize.js";

import { getLocalDate, getNextDayStart } from "../calendar.js";
import { calculateTimeCents } from "../costing.js";
import { addMilliseconds } from "../timeSpans.js";

/** Returns a predicate for the calendar dates of which any part lies in the window. */
export function createDateFilter({ from, to }, timeZone) {
  const firstDate = from && getLocalDate(from, timeZone);
  const lastDate = to && getLocalDate(addMilliseconds(to, -1), timeZone);
  return (date) =>
    (!firstDate || date >= firstDate) && (!lastDate || date <= lastDate);
}

/**
 * Returns a function that clips a span to the window and splits it at local midnight, into
 * consecutive `{ date, start, end }`. A span outside the window has no parts.
 */
export function createSpanSplitter({ from, to }, timeZone) {
  const getDayEnd = memoize((date) => getNextDayStart(date, timeZone));
  return (span) => {
    const parts = [];
    const clippedEnd = to && to < span.end ? to : span.end;
    let start = from && from > span.start ? from : span.start;
    while (start < clippedEnd) {
      const date = getLocalDate(start, timeZone);
      const end = getDayEnd(date) < clippedEnd ? getDayEnd(date) : clippedEnd;
      parts.push({ date, start, end });
      start = end;
    }
    return parts;
  };
}

/**
 * The cents of each of one span's `parts`. Each is a difference of running totals, so that
 * together they equal the whole span rounded once.
 */
export function priceParts(parts, hourlyRate) {
  const runningCents = parts.map(({ end }) =>
    calculateTimeCents({ start: parts[0].start, end }, hourlyRate),
  );
  return runningCents.map(
    (cents, index) => cents - (runningCents[index - 1] ?? 0),
  );
}
