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
  roundFigure,
} from "@townkeep/domain/reporting.js";
import { DAY_MS } from "@townkeep/domain/timeSpans.js";
import sum from "lodash/sum.js";

import { QUANTITY_SCALE } from "../queries/costs/ledgerBlocks.js";
import { createSums } from "../queries/reports/reportSums.js";

const DAY_HUNDREDTH_SECONDS = DAY_MS / 1000 / 100;
const MIN_ROUNDED_UNIT_CENTS = 10;

export function assignCostFigures(row, { cents, hourHundredths, count }) {
  row.cost = toAmount(sum(cents));
  row.hours = hourHundredths / 100;
  row.count = count;
  COST_KINDS.forEach(({ field }, index) => {
    row[field] = toAmount(cents[index]);
  });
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

function assignQuantityFigures(row, sums, groupBy) {
  if (sums.quantityCount === 0 || sums.hasMixedUnits) return;
  row.quantity = Math.round(sums.scaledQuantity) / QUANTITY_SCALE;
  row.unit = sums.unit;
  // One person enters the whole crew's quantity, so their own cost per unit has no meaning.
  if (groupBy === "assignee") return;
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
export function createFigurePresenter({
  groupBy,
  measures,
  hasDefaultMeasures,
}) {
  const hasQuantity = hasDefaultMeasures || measures.includes("quantity");
  const hasResponse = hasDefaultMeasures || measures.includes("response");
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
    if (hasQuantity) assignQuantityFigures(row, sums, groupBy);
    if (budget !== null) row.budgetUsedPct = calculatePercent(row.cost, budget);
    return row;
  };
}

export const EMPTY_FIGURES = createFigurePresenter({ measures: [] })(
  createSums(),
  {},
);
