import { createFieldError } from "./errors.js";

/** The movements that the office records. A use comes from a log entry instead. */
export const STOCK_MOVEMENT_LABELS = { delivery: "Delivery", count: "Count" };

/** A count dated ahead would hide every use until then. */
export function assertPastMovement({ at }, latestTimestamp) {
  if (at && at > latestTimestamp)
    throw createFieldError("at", "Choose a time that has already passed.");
}

export function isUnderReorderLevel({ archived, onHand, reorderLevel }) {
  return !archived && reorderLevel !== null && onHand < reorderLevel;
}
