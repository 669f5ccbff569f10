/** Writes the cost ledger: `cost_lines`, their `cost_subtotals`, and each order's own totals. */
import chunk from "lodash/chunk.js";
import map from "lodash/map.js";

import { getOrgSeq } from "../../db/searchIndex.js";
import { getStatement } from "../../db/statements.js";
import { getOrderFieldSql } from "../workOrders/orderFieldSql.js";
import { COST_CENTS, INSERT_LINES } from "./costLineSql.js";
import {
  buildKeyLookup,
  getKeyColumn,
  INSERT_KEYS,
  REPORTED_FIELD_NAMES,
} from "./ledgerKeys.js";
import { buildSumLines, SUBTOTAL_VALUES } from "./subtotalSql.js";

const REBUILD_BATCH_SIZE = 10_000;

/** A change to one of these fields of an order changes its ledger. */
export const LEDGER_ORDER_FIELDS = [
  ...REPORTED_FIELD_NAMES,
  "assigneeIds",
  "createdAt",
  "finishedAt",
  "importedRow",
  "reportedAt",
  "targetDate",
];

const IN_SEQ_RANGE = "work_order_seq BETWEEN @firstSeq AND @lastSeq";
const SELECT_LINES = `SELECT * FROM cost_lines WHERE ${IN_SEQ_RANGE}`;

/** The columns that are the same in all subtotals of the order `r`, and their values. */
const ORDER_VALUES = {
  org_seq: "@orgSeq",
  work_order_seq: "r.seq",
  first_date: "(SELECT min(date) FROM cost_lines WHERE work_order_seq = r.seq)",
  last_date: "(SELECT max(date) FROM cost_lines WHERE work_order_seq = r.seq)",
  last_work_date:
    "(SELECT max(date) FROM cost_lines WHERE work_order_seq = r.seq AND counts_order)",
  ...Object.fromEntries(
    REPORTED_FIELD_NAMES.map((name) => [
      getKeyColumn(name),
      `coalesce(${buildKeyLookup(name, getOrderFieldSql(name))}, 0)`,
    ]),
  ),
};
const ORDER_COLUMNS = Object.keys(ORDER_VALUES).join(", ");
const SELECT_ORDERS = `SELECT ${map(ORDER_VALUES, (sql, column) => `${sql} AS ${column}`).join(", ")} FROM work_orders r`;
const SELECT_ORDER_SUBTOTALS = `SELECT ${ORDER_COLUMNS} FROM cost_subtotals WHERE scope = 'order'`;

function buildInsertSubtotals(scope, ordersSql) {
  return `
    INSERT INTO cost_subtotals (scope, scope_key, ${ORDER_COLUMNS}, ${SUBTOTAL_VALUES})
    SELECT '${scope}', scope_key, ${ORDER_COLUMNS}, ${SUBTOTAL_VALUES}
    FROM (${buildSumLines(scope, SELECT_LINES, "work_order_seq")})
    CROSS JOIN (${ordersSql}) USING (work_order_seq)`;
}

const UPDATE_ORDER_TOTALS = `
  UPDATE work_orders SET cost_total_cents = totals.cost_cents, unbilled_cents = totals.unbilled_cents
  FROM (
    SELECT work_order_seq, sum(${COST_CENTS}) AS cost_cents, sum(iif(unbilled, ${COST_CENTS}, 0)) AS unbilled_cents
    FROM cost_lines WHERE ${IN_SEQ_RANGE} GROUP BY work_order_seq
  ) totals
  WHERE seq = work_order_seq
    AND (cost_total_cents, work_orders.unbilled_cents) <> (totals.cost_cents, totals.unbilled_cents)`;

const WRITE_STATEMENTS = [
  `DELETE FROM cost_lines WHERE ${IN_SEQ_RANGE}`,
  `DELETE FROM cost_subtotals WHERE ${IN_SEQ_RANGE}`,
  INSERT_LINES,
  INSERT_KEYS,
  buildInsertSubtotals("order", SELECT_ORDERS),
  buildInsertSubtotals("month", SELECT_ORDER_SUBTOTALS),
  buildInsertSubtotals("assignee", SELECT_ORDER_SUBTOTALS),
  UPDATE_ORDER_TOTALS,
];

/** Replaces the ledger of one order, or of a range of one organization's, with what their records now say. */
export function writeCostLedger(db, firstSeq, lastSeq = firstSeq) {
  const orgSeq = getOrgSeq(firstSeq);
  const timeZone = getStatement(
    db,
    "SELECT time_zone FROM organizations WHERE seq = ?",
  )
    .pluck()
    .get(orgSeq);
  for (const sql of WRITE_STATEMENTS)
    getStatement(db, sql).run({ firstSeq, lastSeq, orgSeq, timeZone });
}

/** writeCostLedger for each run of consecutive orders among `seqs`. */
export function writeOrderLedgers(db, seqs) {
  const seqSet = new Set(seqs);
  for (const firstSeq of seqSet) {
    if (seqSet.has(firstSeq - 1)) continue;
    let lastSeq = firstSeq;
    while (seqSet.has(lastSeq + 1)) lastSeq += 1;
    writeCostLedger(db, firstSeq, lastSeq);
  }
}

export function rebuildCostLedger(db, onProgress) {
  const seqs = db
    .prepare("SELECT seq FROM work_orders ORDER BY seq")
    .pluck()
    .all();
  let writtenCount = 0;
  for (const batch of chunk(seqs, REBUILD_BATCH_SIZE)) {
    writeOrderLedgers(db, batch);
    writtenCount += batch.length;
    onProgress({ writtenCount, rowCount: seqs.length });
  }
}
