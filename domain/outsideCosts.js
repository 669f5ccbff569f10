export const OUTSIDE_COST_KIND_LABELS = {
  contract: "Contractor",
  rental: "Rental",
  other: "Other",
};

/** "Acme Paving, bill 1042", or "Acme Paving, credit" for a negative amount without a number. */
export function formatBillName({ vendor, reference, amount }) {
  const noun = amount < 0 ? "credit" : "bill";
  if (reference) return `${vendor}, ${noun} ${reference}`;
  return amount < 0 ? `${vendor}, ${noun}` : vendor;
}
