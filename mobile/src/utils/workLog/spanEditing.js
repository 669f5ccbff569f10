/** Converts between a span and the date and times that are typed in the organization's zone. */
import { addDays, DATE_FORMAT } from "@townkeep/domain/calendar.js";
import { parseHours } from "@townkeep/domain/parseHours.js";
import {
  addMilliseconds,
  HOUR_MS,
  MINUTE_MS,
} from "@townkeep/domain/timeSpans.js";
import moment from "moment";

export const TIME_FORMAT = "HH:mm";

const MAX_TYPED_HOURS = 1000;

export function floorToMinute(timestamp) {
  return new Date(
    Math.floor(Date.parse(timestamp) / MINUTE_MS) * MINUTE_MS,
  ).toISOString();
}

export function getSpanEndingAt(timestamp, durationMs) {
  const end = floorToMinute(timestamp);
  return { start: addMilliseconds(end, -durationMs), end };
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
 * The date of times that were typed over `assumedSpan`. A start after that span's midnight belongs
 * to its second day, and a night shift that has not begun yet was last night's.
 */
export function inferStartDate(
  { startTime, endTime },
  { assumedSpan, timeZone, now },
) {
  const { date, endDate } = toWallTimes(assumedSpan, timeZone);
  const getStart = (startDate) =>
    fromWallTimes({ date: startDate, startTime, endTime }, timeZone).start;
  if (getStart(endDate) <= assumedSpan.end) return endDate;
  const isFutureNight = endTime < startTime && getStart(date) > now;
  return isFutureNight ? addDays(date, -1) : date;
}

/** Null unless parseHours reads `text` as a possible duration. */
export function parseDurationMs(text) {
  const hours = parseHours(text);
  return hours > 0 && hours <= MAX_TYPED_HOURS
    ? Math.round(hours * HOUR_MS)
    : null;
}
