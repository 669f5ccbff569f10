import assert from "node:assert/strict";
import { after, test } from "node:test";
import { setTimeout as delay } from "node:timers/promises";

import { DAY_MS, HOUR_MS } from "@townkeep/domain/timeSpans.js";
import { sweepExpiredRecords } from "@townkeep/server/src/jobs/sweepExpiredRecords.js";
import { hashSecret } from "@townkeep/server/src/utils/secrets.js";

import {
  buildUploadForm,
  createAdmin,
  createImage,
  createIssue,
  createUniqueEmail,
  createWorkOrder,
  logWork,
  TEST_PASSWORD,
  uploadPhoto,
} from "../../support/factories.js";
import { createTestClock } from "../../support/testClock.js";
import { startTestServer } from "../../support/testServer.js";

const clock = createTestClock();
const server = await startTestServer({ clock });
after(server.stop);
const { db, mediaStore } = server.context;
const photo = await createImage().jpeg().toBuffer();
const { email, token } = await createAdmin(server);
let admin = server.createClient(token);

const runSweep = () => sweepExpiredRecords(server.context);
const uploadAgain = (id) =>
  admin.request("POST", "/media", buildUploadForm(photo, { id }));
const getPhotoStatus = async (key) =>
  (await admin.request("GET", `/media/${key}`)).status;
const selectColumn = (sql) => db.prepare(sql).pluck().all();

/** Also signs `admin` in again, because the session may have expired. */
async function advanceDays(dayCount) {
  clock.advance(dayCount * DAY_MS);
  const session = await admin.post("/auth/login", {
    email,
    password: TEST_PASSWORD,
  });
  admin = server.createClient(session.token);
}

test("an expired code is deleted and a valid one is kept", async () => {
  const invitee = await admin.post("/members", {
    name: "Ana Field",
    email: createUniqueEmail(),
  });
  await admin.post("/invites", { memberId: invitee.id });
  await admin.post("/auth/forgot", { email });
  const invite = await server.mail.takeMail(invitee.email);
  await server.mail.takeMail(email);
  clock.advance(2 * HOUR_MS);

  await runSweep();

  assert.deepEqual(selectColumn("SELECT code_hash FROM one_time_codes"), [
    hashSecret(invite.code),
  ]);
});

test("a session is deleted after 30 days without use", async () => {
  await advanceDays(2);
  clock.advance(29 * DAY_MS);

  await runSweep();

  assert.deepEqual(selectColumn("SELECT token_hash FROM sessions"), [
    hashSecret(admin.token),
  ]);
});

test("an unattached upload is kept for 90 days", async () => {
  const key = await uploadPhoto(admin);
  await advanceDays(89);

  await runSweep();

  assert.equal(await getPhotoStatus(key), 200);
});

test("an unattached upload is deleted with its files after 90 days", async () => {
  const key = await uploadPhoto(admin);
  await advanceDays(91);

  await runSweep();

  assert.equal(await getPhotoStatus(key), 404);
  for (const size of ["full", "thumb"])
    await assert.rejects(mediaStore.readPhoto(key, size), { code: "ENOENT" });
});

test("attached photos are kept, also after a replayed upload", async () => {
  const [entryKey, issueKey] = [
    await uploadPhoto(admin),
    await uploadPhoto(admin),
  ];
  await logWork(admin, await createWorkOrder(admin), { photoKeys: [entryKey] });
  await createIssue(admin, { photoKeys: [issueKey] });
  await uploadAgain(entryKey);
  await advanceDays(365);

  await runSweep();

  assert.equal(await getPhotoStatus(entryKey), 200);
  assert.equal(await getPhotoStatus(issueKey), 200);
});

test("a sweep between an outbox's repeated upload and its attachment keeps the photo", async () => {
  const key = await uploadPhoto(admin);
  await advanceDays(91);
  await uploadAgain(key);

  await runSweep();

  assert.equal(await getPhotoStatus(key), 200);
});

test("an outbox can upload and attach a swept photo under the same id", async () => {
  const issue = await createIssue(admin);
  const key = await uploadPhoto(admin);
  await advanceDays(91);
  await runSweep();

  await uploadAgain(key);
  await admin.patch(`/issues/${issue.id}`, { addPhotoKeys: [key] });

  assert.equal(await getPhotoStatus(key), 200);
});

test("an upload that arrives while its id is being swept keeps its files", async (t) => {
  const key = await uploadPhoto(admin);
  await advanceDays(91);
  const { deletePhoto } = mediaStore;
  let upload;
  t.mock.method(mediaStore, "deletePhoto", async (sweptKey) => {
    if (sweptKey === key) {
      upload = uploadAgain(key);
      // Without the lock the upload would finish here, and then lose its files.
      await Promise.race([upload, delay(300)]);
    }
    return deletePhoto(sweptKey);
  });

  await runSweep();

  assert.equal((await upload).status, 201);
  assert.equal(await getPhotoStatus(key), 200);
});
