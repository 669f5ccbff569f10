/** Calendar dates (YYYY-MM-DD) and their relation to timestamps in an IANA time zone. */
import moment from "moment";

export const DATE_FORMAT = "YYYY-MM-DD";

export function isTimeZone(name) {
  return moment.tz.names().includes(name);
}

export function getLocalDate(timestamp, timeZone) {
  return moment.tz(new Date(timestamp), timeZone).format(DATE_FORMAT);
}

export function addDays(date, dayCount) {
  return moment
    .utc(date, DATE_FORMAT)
    .add(dayCount, "days")
    .format(DATE_FORMAT);
}

/** The UTC timestamp at which `date` begins: the inclusive lower bound of a date range. */
export function getDayStart(date, timeZone) {
  return moment.tz(date, DATE_FORMAT, timeZone).toISOString();
}

/** The UTC timestamp at which the day after `date` begins: the exclusive upper bound. */
export function getNextDayStart(date, timeZone) {
  return getDayStart(addDays(date, 1), timeZone);
}
