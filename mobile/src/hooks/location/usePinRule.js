import { useState } from "react";
import { hasPosition } from "@townkeep/domain/geo.js";

/**
 * Whether a form insists on a pin. It does unless its LocationField reports that the map is
 * unavailable, or `record` was stored without one.
 */
export function usePinRule(record) {
  const [isMapUnavailable, setIsMapUnavailable] = useState(false);
  return {
    isPinRequired: !isMapUnavailable && (!record || hasPosition(record)),
    onMapUnavailableChange: setIsMapUnavailable,
  };
}
