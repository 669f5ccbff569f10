import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, describe, test } from "node:test";

import { MINUTE_MS } from "@townkeep/domain/timeSpans.js";
import pick from "lodash/pick.js";
import times from "lodash/times.js";

import {
  listComments,
  listNotices,
  postComment,
} from "../../support/commentFactories.js";
import {
  changeStatus,
  createImage,
  createTown,
  logWork,
} from "../../support/factories.js";
import { createPairedApp } from "../../support/open311Client.js";
import { createTestClock } from "../../support/testClock.js";
import { startTestServer } from "../../support/testServer.js";

const clock = createTestClock();
const server = await startTestServer({ clock });
after(server.stop);
const { admin, supervisor, worker } = await createTown(server);
const app = await createPairedApp(admin);

/** Posts the fields that FixMyStreet sends. */
function postUpdate(issueId, fields, { client = app, form } = {}) {
  const values = {
    service_request_id: issueId,
    update_id: randomUUID(),
    updated_datetime: "2026-01-12T10:00:00-05:00",
    status: "OPEN",
    description: "Still there",
    first_name: "Helen",
    last_name: "-",
    email: "helen@mail.example",
    ...fields,
  };
  return client.request(
    "servicerequestupdates.xml",
    client.buildForm(values, form),
  );
}

async function createFixedReport() {
  const id = await app.submitReport({ description: "Deep pothole" });
  const workOrder = await admin.post(`/issues/${id}/convert`);
  await logWork(admin, workOrder);
  await changeStatus(admin, workOrder, "completed");
  return { id, workOrder };
}

async function isFlagged(issueId) {
  const { items } = await admin.get("/issues", { notFixed: true });
  return items.some(({ id }) => id === issueId);
}

describe("a resident's comment", () => {
  test("joins the report's thread, and its id is the answer", async () => {
    const issueId = await app.submitReport();
    const photoUrl = "https://photos.example/1.jpg";
    const { body } = await postUpdate(issueId, { media_url: photoUrl });

    const [comment] = await listComments(admin, { issueId });
    const expected = {
      text: "Still there",
      residentName: "Helen",
      residentContact: "helen@mail.example",
      photoUrls: [photoUrl],
      savedAt: "2026-01-12T15:00:00.000Z",
      saysNotFixed: false,
    };
    assert.deepEqual(pick(comment, Object.keys(expected)), expected);
    assert.equal(
      body.split("\n")[1],
      `<service_request_updates><request_update><update_id>${comment.id}</update_id></request_update></service_request_updates>`,
    );
  });

  test("that is retried while its photo is processed is stored once", async () => {
    const issueId = await app.submitReport();
    const photo1 = new File([await createImage().jpeg().toBuffer()], "1.jpeg");
    const [first, second] = await Promise.all(
      times(2, () =>
        postUpdate(
          issueId,
          { update_id: "7", photo1 },
          { form: new FormData() },
        ),
      ),
    );

    const comments = await listComments(admin, { issueId });
    assert.equal(second.body, first.body);
    assert.deepEqual(
      comments.map(({ photoKeys }) => photoKeys.length),
      [1],
    );
  });

  test("with a time that has no offset is dated on arrival", async () => {
    const issueId = await app.submitReport();

    await postUpdate(issueId, { updated_datetime: "2026-01-12T10:00:00" });

    const [{ savedAt, createdAt }] = await listComments(admin, { issueId });
    assert.equal(savedAt.slice(0, 10), createdAt.slice(0, 10));
  });

  test("notifies the office only", async () => {
    const recordId = await app.submitReport();
    await postUpdate(recordId);
    const notices = await Promise.all(
      [admin, supervisor, worker].map((client) =>
        listNotices(client, { kind: "resident_comment", recordId }),
      ),
    );
    assert.deepEqual(
      notices.map(({ length }) => length),
      [1, 1, 0],
    );
  });

  test("and the office's change nothing that the app can read", async () => {
    const issueId = await app.submitReport();
    const readPublicData = () =>
      Promise.all([app.getRequest(issueId), app.listUpdates()]);
    const expected = await readPublicData();
    await postUpdate(issueId, { status: "FIXED" });
    await postComment(admin, { issueId });
    assert.deepEqual(await readPublicData(), expected);
  });

  test("needs the key", async () => {
    const { status } = await postUpdate(await app.submitReport(), {
      api_key: "wrong",
    });
    assert.equal(status, 403);
  });

  test("cannot reach another pairing's report", async () => {
    const client = await createPairedApp(admin, "Other");
    const { status } = await postUpdate(
      await app.submitReport(),
      {},
      { client },
    );
    assert.equal(status, 404);
  });
});

describe("the not-fixed flag", () => {
  for (const [status, expected] of Object.entries({
    OPEN: true,
    REOPEN: true,
    FIXED: false,
    CLOSED: false,
  })) {
    test(`is ${expected} after ${status} on finished work, which stays closed`, async () => {
      const { id } = await createFixedReport();
      await postUpdate(id, { status });
      assert.equal(await isFlagged(id), expected);
      assert.equal((await app.getRequest(id)).status, "closed");
    });
  }

  test("stays cleared when the comment is retried", async () => {
    const { id } = await createFixedReport();
    await postUpdate(id, { update_id: "8" });
    await supervisor.delete(`/issues/${id}/not-fixed`);
    await postUpdate(id, { update_id: "8" });
    assert.equal(await isFlagged(id), false);
  });

  test("is not cleared by someone who missed a newer complaint", async () => {
    const { id } = await createFixedReport();
    await postUpdate(id);
    const { notFixedAt } = await admin.get(`/issues/${id}`);
    clock.advance(MINUTE_MS);
    await postUpdate(id);
    await assert.rejects(
      admin.delete(`/issues/${id}/not-fixed?notFixedAt=${notFixedAt}`),
      { code: "stale" },
    );
  });

  test("is cleared by reopening the order", async () => {
    const { id, workOrder } = await createFixedReport();
    await postUpdate(id);
    await changeStatus(admin, workOrder, "in_progress");
    assert.equal(await isFlagged(id), false);
  });
});

test("500 ids can be polled in one URL", async () => {
  const ids = [...times(499, () => randomUUID()), await app.submitReport()];
  const requests = await app.listRequests({ service_request_id: ids.join() });
  assert.deepEqual(
    requests.map((request) => request.service_request_id),
    ids.slice(-1),
  );
});
