/** A shapefile is several files of one name: shapes (.shp), attributes (.dbf), grid (.prj) and encoding (.cpg). */
import path from "node:path";

import { createFieldError } from "@townkeep/domain/errors.js";
import { MAX_IMPORT_ROWS } from "@townkeep/domain/limits.js";
import range from "lodash/range.js";
import moment from "moment-timezone";
import { parseDbf, parseShp } from "shpjs";

import { compactObject } from "../compactObject.js";
import { createRowLimitError, quoteCell } from "../errors.js";
import { createEncodingError, NOT_UTF8_REASON } from "./encodings.js";
import {
  createFeatureSheet,
  createLayerSizeError,
  MAX_LAYER_ITEM_COUNT,
} from "./featureSheet.js";
import { SHAPEFILE_EXTENSION } from "./zipArchive.js";

const VERTEX_BYTES = 16;
const CELLS_PER_ITEM = 2;
const DBF_BATCH_SIZE = 1000;
const DBF_ROW_COUNT_OFFSET = 4;
const DBF_DESCRIPTOR_BYTES = 32;
const DBF_DELETED_FLAG = "*".charCodeAt(0);
const REPLACEMENT_CHARACTER = "\ufffd";
const MAX_SIDECAR_TEXT_BYTES = 10_000;

/** Reads the header, since shpjs neither limits a table's size nor leaves out its deleted rows. */
function describeTable(dbf) {
  const headerBytes = dbf.readUInt16LE(8);
  const rowBytes = dbf.readUInt16LE(10);
  return {
    headerBytes,
    rowBytes,
    rowCount: dbf.readUInt32LE(DBF_ROW_COUNT_OFFSET),
    columnCount: Math.floor(headerBytes / DBF_DESCRIPTOR_BYTES) - 1,
    isDeleted: (index) =>
      dbf[headerBytes + index * rowBytes] === DBF_DELETED_FLAG,
  };
}

function hasUndecodedText(row) {
  return [...Object.keys(row), ...Object.values(row)].some(
    (value) =>
      typeof value === "string" && value.includes(REPLACEMENT_CHARACTER),
  );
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

/** Parses the table in batches, so that only one batch of shpjs's large row objects is in memory. */
function parseRows({ dbf, headerBytes, rowBytes, rowCount }, encoding) {
  return range(0, rowCount, DBF_BATCH_SIZE).flatMap((firstIndex) => {
    const batchRowCount = Math.min(DBF_BATCH_SIZE, rowCount - firstIndex);
    const start = headerBytes + firstIndex * rowBytes;
    const batch = Buffer.concat([
      dbf.subarray(0, headerBytes),
      dbf.subarray(start, start + batchRowCount * rowBytes),
    ]);
    batch.writeUInt32LE(batchRowCount, DBF_ROW_COUNT_OFFSET);
    // shpjs reads the underlying ArrayBuffer, which a small Buffer shares with others.
    return parseDbf(new Uint8Array(batch), encoding).map(compactObject);
  });
}

function parseLayer(layer, encoding) {
  const { name, shp, prj, cpg, isDeleted } = layer;
  const rows = parseRows(layer, encoding ?? cpg);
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
  let itemCount = 0;
  for (const entry of entries.filter(({ name }) =>
    SHAPEFILE_EXTENSION.test(name),
  )) {
    const layer = await unpackLayer(entry, entries);
    if (layer.rowCount > MAX_IMPORT_ROWS) throw createRowLimitError();
    itemCount +=
      (layer.rowCount * layer.columnCount) / CELLS_PER_ITEM +
      layer.shp.length / VERTEX_BYTES;
    if (itemCount > MAX_LAYER_ITEM_COUNT) throw createLayerSizeError();
    sheets.push(parseLayer(layer, encoding));
  }
  return sheets;
}
