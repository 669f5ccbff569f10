import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { readdirSync } from "node:fs";
import { test } from "node:test";

import pino from "pino";
import sharp from "sharp";

import {
  buildSpan,
  buildUploadForm,
  createAdmin,
  createWorkOrder,
  getWorkOrder,
} from "../../support/factories.js";
import { startServerProcess } from "../../support/serverProcess.js";
import { createTemporaryDirectory } from "../../support/temporaryDirectory.js";
import { startTestServer } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";
import { startWriteLoad } from "../../support/writeLoad.js";

/** A server whose database cannot grow, and a log entry that needs it to. */
async function startServerWithFullDatabase(t) {
  const server = await startTestServer({ log: pino({ level: "silent" }) });
  t.after(server.stop);
  const admin = await createAdmin(server);
  const workOrder = await createWorkOrder(admin);
  const { db } = server.context;
  db.pragma(`max_page_count = ${db.pragma("page_count", { simple: true })}`);
  return {
    admin,
    workOrder,
    entry: {
      id: randomUUID(),
      workOrderId: workOrder.id,
      ...buildSpan(),
      notes: "€".repeat(10_000),
    },
    removeSizeLimit: () => db.pragma("max_page_count = 1000000"),
  };
}

/** Noise does not compress, so the stored photo has more than 1 MB. */
function createNoisePhoto() {
  const raw = { width: 1600, height: 1600, channels: 3 };
  return sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
    .jpeg()
    .toBuffer();
}

function listFiles(directory) {
  return readdirSync(directory, {
    recursive: true,
    withFileTypes: true,
  }).filter((entry) => entry.isFile());
}

test("SIGKILL during writes loses no acknowledged entry or photo", async (t) => {
  const environment = { DATA_DIR: createTemporaryDirectory() };
  const killedServer = await startServerProcess({ environment });
  t.after(() => killedServer.stop("SIGKILL"));
  const writer = await createAdmin(killedServer);
  const workOrder = await createWorkOrder(writer);
  const load = startWriteLoad(writer, workOrder);
  await waitUntil(() => load.entries.length >= 20);

  await killedServer.stop("SIGKILL");
  await load.stop();

  const server = await startTestServer({ environment });
  t.after(server.stop);
  const admin = server.createClient(writer.token);
  const { logEntries, costTotal } = await getWorkOrder(admin, workOrder);
  const storedIds = logEntries.map(({ id }) => id);
  assert.deepEqual(
    load.entries.filter(({ id }) => !storedIds.includes(id)),
    [],
  );
  assert.equal(costTotal, logEntries.length * 100);
  for (const { photoKeys } of logEntries) {
    const photo = await admin.get(`/media/${photoKeys[0]}`);
    await assert.doesNotReject(sharp(photo).raw().toBuffer());
  }
  assert.equal(
    server.context.db.pragma("integrity_check", { simple: true }),
    "ok",
  );
});

test("a write to a full database answers 500 and changes nothing", async (t) => {
  const { admin, workOrder, entry } = await startServerWithFullDatabase(t);
  const expectedDetail = await getWorkOrder(admin, workOrder);

  await assert.rejects(admin.post("/log-entries", entry), {
    status: 500,
    code: "server_error",
  });

  assert.deepEqual(await getWorkOrder(admin, workOrder), expectedDetail);
});

test("a write that met a full database is stored once by its retry", async (t) => {
  const { admin, workOrder, entry, removeSizeLimit } =
    await startServerWithFullDatabase(t);
  await assert.rejects(admin.post("/log-entries", entry), { status: 500 });
  removeSizeLimit();

  const { status } = await admin.request("POST", "/log-entries", entry);

  assert.equal(status, 201);
  assert.equal((await getWorkOrder(admin, workOrder)).costTotal, 100);
});

test("a photo that does not fit leaves no file, and is stored by its retry", async (t) => {
  const environment = { DATA_DIR: createTemporaryDirectory() };
  const limitedServer = await startServerProcess({
    environment,
    maxFileBytes: 1280 * 1024,
  });
  t.after(() => limitedServer.stop("SIGKILL"));
  const uploader = await createAdmin(limitedServer);
  const form = buildUploadForm(await createNoisePhoto(), { id: randomUUID() });

  await assert.rejects(uploader.post("/media", form), { status: 500 });
  assert.deepEqual(
    listFiles(environment.DATA_DIR).filter(
      ({ name }) => !name.startsWith("townkeep."),
    ),
    [],
  );

  await limitedServer.stop();
  const server = await startTestServer({ environment });
  t.after(server.stop);
  const admin = server.createClient(uploader.token);
  const { status, body } = await admin.request("POST", "/media", form);
  assert.equal(status, 201);
  const photo = await admin.get(`/media/${body.key}`);
  assert.equal((await sharp(photo).metadata()).width, 1600);
});
