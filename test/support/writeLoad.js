import { logWork, uploadPhoto } from "./factories.js";

const WRITER_COUNT = 4;

/**
 * Logs entries with one photo each from concurrent writers, until `stop` is called or a request
 * fails. `entries` holds those that the server acknowledged; `stop` resolves to the failures.
 */
export function startWriteLoad(client, workOrder) {
  const entries = [];
  const errors = [];
  let isStopped = false;

  async function writeEntries() {
    while (!isStopped) {
      const photoKeys = [await uploadPhoto(client)];
      entries.push(await logWork(client, workOrder, { photoKeys }));
    }
  }

  const writers = Array.from({ length: WRITER_COUNT }, () =>
    writeEntries().catch((error) => errors.push(error)),
  );

  async function stop() {
    isStopped = true;
    await Promise.all(writers);
    return errors;
  }

  return { entries, stop };
}
