import {
  formatReportCsv,
  presentReport,
  presentReportOrder,
} from "../presenters/reports.js";
import { findOrganization } from "../queries/organizations.js";
import {
  buildReportFilter,
  countReportOrders,
  listReportRowOrders,
  listReportRows,
} from "../queries/reports.js";
import { listUnpricedReportWork } from "../queries/unpricedWork.js";

function buildReport(db, organization, query) {
  const rows = listReportRows(db, organization, query);
  const orderCount = countReportOrders(db, organization, query, rows);
  return presentReport({ rows, orderCount }, query);
}

// Text crosses to the request thread much faster than thousands of row objects.
function buildReportJson(db, organization, query) {
  return JSON.stringify({
    ...buildReport(db, organization, query),
    unpricedWork: listUnpricedReportWork(
      db,
      buildReportFilter(organization, query),
    ),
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
  const row = listReportRows(db, organization, query).find(
    ({ key }) => key === query.key,
  );
  if (!row) return { items: [], nextCursor: null };
  const { items, nextCursor } = listReportRowOrders(
    db,
    organization,
    query,
    row,
  );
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
