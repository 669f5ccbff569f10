import { Readable } from "node:stream";

const PAGE_SIZE = 500;

async function* readPages(taskRunner, task, input) {
  let cursor;
  do {
    const page = await taskRunner.runTask(task, {
      ...input,
      limit: PAGE_SIZE,
      cursor,
    });
    yield page.csv;
    cursor = page.nextCursor;
  } while (cursor);
}

/**
 * The pages that `task` formats, as one byte stream. Each page is a task of its own, so a slow
 * download holds neither a worker nor a read transaction.
 */
export function createCsvStream(taskRunner, task, input) {
  return Readable.from(readPages(taskRunner, task, input), {
    objectMode: false,
  });
}
