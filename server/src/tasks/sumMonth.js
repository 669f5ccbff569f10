import { addMilliseconds } from "@townkeep/domain/timeSpans.js";

import { runBulkTransaction } from "../db/bulkTransaction.js";
import {
  calculateMonthlySums,
  findUnsummedMonth,
  saveMonthlySums,
} from "../queries/reports/monthlySums.js";

// A month whose orders keep changing then takes at most a hundredth of a processor.
const DELAY_PER_DURATION = 100;

export const SUM_MONTH_TASK = import.meta.url;

/** Sums the next month from one snapshot, while saves go on, and takes the write lock only to store the result. */
export default async function sumMonth(db, input, controls) {
  const startMs = performance.now();
  const sums = db.transaction(() => {
    const month = findUnsummedMonth(db, input.now);
    return month && calculateMonthlySums(db, month, controls.throwIfCancelled);
  })();
  if (!sums) return;
  const delayMs = (performance.now() - startMs) * DELAY_PER_DURATION;
  await controls.runWithWriteLock(({ now }) =>
    runBulkTransaction(db, () =>
      saveMonthlySums(db, sums, addMilliseconds(now, delayMs)),
    ),
  );
}
