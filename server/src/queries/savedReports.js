import { selectPage } from "../db/pagination.js";
import {
  createRowMapper,
  getStatement,
  insertRow,
  updateRow,
} from "../db/statements.js";

const SELECT_SAVED_REPORT = `
  SELECT id, org_id AS orgId, name, measures_json AS measures, group_by AS groupBy,
         rolling_range AS rollingRange, from_date AS "from", to_date AS "to", owner_id AS ownerId,
         created_at AS createdAt, updated_at AS updatedAt
  FROM saved_reports`;

const mapSavedReport = createRowMapper({ jsonFields: ["measures"] });

function toRow({ from, to, ...fields }) {
  return { ...fields, fromDate: from, toDate: to };
}

export function findSavedReport(db, orgId, id) {
  const sql = `${SELECT_SAVED_REPORT} WHERE org_id = ? AND id = ?`;
  return mapSavedReport(getStatement(db, sql).get(orgId, id));
}

export function listSavedReports(db, orgId, page) {
  return selectPage(
    db,
    {
      select: SELECT_SAVED_REPORT,
      conditions: ["org_id = @orgId"],
      params: { orgId },
      sortKeys: { name: "name", id: "id" },
      mapRow: mapSavedReport,
    },
    page,
  );
}

export function insertSavedReport(db, orgId, savedReport) {
  insertRow(db, "saved_reports", toRow({ ...savedReport, orgId }));
}

export function updateSavedReport(db, orgId, id, changes) {
  updateRow(db, "saved_reports", { orgId, id }, toRow(changes));
}

export function deleteSavedReportRow(db, orgId, id) {
  getStatement(db, "DELETE FROM saved_reports WHERE org_id = ? AND id = ?").run(
    orgId,
    id,
  );
}
