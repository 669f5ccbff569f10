import { createReadStream, existsSync } from "node:fs";
import { Readable } from "node:stream";
import { setTimeout as delay } from "node:timers/promises";

const POLL_INTERVAL_MS = 100;

/** Resolves to whether `task` finishes within `timeoutMs`, and rejects if it fails by then. */
export function waitForTask(task, timeoutMs) {
  const controller = new AbortController();
  return Promise.race([
    task.then(() => true),
    delay(timeoutMs, false, { signal: controller.signal }),
  ]).finally(() => controller.abort());
}

async function* readChunks(filePath, task, nextFilePath) {
  let start = 0;
  let isComplete = false;
  while (!isComplete) {
    isComplete =
      (nextFilePath && existsSync(nextFilePath)) ||
      (await waitForTask(task, POLL_INTERVAL_MS));
    if (!isComplete && !existsSync(filePath)) continue;
    for await (const chunk of createReadStream(filePath, { start })) {
      start += chunk.length;
      yield chunk;
    }
  }
}

/**
 * Streams `filePath` while the promise `task` is still writing it, because a phone gives up after
 * 60 silent seconds. The stream ends when `task` finishes or begins `nextFilePath`, and fails with it.
 */
export function followFile(filePath, task, nextFilePath) {
  return Readable.from(readChunks(filePath, task, nextFilePath), {
    objectMode: false,
  });
}
