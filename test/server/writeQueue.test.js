import assert from "node:assert/strict";
import { test } from "node:test";

import { openDatabase } from "@townkeep/server/src/db/openDatabase.js";
import { createWriteQueue } from "@townkeep/server/src/db/writeQueue.js";

test("the event loop turns between two queued writes", async () => {
  const { runTransaction } = createWriteQueue(openDatabase(":memory:"));
  const events = [];

  await Promise.all([
    runTransaction(() => {
      events.push("first write");
      setImmediate(() => events.push("other work"));
    }),
    runTransaction(() => events.push("second write")),
  ]);

  assert.deepEqual(events, ["first write", "other work", "second write"]);
});
