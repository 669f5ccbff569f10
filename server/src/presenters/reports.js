/** Shapes the integer sums of queries/reports.js for the API and for CSV. */
import {
  CATEGORY_LABELS,
  WORK_ORDER_STATUS_LABELS,
} from "@townkeep/domain/enums.js";
import { toAmount } from "@townkeep/domain/money.js";
import {
  COST_PART_LABELS,
  formatMonth,
  GROUPING_LABELS,
  listCostParts,
  MEASURE_LABELS,
  splitIntoMonths,
} from "@townkeep/domain/reporting.js";
import keyBy from "lodash/keyBy.js";
import mapValues from "lodash/mapValues.js";
import orderBy from "lodash/orderBy.js";
import sumBy from "lodash/sumBy.js";

import { formatCsv } from "../utils/csv.js";

const LABELS_BY_KEY = {
  ...CATEGORY_LABELS,
  ...WORK_ORDER_STATUS_LABELS,
  none: "No asset",
  equipment: "Equipment",
  unassigned: "Unassigned",
};

const ZERO_SUMS = {
  costCents: 0,
  laborCents: 0,
  equipmentCents: 0,
  materialsCents: 0,
  hourHundredths: 0,
};

function presentFigures(sums, count) {
  return {
    cost: toAmount(sums.costCents),
    hours: sums.hourHundredths / 100,
    count,
    laborCost: toAmount(sums.laborCents),
    equipmentCost: toAmount(sums.equipmentCents),
    materialsCost: toAmount(sums.materialsCents),
  };
}

// Every month of the range has a row, in calendar order.
function presentMonthRows(rows, range) {
  const rowsByMonth = keyBy(rows, "key");
  return splitIntoMonths(range).map(({ month }) => {
    const row = rowsByMonth[month] ?? { ...ZERO_SUMS, count: 0 };
    return {
      key: month,
      label: formatMonth(month),
      ...presentFigures(row, row.count),
    };
  });
}

// Largest first by the first measure.
function presentRankedRows(rows, { measures }) {
  const presentedRows = rows.map((row) => ({
    key: row.key,
    label: row.name ?? LABELS_BY_KEY[row.key],
    ...presentFigures(row, row.count),
  }));
  return orderBy(presentedRows, measures[0], "desc");
}

export function presentReport(rows, query) {
  const presentRows =
    query.groupBy === "month" ? presentMonthRows : presentRankedRows;
  const totalSums = mapValues(ZERO_SUMS, (zero, field) => sumBy(rows, field));
  return {
    rows: presentRows(rows, query),
    total: presentFigures(totalSums, rows[0]?.totalCount ?? 0),
  };
}

/** The figures are the order's share of the row; `costTotal` is its lifetime cost. */
export function presentReportOrder(order) {
  const { id, number, title, category, status, costTotal } = order;
  return {
    id,
    number,
    title,
    category,
    status,
    costTotal,
    ...presentFigures(order, 1),
  };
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
  const fields = ["label", ...measures, ...listCostParts(measures)];
  return formatCsv(
    [headings, ...rows, { ...total, label: "Total" }].map((row) =>
      fields.map((field) => row[field]),
    ),
  );
}
