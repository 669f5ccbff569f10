import {
  createRowMapper,
  getStatement,
  insertRow,
  updateRow,
} from "../db/statements.js";

const SELECT_CHECKLIST_ITEM = `
  SELECT c.id, c.work_order_id AS workOrderId, c.text, c.done_at IS NOT NULL AS done,
         c.done_by AS doneBy, m.name AS doneByName, c.done_at AS doneAt
  FROM checklist_items c LEFT JOIN members m ON m.id = c.done_by`;

const mapChecklistItem = createRowMapper({ booleanFields: ["done"] });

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
