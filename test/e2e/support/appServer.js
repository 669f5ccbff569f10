import { createWebAppRouter } from "@townkeep/server/src/routes/webApp.js";

import { createTestClock } from "../../support/testClock.js";
import { axeRouter } from "./audit.js";

// Compressing the app would cost a second for each new browser context.
function disableCompression(req, res, next) {
  delete req.headers["accept-encoding"];
  next();
}

/** A test server with a movable `clock`, which serves the build in `appDirectory`. */
export async function startAppServer(appDirectory, options) {
  // Imported here, because Playwright also loads each test file in a process that runs no test.
  const { startTestServer } = await import("../../support/testServer.js");
  const clock = createTestClock();
  const server = await startTestServer({
    clock,
    webApp: [disableCompression, axeRouter, createWebAppRouter(appDirectory)],
    ...options,
  });
  return { ...server, clock, appDirectory };
}
