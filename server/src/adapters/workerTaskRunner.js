import { AsyncResource } from "node:async_hooks";
import { on } from "node:events";
import { MessageChannel } from "node:worker_threads";

import { ApiError } from "@townkeep/domain/errors.js";
import PQueue from "p-queue";
import { Piscina } from "piscina";

import { createRequestSignal } from "../middleware/requestCancellation.js";

const IDLE_TIMEOUT_MS = 60_000;

/**
 * Runs long database work in worker threads, so that it never delays other requests. A task is a
 * module whose default export is `(db, input, { throwIfCancelled, runWithWriteLock }) => result`.
 * It is cancelled when its `signal` aborts, which by default is when the client of its request leaves.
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
  // One bulk task at a time bounds memory, and leaves a worker free for maps and reports.
  const bulkQueue = new PQueue({ concurrency: 1 });

  async function runWritingTask(job, withWriteLock) {
    const { port1: port, port2: lockPort } = new MessageChannel();
    const outcome = pool.run(
      { ...job, lockPort },
      { transferList: [lockPort] },
    );
    const messages = on(port, "message");
    // The task alternates between requesting and releasing the lock. False once it has ended.
    const waitForMessage = () =>
      Promise.race([
        messages.next().then(() => true),
        outcome.then(() => false),
      ]);
    try {
      while (await waitForMessage())
        await withWriteLock((now) => {
          port.postMessage({ isGranted: true, now });
          return waitForMessage();
        });
      return await outcome;
    } catch (error) {
      port.postMessage({ isGranted: false });
      throw error;
    } finally {
      port.close();
    }
  }

  return {
    /**
     * A task can write only with `withWriteLock(resume)`, which is called whenever it asks for the lock.
     * That must call `resume(now)` inside `context.runExclusive`, and return its result.
     */
    async runTask(moduleUrl, input, options = {}) {
      const { isBulk, withWriteLock, signal = createRequestSignal() } = options;
      signal.throwIfAborted();
      // Shared memory, because a busy worker reads no messages.
      const cancelFlag = new Int32Array(
        new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT),
      );
      // Not `signal` itself, with which p-queue would also give away the slot of a task that still runs.
      const queueController = new AbortController();
      let hasStarted = false;
      function cancel() {
        Atomics.store(cancelFlag, 0, 1);
        if (!hasStarted) queueController.abort(signal.reason);
      }
      signal.addEventListener("abort", cancel);
      const job = { moduleUrl: String(moduleUrl), input, cancelFlag };

      async function runJob() {
        hasStarted = true;
        return withWriteLock
          ? runWritingTask(job, withWriteLock)
          : pool.run(job);
      }
      // Bound, so that the write queue checks this request's session and not the previous one's.
      const outcome = isBulk
        ? bulkQueue.add(AsyncResource.bind(runJob), {
            signal: queueController.signal,
          })
        : runJob();
      const { result, apiError } = await outcome.finally(() =>
        signal.removeEventListener("abort", cancel),
      );
      signal.throwIfAborted();
      if (apiError) throw new ApiError(apiError.code, apiError);
      return result;
    },
    close: () => pool.destroy(),
  };
}
