import { createRequire } from "node:module";

import attempt from "lodash/attempt.js";
import once from "lodash/once.js";

import { MissingOptionError, quoteCell } from "../errors.js";
import { findGeographicDefinition } from "./datumNames.js";

const require = createRequire(import.meta.url);
// Most files are in degrees, and loading proj4 takes longer than importing a small one.
const loadProj4 = once(() => require("proj4"));

const SUPPORTED_KINDS = [
  "CRS-PROJCRS",
  "CRS-GEOGCRS",
  "CRS-GEOG3DCRS",
  "CRS-COMPOUNDCRS",
];
// Countries use one UTM zone far beyond its nominal width.
const LONGITUDE_MARGIN_DEGREES = 15;
const LATITUDE_MARGIN_DEGREES = 2;
// Geographic systems that convert more than 25 m from PROJ's answer. Most, like NAD27 (4267), need
// another shift in each region.
const INACCURATE_GEOGRAPHIC_CODES = new Set([
  4131, 4132, 4142, 4144, 4147, 4160, 4208, 4214, 4220, 4224, 4239, 4240, 4248,
  4267, 4281, 4292, 4620, 4630, 4695, 4718, 4727, 4764, 4901, 6990,
]);
// With the wrong sign, this moves a point by 6 m.
const MAX_HARMLESS_ROTATION_ARCSECONDS = 0.1;
// Converted positions are rounded to about a centimeter.
const STEPS_PER_DEGREE = 1e7;

const DATUM_SHIFT = / \+(towgs84|nadgrids)=("[^"]*"|\S+)/g;
const SATELLITE_DATUM =
  /\+(ellps=(GRS80|WGS84)|datum=(WGS84|NAD83)|nadgrids=@null)\b/;
const WKT_SPHEROID = /SPHEROID\["[^"]*",([\d.]+),([\d.]+)/;
const WKT_GEOGRAPHIC_CODE =
  /PRIMEM\[.*?UNIT\[.*?\]\],AUTHORITY\["EPSG","(\d+)"\]/;
const WKT_DATUM_SHIFT = /,\s*TOWGS84\[[^\]]*\]/;
// proj4 ignores some of the parameters that ESRI gives these methods.
const MISREAD_WKT_METHOD =
  /PROJECTION\[\s*"(Mercator|Transverse_Mercator_South_Orientated)"/;
const WKT_DATUM_END = /\]\s*,\s*PRIMEM/;

function findDefinition(epsg) {
  try {
    return require(`epsg-index/s/${epsg}.json`);
  } catch (error) {
    if (error.code === "MODULE_NOT_FOUND") return undefined;
    throw error;
  }
}

function hasRotation(projString) {
  const shift = /\+towgs84=(\S+)/.exec(projString)?.[1].split(",") ?? [];
  return shift
    .slice(3, 6)
    .some((angle) => Math.abs(angle) > MAX_HARMLESS_ROTATION_ARCSECONDS);
}

/**
 * Returns undefined when the datum's shift to WGS 84 is unknown. For older or rotated datums the
 * shift comes from proj4's own table: epsg-index names grid files that it lacks (27700), or gives
 * rotations in the wrong unit (28992) or sign (2039), and each moves points by 100 m or more.
 */
function createProjection({ proj4: projString, wkt }) {
  const proj4 = loadProj4();
  const geographicCode = Number(WKT_GEOGRAPHIC_CODE.exec(wkt)?.[1]);
  if (INACCURATE_GEOGRAPHIC_CODES.has(geographicCode)) return undefined;
  if (SATELLITE_DATUM.test(projString) && !hasRotation(projString))
    return new proj4.Proj(projString);

  const spheroid = WKT_SPHEROID.exec(wkt);
  if (!spheroid || !geographicCode) return undefined;
  const projection = new proj4.Proj(
    `${projString.replace(DATUM_SHIFT, "")} +datum=EPSG_${geographicCode} +a=${spheroid[1]} +rf=${spheroid[2]}`,
  );
  return projection.datum.datum_params ? projection : undefined;
}

function isConvertible({ kind, proj4: projString }) {
  const methodName = /\+proj=(\S+)/.exec(projString)?.[1];
  return (
    SUPPORTED_KINDS.includes(kind) &&
    Boolean(loadProj4().Proj.projections.get(methodName))
  );
}

function roundDegrees(degrees) {
  return Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
}

function createSystem({ name, projection, bbox, enforceAxis }) {
  const proj4 = loadProj4();
  const converter = proj4(projection, "WGS84");
  const [north, west, south, east] = bbox;
  return {
    name,
    isGrid: projection.projName !== "longlat",
    toDegrees: (point) =>
      converter.forward(point, enforceAxis).map(roundDegrees),
    covers([lng, lat]) {
      const isWithinWest = lng >= west - LONGITUDE_MARGIN_DEGREES;
      const isWithinEast = lng <= east + LONGITUDE_MARGIN_DEGREES;
      return (
        lat >= south - LATITUDE_MARGIN_DEGREES &&
        lat <= north + LATITUDE_MARGIN_DEGREES &&
        (west <= east
          ? isWithinWest && isWithinEast
          : isWithinWest || isWithinEast)
      );
    },
  };
}

function loadEpsgSystem(epsg) {
  const definition = findDefinition(epsg);
  if (!definition)
    throw new MissingOptionError(
      "epsg",
      `There is no coordinate system with the EPSG code ${epsg}. Check the code.`,
    );

  const name = `${definition.name} (EPSG ${epsg})`;
  const projection = isConvertible(definition) && createProjection(definition);
  if (!projection) {
    throw new MissingOptionError(
      "epsg",
      `Positions in ${name} cannot be converted accurately. Check the code, or export the file again in WGS 84 (EPSG 4326).`,
    );
  }
  // enforceAxis honors axes that point west or south.
  return createSystem({
    name,
    projection,
    bbox: definition.bbox,
    enforceAxis: true,
  });
}

/** The projection of `wkt`, with the datum shift of the EPSG definition of its geographic system. */
function createWktProjection(wkt, geographicDefinition) {
  const proj4 = loadProj4();
  const datumProjection = createProjection(geographicDefinition);
  if (!datumProjection || MISREAD_WKT_METHOD.test(wkt)) return undefined;
  const shift = datumProjection.datum_params ?? [0, 0, 0];
  return new proj4.Proj(
    wkt
      .replace(WKT_DATUM_SHIFT, "")
      .replace(WKT_DATUM_END, `,TOWGS84[${shift}]$&`),
  );
}

function loadWktSystem(wkt) {
  const name = /"([^"]{1,200})"/.exec(wkt)?.[1].replaceAll("_", " ") ?? wkt;
  const definition = findGeographicDefinition(wkt);
  // proj4 throws for damaged WKT, and for a method that it lacks.
  const projection =
    definition && attempt(createWktProjection, wkt, definition);
  if (!(projection instanceof loadProj4().Proj))
    throw new MissingOptionError(
      "epsg",
      `The file's own description of its grid, ${quoteCell(name)}, is not enough to convert it accurately. Give the grid's EPSG code, or export the file again in WGS 84 (EPSG 4326).`,
    );
  // A shapefile's x is east and its y is north, whichever axes the WKT lists.
  return createSystem({
    name,
    projection,
    bbox: definition.bbox,
    enforceAxis: false,
  });
}

/** Returns `{ name, isGrid, toDegrees(point), covers(point) }`, where a point is `[x, y]`. */
export function loadCoordinateSystem(epsgOrWkt) {
  return typeof epsgOrWkt === "string"
    ? loadWktSystem(epsgOrWkt)
    : loadEpsgSystem(epsgOrWkt);
}
