import { once } from "node:events";
import { readFile } from "node:fs/promises";
import http from "node:http";
import { tmpdir } from "node:os";
import { duplexPair, Readable } from "node:stream";
import { buffer } from "node:stream/consumers";

import { systemClock } from "@townkeep/server/src/adapters/systemClock.js";
import { createContext } from "@townkeep/server/src/createContext.js";
import { createServer } from "@townkeep/server/src/createServer.js";
import { migrateDatabase } from "@townkeep/server/src/db/migrate.js";
import { openDatabase } from "@townkeep/server/src/db/openDatabase.js";
import {
  deliverAccountMail,
  deliverGeneralMail,
} from "@townkeep/server/src/jobs/deliverMail.js";
import { readSettings } from "@townkeep/server/src/settings.js";
import memoize from "lodash/memoize.js";
import noop from "lodash/noop.js";
import pino from "pino";

// Migrating takes longer than all the rest of a start, and each test starts a server.
export const getEmptySnapshot = memoize(() => {
  const db = openDatabase(":memory:");
  migrateDatabase(db);
  return db.serialize();
});

function createInMemoryContext(sentMail, snapshot) {
  const db = openDatabase(snapshot ?? getEmptySnapshot());
  migrateDatabase(db);
  const photos = new Map();
  const pdfs = new Map();
  return createContext({
    db,
    clock: systemClock,
    log: pino({ level: "error" }),
    settings: readSettings({ SIGN_UP: "open" }),
    mailer: { sendMail: async (message) => sentMail.push(message) },
    mediaStore: {
      savePhoto: async (key, buffersBySize) => photos.set(key, buffersBySize),
      hasPhoto: (key) => photos.has(key),
      readPhoto: async (key, size) => photos.get(key)[size],
      savePdf: async (key, sourcePath) =>
        pdfs.set(key, await readFile(sourcePath)),
      hasPdf: (key) => pdfs.has(key),
      openPdf: async (key) => Readable.from([pdfs.get(key)]),
    },
    spoolDirectory: tmpdir(),
    // A worker thread cannot open another thread's in-memory database.
    taskRunner: {
      runTask: async (moduleUrl, input) =>
        (await import(moduleUrl)).default(db, input, {
          throwIfCancelled: noop,
          runWithWriteLock: async (write) =>
            write({ now: systemClock.now(), hasTimeLeft: () => true }),
        }),
    },
  });
}

/**
 * The real server on a `:memory:` database, reached through in-process streams in place of a
 * socket. It starts empty, or from `snapshot`, the result of `db.serialize()`.
 */
export function createInMemoryServer({ snapshot } = {}) {
  const sentMail = [];
  const context = createInMemoryContext(sentMail, snapshot);
  const httpServer = http.createServer(createServer(context));

  function createConnection() {
    const [clientSide, serverSide] = duplexPair();
    httpServer.emit(
      "connection",
      Object.assign(serverSide, { remoteAddress: "127.0.0.1" }),
    );
    return clientSide;
  }

  return {
    context,

    /** `body` is a string or a FormData. Resolves to `{ status, headers, bytes, data }`, with `data` as text. */
    async sendRequest({ method, path, headers, body }) {
      const encodedBody = new Response(body);
      const bodyBytes = Buffer.from(await encodedBody.arrayBuffer());
      const request = http.request({ method, path, headers, createConnection });
      if (body && typeof body !== "string")
        request.setHeader(
          "content-type",
          encodedBody.headers.get("content-type"),
        );
      request.end(bodyBytes);
      const [response] = await once(request, "response");
      const bytes = await buffer(response);
      return {
        status: response.statusCode,
        headers: response.headers,
        bytes,
        data: new TextDecoder().decode(bytes),
      };
    },

    async readSentMail() {
      await deliverAccountMail(context);
      await deliverGeneralMail(context);
      return sentMail;
    },

    close: () => context.runExclusive(() => context.db.close()),
  };
}
