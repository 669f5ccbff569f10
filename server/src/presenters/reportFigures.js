/**
 * Turns the sums of queries/reports/reportSums.js into the figures of a row or a total. Figures are
 * assigned in place, because a report can have thousands of rows.
 */
import { MAX_DECIMAL_PLACES } from "@townkeep/domain/limits.js";
import { toAmount } from "@townkeep/domain/money.js";
import { COST_KINDS } from "@townkeep/domain/orderCost.js";
import {
  calculateMedian,
  calculatePercent,
  hasReportMeasure,
  roundFigure,
} from "@townkeep/domain/reporting.js";
import { DAY_MS } from "@townkeep/domain/timeSpans.js";

import { getCentsColumn } from "../queries/costs/costLineSql.js";
import { createSums } from "../queries/reports/reportSums.js";

const DAY_HUNDREDTH_SECONDS = DAY_MS / 1000 / 100;
const MIN_ROUNDED_UNIT_CENTS = 10;

const COST_COLUMNS = COST_KINDS.map((kind) => ({
  field: kind.field,
  column: getCentsColumn(kind),
}));

export function assignCostFigures(row, sums) {
  let costCents = 0;
  for (const { field, column } of COST_COLUMNS) {
    const cents = sums[column];
    row[field] = toAmount(cents);
    costCents += cents;
  }
  row.cost = toAmount(costCents);
  row.hours = sums.hourHundredths / 100;
  row.count = sums.count;
  return row;
}

// Whole cents would say too little about a cost per foot.
function calculateUnitCost(cents, quantity) {
  if (quantity === 0) return null;
  const unitCents = cents / quantity;
  return Math.abs(unitCents) < MIN_ROUNDED_UNIT_CENTS
    ? roundFigure(toAmount(unitCents), MAX_DECIMAL_PLACES)
    : toAmount(Math.round(unitCents));
}

function assignQuantityFigures(row, sums) {
  if (sums.unit === undefined) return;
  row.quantity = roundFigure(sums.quantity, MAX_DECIMAL_PLACES);
  row.unit = sums.unit;
  if (!sums.quantityCount) return;
  row.unitCost = calculateUnitCost(sums.quantityCents, row.quantity);
  row.withoutQuantityCount = sums.count - sums.quantityCount;
}

function assignResponseFigures(
  row,
  { dueCount, onTimeCount, responseSeconds },
) {
  row.onTimePct = calculatePercent(onTimeCount, dueCount);
  row.onTimeCount = onTimeCount;
  row.dueCount = dueCount;
  if (responseSeconds.length === 0) return;
  row.medianDays =
    Math.round(calculateMedian(responseSeconds) / DAY_HUNDREDTH_SECONDS) / 100;
}

/** Returns `presentFigures(sums, { key, label, budget })`. A figure stays null where it has no meaning. */
export function createFigurePresenter(query) {
  const hasResponse = hasReportMeasure(query, "response");
  return (sums, { key, label, budget = null }) => {
    const row = {
      key,
      label,
      cost: 0,
      hours: 0,
      count: 0,
      quantity: null,
      unitCost: null,
      onTimePct: null,
      medianDays: null,
      budget,
    };
    assignCostFigures(row, sums);
    if (hasResponse) assignResponseFigures(row, sums);
    assignQuantityFigures(row, sums);
    if (budget !== null) row.budgetUsedPct = calculatePercent(row.cost, budget);
    return row;
  };
}

export const EMPTY_FIGURES = createFigurePresenter({ measures: [] })(
  { ...createSums(), hourHundredths: 0 },
  {},
);
