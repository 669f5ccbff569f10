import { test as baseTest, expect } from "@playwright/test";
import { createWebAppRouter } from "@townkeep/server/src/routes/webApp.js";

import { createAdmin, createStaffClient } from "../../support/factories.js";
import { startTestServer } from "../../support/testServer.js";

export const PHONE_VIEWPORT = { width: 390, height: 844 };

// Chromium logs every refused or offline request, and Playwright every blocked service worker.
const EXPECTED_CONSOLE_MESSAGE =
  /Failed to load resource|Service Worker registration blocked/;

/** Adds `server`, a new organization's `admin` and `worker`, and fails a test that logs an error. */
export const test = baseTest.extend({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({
        webApp: createWebAppRouter(process.env.E2E_APP_DIRECTORY),
      });
      await provide(server);
      await server.stop();
    },
    { scope: "worker" },
  ],

  baseURL: ({ server }, provide) => provide(server.url),
  admin: async ({ server }, provide) => provide(await createAdmin(server)),
  worker: async ({ server, admin }, provide) =>
    provide(await createStaffClient(server, admin)),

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
