import assert from "node:assert/strict";
import { once } from "node:events";
import { readdirSync } from "node:fs";
import http from "node:http";
import { after, test } from "node:test";

import times from "lodash/times.js";

import {
  buildUploadForm,
  createImage,
  createTown,
} from "../../support/factories.js";
import { createPairedApp } from "../../support/open311Client.js";
import { startTestServer } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";

const FILE_PART =
  '--b\r\nContent-Disposition: form-data; name="media"; filename="a.jpg"\r\n\r\nbytes';
const FORM_END = "\r\n--b--\r\n";

const server = await startTestServer();
after(server.stop);
const { admin, worker } = await createTown(server);
const pairedApp = await createPairedApp(admin);

const waitForSpooledFiles = (count) =>
  waitUntil(() => readdirSync(server.context.spoolDirectory).length === count);

/** A post whose body is still arriving. */
function startPost(url, headers, bodyStart) {
  const request = http.request(url, { method: "POST", headers, agent: false });
  request.write(bodyStart);
  const status = once(request, "response").then(
    ([response]) => response.resume().statusCode,
    (error) => error.code,
  );
  return { request, status };
}

function startOpen311Post(query = "") {
  return startPost(
    `${pairedApp.endpoint}requests.json${query}`,
    { "content-type": "multipart/form-data; boundary=b" },
    FILE_PART,
  );
}

test("a field worker's post to /invoices is refused before its body arrives", async () => {
  const { request, status } = startPost(
    `${server.url}/invoices`,
    {
      authorization: `Bearer ${worker.token}`,
      "content-type": "application/json",
    },
    "[",
  );

  assert.equal(await status, 403);
  request.destroy();
});

test("JSON with too many objects is refused before it is parsed", () =>
  assert.rejects(
    admin.post(
      "/invoices",
      times(200_001, () => ({})),
    ),
    { code: "too_large" },
  ));

test("an upload is spooled to disk, and deleted when it is refused", async () => {
  const { request, status } = startOpen311Post();
  await waitForSpooledFiles(1);

  request.end(FORM_END);

  assert.equal(await status, 403);
  await waitForSpooledFiles(0);
});

test("an abandoned upload leaves no file", async () => {
  const { request } = startOpen311Post();
  await waitForSpooledFiles(1);

  request.destroy();

  await assert.doesNotReject(waitForSpooledFiles(0));
});

test("only 16 uploads at once may precede their key", async (t) => {
  const openPosts = times(16, () => startOpen311Post());
  t.after(() => openPosts.forEach(({ request }) => request.destroy()));
  await waitForSpooledFiles(16);

  const statuses = ["", "?api_key=wrong"].map((query) => {
    const { request, status } = startOpen311Post(query);
    request.end(FORM_END);
    return status;
  });

  assert.deepEqual(await Promise.all(statuses), [429, 403]);
});

for (const [description, createPhoto, expectedMessage] of [
  [
    "a very wide PNG",
    () => createImage({ width: 20_001, height: 1 }).png(),
    /13,333 pixels wide/,
  ],
  [
    "a large progressive JPEG",
    () =>
      createImage({ width: 6000, height: 4400 }).jpeg({
        progressive: true,
        chromaSubsampling: "4:4:4",
      }),
    /progressive/,
  ],
]) {
  test(`${description} is refused with the reason`, async () => {
    const form = buildUploadForm(await createPhoto().toBuffer());

    await assert.rejects(worker.post("/media", form), {
      status: 413,
      message: expectedMessage,
    });
  });
}
