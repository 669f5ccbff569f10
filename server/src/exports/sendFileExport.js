import { createReadStream } from "node:fs";
import path from "node:path";

import { sendDownload } from "../utils/sendDownload.js";
import { withTemporaryDirectory } from "../utils/spool.js";

/**
 * Runs `task`, which writes `input.filePath`, and sends that file. Going through a file gives the
 * export one snapshot and constant memory, and frees the worker before a slow client has read it.
 */
export function sendFileExport(context, res, { fileName, task, input }) {
  return withTemporaryDirectory(context, async (directory) => {
    const filePath = path.join(directory, "export");
    await context.taskRunner.runTask(
      task,
      { ...input, filePath },
      { isBulk: true },
    );
    await sendDownload(res, fileName, createReadStream(filePath));
  });
}
