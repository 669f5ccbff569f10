import { AsyncResource } from "node:async_hooks";

import { listOrgIdsWithUnfinishedImports } from "../queries/imports/imports.js";
import { createProgress, readProgress } from "./progress.js";

// By URL, so that the main thread never loads the parsers.
const IMPORT_FILE_TASK = new URL("./importFile.js", import.meta.url).href;
const UNDO_IMPORT_TASK = new URL("./undo/undoImport.js", import.meta.url).href;
const UNDO_UNFINISHED_TASK = new URL(
  "./undo/undoUnfinishedImports.js",
  import.meta.url,
).href;

// Bound outside any request, so that no session is checked.
const runWithoutWriteCheck = AsyncResource.bind((callback) => callback());

/** The caller's session is checked at the first lock only: a task that has begun to write must finish or clean up. */
function runWritingTask(context, moduleUrl, input, signal) {
  let lockCount = 0;
  function withWriteLock(resume) {
    const runLocked = () => context.withWriteLock(resume);
    lockCount += 1;
    return lockCount === 1 ? runLocked() : runWithoutWriteCheck(runLocked);
  }
  return context.taskRunner.runTask(moduleUrl, input, {
    isBulk: true,
    withWriteLock,
    signal,
  });
}

/** Removes what a kill, or a failure to clean up, has left of any import. */
export async function recoverImports(context, signal) {
  for (const orgId of listOrgIdsWithUnfinishedImports(context.db))
    await runWritingTask(context, UNDO_UNFINISHED_TASK, { orgId }, signal);
}

export function createImportRunner(context) {
  const { clock, taskRunner } = context;
  const runningImports = new Set();

  return {
    /** `request` is `{ actor, file, options, resultPath }`. Resolves to the question that stopped the import, if any. */
    async runImport(request) {
      const input = {
        ...request,
        progress: createProgress(),
        now: clock.now(),
      };
      if (input.options.dryRun)
        return taskRunner.runTask(IMPORT_FILE_TASK, input, { isBulk: true });
      runningImports.add(input);
      try {
        return await runWritingTask(context, IMPORT_FILE_TASK, input);
      } finally {
        runningImports.delete(input);
      }
    },

    /** `input` is `{ actor, importId }`. */
    undoImport: (input) => runWritingTask(context, UNDO_IMPORT_TASK, input),

    /** Both counts are 0 until the member's import starts to write, and after it ends. */
    getProgress(memberId) {
      const input = [...runningImports].find(
        ({ actor }) => actor.id === memberId,
      );
      return readProgress(input?.progress ?? createProgress());
    },
  };
}
