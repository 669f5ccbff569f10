import { randomUUID } from "node:crypto";
import { rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { callbackify } from "node:util";

/**
 * A multer storage engine that spools at most `maxFileBytes` of each of the first `maxFileCount`
 * files, and discards all other bytes. A file's `size` is still the byte count that was sent.
 */
export function createTruncatingStorage(
  spoolDirectory,
  { maxFileBytes, maxFileCount },
) {
  const deleteFile = (req, file) => rm(file.path, { force: true });

  async function spoolFile(req, { stream }) {
    const maxBytes = req.files.length > maxFileCount ? 0 : maxFileBytes;
    const file = { path: path.join(spoolDirectory, randomUUID()), size: 0 };
    async function* readKeptChunks() {
      for await (const chunk of stream) {
        file.size += chunk.length;
        if (file.size <= maxBytes) yield chunk;
      }
    }
    try {
      await writeFile(file.path, readKeptChunks());
    } catch (error) {
      await deleteFile(req, file);
      throw error;
    }
    return file;
  }

  return {
    _handleFile: callbackify(spoolFile),
    _removeFile: callbackify(deleteFile),
  };
}
