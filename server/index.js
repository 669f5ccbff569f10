import { fileURLToPath } from "node:url";

import pino from "pino";

import { createWebAppRouter } from "./src/routes/webApp.js";
import { readSettings } from "./src/settings.js";
import { startServer } from "./src/startServer.js";

const WEB_APP_DIRECTORY = fileURLToPath(
  new URL("../dist/web", import.meta.url),
);

const log = pino();
const settings = readSettings(process.env);
const server = await startServer({
  settings,
  log,
  webApp: createWebAppRouter(WEB_APP_DIRECTORY),
});
log.info(`Townkeep is listening on ${settings.host}:${settings.port}`);

process.once("SIGTERM", server.stop);
process.once("SIGINT", server.stop);
