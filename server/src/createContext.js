import { AsyncResource } from "node:async_hooks";

import {
  correctFutureTimes,
  recordClockReading,
} from "./clock/correctFutureTimes.js";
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
  const logFailure = (error) =>
    services.log.error({ err: error }, "Correcting stored times failed");
  // Bound, so that the correction does not depend on the session of the request that read the clock.
  const handleClockJump = AsyncResource.bind((jump) => {
    if (jump.to < jump.from) {
      services.log.warn(jump, "The clock was set back");
      correctFutureTimes(context).catch(logFailure);
    } else {
      recordClockReading(context).catch(logFailure);
    }
  });
  const context = {
    ...services,
    clock: watchClock(services.clock, handleClockJump),
    ...createWriteQueue(services.db),
    /** The option of `taskRunner.runTask` that lets a task write. */
    withWriteLock: (resume) =>
      context.runExclusive(() => resume(context.clock.now())),
    /** Maps each job whose latest run failed to `{ since }`. */
    jobFailures: new Map(),
  };
  // The clock may have been set while the server was stopped.
  correctFutureTimes(context).catch(logFailure);
  return context;
}
