import uniq from "lodash/uniq.js";

import { getStatement } from "../../db/statements.js";
import { listAllChecklistItems } from "../workOrders/checklistItems.js";
import { listOrderConditionRatings } from "./conditionRatings.js";

const MAX_PAST_WORK_COUNT = 20;
const MAX_HISTORY_COUNT = 50;

export function countAssetOrders(db, orgId, assetIds) {
  const sql = `
    SELECT count(*) FROM json_each(?) ids CROSS JOIN assets a ON a.id = ids.value AND a.org_id = ?
    CROSS JOIN work_orders INDEXED BY work_orders_by_asset ON asset_id = a.id`;
  return getStatement(db, sql).pluck().get(JSON.stringify(assetIds), orgId);
}

/** The dates and kinds of the latest work on an asset. Nothing in it identifies an order or a cost. */
export function listPastWork(db, orgId, assetId) {
  return getStatement(
    db,
    `SELECT coalesce(finished_at, created_at) AS at, status, category, failed_count AS failedCount,
            (SELECT name FROM work_types WHERE id = r.work_type_id) AS workTypeName
     FROM work_orders r INDEXED BY work_orders_by_asset
     WHERE org_id = ? AND asset_id = ? AND status <> 'cancelled'
     ORDER BY at DESC LIMIT ${MAX_PAST_WORK_COUNT}`,
  ).all(orgId, assetId);
}

/** The asset's latest orders that have an answered checklist item, each dated by its last answer. */
export function listAssetInspections(db, orgId, assetId) {
  const orders = getStatement(
    db,
    `SELECT r.id, r.number, r.title, r.status, max(c.done_at) AS at
     FROM work_orders r INDEXED BY work_orders_by_asset CROSS JOIN checklist_items c ON c.work_order_id = r.id
     WHERE r.org_id = ? AND r.asset_id = ? AND c.result IS NOT NULL
     GROUP BY r.seq ORDER BY at DESC LIMIT ${MAX_HISTORY_COUNT}`,
  ).all(orgId, assetId);
  return orders.map((order) => {
    const checklist = listAllChecklistItems(db, orgId, order.id);
    const inspectorNames = checklist.flatMap((item) => item.doneByName ?? []);
    return {
      ...order,
      inspectorName: uniq(inspectorNames).join(", "),
      checklist,
      condition:
        listOrderConditionRatings(db, orgId, order.id).findLast(
          (rating) => rating.assetId === assetId,
        )?.condition ?? null,
    };
  });
}

/** The asset's latest reports, each with the order that repairs it, if any. */
export function listAssetReports(db, orgId, assetId) {
  return getStatement(
    db,
    `SELECT i.id, i.number, i.text, i.state, i.submitted_at AS submittedAt,
            i.inspection_order_id AS inspectionOrderId, w.id AS workOrderId, w.number AS workOrderNumber,
            w.title AS workOrderTitle, w.status AS workOrderStatus, w.finished_at AS workOrderFinishedAt
     FROM issues i INDEXED BY issues_by_asset LEFT JOIN work_orders w ON w.id = i.work_order_id
     WHERE i.org_id = ? AND i.asset_id = ?
     ORDER BY i.submitted_at DESC LIMIT ${MAX_HISTORY_COUNT}`,
  ).all(orgId, assetId);
}
