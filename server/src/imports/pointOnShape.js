import { along } from "@turf/along";
import { length } from "@turf/length";
import maxBy from "lodash/maxBy.js";
import polylabel from "polylabel";

// About 10 cm for each kilometer of outline, which bounds the search on a long, narrow shape.
const POLYGON_PRECISION_DEGREES = 0.000001;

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
  const [lng, lat] = polylabel(
    rings,
    POLYGON_PRECISION_DEGREES * Math.max(1, getLineLength(rings[0])),
  );
  return [lng, lat];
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
  const point = POINT_FINDERS[type](coordinates);
  if (!point.every(Number.isFinite))
    throw new TypeError(`coordinates are not those of a ${type}`);
  return point;
}
