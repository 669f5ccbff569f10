import { once } from "node:events";

import { ApiError } from "@townkeep/domain/errors.js";
import memoize from "lodash/memoize.js";
import { workerData } from "piscina";

import { openDatabase } from "../db/openDatabase.js";

// Tasks mostly scan, which gains little from a cache. This also bounds the memory of each sort.
const PAGE_CACHE_KIB = 4096;

const getConnection = memoize((writable) => {
  const db = openDatabase(workerData.databasePath, { readonly: !writable });
  db.pragma(`cache_size = -${PAGE_CACHE_KIB}`);
  return db;
});

class CancellationError extends Error {}

function createControls({ cancelFlag, lockPort }) {
  function throwIfCancelled() {
    if (Atomics.load(cancelFlag, 0)) throw new CancellationError();
  }

  /** Resolves to the current time once no other write can run. The lock lasts until the task ends. */
  async function acquireWriteLock() {
    throwIfCancelled();
    lockPort.postMessage("request");
    const [{ isGranted, now }] = await once(lockPort, "message");
    if (!isGranted) throw new CancellationError();
    throwIfCancelled();
    return now;
  }

  return { throwIfCancelled, acquireWriteLock };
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
      },
    };
  }
}
