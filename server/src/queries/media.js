import { getStatement, insertRow } from "../db/statements.js";

export function findMedia(db, orgId, id) {
  return getStatement(
    db,
    "SELECT id, uploaded_by AS uploadedBy FROM media WHERE org_id = ? AND id = ?",
  ).get(orgId, id);
}

export function insertMedia(db, orgId, media) {
  insertRow(db, "media", { ...media, orgId });
}

/** Does nothing to an attached photo, which never expires. */
export function postponeMediaExpiry(db, orgId, id, expiresAt) {
  getStatement(
    db,
    "UPDATE media SET expires_at = ? WHERE org_id = ? AND id = ? AND expires_at IS NOT NULL",
  ).run(expiresAt, orgId, id);
}

export function insertMediaLink(db, mediaId, recordId) {
  getStatement(
    db,
    "INSERT OR IGNORE INTO media_links (media_id, record_id) VALUES (?, ?)",
  ).run(mediaId, recordId);
}

/** The work order id of each record that shows the photo; null for an issue that has no order. */
export function listMediaWorkOrderIds(db, orgId, mediaId) {
  return getStatement(
    db,
    `SELECT e.work_order_id FROM media_links l CROSS JOIN log_entries e ON e.id = l.record_id
     WHERE l.media_id = @mediaId AND e.org_id = @orgId AND instr(e.photo_keys_json, @mediaId)
     UNION
     SELECT i.work_order_id FROM media_links l CROSS JOIN issues i ON i.id = l.record_id
     WHERE l.media_id = @mediaId AND i.org_id = @orgId`,
  )
    .pluck()
    .all({ orgId, mediaId });
}

// The queries below serve the sweep and backups, which span every organization.

export function listAllMediaIds(db) {
  return getStatement(db, "SELECT id FROM media").pluck().all();
}

export function listExpiredMediaIds(db, now) {
  const sql = "SELECT id FROM media WHERE expires_at <= ?";
  return getStatement(db, sql).pluck().all(now);
}

/** Returns false when the photo was attached or uploaded again in the meantime. */
export function deleteMediaIfExpired(db, id, now) {
  const sql = "DELETE FROM media WHERE id = ? AND expires_at <= ?";
  return getStatement(db, sql).run(id, now).changes > 0;
}
