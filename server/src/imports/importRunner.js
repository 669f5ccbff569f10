import { createProgress, readProgress } from "./progress.js";

// By URL, so that the main thread never loads the parsers.
const IMPORT_FILE_TASK = new URL("./importFile.js", import.meta.url).href;
const UNDO_IMPORT_TASK = new URL("./undoImport.js", import.meta.url).href;

export function createImportRunner({ clock, taskRunner, runExclusive }) {
  const progressByMemberId = new Map();

  return {
    /** `input` is `{ actor, file, options }`. Other writes wait only once the file has been read. */
    runImport(input) {
      const progress = createProgress();
      const withWriteLock = (resume) =>
        runExclusive(() => {
          progressByMemberId.set(input.actor.id, progress);
          return resume(clock.now()).finally(() =>
            progressByMemberId.delete(input.actor.id),
          );
        });
      return taskRunner.runTask(
        IMPORT_FILE_TASK,
        { ...input, progress, now: clock.now() },
        {
          isBulk: true,
          withWriteLock: input.options.dryRun ? undefined : withWriteLock,
        },
      );
    },

    /** `input` is `{ actor, importId }`. */
    undoImport: (input) =>
      taskRunner.runTask(UNDO_IMPORT_TASK, input, {
        isBulk: true,
        withWriteLock: (resume) => runExclusive(() => resume(clock.now())),
      }),

    /** Both counts are 0 until the member's import starts to write, and after it ends. */
    getProgress: (memberId) =>
      readProgress(progressByMemberId.get(memberId) ?? createProgress()),
  };
}
