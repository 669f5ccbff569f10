/** The movements that the office records. A use comes from a log entry instead. */
export const STOCK_MOVEMENT_LABELS = { delivery: "Delivery", count: "Count" };

export function isUnderReorderLevel({ archived, onHand, reorderLevel }) {
  return !archived && reorderLevel !== null && onHand < reorderLevel;
}
