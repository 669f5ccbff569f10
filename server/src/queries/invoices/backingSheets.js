import { getStatement } from "../../db/statements.js";

const PHOTO_COLUMNS = {
  issues: "photo_keys_json",
  checklist_items: "photo_keys_json",
  log_entries: "photo_keys_json",
  comments: "media_keys_json",
};

const SELECT_ORDER_MEDIA = Object.entries(PHOTO_COLUMNS)
  .map(
    ([tableName, columnName]) => `
      SELECT x.work_order_id, keys.value AS media_id
      FROM json_each(@idsJson) ids CROSS JOIN ${tableName} x ON x.work_order_id = ids.value
      CROSS JOIN json_each(x.${columnName}) keys`,
  )
  .join(" UNION ");

/** `{ key, workOrderId }` for each photo that was uploaded to the orders or their reports, oldest first. */
export function listOrderPhotos(db, orgId, workOrderIds) {
  return getStatement(
    db,
    `SELECT m.id AS key, work_order_id AS workOrderId
     FROM (${SELECT_ORDER_MEDIA}) CROSS JOIN media m ON m.id = media_id
     WHERE m.org_id = @orgId AND m.file_name IS NULL ORDER BY m.created_at, m.id`,
  ).all({ orgId, idsJson: JSON.stringify(workOrderIds) });
}

/** Null unless the invoice was issued with a backing sheet. */
export function findFrozenBackingSheet(db, orgId, id) {
  const sql =
    "SELECT backing_sheet_json FROM invoices WHERE org_id = ? AND id = ?";
  return JSON.parse(getStatement(db, sql).pluck().get(orgId, id));
}
