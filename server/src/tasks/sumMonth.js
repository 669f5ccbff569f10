import { runBulkTransaction } from "../db/bulkTransaction.js";
import {
  calculateMonthlySums,
  saveMonthlySums,
} from "../queries/reports/monthlySums.js";

export const SUM_MONTH_TASK = import.meta.url;

/**
 * Sums `month` for `filterName` while saves go on, and takes the write lock only to store the result.
 * Resolves to the milliseconds that summing took.
 */
export default async function sumMonth(db, { month, filterName }, controls) {
  const { runWithWriteLock, throwIfCancelled } = controls;
  const startMs = performance.now();
  const sums = calculateMonthlySums(db, month, filterName, throwIfCancelled);
  const durationMs = performance.now() - startMs;
  await runWithWriteLock(() =>
    runBulkTransaction(db, () => saveMonthlySums(db, sums)),
  );
  return durationMs;
}
