import { getStatement } from "../db/statements.js";

const MAX_PAST_WORK_COUNT = 20;

/** The dates and kinds of the latest work on an asset. Nothing in it identifies an order or a cost. */
export function listPastWork(db, orgId, assetId) {
  return getStatement(
    db,
    `SELECT coalesce(finished_at, created_at) AS at, status, category,
            (SELECT name FROM work_types WHERE id = r.work_type_id) AS workTypeName
     FROM work_orders r INDEXED BY work_orders_by_asset
     WHERE org_id = ? AND asset_id = ? AND status <> 'cancelled'
     ORDER BY at DESC LIMIT ${MAX_PAST_WORK_COUNT}`,
  ).all(orgId, assetId);
}
