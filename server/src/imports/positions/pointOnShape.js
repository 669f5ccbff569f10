import { along } from "@turf/along";
import { length } from "@turf/length";
import max from "lodash/max.js";
import maxBy from "lodash/maxBy.js";
import min from "lodash/min.js";
import unzip from "lodash/unzip.js";
import polylabel from "polylabel";

// As fractions of a polygon's extent. Only a long, narrow polygon needs the slower, finer search.
const SEARCH_PRECISIONS = [1 / 50, 1 / 2000];

function getLineLength(coordinates) {
  return length({ type: "LineString", coordinates });
}

function findLineMidpoint(coordinates) {
  return along(
    { type: "LineString", coordinates },
    getLineLength(coordinates) / 2,
  ).geometry.coordinates;
}

// The point farthest from any edge. A centroid can lie outside a curved park, or in its lake.
function findInnermostPoint(rings) {
  const [outerRing] = rings;
  const extent = max(
    unzip(outerRing).map((values) => max(values) - min(values)),
  );
  if (!(extent > 0)) return outerRing[0];
  for (const fraction of SEARCH_PRECISIONS) {
    const point = polylabel(rings, extent * fraction);
    if (point.distance > 0) return [point[0], point[1]];
  }
  return outerRing[0];
}

const POINT_FINDERS = {
  Point: (point) => point,
  MultiPoint: (points) => points[0],
  LineString: findLineMidpoint,
  MultiLineString: (lines) => findLineMidpoint(maxBy(lines, getLineLength)),
  Polygon: findInnermostPoint,
  MultiPolygon: (polygons) =>
    findInnermostPoint(
      maxBy(polygons, ([outerRing]) => getLineLength(outerRing)),
    ),
};

/** A `[lng, lat]` that lies on a GeoJSON geometry in degrees, or on the largest of its parts. */
export function findPointOnShape({ type, coordinates }) {
  if (!Object.hasOwn(POINT_FINDERS, type))
    throw new TypeError(`Unsupported geometry type: ${type}`);
  const isInRange = (value, index) =>
    Math.abs(value) <= (index % 2 === 0 ? 180 : 90);
  if (!coordinates.flat(Infinity).every(isInRange))
    throw new RangeError("coordinates must be in degrees");

  const point = POINT_FINDERS[type](coordinates);
  if (!point.every(Number.isFinite))
    throw new TypeError(`coordinates are not those of a ${type}`);
  return point;
}
