import { formatCalendarDate, formatCount } from "@townkeep/domain/format.js";
import sumBy from "lodash/sumBy";

const formatOrderCount = (count) => formatCount(count, "work order");

function describeBatches(verb, preposition, batches) {
  if (batches.length === 0) return null;
  const [first, ...later] = batches;
  const laterDates =
    later.length > 0 ? ` and ${formatCount(later.length, "later date")}` : "";
  return `${verb} ${formatOrderCount(sumBy(batches, "count"))} ${preposition} ${formatCalendarDate(first.dueDate)}${laterDates}.`;
}

/** A line for each effect in a schedule's preview, or "" when no work order is affected. */
export function describeScheduleChange({
  moved,
  created,
  cancelledCount,
  keptCount,
  finishedCount,
}) {
  return [
    describeBatches("Moves", "to", moved),
    describeBatches("Creates", "due", created),
    cancelledCount > 0 &&
      `Cancels ${formatOrderCount(cancelledCount)} that nobody has started or edited.`,
    keptCount > 0 &&
      `Leaves the due date of ${formatOrderCount(keptCount)} as it is.`,
    finishedCount > 0 &&
      `Does not repeat ${formatOrderCount(finishedCount)} already finished for this period.`,
  ]
    .filter(Boolean)
    .join("\n");
}
