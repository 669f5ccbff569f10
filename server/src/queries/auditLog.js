import { getStatement } from "../db/statements.js";

export function insertAuditEntry(
  db,
  orgId,
  {
    actorId,
    at,
    recordType,
    recordId,
    workOrderId = null,
    action,
    before = null,
    after = null,
  },
) {
  getStatement(
    db,
    `INSERT INTO audit_log (org_id, actor_id, at, record_type, record_id, work_order_id, action, before_json, after_json)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
  ).run(
    orgId,
    actorId,
    at,
    recordType,
    recordId,
    workOrderId,
    action,
    JSON.stringify(before),
    JSON.stringify(after),
  );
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
