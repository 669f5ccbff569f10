/**
 * How an order's lines are summed: for the whole order, by month or by assignee. The ledger stores
 * the subtotals of all the lines, and a report sums anew those that lie partly outside its dates.
 */
import { CENTS_COLUMNS } from "./costLineSql.js";
import { buildAssigneeKey } from "./ledgerKeys.js";

const COST_COLUMNS = [...CENTS_COLUMNS, "labor_ms"];

export const SUBTOTAL_VALUES = `quantity, ${COST_COLUMNS.join(", ")}`;

const LINE_SUMS = ["quantity", ...COST_COLUMNS]
  .map((column) => `sum(${column}) AS ${column}`)
  .join(", ");

/** Repeats a row of `ledger_orders` for each of its values of ASSIGNEE_KEY. */
export const JOIN_ASSIGNEES =
  "LEFT JOIN json_each(assignee_keys_json) assignee";
export const ASSIGNEE_KEY = `coalesce(assignee.value, ${buildAssigneeKey("'unassigned'")})`;

function buildOrderSubtotals(lines) {
  return `SELECT work_order_seq, '' AS scope_key, ${LINE_SUMS} FROM ${lines} GROUP BY work_order_seq`;
}

function buildMonthSubtotals(lines) {
  return `SELECT work_order_seq, substr(date, 1, 7) AS scope_key, ${LINE_SUMS}
    FROM ${lines} GROUP BY work_order_seq, scope_key`;
}

// Costs go to each line's `assignee_key`. Each assignee also counts the order, or else "unassigned"
// does, unless the order has a log entry.
function buildAssigneeSubtotals(lines) {
  return `
    SELECT work_order_seq, assignee_key AS scope_key, ${LINE_SUMS} FROM (
      SELECT work_order_seq, assignee_key, ${SUBTOTAL_VALUES} FROM ${lines} WHERE assignee_key IS NOT NULL
      UNION ALL
      SELECT work_order_seq, ${ASSIGNEE_KEY}, NULL, ${COST_COLUMNS.map(() => 0).join(", ")}
      FROM (SELECT work_order_seq, sum(record_type = 'entry') AS entry_count FROM ${lines} GROUP BY work_order_seq)
      CROSS JOIN ledger_orders USING (work_order_seq) ${JOIN_ASSIGNEES}
      WHERE assignee.value IS NOT NULL OR entry_count = 0
    ) GROUP BY work_order_seq, assignee_key`;
}

const BUILDERS_BY_SCOPE = {
  order: buildOrderSubtotals,
  month: buildMonthSubtotals,
  assignee: buildAssigneeSubtotals,
};

export const SCOPES = Object.keys(BUILDERS_BY_SCOPE);

/** Sums the `cost_lines` that meet `condition`, as `scope_key`, SUBTOTAL_VALUES and the columns of `ledger_orders`. */
export function buildSumLines(scope, condition) {
  const lines = `(SELECT * FROM cost_lines WHERE ${condition})`;
  return `SELECT * FROM (${BUILDERS_BY_SCOPE[scope](lines)}) CROSS JOIN ledger_orders USING (work_order_seq)`;
}
