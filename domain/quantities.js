import Big from "big.js";

import { formatNumber } from "./format.js";

/** An order's quantity, from its log entries. Null when none has one. */
export function sumQuantities(entries) {
  const quantities = entries.flatMap(({ quantity }) => quantity ?? []);
  if (quantities.length === 0) return null;
  return quantities
    .reduce((sum, quantity) => sum.plus(quantity), new Big(0))
    .toNumber();
}

export function formatQuantity({ quantity, unit }) {
  return `${formatNumber(quantity)} ${unit ?? ""}`.trim();
}
