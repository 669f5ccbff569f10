import { once } from "node:events";
import { Readable } from "node:stream";

import { ZipArchive } from "archiver";
import kebabCase from "lodash/kebabCase.js";

import { listTableRows } from "../queries/exports.js";
import { createCsvStream } from "./csvStream.js";
import { FORMAT_TABLE_PAGE_TASK } from "./formatTablePage.js";
import { EXPORTED_TABLES } from "./tables.js";

const PHOTO_PAGE_SIZE = 500;

const README_LINES = [
  "Townkeep export",
  "",
  "Each CSV file holds one kind of record, in UTF-8. Records refer to each other by id.",
  "Times are UTC. Amounts are in the currency that organizations.csv names.",
  "A cell with several values, such as an invoice's lines or an entry's materials, holds JSON.",
  "Text that starts with =, +, - or @ has an apostrophe before it, so that no spreadsheet runs it.",
  "Each key under photoKeys is the file photos/<key>.jpg.",
];

function* listPhotoKeys(db, orgId) {
  let cursor;
  do {
    const page = listTableRows(db, orgId, {
      tableName: "media",
      columnNames: ["id"],
      limit: PHOTO_PAGE_SIZE,
      cursor,
    });
    yield* page.items.flat();
    cursor = page.nextCursor;
  } while (cursor);
}

async function* listEntries({ db, log, mediaStore, taskRunner }, orgId) {
  yield { name: "README.txt", content: README_LINES.join("\r\n") };
  for (const tableName of EXPORTED_TABLES) {
    yield {
      name: `${kebabCase(tableName)}.csv`,
      content: createCsvStream(taskRunner, FORMAT_TABLE_PAGE_TASK, {
        orgId,
        tableName,
      }),
    };
  }

  // One lost file must not keep a town from taking out everything else.
  const missingKeys = [];
  for (const key of listPhotoKeys(db, orgId)) {
    const content = await mediaStore.readPhoto(key, "full").catch((error) => {
      log.error({ err: error, key }, "Reading a photo for export failed");
      missingKeys.push(key);
    });
    // JPEG data does not compress any further.
    if (content) yield { name: `photos/${key}.jpg`, content, store: true };
  }
  if (missingKeys.length > 0)
    yield { name: "missing-photos.txt", content: missingKeys.join("\r\n") };
}

/** Appends one entry at a time, so memory holds at most one photo however slowly `archive` is read. */
async function appendEntries(archive, entries) {
  const closeController = new AbortController();
  archive.once("close", () => closeController.abort());

  for await (const { content, ...entry } of entries) {
    // archiver does not forward the errors of a stream that it is given.
    if (content instanceof Readable)
      content.once("error", (error) => archive.destroy(error));
    await once(archive.append(content, entry), "entry", {
      signal: closeController.signal,
    });
  }
  await archive.finalize();
}

/** A readable ZIP of all the records and photos of an organization. */
export function createFullExportStream(context, orgId) {
  const archive = new ZipArchive();
  appendEntries(archive, listEntries(context, orgId)).catch((error) =>
    archive.destroy(error),
  );
  return archive;
}
