import { setTimeout as delay } from "node:timers/promises";

import { MINUTE_MS } from "@townkeep/domain/timeSpans.js";
import noop from "lodash/noop.js";

import { deliverMail } from "./deliverMail.js";
import { runSchedules } from "./runSchedules.js";

const JOBS = [
  { run: deliverMail, intervalMs: 250 },
  { run: runSchedules, intervalMs: MINUTE_MS },
];

async function repeatJob(context, { run, intervalMs }, signal) {
  while (!signal.aborted) {
    let delayMs = intervalMs;
    try {
      await run(context, signal);
    } catch (error) {
      context.log.error({ err: error, job: run.name }, "Job failed");
      delayMs = Math.max(intervalMs, MINUTE_MS);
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
