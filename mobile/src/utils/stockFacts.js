import { formatQuantity } from "@townkeep/domain/quantities.js";

/** `format` is from useFormat. */
export function formatItemPrice({ unitCost, unit }, format) {
  return `${format.formatUnitPrice(unitCost)} / ${unit}`;
}

export function formatOnHand({ onHand, unit }) {
  return formatQuantity({ quantity: onHand, unit });
}

/** Null for an item without a reorder level. */
export function formatReorderLevel({ reorderLevel, unit }) {
  if (reorderLevel === null) return null;
  return formatQuantity({ quantity: reorderLevel, unit });
}
