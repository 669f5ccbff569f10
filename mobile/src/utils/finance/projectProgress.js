import { formatCount, formatNumber } from "@townkeep/domain/format.js";
import omit from "lodash/omit";
import sum from "lodash/sum";

/** The `count` of a project's orders that are completed, of `totalCount`. Cancelled ones are left out. */
export function getProjectProgress({ orderCounts }) {
  const count = orderCounts.completed ?? 0;
  const totalCount = sum(Object.values(omit(orderCounts, "cancelled")));
  const label =
    totalCount === 0
      ? "No work planned"
      : `${formatNumber(count)} of ${formatCount(totalCount, "work order")} completed`;
  return { label, count, totalCount };
}
