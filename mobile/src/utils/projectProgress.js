import { formatCount, formatNumber } from "@townkeep/domain/format.js";
import omit from "lodash/omit";
import sum from "lodash/sum";

/** `{ label, percent }` for the share of a project's orders that is completed. Cancelled ones do not count. */
export function getProjectProgress({ orderCounts }) {
  const orderCount = sum(Object.values(omit(orderCounts, "cancelled")));
  if (orderCount === 0) return { label: "No work planned", percent: 0 };
  const completedCount = orderCounts.completed ?? 0;
  return {
    label: `${formatNumber(completedCount)} of ${formatCount(orderCount, "work order")} completed`,
    percent: Math.floor((100 * completedCount) / orderCount),
  };
}
