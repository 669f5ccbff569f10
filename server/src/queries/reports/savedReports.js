import { REPORT_FILTER_NAMES } from "@townkeep/domain/reporting.js";
import omit from "lodash/omit.js";
import pick from "lodash/pick.js";
import snakeCase from "lodash/snakeCase.js";

import { selectPage } from "../../db/pagination.js";
import {
  createRowMapper,
  getStatement,
  insertRow,
  updateRow,
} from "../../db/statements.js";

const SELECT_SAVED_REPORT = `
  SELECT id, org_id AS orgId, name, measures_json AS measures, group_by AS groupBy,
         rolling_range AS rollingRange, from_date AS "from", to_date AS "to", owner_id AS ownerId,
         compare, filters_json AS filters, created_at AS createdAt, updated_at AS updatedAt
  FROM saved_reports`;

const mapRow = createRowMapper({
  jsonFields: ["measures", "filters"],
  booleanFields: ["compare"],
});

const NO_FILTERS = Object.fromEntries(
  REPORT_FILTER_NAMES.map((name) => [name, null]),
);

function mapSavedReport(row) {
  if (!row) return row;
  const { filters, ...savedReport } = mapRow(row);
  return { ...savedReport, ...NO_FILTERS, ...filters };
}

function toRow({ from, to, ...fields }) {
  return {
    ...omit(fields, REPORT_FILTER_NAMES),
    filters: pick(fields, REPORT_FILTER_NAMES),
    fromDate: from,
    toDate: to,
  };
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

/** `savedReport` is the whole record, because its filters are stored together. */
export function updateSavedReport(db, { orgId, id, ...savedReport }) {
  updateRow(db, "saved_reports", { orgId, id }, toRow(savedReport));
}

/** Whether the organization has the record `id`, to which the order field `field` refers. */
export function hasFilterRecord(db, orgId, field, id) {
  const sql = `SELECT 1 FROM ${snakeCase(field.resource)} WHERE org_id = ? AND id = ?`;
  return Boolean(getStatement(db, sql).get(orgId, id));
}

export function deleteSavedReportRow(db, orgId, id) {
  getStatement(db, "DELETE FROM saved_reports WHERE org_id = ? AND id = ?").run(
    orgId,
    id,
  );
}
