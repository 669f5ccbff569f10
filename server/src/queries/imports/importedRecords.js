/** Deletes what an import created, with the data derived from it. Nothing else deletes orders, assets, reports or staff. */
import { allocateSeq, removeFromIndex } from "../../db/searchIndex.js";
import { getStatement } from "../../db/statements.js";
import { deleteAssetValues } from "../assets/assetValues.js";
import { refreshAssetCondition } from "../assets/conditionRatings.js";
import { writeCostLedger } from "../costs/costLedger.js";
import { getNextNumbers, raiseNextNumbers } from "../nextNumbers.js";

const HAS_ID = "id IN (SELECT value FROM json_each(@ids))";

function clearOrderData(db, orgId, seqs) {
  removeFromIndex(db, "work_orders", seqs);
  writeCostLedger(db, seqs[0], seqs.at(-1));
  // A day's range may be wider than its orders, but must not begin after a `seq` that will be used again.
  getStatement(
    db,
    "DELETE FROM work_order_days WHERE org_id = ? AND first_seq >= ?",
  ).run(orgId, allocateSeq(db, "work_orders", orgId).seq);
}

/** By table. Each receives the deleted rows' `seq` values in ascending order. */
const DERIVED_DATA_CLEANERS = {
  assets: (db, orgId, seqs) => removeFromIndex(db, "assets", seqs),
  issues: (db, orgId, seqs) => removeFromIndex(db, "issues", seqs),
  work_orders: clearOrderData,
};

/** The caller has checked that nothing refers to the records. */
export function deleteImportedRecords(db, orgId, tableName, ids) {
  if (ids.length === 0) return;
  // A number that someone may have noted down is not handed out again.
  const { nextWorkOrderNo, nextIssueNo } = getNextNumbers(db, orgId);
  raiseNextNumbers(db, orgId, { nextWorkOrderNo, nextIssueNo });

  if (tableName === "assets") deleteAssetValues(db, ids);
  const seqs = getStatement(
    db,
    `DELETE FROM ${tableName} WHERE +org_id = @orgId AND ${HAS_ID} RETURNING rowid`,
  )
    .pluck()
    .all({ orgId, ids: JSON.stringify(ids) });
  DERIVED_DATA_CLEANERS[tableName]?.(
    db,
    orgId,
    seqs.sort((first, second) => first - second),
  );
}

/** Deletes those of `ratingIds` that rate one of `assetIds`, and gives the assets their former condition. */
export function deleteImportedRatings(db, { ratingIds, assetIds }, now) {
  const ratedAssetIds = getStatement(
    db,
    `DELETE FROM condition_ratings
     WHERE ${HAS_ID} AND +asset_id IN (SELECT value FROM json_each(@assetIds)) RETURNING asset_id`,
  )
    .pluck()
    .all({
      ids: JSON.stringify(ratingIds),
      assetIds: JSON.stringify(assetIds),
    });
  for (const assetId of ratedAssetIds) refreshAssetCondition(db, assetId, now);
}
