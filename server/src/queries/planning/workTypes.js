import { selectPage } from "../../db/pagination.js";
import {
  createRowMapper,
  getStatement,
  insertRow,
  updateRow,
} from "../../db/statements.js";

const SELECT_WORK_TYPE = `
  SELECT id, org_id AS orgId, name, category, unit, target_days AS targetDays,
         account_code AS accountCode, checklist_json AS checklist, budgets_json AS budgets, archived,
         created_at AS createdAt, updated_at AS updatedAt
  FROM work_types`;

const mapWorkType = createRowMapper({
  jsonFields: ["checklist", "budgets"],
  booleanFields: ["archived"],
});

export function findWorkType(db, orgId, id) {
  const sql = `${SELECT_WORK_TYPE} WHERE org_id = ? AND id = ?`;
  return mapWorkType(getStatement(db, sql).get(orgId, id));
}

/** Ignores case. */
export function findWorkTypeByName(db, orgId, name) {
  const sql = `${SELECT_WORK_TYPE} WHERE org_id = ? AND name = ?`;
  return mapWorkType(getStatement(db, sql).get(orgId, name));
}

export function listAllWorkTypes(db, orgId) {
  const sql = `${SELECT_WORK_TYPE} WHERE org_id = ? ORDER BY name`;
  return getStatement(db, sql).all(orgId).map(mapWorkType);
}

/** Without `archived`, lists archived and current types alike. */
export function listWorkTypes(db, orgId, { q, archived, ...page }) {
  return selectPage(
    db,
    {
      select: SELECT_WORK_TYPE,
      conditions: [
        "org_id = @orgId",
        archived === true && "archived",
        archived === false && "NOT archived",
        q && "contains_search_text(concat_ws(' ', name, account_code), @q)",
      ],
      params: { orgId, q },
      sortKeys: { name: "name" },
      mapRow: mapWorkType,
    },
    page,
  );
}

export function isWorkTypeInUse(db, orgId, id) {
  const sql = `
    SELECT EXISTS (SELECT 1 FROM work_orders WHERE +org_id = @orgId AND work_type_id = @id)
        OR EXISTS (SELECT 1 FROM schedules WHERE org_id = @orgId AND work_type_id = @id)`;
  return Boolean(getStatement(db, sql).pluck().get({ orgId, id }));
}

/** Each order's `{ seq, id, orgId, reportedAt, targetDays, targetDate }`, with its organization's `timeZone`. */
export function listOrderTargets(db, seqs) {
  const sql = `
    SELECT seq, id, org_id AS orgId, coalesce(reported_at, created_at) AS reportedAt, target_days AS targetDays,
           target_date AS targetDate, (SELECT time_zone FROM organizations WHERE id = r.org_id) AS timeZone
    FROM work_orders r WHERE seq IN (SELECT value FROM json_each(?))`;
  return getStatement(db, sql).all(JSON.stringify(seqs));
}

/** Unlike updateWorkOrder, it skips the search index, which holds no target date, and leaves the ledger to the caller. */
export function updateOrderTarget(db, orgId, id, { targetDate, updatedAt }) {
  updateRow(db, "work_orders", { orgId, id }, { targetDate, updatedAt });
}

export function insertWorkType(db, orgId, workType) {
  insertRow(db, "work_types", { ...workType, orgId });
}

export function updateWorkType(db, orgId, id, changes) {
  updateRow(db, "work_types", { orgId, id }, changes);
}

export function deleteWorkTypeRow(db, orgId, id) {
  getStatement(db, "DELETE FROM work_types WHERE org_id = ? AND id = ?").run(
    orgId,
    id,
  );
}
