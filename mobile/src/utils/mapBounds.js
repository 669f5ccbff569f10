import { getBoundsAround } from "@townkeep/domain/geo.js";
import maxBy from "lodash/maxBy";
import minBy from "lodash/minBy";

const STREET_RADIUS_METERS = 160;
const PADDING_FRACTION = 0.12;
const MIN_PADDING_DEGREES = 0.0002;
const MIN_POSITION_PADDING_DEGREES = 0.001;

export const WORLD_BOUNDS = { west: -150, south: -50, east: 150, north: 65 };

export function getStreetBounds(position) {
  return getBoundsAround(position, STREET_RADIUS_METERS);
}

/** Adds a margin, so that pins on the edge stay in view and a single point has an area. */
export function padBounds(
  { west, south, east, north },
  minPaddingDegrees = MIN_PADDING_DEGREES,
) {
  const latPadding = Math.max(
    (north - south) * PADDING_FRACTION,
    minPaddingDegrees,
  );
  const lngPadding = Math.max(
    (east - west) * PADDING_FRACTION,
    minPaddingDegrees,
  );
  return {
    west: Math.max(-180, west - lngPadding),
    south: Math.max(-85, south - latPadding),
    east: Math.min(180, east + lngPadding),
    north: Math.min(85, north + latPadding),
  };
}

/** The smallest bounds that contain each of `boundsList`. */
export function mergeBounds(boundsList) {
  return boundsList.reduce((merged, bounds) => ({
    west: Math.min(merged.west, bounds.west),
    south: Math.min(merged.south, bounds.south),
    east: Math.max(merged.east, bounds.east),
    north: Math.max(merged.north, bounds.north),
  }));
}

/** Bounds that show each of `positions`, or undefined if it is empty. */
export function getPaddedBounds(positions) {
  if (positions.length === 0) return undefined;
  const bounds = {
    west: minBy(positions, "lng").lng,
    south: minBy(positions, "lat").lat,
    east: maxBy(positions, "lng").lng,
    north: maxBy(positions, "lat").lat,
  };
  return padBounds(bounds, MIN_POSITION_PADDING_DEGREES);
}
