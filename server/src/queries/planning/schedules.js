import { selectPage } from "../../db/pagination.js";
import {
  createRowMapper,
  getStatement,
  insertRow,
  updateRow,
} from "../../db/statements.js";

const SELECT_SCHEDULE = `
  SELECT id, org_id AS orgId, title, description, category, work_type_id AS workTypeId, priority, lat, lng, address,
         (SELECT name FROM work_types WHERE id = work_type_id) AS workTypeName,
         asset_ids_json AS assetIds, assignee_ids_json AS assigneeIds, checklist_json AS checklist,
         every_json AS every, months_json AS months, first_due_date AS firstDueDate,
         asset_class_id AS assetClassId, (SELECT name FROM asset_classes WHERE id = asset_class_id) AS assetClassName,
         on_demand AS onDemand, ended_at AS endedAt,
         lead_days AS leadDays, paused, last_due_date AS lastDueDate,
         (SELECT json_group_array(DISTINCT period) FROM schedule_orders
          WHERE schedule_id = schedules.id AND period > last_due_date AND run_id IS NULL) AS filledDueDates,
         created_by AS createdBy, created_at AS createdAt, updated_at AS updatedAt
  FROM schedules`;

const mapSchedule = createRowMapper({
  jsonFields: [
    "assetIds",
    "assigneeIds",
    "checklist",
    "every",
    "months",
    "filledDueDates",
  ],
  booleanFields: ["paused", "onDemand"],
});

export function findSchedule(db, orgId, id) {
  return mapSchedule(
    getStatement(db, `${SELECT_SCHEDULE} WHERE org_id = ? AND id = ?`).get(
      orgId,
      id,
    ),
  );
}

export function listSchedules(db, orgId, page) {
  const sortKeys = { title: "title", id: "id" };
  const conditions = ["org_id = @orgId"];
  return selectPage(
    db,
    {
      select: SELECT_SCHEDULE,
      conditions,
      params: { orgId },
      sortKeys,
      mapRow: mapSchedule,
    },
    page,
  );
}

/** Unscoped: the scheduler serves every organization. */
export function listAllActiveSchedules(db) {
  return getStatement(
    db,
    `${SELECT_SCHEDULE} WHERE NOT paused AND NOT on_demand AND ended_at IS NULL`,
  )
    .all()
    .map(mapSchedule);
}

export function hasClassSchedule(db, orgId, assetClassId) {
  const sql = "SELECT 1 FROM schedules WHERE org_id = ? AND asset_class_id = ?";
  return Boolean(getStatement(db, sql).get(orgId, assetClassId));
}

export function insertSchedule(db, orgId, schedule) {
  insertRow(db, "schedules", { ...schedule, orgId });
}

export function updateSchedule(db, orgId, id, changes) {
  updateRow(db, "schedules", { orgId, id }, changes);
}
