import { randomUUID } from "node:crypto";
import { existsSync, rmSync } from "node:fs";
import { mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";

import { flushDirectory } from "../utils/files.js";

const SIZES = ["full", "thumb"];

const getRelativePath = (key, size) => `${key.slice(0, 2)}/${key}.${size}.jpg`;

/** The files of the photo `key`, relative to the store's root directory. */
export function listPhotoPaths(key) {
  return SIZES.map((size) => getRelativePath(key, size));
}

/** Stores each photo as `<key>.full.jpg` and `<key>.thumb.jpg` under a two-character prefix. */
export function createDiskMediaStore(rootDirectory) {
  const temporaryDirectory = path.join(rootDirectory, "tmp");
  const getPath = (key, size) =>
    path.join(rootDirectory, getRelativePath(key, size));

  // Renaming a flushed temporary file means that a reader never sees a partial photo.
  async function writeFileAtomically(filePath, buffer) {
    const temporaryPath = path.join(temporaryDirectory, randomUUID());
    try {
      await writeFile(temporaryPath, buffer, { flush: true });
      await rename(temporaryPath, filePath);
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }

  return {
    async savePhoto(key, buffersBySize) {
      const directory = path.dirname(getPath(key, "full"));
      await mkdir(temporaryDirectory, { recursive: true });
      const isNewDirectory = await mkdir(directory, { recursive: true });
      if (isNewDirectory) await flushDirectory(rootDirectory);
      for (const size of SIZES)
        await writeFileAtomically(getPath(key, size), buffersBySize[size]);
      await flushDirectory(directory);
    },

    hasPhoto: (key) => SIZES.every((size) => existsSync(getPath(key, size))),

    readPhoto: (key, size) => readFile(getPath(key, size)),

    async deletePhoto(key) {
      for (const size of SIZES) await rm(getPath(key, size), { force: true });
    },

    /** Removes what a killed process left. No save may be in progress. */
    deleteTemporaryFiles: () =>
      rmSync(temporaryDirectory, { recursive: true, force: true }),
  };
}
