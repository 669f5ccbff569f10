import {
  createRowMapper,
  getStatement,
  insertRow,
  updateRow,
} from "../../db/statements.js";

const SELECT_OUTSIDE_COST = `
  SELECT c.id, c.work_order_id AS workOrderId, w.number AS workOrderNumber, w.title AS workOrderTitle,
         c.kind, c.vendor, c.reference, c.description, c.date, c.amount_cents / 100.0 AS amount,
         c.media_keys_json AS mediaKeys, c.unbilled, c.created_by AS createdBy, c.created_at AS createdAt,
         c.updated_at AS updatedAt
  FROM outside_costs c JOIN work_orders w ON w.id = c.work_order_id`;

const mapOutsideCost = createRowMapper({
  jsonFields: ["mediaKeys"],
  booleanFields: ["unbilled"],
});

function selectOutsideCosts(db, condition, ...params) {
  const sql = `${SELECT_OUTSIDE_COST} WHERE ${condition} ORDER BY c.date, c.seq`;
  return getStatement(db, sql)
    .all(...params)
    .map(mapOutsideCost);
}

export function findOutsideCost(db, orgId, id) {
  return selectOutsideCosts(db, "c.org_id = ? AND c.id = ?", orgId, id)[0];
}

export function listAllOutsideCosts(db, orgId, workOrderId) {
  const condition = "c.org_id = ? AND c.work_order_id = ?";
  return selectOutsideCosts(db, condition, orgId, workOrderId);
}

export function listProjectOutsideCosts(db, orgId, projectId) {
  const condition = "c.org_id = ? AND w.project_id = ?";
  return selectOutsideCosts(db, condition, orgId, projectId);
}

export function insertOutsideCost(db, orgId, row) {
  insertRow(db, "outside_costs", { ...row, orgId });
}

export function updateOutsideCost(db, orgId, id, changes) {
  updateRow(db, "outside_costs", { orgId, id }, changes);
}

export function deleteOutsideCostRow(db, orgId, id) {
  const sql = "DELETE FROM outside_costs WHERE org_id = ? AND id = ?";
  getStatement(db, sql).run(orgId, id);
}
