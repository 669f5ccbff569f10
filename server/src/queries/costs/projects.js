import { selectPage } from "../../db/pagination.js";
import {
  createRowMapper,
  getStatement,
  insertRow,
  updateRow,
} from "../../db/statements.js";
import { CENTS_COLUMNS } from "./costLineSql.js";
import { IMPORTED_CENTS } from "../imports/importedOrders.js";

const PROJECT_ORDERS = "work_orders w INDEXED BY work_orders_by_project";

const SELECT_PROJECT = `
  SELECT id, org_id AS orgId, name, reference, location, description, archived,
         (SELECT total(cost_total_cents) / 100 FROM ${PROJECT_ORDERS} WHERE project_id = p.id) AS costTotal,
         (SELECT json_group_object(status, order_count) FROM (
           SELECT status, count(*) AS order_count FROM ${PROJECT_ORDERS} WHERE project_id = p.id GROUP BY status
         )) AS orderCounts,
         created_at AS createdAt, updated_at AS updatedAt
  FROM projects p`;

const mapProject = createRowMapper({
  jsonFields: ["orderCounts"],
  booleanFields: ["archived"],
});

export function findProject(db, orgId, id) {
  const sql = `${SELECT_PROJECT} WHERE org_id = ? AND id = ?`;
  return mapProject(getStatement(db, sql).get(orgId, id));
}

/** Unlike findProject, reads none of the project's orders. */
export function findProjectName(db, orgId, id) {
  const sql = "SELECT name FROM projects WHERE org_id = ? AND id = ?";
  return getStatement(db, sql).pluck().get(orgId, id);
}

/** Newest first. Without `archived`, lists archived and current projects alike. */
export function listProjects(db, orgId, { q, archived, ...page }) {
  return selectPage(
    db,
    {
      select: SELECT_PROJECT,
      conditions: [
        "org_id = @orgId",
        archived === true && "archived",
        archived === false && "NOT archived",
        q && "contains_search_text(concat_ws(' ', name, reference), @q)",
      ],
      params: { orgId, q },
      sortKeys: { createdAt: "created_at", id: "id" },
      descending: true,
      mapRow: mapProject,
    },
    page,
  );
}

const SUM_PROJECT_LINES = `
  SELECT ${CENTS_COLUMNS.map((column) => `total(${column}) AS ${column}`).join(", ")}
  FROM ${PROJECT_ORDERS} CROSS JOIN cost_lines l ON l.work_order_seq = w.seq
  WHERE w.project_id = (SELECT id FROM projects WHERE org_id = @orgId AND id = @id)`;

/** The cents of each cost kind, summed over the project's orders. */
export function sumProjectLedger(db, orgId, id) {
  return getStatement(db, SUM_PROJECT_LINES).get({ orgId, id });
}

export function sumProjectImportedCost(db, orgId, id) {
  const sql = `SELECT total(${IMPORTED_CENTS}) / 100 FROM ${PROJECT_ORDERS} WHERE w.org_id = ? AND w.project_id = ?`;
  return getStatement(db, sql).pluck().get(orgId, id);
}

export function insertProject(db, orgId, project) {
  insertRow(db, "projects", { ...project, orgId });
}

export function updateProject(db, orgId, id, changes) {
  updateRow(db, "projects", { orgId, id }, changes);
}
