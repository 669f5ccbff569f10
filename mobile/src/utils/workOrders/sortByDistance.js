import { getDistanceMeters, hasPosition } from "@townkeep/domain/geo.js";
import round from "lodash/round";
import sortBy from "lodash/sortBy";

/** `records` with their `distanceMeters` from `position`, nearest first. Those with no pin go last. */
export function sortByDistance(records, position) {
  return sortBy(
    records.map((record) =>
      hasPosition(record)
        ? { ...record, distanceMeters: getDistanceMeters(position, record) }
        : record,
    ),
    "distanceMeters",
  );
}

export function formatDistance(meters) {
  const roundedMeters = round(meters, -1);
  return roundedMeters < 1000
    ? `${roundedMeters} m`
    : `${round(meters / 1000, 1)} km`;
}
