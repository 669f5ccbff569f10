import { getStatement } from "../db/statements.js";

/** Returns false when `recipient` was already mailed about `recordId`. */
export function insertOutcomeMail(db, orgId, { recordId, recipient }) {
  const sql =
    "INSERT OR IGNORE INTO outcome_mails (org_id, record_id, recipient) VALUES (?, ?, ?)";
  return getStatement(db, sql).run(orgId, recordId, recipient).changes > 0;
}
