import { selectPage } from "../db/pagination.js";
import { getStatement, insertRow } from "../db/statements.js";

const MAX_UNREAD_COUNT = 1000;

const SELECT_NOTIFICATION = `
  SELECT n.seq, n.id, n.kind, n.record_type AS recordType, n.record_id AS recordId,
         n.record_number AS recordNumber, n.record_title AS recordTitle, n.location,
         n.record_count AS recordCount, n.note, n.details_json AS details, m.name AS actorName,
         n.created_at AS createdAt, n.read_at AS readAt
  FROM notifications n LEFT JOIN members m ON m.id = n.actor_id`;

// Like every record that belongs to an order, a notification about one names it in these fields.
function mapNotification(row) {
  row.details = JSON.parse(row.details);
  if (row.recordType === "workOrder") {
    row.workOrderId = row.recordId;
    row.workOrderNumber = row.recordNumber;
    row.workOrderTitle = row.recordTitle;
  }
  return row;
}

/** Newest first. */
export function listNotifications(db, orgId, memberId, page) {
  return selectPage(
    db,
    {
      select: SELECT_NOTIFICATION,
      conditions: ["n.org_id = @orgId", "n.member_id = @memberId"],
      params: { orgId, memberId },
      sortKeys: { seq: "n.seq" },
      descending: true,
      mapRow: mapNotification,
    },
    page,
  );
}

export function countUnreadNotifications(db, orgId, memberId) {
  const sql = `SELECT count(*) FROM (
    SELECT 1 FROM notifications WHERE org_id = ? AND member_id = ? AND read_at IS NULL LIMIT ${MAX_UNREAD_COUNT})`;
  return getStatement(db, sql).pluck().get(orgId, memberId);
}

export function hasUnreadNotification(db, orgId, memberId, { kind, recordId }) {
  const sql = `SELECT 1 FROM notifications
               WHERE org_id = ? AND member_id = ? AND read_at IS NULL AND kind = ? AND record_id = ?`;
  return Boolean(getStatement(db, sql).get(orgId, memberId, kind, recordId));
}

export function insertNotification(db, orgId, notification) {
  insertRow(db, "notifications", { ...notification, orgId });
}

/** The `{ seq, memberId }` of each notification that quotes the comment. */
export function listCommentNotifications(db, orgId, commentId) {
  const sql =
    "SELECT seq, member_id AS memberId FROM notifications WHERE org_id = ? AND comment_id = ?";
  return getStatement(db, sql).all(orgId, commentId);
}

export function setNotificationNote(db, orgId, seq, note) {
  const sql = "UPDATE notifications SET note = ? WHERE org_id = ? AND seq = ?";
  getStatement(db, sql).run(note, orgId, seq);
}

/** Counts more records on the member's notification of this batch. Returns false when there is none. */
export function extendBatchNotification(
  db,
  { batchId, memberId, kind, recordCount },
) {
  const sql = `UPDATE notifications INDEXED BY notifications_by_batch SET record_count = record_count + ?
               WHERE batch_id = ? AND member_id = ? AND kind = ?`;
  return (
    getStatement(db, sql).run(recordCount, batchId, memberId, kind).changes > 0
  );
}

/** Without `ids`, marks all of the member's notifications. */
export function markNotificationsRead(db, orgId, memberId, { ids, now }) {
  getStatement(
    db,
    `UPDATE notifications SET read_at = @now
     WHERE org_id = @orgId AND member_id = @memberId AND read_at IS NULL
       AND (@idsJson IS NULL OR id IN (SELECT value FROM json_each(@idsJson)))`,
  ).run({ orgId, memberId, now, idsJson: ids ? JSON.stringify(ids) : null });
}
