/**
 * Due dates of a recurrence `{ firstDueDate, every: { count, unit }, months }`.
 * `months` (1 to 12) limits the dates to those months; empty means all year.
 */
import minBy from "lodash/minBy.js";
import moment from "moment";

import { addDays, DATE_FORMAT } from "./calendar.js";

// Bounds the search for a recurrence that never falls in one of its months.
const MAX_SCANNED_OCCURRENCES = 1000;
const MAX_YEAR = 9999;

export const UPCOMING_DATE_COUNT = 6;

/** An ended schedule, or one that runs only on demand, has no due dates of its own. */
export function isRecurring({ onDemand, endedAt }) {
  return !onDemand && !endedAt;
}

// Counting from the first date, not the previous one, lets the 31st return after a short month.
function getOccurrence({ firstDueDate, every }, index) {
  return moment.utc(firstDueDate).add(index * every.count, every.unit);
}

/** The index of the last occurrence on or before `date`, or -1. */
function findIndexOnOrBefore(recurrence, date) {
  const { firstDueDate, every } = recurrence;
  if (date < firstDueDate) return -1;
  const index = Math.floor(
    moment.utc(date).diff(moment.utc(firstDueDate), every.unit) / every.count,
  );
  // moment counts January 31 to February 28 as less than one month.
  return getOccurrence(recurrence, index + 1).isAfter(moment.utc(date))
    ? index
    : index + 1;
}

function isInActiveMonth({ months }, occurrence) {
  return months.length === 0 || months.includes(occurrence.month() + 1);
}

/** Up to `count` due dates later than `afterDate`, or from the first when it is null. */
export function listDueDatesAfter(recurrence, afterDate, count) {
  const firstIndex = afterDate
    ? findIndexOnOrBefore(recurrence, afterDate) + 1
    : 0;
  const dueDates = [];
  for (
    let offset = 0;
    offset < MAX_SCANNED_OCCURRENCES && dueDates.length < count;
    offset += 1
  ) {
    const occurrence = getOccurrence(recurrence, firstIndex + offset);
    if (occurrence.year() > MAX_YEAR) break;
    if (isInActiveMonth(recurrence, occurrence))
      dueDates.push(occurrence.format(DATE_FORMAT));
  }
  return dueDates;
}

/** The next due dates without orders. `filledDueDates` are those after `lastDueDate` that have some. */
export function listUpcomingDueDates(schedule) {
  const { lastDueDate, filledDueDates } = schedule;
  return listDueDatesAfter(
    schedule,
    lastDueDate,
    UPCOMING_DATE_COUNT + filledDueDates.length,
  )
    .filter((date) => !filledDueDates.includes(date))
    .slice(0, UPCOMING_DATE_COUNT);
}

/**
 * The due date that shares a period with `date`, or null. A period is a calendar day, week, month
 * or year; for a longer interval, the nearest due date less than one interval away is taken.
 */
export function findDueDateInSamePeriod(recurrence, date) {
  const { count, unit } = recurrence.every;
  const getUnitStart = (day) =>
    moment.utc(day).startOf(unit === "week" ? "isoWeek" : unit);
  const getDistance = (occurrence) =>
    Math.abs(getUnitStart(occurrence).diff(getUnitStart(date), unit));

  const index = findIndexOnOrBefore(recurrence, date);
  const nearest = minBy(
    [
      getOccurrence(recurrence, Math.max(index, 0)),
      getOccurrence(recurrence, index + 1),
    ],
    getDistance,
  );
  return getDistance(nearest) < count && isInActiveMonth(recurrence, nearest)
    ? nearest.format(DATE_FORMAT)
    : null;
}

/** If so, a schedule that is created on `today` makes this period's orders for that day. */
export function hasPeriodDatePassed(recurrence, today) {
  const dueDate = findDueDateInSamePeriod(recurrence, today);
  return Boolean(dueDate) && dueDate < today;
}

export function subtractPeriods({ every }, date, periodCount) {
  return moment
    .utc(date)
    .subtract(periodCount * every.count, every.unit)
    .format(DATE_FORMAT);
}

/**
 * The due dates whose work orders must be created on `today`: those after `lastDueDate` and
 * within `leadDays`. Of the dates up to today, only the latest is kept.
 */
export function listPendingDueDates(schedule, today) {
  const { leadDays, lastDueDate } = schedule;
  const maxDueDate = addDays(today, leadDays);
  const dueDates = [];
  for (
    let index = findIndexOnOrBefore(schedule, maxDueDate);
    index >= 0;
    index -= 1
  ) {
    const occurrence = getOccurrence(schedule, index);
    const dueDate = occurrence.format(DATE_FORMAT);
    if (lastDueDate && dueDate <= lastDueDate) break;
    if (!isInActiveMonth(schedule, occurrence)) {
      // A schedule that is created out of season has missed nothing.
      if (!lastDueDate && dueDate <= today) break;
      continue;
    }
    dueDates.unshift(dueDate);
    if (dueDate <= today) break;
  }
  return dueDates;
}
