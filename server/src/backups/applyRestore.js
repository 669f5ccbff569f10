/** Makes a restored database safe to serve: no revived access, and no number used twice. */
import { randomUUID } from "node:crypto";

import { setDatabaseId } from "../queries/databaseIdentity.js";
import { raiseNextNumbers } from "../queries/nextNumbers.js";
import { updatePairing } from "../queries/issues/pairings.js";
import { insertRestore } from "../queries/restores.js";
import { carryOverMembers } from "./carryOverMembers.js";

// Any of these may have been used or cancelled after the backup.
const REVOKE_SESSIONS_AND_CODES = `
  DELETE FROM sessions;
  DELETE FROM one_time_codes;
  DELETE FROM mail_queue WHERE code_purpose IS NOT NULL;
  UPDATE accounts SET pending_email = NULL;
  UPDATE members SET invited_at = NULL, invite_status = NULL WHERE account_id IS NULL;`;

/** False for data such as an earlier rehearsal, whose passwords are older than the backup's. */
function isAtLeastAsRecent({ db, clock }, replacedOrganization) {
  const backupLastSeenAt = db
    .prepare(
      "SELECT max(last_seen_at) FROM members WHERE org_id = ? AND last_seen_at <= ?",
    )
    .pluck()
    .get(replacedOrganization.id, clock.now());
  return replacedOrganization.members.some(
    ({ lastSeenAt }) => !backupLastSeenAt || lastSeenAt >= backupLastSeenAt,
  );
}

/** Returns whether `replacedOrganization` accounts for every change since the backup. */
function carryOverOrganization(context, replacedOrganization) {
  const { db } = context;
  const { id: orgId, members, nextNumbers } = replacedOrganization;
  raiseNextNumbers(db, orgId, nextNumbers);
  for (const { id, revokedAt } of replacedOrganization.revokedPairings)
    updatePairing(db, orgId, id, { revokedAt });
  if (!isAtLeastAsRecent(context, replacedOrganization)) return false;

  carryOverMembers(context, orgId, members);
  return !replacedOrganization.hasUnconfirmedRestore;
}

/**
 * Devices resend what was accepted after this time. A backup that is dated in the future counts
 * from its last change in the past, because resending too much changes nothing.
 */
function getEffectiveBackupTime(db, backupAt, now) {
  if (backupAt <= now) return backupAt;
  const lastChangeAt = db
    .prepare("SELECT max(at) FROM audit_log WHERE at <= ?")
    .pluck()
    .get(now);
  return lastChangeAt ?? new Date(0).toISOString();
}

/**
 * Ends every session in the migrated `db`, carries `replacedData` over (see readReplacedData) and
 * records the restore. Returns `{ needsConfirmation }`: whether any organization gets a checklist.
 */
export function applyRestore(db, { backupAt, now, replacedData }) {
  const context = { db, clock: { now: () => now } };
  const effectiveBackupAt = getEffectiveBackupTime(db, backupAt, now);

  function restoreOrganization(orgId) {
    const replacedOrganization = replacedData?.organizations.find(
      ({ id }) => id === orgId,
    );
    const isComplete =
      replacedOrganization &&
      carryOverOrganization(context, replacedOrganization);
    insertRestore(db, orgId, {
      id: randomUUID(),
      backupAt: effectiveBackupAt,
      restoredAt: now,
      needsConfirmation: !isComplete,
    });
    return isComplete;
  }

  return db.transaction(() => {
    db.exec(REVOKE_SESSIONS_AND_CODES);
    const orgIds = db.prepare("SELECT id FROM organizations").pluck().all();
    const results = orgIds.map(restoreOrganization);
    // Only the successor of the replaced database may expire its backups. A rehearsal may not.
    const inheritedId = results.some(Boolean) && replacedData.databaseId;
    setDatabaseId(db, inheritedId || randomUUID());
    return { needsConfirmation: !results.every(Boolean) };
  })();
}
