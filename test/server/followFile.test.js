import assert from "node:assert/strict";
import { appendFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { text } from "node:stream/consumers";
import { test } from "node:test";

import { followFile } from "@townkeep/server/src/exports/followFile.js";

import { createTemporaryDirectory } from "../support/temporaryDirectory.js";

/** Follows a file whose task has written "first" and is still running. */
function followUnfinishedFile() {
  const filePath = path.join(createTemporaryDirectory(), "export");
  writeFileSync(filePath, "first");
  const controls = {};
  const task = new Promise((finishTask, failTask) =>
    Object.assign(controls, { finishTask, failTask }),
  );
  const chunks = followFile(filePath, task)[Symbol.asyncIterator]();
  return { ...controls, filePath, chunks };
}

test("a file is read while its task writes it, and to its end", async () => {
  const { filePath, chunks, finishTask } = followUnfinishedFile();

  const firstChunk = (await chunks.next()).value;
  appendFileSync(filePath, "second");
  finishTask();

  assert.deepEqual(
    [String(firstChunk), await text(chunks)],
    ["first", "second"],
  );
});

test("a task that fails midway fails the stream", async () => {
  const { chunks, failTask } = followUnfinishedFile();
  await chunks.next();

  failTask(new Error("Disk full"));

  await assert.rejects(text(chunks), /Disk full/);
});
