import { randomUUID } from "node:crypto";
import { existsSync, rmSync } from "node:fs";
import { mkdir, open, readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";

import { flushDirectory } from "../utils/files.js";

const SIZES = ["full", "thumb"];

const getRelativePath = (key, size) => `${key.slice(0, 2)}/${key}.${size}.jpg`;
const getRelativePdfPath = (key) => `${key.slice(0, 2)}/${key}.pdf`;

/** The files of the photo `key`, relative to the store's root directory. */
export function listPhotoPaths(key) {
  return SIZES.map((size) => getRelativePath(key, size));
}

/** listPhotoPaths for any upload. Only a PDF has a `fileName`. */
export function listMediaPaths({ id, fileName }) {
  return fileName ? [getRelativePdfPath(id)] : listPhotoPaths(id);
}

/** Stores `<key>.full.jpg` and `<key>.thumb.jpg`, or `<key>.pdf`, under a two-character prefix. */
export function createDiskMediaStore(rootDirectory) {
  const temporaryDirectory = path.join(rootDirectory, "tmp");
  const getPath = (key, size) =>
    path.join(rootDirectory, getRelativePath(key, size));
  const getPdfPath = (key) => path.join(rootDirectory, getRelativePdfPath(key));

  /** Creates the directories that saving `key` needs, and returns the one for its files. */
  async function createDirectories(key) {
    const directory = path.dirname(getPath(key, "full"));
    await mkdir(temporaryDirectory, { recursive: true });
    const isNewDirectory = await mkdir(directory, { recursive: true });
    if (isNewDirectory) await flushDirectory(rootDirectory);
    return directory;
  }

  // Renaming a flushed temporary file means that a reader never sees a partial file.
  async function writeFileAtomically(filePath, content) {
    const temporaryPath = path.join(temporaryDirectory, randomUUID());
    try {
      await writeFile(temporaryPath, content, { flush: true });
      await rename(temporaryPath, filePath);
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }

  return {
    async savePhoto(key, buffersBySize) {
      const directory = await createDirectories(key);
      for (const size of SIZES)
        await writeFileAtomically(getPath(key, size), buffersBySize[size]);
      await flushDirectory(directory);
    },

    hasPhoto: (key) => SIZES.every((size) => existsSync(getPath(key, size))),

    readPhoto: (key, size) => readFile(getPath(key, size)),

    async deletePhoto(key) {
      for (const size of SIZES) await rm(getPath(key, size), { force: true });
    },

    async savePdf(key, sourcePath) {
      const directory = await createDirectories(key);
      const source = await open(sourcePath);
      try {
        await writeFileAtomically(getPdfPath(key), source.createReadStream());
      } finally {
        await source.close();
      }
      await flushDirectory(directory);
    },

    hasPdf: (key) => existsSync(getPdfPath(key)),

    openPdf: async (key) => (await open(getPdfPath(key))).createReadStream(),

    deletePdf: (key) => rm(getPdfPath(key), { force: true }),

    /** Removes what a killed process left. No save may be in progress. */
    deleteTemporaryFiles: () =>
      rmSync(temporaryDirectory, { recursive: true, force: true }),
  };
}
