import assert from "node:assert/strict";
import { cpSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";

import { DATABASE_FILE_NAME } from "@townkeep/server/src/dataDirectory.js";
import { openDatabase } from "@townkeep/server/src/db/openDatabase.js";

import { SAMPLE_PASSWORD } from "../../../dev/seed/logins.js";
import { runServerScript } from "../../support/serverProcess.js";
import { signIn } from "../../support/signIn.js";
import { createTemporaryDirectory } from "../../support/temporaryDirectory.js";
import { startTestServer } from "../../support/testServer.js";

const FIXTURES_DIRECTORY = path.join(
  import.meta.dirname,
  "../../upgrade/fixtures",
);

for (const fixtureName of readdirSync(FIXTURES_DIRECTORY)) {
  test(`a backup of a ${fixtureName} town restores over its later data, before any upgrade`, async (t) => {
    const dataDirectory = createTemporaryDirectory();
    const environment = { DATA_DIR: dataDirectory };
    const databasePath = path.join(dataDirectory, DATABASE_FILE_NAME);
    const readCompressedFile = (name) =>
      gunzipSync(readFileSync(path.join(dataDirectory, name)));
    cpSync(path.join(FIXTURES_DIRECTORY, fixtureName), dataDirectory, {
      recursive: true,
    });
    writeFileSync(databasePath, readCompressedFile("database.sqlite.gz"));
    const { stdout } = await runServerScript("commands/backup.js", {
      environment,
    });
    const [, backupDirectory] = stdout.match(/^Backup written to (.+)/);
    openDatabase(databasePath)
      .exec("UPDATE organizations SET next_invoice_no = 9000")
      .close();

    await runServerScript("commands/restore.js", {
      environment,
      args: [backupDirectory, "--replace"],
    });

    const server = await startTestServer({ environment });
    t.after(server.stop);
    const { town } = JSON.parse(readCompressedFile("answers.json.gz"));
    const admin = await signIn(
      server,
      { email: town.adminEmail },
      SAMPLE_PASSWORD,
    );
    const { restores, nextInvoiceNo } = (await admin.get("/me")).organization;
    assert.deepEqual([restores.length, nextInvoiceNo], [1, 9000]);
  });
}
