import { setTimeout as delay } from "node:timers/promises";

import { HOUR_MS, MINUTE_MS } from "@townkeep/domain/timeSpans.js";
import noop from "lodash/noop.js";

import { recordClockReading } from "../clock/correctFutureTimes.js";
import { CLOCK_READING_INTERVAL_MS } from "../clock/watchClock.js";
import { recoverImports } from "../imports/importRunner.js";
import { continueOrderRefreshes } from "./continueOrderRefreshes.js";
import { continueScheduleTasks } from "./continueScheduleTasks.js";
import { deliverAccountMail, deliverGeneralMail } from "./deliverMail.js";
import { runNightlyBackup } from "./runNightlyBackup.js";
import { runSchedules } from "./runSchedules.js";
import { sumPastMonths } from "./sumPastMonths.js";
import { sweepExpiredRecords } from "./sweepExpiredRecords.js";

const JOBS = [
  { run: deliverAccountMail, intervalMs: 250 },
  { run: deliverGeneralMail, intervalMs: 250 },
  { run: runSchedules, intervalMs: MINUTE_MS },
  { run: continueScheduleTasks, intervalMs: 250 },
  { run: continueOrderRefreshes, intervalMs: 1000 },
  { run: sumPastMonths, intervalMs: 10_000 },
  { run: recoverImports, intervalMs: MINUTE_MS },
  { run: recordClockReading, intervalMs: CLOCK_READING_INTERVAL_MS },
  { run: sweepExpiredRecords, intervalMs: HOUR_MS },
  { run: runNightlyBackup, intervalMs: MINUTE_MS, retryDelayMs: HOUR_MS },
];

async function repeatJob(context, job, signal) {
  const { run, intervalMs, retryDelayMs = MINUTE_MS } = job;
  const { clock, jobFailures, log } = context;
  while (!signal.aborted) {
    let delayMs = intervalMs;
    try {
      await run(context, signal);
      jobFailures.delete(run);
    } catch (error) {
      if (error === signal.reason) return;
      log.error({ err: error, job: run.name }, "Job failed");
      if (!jobFailures.has(run)) jobFailures.set(run, { since: clock.now() });
      delayMs = retryDelayMs;
    }
    // The delay rejects only when the signal aborts, which also ends the loop.
    await delay(delayMs, undefined, { signal }).catch(noop);
  }
}

/** Runs each job now and then at its interval. The returned function stops and awaits them. */
export function startJobs(context) {
  const controller = new AbortController();
  const loops = JOBS.map((job) => repeatJob(context, job, controller.signal));
  return async function stopJobs() {
    controller.abort();
    await Promise.all(loops);
  };
}
