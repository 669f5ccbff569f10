/** Reduces a report's rows to what a chart can show legibly. The table always has every row. */
import { formatNumber } from "@townkeep/domain/format.js";
import {
  COST_PART_LABELS,
  formatMonth,
  MEASURE_LABELS,
} from "@townkeep/domain/reporting.js";
import groupBy from "lodash/groupBy";
import mapValues from "lodash/mapValues";
import orderBy from "lodash/orderBy";
import sumBy from "lodash/sumBy";

const MAX_RANKED_BARS = 10;
const MAX_MONTH_BARS = 36;
const MONTHS_PER_YEAR = 12;

const MAGNITUDES = [
  { size: 1e9, suffix: "B" },
  { size: 1e6, suffix: "M" },
  { size: 1e3, suffix: "k" },
];

function sumByYear(monthRows) {
  const rowsByYear = groupBy(monthRows, ({ key }) => formatMonth(key, "YYYY"));
  return Object.entries(rowsByYear).map(([year, rows]) => ({
    ...mapValues({ ...MEASURE_LABELS, ...COST_PART_LABELS }, (label, field) =>
      sumBy(rows, field),
    ),
    key: year,
    label: year,
  }));
}

/** `{ bars, note }` for rows by month. Month names stand alone while none repeats. */
export function buildTimeBars(rows) {
  if (rows.length > MAX_MONTH_BARS)
    return {
      bars: sumByYear(rows),
      note: "Each column adds up a year's months.",
    };
  if (rows.length > MONTHS_PER_YEAR) return { bars: rows };
  return {
    bars: rows.map((row) => ({ ...row, label: formatMonth(row.key, "MMM") })),
  };
}

/** `{ bars, note }` for the rows that are largest by `measure`. */
export function buildRankedBars(rows, measure) {
  const bars = orderBy(rows, measure, "desc").slice(0, MAX_RANKED_BARS);
  if (bars.length === rows.length) return { bars };
  return {
    bars,
    note: `The ${bars.length} largest of ${formatNumber(rows.length)}.`,
  };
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
