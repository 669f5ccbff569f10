import { useMemo, useState } from "react";
import { CELL_DEGREES_AT_ZOOM_0 } from "@townkeep/domain/geo.js";
import { formatCount, formatNumber } from "@townkeep/domain/format.js";
import groupBy from "lodash/groupBy";
import meanBy from "lodash/meanBy";

import { getPaddedBounds } from "../../utils/mapBounds";
import MapPanel from "../map/MapPanel";
import Panel from "../ui/Panel";
import Typography from "../ui/Typography";

const MAP_HEIGHT = 280;

function isInBounds({ lat, lng }, { west, south, east, north }) {
  const isInLongitude =
    west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return isInLongitude && lat >= south && lat <= north;
}

/** The visible `points` by grid cell. These rows are not stored yet, so the server cannot cluster them. */
function groupByCell(points, { bounds, zoom }) {
  const cellDegrees = CELL_DEGREES_AT_ZOOM_0 / 2 ** Math.floor(zoom);
  return groupBy(
    points.filter((point) => isInBounds(point, bounds)),
    ({ lat, lng }) =>
      `${Math.floor(lat / cellDegrees)},${Math.floor(lng / cellDegrees)}`,
  );
}

/** Where a file's rows land. `map` is the preview's `{ count, points }`. */
export default function ImportMapPanel({ map }) {
  const { count, points } = map;
  const fileBounds = useMemo(() => getPaddedBounds(points), [points]);
  const [viewport, setViewport] = useState(null);
  const [focus, setFocus] = useState(null);

  const markers = Object.entries(
    viewport ? groupByCell(points, viewport) : {},
  ).map(([cellKey, cellPoints]) => ({
    key: `${cellKey},${cellPoints.length}`,
    lat: meanBy(cellPoints, "lat"),
    lng: meanBy(cellPoints, "lng"),
    count: cellPoints.length,
    label: formatCount(cellPoints.length, "row"),
    onPress: () => setFocus({ points, bounds: getPaddedBounds(cellPoints) }),
  }));
  const sampleNote =
    points.length < count
      ? `Showing ${formatNumber(points.length)} of ${formatNumber(count)} rows. `
      : "";

  return (
    <Panel title="On the map" icon="map-outline">
      <MapPanel
        height={MAP_HEIGHT}
        bounds={focus?.points === points ? focus.bounds : fileBounds}
        markers={markers}
        onViewportChange={setViewport}
      />
      <Typography variant="caption">
        {sampleNote}If this is not your area, check the position columns.
      </Typography>
    </Panel>
  );
}
