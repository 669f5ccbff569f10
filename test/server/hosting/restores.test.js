import assert from "node:assert/strict";
import { cpSync, writeFileSync } from "node:fs";
import path from "node:path";
import { after, before, describe, test } from "node:test";

import { restoreBackup } from "@townkeep/server/src/backups/restoreBackup.js";
import { findDatabaseId } from "@townkeep/server/src/queries/databaseIdentity.js";

import {
  createIssue,
  createStaffClient,
  createTown,
  createUniqueEmail,
  createWorkOrder,
  TEST_PASSWORD,
} from "../../support/factories.js";
import {
  createCompletedOrder,
  createInvoice,
} from "../../support/financeFactories.js";
import {
  createOpen311Client,
  createPairedApp,
} from "../../support/open311Client.js";
import { runServerScript } from "../../support/serverProcess.js";
import { signIn } from "../../support/signIn.js";
import { createTemporaryDirectory } from "../../support/temporaryDirectory.js";
import { startTestServer } from "../../support/testServer.js";

const NEW_PASSWORD = "a password chosen after the backup";
const environment = { DATA_DIR: createTemporaryDirectory() };

let town,
  successor,
  pairedApp,
  inviteCode,
  databaseId,
  backupDirectory,
  laterBackupDirectory;

async function backUp() {
  const { stdout } = await runServerScript("commands/backup.js", {
    environment,
  });
  return stdout.match(/^Backup written to (.+)/)[1];
}

const invoiceNewOrder = async (admin) =>
  createInvoice(admin, [await createCompletedOrder(admin)]);

function copyCurrentData() {
  const dataDirectory = createTemporaryDirectory();
  cpSync(environment.DATA_DIR, dataDirectory, { recursive: true });
  return dataDirectory;
}

/** Restores each backup in turn over `dataDirectory`, and starts a server there. */
async function startRestoredServer(
  dataDirectory,
  backupDirectories = [backupDirectory],
) {
  for (const directory of backupDirectories) {
    await restoreBackup({
      backupDirectory: directory,
      dataDirectory,
      canReplace: true,
      now: new Date().toISOString(),
    });
  }
  return startTestServer({ environment: { DATA_DIR: dataDirectory } });
}

before(async () => {
  const server = await startTestServer({ environment });
  databaseId = findDatabaseId(server.context.db);
  town = await createTown(server);
  const { admin, supervisor, worker, colleague } = town;
  pairedApp = await createPairedApp(admin);
  const invitee = await admin.post("/members", {
    name: "Ivy Invited",
    email: createUniqueEmail(),
    role: "field",
  });
  await admin.post("/invites", { memberId: invitee.id });
  inviteCode = (await server.mail.takeMail(invitee.email)).code;
  backupDirectory = await backUp();

  await invoiceNewOrder(admin);
  await createIssue(admin);
  await admin.delete(`/pairings/${pairedApp.id}`);
  await admin.patch(`/members/${worker.member.id}`, { active: false });
  await admin.patch(`/members/${supervisor.member.id}`, { role: "field" });
  await colleague.post("/auth/password", {
    currentPassword: TEST_PASSWORD,
    password: NEW_PASSWORD,
  });
  successor = await createStaffClient(server, admin, { role: "admin" });
  await successor.patch(`/members/${admin.member.id}`, { active: false });
  laterBackupDirectory = await backUp();
  await server.stop();
});

describe("a restore over the current data", () => {
  let server, admin;
  before(async () => {
    server = await startRestoredServer(copyCurrentData());
    admin = await signIn(server, successor);
  });
  after(() => server.stop());

  test("ends every session", () =>
    assert.rejects(server.createClient(town.supervisor.token).get("/me"), {
      code: "unauthenticated",
    }));

  test("cancels the invites in the backup", () =>
    assert.rejects(
      server.createClient().post("/invites/preview", { code: inviteCode }),
      { code: "bad_code" },
    ));

  test("does not reuse a report number", async () => {
    assert.equal((await createIssue(admin)).number, 2);
  });

  test("keeps a deactivation", () =>
    assert.rejects(signIn(server, town.worker), { code: "inactive" }));

  test("keeps a demotion", async () => {
    assert.equal((await signIn(server, town.supervisor)).member.role, "field");
  });

  test("keeps a changed password", async () => {
    await assert.rejects(signIn(server, town.colleague), {
      code: "bad_credentials",
    });
    await assert.doesNotReject(signIn(server, town.colleague, NEW_PASSWORD));
  });

  test("keeps a pairing revoked", async () => {
    const endpoint = `${server.url}${new URL(pairedApp.endpoint).pathname}`;

    const { status } = await createOpen311Client({
      ...pairedApp,
      endpoint,
    }).post();

    assert.equal(status, 403);
  });

  test("keeps the successor of the only administrator", async () => {
    await assert.rejects(signIn(server, town.admin), { code: "inactive" });
    assert.equal(admin.member.role, "admin");
  });

  test("continues the work order and invoice numbers", async () => {
    const workOrder = await createCompletedOrder(admin);
    const invoice = await createInvoice(admin, [workOrder]);

    assert.deepEqual([workOrder.number, invoice.number], [2, 2]);
  });

  test("is listed for devices", async () => {
    assert.equal((await admin.get("/me")).organization.restores.length, 1);
  });

  test("inherits the replaced database's backups", () => {
    assert.equal(findDatabaseId(server.context.db), databaseId);
  });
});

describe("a restore into an empty directory", () => {
  let server, admin;
  const confirm = (nextNumbers) =>
    admin.post("/server-status/confirm-restore", nextNumbers);
  before(async () => {
    server = await startRestoredServer(createTemporaryDirectory(), [
      laterBackupDirectory,
    ]);
    admin = await signIn(server, successor);
  });
  after(() => server.stop());

  test("ends every session", () =>
    assert.rejects(server.createClient(successor.token).get("/me"), {
      code: "unauthenticated",
    }));

  test("does not inherit the original database's backups", () => {
    assert.notEqual(findDatabaseId(server.context.db), databaseId);
  });

  test("gives administrators a checklist", async () => {
    const { unconfirmedRestore } = await admin.get("/server-status");

    assert.equal(unconfirmedRestore.nextInvoiceNo, 2);
  });

  test("rejects a confirmation with an invoice number that is in use", () =>
    assert.rejects(confirm({ nextInvoiceNo: 1, nextWorkOrderNo: 2 }), {
      status: 400,
    }));

  test("allows invoices only after the confirmation, from its numbers", async () => {
    await assert.rejects(invoiceNewOrder(admin), {
      code: "restore_unconfirmed",
    });

    await confirm({ nextInvoiceNo: 40, nextWorkOrderNo: 700, nextIssueNo: 90 });

    assert.equal((await createIssue(admin)).number, 90);
    assert.equal((await createWorkOrder(admin)).number, 700);
    assert.equal((await invoiceNewOrder(admin)).number, 40);
  });

  test("keeps the next invoice number above those that the restore removed", async () => {
    await confirm({ nextInvoiceNo: 60, nextWorkOrderNo: 700 });
    const { organization } = await admin.get("/me");

    await assert.rejects(
      admin.patch(`/organizations/${organization.id}`, { nextInvoiceNo: 59 }),
      { status: 400 },
    );
  });
});

test("a restore over a damaged database gives administrators a checklist", async (t) => {
  const dataDirectory = createTemporaryDirectory();
  writeFileSync(path.join(dataDirectory, "townkeep.sqlite"), "damaged");
  const server = await startRestoredServer(dataDirectory);
  t.after(server.stop);

  const admin = await signIn(server, town.admin);

  assert.ok((await admin.get("/server-status")).unconfirmedRestore);
});

test("a restore over older data revives no access from it", async (t) => {
  const server = await startRestoredServer(createTemporaryDirectory(), [
    backupDirectory,
    laterBackupDirectory,
  ]);
  t.after(server.stop);

  await assert.rejects(signIn(server, town.worker), { code: "inactive" });
  await assert.rejects(signIn(server, town.colleague), {
    code: "bad_credentials",
  });
});
