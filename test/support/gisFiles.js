/** Small files in the formats that a GIS exports. */
import { buffer as readStream } from "node:stream/consumers";

import { ZipArchive } from "archiver";

const SHP_HEADER_BYTES = 100;
const SHP_TYPES = { Point: 1, Polygon: 5 };
const DBF_FIELD_BYTES = 30;

export function buildFeatureCollection(features) {
  return JSON.stringify({
    type: "FeatureCollection",
    features: features.map((feature) => ({ type: "Feature", ...feature })),
  });
}

export function buildKml(content) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${content}</Document></kml>`;
}

/** `files` maps each entry's name to its content. An undefined one is left out. */
export function zipFiles(files) {
  const archive = new ZipArchive({ zlib: { level: 1 } });
  for (const [name, content] of Object.entries(files)) {
    if (content !== undefined) archive.append(content, { name });
  }
  archive.finalize();
  return readStream(archive);
}

function encodeIntegers(values) {
  return Buffer.from(Int32Array.from(values).buffer);
}

function encodeDoubles(values) {
  return Buffer.from(Float64Array.from(values).buffer);
}

function encodeShape({ type, coordinates }) {
  const typeCode = encodeIntegers([SHP_TYPES[type]]);
  if (type === "Point")
    return Buffer.concat([typeCode, encodeDoubles(coordinates)]);

  const ringOffsets = coordinates.map(
    (ring, index) => coordinates.slice(0, index).flat().length,
  );
  const boundingBox = [0, 0, 0, 0];
  return Buffer.concat([
    typeCode,
    encodeDoubles(boundingBox),
    encodeIntegers([
      coordinates.length,
      coordinates.flat().length,
      ...ringOffsets,
    ]),
    encodeDoubles(coordinates.flat(2)),
  ]);
}

/** A .shp file of GeoJSON `geometries`: all points, or all polygons. */
export function buildShp(geometries) {
  const header = Buffer.alloc(SHP_HEADER_BYTES);
  header.writeInt32LE(SHP_TYPES[geometries[0].type], 32);
  const records = geometries
    .map(encodeShape)
    .flatMap((content, index) => [
      encodeIntegers([index + 1, content.length / 2]).swap32(),
      content,
    ]);
  return Buffer.concat([header, ...records]);
}

/** A .dbf file in Latin-1. `fieldTypes` maps each column to C, N or D, and a row may have `isDeleted`. */
export function buildDbf(fieldTypes, rows) {
  const names = Object.keys(fieldTypes);
  const header = Buffer.alloc(32);
  header.writeUInt32LE(rows.length, 4);
  header.writeUInt16LE(33 + 32 * names.length, 8);
  header.writeUInt16LE(1 + DBF_FIELD_BYTES * names.length, 10);
  const descriptors = names.map((name) => {
    const descriptor = Buffer.alloc(32);
    descriptor.write(name);
    descriptor.write(fieldTypes[name], 11);
    descriptor.writeUInt8(DBF_FIELD_BYTES, 16);
    return descriptor;
  });
  const records = rows.map(
    (row) =>
      (row.isDeleted ? "*" : " ") +
      names
        .map((name) => String(row[name] ?? "").padEnd(DBF_FIELD_BYTES))
        .join(""),
  );
  return Buffer.concat([
    header,
    ...descriptors,
    Buffer.from(`\r${records.join("")}`, "latin1"),
  ]);
}
