import { hash } from "node:crypto";
import { cpSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import pino from "pino";

import {
  createAdmin,
  createStaffClient,
  createWorkOrder,
  getWorkOrder,
} from "../support/factories.js";
import { createTemporaryDirectory } from "../support/temporaryDirectory.js";
import { getButton, getText, openApp } from "./support/actions.js";
import { startAppServer } from "./support/appServer.js";
import { test as appTest, expect, PHONE_VIEWPORT } from "./support/fixtures.js";

const RELEASE_MARKER = '<meta name="release" content="next">';

const test = appTest.extend({
  /** Serves a copy of the build, which a test may replace without affecting other tests. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  async releaseServer({}, provide) {
    const appDirectory = createTemporaryDirectory();
    cpSync(process.env.E2E_APP_DIRECTORY, appDirectory, { recursive: true });
    const server = await startAppServer(appDirectory, {
      log: pino({ level: "silent" }),
    });
    await provide(server);
    await server.stop();
  },
  baseURL: ({ releaseServer }, provide) => provide(releaseServer.url),
});

test.use({ serviceWorkers: "allow", viewport: PHONE_VIEWPORT });

/** Changes the page and its revision in the service worker, as a new build does. */
function publishRelease(appDirectory) {
  const pagePath = path.join(appDirectory, "index.html");
  const workerPath = path.join(appDirectory, "service-worker.js");
  const oldPage = readFileSync(pagePath, "utf8");
  const newPage = oldPage.replace("</head>", `${RELEASE_MARKER}</head>`);
  const newWorker = readFileSync(workerPath, "utf8").replace(
    hash("md5", oldPage),
    hash("md5", newPage),
  );
  writeFileSync(pagePath, newPage);
  writeFileSync(workerPath, newWorker);
}

function returnToForeground(page) {
  return page.evaluate(() =>
    document.dispatchEvent(new Event("visibilitychange")),
  );
}

test("an open browser changes to a new release and keeps its unsent work", async ({
  page,
  releaseServer: server,
}) => {
  const admin = await createAdmin(server);
  const worker = await createStaffClient(server, admin);
  const workOrder = await createWorkOrder(admin, { assignees: [worker] });
  await openApp(page, worker, `work-orders/${workOrder.id}`);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  // Every write now answers 500, so the entry stays in the outbox.
  server.context.db.pragma("query_only = ON");
  await getButton(page.getByRole("main"), "Log work").click();
  await getButton(page, "Save").click();
  const workLog = page.getByRole("list", { name: "Work log" });
  await expect(workLog).toContainText("Pending sync");

  publishRelease(server.appDirectory);
  await returnToForeground(page);
  await expect(
    getText(page, "A new version of Townkeep is ready."),
  ).toBeVisible();
  await getButton(page, "Reload").click();

  await expect(page.locator('meta[name="release"]')).toBeAttached();
  await expect(workLog).toContainText("Pending sync");
  server.context.db.pragma("query_only = OFF");
  await returnToForeground(page);
  await expect(workLog).not.toContainText("Pending sync");
  expect((await getWorkOrder(admin, workOrder)).logEntries).toHaveLength(1);
});
