import { once } from "node:events";

import { ApiError } from "@townkeep/domain/errors.js";
import memoize from "lodash/memoize.js";
import { workerData } from "piscina";

import { openDatabase } from "../db/openDatabase.js";

// Tasks mostly scan, which gains little from a cache. This also bounds the memory of each sort.
const PAGE_CACHE_KIB = 4096;
// After this long, a task should commit and let the waiting writes run.
const LOCK_TIME_MS = 1000;

const getConnection = memoize((writable) => {
  const db = openDatabase(workerData.databasePath, { readonly: !writable });
  db.pragma(`cache_size = -${PAGE_CACHE_KIB}`);
  return db;
});

class CancellationError extends Error {}

function createControls({ cancelFlag, lockPort }) {
  let hasWritten = false;

  function throwIfCancelled() {
    if (Atomics.load(cancelFlag, 0)) throw new CancellationError();
  }

  /**
   * Calls the synchronous `write({ now, hasTimeLeft })` while no other write can run. A task that has
   * written once is no longer cancelled.
   */
  async function runWithWriteLock(write) {
    if (!hasWritten) throwIfCancelled();
    lockPort.postMessage("request");
    const [{ isGranted, now }] = await once(lockPort, "message");
    if (!isGranted) throw new CancellationError();
    try {
      if (!hasWritten) throwIfCancelled();
      hasWritten = true;
      const deadline = performance.now() + LOCK_TIME_MS;
      return write({ now, hasTimeLeft: () => performance.now() < deadline });
    } finally {
      lockPort.postMessage("release");
    }
  }

  return { throwIfCancelled, runWithWriteLock };
}

export default async function executeTask(job) {
  const { moduleUrl, input, lockPort } = job;
  const controls = createControls(job);
  const { default: task } = await import(moduleUrl);
  try {
    controls.throwIfCancelled();
    const db = getConnection(Boolean(lockPort));
    return { result: await task(db, input, controls) };
  } catch (error) {
    // The main thread knows the reason, and throws it.
    if (error instanceof CancellationError) return {};
    // Structured cloning drops an error's own properties, so they cross threads as plain data.
    if (!(error instanceof ApiError))
      throw new Error(`Task ${moduleUrl} failed: ${error.stack}`);
    return {
      apiError: {
        code: error.code,
        message: error.message,
        fields: error.fields,
        details: error.details,
      },
    };
  }
}
