import { useMemo } from "react";
import { formatPosition, hasPosition } from "@townkeep/domain/geo.js";

import { getStreetBounds } from "../../utils/mapBounds";
import FactRow from "../ui/FactRow";
import MapPanel from "./MapPanel";

function PinMap({ lat, lng }) {
  const bounds = useMemo(() => getStreetBounds({ lat, lng }), [lat, lng]);
  return (
    <MapPanel
      height={200}
      bounds={bounds}
      markers={[{ key: "pin", lat, lng, count: 1, label: "Pin" }]}
    />
  );
}

/** A record's address and coordinates, with a small map when it has a position. */
export default function LocationFacts({ record }) {
  const positionText = hasPosition(record) ? formatPosition(record) : "No pin";
  return (
    <>
      <FactRow
        icon="location-outline"
        label="Location"
        value={record.address ?? positionText}
        subtitle={record.address && positionText}
      />
      {hasPosition(record) && <PinMap lat={record.lat} lng={record.lng} />}
    </>
  );
}
