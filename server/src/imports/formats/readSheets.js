import { isUtf8 } from "node:buffer";
import { readFile } from "node:fs/promises";

import { ApiError, createFieldError } from "@townkeep/domain/errors.js";

import { MissingOptionError } from "../errors.js";
import { readDelimitedText } from "./delimitedText.js";
import { decodeText } from "./encodings.js";
import { readGeoJson } from "./geoJson.js";
import {
  KML_EXTENSION,
  listZipEntries,
  SHAPEFILE_EXTENSION,
} from "./zipArchive.js";

const ZIP_SIGNATURE = "PK\x03\x04";
const BINARY_FILE_NAME = /\.(xls[xbm]?|pdf|doc|gpkg|mdb|accdb|gz|jpe?g|png)$/i;
const SHAPEFILE_PART_NAME = /\.(shp|shx|dbf|prj|cpg)$/i;
// macOS zips each file's metadata under the file's own name, after "._".
const METADATA_ENTRY_NAME = /(^|\/)\._/;
const KML_START = /^\s*(<[?!][^]{0,2000})?<kml\b/;

function createFormatError() {
  return createFieldError(
    "file",
    "This kind of file cannot be imported. Save it as CSV, TSV, XLSX (without a password), GeoJSON, KML or a zipped shapefile.",
  );
}

/** Runs `read`, and reports a library's failure as damage to the file. */
async function reportDamage(formatName, read) {
  try {
    return await read();
  } catch (error) {
    if (error instanceof ApiError || error instanceof MissingOptionError)
      throw error;
    throw createFieldError(
      "file",
      `This ${formatName} is damaged or incomplete. Export it again.`,
    );
  }
}

async function readArchive(buffer, encoding) {
  const entries = (
    await reportDamage("file", () => listZipEntries(buffer))
  ).filter(({ name }) => !METADATA_ENTRY_NAME.test(name));
  const hasEntry = (pattern) => entries.some(({ name }) => pattern.test(name));
  if (hasEntry(SHAPEFILE_EXTENSION)) {
    const { readShapefiles } = await import("./shapefile.js");
    return reportDamage("shapefile", () => readShapefiles(entries, encoding));
  }
  if (hasEntry(KML_EXTENSION)) {
    const { readKmz } = await import("./kml.js");
    return reportDamage("KMZ file", () => readKmz(entries, encoding));
  }
  const { readWorkbook } = await import("./workbook.js");
  return readWorkbook(buffer);
}

/** Reads `file` (`{ name, path }`) into Sheets. Its content decides the format, whose libraries load only then. */
export async function readSheets({ name, path }, encoding) {
  const buffer = await readFile(path);
  if (buffer.toString("latin1", 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE)
    return readArchive(buffer, encoding);
  if (SHAPEFILE_PART_NAME.test(name))
    throw createFieldError(
      "file",
      "This is one part of a shapefile, and cannot be imported alone. Zip the .shp file together with its .dbf and .prj files.",
    );
  if (BINARY_FILE_NAME.test(name) && !isUtf8(buffer)) throw createFormatError();

  const text = decodeText(buffer, encoding);
  if (KML_START.test(text)) {
    const { readKml } = await import("./kml.js");
    return reportDamage("KML file", () => readKml(text));
  }
  if (/^\s*(<[?!]|<html|%PDF)/i.test(text)) throw createFormatError();
  return /^\s*(\[\s*)?\{\s*["}]/.test(text)
    ? readGeoJson(text)
    : readDelimitedText(text);
}
