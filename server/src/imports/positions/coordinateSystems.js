import { createRequire } from "node:module";

import proj4 from "proj4";

import { MissingOptionError } from "../errors.js";

const require = createRequire(import.meta.url);

const SUPPORTED_KINDS = [
  "CRS-PROJCRS",
  "CRS-GEOGCRS",
  "CRS-GEOG3DCRS",
  "CRS-COMPOUNDCRS",
];
// Countries use one UTM zone far beyond its nominal width.
const LONGITUDE_MARGIN_DEGREES = 15;
const LATITUDE_MARGIN_DEGREES = 2;
// No single shift keeps NAD27 within 10 m across North America.
const NAD27_CODE = "4267";

const DATUM_SHIFT = / \+(towgs84|nadgrids)=("[^"]*"|\S+)/g;
const SATELLITE_DATUM =
  /\+(ellps=(GRS80|WGS84)|datum=(WGS84|NAD83)|nadgrids=@null)\b/;
const WKT_SPHEROID = /SPHEROID\["[^"]*",([\d.]+),([\d.]+)/;
const WKT_GEOGRAPHIC_CODE =
  /PRIMEM\[.*?UNIT\[.*?\]\],AUTHORITY\["EPSG","(\d+)"\]/;

function findDefinition(epsg) {
  try {
    return require(`epsg-index/s/${epsg}.json`);
  } catch (error) {
    if (error.code === "MODULE_NOT_FOUND") return undefined;
    throw error;
  }
}

/**
 * Returns undefined when the datum's shift to WGS 84 is unknown. For older datums the shift comes
 * from proj4's own table: epsg-index names grid files that it lacks (27700), or gives rotations
 * in the wrong unit (28992), and either moves points by 100 m or more.
 */
function createProjection({ proj4: projString, wkt }) {
  if (SATELLITE_DATUM.test(projString)) return new proj4.Proj(projString);

  const spheroid = WKT_SPHEROID.exec(wkt);
  const geographicCode = WKT_GEOGRAPHIC_CODE.exec(wkt)?.[1];
  if (!spheroid || !geographicCode || geographicCode === NAD27_CODE)
    return undefined;
  const projection = new proj4.Proj(
    `${projString.replace(DATUM_SHIFT, "")} +datum=EPSG_${geographicCode} +a=${spheroid[1]} +rf=${spheroid[2]}`,
  );
  return projection.datum.datum_params ? projection : undefined;
}

function isConvertible({ kind, proj4: projString }) {
  const methodName = /\+proj=(\S+)/.exec(projString)?.[1];
  return (
    SUPPORTED_KINDS.includes(kind) &&
    Boolean(proj4.Proj.projections.get(methodName))
  );
}

/** Returns `{ name, isGrid, toDegrees(point), covers(point) }`, where a point is `[x, y]`. */
export function loadCoordinateSystem(epsg) {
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

  const converter = proj4(projection, "WGS84");
  const [north, west, south, east] = definition.bbox;
  return {
    name,
    isGrid: !definition.proj4.includes("+proj=longlat"),
    // The second argument honors axes that point west or south.
    toDegrees: (point) => converter.forward(point, true),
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
