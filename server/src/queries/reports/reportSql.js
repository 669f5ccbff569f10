/**
 * The SQL of a period's "shares": what each order contributes, as SHARE_COLUMNS. A subtotal that
 * lies inside the period is read as it is. One that crosses a boundary of the period is replaced by
 * its lines. `conditions` are those of buildReportFilter, and every statement takes its `params`.
 */
import { DAY_MS } from "@townkeep/domain/timeSpans.js";

import {
  buildAssigneeShares,
  LINE_VALUE_SUMS,
  LINE_VALUES,
} from "../costs/costLineSql.js";
import { ORG_SEQ } from "./reportPeriods.js";

// Numbers are bound as floating point, and SQLite compares integers with an index faster.
const BOUND_PERIOD = {
  start: "CAST(@startMs AS INTEGER)",
  end: "CAST(@endMs AS INTEGER)",
};

// SQLite sorts a column faster when it holds only integers.
const ORDER_COLUMNS =
  "work_order_seq, profile_seq, coalesce(asset_seq, 0) AS asset_seq";
const SHARE_COLUMNS = `${ORDER_COLUMNS}, ${LINE_VALUES}`;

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

function buildSubtotalCondition(scope, conditions) {
  const scopeCondition = `s.org_seq = ${ORG_SEQ} AND ${scope}`;
  if (conditions.length === 0) return scopeCondition;
  return `${scopeCondition} AND s.profile_seq IN (
    SELECT r.seq FROM order_profiles r WHERE r.org_id = @orgId AND ${conditions.join(" AND ")})`;
}

function buildInsideSubtotals(condition, { start, end } = BOUND_PERIOD) {
  return `FROM cost_subtotals s
    WHERE s.last_ms >= ${start} AND s.last_ms < ${end} AND s.first_ms >= ${start} AND ${condition}`;
}

function buildBoundaryLines(condition, { start, end } = BOUND_PERIOD) {
  return `FROM (
    SELECT l.*, s.profile_seq, s.asset_seq FROM cost_subtotals s CROSS JOIN cost_lines l USING (work_order_seq)
    WHERE s.last_ms >= ${start} AND (s.first_ms < ${start} OR s.last_ms >= ${end}) AND s.first_ms < ${end}
      AND ${condition}
      AND l.at_ms BETWEEN max(s.first_ms, ${start}) AND min(s.last_ms, ${end} - 1))`;
}

/** One row per order, in two statements, which are grouped faster apart than together. */
export function buildOrderShareParts(conditions) {
  const condition = buildSubtotalCondition(ORDER_SCOPE, conditions);
  return [
    `SELECT ${SHARE_COLUMNS} ${buildInsideSubtotals(condition)}`,
    `SELECT * FROM (SELECT ${ORDER_COLUMNS}, ${LINE_VALUE_SUMS} ${buildBoundaryLines(condition)} GROUP BY work_order_seq)`,
  ];
}

export function buildOrderShares(conditions) {
  return buildOrderShareParts(conditions).join(" UNION ALL ");
}

/** The number of rows of buildOrderShares, in one scan. */
export function buildOrderCount(conditions) {
  const { start, end } = BOUND_PERIOD;
  return `SELECT count(*) FROM cost_subtotals s
    WHERE s.last_ms >= ${start} AND s.first_ms < ${end} AND ${buildSubtotalCondition(ORDER_SCOPE, conditions)}
      AND (s.last_ms < ${end} OR EXISTS (
        SELECT 1 FROM cost_lines l
        WHERE l.work_order_seq = s.work_order_seq AND l.at_ms >= ${start} AND l.at_ms < ${end}))`;
}

/** Selects a row if an order that overlaps the period has a quantity, on whichever date. */
export const SELECT_ANY_QUANTITY = `SELECT 1 FROM cost_subtotals s
  WHERE s.quantity IS NOT NULL AND s.last_ms >= ${BOUND_PERIOD.start} AND s.first_ms < ${BOUND_PERIOD.end}
    AND ${buildSubtotalCondition(ORDER_SCOPE, [])}
  LIMIT 1`;

/** Faster for one month, but an order can have several rows. `period` has the SQL of `start` and `end`. */
export function buildMonthShares(conditions, period = BOUND_PERIOD) {
  const condition = buildSubtotalCondition(MONTH_SCOPE, conditions);
  return `SELECT ${SHARE_COLUMNS} ${buildInsideSubtotals(condition, period)}
    UNION ALL
    SELECT ${SHARE_COLUMNS}
    ${buildBoundaryLines(`s.last_ms < ${period.end} + ${31 * DAY_MS} AND ${condition}`, period)}`;
}

/**
 * One row per `assignee_key` and order, in two statements. The first is in the order of its keys,
 * so that grouping it by itself needs no sort.
 */
export function buildAssigneeShareParts(conditions) {
  const columns = `assignee_key, ${SHARE_COLUMNS}`;
  const boundaryLines = buildBoundaryLines(
    buildSubtotalCondition(ORDER_SCOPE, conditions),
  );
  return [
    `SELECT ${columns} ${buildInsideSubtotals(buildSubtotalCondition(ASSIGNEE_SCOPE, conditions))}`,
    `SELECT ${columns} FROM (${buildAssigneeShares(`SELECT * ${boundaryLines}`)})`,
  ];
}
