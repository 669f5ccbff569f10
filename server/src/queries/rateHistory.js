/** Former hourly rates. `record` is a member or an equipment item. */
import { getStatement, insertRow } from "../db/statements.js";

/** Call with the record as it was before the rate change. */
export function insertFormerRate(db, orgId, record, replacedAt) {
  insertRow(db, "rate_history", {
    orgId,
    recordId: record.id,
    hourlyRate: record.hourlyRate,
    replacedAt,
  });
}

export function getRateAt(db, orgId, record, timestamp) {
  const formerRate = getStatement(
    db,
    `SELECT hourly_rate FROM rate_history
     WHERE org_id = ? AND record_id = ? AND replaced_at > ? ORDER BY replaced_at, seq LIMIT 1`,
  )
    .pluck()
    .get(orgId, record.id, timestamp);
  return formerRate ?? record.hourlyRate;
}

export function deleteZeroFormerRates(db, orgId, recordId) {
  const sql =
    "DELETE FROM rate_history WHERE org_id = ? AND record_id = ? AND hourly_rate = 0";
  getStatement(db, sql).run(orgId, recordId);
}
