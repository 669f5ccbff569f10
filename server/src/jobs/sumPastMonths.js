import { addMilliseconds } from "@townkeep/domain/timeSpans.js";

import {
  findUnsummedMonth,
  markMonthSummed,
  SUMMED_FILTER_NAMES,
} from "../queries/reports/monthlySums.js";
import { SUM_MONTH_TASK } from "../tasks/sumMonth.js";

const MAX_MONTHS_PER_RUN = 12;
// A month whose orders keep changing then takes at most a hundredth of a processor.
const DELAY_PER_DURATION = 100;

/** One task for each filter bounds memory, and how long a save, an import or an export waits. */
async function renewMonthlySums(context, month, signal) {
  const { clock, db, runTransaction, taskRunner, withWriteLock } = context;
  const options = { isBulk: true, withWriteLock, signal };
  let durationMs = 0;
  for (const filterName of SUMMED_FILTER_NAMES) {
    const input = { month, filterName };
    durationMs += await taskRunner.runTask(SUM_MONTH_TASK, input, options);
  }
  const delayMs = durationMs * DELAY_PER_DURATION;
  await runTransaction(() =>
    markMonthSummed(db, month, addMilliseconds(clock.now(), delayMs)),
  );
}

/** Renews outdated `monthly_sums`. Reports have the same figures without them, but take longer. */
export async function sumPastMonths(context, signal) {
  for (let count = 0; count < MAX_MONTHS_PER_RUN; count += 1) {
    const month = findUnsummedMonth(context.db, context.clock.now());
    if (!month) return;
    await renewMonthlySums(context, month, signal);
  }
}
