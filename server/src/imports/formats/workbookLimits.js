/** The workbook reader holds every sheet in memory as a full grid, so sizes are checked first. */
import { ApiError } from "@townkeep/domain/errors.js";
import { MAX_IMPORT_BYTES } from "@townkeep/domain/limits.js";
import yauzl from "yauzl";

import { MAX_ROW_NUMBER } from "./sheet.js";

const MAX_UNPACKED_BYTES = 4 * MAX_IMPORT_BYTES;
const MAX_ENTRY_COUNT = 2000;
const MAX_GRID_CELLS = 10_000_000;
const CHUNK_OVERLAP_LENGTH = 200;
const ROW_OR_CELL_TAG =
  /<(?:\w+:)?(?:row|c)\s[^<>]{0,80}?\br=["']([A-Z]*)(\d+)["'][^<>]{0,200}>/g;

function createUnpackedSizeError() {
  return new ApiError("too_large", {
    message: `A workbook can unpack to at most ${MAX_UNPACKED_BYTES / 1024 / 1024} MB. Remove the sheets, rows and columns that you do not need, or save it as CSV.`,
  });
}

/** "A" is 1 and "AA" is 27. */
function toColumnNumber(letters) {
  return [...letters].reduce(
    (number, letter) => number * 26 + Number.parseInt(letter, 36) - 9,
    0,
  );
}

/** The number of cells from A1 to the farthest value in a part's XML; 0 if it is no worksheet. */
async function measureGrid(xmlStream) {
  let rowCount = 0;
  let columnCount = 0;
  let text = "";
  for await (const chunk of xmlStream) {
    text = text.slice(-CHUNK_OVERLAP_LENGTH) + chunk.toString("latin1");
    for (const [tag, letters, digits] of text.matchAll(ROW_OR_CELL_TAG)) {
      if (Number(digits) > MAX_ROW_NUMBER) throw createUnpackedSizeError();
      if (tag.endsWith("/>")) continue;
      rowCount = Math.max(rowCount, Number(digits));
      columnCount = Math.max(columnCount, toColumnNumber(letters));
    }
  }
  return rowCount * columnCount;
}

/** Streams every part once. yauzl rejects a part that is larger than its declared size. */
export async function assertWorkbookWithinLimits(buffer) {
  const zipFile = await yauzl.fromBufferPromise(buffer);
  if (zipFile.entryCount > MAX_ENTRY_COUNT) throw createUnpackedSizeError();

  let byteCount = 0;
  let cellCount = 0;
  for await (const entry of zipFile.eachEntry()) {
    byteCount += entry.uncompressedSize;
    if (byteCount > MAX_UNPACKED_BYTES) throw createUnpackedSizeError();
    cellCount += await measureGrid(await zipFile.openReadStreamPromise(entry));
    if (cellCount > MAX_GRID_CELLS) throw createUnpackedSizeError();
  }
}
