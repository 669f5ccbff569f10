import { findUnsummedMonth } from "../queries/reports/monthlySums.js";
import { SUM_MONTH_TASK } from "../tasks/sumMonth.js";

const MAX_MONTHS_PER_RUN = 12;

/** Renews outdated `monthly_sums`. Reports have the same figures without them, but take longer. */
export async function sumPastMonths(context, signal) {
  const { clock, db, taskRunner, withWriteLock } = context;
  const options = { isBulk: true, withWriteLock, signal };
  for (let count = 0; count < MAX_MONTHS_PER_RUN; count += 1) {
    const now = clock.now();
    if (!findUnsummedMonth(db, now)) return;
    await taskRunner.runTask(SUM_MONTH_TASK, { now }, options);
  }
}
