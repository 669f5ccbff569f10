import {
  apportionHundredths,
  FIELDS_BY_GROUPING,
  getRowRange,
  splitIntoMonths,
} from "@townkeep/domain/reporting.js";
import sumBy from "lodash/sumBy.js";

import { selectPage } from "../db/pagination.js";
import { getStatement, selectRows } from "../db/statements.js";
import { COST_CENTS, MEASURE_SUMS, MEASURES } from "./costLineSql.js";
import { getAssetLabels, getMemberLabels } from "./namesakes.js";
import {
  buildOrderFieldFilter,
  getOrderFieldSql,
  getRecordNameSql,
} from "./orderFieldSql.js";
import { buildPeriod } from "./reportPeriods.js";
import {
  ASSIGNEE_SHARE_PARTS,
  filterShares,
  joinOrders,
  MONTH_SHARES,
  ORDER_SHARES,
} from "./reportSql.js";

function buildFieldKey(field) {
  return `coalesce(${getOrderFieldSql(field.name)}, 'none')`;
}

function buildRowName(field) {
  if (field.resource === "assets")
    return "(SELECT iif(instr(name, tag) = 0, name || ' (' || tag || ')', name) FROM assets WHERE id = key)";
  return field.resource ? getRecordNameSql(field, "key") : "NULL";
}

/** `{ conditions, params }` for the dates and the order filters of `query`. */
export function buildReportFilter({ id: orgId, timeZone }, query) {
  const { conditions, params } = buildOrderFieldFilter(query);
  return {
    conditions,
    params: { ...params, ...buildPeriod(query, timeZone), orgId },
  };
}

function selectFieldRows(db, organization, query) {
  const field = FIELDS_BY_GROUPING[query.groupBy];
  const { conditions, params } = buildReportFilter(organization, query);
  const sql = `
    SELECT *, ${buildRowName(field)} AS name FROM (
      SELECT ${buildFieldKey(field)} AS key, count(*) AS count, ${MEASURE_SUMS}
      ${joinOrders(ORDER_SHARES, conditions)} GROUP BY key
    ) ORDER BY key`;
  return selectRows(db, sql, params);
}

function selectAssigneeRows(db, organization, query) {
  const { conditions, params } = buildReportFilter(organization, query);
  const parts = ASSIGNEE_SHARE_PARTS.map(
    (shares) => `SELECT assignee_key AS key, count(*) AS count, ${MEASURE_SUMS}
                 ${filterShares(shares, conditions)} GROUP BY key`,
  );
  const sql = `
    SELECT key, ${buildRowName({ resource: "members" })} AS name, sum(count) AS count, ${MEASURE_SUMS}
    FROM (${parts.join(" UNION ALL ")}) GROUP BY key ORDER BY key`;
  return selectRows(db, sql, params);
}

function selectMonthRows(db, organization, query) {
  return splitIntoMonths(query).flatMap(({ month, ...range }) => {
    const { conditions, params } = buildReportFilter(organization, {
      ...query,
      ...range,
    });
    const sql = `SELECT @month AS key, count(DISTINCT work_order_seq) AS count, ${MEASURE_SUMS}
                 ${filterShares(MONTH_SHARES, conditions)}`;
    return selectRows(db, sql, { ...params, month });
  });
}

const ROW_SELECTORS = { assignee: selectAssigneeRows, month: selectMonthRows };

const LABEL_QUERIES = { assignee: getMemberLabels, asset: getAssetLabels };

/** Renames the rows that would otherwise read the same. */
function labelNamesakeRows(db, orgId, groupBy, rows) {
  const getLabels = LABEL_QUERIES[groupBy];
  const names = rows.map(({ key, name }) => name?.toLowerCase() ?? key);
  if (!getLabels || new Set(names).size === rows.length) return;
  const labels = getLabels(db, orgId);
  for (const row of rows) row.name = labels.get(row.key) ?? row.name;
}

/** Sets `hourHundredths` on each of `rows`, so that they add up to `totalHundredths`. */
function assignHours(rows, totalHundredths) {
  const hundredths = apportionHundredths(
    rows.map((row) => row.labor_ms),
    totalHundredths,
  );
  for (const [index, row] of rows.entries())
    row.hourHundredths = hundredths[index];
  return rows;
}

/**
 * The rows in the order of their `key`, with `name`, `count`, `hourHundredths` and the ledger's
 * measures. Every month has a row; any other row counts at least one order.
 */
export function listReportRows(db, organization, query) {
  const selectGroupRows = ROW_SELECTORS[query.groupBy] ?? selectFieldRows;
  const rows = selectGroupRows(db, organization, query);
  labelNamesakeRows(db, organization.id, query.groupBy, rows);
  return assignHours(rows);
}

/** The number of distinct orders in `rows`, which are from listReportRows. */
export function countReportOrders(db, organization, query, rows) {
  if (query.groupBy in FIELDS_BY_GROUPING) return sumBy(rows, "count");
  const { conditions, params } = buildReportFilter(organization, query);
  const sql = `SELECT count(*) ${filterShares(ORDER_SHARES, conditions)}`;
  return getStatement(db, sql).pluck().get(params);
}

/** `{ sql, params }` for the shares of the row `query.key`, as `seq` and the measures. */
function buildRowShares(organization, query) {
  const { groupBy, key } = query;
  const { conditions, params } = buildReportFilter(organization, {
    ...query,
    ...getRowRange(query, key),
  });
  const field = FIELDS_BY_GROUPING[groupBy];
  if (field) conditions.push(`${buildFieldKey(field)} = @key`);
  const shares =
    groupBy === "assignee"
      ? `SELECT * FROM (${ASSIGNEE_SHARE_PARTS.join(" UNION ALL ")}) WHERE assignee_key = @key`
      : ORDER_SHARES;
  return {
    sql: `SELECT work_order_seq AS seq, ${MEASURES} ${filterShares(shares, conditions)}`,
    params: { ...params, key },
  };
}

/** A page of the orders behind `row`, which is from listReportRows. Costliest first. */
export function listReportRowOrders(db, organization, query, row) {
  const { sql, params } = buildRowShares(organization, query);
  const durations = selectRows(
    db,
    `SELECT seq, labor_ms FROM (${sql}) ORDER BY seq`,
    params,
  );
  const hoursBySeq = new Map(
    assignHours(durations, row.hourHundredths).map((share) => [
      share.seq,
      share.hourHundredths,
    ]),
  );
  return selectPage(
    db,
    {
      select: `
        SELECT s.*, ${COST_CENTS} AS costCents, w.id, w.number, w.title, w.category, w.status, w.failed_count AS failedCount,
               w.cost_total_cents / 100.0 AS costTotal
        FROM (${sql}) s CROSS JOIN work_orders w ON w.seq = s.seq`,
      conditions: ["w.org_id = @orgId"],
      params,
      sortKeys: { costCents: COST_CENTS, number: "w.number" },
      descending: true,
      mapRow: (order) => ({
        ...order,
        hourHundredths: hoursBySeq.get(order.seq),
      }),
    },
    query,
  );
}
