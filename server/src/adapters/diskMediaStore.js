import { randomUUID } from "node:crypto";
import { mkdir, open, readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";

const SIZES = ["full", "thumb"];

// Renaming a flushed temporary file means that a reader never sees a partial photo.
async function writeFileAtomically(filePath, buffer) {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  try {
    await writeFile(temporaryPath, buffer, { flush: true });
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

// A rename is durable only once its directory is flushed. Windows cannot flush a directory.
async function flushDirectory(directoryPath) {
  if (process.platform === "win32") return;
  const handle = await open(directoryPath);
  await handle.sync().finally(() => handle.close());
}

/** Stores each photo as `<key>.full.jpg` and `<key>.thumb.jpg` under a two-character prefix. */
export function createDiskMediaStore(rootDirectory) {
  const getDirectory = (key) => path.join(rootDirectory, key.slice(0, 2));
  const getPath = (key, size) =>
    path.join(getDirectory(key), `${key}.${size}.jpg`);

  return {
    async savePhoto(key, buffersBySize) {
      await mkdir(getDirectory(key), { recursive: true });
      await Promise.all(
        SIZES.map((size) =>
          writeFileAtomically(getPath(key, size), buffersBySize[size]),
        ),
      );
      await flushDirectory(getDirectory(key));
    },
    readPhoto: (key, size) => readFile(getPath(key, size)),
  };
}
