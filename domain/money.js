/** Exact money arithmetic. An "amount" is a decimal number; "cents" is always an integer. */
import Big from "big.js";

import { ApiError } from "./errors.js";
import { MAX_AMOUNT } from "./limits.js";

/** Rounds `amount` (a number or a Big) half up to whole cents. */
export function toCents(amount) {
  const nearestCents = Math.round(amount * 100);
  // Only an amount with a fraction of a cent needs decimal arithmetic.
  const cents =
    toAmount(nearestCents) === amount
      ? nearestCents
      : new Big(amount).times(100).round(0, Big.roundHalfUp).toNumber();
  // Adding zero turns the -0 of a tiny negative amount into 0.
  return cents + 0;
}

export function toAmount(cents) {
  return cents / 100;
}

/** The total of a material line or an invoice line, rounded once. */
export function calculateLineCents(quantity, unitPrice) {
  return toCents(new Big(quantity).times(unitPrice));
}

export function calculateTaxCents(subtotalCents, taxRatePct) {
  return toCents(new Big(subtotalCents).times(taxRatePct).div(10_000));
}

/** Adds amounts that are already rounded to cents, without floating-point drift. */
export function sumAmounts(amounts) {
  return toAmount(
    amounts.reduce((cents, amount) => cents + toCents(amount), 0),
  );
}

export function assertWithinAmountLimit(cents) {
  if (Math.abs(toAmount(cents)) > MAX_AMOUNT) {
    throw new ApiError("invalid", {
      message: `A cost or total can be at most ${MAX_AMOUNT.toLocaleString("en")}.`,
    });
  }
}
