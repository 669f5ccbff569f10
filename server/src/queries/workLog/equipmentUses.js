import { selectPage } from "../../db/pagination.js";
import {
  createRowMapper,
  getStatement,
  insertRow,
  updateRow,
} from "../../db/statements.js";

const SELECT_EQUIPMENT_USE = `
  SELECT u.id, u.work_order_id AS workOrderId, w.number AS workOrderNumber, w.title AS workOrderTitle,
         u.equipment_id AS equipmentId, q.name AS equipmentName, u.start_at AS start, u.end_at AS "end",
         u.operator_id AS operatorId, (SELECT name FROM members WHERE id = u.operator_id) AS operatorName,
         u.hourly_rate AS hourlyRate, u.cost_cents / 100.0 AS cost, u.unbilled, u.saved_at AS savedAt,
         u.created_by AS createdBy, u.created_at AS createdAt, u.updated_at AS updatedAt
  FROM equipment_uses u
  CROSS JOIN equipment q ON q.id = u.equipment_id
  CROSS JOIN work_orders w ON w.id = u.work_order_id`;

const mapEquipmentUse = createRowMapper({ booleanFields: ["unbilled"] });

function toRow({ start, end, ...fields }) {
  return { ...fields, startAt: start, endAt: end };
}

export function findEquipmentUse(db, orgId, id) {
  const sql = `${SELECT_EQUIPMENT_USE} WHERE u.org_id = ? AND u.id = ?`;
  return mapEquipmentUse(getStatement(db, sql).get(orgId, id));
}

export function listAllEquipmentUses(db, orgId, workOrderId) {
  const sql = `${SELECT_EQUIPMENT_USE} WHERE u.org_id = ? AND u.work_order_id = ? ORDER BY u.start_at, u.seq`;
  return getStatement(db, sql).all(orgId, workOrderId).map(mapEquipmentUse);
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
      mapRow: mapEquipmentUse,
    },
    page,
  );
}

/** The item's uses that were logged without a rate. */
export function listUnpricedEquipmentUses(db, orgId, equipmentId) {
  const sql = `${SELECT_EQUIPMENT_USE} WHERE u.org_id = ? AND u.equipment_id = ? AND u.hourly_rate = 0`;
  return getStatement(db, sql).all(orgId, equipmentId).map(mapEquipmentUse);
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
