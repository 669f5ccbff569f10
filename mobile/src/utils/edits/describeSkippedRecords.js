import groupBy from "lodash/groupBy";

const MAX_NAMED_RECORDS = 10;

const REASON_LABELS = {
  completed: "completed",
  cancelled: "cancelled",
  stale: "just changed by someone else",
};

/** A sentence for each reason in a batch action's `skipped`, or "" when nothing was skipped. */
export function describeSkippedRecords(skipped) {
  return Object.entries(groupBy(skipped, "reason"))
    .map(([reason, records]) => {
      const names = records
        .slice(0, MAX_NAMED_RECORDS)
        .map(({ name, number }) => name ?? `#${number}`);
      const otherCount = records.length - names.length;
      const others = otherCount > 0 ? ` and ${otherCount} more` : "";
      return `Skipped ${names.join(", ")}${others}: ${REASON_LABELS[reason]}.`;
    })
    .join(" ");
}
