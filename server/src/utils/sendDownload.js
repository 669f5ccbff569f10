import { pipeline } from "node:stream/promises";

/**
 * A failure midway breaks the connection, so a partial file never looks complete. Pass `mimeType`
 * with a `fileName` that a user chose, whose extension would otherwise set the type.
 */
export async function sendDownload(res, fileName, stream, mimeType) {
  res.attachment(fileName);
  if (mimeType) res.type(mimeType);
  try {
    await pipeline(stream, res);
  } catch (error) {
    // This code means that the client cancelled the download.
    if (error.code !== "ERR_STREAM_PREMATURE_CLOSE") throw error;
  }
}
