import { readFile } from "node:fs/promises";

import { isUtf8 } from "node:buffer";

import { createFieldError } from "@townkeep/domain/errors.js";
import iconv from "iconv-lite";

import { MissingOptionError, quoteCell } from "../errors.js";
import { readDelimitedText } from "./delimitedText.js";
import { readGeoJson } from "./geoJson.js";
import { readWorkbook } from "./workbook.js";

const ZIP_SIGNATURE = "PK\x03\x04";
// UTF-16 that was decoded one byte at a time has a NUL beside every letter.
const WIDE_CHARACTERS = /\w\0\w\0/;
const BINARY_FILE_NAME =
  /\.(xls[xbm]?|pdf|doc|shp|dbf|gpkg|mdb|accdb|gz|jpe?g|png)$/i;

const ENCODING_CHOICES = [
  ["Excel on Windows", "windows-1252"],
  ["Excel “Unicode Text”", "utf-16"],
  ["Excel on an older Mac", "macintosh"],
  ["Windows, Central European", "windows-1250"],
  ["Windows, Cyrillic", "windows-1251"],
].map(([label, encoding]) => ({ label, options: { encoding } }));

function createEncodingError(reason) {
  return new MissingOptionError(
    "encoding",
    `${reason} How was it saved?`,
    ENCODING_CHOICES,
  );
}

function createFormatError() {
  return createFieldError(
    "file",
    "This kind of file cannot be imported. Save it as CSV, TSV, XLSX (without a password) or GeoJSON.",
  );
}

function decodeText(buffer, encoding) {
  if (!encoding && !isUtf8(buffer))
    throw createEncodingError(
      "This file is not saved as UTF-8, so its accents and symbols could be read in several ways.",
    );
  if (encoding && !iconv.encodingExists(encoding))
    throw createEncodingError(
      `This file cannot be read as ${quoteCell(encoding)}, which is not a known encoding.`,
    );

  const text = iconv.decode(buffer, encoding ?? "utf-8");
  if (WIDE_CHARACTERS.test(text))
    throw createEncodingError(
      `This file is not readable text as ${encoding ?? "UTF-8"}.`,
    );
  return text;
}

/** Reads `file` (`{ name, path }`) into Sheets. Its content decides the format. */
export async function readSheets({ name, path }, encoding) {
  const buffer = await readFile(path);
  if (buffer.toString("latin1", 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE)
    return readWorkbook(buffer);
  if (BINARY_FILE_NAME.test(name) && !isUtf8(buffer)) throw createFormatError();

  const text = decodeText(buffer, encoding);
  if (/^\s*(<[?!]|<html|<kml|%PDF)/i.test(text)) throw createFormatError();
  return /^\s*(\[\s*)?\{\s*["}]/.test(text)
    ? readGeoJson(text)
    : readDelimitedText(text);
}
