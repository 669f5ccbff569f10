/** Shapes the sums of queries/reports/reports.js for the API and for CSV. */
import { sumAmounts } from "@townkeep/domain/money.js";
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

import { formatCsv } from "../utils/csv.js";
import {
  assignCostFigures,
  createFigurePresenter,
  EMPTY_FIGURES,
} from "./reportFigures.js";

const ASSIGNEE_ROW_LABELS = {
  equipment: "Equipment",
  imported: "Imported work",
  outside: "Outside costs",
  unassigned: "Unassigned",
};

function getRowLabel({ key, name }, groupBy) {
  if (name) return name;
  if (groupBy === "month") return formatMonth(key);
  if (groupBy === "assignee") return ASSIGNEE_ROW_LABELS[key];
  const { label, labels } = FIELDS_BY_GROUPING[groupBy];
  return labels?.[key] ?? `No ${label.toLowerCase()}`;
}

function compareText(left, right) {
  return Number(left > right) - Number(left < right);
}

function compareKeys(left, right) {
  return compareText(left.key, right.key);
}

function compareSizes(left, right) {
  return (
    right.size - left.size ||
    right.cost - left.cost ||
    right.count - left.count ||
    compareText(left.name, right.name) ||
    compareKeys(left, right)
  );
}

// Months stay in calendar order. Other rows are largest first by the first measure, then by name.
function presentRows(groups, budgets, query) {
  const {
    groupBy,
    measures: [measure],
  } = query;
  const presentFigures = createFigurePresenter(query);
  const entries = groups.map((group) => {
    const { key, name } = group;
    const label = getRowLabel(group, groupBy);
    const row = presentFigures(group, {
      key,
      label,
      budget: budgets.byKey.get(key),
    });
    const { cost, count } = row;
    return { row, size: row[measure] ?? 0, cost, count, name: name ?? "", key };
  });
  entries.sort(groupBy === "month" ? compareKeys : compareSizes);
  return entries.map(({ row }) => row);
}

/** `groups` and `total` are from sumReport, and `budgets` from getReportBudgets. */
export function presentReport({ groups, total: totalSums }, budgets, query) {
  const rows = presentRows(groups, budgets, query);
  const total = createFigurePresenter(query)(totalSums, {
    budget: budgets.total,
  });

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
  const findPreviousRow = ({ key }, index) =>
    groupBy === "month" ? previous.rows[index] : previousRowsByKey[key];
  return {
    rows: current.rows.map((row, index) => ({
      ...row,
      previous: omit(findPreviousRow(row, index) ?? EMPTY_FIGURES, [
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
  return assignCostFigures(
    { id, number, title, category, status, costTotal },
    order,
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
