/** The running sums of one row of a report, or of its total. Orders are added one after another. */
import { CENTS_COLUMNS } from "../costs/costLineSql.js";
import { LINE, NO_VALUE } from "../costs/ledgerBlocks.js";

const NO_CENTS = CENTS_COLUMNS.map(() => 0);

export function createSums(keyNumber = null) {
  return {
    keyNumber,
    key: null,
    name: null,
    count: 0,
    // By cost kind.
    cents: NO_CENTS.slice(),
    laborMs: 0,
    hourHundredths: 0,
    scaledQuantity: 0,
    // The number and the cost of the orders that recorded a quantity.
    quantityCount: 0,
    quantityCents: 0,
    unit: null,
    hasMixedUnits: false,
    dueCount: 0,
    onTimeCount: 0,
    responseSeconds: [],
    // The order that is being added, and its cost that is not yet in `quantityCents`.
    orderIndex: -1,
    orderHasQuantity: false,
    pendingCents: 0,
  };
}

/** Counts `order` once, however often it is called for it. */
export function countOrder(sums, order) {
  if (sums.orderIndex === order.index) return;
  sums.count += 1;
  sums.orderIndex = order.index;
  sums.orderHasQuantity = false;
  sums.pendingCents = 0;
}

// Units that differ only in case are the same.
function addUnit(sums, unit) {
  if (sums.quantityCount === 0) sums.unit = unit;
  if (sums.hasMixedUnits || unit === sums.unit) return;
  sums.hasMixedUnits = unit?.toLowerCase() !== sums.unit?.toLowerCase();
  if (unit < sums.unit) sums.unit = unit;
}

/** Adds the line of `order` that begins at `values[line]`. */
export function addLine(sums, order, values, line) {
  countOrder(sums, order);
  sums.laborMs += values[line + LINE.laborMs];
  for (let kindIndex = 0; kindIndex < NO_CENTS.length; kindIndex += 1) {
    const cents = values[line + LINE.cents + kindIndex];
    sums.cents[kindIndex] += cents;
    sums.pendingCents += cents;
  }

  const scaledQuantity = values[line + LINE.quantity];
  if (scaledQuantity !== NO_VALUE) {
    sums.scaledQuantity += scaledQuantity;
    if (!sums.orderHasQuantity) {
      addUnit(sums, order.unit);
      sums.quantityCount += 1;
      sums.orderHasQuantity = true;
    }
  }
  if (sums.orderHasQuantity) {
    sums.quantityCents += sums.pendingCents;
    sums.pendingCents = 0;
  }
}

export function addDueOrder(sums, isOnTime) {
  sums.dueCount += 1;
  if (isOnTime) sums.onTimeCount += 1;
}

export function addResponseTime(sums, seconds) {
  sums.responseSeconds.push(seconds);
}
