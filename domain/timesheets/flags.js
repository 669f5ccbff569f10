/** What the office should look at before it approves. A flag is `{ kind, date }`, and blocks nothing. */
import groupBy from "lodash/groupBy.js";
import sumBy from "lodash/sumBy.js";

import { HOUR_MS } from "../timeSpans.js";
import { LEAVE_CODES } from "./hourLines.js";
import { filterByDate, findRangeAt, isWeekday } from "./payPeriods.js";

export const FULL_DAY_HOURS = 8;
const FULL_WEEK_HOURS = 40;

export const FLAG_LABELS = {
  overlap: "Overlap",
  short_day: "Short day",
  no_overtime: `Over ${FULL_WEEK_HOURS} hours, no overtime`,
};

const sumHours = (lines) => sumBy(lines, "durationMs") / HOUR_MS;
const isLeave = ({ code }) => LEAVE_CODES.includes(code);

/**
 * Other hours have no times. They overlap when several entries of leave exceed a full day, or when
 * one entry fills a day that has more ordinary hours. Standby and overtime are outside that day.
 */
function hasUntimedOverlap(dayLines) {
  const leaveLines = dayLines.filter(isLeave);
  if (leaveLines.length > 1 && sumHours(leaveLines) > FULL_DAY_HOURS)
    return true;
  const ordinaryLines = dayLines.filter(
    ({ code, overtime }) => !overtime && code !== "standby",
  );
  return (
    ordinaryLines.length > 1 &&
    ordinaryLines.some(
      (line) => !line.start && sumHours([line]) >= FULL_DAY_HOURS,
    )
  );
}

export function listOverlapFlags(lines) {
  return Object.entries(groupBy(lines, "date"))
    .filter(
      ([, dayLines]) =>
        dayLines.some(({ overlaps }) => overlaps) ||
        hasUntimedOverlap(dayLines),
    )
    .map(([date]) => ({ kind: "overlap", date }));
}

/** A day with no hours is short only for an active field worker who has some in that week. */
export function listShortDayFlags(lines, { member, pastDates, weeks }) {
  const linesByDate = groupBy(lines, "date");
  const workedWeeks =
    member.active && member.role === "field"
      ? weeks.filter((week) => filterByDate(lines, week).length > 0)
      : [];
  return pastDates
    .filter(
      (date) =>
        isWeekday(date) &&
        (linesByDate[date] || findRangeAt(workedWeeks, date)),
    )
    .filter((date) => sumHours(linesByDate[date]) < FULL_DAY_HOURS)
    .map((date) => ({ kind: "short_day", date }));
}

/** Dated on the first day of the whole week. Leave is not time worked. */
export function listOvertimeFlags(lines, weeks) {
  const workedLines = lines.filter((line) => !isLeave(line));
  return weeks
    .filter((week) => {
      const weekLines = filterByDate(workedLines, week);
      return (
        sumHours(weekLines) > FULL_WEEK_HOURS &&
        !weekLines.some(({ overtime }) => overtime)
      );
    })
    .map(({ from }) => ({ kind: "no_overtime", date: from }));
}
