/** The hours and costs that a work order brings from another system. They are totals, with no records behind them. */
import sum from "lodash/sum.js";

import { toCents } from "./money.js";
import { COST_KINDS } from "./orderCost.js";

/**
 * Returns `cents`, by each cost kind's field, and `remainderCents`: what `values.totalCost` has
 * beyond its parts. The remainder is added to the outside costs, so that the total holds.
 */
export function splitImportedCost(values) {
  const cents = {};
  for (const { field } of COST_KINDS)
    cents[field] = values[field] ? toCents(values[field]) : 0;
  const remainderCents = values.totalCost
    ? toCents(values.totalCost) - sum(Object.values(cents))
    : 0;
  cents.outsideCost += remainderCents;
  return { cents, remainderCents };
}
