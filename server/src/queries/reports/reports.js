import {
  apportionHundredths,
  FIELDS_BY_GROUPING,
  getRowRange,
  splitIntoMonths,
} from "@townkeep/domain/reporting.js";
import difference from "lodash/difference.js";
import map from "lodash/map.js";
import mapValues from "lodash/mapValues.js";
import sumBy from "lodash/sumBy.js";

import { selectPage } from "../../db/pagination.js";
import { getStatement, selectRows } from "../../db/statements.js";
import {
  COST_CENTS,
  LINE_VALUE_SUMS,
  MEASURE_COLUMNS,
  MEASURES,
} from "../costs/costLineSql.js";
import { getAssetLabels, getMemberLabels } from "../namesakes.js";
import { getRecordNameSql } from "../workOrders/orderFieldSql.js";
import { buildReportFilter, describeGrouping } from "./reportGroups.js";
import { buildPeriod } from "./reportPeriods.js";
import { getQuantitySums } from "./reportQuantities.js";
import {
  buildMonthShares,
  buildOrderCount,
  buildOrderShares,
} from "./reportSql.js";

const ASSET_NAME =
  "iif(instr(name, tag) = 0, name || ' (' || tag || ')', name)";

function buildRowName(groupBy) {
  if (groupBy === "asset")
    return `(SELECT ${ASSET_NAME} FROM assets WHERE id = key)`;
  const resource =
    groupBy === "assignee" ? "members" : FIELDS_BY_GROUPING[groupBy]?.resource;
  return resource ? getRecordNameSql({ resource }, "key") : "NULL";
}

/** The aggregates that make a row of its shares, by column name. */
function getRowSums({ groupBy, sumsQuantities }) {
  return {
    count: "count(*)",
    ...Object.fromEntries(
      MEASURE_COLUMNS.map((column) => [column, `coalesce(sum(${column}), 0)`]),
    ),
    ...(sumsQuantities && getQuantitySums(groupBy)),
  };
}

function buildGroupSums(query, shares, groupColumn) {
  const sums = map(getRowSums(query), (sql, column) => `${sql} AS ${column}`);
  return `SELECT ${groupColumn}, ${sums.join(", ")} FROM (${shares}) GROUP BY ${groupColumn}`;
}

/** The aggregates that merge several rows of buildGroupSums. */
function buildMergedSums(query) {
  return Object.keys(getRowSums(query))
    .map(
      (column) =>
        `${column === "quantityProfileSeqs" ? "group_concat" : "sum"}(${column}) AS ${column}`,
    )
    .join(", ");
}

function selectKeyedRows(db, organization, query) {
  const { groupBy } = query;
  const { conditions, params } = buildReportFilter(organization, query);
  const { shareParts, groupColumn, key } = describeGrouping(
    groupBy,
    conditions,
  );
  const sums = shareParts.map((part) =>
    buildGroupSums(query, part, groupColumn),
  );
  const sql = `
    SELECT *, ${buildRowName(groupBy)} AS name FROM (
      SELECT ${key} AS key, ${buildMergedSums(query)} FROM (${sums.join(" UNION ALL ")}) GROUP BY key
    )`;
  return selectRows(db, sql, params);
}

function buildJsonObject(sqlByName) {
  return `json_object(${map(sqlByName, (sql, name) => `'${name}', ${sql}`).join(", ")})`;
}

// There can be thousands of rows. The assets are read once, in the order of their table, and one
// JSON text is parsed faster than that many rows are fetched.
function selectAssetRows(db, organization, query) {
  const { conditions, params } = buildReportFilter(organization, query);
  const row = buildJsonObject({
    key: "coalesce(id, 'none')",
    name: ASSET_NAME,
    ...mapValues(getRowSums(query), (sql, column) => column),
  });
  const sql = `
    SELECT json_group_array(${row})
    FROM (${buildGroupSums(query, buildOrderShares(conditions), "asset_seq")}) LEFT JOIN assets ON seq = asset_seq`;
  return JSON.parse(getStatement(db, sql).pluck().get(params));
}

// One statement evaluates the filters once, and a subquery per month needs no sort.
function selectMonthRows(db, organization, query) {
  const { conditions, params } = buildReportFilter(organization, query);
  const months = splitIntoMonths(query).map(({ month, ...range }) => ({
    month,
    ...buildPeriod(range, organization.timeZone),
  }));
  const shares = buildMonthShares(conditions, {
    start: "m.start_ms",
    end: "m.end_ms",
  });
  // An order can have several shares in a month, and its unit cost needs the cost of them all.
  const [source, count] = query.sumsQuantities
    ? [
        `SELECT profile_seq, ${LINE_VALUE_SUMS} FROM (${shares}) GROUP BY work_order_seq`,
        "count(*)",
      ]
    : [shares, "count(DISTINCT work_order_seq)"];
  const row = buildJsonObject({ key: "m.key", ...getRowSums(query), count });
  const sql = `
    WITH months AS MATERIALIZED (
      SELECT value ->> 'month' AS key, value ->> 'startMs' AS start_ms, value ->> 'endMs' AS end_ms
      FROM json_each(@monthsJson)
    )
    SELECT (SELECT ${row} FROM (${source})) FROM months m`;
  return getStatement(db, sql)
    .pluck()
    .all({ ...params, monthsJson: JSON.stringify(months) })
    .map((rowJson) => JSON.parse(rowJson));
}

function selectEmptyRows(db, groupBy, keys) {
  const zeros = ["count", ...MEASURE_COLUMNS].map((column) => `0 AS ${column}`);
  const sql = `SELECT key, ${buildRowName(groupBy)} AS name, ${zeros.join(", ")}
               FROM (SELECT DISTINCT value AS key FROM json_each(?))`;
  return selectRows(db, sql, JSON.stringify(keys));
}

const ROW_SELECTORS = { asset: selectAssetRows, month: selectMonthRows };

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
 * measures, and with quantities if `query.sumsQuantities`. Every month and each of `requiredKeys`
 * has a row; any other counts at least one order.
 */
export function listReportRows(db, organization, query, requiredKeys = []) {
  const selectGroupRows = ROW_SELECTORS[query.groupBy] ?? selectKeyedRows;
  const rows = selectGroupRows(db, organization, query);
  const missingKeys = difference(requiredKeys, map(rows, "key"));
  rows.push(...selectEmptyRows(db, query.groupBy, missingKeys));
  rows.sort((left, right) => (left.key < right.key ? -1 : 1));
  labelNamesakeRows(db, organization.id, query.groupBy, rows);
  return assignHours(rows);
}

/** The number of distinct orders in `rows`, which are from listReportRows. */
export function countReportOrders(db, organization, query, rows) {
  if (query.groupBy in FIELDS_BY_GROUPING) return sumBy(rows, "count");
  const { conditions, params } = buildReportFilter(organization, query);
  return getStatement(db, buildOrderCount(conditions)).pluck().get(params);
}

/** `{ sql, params }` for the shares of the row `query.key`, as `seq` and the measures. */
function buildRowShares(organization, query) {
  const { groupBy, key } = query;
  const { conditions, params } = buildReportFilter(organization, {
    ...query,
    ...getRowRange(query, key),
  });
  const grouping =
    groupBy === "month"
      ? { shareParts: [buildOrderShares(conditions)], key: "@key" }
      : describeGrouping(groupBy, conditions);
  return {
    sql: `SELECT work_order_seq AS seq, ${MEASURES} FROM (${grouping.shareParts.join(" UNION ALL ")}) WHERE ${grouping.key} = @key`,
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
