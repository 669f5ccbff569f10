import { randomBytes } from "node:crypto";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { DATABASE_FILE_NAME } from "@townkeep/server/src/dataDirectory.js";
import { setDatabaseId } from "@townkeep/server/src/queries/databaseIdentity.js";
import { readSettings } from "@townkeep/server/src/settings.js";
import { startServer } from "@townkeep/server/src/startServer.js";
import pino from "pino";

import { getEmptySnapshot } from "../../dev/standIns/inMemoryServer.js";
import { createApiClient } from "./apiClient.js";
import { startMailCatcher } from "./mailCatcher.js";

/**
 * The real server on a temporary data directory, with real HTTP and SMTP on loopback.
 * `environment` overrides settings by their variable names. Without it the database is already
 * migrated, which saves most of the start.
 */
export async function startTestServer({
  environment,
  clock,
  webApp,
  log = pino({ level: "error" }),
} = {}) {
  const mail = await startMailCatcher();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), "townkeep-test-"));
  if (!environment)
    await writeFile(
      path.join(dataDirectory, DATABASE_FILE_NAME),
      getEmptySnapshot(),
    );
  const settings = {
    ...readSettings({
      DATA_DIR: dataDirectory,
      BACKUP_DIR: path.join(dataDirectory, "backups"),
      BACKUP_TIME: "off",
      SMTP_URL: mail.url,
      MAIL_FROM: "townkeep@town.example",
      SIGN_UP: "open",
      TRUST_PROXY: "1",
      ...environment,
    }),
    port: 0,
  };
  const { context, httpServer, stop } = await startServer({
    settings,
    log,
    clock,
    webApp,
  });
  if (!environment) setDatabaseId(context.db, randomBytes(16).toString("hex"));
  const url = `http://127.0.0.1:${httpServer.address().port}`;
  // The port is known only now.
  settings.publicUrl = url;

  return {
    url,
    context,
    httpServer,
    mail,
    dataDirectory,
    createClient: (token) => createApiClient(url, token),
    async stop() {
      await stop();
      await mail.close();
      await rm(dataDirectory, { recursive: true });
    },
  };
}
