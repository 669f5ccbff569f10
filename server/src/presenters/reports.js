/** Shapes the integer sums of queries/reports/reports.js for the API and for CSV. */
import { sumAmounts, toAmount } from "@townkeep/domain/money.js";
import { COST_KINDS } from "@townkeep/domain/orderCost.js";
import {
  calculatePercent,
  FIELDS_BY_GROUPING,
  formatMonth,
  GROUPING_LABELS,
  listCostParts,
  listReportFigures,
  REPORT_FIGURES,
} from "@townkeep/domain/reporting.js";
import keyBy from "lodash/keyBy.js";
import omit from "lodash/omit.js";
import sumBy from "lodash/sumBy.js";

import { getCentsColumn } from "../queries/costs/costLineSql.js";
import { formatCsv } from "../utils/csv.js";

const ASSIGNEE_ROW_LABELS = {
  equipment: "Equipment",
  imported: "Imported work",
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

/** The total has no `key` or `label`. A figure stays null where it has no meaning. */
function createRow(key, label) {
  return {
    key,
    label,
    quantity: null,
    unitCost: null,
    onTimePct: null,
    medianDays: null,
    budget: null,
  };
}

/** Adds `figures` to `row` in place, with those that follow from both. */
function assignExtraFigures(row, figures) {
  if (!figures) return;
  Object.assign(row, figures);
  if ("budget" in figures)
    row.budgetUsedPct = calculatePercent(row.cost, row.budget);
}

function getRowLabel({ key, name }, groupBy) {
  if (name) return name;
  if (groupBy === "month") return formatMonth(key);
  if (groupBy === "assignee") return ASSIGNEE_ROW_LABELS[key];
  const { label, labels } = FIELDS_BY_GROUPING[groupBy];
  return labels?.[key] ?? `No ${label.toLowerCase()}`;
}

// Months stay in calendar order. Other rows are largest first by the first measure, then by name.
function presentRows(rows, figureSets, { groupBy, measures: [measure] }) {
  const entries = rows.map((sums) => {
    const row = createRow(sums.key, getRowLabel(sums, groupBy));
    assignFigures(row, sums, sums.count);
    for (const { byKey } of figureSets)
      assignExtraFigures(row, byKey.get(row.key));
    const { cost, count } = row;
    return { row, size: row[measure] ?? 0, cost, count, name: sums.name ?? "" };
  });
  if (groupBy !== "month") {
    entries.sort(
      (left, right) =>
        right.size - left.size ||
        right.cost - left.cost ||
        right.count - left.count ||
        Number(left.name > right.name) - Number(left.name < right.name),
    );
  }
  return entries.map(({ row }) => row);
}

function sumRows(rows, orderCount) {
  const sums = { hourHundredths: sumBy(rows, "hourHundredths") };
  for (const { column } of COST_COLUMNS)
    sums[column] = sumBy(rows, (row) => row[column]);
  return assignFigures(createRow(), sums, orderCount);
}

/** Each of `figureSets` is `{ total, byKey }`, with further figures for the total and the rows. */
export function presentReport({ rows: sums, orderCount, figureSets }, query) {
  const rows = presentRows(sums, figureSets, query);
  const total = sumRows(sums, orderCount);
  for (const figureSet of figureSets)
    assignExtraFigures(total, figureSet.total);

  // The cost of a type without a budget uses up no other type's.
  const budgetedRows = rows.filter(({ budget }) => budget !== null);
  if (budgetedRows.length > 0) {
    total.budgetUsedPct = calculatePercent(
      sumAmounts(budgetedRows.map(({ cost }) => cost)),
      total.budget,
    );
  }
  return { rows, total };
}

/** Gives each row and the total of `current` the figures of the year before, as `previous`. */
export function presentComparison(current, previous, { groupBy }) {
  const previousRowsByKey = keyBy(previous.rows, "key");
  const emptyFigures = sumRows([], 0);
  const findPreviousRow = ({ key }, index) =>
    groupBy === "month" ? previous.rows[index] : previousRowsByKey[key];
  return {
    rows: current.rows.map((row, index) => ({
      ...row,
      previous: omit(findPreviousRow(row, index) ?? emptyFigures, [
        "key",
        "label",
      ]),
    })),
    total: { ...current.total, previous: previous.total },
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

function listCsvFields(report, measures) {
  const fields = listReportFigures(measures, report.total);
  return [
    ...fields,
    ...listCostParts(measures, report.rows),
    ...(measures.includes("quantity") ? ["unit", "withoutQuantityCount"] : []),
  ];
}

export function formatReportCsv(report, { measures, groupBy }, currency) {
  const { rows, total } = report;
  const fields = listCsvFields(report, measures);
  const previousFields = total.previous
    ? listReportFigures(measures, total.previous)
    : [];
  function getHeading(field) {
    const { label, kind } = REPORT_FIGURES[field];
    const unit = { money: currency, percent: "%" }[kind];
    return unit ? `${label} (${unit})` : label;
  }

  return formatCsv([
    [
      GROUPING_LABELS[groupBy],
      ...fields.map(getHeading),
      ...previousFields.map((field) => `Year before: ${getHeading(field)}`),
    ],
    ...[...rows, { ...total, label: "Total" }].map((row) => [
      row.label,
      ...fields.map((field) => row[field]),
      ...previousFields.map((field) => row.previous[field]),
    ]),
  ]);
}
