import { useState } from "react";
import { formatNumber } from "@townkeep/domain/format.js";

const ROWS_PER_STEP = 50;

/**
 * The first rows of a table that sits inside a scrolling screen, where it cannot be virtual.
 * `showMoreAction` is `{ label, onPress }`, or null once every row is visible.
 */
export function useVisibleRows(rows, initialCount = ROWS_PER_STEP) {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const hiddenCount = rows.length - visibleCount;
  return {
    visibleRows: rows.slice(0, visibleCount),
    showMoreAction:
      hiddenCount > 0
        ? {
            label: `Show more (${formatNumber(hiddenCount)} left)`,
            onPress: () => setVisibleCount(visibleCount + ROWS_PER_STEP),
          }
        : null,
  };
}
