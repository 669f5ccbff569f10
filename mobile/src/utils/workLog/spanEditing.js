/** Converts between a span and the date and times that are typed in the organization's zone. */
import { addDays, DATE_FORMAT } from "@townkeep/domain/calendar.js";
import { parseHours } from "@townkeep/domain/parseHours.js";
import {
  addMilliseconds,
  getDurationMs,
  HOUR_MS,
  MINUTE_MS,
} from "@townkeep/domain/timeSpans.js";
import moment from "moment";

export const TIME_FORMAT = "HH:mm";

const MAX_TYPED_HOURS = 1000;
// An end that was assumed longer ago than this belongs to an earlier shift.
const MAX_SHIFT_GAP_MS = 12 * HOUR_MS;

export function floorToMinute(timestamp) {
  return new Date(
    Math.floor(Date.parse(timestamp) / MINUTE_MS) * MINUTE_MS,
  ).toISOString();
}

export function getSpanEndingAt(timestamp, durationMs) {
  const end = floorToMinute(timestamp);
  return { start: addMilliseconds(end, -durationMs), end };
}

export function getLatestEnd(assumedEnd, now) {
  const isSameShift =
    getDurationMs({ start: assumedEnd, end: now }) <= MAX_SHIFT_GAP_MS;
  return isSameShift ? now : assumedEnd;
}

export function toWallTimes({ start, end }, timeZone) {
  const localStart = moment.tz(start, timeZone);
  const localEnd = moment.tz(end, timeZone);
  return {
    date: localStart.format(DATE_FORMAT),
    startTime: localStart.format(TIME_FORMAT),
    endDate: localEnd.format(DATE_FORMAT),
    endTime: localEnd.format(TIME_FORMAT),
  };
}

/** An `endTime` before `startTime` falls on the next day. */
export function fromWallTimes({ date, startTime, endTime }, timeZone) {
  const endDate = endTime < startTime ? addDays(date, 1) : date;
  return {
    start: moment.tz(`${date}T${startTime}`, timeZone).toISOString(),
    end: moment.tz(`${endDate}T${endTime}`, timeZone).toISOString(),
  };
}

/**
 * The date of times that were typed over `assumedSpan`, perhaps hours after it was assumed. A start
 * that has passed since midnight belongs to the second day, unless the end would then be further
 * ahead than the first day's is behind. A night shift that has not begun yet was last night's.
 */
export function inferStartDate(
  { startTime, endTime },
  { assumedSpan, timeZone, now },
) {
  const latestEnd = getLatestEnd(assumedSpan.end, now);
  const { date, endDate } = toWallTimes(
    { ...assumedSpan, end: latestEnd },
    timeZone,
  );
  const [firstSpan, secondSpan] = [date, endDate].map((startDate) =>
    fromWallTimes({ date: startDate, startTime, endTime }, timeZone),
  );
  const leadMs = getDurationMs({ start: latestEnd, end: secondSpan.end });
  const lagMs = getDurationMs({ start: firstSpan.end, end: assumedSpan.end });
  if (secondSpan.start <= latestEnd && leadMs <= lagMs) return endDate;
  const isFutureNight = endTime < startTime && firstSpan.start > now;
  return isFutureNight ? addDays(date, -1) : date;
}

/** `span` on the date that inferStartDate gives its times, unless it would then start in the future. */
export function moveToInferredDate(span, { assumedSpan, timeZone, now }) {
  const wallTimes = toWallTimes(span, timeZone);
  const date = inferStartDate(wallTimes, { assumedSpan, timeZone, now });
  const { start } = fromWallTimes({ ...wallTimes, date }, timeZone);
  if (start > now) return span;
  return { start, end: addMilliseconds(start, getDurationMs(span)) };
}

/** Null unless parseHours reads `text` as a possible duration. */
export function parseDurationMs(text) {
  const hours = parseHours(text);
  return hours > 0 && hours <= MAX_TYPED_HOURS
    ? Math.round(hours * HOUR_MS)
    : null;
}
