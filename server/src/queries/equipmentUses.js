import { selectPage } from "../db/pagination.js";
import { getStatement, insertRow, updateRow } from "../db/statements.js";

const SELECT_EQUIPMENT_USE = `
  SELECT u.id, u.work_order_id AS workOrderId, w.number AS workOrderNumber, w.title AS workOrderTitle,
         u.equipment_id AS equipmentId, q.name AS equipmentName, u.start_at AS start, u.end_at AS "end",
         u.hourly_rate AS hourlyRate, u.cost_cents / 100.0 AS cost, u.saved_at AS savedAt,
         u.created_by AS createdBy, u.created_at AS createdAt, u.updated_at AS updatedAt
  FROM equipment_uses u
  CROSS JOIN equipment q ON q.id = u.equipment_id
  CROSS JOIN work_orders w ON w.id = u.work_order_id`;

const SELECT_UNPRICED_USES = `${SELECT_EQUIPMENT_USE}
  WHERE u.org_id = ? AND u.equipment_id = ? AND u.hourly_rate = 0 AND w.invoice_id IS NULL`;

function toRow({ start, end, ...fields }) {
  return { ...fields, startAt: start, endAt: end };
}

export function findEquipmentUse(db, orgId, id) {
  return getStatement(
    db,
    `${SELECT_EQUIPMENT_USE} WHERE u.org_id = ? AND u.id = ?`,
  ).get(orgId, id);
}

export function listAllEquipmentUses(db, orgId, workOrderId) {
  const sql = `${SELECT_EQUIPMENT_USE} WHERE u.org_id = ? AND u.work_order_id = ? ORDER BY u.start_at, u.seq`;
  return getStatement(db, sql).all(orgId, workOrderId);
}

/** Newest first. */
export function listEquipmentUses(
  db,
  orgId,
  { workOrderId, equipmentId, ...page },
) {
  return selectPage(
    db,
    {
      select: SELECT_EQUIPMENT_USE,
      conditions: [
        "u.org_id = @orgId",
        workOrderId && "u.work_order_id = @workOrderId",
        // With both, the unary plus keeps SQLite on the order's few uses, not the item's many.
        equipmentId && `${workOrderId ? "+" : ""}u.equipment_id = @equipmentId`,
      ],
      params: { orgId, workOrderId, equipmentId },
      sortKeys: { start: "u.start_at", id: "u.id" },
      descending: true,
    },
    page,
  );
}

/** The item's uses that were logged without a rate and are not invoiced. */
export function listUnpricedEquipmentUses(db, orgId, equipmentId) {
  return getStatement(db, SELECT_UNPRICED_USES).all(orgId, equipmentId);
}

export function countUnpricedEquipmentUses(db, orgId, equipmentId) {
  return getStatement(db, `SELECT count(*) FROM (${SELECT_UNPRICED_USES})`)
    .pluck()
    .get(orgId, equipmentId);
}

export function insertEquipmentUse(db, orgId, use) {
  insertRow(db, "equipment_uses", toRow({ ...use, orgId }));
}

export function updateEquipmentUse(db, orgId, id, changes) {
  updateRow(db, "equipment_uses", { orgId, id }, toRow(changes));
}

export function deleteEquipmentUseRow(db, orgId, id) {
  getStatement(
    db,
    "DELETE FROM equipment_uses WHERE org_id = ? AND id = ?",
  ).run(orgId, id);
}
