import { ApiError } from "@townkeep/domain/errors.js";
import { Piscina } from "piscina";

const IDLE_TIMEOUT_MS = 60_000;

/**
 * Runs long database work in worker threads, so that it never delays other requests.
 * A task is a module whose default export is `(db, input) => result`.
 */
export function createWorkerTaskRunner(databasePath) {
  const pool = new Piscina({
    filename: new URL("./taskWorker.js", import.meta.url).href,
    workerData: { databasePath },
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: IDLE_TIMEOUT_MS,
    // V8 collects garbage sooner under lower limits, which saves memory.
    resourceLimits: {
      maxYoungGenerationSizeMb: 12,
      maxOldGenerationSizeMb: 1024,
    },
  });

  return {
    /** A `writable` task must be started inside `context.runExclusive`. */
    async runTask(moduleUrl, input, { writable = false } = {}) {
      const { result, apiError } = await pool.run({
        moduleUrl: String(moduleUrl),
        input,
        writable,
      });
      if (apiError) throw new ApiError(apiError.code, apiError);
      return result;
    },
    close: () => pool.destroy(),
  };
}
