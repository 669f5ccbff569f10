import { existsSync } from "node:fs";
import fs from "node:fs/promises";

const MIN_FREE_SHARE = 0.1;
const AMPLE_FREE_BYTES = 10 * 1024 ** 3;

/** Resolves to `{ freeBytes }` when the disk of `directory` is nearly full, and otherwise to null. */
export async function findLowDiskSpace(directory) {
  if (!existsSync(directory)) return null;
  const { bavail, blocks, bsize } = await fs.statfs(directory);
  const freeBytes = bavail * bsize;
  const isLow =
    bavail < blocks * MIN_FREE_SHARE && freeBytes < AMPLE_FREE_BYTES;
  return isLow ? { freeBytes } : null;
}
