import { once } from "node:events";
import path from "node:path";
import { addAbortSignal, Readable } from "node:stream";

import { ZipArchive } from "archiver";
import noop from "lodash/noop.js";

import { sendDownload } from "../utils/sendDownload.js";
import { withTemporaryDirectory } from "../utils/spool.js";
import { followFile } from "./followFile.js";
import { TABLE_FILE_NAMES, WRITE_TABLES_TASK } from "./writeTables.js";

const README_LINES = [
  "Townkeep export",
  "",
  "Each CSV file holds one kind of record, in UTF-8. Records refer to each other by id.",
  "Times are UTC. Amounts are in the currency that organizations.csv names.",
  "A cell with several values, such as an invoice's lines or an entry's materials, holds JSON.",
  "Text that starts with =, +, - or @ has an apostrophe before it, so that no spreadsheet runs it.",
  "Each key under photoKeys is the file photos/<key>.jpg.",
  "Each key under mediaKeys is such a photo, or the file files/<key>.pdf, whose name is in media.csv.",
];

async function readUploadEntry(mediaStore, { key, isPdf }) {
  return isPdf
    ? { name: `files/${key}.pdf`, content: await mediaStore.openPdf(key) }
    : {
        name: `photos/${key}.jpg`,
        content: await mediaStore.readPhoto(key, "full"),
      };
}

async function* listEntries({ log, mediaStore }, directory, task) {
  yield { name: "README.txt", content: README_LINES.join("\r\n") };
  const filePaths = TABLE_FILE_NAMES.map((name) => path.join(directory, name));
  for (const [index, name] of TABLE_FILE_NAMES.entries())
    yield {
      name,
      content: followFile(filePaths[index], task, filePaths[index + 1]),
    };
  const { uploads } = await task;

  // One lost file must not keep a town from taking out everything else.
  const missingKeys = [];
  for (const upload of uploads) {
    const { key } = upload;
    const entry = await readUploadEntry(mediaStore, upload).catch((error) => {
      log.error({ err: error, key }, "Reading an upload for export failed");
      missingKeys.push(key);
    });
    // JPEG and PDF data do not compress any further.
    if (entry) yield { ...entry, store: true };
  }
  if (missingKeys.length > 0)
    yield { name: "missing-photos.txt", content: missingKeys.join("\r\n") };
}

/** Appends one entry at a time, so memory holds at most one photo however slowly `archive` is read. */
async function appendEntries(archive, entries) {
  const closeController = new AbortController();
  archive.once("close", () => closeController.abort());

  for await (const { content, ...entry } of entries) {
    // archiver neither closes a stream that it is given nor forwards its errors.
    if (content instanceof Readable) {
      addAbortSignal(closeController.signal, content);
      content.once("error", (error) => archive.destroy(error));
    }
    await once(archive.append(content, entry), "entry", {
      signal: closeController.signal,
    });
  }
  await archive.finalize();
}

/** Sends a ZIP of all the records, photos and PDFs of an organization. */
export function sendFullExport(context, res, orgId) {
  return withTemporaryDirectory(context, async (directory) => {
    const task = context.taskRunner.runTask(
      WRITE_TABLES_TASK,
      { orgId, directory },
      { isBulk: true },
    );
    // A failure reaches the client through the archive.
    const taskEnd = task.catch(noop);
    const archive = new ZipArchive();
    appendEntries(archive, listEntries(context, directory, task)).catch(
      (error) => archive.destroy(error),
    );
    await sendDownload(res, "townkeep-export.zip", archive).finally(
      () => taskEnd,
    );
  });
}
