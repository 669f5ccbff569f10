import { getStatement, insertRow } from "../db/statements.js";

export function insertAuditEntry(
  db,
  orgId,
  { before = null, after = null, ...entry },
) {
  insertRow(db, "audit_log", {
    ...entry,
    orgId,
    beforeJson: JSON.stringify(before),
    afterJson: JSON.stringify(after),
  });
}

/** Oldest first. */
export function listWorkOrderAuditEntries(db, orgId, workOrderId) {
  const rows = getStatement(
    db,
    `SELECT a.seq, a.record_type AS recordType, a.record_id AS recordId, a.action,
            a.actor_id AS "by", m.name AS byName, a.at, a.before_json AS "before", a.after_json AS "after"
     FROM audit_log a LEFT JOIN members m ON m.id = a.actor_id
     WHERE a.org_id = ? AND a.work_order_id = ? ORDER BY a.seq`,
  ).all(orgId, workOrderId);
  return rows.map((row) => ({
    ...row,
    before: JSON.parse(row.before),
    after: JSON.parse(row.after),
  }));
}
