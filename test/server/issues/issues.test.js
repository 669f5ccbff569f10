import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, describe, test } from "node:test";

import {
  createAdmin,
  createIssue,
  createTown,
  uploadPhoto,
} from "../../support/factories.js";
import { acquireSharedServer } from "../../support/sharedServer.js";

const server = await acquireSharedServer();
after(server.release);
const { supervisor, worker, colleague } = await createTown(server);

describe("creating a report", () => {
  test("keeps its category as sent", async () => {
    const { state, category } = await createIssue(supervisor, {
      category: "Request for Pothole Repair",
    });
    assert.deepEqual([state, category], ["new", "Request for Pothole Repair"]);
  });

  test("accepts an address without a position", async () => {
    const { address, lat } = await createIssue(supervisor, {
      lat: null,
      lng: null,
      address: "Mill Road",
    });
    assert.deepEqual([address, lat], ["Mill Road", null]);
  });

  const INVALID_INPUTS = [
    ["no location", { lat: null, lng: null }, "address"],
    ["half a position", { lng: null }, "lat"],
    ["blank text", { text: " " }, "text"],
    ["text over 10,000 characters", { text: "x".repeat(10_001) }, "text"],
    [
      "a photo link that is not http(s)",
      { photoUrls: ["javascript:void(0)"] },
      "photoUrls.0",
    ],
  ];
  for (const [description, fields, expectedField] of INVALID_INPUTS) {
    test(`refuses ${description}`, async () => {
      await assert.rejects(
        createIssue(supervisor, fields),
        (error) => expectedField in error.fields,
      );
    });
  }

  test("caps a future submission time at now", async () => {
    const { submittedAt, updatedAt } = await createIssue(supervisor, {
      submittedAt: "2199-01-01T00:00:00Z",
    });
    assert.ok(submittedAt <= updatedAt);
  });

  test("changes nothing when it is replayed", async () => {
    const id = randomUUID();
    const original = await createIssue(worker, { id });
    assert.deepEqual(
      await createIssue(worker, { id, text: "Changed" }),
      original,
    );
  });
});

describe("adding photos", () => {
  const addPhotos = (client, issue, addPhotoKeys) =>
    client.patch(`/issues/${issue.id}`, { addPhotoKeys });

  test("is open to the report's author after triage, and may be repeated", async () => {
    const issue = await createIssue(worker);
    await supervisor.post(`/issues/${issue.id}/convert`);
    const keys = [await uploadPhoto(worker)];
    await addPhotos(worker, issue, keys);
    assert.deepEqual((await addPhotos(worker, issue, keys)).photoKeys, keys);
  });

  test("is closed to another field worker", async () => {
    const issue = await createIssue(worker);
    await assert.rejects(
      addPhotos(colleague, issue, [await uploadPhoto(colleague)]),
      { code: "forbidden" },
    );
  });

  test("refuses someone else's upload", async () => {
    const issue = await createIssue(worker);
    await assert.rejects(
      addPhotos(worker, issue, [await uploadPhoto(colleague)]),
      { code: "not_found" },
    );
  });
});

describe("the inbox", () => {
  let admin, oldest, rejected, newest;
  const listIds = async (query) =>
    (await admin.get("/issues", query)).items.map(({ id }) => id);

  before(async () => {
    admin = await createAdmin(server);
    newest = await createIssue(admin, {
      submittedAt: "2026-01-03T12:00:00Z",
      address: "Café Row",
    });
    oldest = await createIssue(admin, { submittedAt: "2026-01-01T12:00:00Z" });
    rejected = await createIssue(admin, {
      submittedAt: "2026-01-02T12:00:00Z",
    });
    await admin.post(`/issues/${rejected.id}/reject`, { reason: "Private" });
  });

  test("lists the newest submission first", async () => {
    assert.deepEqual(await listIds(), [newest.id, rejected.id, oldest.id]);
  });

  test("filters by state", async () => {
    assert.deepEqual(await listIds({ state: "rejected" }), [rejected.id]);
  });

  test("finds word beginnings without case or accents", async () => {
    assert.deepEqual(await listIds({ q: "CAFE poth" }), [newest.id]);
  });

  test("continues from a cursor", async () => {
    const { nextCursor } = await admin.get("/issues", { limit: 2 });
    assert.deepEqual(await listIds({ cursor: nextCursor }), [oldest.id]);
  });

  test("clusters its map under the same filters", async () => {
    const { items } = await admin.get("/issues/map", {
      bbox: "-73,42,-72,43",
      state: "new",
    });
    assert.deepEqual(
      items.map(({ count }) => count),
      [2],
    );
  });

  test("is closed to field workers", async () => {
    const { id } = await createIssue(supervisor);
    for (const path of ["/issues", `/issues/${id}`, "/issues/map"])
      await assert.rejects(worker.get(path), { code: "forbidden" });
  });

  test("is hidden from another organization", async () => {
    await assert.rejects(supervisor.get(`/issues/${newest.id}`), {
      code: "not_found",
    });
  });
});
