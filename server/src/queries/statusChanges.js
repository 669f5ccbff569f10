import { selectPage } from "../db/pagination.js";
import { getStatement } from "../db/statements.js";

const SELECT_STATUS_CHANGE = `
  SELECT s.seq, s.id, s.work_order_id AS workOrderId, s.from_status AS "from", s.to_status AS "to",
         s.changed_by AS "by", m.name AS byName, s.changed_at AS at, s.note
  FROM status_changes s CROSS JOIN members m ON m.id = s.changed_by`;

export function findStatusChange(db, orgId, id) {
  return getStatement(
    db,
    `${SELECT_STATUS_CHANGE} WHERE s.org_id = ? AND s.id = ?`,
  ).get(orgId, id);
}

export function listAllStatusChanges(db, orgId, workOrderId) {
  const sql = `${SELECT_STATUS_CHANGE} WHERE s.org_id = ? AND s.work_order_id = ? ORDER BY s.seq`;
  return getStatement(db, sql).all(orgId, workOrderId);
}

export function listStatusChanges(db, orgId, { workOrderId, ...page }) {
  const conditions = ["s.org_id = @orgId", "s.work_order_id = @workOrderId"];
  const params = { orgId, workOrderId };
  return selectPage(
    db,
    {
      select: SELECT_STATUS_CHANGE,
      conditions,
      params,
      sortKeys: { seq: "s.seq" },
    },
    page,
  );
}

export function insertStatusChange(db, orgId, statusChange) {
  getStatement(
    db,
    `INSERT INTO status_changes (id, org_id, work_order_id, from_status, to_status, changed_by, changed_at, note)
     VALUES (@id, @orgId, @workOrderId, @from, @to, @by, @at, @note)`,
  ).run({ ...statusChange, orgId });
}
