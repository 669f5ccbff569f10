import { formatNumber, formatOrderLocation } from "@townkeep/domain/format.js";
import { getDistanceMeters, hasPosition } from "@townkeep/domain/geo.js";

import { joinFacts } from "../text";

export function describeLocation(record, search) {
  const distance =
    hasPosition(record) &&
    hasPosition(search) &&
    `${formatNumber(Math.round(getDistanceMeters(search, record)))} m from the pin`;
  return joinFacts(formatOrderLocation(record), distance);
}
