import { getStatement } from "../db/statements.js";

/** Maps each edited field of a record to the time of its newest edit. */
export function getFieldTimes(db, orgId, recordId) {
  const sql =
    "SELECT field_name, updated_at FROM field_times WHERE org_id = ? AND record_id = ?";
  return Object.fromEntries(getStatement(db, sql).raw().all(orgId, recordId));
}

export function setFieldTimes(db, orgId, recordId, fieldNames, updatedAt) {
  const statement = getStatement(
    db,
    `INSERT INTO field_times (org_id, record_id, field_name, updated_at) VALUES (?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET updated_at = excluded.updated_at`,
  );
  for (const fieldName of fieldNames)
    statement.run(orgId, recordId, fieldName, updatedAt);
}
