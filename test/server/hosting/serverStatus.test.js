import assert from "node:assert/strict";
import fs from "node:fs/promises";
import path from "node:path";
import { after, test } from "node:test";

import pino from "pino";

import { createAdmin } from "../../support/factories.js";
import { startMailCatcher } from "../../support/mailCatcher.js";
import { createTemporaryDirectory } from "../../support/temporaryDirectory.js";
import { startTestServer } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";

const GIGABYTE = 1024 ** 3;

const filePath = path.join(createTemporaryDirectory(), "not-a-directory");
await fs.writeFile(filePath, "");
const stoppedMailServer = await startMailCatcher();
const server = await startTestServer({
  log: pino({ level: "silent" }),
  environment: {
    BACKUP_DIR: filePath,
    BACKUP_TIME: "02:30",
    SMTP_URL: stoppedMailServer.url,
  },
});
await stoppedMailServer.close();
after(server.stop);
const admin = await createAdmin(server);

const getStatus = () => admin.get("/server-status");

test("a backup that cannot be written is reported", async () => {
  const { since } = await waitUntil(
    async () => (await getStatus()).failingBackup,
  );

  assert.ok(since <= new Date().toISOString());
});

test("mail is reported once it cannot be delivered", async () => {
  assert.equal((await getStatus()).failingMail, null);

  await server.createClient().post("/auth/forgot", { email: admin.email });

  const { count } = await waitUntil(
    async () => (await getStatus()).failingMail,
  );
  assert.equal(count, 1);
});

for (const [freeGigabytes, totalGigabytes, expected] of [
  [1, 40, { freeBytes: GIGABYTE }],
  [5, 40, null],
  [50, 4000, null],
]) {
  test(`a disk with ${freeGigabytes} of ${totalGigabytes} GB free is ${expected ? "" : "not "}reported`, async (t) => {
    t.mock.method(fs, "statfs", async () => ({
      bsize: GIGABYTE,
      bavail: freeGigabytes,
      blocks: totalGigabytes,
    }));

    assert.deepEqual((await getStatus()).lowDataDisk, expected);
  });
}
