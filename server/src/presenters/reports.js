/** Shapes the integer sums of queries/reports.js for the API and for CSV. */
import { toAmount } from "@townkeep/domain/money.js";
import { COST_KINDS } from "@townkeep/domain/orderCost.js";
import {
  COST_PART_LABELS,
  FIELDS_BY_GROUPING,
  formatMonth,
  GROUPING_LABELS,
  listCostParts,
  MEASURE_LABELS,
} from "@townkeep/domain/reporting.js";
import mapValues from "lodash/mapValues.js";
import sortBy from "lodash/sortBy.js";
import sumBy from "lodash/sumBy.js";

import { getCentsColumn } from "../queries/costLineSql.js";
import { formatCsv } from "../utils/csv.js";

const ASSIGNEE_ROW_LABELS = {
  equipment: "Equipment",
  outside: "Outside costs",
  unassigned: "Unassigned",
};

const COST_COLUMNS = COST_KINDS.map((kind) => ({
  field: kind.field,
  column: getCentsColumn(kind),
}));

/** Adds the figures of `sums` to `target` in place, because a report can have thousands of rows. */
function assignFigures(target, sums, count) {
  target.cost = toAmount(sumBy(COST_COLUMNS, ({ column }) => sums[column]));
  target.hours = sums.hourHundredths / 100;
  target.count = count;
  for (const { field, column } of COST_COLUMNS)
    target[field] = toAmount(sums[column]);
  return target;
}

function getRowLabel({ key, name }, groupBy) {
  if (name) return name;
  if (groupBy === "month") return formatMonth(key);
  if (groupBy === "assignee") return ASSIGNEE_ROW_LABELS[key];
  const { label, labels } = FIELDS_BY_GROUPING[groupBy];
  return labels?.[key] ?? `No ${label.toLowerCase()}`;
}

// Months stay in calendar order. Other rows are largest first by the first measure, then by name.
function presentRows(rows, { groupBy, measures: [measure] }) {
  const presentRow = (row) =>
    assignFigures(
      { key: row.key, label: getRowLabel(row, groupBy) },
      row,
      row.count,
    );
  if (groupBy === "month") return rows.map(presentRow);
  return sortBy(rows, (row) => row.name ?? "")
    .map(presentRow)
    .sort(
      (left, right) =>
        right[measure] - left[measure] ||
        right.cost - left.cost ||
        right.count - left.count,
    );
}

function presentTotal(rows, orderCount) {
  const sums = { hourHundredths: sumBy(rows, "hourHundredths") };
  for (const { column } of COST_COLUMNS) sums[column] = sumBy(rows, column);
  return assignFigures({}, sums, orderCount);
}

export function presentReport({ rows, orderCount }, query) {
  return {
    rows: presentRows(rows, query),
    total: presentTotal(rows, orderCount),
  };
}

/** The figures are the order's share of the row; `costTotal` is its lifetime cost. */
export function presentReportOrder(order) {
  const { id, number, title, category, status, costTotal } = order;
  return assignFigures(
    { id, number, title, category, status, costTotal },
    order,
    1,
  );
}

export function formatReportCsv(
  { rows, total },
  { measures, groupBy },
  currency,
) {
  const headings = {
    ...MEASURE_LABELS,
    ...mapValues(
      { cost: MEASURE_LABELS.cost, ...COST_PART_LABELS },
      (label) => `${label} (${currency})`,
    ),
    label: GROUPING_LABELS[groupBy],
  };
  const fields = ["label", ...measures, ...listCostParts(measures, rows)];
  return formatCsv(
    [headings, ...rows, { ...total, label: "Total" }].map((row) =>
      fields.map((field) => row[field]),
    ),
  );
}
