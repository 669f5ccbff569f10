import { fileURLToPath } from "node:url";

import once from "lodash/once.js";
import pino from "pino";

import { runCommand } from "./commands/runCommand.js";
import { issueSetupLink } from "./src/operations/accounts/accounts.js";
import { createWebAppRouter } from "./src/routes/webApp.js";
import { startServer } from "./src/startServer.js";

const WEB_APP_DIRECTORY = fileURLToPath(
  new URL("../dist/web", import.meta.url),
);

// So that a request never waits for standard output. pino flushes on exit.
const BUFFERED_OUTPUT = {
  sync: false,
  minLength: 4096,
  maxLength: 16 * 1024 * 1024,
  periodicFlush: 250,
};

function createLog(level, outputOptions) {
  const destination = pino.destination(outputOptions);
  // A log file on a full disk must not end the process, which can still serve reads. Nor may
  // it block the exit, where pino would retry its last write forever.
  destination.on(
    "error",
    once(() => process.prependListener("exit", () => destination.destroy())),
  );
  return pino(
    { level, base: null, timestamp: pino.stdTimeFunctions.isoTime },
    destination,
  );
}

async function printSetupLink(context) {
  const link = await context.runTransaction(() => issueSetupLink(context));
  if (!link) return;
  // A child logger, so that LOG_LEVEL cannot hide the link.
  context.log
    .child({}, { level: "info" })
    .info(`Open ${link} to create the first account. The link works once`);
}

await runCommand(async (settings) => {
  const log = createLog(settings.logLevel, BUFFERED_OUTPUT);
  const server = await startServer({
    settings,
    log,
    // An upgrade blocks the event loop, so buffered progress would appear only after it.
    upgradeLog: createLog(settings.logLevel, { sync: true }),
    webApp: createWebAppRouter(WEB_APP_DIRECTORY),
  });

  function handleSignal(signal) {
    log.info({ signal }, "Finishing open requests before exit");
    return server.stop();
  }
  // Not `once`: under npm, Ctrl-C arrives from both the terminal and npm.
  process.on("SIGTERM", handleSignal);
  process.on("SIGINT", handleSignal);

  await printSetupLink(server.context);
  const { port } = server.httpServer.address();
  log.info(
    { host: settings.host, port },
    `Townkeep is listening. Open ${settings.publicUrl}`,
  );
  if (!settings.smtpUrl)
    log.warn("SMTP_URL is not set, so invites and password resets are off");
});
