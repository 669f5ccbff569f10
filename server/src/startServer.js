import { once } from "node:events";
import { mkdirSync } from "node:fs";
import path from "node:path";

import { createDiskMediaStore } from "./adapters/diskMediaStore.js";
import { createSmtpMailer } from "./adapters/smtpMailer.js";
import { systemClock } from "./adapters/systemClock.js";
import { createWorkerTaskRunner } from "./adapters/workerTaskRunner.js";
import { createContext } from "./createContext.js";
import { createServer } from "./createServer.js";
import { migrateDatabase } from "./db/migrate.js";
import { openDatabase } from "./db/openDatabase.js";
import { startJobs } from "./jobs/startJobs.js";

/** Opens the data directory, listens and starts the jobs. Resolves to `{ context, httpServer, stop }`. */
export async function startServer({
  settings,
  log,
  webApp,
  clock = systemClock,
}) {
  mkdirSync(settings.dataDirectory, { recursive: true, mode: 0o700 });
  const databasePath = path.join(settings.dataDirectory, "townkeep.sqlite");
  const db = openDatabase(databasePath);
  migrateDatabase(db);

  const context = createContext({
    db,
    clock,
    log,
    settings,
    mailer: settings.smtpUrl ? createSmtpMailer(settings) : null,
    mediaStore: createDiskMediaStore(
      path.join(settings.dataDirectory, "photos"),
    ),
    taskRunner: createWorkerTaskRunner(databasePath),
  });

  const httpServer = createServer(context, webApp).listen(
    settings.port,
    settings.host,
  );
  await once(httpServer, "listening");
  const stopJobs = startJobs(context);

  async function stop() {
    await Promise.all([once(httpServer.close(), "close"), stopJobs()]);
    await context.taskRunner.close();
    await context.runExclusive(() => db.close());
  }

  return { context, httpServer, stop };
}
