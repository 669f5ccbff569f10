import { WORK_ORDER_STATUS_LABELS } from "@townkeep/domain/enums.js";
import mapValues from "lodash/mapValues.js";

import { createRowMapper, getStatement } from "../db/statements.js";

const mapSetupStatus = createRowMapper({
  booleanFields: ["hasStaff", "hasAssets", "hasEquipment"],
});

export function getDashboardCounts(db, orgId, today) {
  const statusCounts = Object.fromEntries(
    getStatement(
      db,
      "SELECT status, order_count FROM work_order_counts WHERE org_id = ?",
    )
      .raw()
      .all(orgId),
  );
  const counts = getStatement(
    db,
    `SELECT
       (SELECT count(*) FROM issues WHERE org_id = @orgId AND state = 'new') AS newIssues,
       (SELECT count(*) FROM work_orders INDEXED BY unfinished_orders_by_due_date
        WHERE org_id = @orgId AND finished_at IS NULL AND due_date < @today) AS overdue,
       (SELECT count(*) FROM work_orders INDEXED BY unassigned_orders
        WHERE org_id = @orgId AND finished_at IS NULL AND assignee_ids_json = '[]') AS unassigned`,
  ).get({ orgId, today });
  return {
    byStatus: mapValues(
      WORK_ORDER_STATUS_LABELS,
      (label, status) => statusCounts[status] ?? 0,
    ),
    ...counts,
  };
}

/** What a new organization has yet to add, and how many records still lack a rate. */
export function getSetupStatus(db, orgId) {
  const row = getStatement(
    db,
    `SELECT
       EXISTS (SELECT 1 FROM members WHERE org_id = @orgId LIMIT 1 OFFSET 1) AS hasStaff,
       EXISTS (SELECT 1 FROM assets WHERE org_id = @orgId) AS hasAssets,
       EXISTS (SELECT 1 FROM equipment WHERE org_id = @orgId) AS hasEquipment,
       (SELECT count(*) FROM members WHERE org_id = @orgId AND active AND hourly_rate = 0) AS staffWithoutRate,
       (SELECT count(*) FROM equipment
        WHERE org_id = @orgId AND status <> 'out_of_service' AND hourly_rate = 0) AS equipmentWithoutRate`,
  ).get({ orgId });
  return mapSetupStatus(row);
}
