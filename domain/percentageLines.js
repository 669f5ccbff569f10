/**
 * An invoice line with a `percent` is priced from the other lines. It also has `percentOf`, and the
 * `baseAmount` that it was last calculated from.
 */
import omit from "lodash/omit.js";

import { calculateSubtotalCents } from "./invoicing.js";
import { calculateTaxCents, toAmount } from "./money.js";

export const PERCENT_BASE_LABELS = { subtotal: "Subtotal", labor: "Labor" };

export function isPercentageLine({ percent }) {
  return typeof percent === "number";
}

const getBaseName = (line) => line.percentOf ?? "subtotal";

// In order of calculation: the subtotal includes percentages of labor, and no other percentage.
const BASE_FILTERS = {
  labor: (line) => line.costKind === "laborCost" && !isPercentageLine(line),
  subtotal: (line) => !isPercentageLine(line) || getBaseName(line) === "labor",
};

function priceFromBase(lines, [percentOf, isInBase]) {
  const isPriced = (line) =>
    isPercentageLine(line) && getBaseName(line) === percentOf;
  if (!lines.some(isPriced)) return lines;

  const baseCents = calculateSubtotalCents(lines.filter(isInBase));
  const priceLine = (line) => ({
    ...line,
    percentOf,
    baseAmount: toAmount(baseCents),
    qty: 1,
    unitPrice: toAmount(calculateTaxCents(baseCents, line.percent)),
    workOrderId: null,
    costKind: null,
  });
  return lines.map((line) => (isPriced(line) ? priceLine(line) : line));
}

/** Prices each percentage line. One whose `percent` is null becomes a line with a fixed price. */
export function applyPercentages(lines) {
  const normalizedLines = lines.map((line) =>
    line.percent === null
      ? omit(line, "percent", "percentOf", "baseAmount")
      : line,
  );
  return Object.entries(BASE_FILTERS).reduce(priceFromBase, normalizedLines);
}

/** `storedLine` with `edits`. A price or quantity that is changed without a `percent` ends the percentage. */
export function mergeLineEdits(storedLine, edits) {
  const line = { ...storedLine, ...edits };
  const endsPercentage =
    isPercentageLine(storedLine) &&
    !isPercentageLine(edits) &&
    (line.qty !== storedLine.qty || line.unitPrice !== storedLine.unitPrice);
  return endsPercentage ? { ...line, percent: null } : line;
}
