/**
 * The SQL of a period's "shares": what each order contributes, as `work_order_seq` and the measures.
 * A subtotal that lies inside the period is read as it is. One that crosses a boundary of the
 * period is replaced by its lines. Every statement takes `orgId`, `startMs` and `endMs`.
 */
import { DAY_MS } from "@townkeep/domain/timeSpans.js";

import { buildAssigneeShares, MEASURE_SUMS, MEASURES } from "./costLineSql.js";
import { ORG_SEQ } from "./reportPeriods.js";

// Numbers are bound as floating point, and SQLite compares integers with an index faster.
const START = "CAST(@startMs AS INTEGER)";
const END = "CAST(@endMs AS INTEGER)";

const ORDER_SCOPE = "s.scope = 'order' AND s.assignee_key = ''";
const MONTH_SCOPE = "s.scope = 'month' AND s.assignee_key = ''";

// Seeks from each stored key to the next, so that the period is a range scan within each key.
const ASSIGNEE_SCOPE = `s.scope = 'assignee' AND s.assignee_key IN (
  WITH RECURSIVE keys (key) AS (
    SELECT ''
    UNION ALL
    SELECT (SELECT min(assignee_key) FROM cost_subtotals
            WHERE org_seq = ${ORG_SEQ} AND scope = 'assignee' AND assignee_key > key)
    FROM keys WHERE key IS NOT NULL
  ) SELECT key FROM keys)`;

function buildInsideSubtotals(scopeCondition) {
  return `
    SELECT assignee_key, work_order_seq, ${MEASURES} FROM cost_subtotals s
    WHERE s.org_seq = ${ORG_SEQ} AND ${scopeCondition}
      AND s.last_ms >= ${START} AND s.last_ms < ${END} AND s.first_ms >= ${START}`;
}

function buildBoundaryLines(scopeCondition) {
  return `
    SELECT l.* FROM cost_subtotals s CROSS JOIN cost_lines l USING (work_order_seq)
    WHERE s.org_seq = ${ORG_SEQ} AND ${scopeCondition}
      AND s.last_ms >= ${START} AND s.first_ms < ${END} AND (s.first_ms < ${START} OR s.last_ms >= ${END})
      AND l.at_ms BETWEEN max(s.first_ms, ${START}) AND min(s.last_ms, ${END} - 1)`;
}

function buildShares(insideSubtotals, boundaryLines) {
  return `${insideSubtotals}
    UNION ALL
    SELECT '', work_order_seq, ${MEASURE_SUMS} FROM (${boundaryLines}) GROUP BY work_order_seq`;
}

/** One row per order. */
export const ORDER_SHARES = buildShares(
  buildInsideSubtotals(ORDER_SCOPE),
  buildBoundaryLines(ORDER_SCOPE),
);

/** Faster for a period of one month. An order has a row for each UTC month that the period touches. */
export const MONTH_SHARES = buildShares(
  buildInsideSubtotals(MONTH_SCOPE),
  buildBoundaryLines(`${MONTH_SCOPE} AND s.last_ms < ${END} + ${31 * DAY_MS}`),
);

/**
 * One row per `assignee_key` and order, in two statements. The first is in the order of its keys,
 * so that grouping it by itself needs no sort.
 */
export const ASSIGNEE_SHARE_PARTS = [
  buildInsideSubtotals(ASSIGNEE_SCOPE),
  `SELECT * FROM (${buildAssigneeShares(buildBoundaryLines(ORDER_SCOPE))})`,
];

/** FROM and WHERE clauses for `sharesSql` with each order as `r`, narrowed by `conditions`. */
export function joinOrders(sharesSql, conditions) {
  return `FROM (${sharesSql}) CROSS JOIN work_orders r INDEXED BY work_orders_for_reports
    WHERE ${["r.seq = work_order_seq", ...conditions].join(" AND ")}`;
}

/** Like joinOrders, for a statement that reads the orders only to filter them. */
export function filterShares(sharesSql, conditions) {
  return conditions.length > 0
    ? joinOrders(sharesSql, conditions)
    : `FROM (${sharesSql})`;
}
