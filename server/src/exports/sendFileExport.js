import path from "node:path";

import noop from "lodash/noop.js";

import { sendDownload } from "../utils/sendDownload.js";
import { withTemporaryDirectory } from "../utils/spool.js";
import { followFile, waitForTask } from "./followFile.js";

// A task that refuses its input within this time answers with an error status.
const RESPONSE_DELAY_MS = 20_000;

/**
 * Runs `task`, which appends to `input.filePath`, and sends that file. Going through a file gives the
 * export one snapshot and constant memory, and frees the worker before a slow client has read it.
 */
export function sendFileExport(context, res, { fileName, task, input }) {
  return withTemporaryDirectory(context, async (directory) => {
    const filePath = path.join(directory, "export");
    const outcome = context.taskRunner.runTask(
      task,
      { ...input, filePath },
      { isBulk: true },
    );
    await waitForTask(outcome, RESPONSE_DELAY_MS);
    await sendDownload(res, fileName, followFile(filePath, outcome)).finally(
      () => outcome.catch(noop),
    );
  });
}
