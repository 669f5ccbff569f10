import { WORK_CODE } from "@townkeep/domain/timesheets/hourLines.js";

import { writeCsvFile } from "../exports/writeCsvFile.js";
import { presentTimesheet } from "../presenters/timesheets.js";

export const WRITE_TIMESHEET_TASK = import.meta.url;

const HEADINGS = [
  "Employee ID",
  "Staff member",
  "Date",
  "Code",
  "Hours",
  "Overtime",
  "Account code",
  "Adjustment",
  "Approved",
];

const formatBoolean = (value) => (value ? "Yes" : "No");

function getPayCode({ code, overtime }) {
  if (code !== WORK_CODE) return code;
  return overtime ? "overtime" : "regular";
}

/** Writes a timesheet to `filePath` as CSV: a row per person, day, code and account. */
export default function writeTimesheet(db, { filePath, ...input }, controls) {
  const timesheet = db.transaction(presentTimesheet)(db, input);
  const buildRows = (row, days, isAdjustment) =>
    days.flatMap(({ date, parts }) =>
      parts.map((part) => [
        row.employeeId,
        row.memberName,
        date,
        getPayCode(part),
        part.hours,
        formatBoolean(part.overtime),
        part.accountCode,
        formatBoolean(isAdjustment),
        formatBoolean(timesheet.approved),
      ]),
    );
  const rows = timesheet.rows.flatMap((row) => [
    ...buildRows(row, row.days, false),
    ...buildRows(row, row.adjustments, true),
  ]);
  writeCsvFile(filePath, { headings: HEADINGS, rows }, controls);
}
