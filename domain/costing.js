/** The cost formulas. Each part is rounded to cents once; totals add the rounded parts. */
import Big from "big.js";

import { calculateLineCents, toCents } from "./money.js";
import { getDurationMs, HOUR_MS } from "./timeSpans.js";

// Dividing last keeps 50 minutes at 100 equal to 83.33, not 0.83 × 100.
export function calculateTimeCents(span, hourlyRate) {
  return toCents(new Big(hourlyRate).times(getDurationMs(span)).div(HOUR_MS));
}

/** What an entry pays an hour, as a Big. `overtimeMultiplier` applies only when `overtime` is true. */
export function getPayRate({ hourlyRate, overtime, overtimeMultiplier }) {
  return new Big(hourlyRate).times(overtime ? overtimeMultiplier : 1);
}

export function calculateLaborCents(entry) {
  return calculateTimeCents(entry, getPayRate(entry));
}

export function calculateEquipmentCents({ start, end, hourlyRate }) {
  return calculateTimeCents({ start, end }, hourlyRate);
}

export function calculateMaterialsCents(materials) {
  return materials.reduce(
    (cents, { qty, unitCost }) => cents + calculateLineCents(qty, unitCost),
    0,
  );
}
