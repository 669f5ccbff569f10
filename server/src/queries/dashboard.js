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
       (SELECT count(*) FROM work_orders INDEXED BY orders_needing_review
        WHERE org_id = @orgId AND needs_review) AS needsReview,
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

/** Deactivated members who are still on schedules or on unfinished orders, whose priority_key starts with 0. */
export function listDeactivatedAssignees(db, orgId) {
  return getStatement(
    db,
    `WITH schedule_counts AS MATERIALIZED (
       SELECT a.value AS member_id, count(*) AS schedule_count
       FROM schedules s, json_each(s.assignee_ids_json) a
       WHERE s.org_id = @orgId AND s.ended_at IS NULL GROUP BY a.value
     )
     SELECT m.id, m.name, coalesce(c.schedule_count, 0) AS scheduleCount,
            (SELECT count(*) FROM work_order_assignees a
             WHERE a.member_id = m.id AND a.priority_key < '1') AS workOrderCount
     FROM members m LEFT JOIN schedule_counts c ON c.member_id = m.id
     WHERE m.org_id = @orgId AND NOT m.active AND workOrderCount + scheduleCount > 0
     ORDER BY m.name, m.id`,
  ).all({ orgId });
}
