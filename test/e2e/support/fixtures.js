import { test as baseTest, expect } from "@playwright/test";
import { createWebAppRouter } from "@townkeep/server/src/routes/webApp.js";

import {
  createAdmin,
  createStaffClient,
  createWorkOrder,
} from "../../support/factories.js";
import { createTestClock } from "../../support/testClock.js";
import { startTestServer } from "../../support/testServer.js";

export const PHONE_VIEWPORT = { width: 390, height: 844 };

// Chromium logs every refused or offline request, and Playwright every blocked service worker.
const EXPECTED_CONSOLE_MESSAGE =
  /Failed to load resource|Service Worker registration blocked/;

/** Adds `server`, a new organization's `admin` and `worker`, and fails a test that logs an error. */
export const test = baseTest.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      const clock = createTestClock();
      const server = await startTestServer({
        clock,
        webApp: createWebAppRouter(process.env.E2E_APP_DIRECTORY),
      });
      await provide({ ...server, clock });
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

  async page({ page }, provide) {
    const problems = [];
    page.on("pageerror", (error) => problems.push(error.stack));
    page.on("console", (message) => {
      if (
        ["error", "warning"].includes(message.type()) &&
        !EXPECTED_CONSOLE_MESSAGE.test(message.text())
      )
        problems.push(message.text());
    });
    await provide(page);
    expect(problems).toEqual([]);
  },
});

export { expect };
