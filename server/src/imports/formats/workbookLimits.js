/** The workbook reader holds every sheet in memory as a full grid, so sizes are checked first. */
import { memoizeBounded } from "@townkeep/domain/memoizeBounded.js";
import sumBy from "lodash/sumBy.js";

import { MAX_ROW_NUMBER } from "./sheet.js";
import {
  createUnpackedSizeError,
  listZipEntries,
  MAX_WORKBOOK_BYTES,
} from "./zipArchive.js";

const MAX_CELL_COUNT = 3_000_000;
const CHUNK_OVERLAP_LENGTH = 200;
const ROW_OR_CELL_TAG =
  /<(?:\w+:)?(?:row|c)\s[^<>]{0,80}?\br=["']([A-Z]*)(\d+)["'][^<>]{0,200}>/g;

// The reader makes a cell for each one that a link covers.
const LINK_RANGE_END =
  /<(?:\w+:)?hyperlink\s[^<>]*?\bref=["'][^:"']*:\$?([A-Z]+)\$?(\d+)/g;
// These parts make the reader take the file for ODS, Numbers or XLSB, whose sizes are not measured here.
const OTHER_FORMAT_PART =
  /(meta-inf\/manifest\.xml|objectdata\.xml|\.iwa|index\.zip|workbook\.bin)$/i;

/** "A" is 1 and "AA" is 27. */
const toColumnNumber = memoizeBounded((letters) =>
  [...letters].reduce(
    (number, letter) => number * 26 + Number.parseInt(letter, 36) - 9,
    0,
  ),
);

/** The number of cells from A1 to the farthest value in a part's XML; 0 if it is no worksheet. */
async function measureGrid(xmlStream) {
  let rowCount = 0;
  let columnCount = 0;
  let text = "";
  for await (const chunk of xmlStream) {
    text = text.slice(-CHUNK_OVERLAP_LENGTH) + chunk.toString("latin1");
    for (const [tag, letters, digits] of [
      ...text.matchAll(ROW_OR_CELL_TAG),
      ...text.matchAll(LINK_RANGE_END),
    ]) {
      if (Number(digits) > MAX_ROW_NUMBER) throw createUnpackedSizeError();
      if (tag.endsWith("/>")) continue;
      rowCount = Math.max(rowCount, Number(digits));
      columnCount = Math.max(columnCount, toColumnNumber(letters));
    }
  }
  return rowCount * columnCount;
}

/** Streams every part once. */
export async function assertWorkbookWithinLimits(buffer) {
  const entries = await listZipEntries(buffer);
  if (sumBy(entries, "byteCount") > MAX_WORKBOOK_BYTES)
    throw createUnpackedSizeError();

  let cellCount = 0;
  for (const entry of entries) {
    if (OTHER_FORMAT_PART.test(entry.name))
      throw new TypeError(`${entry.name} is not part of an XLSX file`);
    cellCount += await measureGrid(await entry.openStream());
    if (cellCount > MAX_CELL_COUNT) throw createUnpackedSizeError();
  }
}
