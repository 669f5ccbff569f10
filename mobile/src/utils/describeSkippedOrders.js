import groupBy from "lodash/groupBy";

const MAX_NAMED_ORDERS = 10;

const REASON_LABELS = {
  completed: "completed",
  cancelled: "cancelled",
  stale: "just changed by someone else",
};

/** A sentence for each reason in a batch action's `skipped`, or "" when nothing was skipped. */
export function describeSkippedOrders(skipped) {
  return Object.entries(groupBy(skipped, "reason"))
    .map(([reason, orders]) => {
      const names = orders
        .slice(0, MAX_NAMED_ORDERS)
        .map(({ number }) => `#${number}`);
      const otherCount = orders.length - names.length;
      const others = otherCount > 0 ? ` and ${otherCount} more` : "";
      return `Skipped ${names.join(", ")}${others}: ${REASON_LABELS[reason]}.`;
    })
    .join(" ");
}
