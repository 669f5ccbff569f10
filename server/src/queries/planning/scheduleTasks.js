/** The queue of what schedules still have to do to work orders, oldest first. */
import { getStatement } from "../../db/statements.js";

/** Each of `tasks` is `{ action, assetId, workOrderId, dueDate }`, and all share the other fields. */
export function insertScheduleTasks(db, schedule, tasks, sharedFields) {
  const {
    batchId,
    actorId = null,
    runId = null,
    projectId = null,
  } = sharedFields;
  const rows = tasks.map(({ action, assetId, workOrderId, dueDate }) => [
    action,
    assetId,
    workOrderId,
    dueDate,
  ]);
  getStatement(
    db,
    `INSERT INTO schedule_tasks
       (org_id, schedule_id, batch_id, actor_id, run_id, project_id, action, asset_id, work_order_id, due_date)
     SELECT ?, ?, ?, ?, ?, ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`,
  ).run(
    schedule.orgId,
    schedule.id,
    batchId,
    actorId,
    runId,
    projectId,
    JSON.stringify(rows),
  );
}

/** Removes and returns the schedule's oldest tasks. */
export function takeScheduleTasks(db, { orgId, id }, limit) {
  const tasks = getStatement(
    db,
    `SELECT seq, action, batch_id AS batchId, actor_id AS actorId, run_id AS runId, project_id AS projectId,
            asset_id AS assetId, work_order_id AS workOrderId, due_date AS dueDate
     FROM schedule_tasks WHERE org_id = ? AND schedule_id = ? ORDER BY seq LIMIT ?`,
  ).all(orgId, id, limit);
  getStatement(
    db,
    "DELETE FROM schedule_tasks WHERE schedule_id = ? AND seq <= ?",
  ).run(id, tasks.at(-1)?.seq ?? 0);
  return tasks;
}

export function countScheduleTasks(db, { id }) {
  const sql = "SELECT count(*) FROM schedule_tasks WHERE schedule_id = ?";
  return getStatement(db, sql).pluck().get(id);
}

export function hasBatchTasks(db, { id }, batchId) {
  const sql =
    "SELECT 1 FROM schedule_tasks WHERE schedule_id = ? AND batch_id = ?";
  return Boolean(getStatement(db, sql).get(id, batchId));
}

export function deleteCreationTasks(db, { orgId, id }) {
  const sql =
    "DELETE FROM schedule_tasks WHERE org_id = ? AND schedule_id = ? AND action = 'create'";
  getStatement(db, sql).run(orgId, id);
}

/** Unscoped: the job serves every organization. Returns `{ orgId, id }`. */
export function listSchedulesWithTasks(db) {
  const sql = `SELECT org_id AS orgId, id FROM schedules
               WHERE EXISTS (SELECT 1 FROM schedule_tasks WHERE schedule_id = schedules.id)`;
  return getStatement(db, sql).all();
}
