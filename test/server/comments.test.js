import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, describe, test } from "node:test";

import { addMilliseconds, MINUTE_MS } from "@townkeep/domain/timeSpans.js";
import map from "lodash/map.js";

import {
  listComments,
  listNotices,
  postComment,
  uploadPdf,
} from "../support/commentFactories.js";
import {
  createAsset,
  createIssue,
  createStaffClient,
  createTown,
  createWorkOrder,
  getWorkOrder,
  logWork,
  uploadPhoto,
} from "../support/factories.js";
import {
  createCompletedOrder,
  createInvoice,
} from "../support/financeFactories.js";
import { createTestClock } from "../support/testClock.js";
import { startTestServer } from "../support/testServer.js";

const clock = createTestClock();
const server = await startTestServer({ clock });
after(server.stop);
const { admin, supervisor, worker, colleague } = await createTown(server);
const CLIENTS = { admin, supervisor, worker, colleague };

async function createOrderThread(creator = supervisor, assignees = [worker]) {
  return { workOrderId: (await createWorkOrder(creator, { assignees })).id };
}

const getOrder = (client, thread) =>
  getWorkOrder(client, { id: thread.workOrderId });

const unassignAll = ({ workOrderId }) =>
  admin.patch(`/work-orders/${workOrderId}`, { assigneeIds: [] });

async function listNotifiedNames(recordId) {
  const names = [];
  for (const [name, client] of Object.entries(CLIENTS)) {
    const notices = await listNotices(client, { kind: "comment", recordId });
    names.push(...notices.map(() => name));
  }
  return names;
}

const invoice = await createInvoice(admin, [await createCompletedOrder(admin)]);

describe("a thread", async () => {
  const THREADS = [
    ["a work order", await createOrderThread(), [200, 200, 200, 404]],
    [
      "a report",
      { issueId: (await createIssue(worker)).id },
      [200, 200, 403, 403],
    ],
    [
      "an asset",
      { assetId: (await createAsset(admin)).id },
      [200, 200, 403, 403],
    ],
    ["an invoice", { invoiceId: invoice.id }, [200, 403, 403, 403]],
  ];
  for (const [description, thread, readStatuses] of THREADS) {
    const listStatuses = (...request) =>
      Promise.all(
        map(
          CLIENTS,
          async (client) => (await client.request(...request)).status,
        ),
      );

    test(`of ${description} is read by those who may read the record`, async () => {
      const path = `/comments?${new URLSearchParams(thread)}`;
      assert.deepEqual(await listStatuses("GET", path), readStatuses);
    });

    test(`of ${description} is written by the same members`, async () => {
      assert.deepEqual(
        await listStatuses("POST", "/comments", { ...thread, text: "Hello" }),
        readStatuses.map((status) => (status === 200 ? 201 : status)),
      );
    });

    test(`of ${description} gives its PDFs to the same members`, async () => {
      const key = await uploadPdf(admin);
      await postComment(admin, { ...thread, mediaKeys: [key] });
      assert.deepEqual(
        await listStatuses("GET", `/media/${key}`),
        readStatuses.map((status) => (status === 200 ? 200 : 404)),
      );
    });
  }

  test("is paged in the order of writing", async () => {
    const thread = await createOrderThread();
    await postComment(supervisor, { ...thread, text: "second" });
    const savedAt = addMilliseconds(clock.now(), -MINUTE_MS);
    await postComment(worker, { ...thread, text: "first", savedAt });

    const page = await worker.get("/comments", { ...thread, limit: 1 });
    const rest = await listComments(worker, {
      ...thread,
      cursor: page.nextCursor,
    });
    assert.deepEqual(map([...page.items, ...rest], "text"), [
      "first",
      "second",
    ]);
  });

  test("stays open after invoicing", async () => {
    const thread = { workOrderId: invoice.workOrderIds[0] };
    const comment = await postComment(supervisor, thread);
    assert.deepEqual((await getOrder(admin, thread)).comments, [comment]);
  });

  test("moves its order's updatedAt, so that offline copies are refreshed", async () => {
    const thread = await createOrderThread();
    const before = await getOrder(worker, thread);
    clock.advance(MINUTE_MS);
    await postComment(supervisor, thread);
    assert.ok((await getOrder(worker, thread)).updatedAt > before.updatedAt);
  });
});

describe("a comment", () => {
  test("names exactly one record", async () => {
    const thread = { ...(await createOrderThread()), invoiceId: invoice.id };
    await assert.rejects(postComment(admin, thread), { status: 400 });
    await assert.rejects(postComment(admin, {}), { status: 400 });
  });

  test("without text or uploads is refused", async () => {
    const fields = { ...(await createOrderThread()), text: " " };
    await assert.rejects(postComment(worker, fields), { status: 400 });
  });

  test("may hold only uploads, and lists photos and PDFs apart", async () => {
    const mediaKeys = [await uploadPhoto(worker), await uploadPdf(worker)];
    const { photoKeys, files } = await postComment(worker, {
      ...(await createOrderThread()),
      text: "",
      mediaKeys,
    });
    assert.deepEqual(photoKeys, [mediaKeys[0]]);
    assert.deepEqual(files, [
      { key: mediaKeys[1], name: "permit.pdf", size: 20 },
    ]);
  });

  test("cannot take another member's upload", async () => {
    const fields = {
      ...(await createOrderThread()),
      mediaKeys: [await uploadPdf(admin)],
    };
    await assert.rejects(postComment(worker, fields), { status: 404 });
  });

  test("that is sent twice is stored and announced once", async () => {
    const thread = await createOrderThread();
    const fields = { ...thread, id: randomUUID() };
    await postComment(worker, fields);
    await postComment(worker, fields);
    assert.equal((await listComments(admin, thread)).length, 1);
    assert.deepEqual(await listNotifiedNames(thread.workOrderId), [
      "supervisor",
    ]);
  });

  test("is corrected and deleted by its author, with audit entries", async () => {
    const thread = await createOrderThread();
    const path = `/comments/${(await postComment(worker, thread)).id}`;
    await worker.patch(path, { text: "Which key?" });
    await worker.delete(path);
    await worker.delete(path);

    const { comments, audit } = await getOrder(admin, thread);
    assert.deepEqual(comments, []);
    assert.deepEqual(
      audit
        .filter(({ recordType }) => recordType === "comment")
        .map(({ action, before }) => [action, before.text]),
      [
        ["update", "Which gate?"],
        ["delete", "Which key?"],
      ],
    );
  });

  test("cannot be emptied by a correction", async () => {
    const { id } = await postComment(worker, await createOrderThread());
    await assert.rejects(worker.patch(`/comments/${id}`, { text: "" }), {
      status: 400,
    });
  });

  test("cannot be changed by an administrator who did not write it", async () => {
    const { id } = await postComment(worker, await createOrderThread());
    await assert.rejects(admin.patch(`/comments/${id}`, { text: "No" }), {
      status: 403,
    });
    await assert.rejects(admin.delete(`/comments/${id}`), { status: 403 });
  });

  test("written before its author was unassigned arrives with its upload", async () => {
    const thread = await createOrderThread();
    const savedAt = clock.now();
    clock.advance(MINUTE_MS);
    await unassignAll(thread);
    const { id } = await postComment(worker, {
      ...thread,
      savedAt,
      text: "",
      mediaFollows: true,
    });
    const addMediaKeys = [await uploadPdf(worker)];
    await worker.patch(`/comments/${id}`, { addMediaKeys });

    assert.deepEqual(map(await listComments(admin, thread), "mediaKeys"), [
      addMediaKeys,
    ]);
  });

  test("written after its author was unassigned is refused", async () => {
    const thread = await createOrderThread();
    await unassignAll(thread);
    await assert.rejects(postComment(worker, thread), { status: 404 });
  });
});

describe("a comment notifies", () => {
  test("the assignees and the creator", async () => {
    const thread = await createOrderThread(supervisor, [worker, colleague]);
    await postComment(worker, thread);
    assert.deepEqual(await listNotifiedNames(thread.workOrderId), [
      "supervisor",
      "colleague",
    ]);
  });

  test("those who wrote before", async () => {
    const thread = await createOrderThread(supervisor, []);
    await postComment(admin, thread);
    await postComment(supervisor, thread);
    assert.deepEqual(await listNotifiedNames(thread.workOrderId), [
      "admin",
      "supervisor",
    ]);
  });

  test("no earlier author who was unassigned since", async () => {
    const thread = await createOrderThread();
    await postComment(worker, thread);
    await unassignAll(thread);
    await postComment(supervisor, thread);
    assert.deepEqual(await listNotifiedNames(thread.workOrderId), [
      "supervisor",
    ]);
  });

  test("no field worker who made the report", async () => {
    const { id } = await createIssue(worker);
    await postComment(supervisor, { issueId: id });
    assert.deepEqual(await listNotifiedNames(id), []);
  });

  test("the creator of an asset", async () => {
    const { id } = await createAsset(supervisor);
    await postComment(admin, { assetId: id });
    assert.deepEqual(await listNotifiedNames(id), ["supervisor"]);
  });

  test("the office when the order's creator has left", async () => {
    const creator = await createStaffClient(server, admin, {
      role: "supervisor",
    });
    const thread = await createOrderThread(creator);
    await admin.patch(`/members/${creator.member.id}`, { active: false });
    await postComment(worker, thread);
    assert.deepEqual(await listNotifiedNames(thread.workOrderId), [
      "admin",
      "supervisor",
    ]);
  });
});

describe("a comment's notification", () => {
  async function createAnnouncedComment() {
    const thread = await createOrderThread();
    const { id } = await postComment(supervisor, thread);
    return { thread, path: `/comments/${id}` };
  }

  async function listWorkerNotes({ workOrderId: recordId }) {
    return map(
      await listNotices(worker, { kind: "comment", recordId }),
      "note",
    );
  }

  test("quotes the corrected text", async () => {
    const { thread, path } = await createAnnouncedComment();
    await supervisor.patch(path, { text: "Which key?" });
    assert.deepEqual(await listWorkerNotes(thread), ["Which key?"]);
  });

  test("quotes no correction to someone who was unassigned since", async () => {
    const { thread, path } = await createAnnouncedComment();
    await unassignAll(thread);
    await supervisor.patch(path, { text: "Which key?" });
    assert.deepEqual(await listWorkerNotes(thread), [null]);
  });

  test("is deleted with the comment", async () => {
    const { thread, path } = await createAnnouncedComment();
    await supervisor.delete(path);
    assert.deepEqual(await listWorkerNotes(thread), []);
  });
});

describe("order search", () => {
  const searchOrderIds = async (q, client = admin) =>
    map((await client.get("/work-orders", { q })).items, "id");

  test("follows a comment as it is written, corrected and deleted", async () => {
    const thread = await createOrderThread();
    const { id } = await postComment(worker, { ...thread, text: "Hornets" });
    assert.deepEqual(await searchOrderIds("hornet"), [thread.workOrderId]);
    await worker.patch(`/comments/${id}`, { text: "Wasps" });
    assert.deepEqual(await searchOrderIds("hornet"), []);
    assert.deepEqual(await searchOrderIds("wasp"), [thread.workOrderId]);
    await worker.delete(`/comments/${id}`);
    assert.deepEqual(await searchOrderIds("wasp"), []);
  });

  test("follows a log note as it is written, moved, corrected and deleted", async () => {
    const [source, target] = [
      await createWorkOrder(admin),
      await createWorkOrder(admin),
    ];
    const entry = await logWork(admin, source, { notes: "Beaver dam" });
    const path = `/log-entries/${entry.id}`;
    assert.deepEqual(await searchOrderIds("beaver"), [source.id]);
    await admin.patch(path, { workOrderId: target.id });
    assert.deepEqual(await searchOrderIds("beaver"), [target.id]);
    await admin.patch(path, { notes: "Muskrat" });
    assert.deepEqual(await searchOrderIds("muskrat"), [target.id]);
    await admin.delete(path);
    assert.deepEqual(await searchOrderIds("muskrat"), []);
  });

  test("finds no comment on another worker's order", async () => {
    await postComment(worker, {
      ...(await createOrderThread()),
      text: "Padlock",
    });
    assert.deepEqual(await searchOrderIds("padlock", colleague), []);
  });
});
