import { bbox } from "@turf/bbox";
import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";

import { selectPage } from "../../db/pagination.js";
import { createRowMapper, getStatement } from "../../db/statements.js";
import { hasOrderRefreshes } from "../workOrders/orderRefreshes.js";

const SELECT_DISTRICT = `
  SELECT id, name, sort_index AS sortIndex, created_at AS createdAt, updated_at AS updatedAt FROM districts`;

// A boundary can have thousands of points, so it is parsed once per revision, not once per order.
const boundariesByDistrictId = new Map();

function getBoundary(db, { id, revision }) {
  if (boundariesByDistrictId.get(id)?.revision !== revision) {
    const sql = "SELECT boundary_json FROM districts WHERE id = ?";
    const boundary = JSON.parse(getStatement(db, sql).pluck().get(id));
    boundariesByDistrictId.set(id, { revision, boundary });
  }
  return boundariesByDistrictId.get(id).boundary;
}

/** Null outside every district and without a position. On a shared border, the first district by name. */
export function findDistrictIdAt(db, orgId, { lat = null, lng = null }) {
  if (lat === null) return null;
  const candidates = getStatement(
    db,
    `SELECT id, revision FROM districts
     WHERE org_id = ? AND ? BETWEEN south AND north AND ? BETWEEN west AND east ORDER BY sort_index`,
  ).all(orgId, lat, lng);
  const district = candidates.find((candidate) =>
    booleanPointInPolygon([lng, lat], getBoundary(db, candidate)),
  );
  return district?.id ?? null;
}

export function findDistrict(db, orgId, id) {
  const sql = `${SELECT_DISTRICT} WHERE org_id = ? AND id = ?`;
  return getStatement(db, sql).get(orgId, id);
}

export function listAllDistricts(db, orgId) {
  const sql = `${SELECT_DISTRICT} WHERE org_id = ? ORDER BY sort_index`;
  return getStatement(db, sql).all(orgId);
}

/** Each district as `{ id, name, geometry }`. */
export function listDistrictAreas(db, orgId) {
  const sql =
    "SELECT id, name, boundary_json AS geometry FROM districts WHERE org_id = ? ORDER BY sort_index";
  return getStatement(db, sql)
    .all(orgId)
    .map(createRowMapper({ jsonFields: ["geometry"] }));
}

export function listDistricts(db, orgId, { q, ...page }) {
  return selectPage(
    db,
    {
      select: SELECT_DISTRICT,
      conditions: ["org_id = @orgId", q && "contains_search_text(name, @q)"],
      params: { orgId, q },
      sortKeys: { sortIndex: "sort_index" },
    },
    page,
  );
}

/** The number of orders in each district and in all. They are provisional while `reassigning`. */
export function countOrdersByDistrict(db, orgId) {
  const items = getStatement(
    db,
    `SELECT id, name, (SELECT count(*) FROM work_orders WHERE district_id = d.id) AS orderCount
     FROM districts d WHERE org_id = ? ORDER BY sort_index`,
  ).all(orgId);
  const orderCount = getStatement(
    db,
    "SELECT total(order_count) FROM work_order_counts WHERE org_id = ?",
  )
    .pluck()
    .get(orgId);
  return {
    items,
    orderCount,
    reassigning: hasOrderRefreshes(db, orgId, "district"),
  };
}

/** Inserts the district, or replaces the one with its `id`. `boundary` is a GeoJSON MultiPolygon. */
export function saveDistrict(db, orgId, { boundary, ...district }) {
  const [west, south, east, north] = bbox(boundary);
  getStatement(
    db,
    `INSERT INTO districts (id, org_id, name, sort_index, boundary_json, revision, west, south, east, north, created_at, updated_at)
     VALUES (@id, @orgId, @name, @sortIndex, @boundaryJson, hex(randomblob(8)), @west, @south, @east, @north, @now, @now)
     ON CONFLICT (id) DO UPDATE SET
       name = @name, sort_index = @sortIndex, boundary_json = @boundaryJson, revision = excluded.revision,
       west = @west, south = @south, east = @east, north = @north, updated_at = @now`,
  ).run({
    ...district,
    orgId,
    boundaryJson: JSON.stringify(boundary),
    west,
    south,
    east,
    north,
  });
}

export function deleteOtherDistricts(db, orgId, keptIds) {
  getStatement(
    db,
    "DELETE FROM districts WHERE org_id = ? AND id NOT IN (SELECT value FROM json_each(?))",
  ).run(orgId, JSON.stringify(keptIds));
}
