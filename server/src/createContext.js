import { AsyncResource } from "node:async_hooks";

import { correctFutureTimes } from "./clock/correctFutureTimes.js";
import { watchClock } from "./clock/watchClock.js";
import { createWriteQueue } from "./db/writeQueue.js";

/**
 * Builds the object that routes, operations and jobs receive.
 *
 * @param {object} services
 * @param {import("better-sqlite3").Database} services.db A migrated connection.
 * @param {{ now: () => string }} services.clock `now` returns a UTC ISO 8601 timestamp.
 * @param {object | null} services.mailer Null when no SMTP server is configured.
 * @param {object} services.mediaStore
 * @param {string} services.spoolDirectory Holds uploads and exports while they are in transit.
 * @param {object} services.taskRunner Runs long queries off the main thread.
 * @param {import("pino").Logger} services.log
 * @param {object} services.settings
 */
export function createContext(services) {
  // Bound, so that the correction does not depend on the session of the request that read the clock.
  const handleClockStepBack = AsyncResource.bind((step) => {
    services.log.warn(step, "The clock was set back");
    correctFutureTimes(context);
  });
  const context = {
    ...services,
    clock: watchClock(services.clock, handleClockStepBack),
    ...createWriteQueue(services.db),
    /** Maps each job whose latest run failed to `{ since }`. */
    jobFailures: new Map(),
  };
  // The clock may have been set back while the server was stopped.
  correctFutureTimes(context);
  return context;
}
