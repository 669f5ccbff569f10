import "../../support/reusePasswordHashes.cjs";

import { test as baseTest, expect } from "@playwright/test";

import {
  createAdmin,
  createStaffClient,
  createWorkOrder,
} from "../../support/factories.js";
import { startAppServer } from "./appServer.js";
import { createSharedPage, resetSharedPage } from "./sharedPage.js";

export const PHONE_VIEWPORT = { width: 390, height: 844 };

// Chromium logs every refused or offline request, and Playwright every blocked service worker.
const EXPECTED_CONSOLE_MESSAGE =
  /Failed to load resource|Service Worker registration blocked/;

/** Adds `server`, a new organization's `admin` and `worker`, and fails a test that logs an error. */
export const test = baseTest.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      const server = await startAppServer(process.env.E2E_APP_DIRECTORY);
      await provide(server);
      await server.stop();
    },
    { scope: "worker" },
  ],

  async baseURL({ server }, provide) {
    await provide(server.url);
    // A test may have moved the shared server's clock.
    server.clock.set(new Date().toISOString());
  },

  admin: async ({ server }, provide) => provide(await createAdmin(server)),
  worker: async ({ server, admin }, provide) =>
    provide(await createStaffClient(server, admin)),

  /** An open order assigned to `worker`. */
  workOrder: async ({ admin, worker }, provide) =>
    provide(await createWorkOrder(admin, { assignees: [worker] })),

  /** A second device. */
  async otherPage({ browser }, provide) {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },

  /**
   * Set it for a test that changes what resetSharedPage does not restore: init scripts, the page's
   * clock, or a context option other than the viewport.
   */
  needsNewContext: [
    ({ isMobile, serviceWorkers }, provide) =>
      provide(isMobile || serviceWorkers === "allow"),
    { option: true },
  ],

  sharedPage: [
    async ({ browser, server }, provide, { project }) =>
      provide(await createSharedPage(browser, server.url, project.use)),
    { scope: "worker" },
  ],

  async context({ browser, needsNewContext, sharedPage, viewport }, provide) {
    if (needsNewContext) {
      const context = await browser.newContext();
      await provide(context);
      await context.close();
    } else {
      await sharedPage.setViewportSize(viewport);
      await provide(sharedPage.context());
      await resetSharedPage(sharedPage);
    }
  },

  async page({ context }, provide) {
    const page = context.pages()[0] ?? (await context.newPage());
    const problems = [];
    const recordError = (error) => problems.push(error.stack);
    function recordMessage(message) {
      if (
        ["error", "warning"].includes(message.type()) &&
        !EXPECTED_CONSOLE_MESSAGE.test(message.text())
      )
        problems.push(message.text());
    }
    page.on("pageerror", recordError).on("console", recordMessage);
    await provide(page);
    page.off("pageerror", recordError).off("console", recordMessage);
    expect(problems).toEqual([]);
  },
});

export { expect };
