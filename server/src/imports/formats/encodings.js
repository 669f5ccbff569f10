import { isUtf8 } from "node:buffer";

import iconv from "iconv-lite";

import { MissingOptionError, quoteCell } from "../errors.js";

export const NOT_UTF8_REASON =
  "This file is not saved as UTF-8, so its accents and symbols could be read in several ways.";

// UTF-16 that was decoded one byte at a time has a NUL beside every letter.
const WIDE_CHARACTERS = /\w\0\w\0/;

const ENCODING_CHOICES = [
  ["Excel on Windows", "windows-1252"],
  ["Excel “Unicode Text”", "utf-16"],
  ["Excel on an older Mac", "macintosh"],
  ["Windows, Central European", "windows-1250"],
  ["Windows, Cyrillic", "windows-1251"],
].map(([label, encoding]) => ({ label, options: { encoding } }));

export function createEncodingError(reason) {
  return new MissingOptionError(
    "encoding",
    `${reason} How was it saved?`,
    ENCODING_CHOICES,
  );
}

export function decodeText(buffer, encoding) {
  if (!encoding && !isUtf8(buffer)) throw createEncodingError(NOT_UTF8_REASON);
  if (encoding && !iconv.encodingExists(encoding))
    throw createEncodingError(
      `This file cannot be read as ${quoteCell(encoding)}, which is not a known encoding.`,
    );

  // iconv-lite decodes UTF-8 six times as slowly, and with more memory.
  const text = encoding
    ? iconv.decode(buffer, encoding)
    : new TextDecoder().decode(buffer);
  if (WIDE_CHARACTERS.test(text))
    throw createEncodingError(
      `This file is not readable text as ${encoding ?? "UTF-8"}.`,
    );
  return text;
}
