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
  return {
    ...services,
    ...createWriteQueue(services.db),
    /** Maps each job whose latest run failed to `{ since }`. */
    jobFailures: new Map(),
  };
}
