/**
 * The SQL of a report's "shares": what each order contributes in the report's dates. An order whose
 * lines all lie inside them is read as its stored subtotals. One that crosses a boundary is summed from its lines.
 */
import { addDays } from "@townkeep/domain/calendar.js";
import {
  FIELDS_BY_GROUPING,
  hasReportMeasure,
} from "@townkeep/domain/reporting.js";
import union from "lodash/union.js";
import without from "lodash/without.js";

import { buildKeyLookup, getKeyColumn, ORG_SEQ } from "../costs/ledgerKeys.js";
import { buildSumLines } from "../costs/subtotalSql.js";
import {
  buildOrderFieldFilter,
  listFilteredFields,
} from "../workOrders/orderFieldSql.js";

const IS_INSIDE =
  "s.first_date >= @from AND s.last_work_date <= @to AND s.last_date <= @maxLastDate";

// Without response figures, an order may be completed or due after the report's dates. This only bounds the scan.
const SCANNED_LATER_DAYS = 60;

/** The `scope` of the subtotals that a grouping reads, and their column that identifies its rows. */
export function describeGrouping(groupBy) {
  const field = FIELDS_BY_GROUPING[groupBy];
  return field
    ? { scope: "order", groupColumn: getKeyColumn(field.name) }
    : { scope: groupBy, groupColumn: "scope_key" };
}

// Seeks from each stored key to the next, so that the dates are a range scan within each key.
function buildScopeCondition(scope) {
  if (scope === "order") return "s.scope = 'order' AND s.scope_key = ''";
  return `s.scope = '${scope}' AND s.scope_key IN (
    WITH RECURSIVE keys (key) AS (
      SELECT ''
      UNION ALL
      SELECT (SELECT min(scope_key) FROM cost_subtotals WHERE org_seq = ${ORG_SEQ} AND scope = '${scope}' AND scope_key > key)
      FROM keys WHERE key IS NOT NULL
    ) SELECT key FROM keys)`;
}

function buildFilter(query) {
  return [
    `s.org_seq = ${ORG_SEQ}`,
    ...listFilteredFields(query).map(
      ({ name }) =>
        `s.${getKeyColumn(name)} = ${buildKeyLookup(name, `@${name}`)}`,
    ),
  ].join(" AND ");
}

/** Two statements that share no order. They are grouped faster apart than together. */
export function buildShareParts({ scope, groupColumn }, query) {
  const orderColumns = without(
    union(["last_date", "work_order_seq", "work_type_key"], [groupColumn]),
    "scope_key",
  ).join(", ");
  const lastDate = hasReportMeasure(query, "response")
    ? "s.last_date"
    : "s.last_work_date";
  const boundaryOrders = `
    SELECT ${orderColumns} FROM cost_subtotals s
    WHERE ${buildScopeCondition("order")} AND s.last_date >= @from AND NOT (${IS_INSIDE})
      AND s.first_date <= @to AND ${lastDate} >= @from AND ${buildFilter(query)}`;
  const boundaryLines = `
    SELECT * FROM boundary_orders CROSS JOIN cost_lines l USING (work_order_seq)
    WHERE l.date BETWEEN @from AND @to AND (l.record_type <> 'openTarget' OR l.date <= @lastPastDate)`;
  return [
    `SELECT * FROM cost_subtotals s
     WHERE ${buildScopeCondition(scope)} AND ${buildFilter(query)}
       AND s.last_date >= @from AND ${IS_INSIDE}`,
    // By assignee the lines are read twice, and SQLite evaluates a WITH clause once.
    `WITH boundary_orders AS (${boundaryOrders}) ${buildSumLines(scope, boundaryLines, orderColumns)}`,
  ];
}

/** Counts the orders that the shares count, in one scan. */
export function buildOrderCount(query) {
  return `SELECT count(*) FROM cost_subtotals s
    WHERE ${buildScopeCondition("order")} AND ${buildFilter(query)} AND s.last_date >= @from
      AND ((${IS_INSIDE}) OR (s.first_date <= @to AND EXISTS (
        SELECT 1 FROM cost_lines l
        WHERE l.work_order_seq = s.work_order_seq AND l.date BETWEEN @from AND @to AND l.counts_order)))`;
}

/** The parameters of the statements above. An unfinished order is late only once `today` is past its target date. */
export function buildShareParams(orgId, query) {
  const { from, to, today } = query;
  const lastPastDate = to < today ? to : addDays(today, -1);
  const maxLastDate = hasReportMeasure(query, "response")
    ? lastPastDate
    : addDays(to, SCANNED_LATER_DAYS);
  const { params } = buildOrderFieldFilter(query);
  return { ...params, orgId, from, to, lastPastDate, maxLastDate };
}
