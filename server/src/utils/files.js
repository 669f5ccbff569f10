import { createHash } from "node:crypto";
import { createReadStream, createWriteStream } from "node:fs";
import { open } from "node:fs/promises";
import { pipeline } from "node:stream/promises";

/** Unlike fs.copyFile, this flushes the copy and does not inherit a read-only mode. */
export function copyFileDurably(sourcePath, outputPath) {
  return pipeline(
    createReadStream(sourcePath),
    createWriteStream(outputPath, { flush: true }),
  );
}

/** A new or renamed entry is durable only once its directory is flushed. */
export async function flushDirectory(directoryPath) {
  // Windows cannot flush a directory.
  if (process.platform === "win32") return;
  const handle = await open(directoryPath);
  await handle.sync().finally(() => handle.close());
}

/** The file's SHA-256, in hexadecimal. */
export async function hashFile(filePath) {
  const hash = createHash("sha256");
  for await (const chunk of createReadStream(filePath)) hash.update(chunk);
  return hash.digest("hex");
}
