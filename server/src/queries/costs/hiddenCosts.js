import { hasPermission } from "@townkeep/domain/permissions.js";

import { getStatement } from "../../db/statements.js";

/**
 * What `viewer` may not see of each order's cost: other people's labor, and outside costs. Maps the
 * id of an order that has either to `{ totalCents, unbilledCents, hasLabor, hasOutsideCosts }`.
 */
export function sumHiddenCosts(db, viewer, workOrderIds) {
  if (hasPermission(viewer, "viewAllLaborCosts")) return new Map();
  const rows = getStatement(
    db,
    `SELECT work_order_id AS workOrderId, sum(cents) AS totalCents, sum(cents * unbilled) AS unbilledCents,
            max(is_labor) AS hasLabor, NOT min(is_labor) AS hasOutsideCosts
     FROM (
       SELECT e.work_order_id, e.labor_cents AS cents, e.unbilled, 1 AS is_labor
       FROM json_each(@ids) ids CROSS JOIN log_entries e ON e.work_order_id = ids.value
       WHERE e.org_id = @orgId AND e.member_id <> @memberId
       UNION ALL
       SELECT c.work_order_id, c.amount_cents, c.unbilled, 0
       FROM json_each(@ids) ids CROSS JOIN outside_costs c ON c.work_order_id = ids.value
       WHERE c.org_id = @orgId
       UNION ALL
       SELECT w.id, cents.value, 0, cents.key = 'laborCost'
       FROM json_each(@ids) ids CROSS JOIN work_orders w ON w.id = ids.value
       CROSS JOIN json_each(w.imported_row_json, '$.cents') cents
       WHERE w.org_id = @orgId AND cents.key IN ('laborCost', 'outsideCost') AND cents.value <> 0
     ) GROUP BY work_order_id`,
  ).all({
    ids: JSON.stringify(workOrderIds),
    orgId: viewer.orgId,
    memberId: viewer.id,
  });
  return new Map(rows.map((row) => [row.workOrderId, row]));
}
