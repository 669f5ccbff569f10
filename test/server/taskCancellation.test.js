import assert from "node:assert/strict";
import { once } from "node:events";
import { readdirSync } from "node:fs";
import { after, test } from "node:test";

import { trackCancellation } from "@townkeep/server/src/middleware/requestCancellation.js";
import noop from "lodash/noop.js";

import { createAdmin, createWorkOrder } from "../support/factories.js";
import { buildImportForm } from "../support/imports.js";
import { SPIN_TASK } from "../support/spinTask.js";
import { startTestServer } from "../support/testServer.js";
import { waitUntil } from "../support/waitUntil.js";

const server = await startTestServer();
after(server.stop);
const { spoolDirectory, taskRunner } = server.context;
const admin = await createAdmin(server);

const listSpooledNames = () => readdirSync(spoolDirectory);
const buildEquipmentForm = (identifier) =>
  buildImportForm(["Identifier", identifier], { kind: "equipment" });

/** Occupies the bulk worker until `stop` is called. */
function startSpinTask() {
  const state = new Int32Array(new SharedArrayBuffer(4));
  const outcome = taskRunner.runTask(SPIN_TASK, state, { isBulk: true });
  const started = waitUntil(() => Atomics.load(state, 0) === 1);
  return { outcome, started, stop: () => Atomics.store(state, 0, 0) };
}

/** Resolves once the server has the request. `abandon` resolves once it has seen the client leave. */
async function startRequest(path, options) {
  const controller = new AbortController();
  const response = fetch(`${server.url}${path}`, {
    ...options,
    headers: { authorization: `Bearer ${admin.token}` },
    signal: controller.signal,
  }).catch(noop);
  const [req, res] = await once(server.httpServer, "request");
  await waitUntil(() => req.complete && listSpooledNames().length > 0);
  function abandon() {
    controller.abort();
    return once(res, "close");
  }
  return { res, response, abandon };
}

test("a running task ends when its client leaves", async () => {
  const blocker = startSpinTask();
  await blocker.started;
  const { res, abandon } = await startRequest("/export/assets.csv");
  const task = await new Promise((resolve) =>
    trackCancellation(res.req, res, () => {
      const state = new Int32Array(new SharedArrayBuffer(4));
      resolve({ state, outcome: taskRunner.runTask(SPIN_TASK, state) });
    }),
  );
  await waitUntil(() => Atomics.load(task.state, 0) === 1);

  await abandon();

  await assert.rejects(task.outcome, /cancelled/);
  blocker.stop();
  await waitUntil(() => listSpooledNames().length === 0);
});

test("a waiting bulk task ends at once when its signal aborts", async (t) => {
  const blocker = startSpinTask();
  t.after(blocker.stop);
  await blocker.started;
  const controller = new AbortController();
  const options = { isBulk: true, signal: controller.signal };
  const outcome = taskRunner.runTask(SPIN_TASK, null, options);

  controller.abort();

  await assert.rejects(outcome, { name: "AbortError" });
});

test("an import that waits for a worker holds back no write", async () => {
  const blocker = startSpinTask();
  await blocker.started;
  const { response } = await startRequest("/imports", {
    method: "POST",
    body: buildEquipmentForm("KEPT"),
  });

  await createWorkOrder(admin);

  blocker.stop();
  assert.equal((await (await response).json()).created, 1);
  await waitUntil(() => listSpooledNames().length === 0);
});

test("an import whose client leaves before it writes stores nothing", async () => {
  const blocker = startSpinTask();
  await blocker.started;
  const { res, abandon } = await startRequest("/imports", {
    method: "POST",
    body: buildEquipmentForm("ABANDONED"),
  });
  await waitUntil(() => res.req.files?.[0]?.size);

  await abandon();
  blocker.stop();

  assert.doesNotMatch(
    String(await admin.get("/export/equipment.csv")),
    /ABANDONED/,
  );
});

test("the full export begins to answer before its snapshot is written", async () => {
  const spinTask = startSpinTask();
  await spinTask.started;

  const response = await fetch(`${server.url}/export`, {
    headers: { authorization: `Bearer ${admin.token}` },
    signal: AbortSignal.timeout(20_000),
  }).finally(spinTask.stop);

  assert.match(await response.text(), /audit-log\.csv/);
});
