import { getPreviousYearRange } from "@townkeep/domain/reporting.js";
import map from "lodash/map.js";

import {
  formatReportCsv,
  presentComparison,
  presentReport,
  presentReportOrder,
} from "../presenters/reports.js";
import { hasOrderRefreshes } from "../queries/workOrders/orderRefreshes.js";
import { findOrganization } from "../queries/accounts/organizations.js";
import { getReportBudgets } from "../queries/reports/reportBudgets.js";
import { listReportRowOrders, sumReport } from "../queries/reports/reports.js";
import { listUnpricedReportWork } from "../queries/costs/unpricedWork.js";

function buildPeriodReport(db, organization, query, requiredKeys = []) {
  const budgets = getReportBudgets(db, organization, query);
  const sums = sumReport(db, organization, query, [
    ...requiredKeys,
    ...budgets.byKey.keys(),
  ]);
  return presentReport(sums, budgets, query);
}

function buildReport(db, organization, query) {
  if (!query.compare) return buildPeriodReport(db, organization, query);
  const previous = buildPeriodReport(db, organization, {
    ...query,
    ...getPreviousYearRange(query),
  });
  // A row that only the year before has must be listed, or that year's rows would not add up.
  const requiredKeys =
    query.groupBy === "month" ? [] : map(previous.rows, "key");
  const current = buildPeriodReport(db, organization, query, requiredKeys);
  return presentComparison(current, previous, query);
}

/** The kinds of order refresh that can change the figures of a report. */
export function listReportRefreshKinds({ groupBy, assetClassId, districtId }) {
  return [
    "timeZone",
    (groupBy === "assetClass" || assetClassId) && "ledger",
    (groupBy === "district" || districtId) && "district",
  ].filter(Boolean);
}

function awaitsRefreshes(db, organization, query) {
  return listReportRefreshKinds(query).some((kind) =>
    hasOrderRefreshes(db, organization.id, kind),
  );
}

// Text crosses to the request thread much faster than thousands of row objects.
function buildReportJson(db, organization, query) {
  return JSON.stringify({
    ...buildReport(db, organization, query),
    ...(awaitsRefreshes(db, organization, query) && { reassigning: true }),
    unpricedWork: listUnpricedReportWork(db, organization, query),
  });
}

function buildReportCsv(db, organization, query) {
  return formatReportCsv(
    buildReport(db, organization, query),
    query,
    organization.currency,
  );
}

function buildOrdersPage(db, organization, query) {
  const { items, nextCursor } = listReportRowOrders(db, organization, query);
  return { items: items.map(presentReportOrder), nextCursor };
}

const BUILDERS_BY_OUTPUT = {
  json: buildReportJson,
  csv: buildReportCsv,
  orders: buildOrdersPage,
};

export const RUN_REPORT_TASK = import.meta.url;

/** One read transaction gives every statement the same snapshot. */
export default function runReport(db, { output, orgId, query }) {
  return db.transaction(() =>
    BUILDERS_BY_OUTPUT[output](db, findOrganization(db, orgId), query),
  )();
}
