/** A position is `{ lat, lng }` in degrees. Bounds are `{ west, south, east, north }`. */

export const METERS_PER_DEGREE = 111_195;

/** The side of a cluster cell: a quarter of a 256-pixel map tile. It halves with each zoom level. */
export const CELL_DEGREES_AT_ZOOM_0 = 90;

function getLongitudeScale(lat) {
  return Math.cos((lat * Math.PI) / 180);
}

export function hasPosition(record) {
  return typeof record.lat === "number" && typeof record.lng === "number";
}

/** Equirectangular approximation, accurate to well under a meter at street distances. */
export function getDistanceMeters(first, second) {
  const eastDegrees = (second.lng - first.lng) * getLongitudeScale(first.lat);
  return Math.hypot(eastDegrees, second.lat - first.lat) * METERS_PER_DEGREE;
}

export function getBoundsAround({ lat, lng }, radiusMeters) {
  const latDelta = radiusMeters / METERS_PER_DEGREE;
  const lngDelta = latDelta / getLongitudeScale(lat);
  return {
    west: lng - lngDelta,
    south: lat - latDelta,
    east: lng + lngDelta,
    north: lat + latDelta,
  };
}

export function getBoundsCenter({ west, south, east, north }) {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function getBoundsDiagonalMeters({ west, south, east, north }) {
  return getDistanceMeters(
    { lat: south, lng: west },
    { lat: north, lng: east },
  );
}

/** The API's `bbox` parameter. */
export function formatBbox({ west, south, east, north }) {
  return [west, south, east, north].join(",");
}

export function formatPosition({ lat, lng }) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
