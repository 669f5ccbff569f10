/** An import that takes several transactions: other writes between them, a failure, and an interruption. */
import assert from "node:assert/strict";
import fs, { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { mock, test as testWithOwnServer } from "node:test";

import { getLocalDate } from "@townkeep/domain/calendar.js";
import { importOptionsSchema } from "@townkeep/domain/schemas/imports.js";
import importFileTask from "@townkeep/server/src/imports/importFile.js";
import { recoverImports } from "@townkeep/server/src/imports/importRunner.js";
import { createProgress } from "@townkeep/server/src/imports/progress.js";
import undoImportTask from "@townkeep/server/src/imports/undo/undoImport.js";
import { runSchedules } from "@townkeep/server/src/jobs/runSchedules.js";
import noop from "lodash/noop.js";
import times from "lodash/times.js";

import { createAssetClass } from "../../support/assetFactories.js";
import {
  createAdmin,
  createAsset,
  createWorkOrder,
  logWork,
} from "../../support/factories.js";
import { buildCounts, getCounts } from "../../support/imports.js";
import { setUpImportTests } from "../../support/importTown.js";
import { startServerProcess } from "../../support/serverProcess.js";
import { createTemporaryDirectory } from "../../support/temporaryDirectory.js";
import { startTestServer } from "../../support/testServer.js";

// These imports bypass the task queue, so recoverImports would undo them on a server that has run for a minute.
const test = setUpImportTests({ needsOwnServer: true });

// The first transaction stores classes and work types, and each later one an update or 1,000 new records.
const ASSET_LINES = [
  "Tag,Name,Class,Lat,Lng",
  ...times(1002, (index) => `P-${index},Light ${index},Pole,42.61,-72.93`),
];

/** Task controls that allow one step per transaction, and await `actions[count]` after `count` transactions. */
function createControls({ context }, actions) {
  let transactionCount = 0;
  return {
    async runWithWriteLock(write) {
      const action = actions[transactionCount];
      transactionCount += 1;
      await action?.();
      return write({ now: context.clock.now(), hasTimeLeft: () => false });
    },
  };
}

function getActor({ context }, { member }) {
  const sql = "SELECT org_id FROM members WHERE id = ?";
  return { ...member, orgId: context.db.prepare(sql).pluck().get(member.id) };
}

async function importInSteps({ server, admin }, kind, lines, actions) {
  const filePath = path.join(createTemporaryDirectory(), "records.csv");
  writeFileSync(filePath, lines.join("\n"));
  const resultPath = `${filePath}.json`;
  await importFileTask(
    server.context.db,
    {
      actor: getActor(server, admin),
      file: { name: "records.csv", path: filePath },
      options: importOptionsSchema.parse({ kind, keyMatches: "update" }),
      now: server.context.clock.now(),
      progress: createProgress(),
      resultPath,
    },
    createControls(server, actions),
  );
  return JSON.parse(readFileSync(resultPath, "utf8"));
}

/** Calls `startTask(actions)`, and suspends the task for good after `transactionCount` transactions. */
function interruptTask(transactionCount, startTask) {
  return new Promise((resolve, reject) => {
    function suspend() {
      resolve();
      return new Promise(noop);
    }
    startTask({ [transactionCount]: suspend }).then(reject, reject);
  });
}

function throwFailure() {
  throw new Error("simulated failure");
}

function mockFreeDiskOnce(freeMib) {
  mock.method(
    fs,
    "statfsSync",
    () => ({ bavail: freeMib, bsize: 1024 * 1024 }),
    { times: 1 },
  );
}

async function countAssets(client) {
  return (await client.get("/assets/summary")).count;
}

test("a row is skipped if someone takes its tag during the import", async (town) => {
  const result = await importInSteps(town, "assets", ASSET_LINES, {
    1: () => createAsset(town.admin, { tag: "P-7" }),
  });

  assert.deepEqual(
    getCounts(result),
    buildCounts({ created: 1001, skipped: 1 }),
  );
  assert.match(result.problems[0].message, /Someone saved this record/);
});

test("an edit made after the rows were planned is not overwritten", async (town) => {
  const { admin } = town;
  const asset = await createAsset(admin, { tag: "P-0" });

  const result = await importInSteps(town, "assets", ASSET_LINES.slice(0, 2), {
    0: () => admin.patch(`/assets/${asset.id}`, { name: "Gate light" }),
  });

  assert.equal(result.skipped, 1);
  assert.equal((await admin.get(`/assets/${asset.id}`)).name, "Gate light");
});

test("an order that is worked on during the import is not updated", async (town) => {
  await town.runImport("workOrders", ["Number,Title", "W-1,Patch the road"]);
  const [order] = await town.listRecords("/work-orders");

  const { problems } = await importInSteps(
    town,
    "workOrders",
    ["Number,Title", "W-1,Pave the road"],
    { 1: () => logWork(town.admin, order) },
  );

  assert.match(problems[0].message, /worked on|Someone saved/);
});

test("an edit of a class cancels the import", async (town) => {
  async function renameClass() {
    const [{ id }] = await town.listRecords("/asset-classes");
    await town.admin.patch(`/asset-classes/${id}`, { name: "Mast" });
  }

  await assert.rejects(
    importInSteps(town, "assets", ASSET_LINES, { 2: renameClass }),
    { code: "stale" },
  );

  assert.equal(await countAssets(town.admin), 0);
});

test("a failure undoes the transactions that were already committed", async (town) => {
  await createAsset(town.admin, { tag: "P-0", name: "Gate light" });

  await assert.rejects(
    importInSteps(town, "assets", ASSET_LINES, { 3: throwFailure }),
    /simulated failure/,
  );

  const assets = await town.listRecords("/assets");
  assert.deepEqual(
    assets.map(({ name }) => name),
    ["Gate light"],
  );
  assert.deepEqual(await town.listRecords("/asset-classes"), []);
});

test("a small database takes an import with 200 MiB of free disk", async (town) => {
  const result = await importInSteps(town, "assets", ASSET_LINES, {
    1: () => mockFreeDiskOnce(200),
  });

  assert.equal(result.created, 1002);
});

test("an import is undone while the disk still has room for that", async (town) => {
  await assert.rejects(
    importInSteps(town, "assets", ASSET_LINES, {
      2: () => mockFreeDiskOnce(1),
    }),
    /disk is nearly full/,
  );

  assert.equal(await countAssets(town.admin), 0);
});

test("a class's schedule gives no order to the assets of an import that then fails", async (town) => {
  const { server, admin } = town;
  const { id: classId } = await createAssetClass(admin, { name: "Pole" });
  await createAsset(admin, { type: "other", classId, lat: 40 });
  await admin.post("/schedules", {
    title: "Inspection",
    category: "other",
    priority: "normal",
    assetClassId: classId,
    every: { count: 1, unit: "year" },
    firstDueDate: getLocalDate(
      server.context.clock.now(),
      admin.organization.timeZone,
    ),
  });
  async function runSchedulesAndFail() {
    await runSchedules(server.context);
    throwFailure();
  }

  await assert.rejects(
    importInSteps(town, "assets", ASSET_LINES, { 2: runSchedulesAndFail }),
    /simulated failure/,
  );

  assert.equal(await countAssets(admin), 1);
});

test("a failure keeps an imported asset that has been given an order", async (town) => {
  async function useAssetAndFail() {
    const [asset] = await town.listRecords("/assets");
    await createWorkOrder(town.admin, { assetId: asset.id });
    throwFailure();
  }

  await assert.rejects(
    importInSteps(town, "assets", ASSET_LINES, { 2: useAssetAndFail }),
    /simulated failure/,
  );

  assert.equal(await countAssets(town.admin), 1);
});

test("a failed import leaves the one before it undoable", async (town) => {
  const earlierImport = await town.runImport("assets", [
    "Tag,Lat,Lng",
    "B-1,42.5,-72.9",
  ]);

  await assert.rejects(
    importInSteps(town, "assets", ASSET_LINES, { 2: throwFailure }),
    /simulated failure/,
  );

  assert.equal((await town.undoImport(earlierImport)).removed, 1);
});

for (const [kind, headings, cells] of [
  ["assets", "Tag,Lat,Lng,Notes", "B-1,42.5,-72.9"],
  ["workOrders", "Number,Title", "W-1"],
])
  test(`a failed update of ${kind} is no edit to the undo of the import that created them`, async (town) => {
    const earlierImport = await town.runImport(kind, [
      headings,
      `${cells},Old`,
    ]);

    await assert.rejects(
      importInSteps(town, kind, [headings, `${cells},New`], {
        2: throwFailure,
      }),
      /simulated failure/,
    );

    assert.equal((await town.undoImport(earlierImport)).removed, 1);
  });

test("undo leaves an order that was created between an import's transactions", async (town) => {
  const lines = [
    "Number,Created,Labor cost",
    ...times(1002, (index) => `W-${index},2020-03-14,5`),
  ];
  const result = await importInSteps(town, "workOrders", lines, {
    2: () => createWorkOrder(town.admin, { title: "Clear the drain" }),
  });

  await town.undoImport(result);

  const orders = await town.listRecords("/work-orders?from=2020-01-01");
  assert.deepEqual(
    orders.map(({ title }) => title),
    ["Clear the drain"],
  );
});

test("the next import first removes an interrupted one", async (town) => {
  await interruptTask(2, (actions) =>
    importInSteps(town, "assets", ASSET_LINES, actions),
  );

  const result = await town.runImport("assets", ASSET_LINES);

  assert.equal(result.created, 1002);
});

test("an interrupted undo is completed", async (town) => {
  const { server, admin } = town;
  const { importId } = await town.runImport("assets", ASSET_LINES);
  await interruptTask(1, (actions) =>
    undoImportTask(
      server.context.db,
      { actor: getActor(server, admin), importId },
      createControls(server, actions),
    ),
  );

  await recoverImports(server.context);

  assert.equal(await countAssets(admin), 0);
  assert.equal((await town.undoImport({ importId })).removed, 1002);
});

test("a recovery that is queued behind a bulk task ends when its signal aborts", async (town) => {
  const { context } = town.server;
  await interruptTask(1, (actions) =>
    importInSteps(town, "assets", ASSET_LINES.slice(0, 2), actions),
  );
  const controller = new AbortController();
  const bulkTask = recoverImports(context);
  const queuedRecovery = recoverImports(context, controller.signal);

  controller.abort();

  await assert.rejects(Promise.race([queuedRecovery, bulkTask]), {
    name: "AbortError",
  });
  await bulkTask;
});

testWithOwnServer(
  "a server removes an interrupted import before its first response",
  async (context) => {
    const server = await startTestServer();
    context.after(() => server.stop());
    const admin = await createAdmin(server);
    await interruptTask(2, (actions) =>
      importInSteps({ server, admin }, "assets", ASSET_LINES, actions),
    );
    assert.equal(await countAssets(admin), 1000);
    const { db } = server.context;
    const dataDirectory = createTemporaryDirectory();
    await db.backup(path.join(dataDirectory, path.basename(db.name)));

    const restartedServer = await startServerProcess({
      environment: { DATA_DIR: dataDirectory },
    });
    context.after(() => restartedServer.stop());

    assert.equal(
      await countAssets(restartedServer.createClient(admin.token)),
      0,
    );
  },
);
