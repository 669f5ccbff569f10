import { selectPage } from "../../db/pagination.js";
import { getStatement, insertRows } from "../../db/statements.js";

const SELECT_RATING = `
  SELECT seq, id, org_id AS orgId, asset_id AS assetId, condition, at, work_order_id AS workOrderId,
         created_by AS createdBy, (SELECT name FROM members WHERE id = r.created_by) AS createdByName,
         created_at AS createdAt
  FROM condition_ratings r`;

export function findConditionRating(db, orgId, id) {
  const sql = `${SELECT_RATING} WHERE org_id = ? AND id = ?`;
  return getStatement(db, sql).get(orgId, id);
}

/** Latest first. */
export function listConditionRatings(db, orgId, { assetId, ...page }) {
  return selectPage(
    db,
    {
      select: SELECT_RATING,
      conditions: ["org_id = @orgId", "asset_id = @assetId"],
      params: { orgId, assetId },
      sortKeys: { at: "at", seq: "seq" },
      descending: true,
    },
    page,
  );
}

/** The ratings that were made on an order, oldest first. */
export function listOrderConditionRatings(db, orgId, workOrderId) {
  const sql = `${SELECT_RATING} WHERE org_id = ? AND work_order_id = ? ORDER BY at, seq`;
  return getStatement(db, sql).all(orgId, workOrderId);
}

/** Sets the asset's condition to that of its latest rating. */
export function refreshAssetCondition(db, assetId, now) {
  getStatement(
    db,
    `UPDATE assets SET updated_at = @now, condition = (
       SELECT condition FROM condition_ratings WHERE asset_id = @assetId ORDER BY at DESC, seq DESC LIMIT 1
     ) WHERE id = @assetId`,
  ).run({ assetId, now });
}

/** The caller keeps the assets' `condition` equal to their latest rating. */
export function insertRatingRows(db, orgId, ratings, sharedValues) {
  insertRows(db, "condition_ratings", ratings, { orgId, ...sharedValues });
}

export function insertConditionRating(db, orgId, rating) {
  insertRatingRows(db, orgId, [rating]);
  refreshAssetCondition(db, rating.assetId, rating.createdAt);
}
