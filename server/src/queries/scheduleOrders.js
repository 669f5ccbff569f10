/** Which work order a schedule made for each asset and period. `assetId` is null for its own pin. */
import { createRowMapper, getStatement, insertRow } from "../db/statements.js";

const mapScheduleOrder = createRowMapper({ booleanFields: ["isUntouched"] });

export function listAssetIdsWithOrder(db, { orgId, id }, period) {
  const sql =
    "SELECT asset_id FROM schedule_orders WHERE org_id = ? AND schedule_id = ? AND period = ?";
  return getStatement(db, sql).pluck().all(orgId, id, period);
}

/** An order `isUntouched` when nobody but its schedule has changed it. */
export function listScheduleOrdersFrom(db, { orgId, id }, firstPeriod) {
  return getStatement(
    db,
    `SELECT w.id, s.asset_id AS assetId, s.period, w.due_date AS dueDate, w.status,
            w.status = 'open' AND w.due_date IS s.period
              AND NOT EXISTS (SELECT 1 FROM equipment_uses WHERE work_order_id = w.id)
              AND NOT EXISTS (SELECT 1 FROM audit_log WHERE work_order_id = w.id
                              AND json_remove(after_json, '$.dueDate') <> '{}') AS isUntouched
     FROM schedule_orders s CROSS JOIN work_orders w ON w.id = s.work_order_id
     WHERE s.org_id = ? AND s.schedule_id = ? AND s.period >= ?`,
  )
    .all(orgId, id, firstPeriod)
    .map(mapScheduleOrder);
}

export function insertScheduleOrder(db, orgId, scheduleOrder) {
  insertRow(db, "schedule_orders", { ...scheduleOrder, orgId });
}

export function setScheduleOrderPeriod(db, orgId, workOrderId, period) {
  const sql =
    "UPDATE schedule_orders SET period = ? WHERE org_id = ? AND work_order_id = ?";
  getStatement(db, sql).run(period, orgId, workOrderId);
}

export function deleteScheduleOrder(db, orgId, workOrderId) {
  const sql =
    "DELETE FROM schedule_orders WHERE org_id = ? AND work_order_id = ?";
  getStatement(db, sql).run(orgId, workOrderId);
}
