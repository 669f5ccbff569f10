import { createReadStream } from "node:fs";
import { text } from "node:stream/consumers";

const PDF_SIGNATURE = "%PDF-";

/** Decides by content, because a client can send any name and type. */
export async function isPdfFile(filePath) {
  const head = createReadStream(filePath, { end: PDF_SIGNATURE.length - 1 });
  return (await text(head)) === PDF_SIGNATURE;
}
