/** The cost formulas. Each part is rounded to cents once; totals add the rounded parts. */
import Big from "big.js";

import { calculateLineCents, toCents } from "./money.js";
import { getDurationMs, HOUR_MS } from "./timeSpans.js";

// Dividing last keeps 50 minutes at 100 equal to 83.33, not 0.83 × 100.
function calculateTimeCents(span, hourlyRate) {
  return toCents(new Big(hourlyRate).times(getDurationMs(span)).div(HOUR_MS));
}

/** `overtimeMultiplier` applies only when `overtime` is true. */
export function calculateLaborCents({
  start,
  end,
  hourlyRate,
  overtime,
  overtimeMultiplier,
}) {
  const multiplier = overtime ? overtimeMultiplier : 1;
  return calculateTimeCents(
    { start, end },
    new Big(hourlyRate).times(multiplier),
  );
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
