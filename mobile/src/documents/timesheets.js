import { formatCalendarDate } from "@townkeep/domain/format.js";
import {
  FIGURE_LABELS,
  getTotalHours,
  WORK_CODE,
} from "@townkeep/domain/timesheets/hourLines.js";
import {
  filterByDate,
  formatDay,
  formatPeriod,
  getTimesheetFileName,
} from "@townkeep/domain/timesheets/payPeriods.js";

import { joinFacts } from "../utils/text";
import {
  describeAdjustment,
  formatHours,
  getCodeLabel,
} from "../utils/timesheets";
import { createDocument, renderHeader } from "./frame";
import { markup } from "./markup";
import { renderFacts, renderSignatureLines, renderTable } from "./parts";

// Tight enough for a month on one page.
const STYLESHEET = `.rows > tbody > tr > td { padding-top: 1pt; padding-bottom: 1pt; font-size: 9pt; }`;

function describeOtherParts({ parts }) {
  return joinFacts(
    ...parts
      .filter(({ code }) => code !== WORK_CODE)
      .map((part) => `${getCodeLabel(part)} ${formatHours(part.hours)} h`),
  );
}

function listTableRows({ days, weeks, adjustments }) {
  return [
    ...weeks.flatMap((week) => [
      ...filterByDate(days, week).map((day) => ({
        ...day,
        label: formatDay(day.date),
        detail: describeOtherParts(day),
      })),
      { ...week, label: "Week", detail: formatPeriod(week), isSubtotal: true },
    ]),
    ...adjustments.map((adjustment) => ({
      ...adjustment,
      label: formatCalendarDate(adjustment.date),
      detail: `Adjustment: ${describeAdjustment(adjustment)}`,
    })),
  ];
}

function renderHoursTable(row) {
  const buildHoursColumn = (heading, getHours) => ({
    heading,
    isNumeric: true,
    getText: (figures) =>
      getHours(figures) === 0 ? "" : formatHours(getHours(figures)),
    total: formatHours(getHours(row.payable)),
  });
  const columns = [
    {
      heading: "Date",
      isUnwrapped: true,
      getText: ({ label }) => label,
      total: "Hours to pay",
    },
    { heading: "Details", width: 44, getText: ({ detail }) => detail },
    ...Object.entries(FIGURE_LABELS).map(([name, label]) =>
      buildHoursColumn(label, (figures) => figures[name]),
    ),
    buildHoursColumn("Total", getTotalHours),
  ].map(({ getText, ...column }) => ({
    ...column,
    getValue: (line) =>
      line.isSubtotal
        ? markup`<strong>${getText(line)}</strong>`
        : getText(line),
  }));
  return renderTable(columns, listTableRows(row));
}

function renderSheet(timesheet, row, context) {
  const { approval } = timesheet;
  const status = approval
    ? `Approved by ${approval.approvedByName}, ${context.format.formatDateTime(approval.approvedAt)}`
    : "Not approved: these figures can still change";
  return markup`
    ${renderHeader({ title: "Timesheet", subtitle: row.memberName }, context)}
    ${renderFacts([
      { label: "Pay period", value: formatPeriod(timesheet) },
      { label: "Employee ID", value: row.employeeId },
      { label: "Job title", value: row.jobTitle },
      { label: "Status", value: status },
    ])}
    <section>${renderHoursTable(row)}</section>
    <section><p>This is a true record of the hours worked and the leave taken.</p></section>
    ${renderSignatureLines(["Employee", "Supervisor"])}`;
}

/** A page to sign for each person on the timesheet. */
export function createTimesheetDocument(timesheet, context) {
  const sheets = timesheet.rows.map(
    (row, index) =>
      markup`<article class="${index > 0 && "new-page"}">${renderSheet(timesheet, row, context)}</article>`,
  );
  return createDocument({
    title: `Timesheets, ${formatPeriod(timesheet)}`,
    fileName: getTimesheetFileName(timesheet, "pdf"),
    stylesheet: STYLESHEET,
    body: markup`${sheets}`,
  });
}
