/**
 * A line is time on a timesheet: `{ recordId, memberId, date, start, code, overtime, accountCode,
 * durationMs }`. Sums are kept in whole milliseconds, and become hours only when shown.
 */
import groupBy from "lodash/groupBy.js";
import pick from "lodash/pick.js";
import round from "lodash/round.js";
import sortBy from "lodash/sortBy.js";
import sumBy from "lodash/sumBy.js";

import { MAX_DECIMAL_PLACES } from "../limits.js";
import { getDurationMs, HOUR_MS } from "../timeSpans.js";

/** The code of a log entry's line. */
export const WORK_CODE = "work";

export const OTHER_HOURS_LABELS = {
  yard: "Yard",
  training: "Training",
  standby: "Standby",
  vacation: "Vacation",
  sick: "Sick",
  holiday: "Holiday",
};

export const LEAVE_CODES = ["vacation", "sick", "holiday"];

export const FIGURE_LABELS = {
  regularHours: "Regular",
  overtimeHours: "Overtime",
  otherHours: "Other",
};

const PAY_FIELD_NAMES = ["memberId", "date", "code", "overtime", "accountCode"];
const LINE_KEY_FIELD_NAMES = [...PAY_FIELD_NAMES, "recordId", "start"];

export function convertToHours(durationMs) {
  return round(durationMs / HOUR_MS, MAX_DECIMAL_PLACES);
}

/** `record` is a log entry with its `date`, or other hours. */
export function buildLine(record) {
  const { id, memberId, date, start, code, overtime, accountCode, overlaps } =
    record;
  return {
    recordId: id,
    memberId,
    date,
    start: start ?? null,
    code: code ?? WORK_CODE,
    overtime,
    accountCode: accountCode ?? null,
    durationMs: start
      ? getDurationMs(record)
      : Math.round(record.hours * HOUR_MS),
    overlaps,
  };
}

export function buildLines({ logEntries, otherHours }) {
  return [...logEntries, ...otherHours].map(buildLine);
}

function getFigureName({ code, overtime }) {
  if (overtime) return "overtimeHours";
  return code === WORK_CODE ? "regularHours" : "otherHours";
}

/** `{ regularHours, overtimeHours, otherHours }`. Each line counts in exactly one of them. */
export function sumFigures(lines) {
  const linesByFigure = groupBy(lines, getFigureName);
  return Object.fromEntries(
    Object.keys(FIGURE_LABELS).map((name) => [
      name,
      convertToHours(sumBy(linesByFigure[name], "durationMs")),
    ]),
  );
}

export function getTotalHours({ regularHours, overtimeHours, otherHours }) {
  return round(regularHours + overtimeHours + otherHours, MAX_DECIMAL_PLACES);
}

/** Adds up the lines that agree in `fieldNames`, in a stable order, and drops sums of zero. */
export function mergeLines(lines, fieldNames = PAY_FIELD_NAMES) {
  const linesByKey = groupBy(lines, (line) =>
    fieldNames.map((name) => line[name]).join("\n"),
  );
  return Object.keys(linesByKey)
    .sort()
    .map((key) => ({
      ...pick(linesByKey[key][0], fieldNames),
      durationMs: sumBy(linesByKey[key], "durationMs"),
    }))
    .filter(({ durationMs }) => durationMs !== 0);
}

/** The lines that must be added to `approvedLines`, record by record, to equal `loggedLines`. */
export function subtractLines(loggedLines, approvedLines) {
  const reversals = approvedLines.map((line) => ({
    ...line,
    durationMs: -line.durationMs,
  }));
  return mergeLines([...loggedLines, ...reversals], LINE_KEY_FIELD_NAMES);
}

/** One member's lines by date: the three figures, and the `parts` by code and account. */
export function sumByDate(lines) {
  const days = Object.entries(groupBy(mergeLines(lines), "date")).map(
    ([date, dayLines]) => ({
      date,
      ...sumFigures(dayLines),
      parts: dayLines.map(({ code, overtime, accountCode, durationMs }) => ({
        code,
        overtime,
        accountCode,
        hours: convertToHours(durationMs),
      })),
    }),
  );
  return sortBy(days, "date");
}
