/** How an order becomes a row of `ledger_orders`, and which of `ledger_months` depend on it. */
import { getOrderFieldSql } from "../workOrders/orderFieldSql.js";
import { buildLocalDate } from "./costLineSql.js";
import {
  buildAssigneeKey,
  buildKeyLookup,
  getKeyColumn,
  REPORTED_FIELD_NAMES,
} from "./ledgerKeys.js";

// An imported order can end before it begins. Like a cancelled one, it has no response figures.
const IS_COMPLETED =
  "r.status = 'completed' AND r.finished_at >= r.reported_at";

const ORDER_VALUES = {
  work_order_seq: "r.seq",
  org_seq: "@orgSeq",
  first_date: "(SELECT min(date) FROM cost_lines WHERE work_order_seq = r.seq)",
  last_date: "(SELECT max(date) FROM cost_lines WHERE work_order_seq = r.seq)",
  ...Object.fromEntries(
    REPORTED_FIELD_NAMES.map((name) => [
      getKeyColumn(name),
      `coalesce(${buildKeyLookup(name, getOrderFieldSql(name))}, 0)`,
    ]),
  ),
  assignee_keys_json: `(SELECT json_group_array(${buildAssigneeKey("assignee.value")}) FROM json_each(r.assignee_ids_json) assignee)`,
  target_date: `iif(r.finished_at IS NULL OR ${IS_COMPLETED}, r.target_date, NULL)`,
  completed_date: `iif(${IS_COMPLETED}, ${buildLocalDate("r.finished_at")}, NULL)`,
  response_seconds: `iif(${IS_COMPLETED}, unixepoch(r.finished_at) - unixepoch(r.reported_at), NULL)`,
};

/** Inserts the orders from `@firstSeq` to `@lastSeq`, after their lines. The other parameters are as for INSERT_LINES. */
export const INSERT_ORDERS = `
  INSERT INTO ledger_orders (${Object.keys(ORDER_VALUES).join(", ")})
  SELECT ${Object.values(ORDER_VALUES).join(", ")} FROM work_orders r WHERE r.seq BETWEEN @firstSeq AND @lastSeq`;

const SELECT_ORDER_DATES = ["last_date", "target_date", "completed_date"]
  .map(
    (column) =>
      `SELECT ${column} AS date FROM ledger_orders WHERE work_order_seq BETWEEN @firstSeq AND @lastSeq`,
  )
  .join(" UNION ");

/** Outdates the `monthly_sums` that include the orders from `@firstSeq` to `@lastSeq`. */
export const REVISE_MONTHS = `
  INSERT INTO ledger_months (org_seq, start_date, end_date)
  SELECT @orgSeq, date(date, 'start of month'), date(date, 'start of month', '+1 month', '-1 day')
  FROM (${SELECT_ORDER_DATES}) WHERE date IS NOT NULL
  ON CONFLICT DO UPDATE SET revision = revision + 1`;
