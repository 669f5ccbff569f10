/** The queue of operations/workOrders/orderRefreshes.js. */
import { getSeqRange } from "../../db/searchIndex.js";
import { getStatement } from "../../db/statements.js";

export function listAllOrderSeqs(db, orgId) {
  const sql = "SELECT seq FROM work_orders WHERE org_id = ? ORDER BY number";
  return getStatement(db, sql).pluck().all(orgId);
}

export function insertOrderRefreshes(db, kind, seqs) {
  getStatement(
    db,
    "INSERT OR IGNORE INTO order_refreshes (kind, work_order_seq) SELECT ?, value FROM json_each(?)",
  ).run(kind, JSON.stringify(seqs));
}

export function hasOrderRefreshes(db, orgId, kind) {
  const sql =
    "SELECT 1 FROM order_refreshes WHERE kind = @kind AND work_order_seq BETWEEN @minSeq AND @maxSeq";
  return Boolean(
    getStatement(db, sql).get({ kind, ...getSeqRange(db, orgId) }),
  );
}

/** Unscoped: the job serves every organization. */
export function isRefreshQueued(db, kind) {
  const sql = "SELECT 1 FROM order_refreshes WHERE kind = ?";
  return Boolean(getStatement(db, sql).get(kind));
}

/** Unscoped. Removes the newest `limit` orders from the queue, and returns their `seq` values. */
export function takeOrderRefreshes(db, kind, limit) {
  const sql = `DELETE FROM order_refreshes WHERE kind = ?
               RETURNING work_order_seq ORDER BY work_order_seq DESC LIMIT ?`;
  return getStatement(db, sql).pluck().all(kind, limit);
}
