/** Pay periods and weeks. A range is `{ from, to }`, two inclusive dates. `approvals` are ranges in date order. */
import times from "lodash/times.js";
import moment from "moment";

import { addDays, DATE_FORMAT } from "../calendar.js";
import { formatCalendarDate } from "../format.js";
import { DAY_MS } from "../timeSpans.js";

export const PAY_PERIOD_LABELS = {
  weekly: "Weekly",
  biweekly: "Every two weeks",
  monthly: "Monthly",
};

const WEEK_DAYS = 7;
// For an organization that a device stored before pay periods existed.
const DEFAULT_PERIOD_START = "2026-01-05";

export function countDays({ from, to }) {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
}

export function listDates(range) {
  return times(countDays(range), (index) => addDays(range.from, index));
}

export function containsDate({ from, to }, date) {
  return from <= date && date <= to;
}

export function filterByDate(items, range) {
  return items.filter(({ date }) => containsDate(range, date));
}

export function findRangeAt(ranges, date) {
  return ranges.find((range) => containsDate(range, date));
}

export function doRangesOverlap(first, second) {
  return first.from <= second.to && second.from <= first.to;
}

export function isWeekday(date) {
  return ![0, 6].includes(new Date(date).getUTCDay());
}

/** "Oct 5 – Oct 11, 2026". */
export function formatPeriod({ from, to }) {
  if (from === to) return formatCalendarDate(to);
  const isOneYear = from.slice(0, 4) === to.slice(0, 4);
  return `${isOneYear ? formatDay(from, "MMM D") : formatCalendarDate(from)} – ${formatCalendarDate(to)}`;
}

export function getTimesheetFileName({ from, to }, extension) {
  return `timesheets-${from}-to-${to}.${extension}`;
}

/** "Mon, Oct 5", or another moment `pattern`. */
export function formatDay(date, pattern = "ddd, MMM D") {
  return moment.utc(date, DATE_FORMAT).format(pattern);
}

function getCycleAt(date, anchorDate, dayCount) {
  const offsetDays = countDays({ from: anchorDate, to: date }) - 1;
  const from = addDays(
    anchorDate,
    Math.floor(offsetDays / dayCount) * dayCount,
  );
  return { from, to: addDays(from, dayCount - 1) };
}

/** The whole weeks that `range` touches. They begin on the weekday of `payPeriodStart`. */
export function listWeeks(range, { payPeriodStart = DEFAULT_PERIOD_START }) {
  const { from } = getCycleAt(range.from, payPeriodStart, WEEK_DAYS);
  const weekCount = Math.ceil(countDays({ from, to: range.to }) / WEEK_DAYS);
  return times(weekCount, (index) =>
    getCycleAt(addDays(from, index * WEEK_DAYS), from, WEEK_DAYS),
  );
}

export function clipRange(range, bounds) {
  return {
    from: range.from > bounds.from ? range.from : bounds.from,
    to: range.to < bounds.to ? range.to : bounds.to,
  };
}

/** The parts of `range` that no approval covers. */
export function listUnapprovedRanges(range, approvals) {
  const ranges = [];
  let { from } = range;
  for (const approval of approvals) {
    if (!doRangesOverlap(approval, range)) continue;
    if (from < approval.from)
      ranges.push({ from, to: addDays(approval.from, -1) });
    from = addDays(approval.to, 1);
  }
  return from <= range.to ? [...ranges, { from, to: range.to }] : ranges;
}

function getScheduledPeriodAt(
  date,
  { payPeriod = "weekly", payPeriodStart = DEFAULT_PERIOD_START },
) {
  if (payPeriod === "weekly")
    return getCycleAt(date, payPeriodStart, WEEK_DAYS);
  if (payPeriod === "biweekly")
    return getCycleAt(date, payPeriodStart, 2 * WEEK_DAYS);
  const day = moment.utc(date, DATE_FORMAT);
  return {
    from: day.startOf("month").format(DATE_FORMAT),
    to: day.endOf("month").format(DATE_FORMAT),
  };
}

/**
 * The pay period of `date`. An approved one keeps its dates and shortens its neighbors, so every
 * day is in exactly one period, also after the organization's schedule changes.
 */
export function getPayPeriodAt(date, organization, approvals) {
  const scheduledPeriod = getScheduledPeriodAt(date, organization);
  const { from, to } = findRangeAt(
    [...approvals, ...listUnapprovedRanges(scheduledPeriod, approvals)],
    date,
  );
  return { from, to };
}

/**
 * Whether `range` holds the next unapproved period after the approved `date`. Skipped days that
 * are too few to be a period, such as a weekend, do not hold an adjustment back.
 */
export function isNextUnapprovedPeriod(range, date, approvals) {
  const openRange = listUnapprovedRanges(range, approvals).find(
    ({ from }) => from > date,
  );
  if (!openRange) return false;
  const minPeriodDays = Math.min(WEEK_DAYS, countDays(range));
  return listUnapprovedRanges(
    { from: date, to: addDays(openRange.from, -1) },
    approvals,
  ).every((gap) => countDays(gap) < minPeriodDays);
}
