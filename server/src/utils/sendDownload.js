import { pipeline } from "node:stream/promises";

/** A failure midway breaks the connection, so a partial file never looks complete. */
export async function sendDownload(res, fileName, stream) {
  try {
    await pipeline(stream, res.attachment(fileName));
  } catch (error) {
    // This code means that the client cancelled the download.
    if (error.code !== "ERR_STREAM_PREMATURE_CLOSE") throw error;
  }
}
