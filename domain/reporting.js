/** The vocabulary of reports, and their date ranges. A range includes both `from` and `to`. */
import keyBy from "lodash/keyBy.js";
import mapValues from "lodash/mapValues.js";
import pick from "lodash/pick.js";
import round from "lodash/round.js";
import sumBy from "lodash/sumBy.js";
import moment from "moment";

import { addDays, DATE_FORMAT } from "./calendar.js";
import { getFiscalYear, getFiscalYearRange } from "./fiscalYears.js";
import { COST_KINDS, listShownCostKinds } from "./orderCost.js";
import { listOrderFields } from "./orderFields.js";
import { HOUR_MS } from "./timeSpans.js";

const MONTH_KEY_FORMAT = "YYYY-MM";
const HOUR_HUNDREDTH_MS = HOUR_MS / 100;

export const MEASURE_LABELS = {
  cost: "Cost",
  hours: "Hours",
  count: "Count",
  quantity: "Quantity",
  response: "Response",
};

export const DEFAULT_MEASURES = ["cost", "hours", "count"];

export const COST_PART_LABELS = Object.fromEntries(
  COST_KINDS.map(({ field, label }) => [field, label]),
);

/** The figures of a report's rows. Those with a `measure` are its columns. */
export const REPORT_FIGURES = {
  cost: { label: "Cost", kind: "money", measure: "cost" },
  budget: {
    label: "Budget",
    kind: "money",
    measure: "cost",
    needsBudget: true,
  },
  budgetUsedPct: {
    label: "Budget used",
    kind: "percent",
    measure: "cost",
    needsBudget: true,
  },
  hours: { label: "Hours", kind: "hours", measure: "hours" },
  count: { label: "Count", kind: "count", measure: "count" },
  quantity: { label: "Quantity", kind: "quantity", measure: "quantity" },
  unitCost: { label: "Unit cost", kind: "money", measure: "quantity" },
  onTimePct: { label: "On time", kind: "percent", measure: "response" },
  medianDays: { label: "Median days", kind: "days", measure: "response" },
  unit: { label: "Unit", kind: "text" },
  withoutQuantityCount: { label: "Orders without a quantity", kind: "count" },
  ...mapValues(COST_PART_LABELS, (label) => ({ label, kind: "money" })),
};

export const REPORT_FILTER_FIELDS = listOrderFields(
  (field) => field.filtersReports,
);
export const REPORT_FILTER_NAMES = REPORT_FILTER_FIELDS.map(({ name }) => name);

/** The order fields by which a report can be grouped. */
export const FIELDS_BY_GROUPING = keyBy(
  listOrderFields((field) => field.grouping),
  "grouping",
);

const FIELD_GROUPING_LABELS = mapValues(FIELDS_BY_GROUPING, "label");

export const GROUPING_LABELS = {
  ...pick(FIELD_GROUPING_LABELS, ["category", "asset"]),
  assignee: "Assignee",
  ...FIELD_GROUPING_LABELS,
  month: "Month",
};

export const ROLLING_RANGE_LABELS = {
  last_30_days: "Last 30 days",
  this_month: "This month",
  last_month: "Last month",
  this_year: "This year",
  last_12_months: "Last 12 months",
  this_fiscal_year: "This fiscal year",
  last_fiscal_year: "Last fiscal year",
};

/** Whether the report `query` has the figures of `measure`. One that names no measures has them all. */
export function hasReportMeasure({ measures, hasDefaultMeasures }, measure) {
  return hasDefaultMeasures || measures.includes(measure);
}

/** The fields of REPORT_FIGURES that a report with these `measures` and this `total` shows. */
export function listReportFigures(measures, total) {
  const hasBudget = Number.isFinite(total.budget);
  return measures.flatMap((measure) =>
    Object.entries(REPORT_FIGURES)
      .filter(([, figure]) => figure.measure === measure)
      .filter(([, figure]) => hasBudget || !figure.needsBudget)
      .map(([field]) => field),
  );
}

/** The fields into which a report with these `measures` splits the cost of its `rows`. */
export function listCostParts(measures, rows) {
  return measures.includes("cost")
    ? listShownCostKinds(rows).map(({ field }) => field)
    : [];
}

export function getReportFileName({ groupBy, from, to }) {
  return `report-by-${groupBy}-${from}-to-${to}.csv`;
}

export function getWorkLogFileName({ from, to }) {
  return `work-log-${from}-to-${to}.csv`;
}

function buildCalendarRange(unit, first, last = first) {
  return {
    from: first.clone().startOf(unit).format(DATE_FORMAT),
    to: last.clone().endOf(unit).format(DATE_FORMAT),
  };
}

function subtractMonths(date, monthCount) {
  return moment.utc(date).subtract(monthCount, "months");
}

const ROLLING_RANGE_BUILDERS = {
  last_30_days: (today) => ({ from: addDays(today, -29), to: today }),
  this_month: (today) => buildCalendarRange("month", moment.utc(today)),
  last_month: (today) => buildCalendarRange("month", subtractMonths(today, 1)),
  this_year: (today) => buildCalendarRange("year", moment.utc(today)),
  last_12_months: (today) =>
    buildCalendarRange("month", subtractMonths(today, 11), moment.utc(today)),
  this_fiscal_year: (today, startMonth) =>
    getFiscalYearRange(getFiscalYear(today, startMonth), startMonth),
  last_fiscal_year: (today, startMonth) =>
    getFiscalYearRange(getFiscalYear(today, startMonth) - 1, startMonth),
};

/** `{ from, to }` as of the date `today`. A `rollingRange` takes precedence over fixed dates. */
export function resolveDateRange(
  { rollingRange, from, to },
  today,
  fiscalYearStartMonth = 1,
) {
  return rollingRange
    ? ROLLING_RANGE_BUILDERS[rollingRange](today, fiscalYearStartMonth)
    : { from, to };
}

/** The same dates a year earlier. A range that ends with its month does so in both years. */
export function getPreviousYearRange({ from, to }) {
  const endsWithMonth = addDays(to, 1).endsWith("-01");
  const lastDay = subtractMonths(to, 12);
  return {
    from: subtractMonths(from, 12).format(DATE_FORMAT),
    to: (endsWithMonth ? lastDay.endOf("month") : lastDay).format(DATE_FORMAT),
  };
}

/** `{ month, from, to }` for each calendar month of the range, clipped to the range. */
export function splitIntoMonths({ from, to }) {
  const months = [];
  const lastDay = moment.utc(to);
  const month = moment.utc(from).startOf("month");
  while (month.isSameOrBefore(lastDay)) {
    months.push({
      month: month.format(MONTH_KEY_FORMAT),
      ...buildCalendarRange("month", month),
    });
    month.add(1, "month");
  }
  months[0].from = from;
  months.at(-1).to = to;
  return months;
}

/** The dates that a report's row `key` covers: its month, or else the report's own. */
export function getRowRange({ from, to }, key) {
  const monthRange = splitIntoMonths({ from, to }).find(
    ({ month }) => month === key,
  );
  return pick(monthRange ?? { from, to }, ["from", "to"]);
}

/** Formats a month key such as "2026-01". */
export function formatMonth(monthKey, pattern = "MMM YYYY") {
  return moment.utc(monthKey, MONTH_KEY_FORMAT).format(pattern);
}

/** lodash rounds by way of text, which a report of thousands of rows spares its integers. */
export function roundFigure(value, precision) {
  return Number.isInteger(value) ? value : round(value, precision);
}

/** To two decimals. Null when `whole` is 0. */
export function calculatePercent(part, whole) {
  return whole === 0 ? null : roundFigure((100 * part) / whole, 2);
}

/** Null when `values` is empty. */
export function calculateMedian(values) {
  if (values.length === 0) return null;
  const sorted = new Float64Array(values).sort();
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

/**
 * Rounds the `laborMs` of each of `shares` to hundredths of an hour by the largest remainder method, so
 * that they add up to `totalHundredths` exactly. Of equal remainders, the lower `key` is rounded up first.
 */
export function apportionHundredths(
  shares,
  totalHundredths = Math.round(sumBy(shares, "laborMs") / HOUR_HUNDREDTH_MS),
) {
  const parts = shares.map(({ key, laborMs }) => ({
    key,
    hundredths: Math.floor(laborMs / HOUR_HUNDREDTH_MS),
    remainder: laborMs % HOUR_HUNDREDTH_MS,
  }));
  const roundedUpCount = totalHundredths - sumBy(parts, "hundredths");
  // There can be thousands of parts, so only those with the last remainder to be rounded up are sorted by key.
  const remainders = new Float64Array(
    parts.map((part) => part.remainder),
  ).sort();
  const threshold = remainders[parts.length - roundedUpCount] ?? Infinity;
  const candidates = [
    ...parts.filter(({ remainder }) => remainder > threshold),
    ...parts
      .filter(({ remainder }) => remainder === threshold)
      .sort((left, right) => (left.key < right.key ? -1 : 1)),
  ];
  for (const part of candidates.slice(0, roundedUpCount)) part.hundredths += 1;
  return parts.map(({ hundredths }) => hundredths);
}
