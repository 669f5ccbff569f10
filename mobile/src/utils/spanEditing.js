/** Converts between a span and the date and times that are typed in the organization's zone. */
import { addDays, DATE_FORMAT } from "@townkeep/domain/calendar.js";
import { addMilliseconds, MINUTE_MS } from "@townkeep/domain/timeSpans.js";
import moment from "moment-timezone";

export const TIME_FORMAT = "HH:mm";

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
