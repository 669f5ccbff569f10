/**
 * The SQL of reports. A "share" is what one order contributes to one row. Every statement yields
 * the four sums `labor_cents`, `equipment_cents`, `materials_cents` and `labor_ms`.
 */
import { DAY_MS, HOUR_MS } from "@townkeep/domain/timeSpans.js";

import { ORG_CONDITION, PERIOD_CONDITION } from "./reportPeriods.js";

const HOUR_HUNDREDTH_MS = HOUR_MS / 100;

const SUM_COLUMNS = [
  "labor_cents",
  "equipment_cents",
  "materials_cents",
  "labor_ms",
];
const VALUES = SUM_COLUMNS.map((column) => `a.${column}`).join(", ");
const SUMS = SUM_COLUMNS.map((column) => `sum(a.${column}) AS ${column}`).join(
  ", ",
);
const ZEROS = SUM_COLUMNS.map(() => 0).join(", ");

const ORDER_SHARES = `
  SELECT a.work_order_seq AS seq, ${SUMS} FROM order_activity a
  WHERE ${PERIOD_CONDITION} GROUP BY a.work_order_seq`;

function buildSharesByOrderField(keyExpression) {
  return `SELECT ${keyExpression} AS key, a.* FROM (${ORDER_SHARES}) a CROSS JOIN work_orders w ON w.seq = a.seq`;
}

const ASSIGNEE_SHARES = `
  WITH activity AS MATERIALIZED (
    SELECT a.record_type, a.work_order_seq AS seq, e.member_id, ${VALUES} FROM order_activity a
    LEFT JOIN log_entries e ON a.record_type = 'entry' AND e.seq = a.record_seq
    WHERE ${PERIOD_CONDITION}
  ), orders AS (
    SELECT seq, max(record_type = 'entry') AS has_entry FROM activity GROUP BY seq
  )
  SELECT key, seq, ${SUMS} FROM (
    SELECT coalesce(member_id, 'equipment') AS key, seq, ${VALUES} FROM activity a WHERE record_type <> 'order'
    UNION ALL
    SELECT coalesce(assignee.value, 'unassigned'), o.seq, ${ZEROS}
    FROM orders o CROSS JOIN work_orders w ON w.seq = o.seq LEFT JOIN json_each(w.assignee_ids_json) assignee
    WHERE assignee.value IS NOT NULL OR NOT o.has_entry
  ) a GROUP BY key, seq`;

/** For each grouping, the shares within one period, as `key`, `seq` and the sums. */
export const SHARES_BY_GROUPING = {
  category: buildSharesByOrderField("w.category"),
  status: buildSharesByOrderField("w.status"),
  asset: buildSharesByOrderField("coalesce(w.asset_id, 'none')"),
  assignee: ASSIGNEE_SHARES,
  // The caller narrows the period to the month.
  month: buildSharesByOrderField("@key"),
};

function buildRowsFromShares(groupBy, nameExpression = "NULL") {
  return `
    WITH shares AS MATERIALIZED (${SHARES_BY_GROUPING[groupBy]})
    SELECT key, ${nameExpression} AS name, count(*) AS count, ${SUMS},
           (SELECT count(DISTINCT seq) FROM shares) AS total_count
    FROM shares a GROUP BY key`;
}

// The values of order_activity.max_gap_days.
const MAX_GAP_DAYS = [1, 4, 16, 1_000_000];

/**
 * FROM and WHERE clauses for one row per "resumed" order: active in a period of `periodsSql`, and
 * also before it. That row is at most its own gap after the period's start, which bounds the scan.
 */
function buildResumedOrders(periodsSql) {
  return `
    FROM ${periodsSql} p CROSS JOIN json_each('${JSON.stringify(MAX_GAP_DAYS)}') gap
    CROSS JOIN order_activity a INDEXED BY order_activity_by_gap
    WHERE ${ORG_CONDITION} AND a.max_gap_days = gap.value AND a.previous_ms < p.start_ms
      AND a.at_ms >= p.start_ms AND a.at_ms < min(p.end_ms, p.start_ms + gap.value * ${DAY_MS})`;
}

/**
 * Reads whole UTC days from daily_activity, and the partial days at both ends of each period in
 * `periodsJson` from order_activity. A period counts the orders that are first active in it plus
 * the resumed ones, which equals count(DISTINCT) without visiting every row.
 */
function buildRowsFromDailyActivity(keyExpression) {
  return `
    WITH periods AS MATERIALIZED (
      SELECT value ->> 'month' AS month, value ->> 'startMs' AS start_ms, value ->> 'endMs' AS end_ms,
             value ->> 'wholeDaysStartMs' AS days_start_ms, value ->> 'wholeDaysEndMs' AS days_end_ms
      FROM json_each(@periodsJson)
    ), partial_days AS (
      SELECT month, start_ms, days_start_ms AS end_ms FROM periods
      UNION ALL
      SELECT month, days_end_ms, end_ms FROM periods
    )
    SELECT key, NULL AS name, sum(first_count + resumed_count) AS count, ${SUMS},
           sum(sum(first_count)) OVER () + (
             SELECT count(*) ${buildResumedOrders("(SELECT @startMs AS start_ms, @endMs AS end_ms)")}
           ) AS total_count
    FROM (
      SELECT ${keyExpression} AS key, a.first_count, 0 AS resumed_count, ${VALUES}
      FROM periods p CROSS JOIN daily_activity a
      WHERE ${ORG_CONDITION} AND a.day_start_ms >= p.days_start_ms AND a.day_start_ms < p.days_end_ms
      UNION ALL
      SELECT ${keyExpression}, a.previous_ms IS NULL, 0, ${VALUES}
      FROM partial_days p CROSS JOIN order_activity a
      WHERE ${ORG_CONDITION} AND a.at_ms >= p.start_ms AND a.at_ms < p.end_ms
      UNION ALL
      SELECT ${keyExpression}, 0, count(*), ${ZEROS} ${buildResumedOrders("periods")} GROUP BY 1
    ) a GROUP BY key HAVING count > 0`;
}

/** For each grouping, the report's rows, as `key`, `name`, `count`, the sums and `total_count`. */
export const ROWS_BY_GROUPING = {
  category: buildRowsFromDailyActivity("a.category"),
  month: buildRowsFromDailyActivity("p.month"),
  status: buildRowsFromShares("status"),
  asset: buildRowsFromShares(
    "asset",
    "(SELECT iif(instr(name, tag) = 0, name || ' (' || tag || ')', name) FROM assets WHERE id = a.key)",
  ),
  assignee: buildRowsFromShares(
    "assignee",
    "(SELECT name FROM members WHERE id = a.key)",
  ),
};

/** The hours of the whole result set in hundredths, rounded half up. */
export const ROUNDED_TOTAL_HUNDREDTHS = `(sum(labor_ms) OVER () + ${HOUR_HUNDREDTH_MS / 2}) / ${HOUR_HUNDREDTH_MS}`;

/**
 * The figures of each row, from its sums. Hours are rounded by the largest remainder method, so
 * that the rows add up to `totalHundredths` exactly. `tieBreaker` names a unique column.
 */
export function buildFigureColumns({ totalHundredths, tieBreaker }) {
  const wholeHundredths = `labor_ms / ${HOUR_HUNDREDTH_MS}`;
  const remainderRank = `row_number() OVER (ORDER BY labor_ms % ${HOUR_HUNDREDTH_MS} DESC, ${tieBreaker})`;
  return `
    labor_cents + equipment_cents + materials_cents AS costCents, labor_cents AS laborCents,
    equipment_cents AS equipmentCents, materials_cents AS materialsCents,
    ${wholeHundredths} + (${remainderRank} <= ${totalHundredths} - sum(${wholeHundredths}) OVER ()) AS hourHundredths`;
}
