import { getDistanceMeters, hasPosition } from "@townkeep/domain/geo.js";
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
