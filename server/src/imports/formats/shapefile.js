/** A shapefile is several files of one name: shapes (.shp), attributes (.dbf), grid (.prj) and encoding (.cpg). */
import path from "node:path";

import { createFieldError } from "@townkeep/domain/errors.js";
import { MAX_IMPORT_ROWS } from "@townkeep/domain/limits.js";
import moment from "moment-timezone";
import { parseDbf, parseShp } from "shpjs";

import { createRowLimitError, quoteCell } from "../errors.js";
import { createEncodingError, NOT_UTF8_REASON } from "./encodings.js";
import { createFeatureSheet } from "./featureSheet.js";
import { MAX_CELL_COUNT } from "./sheet.js";
import { createUnpackedSizeError } from "./zipArchive.js";

export const SHAPEFILE_EXTENSION = /\.shp$/i;

const DBF_DESCRIPTOR_BYTES = 32;
const DBF_DELETED_FLAG = "*".charCodeAt(0);
const REPLACEMENT_CHARACTER = "\ufffd";
const MAX_SIDECAR_TEXT_BYTES = 10_000;

/** Reads the header, since shpjs neither limits a table's size nor leaves out its deleted rows. */
function describeTable(dbf) {
  const headerBytes = dbf.readUInt16LE(8);
  const rowBytes = dbf.readUInt16LE(10);
  return {
    rowCount: dbf.readUInt32LE(4),
    columnCount: Math.floor(headerBytes / DBF_DESCRIPTOR_BYTES) - 1,
    isDeleted: (index) =>
      dbf[headerBytes + index * rowBytes] === DBF_DELETED_FLAG,
  };
}

function hasUndecodedText(row) {
  return Object.entries(row).join().includes(REPLACEMENT_CHARACTER);
}

// shpjs reads an empty number as NaN, an empty date as an invalid one, and dates in the local zone.
function toCell(value) {
  if (Number.isNaN(value?.valueOf())) return undefined;
  return value instanceof Date ? moment(value).format("YYYY-MM-DD") : value;
}

async function unpackLayer(shapeEntry, entries) {
  const stem = shapeEntry.name.replace(SHAPEFILE_EXTENSION, "");
  const readPart = (extension) =>
    entries
      .find(
        ({ name }) =>
          name.toLowerCase() === `${stem.toLowerCase()}.${extension}`,
      )
      ?.readBuffer();
  const readText = async (extension) =>
    (await readPart(extension))
      ?.toString("utf8", 0, MAX_SIDECAR_TEXT_BYTES)
      .trim() || undefined;

  const dbf = await readPart("dbf");
  if (!dbf)
    throw createFieldError(
      "file",
      `${quoteCell(`${path.posix.basename(stem)}.dbf`)} is missing. Zip the .shp file together with its .dbf and .prj files.`,
    );
  return {
    name: stem,
    shp: await shapeEntry.readBuffer(),
    dbf,
    prj: await readText("prj"),
    cpg: await readText("cpg"),
    ...describeTable(dbf),
  };
}

function parseLayer({ name, shp, dbf, prj, cpg, isDeleted }, encoding) {
  const rows = parseDbf(dbf, encoding ?? cpg);
  if (!encoding && rows.some(hasUndecodedText))
    throw createEncodingError(NOT_UTF8_REASON);

  // Left on their grid: shpjs would convert them without a datum shift that it does not know.
  const geometries = parseShp(shp);
  if (geometries.length !== rows.length)
    throw new RangeError(
      `${name} has ${geometries.length} shapes and ${rows.length} rows`,
    );

  const features = rows
    .map((properties, index) => ({ properties, geometry: geometries[index] }))
    .filter((feature, index) => !isDeleted(index));
  return { ...createFeatureSheet(features, toCell), name, epsg: prj };
}

/** One Sheet for each shapefile among a ZIP archive's `entries`. */
export async function readShapefiles(entries, encoding) {
  const sheets = [];
  let cellCount = 0;
  for (const entry of entries.filter(({ name }) =>
    SHAPEFILE_EXTENSION.test(name),
  )) {
    const layer = await unpackLayer(entry, entries);
    if (layer.rowCount > MAX_IMPORT_ROWS) throw createRowLimitError();
    cellCount += layer.rowCount * layer.columnCount;
    if (cellCount > MAX_CELL_COUNT) throw createUnpackedSizeError();
    sheets.push(parseLayer(layer, encoding));
  }
  return sheets;
}
