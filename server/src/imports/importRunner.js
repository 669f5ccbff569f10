import { AsyncResource } from "node:async_hooks";

import PQueue from "p-queue";

import { createProgress, readProgress } from "./progress.js";

// By URL, so that the main thread never loads the parsers.
const IMPORT_FILE_TASK = new URL("./importFile.js", import.meta.url).href;

/** Runs one import at a time, which bounds memory and leaves a worker free for maps and reports. */
export function createImportRunner({ clock, taskRunner, runExclusive }) {
  const queue = new PQueue({ concurrency: 1 });
  const progressByMemberId = new Map();

  function runTask(input, taskOptions) {
    return taskRunner.runTask(
      IMPORT_FILE_TASK,
      { ...input, now: clock.now() },
      taskOptions,
    );
  }

  async function runWritingTask(input) {
    const progress = createProgress();
    progressByMemberId.set(input.actor.id, progress);
    try {
      return await runExclusive(() =>
        runTask({ ...input, progress }, { writable: true }),
      );
    } finally {
      progressByMemberId.delete(input.actor.id);
    }
  }

  return {
    /** `input` is `{ actor, file, options }`. A dry run holds back no writes. */
    runImport: (input) =>
      queue.add(
        // Bound, so that the write queue checks this request's session and not the previous one's.
        AsyncResource.bind(() =>
          input.options.dryRun ? runTask(input) : runWritingTask(input),
        ),
      ),

    /** Both counts are 0 until the member's import starts to write, and after it ends. */
    getProgress: (memberId) =>
      readProgress(progressByMemberId.get(memberId) ?? createProgress()),
  };
}
