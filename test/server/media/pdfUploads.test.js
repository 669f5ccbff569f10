import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { buffer } from "node:stream/consumers";
import { after, test } from "node:test";

import { MAX_UPLOAD_BYTES } from "@townkeep/domain/limits.js";
import yauzl from "yauzl";

import {
  PDF_BYTES,
  postComment,
  uploadPdf,
} from "../../support/commentFactories.js";
import {
  buildUploadForm,
  createTown,
  createWorkOrder,
  logWork,
} from "../../support/factories.js";
import { runServerScript } from "../../support/serverProcess.js";
import { signIn } from "../../support/signIn.js";
import { createTemporaryDirectory } from "../../support/temporaryDirectory.js";
import { startTestServer } from "../../support/testServer.js";

const server = await startTestServer();
after(server.stop);
const { admin, worker } = await createTown(server);

const postFile = (...formArguments) =>
  admin.request("POST", "/media", buildUploadForm(...formArguments));

async function downloadFile(key) {
  const { headers, body } = await admin.request("GET", `/media/${key}`);
  const [, plainName, encodedName] = headers
    .get("content-disposition")
    .match(/^attachment; filename="?(.*?)"?(?:; filename\*=UTF-8''(.*))?$/);
  return {
    type: headers.get("content-type"),
    name: encodedName ? decodeURIComponent(encodedName) : plainName,
    body,
  };
}

for (const name of ['桥 "north".pdf', "Straße für Zoë.pdf", "page.html"]) {
  test(`a PDF named ${name} is downloaded with the same name and bytes`, async () => {
    assert.deepEqual(await downloadFile(await uploadPdf(admin, name)), {
      type: "application/pdf",
      name,
      body: PDF_BYTES,
    });
  });
}

test("a fileName field overrides the part's name", async () => {
  const { body } = await postFile(PDF_BYTES, { fileName: "桥 50%22.pdf" });
  assert.equal((await downloadFile(body.key)).name, "桥 50%22.pdf");
});

test("other content under a .pdf name is refused", async () => {
  const { status, body } = await postFile("<html>%PDF-</html>", {}, "plan.pdf");
  assert.deepEqual(
    [status, body.message],
    [400, "That file is not a readable PDF."],
  );
});

test("a repeated upload keeps the first bytes", async () => {
  const id = randomUUID();
  await postFile(PDF_BYTES, { id });
  assert.equal((await postFile("%PDF-other", { id })).status, 200);
  assert.deepEqual((await downloadFile(id)).body, PDF_BYTES);
});

test("a log entry's photoKeys take no PDF", async () => {
  const photoKeys = [await uploadPdf(admin)];
  await assert.rejects(
    logWork(admin, await createWorkOrder(admin), { photoKeys }),
    { status: 400 },
  );
});

test("the uploader loses a PDF together with its record", async () => {
  const { id } = await createWorkOrder(admin, { assignees: [worker] });
  const key = await uploadPdf(worker);
  await postComment(worker, { workOrderId: id, mediaKeys: [key] });
  await admin.patch(`/work-orders/${id}`, { assigneeIds: [] });
  await assert.rejects(worker.get(`/media/${key}`), { status: 404 });
});

test("the full export holds a PDF", async () => {
  const key = await uploadPdf(admin);
  const zipFile = await yauzl.fromBufferPromise(await admin.get("/export"));
  let content;
  for await (const entry of zipFile.eachEntry()) {
    if (entry.fileName === `files/${key}.pdf`)
      content = await buffer(await zipFile.openReadStreamPromise(entry));
  }
  assert.deepEqual(content, PDF_BYTES);
});

test("a restored backup holds a PDF", async (t) => {
  const key = await uploadPdf(admin);
  const { stdout } = await runServerScript("commands/backup.js", {
    environment: { DATA_DIR: server.dataDirectory },
  });
  const environment = { DATA_DIR: createTemporaryDirectory() };
  await runServerScript("commands/restore.js", {
    args: [stdout.match(/^Backup written to (.+)/)[1]],
    environment,
  });

  const restoredServer = await startTestServer({ environment });
  t.after(restoredServer.stop);
  const restoredAdmin = await signIn(restoredServer, admin);
  assert.deepEqual(await restoredAdmin.get(`/media/${key}`), PDF_BYTES);
});

test("a PDF can have 25 MB, and no byte more", async () => {
  const postPdf = (byteCount) =>
    postFile(Buffer.concat([PDF_BYTES], byteCount));
  assert.equal((await postPdf(MAX_UPLOAD_BYTES)).status, 201);
  assert.equal((await postPdf(MAX_UPLOAD_BYTES + 1)).status, 413);
});
