/**
 * The layout of a claim, which the screen, the workbook and the printout share. A sheet is
 * `{ name, columns, rows, totals }`. A column is `{ heading, type, getValue(row) }`, and has a `date`
 * if it holds one day's hours. Its `type` is "text", "date", "number", "hours", "rate" or "money".
 * One that `isUnwrapped` is printed on a single line.
 */
import kebabCase from "lodash/kebabCase.js";
import property from "lodash/property.js";
import truncate from "lodash/truncate.js";
import uniq from "lodash/uniq.js";
import moment from "moment";

import { formatCalendarDate, formatDateTime } from "../format.js";
import { sumAmounts } from "../money.js";
import { OUTSIDE_COST_KIND_LABELS } from "../outsideCosts.js";
import { CLAIM_PART_LABELS } from "./buildClaim.js";

const MAX_FILE_NAME_LENGTH = 50;

export const CLAIM_SIGNATURE_LABELS = ["Signature", "Title", "Date"];

function defineColumn(heading, type, fieldNameOrGetter) {
  const getValue =
    typeof fieldNameOrGetter === "string"
      ? property(fieldNameOrGetter)
      : fieldNameOrGetter;
  return { heading, type, getValue };
}

const DATE_COLUMN = {
  ...defineColumn("Date", "date", "date"),
  isUnwrapped: true,
};
const COST_COLUMN = defineColumn("Cost", "money", "cost");
const ORDER_COLUMN = defineColumn(
  "Work order",
  "text",
  (row) => `#${row.workOrderNumber}`,
);

function buildHourColumns(rows) {
  const dates = uniq(rows.flatMap((row) => Object.keys(row.hoursByDate)));
  const years = uniq(dates.map((date) => moment.utc(date).year()));
  const pattern = years.length > 1 ? "MMM D, YYYY" : "MMM D";
  return [
    ...dates.sort().map((date) => ({
      ...defineColumn(
        moment.utc(date).format(pattern),
        "hours",
        (row) => row.hoursByDate[date],
      ),
      date,
    })),
    defineColumn("Total hours", "hours", "hours"),
    defineColumn("Hourly rate", "rate", "hourlyRate"),
  ];
}

function buildTotal(label, rows) {
  return { label, amount: sumAmounts(rows.map(({ cost }) => cost)) };
}

function buildSummarySheet({ days, totals }) {
  const parts = Object.entries({ ...CLAIM_PART_LABELS, total: "Total" });
  return {
    name: "Summary",
    columns: [
      DATE_COLUMN,
      ...parts.map(([name, label]) => defineColumn(label, "money", name)),
    ],
    rows: days,
    totals: parts.map(([name, label]) => ({ label, amount: totals[name] })),
  };
}

function buildLaborSheet({ labor: rows }) {
  return {
    name: "Labor",
    columns: [
      defineColumn("Name", "text", "name"),
      {
        ...defineColumn("Time", "text", (row) =>
          row.overtime ? "Overtime" : "Regular",
        ),
        isUnwrapped: true,
      },
      defineColumn("Job title", "text", "jobTitle"),
      defineColumn("Employee ID", "text", "employeeId"),
      ...buildHourColumns(rows),
      defineColumn("Benefits per hour", "rate", "fringeRate"),
      COST_COLUMN,
    ],
    rows,
    totals: [
      buildTotal(
        "Regular time, with benefits",
        rows.filter((row) => !row.overtime),
      ),
      buildTotal(
        "Overtime, with benefits",
        rows.filter((row) => row.overtime),
      ),
      buildTotal("Total", rows),
    ],
  };
}

function buildEquipmentSheet({ equipment: rows }) {
  return {
    name: "Equipment",
    columns: [
      defineColumn("Equipment", "text", ({ name, identifier }) =>
        identifier ? `${name} (${identifier})` : name,
      ),
      defineColumn("Operator", "text", "operatorName"),
      defineColumn("Cost code", "text", "costCode"),
      ...buildHourColumns(rows),
      COST_COLUMN,
    ],
    rows,
    totals: [buildTotal("Total", rows)],
  };
}

function buildMaterialsSheet({ materials: rows }) {
  return {
    name: "Materials",
    columns: [
      defineColumn("Material", "text", ({ desc, unit }) =>
        unit ? `${desc} (${unit})` : desc,
      ),
      ORDER_COLUMN,
      DATE_COLUMN,
      defineColumn("Quantity", "number", "qty"),
      defineColumn("Unit price", "rate", "unitCost"),
      COST_COLUMN,
    ],
    rows,
    totals: [buildTotal("Total", rows)],
  };
}

function buildOutsideSheet({ outsideCosts: rows }) {
  return {
    name: "Outside costs",
    columns: [
      defineColumn("Vendor", "text", "vendor"),
      defineColumn("Kind", "text", (row) => OUTSIDE_COST_KIND_LABELS[row.kind]),
      defineColumn("Bill number", "text", "reference"),
      defineColumn(
        "Scope",
        "text",
        (row) => row.description ?? row.workOrderTitle,
      ),
      ORDER_COLUMN,
      DATE_COLUMN,
      COST_COLUMN,
    ],
    rows,
    totals: [buildTotal("Total", rows)],
  };
}

/** Each sheet's first column names a row, and its last is the row's cost. */
export function buildClaimSheets(claim) {
  return [
    buildSummarySheet(claim),
    buildLaborSheet(claim),
    buildEquipmentSheet(claim),
    buildMaterialsSheet(claim),
    buildOutsideSheet(claim),
  ];
}

/** The window's times. Where it is open, the first or last date that has a cost. */
export function formatClaimPeriod({ from, to, days, timeZone }) {
  const formatBound = (timestamp, day) =>
    timestamp
      ? formatDateTime(timestamp, timeZone)
      : day && formatCalendarDate(day.date);
  return uniq([formatBound(from, days[0]), formatBound(to, days.at(-1))])
    .filter(Boolean)
    .join(" to ");
}

/** The `{ label, value }` pairs that head every sheet. */
export function listClaimFacts(claim) {
  const { name, reference, location, description } = claim.project;
  return [
    { label: "Applicant", value: claim.applicant },
    { label: "Project", value: name },
    { label: "Reference", value: reference },
    { label: "Location", value: location },
    { label: "Period", value: formatClaimPeriod(claim) },
    { label: "Work", value: description },
  ].filter(({ value }) => value);
}

export function getClaimFileName(project, extension) {
  const name = truncate(project.name, { length: MAX_FILE_NAME_LENGTH });
  return `${kebabCase(`claim ${name}`)}.${extension}`;
}
