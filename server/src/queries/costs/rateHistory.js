/** Former rates. `record` is a member, an equipment item or a stock item, and `rateField` names its rate. */
import { getStatement, insertRow } from "../../db/statements.js";

/** Call with the record as it was before the rate change. */
export function insertFormerRate(
  db,
  orgId,
  record,
  replacedAt,
  rateField = "hourlyRate",
) {
  insertRow(db, "rate_history", {
    orgId,
    recordId: record.id,
    hourlyRate: record[rateField],
    replacedAt,
  });
}

export function getRateAt(
  db,
  orgId,
  record,
  timestamp,
  rateField = "hourlyRate",
) {
  const formerRate = getStatement(
    db,
    `SELECT hourly_rate FROM rate_history
     WHERE org_id = ? AND record_id = ? AND replaced_at > ? ORDER BY replaced_at, seq LIMIT 1`,
  )
    .pluck()
    .get(orgId, record.id, timestamp);
  return formerRate ?? record[rateField];
}

export function deleteZeroFormerRates(db, orgId, recordId) {
  const sql =
    "DELETE FROM rate_history WHERE org_id = ? AND record_id = ? AND hourly_rate = 0";
  getStatement(db, sql).run(orgId, recordId);
}
