/** Parses the cells that hold a position into a point `[x, y]` and a shape. */
import { wktToGeoJSON } from "@terraformer/wkt";
import {
  hasFractionMark,
  MAX_COORDINATES_LENGTH,
  parseAngle,
  splitCoordinatePair,
} from "@townkeep/domain/coordinates.js";
import flattenDeep from "lodash/flattenDeep.js";
import identity from "lodash/identity.js";
import isObject from "lodash/isObject.js";

import { parseNumberCell } from "../values/cells.js";
import { createRowError, quoteCell } from "../errors.js";
import { findPointOnShape } from "./pointOnShape.js";
import { listMembers, normalizeShape } from "./shapes.js";

const SRID_PREFIX = /^SRID=(\d{4,6});\s*/i;
const WKT_START =
  /^(SRID=\d+;\s*)?(MULTI)?(POINT|LINESTRING|POLYGON|GEOMETRYCOLLECTION)\s?(Z|M|ZM)?\s*(\(|EMPTY)/i;
const GEOJSON_START = /^\{\s*"(type|coordinates)"/;
const ANGLE_MARK = /[°º]|[NSEW]$/i;

/** Returns NaN when `cell` is not a coordinate. */
function parseCoordinate(cell, { isGrid, decimalMark }) {
  if (typeof cell === "number") return cell;
  if (cell.length > MAX_COORDINATES_LENGTH) return NaN;

  if (ANGLE_MARK.test(cell)) return parseAngle(cell);
  // Degrees never reach a thousand, so their only separator is a decimal mark.
  const degreeMark = cell.includes(",") ? "," : ".";
  return parseNumberCell(cell, isGrid ? decimalMark : degreeMark).value ?? NaN;
}

function isShape(cell) {
  return isObject(cell) || WKT_START.test(cell) || GEOJSON_START.test(cell);
}

function toGeometry(cell) {
  if (isObject(cell)) return cell;
  return cell.startsWith("{")
    ? JSON.parse(cell)
    : wktToGeoJSON(cell.replace(SRID_PREFIX, "").toUpperCase());
}

function parseGeometry(cell, transform) {
  return normalizeShape(toGeometry(cell), ([x, y]) => {
    const point = [parseCoordinate(x, {}), parseCoordinate(y, {})];
    if (isObject(x) || !point.every(Number.isFinite))
      throw new TypeError("coordinates must be finite numbers");
    return transform(point);
  });
}

function parseShape(cell, transform) {
  try {
    const shape = parseGeometry(cell, transform);
    const [point] = listMembers(shape).map(findPointOnShape);
    return { point, shape: shape.type === "Point" ? null : shape };
  } catch {
    throw createRowError("The shape is empty, damaged or off the map.");
  }
}

function parsePair(cell, format) {
  const values = splitCoordinatePair(String(cell))?.map((part) =>
    parseCoordinate(part, format),
  );
  if (!values?.every(Number.isFinite))
    throw createRowError(
      `${quoteCell(cell)} is not a position, such as 42.3601, -71.0589.`,
    );
  // By convention degrees are written latitude first, and grid coordinates easting first.
  return format.isGrid || format.isLongitudeFirst ? values : values.reverse();
}

function parseAxis(label, cell, format) {
  if (cell === undefined) throw createRowError(`${label} is empty.`);
  const value = parseCoordinate(cell, format);
  if (!Number.isFinite(value))
    throw createRowError(`${label}: ${quoteCell(cell)} is not a coordinate.`);
  return value;
}

/** Whether `cell` is a shape, or a pair of numbers that both have decimals. */
export function isPositionCell(cell) {
  if (isShape(cell)) return true;
  const parts = splitCoordinatePair(String(cell));
  return Boolean(
    parts?.every(
      (part) =>
        hasFractionMark(part) && Number.isFinite(parseCoordinate(part, {})),
    ),
  );
}

/** The EPSG code that extended WKT declares, as in "SRID=27700;POINT(…)". */
export function findSrid(cell) {
  const match = typeof cell === "string" && SRID_PREFIX.exec(cell);
  return match ? Number(match[1]) : undefined;
}

/**
 * `{ point, shape }` for a row's `lat`, `lng` and `position` cells, with neither when all are empty.
 * `shape` is a GeoJSON geometry, null if that is a single point, and undefined for plain coordinates.
 * `format` is `{ isGrid, decimalMark, isLongitudeFirst }`, and `transform` converts a vertex to degrees.
 */
export function parsePosition({ lat, lng, position }, format, transform) {
  if (lat !== undefined || lng !== undefined) {
    const y = parseAxis("Latitude", lat, format);
    return { point: transform([parseAxis("Longitude", lng, format), y]) };
  }
  if (position === undefined) return {};
  return isShape(position)
    ? parseShape(position, transform)
    : { point: transform(parsePair(position, format)) };
}

/** A row's point in the file's own coordinates. A shape is represented by its first vertex. */
export function parseFirstVertex(cells, format) {
  if (!isShape(cells.position))
    return parsePosition(cells, format, identity).point;
  const [{ coordinates }] = listMembers(
    parseGeometry(cells.position, identity),
  );
  return flattenDeep(coordinates).slice(0, 2);
}
