import assert from "node:assert/strict";
import { after, test } from "node:test";

import times from "lodash/times.js";
import sharp from "sharp";

import {
  buildUploadForm,
  createImage,
  createTown,
  createWorkOrder,
  logWork,
  uploadPhoto,
} from "../../support/factories.js";
import { acquireSharedServer } from "../../support/sharedServer.js";

const server = await acquireSharedServer();
after(server.release);
const { admin, worker, colleague } = await createTown(server);

async function uploadImage(client, image, fields) {
  return (
    await client.post(
      "/media",
      buildUploadForm(await image.jpeg().toBuffer(), fields),
    )
  ).key;
}

async function readMetadata(key, query) {
  return sharp(await worker.get(`/media/${key}`, query)).metadata();
}

async function createEntry(fields) {
  return logWork(
    worker,
    await createWorkOrder(admin, { assignees: [worker] }),
    fields,
  );
}

async function getReadStatuses(key) {
  const responses = await Promise.all(
    [worker, admin, colleague].map((client) =>
      client.request("GET", `/media/${key}`),
    ),
  );
  return responses.map(({ status }) => status);
}

test("a photo is stored upright and without its metadata", async () => {
  const key = await uploadImage(
    worker,
    createImage()
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: "Ana" } }),
  );
  const { width, height, exif } = await readMetadata(key);
  assert.deepEqual(
    { width, height, exif },
    { width: 300, height: 400, exif: undefined },
  );
});

test("a large photo is reduced to 1600 pixels, and its thumbnail to 320", async () => {
  const key = await uploadImage(
    worker,
    createImage({ width: 3200, height: 800 }),
  );
  assert.deepEqual(
    [
      (await readMetadata(key)).width,
      (await readMetadata(key, { size: "thumb" })).width,
    ],
    [1600, 320],
  );
});

test("a file that is not a photo is refused", async () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  await assert.rejects(worker.post("/media", buildUploadForm(svg)), {
    status: 400,
    code: "invalid",
  });
});

test("uploading under an existing id does not replace the photo", async () => {
  const id = await uploadPhoto(worker);
  await uploadImage(worker, createImage({ width: 10 }), { id });
  await assert.rejects(
    uploadImage(colleague, createImage({ width: 10 }), { id }),
    { code: "taken" },
  );
  assert.equal((await readMetadata(id)).width, 400);
});

test("an unattached photo is served only to its uploader", async () => {
  assert.deepEqual(
    await getReadStatuses(await uploadPhoto(worker)),
    [200, 404, 404],
  );
});

test("an attached photo is served to those who may read its order", async () => {
  const key = await uploadPhoto(worker);
  await createEntry({ photoKeys: [key] });
  assert.deepEqual(await getReadStatuses(key), [200, 200, 404]);
});

test("someone else's upload cannot be attached", async () => {
  await assert.rejects(
    createEntry({ photoKeys: [await uploadPhoto(colleague)] }),
    { status: 404 },
  );
});

test("the author can add photos after being taken off the order", async () => {
  const entry = await createEntry();
  await admin.patch(`/work-orders/${entry.workOrderId}`, { assigneeIds: [] });
  const addPhotoKeys = [await uploadPhoto(worker)];
  assert.deepEqual(
    (await worker.patch(`/log-entries/${entry.id}`, { addPhotoKeys }))
      .photoKeys,
    addPhotoKeys,
  );
});

test("an entry cannot grow past 10 photos", async () => {
  const [extraKey, ...photoKeys] = await Promise.all(
    times(11, () => uploadPhoto(worker)),
  );
  const entry = await createEntry({ photoKeys });
  await assert.rejects(
    worker.patch(`/log-entries/${entry.id}`, { addPhotoKeys: [extraKey] }),
    /at most 10 photos/,
  );
});
