import { formatCount, formatNumber } from "./format.js";

const MAX_NAMED_COUNT = 3;

/** One sentence that names `unpricedWork`, a list of `{ name, hours }` per member or machine. */
export function describeUnpricedWork(unpricedWork) {
  const parts = unpricedWork
    .slice(0, MAX_NAMED_COUNT)
    .map(({ name, hours }) => `${formatNumber(hours)} h by ${name}`);
  const otherCount = unpricedWork.length - parts.length;
  if (otherCount > 0)
    parts.push(`and time by ${formatCount(otherCount, "other")}`);
  return `Work logged without a rate counts as free: ${parts.join(", ")}.`;
}
