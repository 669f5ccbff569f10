/** Deletes what an import created, with the data derived from it. Nothing else deletes orders, assets, reports or staff. */
import { removeFromIndex } from "../../db/searchIndex.js";
import { getStatement } from "../../db/statements.js";
import { refreshAssetCondition } from "../assets/conditionRatings.js";
import { writeCostLedger } from "../costs/costLedger.js";
import { getNextNumbers, raiseNextNumbers } from "../nextNumbers.js";

const HAS_ID = "id IN (SELECT value FROM json_each(@ids))";

// The triggers that keep these tables expect no order to be deleted.
const ORDER_SUMMARY_STATEMENTS = [
  `DELETE FROM work_order_assignees
   WHERE member_id IN (SELECT id FROM members WHERE org_id = @orgId)
     AND work_order_seq IN (SELECT value FROM json_each(@seqs))`,
  "DELETE FROM work_order_counts WHERE org_id = @orgId",
  `INSERT INTO work_order_counts (org_id, status, order_count, cost_total_cents)
   SELECT org_id, status, count(*), sum(cost_total_cents) FROM work_orders WHERE org_id = @orgId GROUP BY status`,
  "DELETE FROM work_order_days WHERE org_id = @orgId",
  `INSERT INTO work_order_days (org_id, utc_date, first_seq, last_seq)
   SELECT org_id, substr(created_at, 1, 10), min(seq), max(seq) FROM work_orders WHERE org_id = @orgId GROUP BY 2`,
];

function clearOrderData(db, orgId, seqs) {
  removeFromIndex(db, "work_orders", seqs);
  writeCostLedger(db, seqs[0], seqs.at(-1));
  for (const sql of ORDER_SUMMARY_STATEMENTS)
    getStatement(db, sql).run({ orgId, seqs: JSON.stringify(seqs) });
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
