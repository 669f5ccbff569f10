import path from "node:path";

import once from "lodash/once.js";

import { createDiskMediaStore } from "./adapters/diskMediaStore.js";
import { createSmtpMailer } from "./adapters/smtpMailer.js";
import { systemClock } from "./adapters/systemClock.js";
import { createWorkerTaskRunner } from "./adapters/workerTaskRunner.js";
import { assertDataPresent } from "./backups/assertDataPresent.js";
import { createContext } from "./createContext.js";
import { createServer } from "./createServer.js";
import {
  DATABASE_FILE_NAME,
  lockDataDirectory,
  PHOTOS_DIRECTORY_NAME,
  restrictDataAccess,
} from "./dataDirectory.js";
import { migrateDatabase } from "./db/migrate.js";
import { openDatabase } from "./db/openDatabase.js";
import { startHttpListener } from "./httpListener.js";
import { recoverImports } from "./imports/importRunner.js";
import { startJobs } from "./jobs/startJobs.js";
import { resetSpoolDirectory } from "./utils/spool.js";

function openContext({ settings, log, upgradeLog, clock }) {
  const databasePath = path.join(settings.dataDirectory, DATABASE_FILE_NAME);
  const db = openDatabase(databasePath);
  restrictDataAccess(settings.dataDirectory);
  migrateDatabase(db, { log: upgradeLog });
  const mediaStore = createDiskMediaStore(
    path.join(settings.dataDirectory, PHOTOS_DIRECTORY_NAME),
  );
  mediaStore.deleteTemporaryFiles();

  return createContext({
    db,
    clock,
    log,
    settings,
    mailer: settings.smtpUrl ? createSmtpMailer(settings) : null,
    mediaStore,
    spoolDirectory: resetSpoolDirectory(settings.dataDirectory),
    taskRunner: createWorkerTaskRunner(databasePath),
  });
}

// Queued behind the pending writes. An import that is still running is removed at the next start.
function closeContext({ db, taskRunner, runExclusive }) {
  return runExclusive(async () => {
    await taskRunner.close();
    db.close();
  });
}

/** Listens, opens the data directory and starts the jobs. Resolves to `{ context, httpServer, stop }`. */
export async function startServer({
  settings,
  log,
  upgradeLog = log,
  webApp,
  clock = systemClock,
}) {
  await assertDataPresent(settings);
  // Listening comes next, so that a taken port changes nothing on disk. What follows is
  // synchronous, so no request arrives before its handler.
  const { httpServer, close: closeListener } =
    await startHttpListener(settings);
  let unlockDataDirectory;
  try {
    unlockDataDirectory = lockDataDirectory(settings.dataDirectory);
    const context = openContext({ settings, log, upgradeLog, clock });
    const handleRequest = createServer(context, webApp);
    // No request may see part of an import that a kill interrupted. After a failure, a job tries again.
    const recovery = recoverImports(context).catch((error) =>
      log.error({ err: error }, "Removing an interrupted import failed"),
    );
    const deferRequest = (req, res) =>
      recovery.then(() => handleRequest(req, res));
    httpServer.on("request", deferRequest);
    await recovery;
    httpServer.off("request", deferRequest).on("request", handleRequest);
    const stopJobs = startJobs(context);

    const stop = once(async () => {
      await Promise.all([closeListener(), stopJobs()]);
      await closeContext(context);
      unlockDataDirectory();
    });
    return { context, httpServer, stop };
  } catch (error) {
    unlockDataDirectory?.();
    await closeListener();
    throw error;
  }
}
