/** Workbooks, shapefiles and KMZ files are ZIP archives. */
import { buffer as readStream } from "node:stream/consumers";

import { ApiError } from "@townkeep/domain/errors.js";
import { MAX_IMPORT_BYTES } from "@townkeep/domain/limits.js";
import yauzl from "yauzl";

export const KML_EXTENSION = /\.kml$/i;
export const SHAPEFILE_EXTENSION = /\.shp$/i;

const MAX_UNPACKED_BYTES = 2 * MAX_IMPORT_BYTES;
// The workbook reader takes about six bytes of memory for each unpacked byte.
export const MAX_WORKBOOK_BYTES = 35 * 1024 * 1024;
const MAX_ENTRY_COUNT = 2000;

export function createUnpackedSizeError() {
  return new ApiError("too_large", {
    message: `A ZIP file can unpack to at most ${MAX_UNPACKED_BYTES / 1024 / 1024} MB, and a workbook to ${MAX_WORKBOOK_BYTES / 1024 / 1024} MB. Remove the sheets, layers, rows and columns that you do not need, or save it as CSV.`,
  });
}

/**
 * Each entry as `{ name, byteCount, openStream(), readBuffer() }`. Nothing is unpacked yet, and
 * yauzl rejects an entry that turns out larger than its declared size.
 */
export async function listZipEntries(buffer) {
  const zipFile = await yauzl.fromBufferPromise(buffer);
  if (zipFile.entryCount > MAX_ENTRY_COUNT) throw createUnpackedSizeError();

  const entries = [];
  let totalByteCount = 0;
  for await (const entry of zipFile.eachEntry()) {
    totalByteCount += entry.uncompressedSize;
    if (totalByteCount > MAX_UNPACKED_BYTES) throw createUnpackedSizeError();
    const openStream = () => zipFile.openReadStreamPromise(entry);
    entries.push({
      name: entry.fileName,
      byteCount: entry.uncompressedSize,
      openStream,
      readBuffer: async () => readStream(await openStream()),
    });
  }
  return entries;
}
