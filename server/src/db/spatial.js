/** Queries over tables with `lat` and `lng` columns. */
import {
  CELL_DEGREES_AT_ZOOM_0,
  getBoundsAround,
  getDistanceMeters,
} from "@townkeep/domain/geo.js";
import sortBy from "lodash/sortBy.js";

import { getStatement } from "./statements.js";

// A box of 20 cells can touch 21, and 21 × 21 is below the limit of 500 clusters.
const MAX_CELLS_PER_AXIS = 20;
const MAX_ZOOM = 22;
// Row and column in one integer, which SQLite sorts faster than a pair.
const CELL_NUMBER = `(CAST((lat + 90) / @cellDegrees AS INTEGER) << 32) + CAST((lng + 180) / @cellDegrees AS INTEGER)`;

/** Takes the parameters `west`, `south`, `east` and `north`. */
export function buildBoundsCondition({ west, east }) {
  return `lat BETWEEN @south AND @north AND (lng >= @west ${west <= east ? "AND" : "OR"} lng <= @east)`;
}

// Cell sizes are powers of two on a fixed grid, so clusters do not move while the map pans.
function getCellDegrees({ west, south, east, north }, zoom) {
  const width = west <= east ? east - west : east - west + 360;
  const minimumDegrees = Math.max(width, north - south) / MAX_CELLS_PER_AXIS;
  const finestLevel = Math.floor(
    Math.log2(CELL_DEGREES_AT_ZOOM_0 / minimumDegrees),
  );
  return (
    CELL_DEGREES_AT_ZOOM_0 /
    2 ** Math.min(Math.floor(zoom ?? MAX_ZOOM), finestLevel)
  );
}

/**
 * Groups the rows of `from` (aliased `r`) that meet `conditions` on a grid. A single record has
 * its `id` and `label`; a cluster has its `bounds`.
 */
export function selectClusters(
  db,
  { tableName, from, labelColumn, conditions, params },
  { bbox, zoom },
) {
  const rows = getStatement(
    db,
    `SELECT c.*, single.id, single.${labelColumn} AS label
     FROM (
       SELECT avg(lat) AS lat, avg(lng) AS lng, count(*) AS count, min(r.seq) AS seq,
              min(lng) AS west, min(lat) AS south, max(lng) AS east, max(lat) AS north
       FROM ${from} WHERE ${conditions.filter(Boolean).join(" AND ")}
       GROUP BY ${CELL_NUMBER}
     ) c LEFT JOIN ${tableName} single ON c.count = 1 AND single.seq = c.seq`,
  ).all({ ...params, cellDegrees: getCellDegrees(bbox, zoom) });

  const items = rows.map(
    ({ lat, lng, count, id, label, west, south, east, north }) =>
      count === 1
        ? { lat, lng, count, id, label }
        : { lat, lng, count, bounds: { west, south, east, north } },
  );
  return { items };
}

/** Rows of `select` within `radiusMeters` of `position`, nearest first, with `distanceMeters`. */
export function selectNearby(
  db,
  { select, conditions, params },
  position,
  radiusMeters,
) {
  const bounds = getBoundsAround(position, radiusMeters);
  const sql = `${select} WHERE ${[...conditions, buildBoundsCondition(bounds)].join(" AND ")}`;
  const rows = getStatement(db, sql)
    .all({ ...params, ...bounds })
    .map((row) => ({
      ...row,
      distanceMeters: Math.round(getDistanceMeters(position, row)),
    }))
    .filter((row) => row.distanceMeters <= radiusMeters);
  return sortBy(rows, "distanceMeters");
}
