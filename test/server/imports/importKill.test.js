import assert from "node:assert/strict";
import { test } from "node:test";

import times from "lodash/times.js";

import { createAdmin } from "../../support/factories.js";
import { importFile } from "../../support/imports.js";
import { startServerProcess } from "../../support/serverProcess.js";
import { createTemporaryDirectory } from "../../support/temporaryDirectory.js";
import { waitUntil } from "../../support/waitUntil.js";

const ROW_COUNT = 15_000;

test("a server that is killed while it stores an import keeps none of its rows", async (context) => {
  const environment = { DATA_DIR: createTemporaryDirectory() };
  const server = await startServerProcess({ environment });
  context.after(() => server.stop());
  const admin = await createAdmin(server);
  const lines = times(ROW_COUNT, (index) => `P-${index},41.7,-74`);
  const failure = assert.rejects(
    importFile(admin, "assets", ["Tag,Lat,Lng", ...lines]),
  );

  await waitUntil(
    async () => (await admin.get("/imports/progress")).processedCount > 0,
    "the first rows to be written",
  );
  await server.stop("SIGKILL");
  await failure;

  const restartedServer = await startServerProcess({ environment });
  context.after(() => restartedServer.stop());
  const { items } = await restartedServer
    .createClient(admin.token)
    .get("/assets");
  assert.deepEqual(items, []);
});
