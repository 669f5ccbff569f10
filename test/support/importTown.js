import { after, before, test } from "node:test";

import { createAdmin } from "./factories.js";
import { buildImportForm, importFile } from "./imports.js";
import { acquireSharedServer } from "./sharedServer.js";
import { startTestServer } from "./testServer.js";

/** Returns a `test` that hands each test a new town. */
export function setUpImportTests({ needsOwnServer = false } = {}) {
  let server;
  before(async () => {
    server = await (needsOwnServer ? startTestServer() : acquireSharedServer());
  });
  after(() => (needsOwnServer ? server.stop() : server.release()));

  return (title, run) =>
    test(title, async () => {
      const admin = await createAdmin(server, { timeZone: "America/New_York" });
      await run({
        server,
        admin,
        runImport: (kind, content, options) =>
          importFile(admin, kind, content, options),
        runPreview: (kind, content, options) =>
          admin.post(
            "/imports/preview",
            buildImportForm(content, { kind, ...options }),
          ),
        undoImport: ({ importId }) => admin.post(`/imports/${importId}/undo`),
        listRecords: async (path) => (await admin.get(path)).items,
      });
    });
}
