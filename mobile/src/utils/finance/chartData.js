/** Reduces a report's rows to what a chart can show legibly. The table always has every row. */
import { formatNumber } from "@townkeep/domain/format.js";
import { listShownCostKinds } from "@townkeep/domain/orderCost.js";
import {
  formatMonth,
  GROUPING_LABELS,
  listReportFigures,
  REPORT_FIGURES,
} from "@townkeep/domain/reporting.js";
import groupRecords from "lodash/groupBy";
import orderBy from "lodash/orderBy";
import sumBy from "lodash/sumBy";

import { palette, tones } from "../../constants/colors";

const MAX_RANKED_BARS = 10;
const MAX_MONTH_BARS = 36;
const MONTHS_PER_YEAR = 12;

const MAGNITUDES = [
  { size: 1e9, suffix: "B" },
  { size: 1e6, suffix: "M" },
  { size: 1e3, suffix: "k" },
];

// These cannot be added up over months.
const RATIO_FIELDS = ["unitCost", "onTimePct", "medianDays"];

const COST_PART_COLORS = {
  laborCost: palette.royalNavy,
  equipmentCost: palette.sidebarMark,
  materialsCost: tones.orange.accent,
  outsideCost: tones.violet.accent,
};

function sumByYear(monthRows, fields) {
  const rowsByYear = groupRecords(monthRows, ({ key }) =>
    formatMonth(key, "YYYY"),
  );
  return Object.entries(rowsByYear).map(([year, rows]) => ({
    ...Object.fromEntries(fields.map((field) => [field, sumBy(rows, field)])),
    key: year,
    label: year,
  }));
}

/** `{ bars, note }` for rows by month. Month names stand alone while none repeats. */
function buildTimeBars(rows, field, series) {
  if (rows.length <= MONTHS_PER_YEAR) {
    return {
      bars: rows.map((row) => ({ ...row, label: formatMonth(row.key, "MMM") })),
    };
  }
  if (rows.length <= MAX_MONTH_BARS) return { bars: rows };
  if (RATIO_FIELDS.includes(field)) {
    return {
      bars: rows.slice(-MAX_MONTH_BARS),
      note: `The last ${MAX_MONTH_BARS} months.`,
    };
  }
  return {
    bars: sumByYear(rows, [field, ...series.map(({ yKey }) => yKey)]),
    note: "Each bar adds up a year's months.",
  };
}

/** `{ bars, note }` for the rows that are largest by `field`. */
function buildRankedBars(rows, field) {
  const measuredRows = rows.filter((row) => row[field] !== null);
  const bars = orderBy(measuredRows, field, "desc").slice(0, MAX_RANKED_BARS);
  if (bars.length === measuredRows.length) return { bars };
  return {
    bars,
    note: `The ${bars.length} largest of ${formatNumber(measuredRows.length)}.`,
  };
}

// A figure stands beside the year before, or else beside its budget. Cost alone is stacked by its parts.
function describeSeries(rows, field) {
  const { label } = REPORT_FIGURES[field];
  const compareWith = (yKey, otherLabel) => ({
    isStacked: false,
    series: [
      { yKey: field, label, color: palette.royalNavy },
      { yKey, label: otherLabel, color: palette.sidebarMark },
    ],
  });
  if (rows.some(({ previous }) => previous))
    return compareWith("previousValue", "Year before");
  if (field !== "cost") {
    const series = [{ yKey: field, label, color: palette.chartHighlight }];
    return { isStacked: true, series };
  }
  if (rows.some(({ budget }) => budget)) return compareWith("budget", "Budget");
  return {
    isStacked: true,
    series: listShownCostKinds(rows).map((kind) => ({
      yKey: kind.field,
      label: kind.label,
      color: COST_PART_COLORS[kind.field],
    })),
  };
}

/** `{ bars, series, isStacked, note }`. Each of `series` is `{ yKey, label, color }`. */
export function buildChart(reportRows, groupBy, field) {
  const rows = reportRows.map((row) => ({
    ...row,
    previousValue: row.previous?.[field],
  }));
  const { series, isStacked } = describeSeries(rows, field);
  const { bars, note } =
    groupBy === "month"
      ? buildTimeBars(rows, field, series)
      : buildRankedBars(rows, field);
  return { bars, series, isStacked, note };
}

/** The `fields` that a report can chart, the `field` that it does, and the chart's `title`. */
export function describeChart({ total }, { measures, groupBy }, selectedField) {
  // Quantities of different units cannot share an axis.
  const chartedMeasures = measures.filter(
    (measure) => measure !== "quantity" || total.quantity !== null,
  );
  const fields = listReportFigures(chartedMeasures, { budget: null });
  const field = fields.includes(selectedField)
    ? selectedField
    : (fields[0] ?? "count");
  const title = `${REPORT_FIGURES[field].label} by ${GROUPING_LABELS[groupBy].toLowerCase()}`;
  return { fields, field, title };
}

/** Cuts out the middle, because names such as "Main Street light 12" differ at their end. */
export function shortenLabel(label, maxLength) {
  const characters = [...label];
  if (characters.length <= maxLength) return label;
  const tailLength = Math.floor(maxLength / 2);
  const head = characters.slice(0, maxLength - tailLength - 1);
  return [...head, "…", ...characters.slice(-tailLength)].join("");
}

/** "2.5k". Hermes on iOS has no compact notation in Intl.NumberFormat. */
export function formatAxisValue(value) {
  const { size = 1, suffix = "" } =
    MAGNITUDES.find((magnitude) => value >= magnitude.size) ?? {};
  return `${formatNumber(value / size)}${suffix}`;
}
