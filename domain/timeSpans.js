/** A span is `{ start, end }`, two ISO 8601 timestamps. Durations are elapsed time. */
import { MAX_SPAN_HOURS } from "./limits.js";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const MAX_SPAN_MS = MAX_SPAN_HOURS * HOUR_MS;
// Anything longer is a forgotten timer, not a shift.
const MAX_SPLIT_PARTS = 3;

export function getDurationMs({ start, end }) {
  return Date.parse(end) - Date.parse(start);
}

export function addMilliseconds(timestamp, milliseconds) {
  return new Date(Date.parse(timestamp) + milliseconds).toISOString();
}

/** Spans that only touch, such as 9–12 and 12–13, do not overlap. */
export function doSpansOverlap(first, second) {
  return (
    Date.parse(first.start) < Date.parse(second.end) &&
    Date.parse(second.start) < Date.parse(first.end)
  );
}

/** The message for a span that breaks the time limits, or null for a valid one. */
export function getSpanError(span) {
  const durationMs = getDurationMs(span);
  if (durationMs <= 0) return "The end must be after the start.";
  if (durationMs > MAX_SPAN_MS) {
    return `An entry can last at most ${MAX_SPAN_HOURS} hours.`;
  }
  return null;
}

export function canSplitSpan(span) {
  const durationMs = getDurationMs(span);
  return (
    durationMs > MAX_SPAN_MS && durationMs <= MAX_SPLIT_PARTS * MAX_SPAN_MS
  );
}

/** Consecutive spans that cover `span`, none longer than the limit for one entry. */
export function splitSpan({ start, end }) {
  if (getDurationMs({ start, end }) <= MAX_SPAN_MS) return [{ start, end }];
  const boundary = addMilliseconds(start, MAX_SPAN_MS);
  return [{ start, end: boundary }, ...splitSpan({ start: boundary, end })];
}
