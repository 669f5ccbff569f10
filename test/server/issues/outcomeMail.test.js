import assert from "node:assert/strict";
import { after, test } from "node:test";

import { MINUTE_MS } from "@townkeep/domain/timeSpans.js";
import { findNextDueMail } from "@townkeep/server/src/queries/mailQueue.js";

import {
  changeStatus,
  createAdmin,
  createIssue,
  createWorkOrder,
  logWork,
} from "../../support/factories.js";
import { createPairedApp } from "../../support/open311Client.js";
import { createTestClock } from "../../support/testClock.js";
import { startTestServer } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";

const REPORTER_EMAIL = "helen@mail.example";

const clock = createTestClock();
const server = await startTestServer({ clock });
after(server.stop);
const admin = await createAdmin(server);
await admin.patch(`/organizations/${admin.organization.id}`, {
  notifyReporters: true,
});

/** Advances the clock, waits until no mail is due, and removes every delivered mail from the catcher. */
async function takeAllMail(minuteCount = 10) {
  const { db } = server.context;
  clock.advance(minuteCount * MINUTE_MS);
  await waitUntil(() => !findNextDueMail(db, clock.now()));
  return server.mail.messages.splice(0);
}

const takeRecipients = async () => (await takeAllMail()).map(({ to }) => to);

async function completeWorkOrder(workOrder) {
  await logWork(admin, workOrder, { notes: "Internal entry note" });
  await changeStatus(admin, workOrder, "completed", {
    note: "Internal status note",
  });
}

async function createAndDecideIssue(
  action,
  body,
  reporterContact = REPORTER_EMAIL,
) {
  const { id } = await createIssue(admin, {
    reporterContact,
    address: "12 Main Street",
  });
  return admin.post(`/issues/${id}/${action}`, body);
}

test("completing an order closes its three reports and mails their two addresses once each", async () => {
  const app = await createPairedApp(admin);
  const firstId = await app.submitReport({ email: REPORTER_EMAIL });
  const secondId = await app.submitReport({ email: "jorge@mail.example" });
  const thirdId = await app.submitReport({
    email: "Helen@Mail.example",
    first_name: "Helen",
  });
  const workOrder = await admin.post(`/issues/${firstId}/convert`);
  for (const id of [secondId, thirdId])
    await admin.post(`/issues/${id}/duplicate`, { workOrderId: workOrder.id });
  await completeWorkOrder(workOrder);

  assert.deepEqual(
    (await app.listRequests()).map(({ status }) => status),
    ["closed", "closed", "closed"],
  );
  assert.deepEqual(await takeRecipients(), [
    REPORTER_EMAIL,
    "jorge@mail.example",
  ]);
});

test("a new organization mails nobody", async () => {
  const otherAdmin = await createAdmin(server);
  const { id } = await createIssue(otherAdmin, {
    reporterContact: REPORTER_EMAIL,
  });
  await otherAdmin.post(`/issues/${id}/reject`, { reason: "Private" });
  assert.deepEqual(await takeRecipients(), []);
});

test("the completion mail names the location and nothing internal", async () => {
  await completeWorkOrder(
    await createAndDecideIssue("convert", { title: "Internal title" }),
  );
  const [{ subject, text }] = await takeAllMail();
  assert.equal(subject, "Your report to Testbury Public Works: work completed");
  assert.match(text, /12 Main Street/);
  assert.doesNotMatch(text, /Internal|Ruth|100/);
});

test("the rejection mail gives the reason", async () => {
  await createAndDecideIssue("reject", { reason: "This is a state road." });
  assert.match((await takeAllMail())[0].text, /This is a state road\./);
});

test("completing again after a reopen sends no second mail", async () => {
  const workOrder = await createAndDecideIssue("convert");
  await completeWorkOrder(workOrder);
  await changeStatus(admin, workOrder, "in_progress");
  await changeStatus(admin, workOrder, "completed");
  assert.deepEqual(await takeRecipients(), [REPORTER_EMAIL]);
});

test("rejecting again after an undo sends no second mail", async () => {
  const { id } = await createAndDecideIssue("reject", { reason: "Private" });
  await admin.post(`/issues/${id}/restore`);
  await admin.post(`/issues/${id}/reject`, { reason: "Private" });
  assert.deepEqual(await takeRecipients(), [REPORTER_EMAIL]);
});

test("a duplicate of a completed order is mailed", async () => {
  const workOrder = await createWorkOrder(admin);
  await completeWorkOrder(workOrder);
  await createAndDecideIssue("duplicate", { workOrderId: workOrder.id });
  assert.deepEqual(await takeRecipients(), [REPORTER_EMAIL]);
});

test("outcome mail waits ten minutes", async () => {
  await createAndDecideIssue("reject", { reason: "Private" });
  assert.equal((await takeAllMail(9)).length, 0);
  assert.equal((await takeAllMail(1)).length, 1);
});

test("undoing a rejection recalls its mail", async () => {
  const { id } = await createAndDecideIssue("reject", { reason: "Private" });
  await admin.post(`/issues/${id}/restore`);
  assert.deepEqual(await takeRecipients(), []);
});

test("reopening an order recalls its mail", async () => {
  const workOrder = await createAndDecideIssue("convert");
  await completeWorkOrder(workOrder);
  await changeStatus(admin, workOrder, "in_progress");
  assert.deepEqual(await takeRecipients(), []);
});

test("a waiting mail goes to the corrected address", async () => {
  const reporterContact = "helen.park@mail.example";
  const { id } = await createAndDecideIssue("reject", { reason: "Private" });
  await admin.patch(`/issues/${id}`, { reporterContact });
  assert.deepEqual(await takeRecipients(), [reporterContact]);
});

test("a malformed address is mailed once it is corrected", async () => {
  const workOrder = await createAndDecideIssue("convert", {}, "helen@mail");
  await completeWorkOrder(workOrder);
  await takeAllMail();
  await admin.patch(`/issues/${workOrder.sourceIssueId}`, {
    reporterContact: REPORTER_EMAIL,
  });
  assert.deepEqual(await takeRecipients(), [REPORTER_EMAIL]);
});

test("an unknown mailbox is mailed once it is corrected", async () => {
  const { id } = await createAndDecideIssue(
    "reject",
    { reason: "Private" },
    "hlen@mail.example",
  );
  server.mail.rejectionCode = 550;
  await takeAllMail();
  server.mail.rejectionCode = null;
  await admin.patch(`/issues/${id}`, { reporterContact: REPORTER_EMAIL });
  assert.deepEqual(await takeRecipients(), [REPORTER_EMAIL]);
});

test("correcting the address of unfinished work sends nothing", async () => {
  const { sourceIssueId } = await createAndDecideIssue(
    "convert",
    {},
    "helen@mail",
  );
  await admin.patch(`/issues/${sourceIssueId}`, {
    reporterContact: REPORTER_EMAIL,
  });
  assert.deepEqual(await takeRecipients(), []);
});

test("a correction after delivery sends nothing", async () => {
  const { id } = await createAndDecideIssue("reject", { reason: "Private" });
  await takeAllMail();
  await admin.patch(`/issues/${id}`, { reporterContact: "park@mail.example" });
  assert.deepEqual(await takeRecipients(), []);
});

test("an outcome that was delivered is not mailed again", async () => {
  const { id } = await createAndDecideIssue("reject", { reason: "Private" });
  await takeAllMail();
  await admin.post(`/issues/${id}/restore`);
  await admin.post(`/issues/${id}/reject`, { reason: "Private" });
  assert.deepEqual(await takeRecipients(), []);
});

test("unlinking one of a person's two reports still mails them about the other", async () => {
  const workOrder = await createWorkOrder(admin);
  await completeWorkOrder(workOrder);
  const decision = { workOrderId: workOrder.id };
  const { id } = await createAndDecideIssue("duplicate", decision);
  await createAndDecideIssue("duplicate", decision);
  await admin.post(`/issues/${id}/restore`);
  assert.deepEqual(await takeRecipients(), [REPORTER_EMAIL]);
});

test("starting or cancelling an order sends nothing", async () => {
  const workOrder = await createAndDecideIssue("convert");
  await changeStatus(admin, workOrder, "in_progress");
  await changeStatus(admin, workOrder, "cancelled");
  assert.deepEqual(await takeRecipients(), []);
});

const RECIPIENTS_BY_CONTACT = {
  "Helen Park <helen@mail.example>": [REPORTER_EMAIL],
  "Call 413-555-0188 or write to helen@mail.example.": [REPORTER_EMAIL],
  "Helen Park, 413-555-0188": [],
};
for (const [contact, expected] of Object.entries(RECIPIENTS_BY_CONTACT)) {
  test(`the contact "${contact}" gets ${expected.length} mail`, async () => {
    await createAndDecideIssue("reject", { reason: "Private" }, contact);
    assert.deepEqual(await takeRecipients(), expected);
  });
}
