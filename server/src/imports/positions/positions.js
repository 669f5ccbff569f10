/** Settles how a file's coordinates are to be read, and converts them to degrees. */
import { inferDecimalMark } from "@townkeep/domain/decimals.js";
import { getDistanceMeters, hasPosition } from "@townkeep/domain/geo.js";
import attempt from "lodash/attempt.js";
import isString from "lodash/isString.js";
import sortBy from "lodash/sortBy.js";
import unzip from "lodash/unzip.js";

import { toSlug } from "../values/cells.js";
import { findSrid, parseFirstVertex, parsePosition } from "./coordinates.js";
import { loadCoordinateSystem } from "./coordinateSystems.js";
import { createRowError, MissingOptionError, quoteCell } from "../errors.js";

const WGS84_EPSG = 4326;
const WGS84 = {
  isGrid: false,
  toDegrees: (point) => point,
  covers: () => true,
};

const MIN_INHABITED_LATITUDE = -56;
const MAX_INHABITED_LATITUDE = 72;
const NEARBY_METERS = 100_000;

function swapAxes([x, y]) {
  return [y, x];
}

// Many systems write 0, 0 for "unknown".
function isOrigin([x, y]) {
  return x === 0 && y === 0;
}

function isGridPoint(point) {
  const magnitudes = point.map(Math.abs);
  return Math.min(...magnitudes) > 180 || Math.max(...magnitudes) > 10_000;
}

function matchesMajority(points, predicate) {
  return points.filter(predicate).length > points.length / 2;
}

function listSamplePoints(rows, format) {
  return rows
    .map((cells) => attempt(parseFirstVertex, cells, format))
    .filter((point) => Array.isArray(point) && !isOrigin(point));
}

function chooseCoordinateSystem(epsg, points, warnings) {
  const system =
    !epsg || epsg === WGS84_EPSG ? WGS84 : loadCoordinateSystem(epsg);
  const hasGridPoints = matchesMajority(points, isGridPoint);
  if (hasGridPoints && !system.isGrid) {
    const example = points.find(isGridPoint).map(Math.round).join(", ");
    throw new MissingOptionError(
      "epsg",
      `Positions such as ${example} are on a map grid, not in degrees. What is the grid's EPSG code? Whoever made the file will know, and a GIS shows it in the layer's properties.`,
    );
  }
  if (system.isGrid && !hasGridPoints && points.length > 0) {
    warnings.add(
      `The positions are in degrees already, so ${system.name} is not used.`,
    );
    return WGS84;
  }
  return system;
}

function hasSwappedAxes(point, system, townCenter) {
  function rankPlausibility(candidate) {
    const [lng, lat] = system.toDegrees(candidate);
    const isInhabited =
      lat >= MIN_INHABITED_LATITUDE &&
      lat <= MAX_INHABITED_LATITUDE &&
      Math.abs(lng) <= 180;
    if (
      townCenter &&
      getDistanceMeters(townCenter, { lat, lng }) < NEARBY_METERS
    )
      return 2;
    return isInhabited && system.covers([lng, lat]) ? 1 : 0;
  }
  return rankPlausibility(swapAxes(point)) > rankPlausibility(point);
}

/** The median of each axis, which a few stray points do not move. */
function findMedianPosition(points) {
  const [lng, lat] = unzip(points).map(
    (values) => sortBy(values)[Math.floor(values.length / 2)],
  );
  return { lat, lng };
}

function createSwapError({ lat, lng, position }) {
  const columns = position
    ? { position: position.heading }
    : { lat: lat.heading, lng: lng.heading };
  const swapOptions = position
    ? { columns, swapCoordinates: true }
    : { columns: { lat: lng.heading, lng: lat.heading } };
  return new MissingOptionError(
    "columns",
    `Latitude and longitude look swapped in ${Object.values(columns).map(quoteCell).join(" and ")}: as written, the positions are far from where they are expected. Swap them?`,
    [
      { label: "Swap the coordinates", options: swapOptions },
      { label: "Keep the coordinates", options: { columns } },
    ],
  );
}

/**
 * The reader's `readPosition(cells)` returns `{ lat, lng }` with the `shape` of parsePosition, or
 * undefined for a row without a position. `rows` are the cells of some rows, by field.
 */
export function createPositionReader(
  rows,
  { mapping, options, declaredEpsg, townCenter, warnings },
) {
  const isLongitudeFirst = /(lng|lon[a-z]*)lat|^xy$/.test(
    toSlug(mapping.position?.heading ?? ""),
  );
  const orient = options.swapCoordinates ? swapAxes : (point) => point;
  const epsg =
    options.epsg ?? declaredEpsg ?? findSrid(mapping.position?.samples[0]);
  const system = chooseCoordinateSystem(
    epsg,
    listSamplePoints(rows, { isLongitudeFirst: true }),
    warnings,
  );
  const format = {
    isLongitudeFirst,
    isGrid: system.isGrid,
    decimalMark: system.isGrid
      ? inferDecimalMark(rows.map(({ lat }) => lat).filter(isString))
      : undefined,
  };

  const points = listSamplePoints(rows, format).map(orient);
  const { lat, lng, position } = options.columns;
  const isGuessed = !lat && !lng && !position && !options.swapCoordinates;
  if (
    isGuessed &&
    matchesMajority(points, (point) =>
      hasSwappedAxes(point, system, townCenter),
    )
  )
    throw createSwapError(mapping);
  if (
    matchesMajority(points, (point) => !system.covers(system.toDegrees(point)))
  )
    throw new MissingOptionError(
      "epsg",
      `These positions fall outside the area of ${system.name}. Check the code.`,
    );

  const transform = (point) =>
    isOrigin(point) ? point : system.toDegrees(orient(point));
  function readPosition(cells) {
    const srid = findSrid(cells.position);
    if (srid && srid !== (epsg ?? WGS84_EPSG) && !options.epsg)
      throw createRowError(
        `The position is in EPSG ${srid}, unlike the first row's. Import it in a file of its own.`,
      );

    const { point, shape } = parsePosition(cells, format, transform);
    if (!point || isOrigin(point)) return undefined;
    if (!system.covers(point))
      throw createRowError(
        `The position is outside the area of ${system.name}.`,
      );
    const [lng, lat] = point;
    return { lat, lng, shape };
  }

  const fileCenter = findMedianPosition(points.map(system.toDegrees));
  function checkPosition(values, warn) {
    if (
      hasPosition(values) &&
      getDistanceMeters(fileCenter, values) > NEARBY_METERS
    )
      warn(
        `the position is more than ${NEARBY_METERS / 1000} km from most of the others. Check it for a missing minus sign or a swap.`,
      );
  }
  return { systemName: system.name, readPosition, checkPosition };
}
