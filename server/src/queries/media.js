import { getStatement, insertRow } from "../db/statements.js";

export function findMedia(db, orgId, id) {
  return getStatement(
    db,
    `SELECT id, uploaded_by AS uploadedBy, file_name AS fileName, byte_count AS byteCount
     FROM media WHERE org_id = ? AND id = ?`,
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

/** The records that the upload is or was attached to. */
export function listLinkedRecordIds(db, mediaId) {
  const sql = "SELECT record_id FROM media_links WHERE media_id = ?";
  return getStatement(db, sql).pluck().all(mediaId);
}

// The queries below serve the sweep and backups, which span every organization.

/** Selects `*`, because the backup command also reads a database that is not migrated yet. */
export function listAllMedia(db) {
  return Array.from(
    getStatement(db, "SELECT * FROM media").iterate(),
    (row) => ({
      id: row.id,
      fileName: row.file_name,
    }),
  );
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
