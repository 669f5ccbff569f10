import { insertAuditEntry } from "../../queries/auditLog.js";

/**
 * Appends `{ recordType, recordId, action, before, after }` to the audit log.
 * An entry that has a `workOrderId` is shown on that order's detail.
 */
export function recordAudit({ db, clock }, actor, entry) {
  insertAuditEntry(db, actor.orgId, {
    ...entry,
    actorId: actor.id,
    at: clock.now(),
  });
}
