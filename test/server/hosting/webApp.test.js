import assert from "node:assert/strict";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { after, test } from "node:test";

import { createWebAppRouter } from "@townkeep/server/src/routes/webApp.js";

import { createTemporaryDirectory } from "../../support/temporaryDirectory.js";
import { startTestServer } from "../../support/testServer.js";

const SCRIPT_NAME = `index-${"a1".repeat(16)}.js`;
const FILES = {
  "index.html": "<title>Townkeep</title>",
  "service-worker.js": "",
  [SCRIPT_NAME]: "console.log(1);".repeat(1000),
};

const directory = createTemporaryDirectory();
for (const [name, content] of Object.entries(FILES))
  writeFileSync(path.join(directory, name), content);
const server = await startTestServer({ webApp: createWebAppRouter(directory) });
after(server.stop);

const fetchPath = (urlPath, headers) =>
  fetch(`${server.url}${urlPath}`, { headers, redirect: "manual" });

test("the root redirects to the app", async () => {
  assert.equal((await fetchPath("/")).headers.get("location"), "/app/");
});

test("a screen's URL answers with the app's page", async () => {
  const response = await fetchPath("/app/work-orders/1?tab=log");

  assert.equal(await response.text(), FILES["index.html"]);
});

test("a script is compressed", async () => {
  const response = await fetchPath(`/app/${SCRIPT_NAME}`, {
    "accept-encoding": "gzip",
  });

  assert.equal(response.headers.get("content-encoding"), "gzip");
  assert.equal(await response.text(), FILES[SCRIPT_NAME]);
});

test("a file with a content hash is cached for a year", async () => {
  const { headers } = await fetchPath(`/app/${SCRIPT_NAME}`);

  assert.equal(
    headers.get("cache-control"),
    "public, max-age=31536000, immutable",
  );
});

test("pages and the service worker are revalidated on each use", async () => {
  for (const urlPath of ["/app/", "/app/inbox", "/app/service-worker.js"]) {
    const { headers } = await fetchPath(urlPath);
    assert.equal(headers.get("cache-control"), "no-cache", urlPath);
  }
});

test("a missing script is an uncached 404, not the page", async () => {
  const { status, headers } = await fetchPath(`/app/old-${"b2".repeat(16)}.js`);

  assert.equal(status, 404);
  assert.equal(headers.get("cache-control"), "no-store");
});

test("an unsatisfiable Range is a client error", async () => {
  for (const urlPath of ["/app/inbox", `/app/${SCRIPT_NAME}`]) {
    const response = await fetchPath(urlPath, { range: "bytes=999999-" });
    assert.equal((await response.json()).code, "invalid", urlPath);
  }
});

test("the page does not require HTTPS, so that it works on localhost", async () => {
  const { headers } = await fetchPath("/app/");

  assert.doesNotMatch(
    headers.get("content-security-policy"),
    /upgrade-insecure/,
  );
  assert.equal(headers.has("strict-transport-security"), false);
});

test("the page sends only its origin as the referrer", async () => {
  const { headers } = await fetchPath("/app/reset?code=1");

  assert.equal(headers.get("referrer-policy"), "strict-origin");
});

test("without a build, the app's address says how to make one", async (t) => {
  const unbuiltServer = await startTestServer({
    webApp: createWebAppRouter(createTemporaryDirectory()),
  });
  t.after(unbuiltServer.stop);

  await assert.rejects(
    unbuiltServer.createClient().get("/app/"),
    /npm run build/,
  );
});
