import { getBoundsAround, hasPosition } from "@townkeep/domain/geo.js";
import compact from "lodash/compact.js";
import uniq from "lodash/uniq.js";
import unzip from "lodash/unzip.js";

import { buildBoundsCondition } from "../../db/spatial.js";
import { getStatement } from "../../db/statements.js";
import { findAsset } from "./assets.js";

const NEAREST_ASSET_COUNT = 50;
const SEARCH_RADII_METERS = [100, 400, 1600, 6400];
const ORDER_RADIUS_METERS = 250;
const MAX_ASSETS_AROUND_ORDERS = 1000;

// Within a town the earth is flat enough to rank by the squared distance in degrees.
function listNearestIds(db, orgId, position, radiusMeters, limit) {
  const bounds = getBoundsAround(position, radiusMeters);
  const { lat, lng } = position;
  const sql = `
    SELECT (SELECT id FROM assets WHERE seq = nearest.seq) FROM (
      SELECT seq, pow(lat - @lat, 2) + pow((lng - @lng) * cos(radians(@lat)), 2) AS distance
      FROM assets INDEXED BY assets_by_position
      WHERE org_id = @orgId AND NOT archived AND ${buildBoundsCondition(bounds)}
      ORDER BY distance LIMIT +@limit
    ) nearest ORDER BY distance`;
  return getStatement(db, sql)
    .pluck()
    .all({ ...bounds, lat, lng, orgId, limit });
}

/** Nearest first. The search widens until it has a full page. */
export function listNearestAssets(db, orgId, position) {
  let ids;
  for (const radius of SEARCH_RADII_METERS) {
    ids = listNearestIds(db, orgId, position, radius, NEAREST_ASSET_COUNT);
    if (ids.length === NEAREST_ASSET_COUNT) break;
  }
  return ids.map((id) => findAsset(db, orgId, id));
}

/** The assets of the member's unfinished orders, then each order's nearest, second nearest and so on. */
export function listAssetsAroundOrders(db, { id: memberId, orgId }) {
  // An unfinished order's priority_key starts with 0.
  const orders = getStatement(
    db,
    `SELECT asset_id AS assetId, lat, lng FROM work_orders
     WHERE seq IN (SELECT work_order_seq FROM work_order_assignees WHERE member_id = ? AND priority_key < '1')
     ORDER BY priority_key LIMIT ${MAX_ASSETS_AROUND_ORDERS}`,
  ).all(memberId);
  const limitPerOrder = Math.max(
    NEAREST_ASSET_COUNT,
    Math.floor(MAX_ASSETS_AROUND_ORDERS / orders.length),
  );
  const idsByOrder = orders
    .filter(hasPosition)
    .map((order) =>
      listNearestIds(db, orgId, order, ORDER_RADIUS_METERS, limitPerOrder),
    );
  const ids = [orders.map(({ assetId }) => assetId), ...unzip(idsByOrder)];
  return uniq(compact(ids.flat()))
    .slice(0, MAX_ASSETS_AROUND_ORDERS)
    .map((id) => findAsset(db, orgId, id));
}
