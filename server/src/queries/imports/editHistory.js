/** The rows that editing a record appends to `audit_log` and `rate_history`. */
import { getStatement } from "../../db/statements.js";
import { getLastAuditSeq } from "../recordUsage.js";

const HAS_RECORD_ID = "record_id IN (SELECT value FROM json_each(@recordIds))";

/** `{ auditSeq, rateSeq }`: the last `seq` of each table. */
export function getHistoryPosition(db) {
  const sql = "SELECT coalesce(max(seq), 0) FROM rate_history";
  return {
    auditSeq: getLastAuditSeq(db),
    rateSeq: getStatement(db, sql).pluck().get(),
  };
}

export function deleteFormerRates(db, recordIds, { afterSeq }) {
  getStatement(
    db,
    `DELETE FROM rate_history WHERE seq > @afterSeq AND ${HAS_RECORD_ID}`,
  ).run({ recordIds: JSON.stringify(recordIds), afterSeq });
}

/** A trigger refuses this unless the entries' author has an import in the state `storing`. */
export function deleteAuditEntries(db, recordIds, { afterSeq, lastSeq }) {
  getStatement(
    db,
    `DELETE FROM audit_log WHERE seq > @afterSeq AND seq <= @lastSeq AND ${HAS_RECORD_ID}`,
  ).run({ recordIds: JSON.stringify(recordIds), afterSeq, lastSeq });
}
