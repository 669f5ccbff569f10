/** Which work order a schedule made for each asset and period. `assetId` is null for its own pin. */
import {
  createRowMapper,
  getStatement,
  insertRow,
  selectRows,
} from "../../db/statements.js";

const mapScheduleOrder = createRowMapper({ booleanFields: ["isUntouched"] });

const IS_UNSTARTED = `w.status = 'open'
  AND NOT EXISTS (SELECT 1 FROM equipment_uses WHERE work_order_id = w.id)
  AND NOT EXISTS (SELECT 1 FROM audit_log WHERE work_order_id = w.id AND record_type = 'checklistItem')`;

const ORDERS =
  "schedule_orders s CROSS JOIN work_orders w ON w.id = s.work_order_id";
const CLASS_ASSETS =
  "assets WHERE org_id = ? AND class_id = ? AND NOT archived";

/** The schedule's assets that are not archived, or `[null]` for its own pin. */
export function listCoveredAssetIds(db, { orgId, assetClassId, assetIds }) {
  if (assetClassId) {
    const sql = `SELECT id FROM ${CLASS_ASSETS} ORDER BY seq`;
    return getStatement(db, sql).pluck().all(orgId, assetClassId);
  }
  if (assetIds.length === 0) return [null];
  const sql = `SELECT a.id FROM json_each(?) ids CROSS JOIN assets a ON a.id = ids.value
               WHERE +a.org_id = ? AND NOT a.archived ORDER BY ids.key`;
  return getStatement(db, sql).pluck().all(JSON.stringify(assetIds), orgId);
}

export function countCoveredAssets(db, schedule) {
  const { orgId, assetClassId } = schedule;
  if (!assetClassId) return listCoveredAssetIds(db, schedule).length;
  const sql = `SELECT count(*) FROM ${CLASS_ASSETS}`;
  return getStatement(db, sql).pluck().get(orgId, assetClassId);
}

export function countScheduleOrders(db, { id }) {
  const sql = "SELECT count(*) FROM schedule_orders WHERE schedule_id = ?";
  return getStatement(db, sql).pluck().get(id);
}

export function listAssetIdsWithOrder(db, { orgId, id }, period) {
  const sql =
    "SELECT asset_id FROM schedule_orders WHERE org_id = ? AND schedule_id = ? AND period = ? AND run_id IS NULL";
  return getStatement(db, sql).pluck().all(orgId, id, period);
}

/** An order `isUntouched` when nobody but its schedule has changed it. */
export function listScheduleOrdersFrom(db, { orgId, id }, firstPeriod) {
  return selectRows(
    db,
    `SELECT w.id, s.asset_id AS assetId, s.period, w.due_date AS dueDate, w.status,
            w.status = 'open' AND w.due_date IS s.period
              AND NOT EXISTS (SELECT 1 FROM equipment_uses WHERE work_order_id = w.id)
              AND NOT EXISTS (SELECT 1 FROM audit_log WHERE work_order_id = w.id
                              AND json_remove(after_json, '$.dueDate') <> '{}') AS isUntouched
     FROM ${ORDERS}
     WHERE s.org_id = ? AND s.schedule_id = ? AND s.period >= ? AND s.run_id IS NULL`,
    orgId,
    id,
    firstPeriod,
  ).map(mapScheduleOrder);
}

export function hasScheduleOrder(db, { scheduleId, period, assetId, runId }) {
  const sql = `SELECT 1 FROM schedule_orders
               WHERE schedule_id = ? AND period = ? AND coalesce(asset_id, '') = ? AND coalesce(run_id, '') = ?`;
  return Boolean(
    getStatement(db, sql).get(scheduleId, period, assetId ?? "", runId ?? ""),
  );
}

export function listUnstartedOrderIds(db, { orgId, id }) {
  const sql = `SELECT w.id FROM work_orders w INDEXED BY unfinished_orders_by_due_date
               WHERE w.org_id = ? AND w.finished_at IS NULL AND w.schedule_id = ? AND ${IS_UNSTARTED}`;
  return getStatement(db, sql).pluck().all(orgId, id);
}

export function isOrderUnstarted(db, orgId, workOrderId) {
  const sql = `SELECT 1 FROM work_orders w WHERE w.org_id = ? AND w.id = ? AND ${IS_UNSTARTED}`;
  return Boolean(getStatement(db, sql).get(orgId, workOrderId));
}

export function listRunOrderIds(db, orgId, runId, limit) {
  const sql =
    "SELECT work_order_id FROM schedule_orders WHERE org_id = ? AND run_id = ? ORDER BY rowid LIMIT ?";
  return getStatement(db, sql).pluck().all(orgId, runId, limit);
}

/** The latest period with orders before `today`, and the earliest from `today` on. Either may be null. */
export function findAdjacentPeriods(db, { id }, today) {
  const sql = `SELECT (SELECT max(period) FROM schedule_orders WHERE schedule_id = @id AND period < @today),
                      (SELECT min(period) FROM schedule_orders WHERE schedule_id = @id AND period >= @today)`;
  return getStatement(db, sql).raw().get({ id, today });
}

/** Cancelled orders do not count. */
export function summarizeRound(db, { id }, period) {
  const sql = `SELECT @period AS dueDate, count(*) AS orderCount,
                      count(*) FILTER (WHERE w.status = 'completed') AS doneCount,
                      count(*) FILTER (WHERE w.failed_count > 0) AS failedCount
               FROM ${ORDERS} WHERE s.schedule_id = @id AND s.period = @period AND w.status <> 'cancelled'`;
  return getStatement(db, sql).get({ id, period });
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
