import {
  createRowMapper,
  getStatement,
  insertRow,
  updateRow,
} from "../../db/statements.js";

const SELECT_CHECKLIST_ITEM = `
  SELECT c.id, c.work_order_id AS workOrderId, c.text, c.done_at IS NOT NULL AS done,
         c.result, c.note, c.photo_keys_json AS photoKeys,
         c.done_by AS doneBy, m.name AS doneByName, c.done_at AS doneAt
  FROM checklist_items c LEFT JOIN members m ON m.id = c.done_by`;

const mapChecklistItem = createRowMapper({
  jsonFields: ["photoKeys"],
  booleanFields: ["done"],
});

export function findChecklistItem(db, orgId, id) {
  return mapChecklistItem(
    getStatement(
      db,
      `${SELECT_CHECKLIST_ITEM} WHERE c.org_id = ? AND c.id = ?`,
    ).get(orgId, id),
  );
}

export function listAllChecklistItems(db, orgId, workOrderId) {
  const sql = `${SELECT_CHECKLIST_ITEM} WHERE c.org_id = ? AND c.work_order_id = ? ORDER BY c.sort_index`;
  return getStatement(db, sql).all(orgId, workOrderId).map(mapChecklistItem);
}

export function insertChecklistItem(db, orgId, item) {
  insertRow(db, "checklist_items", { ...item, orgId });
}

export function updateChecklistItem(db, orgId, id, changes) {
  updateRow(db, "checklist_items", { orgId, id }, changes);
}

export function deleteChecklistItem(db, orgId, id) {
  getStatement(
    db,
    "DELETE FROM checklist_items WHERE org_id = ? AND id = ?",
  ).run(orgId, id);
}

/** The report that the order's failed items made, or null. */
export function findFailureReportId(db, orgId, workOrderId) {
  const sql =
    "SELECT id FROM issues WHERE org_id = ? AND inspection_order_id = ?";
  return getStatement(db, sql).pluck().get(orgId, workOrderId) ?? null;
}

/** Those of `photoKeys` that are or were attached to an item of the order. */
export function listChecklistPhotoKeys(db, workOrderId, photoKeys) {
  const sql = `SELECT l.media_id FROM json_each(?) keys CROSS JOIN media_links l ON l.media_id = keys.value
               CROSS JOIN checklist_items c ON c.id = l.record_id WHERE c.work_order_id = ?`;
  return getStatement(db, sql)
    .pluck()
    .all(JSON.stringify(photoKeys), workOrderId);
}
