/** The records at a place: within its circle, at its address, on an asset there, or linked to those. */
import { getDayStart, getNextDayStart } from "@townkeep/domain/calendar.js";
import { ISSUE_STATE_LABELS } from "@townkeep/domain/enums.js";
import { getBoundsAround, hasPosition } from "@townkeep/domain/geo.js";

import { buildAddressFilter } from "../db/addressIndex.js";
import { getStatement } from "../db/statements.js";
import { findOrganization } from "./accounts/organizations.js";

// The circle is the ellipse that fits the bounds of getBoundsAround.
const IN_CIRCLE = `org_id = @orgId AND lat BETWEEN @south AND @north
  AND pow((lat - @lat) / (@north - @lat), 2) + pow((lng - @lng) / (@east - @lng), 2) <= 1`;

const ISSUE_STATES = Object.keys(ISSUE_STATE_LABELS).map(
  (state) => `'${state}'`,
);

const CIRCLE_QUERIES = {
  assets: `SELECT seq FROM assets INDEXED BY assets_by_position WHERE ${IN_CIRCLE}`,
  // The index starts with the state, so each is listed.
  issues: `SELECT seq FROM issues INDEXED BY issues_by_position WHERE state IN (${ISSUE_STATES}) AND ${IN_CIRCLE}`,
  work_orders: `SELECT seq FROM work_orders INDEXED BY work_orders_by_position WHERE ${IN_CIRCLE}`,
};

const buildPeriodCondition = (column) =>
  `${column} >= @periodStart AND ${column} < @periodEnd`;

function buildAddressQuery(db, tableName, orgId, { address }) {
  const filter = buildAddressFilter(db, tableName, orgId, address);
  return {
    sql: `SELECT seq FROM ${filter.from} WHERE ${filter.condition}`,
    params: filter.params,
  };
}

/** A record without an address has its asset's address, and one without a pin has its asset's pin. */
function listInheritedLocationQueries(db, tableName, orgId, search) {
  if (tableName === "assets") return [];
  const buildQuery = (assetSql, columnName) => `
    SELECT t.seq FROM assets a CROSS JOIN ${tableName} t INDEXED BY ${tableName}_by_asset
    WHERE a.seq IN (${assetSql}) AND t.org_id = @orgId AND t.asset_id = a.id AND t.${columnName} IS NULL`;
  return [
    buildQuery(buildAddressQuery(db, "assets", orgId, search).sql, "address"),
    hasPosition(search) && buildQuery(CIRCLE_QUERIES.assets, "lat"),
  ];
}

function buildPlaceSubquery(db, tableName, orgId, search) {
  const { sql, params } = buildAddressQuery(db, tableName, orgId, search);
  const queries = [
    sql,
    hasPosition(search) && CIRCLE_QUERIES[tableName],
    ...listInheritedLocationQueries(db, tableName, orgId, search),
  ];
  return { sql: queries.filter(Boolean).join(" UNION ALL "), params };
}

function getSearchParams(db, orgId, search) {
  const { timeZone } = findOrganization(db, orgId);
  const { lat, lng, radius, from, to } = search;
  return {
    orgId,
    ...(hasPosition(search) && {
      lat,
      lng,
      ...getBoundsAround(search, radius),
    }),
    periodStart: from ? getDayStart(from, timeZone) : "0000",
    periodEnd: to ? getNextDayStart(to, timeZone) : "9999",
  };
}

/**
 * `{ issueIds, workOrderIds, ratingIds }`, each oldest first and at most `limit` long. Within the
 * dates, a report was received, a rating made, and an order created, worked on or changed in status.
 */
export function listPlaceRecordIds(db, orgId, search, limit) {
  const issues = buildPlaceSubquery(db, "issues", orgId, search);
  const orders = buildPlaceSubquery(db, "work_orders", orgId, search);
  const assets = buildPlaceSubquery(db, "assets", orgId, search);
  const params = {
    ...issues.params,
    ...getSearchParams(db, orgId, search),
    limit,
  };
  const selectIds = (sql) => getStatement(db, sql).pluck().all(params);

  return {
    issueIds: selectIds(`
      SELECT id FROM issues NOT INDEXED
      WHERE seq IN (
        ${issues.sql} UNION ALL
        SELECT i.seq FROM work_orders w CROSS JOIN issues i ON i.work_order_id = w.id WHERE w.seq IN (${orders.sql})
      ) AND ${buildPeriodCondition("submitted_at")}
      ORDER BY submitted_at, seq LIMIT @limit`),
    workOrderIds: selectIds(`
      SELECT id FROM work_orders o NOT INDEXED
      WHERE seq IN (
        ${orders.sql} UNION ALL
        SELECT w.seq FROM issues i CROSS JOIN work_orders w ON w.id = i.work_order_id WHERE i.seq IN (${issues.sql})
      ) AND (
        ${buildPeriodCondition("created_at")} OR ${buildPeriodCondition("finished_at")}
        OR EXISTS (SELECT 1 FROM status_changes WHERE work_order_id = o.id AND ${buildPeriodCondition("changed_at")})
        OR EXISTS (SELECT 1 FROM log_entries WHERE work_order_id = o.id AND end_at > @periodStart AND start_at < @periodEnd)
        OR EXISTS (SELECT 1 FROM checklist_items WHERE work_order_id = o.id AND ${buildPeriodCondition("done_at")})
      )
      ORDER BY created_at, seq LIMIT @limit`),
    ratingIds: selectIds(`
      SELECT c.id FROM assets a NOT INDEXED CROSS JOIN condition_ratings c ON c.asset_id = a.id
      WHERE a.seq IN (${assets.sql}) AND ${buildPeriodCondition("c.at")}
      ORDER BY c.at, c.seq LIMIT @limit`),
  };
}
