import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";

import sharp from "sharp";

import {
  buildUploadForm,
  createImage,
  createTown,
  createWorkOrder,
  logWork,
  uploadPhoto,
} from "../support/factories.js";
import { startTestServer } from "../support/testServer.js";

const server = await startTestServer();
after(server.stop);
const { admin, worker, colleague } = await createTown(server);
const jpeg = await createImage().jpeg().toBuffer();

const postPhoto = (client, buffer, fields) =>
  client.request("POST", "/media", buildUploadForm(buffer, fields));

async function getStoredMetadata(client, key, size = "full") {
  return sharp(await client.get(`/media/${key}`, { size })).metadata();
}

async function uploadImage(image) {
  return (await postPhoto(worker, await image.toBuffer())).body.key;
}

test("a large photo is reduced to 1600 px, and its thumbnail to 320", async () => {
  const key = await uploadImage(
    createImage({ width: 2000, height: 1000 }).jpeg(),
  );

  assert.equal((await getStoredMetadata(worker, key)).width, 1600);
  assert.equal((await getStoredMetadata(worker, key, "thumb")).width, 320);
});

test("a stored photo has no EXIF", async () => {
  const key = await uploadImage(
    createImage()
      .withExif({ IFD3: { GPSLatitudeRef: "N" } })
      .jpeg(),
  );

  assert.equal((await getStoredMetadata(worker, key)).exif, undefined);
});

test("a photo is rotated by its EXIF orientation", async () => {
  const key = await uploadImage(
    createImage().withMetadata({ orientation: 6 }).jpeg(),
  );

  const { width, height } = await getStoredMetadata(worker, key);
  assert.deepEqual([width, height], [300, 400]);
});

for (const [description, buffer] of [
  ["an empty file", Buffer.alloc(0)],
  ["a truncated JPEG", jpeg.subarray(0, jpeg.length / 2)],
  [
    "an SVG",
    Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ),
  ],
  ["a WebP", await createImage().webp().toBuffer()],
]) {
  test(`${description} is rejected`, async () => {
    const { status, body } = await postPhoto(worker, buffer);

    assert.equal(status, 400);
    assert.match(body.fields.file, /not a readable JPEG or PNG/);
  });
}

test("a replayed upload answers 200 and keeps the first photo", async () => {
  const id = await uploadPhoto(worker);
  const otherPhoto = await createImage({ width: 50 }).jpeg().toBuffer();

  const { status } = await postPhoto(worker, otherPhoto, { id });

  assert.equal(status, 200);
  assert.equal((await getStoredMetadata(worker, id)).width, 400);
});

test("of two members who upload under one id at once, the rejected one replaces nothing", async () => {
  const id = randomUUID();
  const uploads = await Promise.all(
    [
      { client: worker, width: 100 },
      { client: colleague, width: 1500 },
    ].map(async ({ client, width }) => {
      const photo = await createImage({ width }).jpeg().toBuffer();
      return { client, width, ...(await postPhoto(client, photo, { id })) };
    }),
  );

  assert.deepEqual(uploads.map(({ status }) => status).sort(), [201, 409]);
  const { client, width } = uploads.find(({ status }) => status === 201);
  assert.equal((await getStoredMetadata(client, id)).width, width);
});

test("an unattached upload is visible to its uploader only", async () => {
  const key = await uploadPhoto(worker);

  await assert.rejects(admin.get(`/media/${key}`), { status: 404 });
});

test("a photo on an entry is visible to the order's other assignees", async () => {
  const key = await uploadPhoto(worker);
  const workOrder = await createWorkOrder(admin, {
    assignees: [worker, colleague],
  });
  await logWork(worker, workOrder, { photoKeys: [key] });

  assert.equal((await getStoredMetadata(colleague, key)).width, 400);
});
