/** A round is a schedule's orders of one due date: `{ dueDate, orderCount, doneCount, failedCount }`. */
import { formatNumber } from "./format.js";

/**
 * The round that crews are working on. `pastRound` is the latest that was due before today, and
 * `nextRound` the one after it. Either may be null.
 */
export function chooseCurrentRound(pastRound, nextRound) {
  if (!pastRound || !nextRound) return nextRound ?? pastRound;
  const isBehind =
    pastRound.doneCount < pastRound.orderCount && nextRound.doneCount === 0;
  return isBehind ? pastRound : nextRound;
}

export function describeRound({ orderCount, doneCount, failedCount }) {
  const progress = `${formatNumber(doneCount)} of ${formatNumber(orderCount)} done`;
  return failedCount > 0
    ? `${progress}, ${formatNumber(failedCount)} failed`
    : progress;
}
