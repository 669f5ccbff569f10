/** Row counters in shared memory, which the main thread reads while a worker is busy importing. */

const PROCESSED_INDEX = 0;
const TOTAL_INDEX = 1;

export function createProgress() {
  return new Int32Array(
    new SharedArrayBuffer(2 * Int32Array.BYTES_PER_ELEMENT),
  );
}

export function writeProgress(progress, { processedCount, totalCount }) {
  Atomics.store(progress, TOTAL_INDEX, totalCount);
  Atomics.store(progress, PROCESSED_INDEX, processedCount);
}

export function readProgress(progress) {
  return {
    processedCount: Atomics.load(progress, PROCESSED_INDEX),
    totalCount: Atomics.load(progress, TOTAL_INDEX),
  };
}
