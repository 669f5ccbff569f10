import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";

import pino from "pino";
import sharp from "sharp";

import {
  buildUploadForm,
  createImage,
  createTown,
} from "../../support/factories.js";
import { startTestServer } from "../../support/testServer.js";

const server = await startTestServer({ log: pino({ level: "silent" }) });
after(server.stop);
const { worker, colleague } = await createTown(server);
const jpeg = await createImage().jpeg().toBuffer();

const postPhoto = (client, buffer, fields) =>
  client.request("POST", "/media", buildUploadForm(buffer, fields));

async function getStoredMetadata(client, key) {
  return sharp(await client.get(`/media/${key}`)).metadata();
}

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

async function uploadAndLosePhoto() {
  const id = randomUUID();
  await postPhoto(worker, jpeg, { id });
  await server.context.mediaStore.deletePhoto(id);
  return id;
}

test("a photo whose file is missing answers 404", async () => {
  const id = await uploadAndLosePhoto();

  await assert.rejects(worker.get(`/media/${id}`), { status: 404 });
});

test("uploading a missing photo again restores it", async () => {
  const id = await uploadAndLosePhoto();

  await postPhoto(worker, jpeg, { id });

  assert.equal((await getStoredMetadata(worker, id)).width, 400);
});

test("another member cannot replace a missing photo", async () => {
  const id = await uploadAndLosePhoto();

  await postPhoto(colleague, jpeg, { id });

  await assert.rejects(worker.get(`/media/${id}`), { status: 404 });
});
