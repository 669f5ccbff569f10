import assert from "node:assert/strict";
import { test } from "node:test";

import { openDatabase } from "@townkeep/server/src/db/openDatabase.js";
import { insertRows } from "@townkeep/server/src/db/statements.js";
import times from "lodash/times.js";

test("insertRows stores a field that the first record of a batch lacks", (context) => {
  const db = openDatabase(":memory:");
  context.after(() => db.close());
  db.exec("CREATE TABLE signs (tag TEXT, legend TEXT)");
  const records = times(500, (index) => ({
    tag: `S-${index}`,
    legend: index % 2 === 0 ? undefined : "STOP",
  }));

  insertRows(db, "signs", records);

  assert.equal(
    db.prepare("SELECT count(legend) FROM signs").pluck().get(),
    250,
  );
});
