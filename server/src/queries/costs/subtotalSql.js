/**
 * How an order's lines are summed: for the whole order, by month or by assignee. The ledger stores
 * the subtotals of all the lines, and a report sums anew those that lie partly outside its dates.
 */
import { CENTS_COLUMNS } from "./costLineSql.js";

const COST_COLUMNS = [...CENTS_COLUMNS, "labor_ms"];

export const SUBTOTAL_VALUES = `counts_order, on_time, response_seconds, quantity, ${COST_COLUMNS.join(", ")}`;

const RESPONSE_SUMS =
  "sum(on_time) AS on_time, sum(response_seconds) AS response_seconds";
const LINE_SUMS = `sum(counts_order) > 0 AS counts_order, ${RESPONSE_SUMS}, sum(quantity) AS quantity,
  ${COST_COLUMNS.map((column) => `sum(${column}) AS ${column}`).join(", ")}`;

function buildOrderSubtotals(lines, orderColumns) {
  return `SELECT '' AS scope_key, ${orderColumns}, ${LINE_SUMS} FROM (${lines}) GROUP BY ${orderColumns}`;
}

function buildMonthSubtotals(lines, orderColumns) {
  return `SELECT substr(date, 1, 7) AS scope_key, ${orderColumns}, ${LINE_SUMS}
    FROM (${lines}) GROUP BY work_order_seq, scope_key`;
}

// Costs go to each line's `assignee_key`. The count and the response also go to each assignee, or
// else to "unassigned", which does not count an order that has a log entry.
function buildAssigneeSubtotals(lines, orderColumns) {
  return `
    SELECT assignee_key AS scope_key, ${orderColumns}, ${LINE_SUMS} FROM (
      SELECT assignee_key, ${orderColumns}, ${SUBTOTAL_VALUES} FROM (${lines}) WHERE assignee_key IS NOT NULL
      UNION ALL
      SELECT coalesce(assignee.value, 'unassigned'), ${orderColumns},
             line_count > 0 AND (assignee.value IS NOT NULL OR entry_count = 0), on_time, response_seconds,
             NULL, ${COST_COLUMNS.map(() => 0).join(", ")}
      FROM (
        SELECT ${orderColumns}, sum(counts_order) AS line_count, sum(record_type = 'entry') AS entry_count, ${RESPONSE_SUMS}
        FROM (${lines}) GROUP BY ${orderColumns}
      ) LEFT JOIN json_each((SELECT assignee_ids_json FROM work_orders WHERE seq = work_order_seq)) assignee
    ) GROUP BY work_order_seq, assignee_key`;
}

const BUILDERS_BY_SCOPE = {
  order: buildOrderSubtotals,
  month: buildMonthSubtotals,
  assignee: buildAssigneeSubtotals,
};

/**
 * Sums the lines that the SQL `lines` selects, as `scope_key`, `orderColumns` and SUBTOTAL_VALUES.
 * `orderColumns` lists `work_order_seq`, and any other columns that all lines of an order share.
 */
export function buildSumLines(scope, lines, orderColumns) {
  return BUILDERS_BY_SCOPE[scope](lines, orderColumns);
}
