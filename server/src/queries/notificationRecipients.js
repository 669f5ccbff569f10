import { getStatement } from "../db/statements.js";

/** `{ id, role }` of each active supervisor and administrator who can sign in. */
export function listActiveOfficeMembers(db, orgId) {
  const sql = `SELECT id, role FROM members
               WHERE org_id = ? AND role <> 'field' AND active AND account_id IS NOT NULL`;
  return getStatement(db, sql).all(orgId);
}

/** The members whose edit of `workOrder` added one of its present assignees. */
export function listAssignerIds(db, { orgId, id, assigneeIds }) {
  return getStatement(
    db,
    `SELECT DISTINCT a.actor_id FROM audit_log a, json_each(a.after_json, '$.assigneeIds') added
     WHERE a.org_id = ? AND a.work_order_id = ? AND a.record_type = 'workOrder'
       AND added.value IN (SELECT value FROM json_each(?))
       AND added.value NOT IN (SELECT value FROM json_each(a.before_json, '$.assigneeIds'))`,
  )
    .pluck()
    .all(orgId, id, JSON.stringify(assigneeIds));
}
