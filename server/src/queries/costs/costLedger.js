/** Writes the cost ledger: `cost_lines`, their `cost_subtotals`, and each order's own totals. */
import chunk from "lodash/chunk.js";

import { getStatement } from "../../db/statements.js";
import {
  buildAssigneeShares,
  COST_CENTS,
  INSERT_LINES,
  LINE_VALUE_SUMS,
  LINE_VALUES,
} from "./costLineSql.js";
import {
  ASSET_SEQ,
  buildInsertProfiles,
  PROFILE_SEQ,
} from "../reports/orderProfiles.js";

const REBUILD_BATCH_SIZE = 10_000;

const IN_SEQ_RANGE = "work_order_seq BETWEEN @firstSeq AND @lastSeq";
const SUBTOTAL_COLUMNS = `org_seq, assignee_key, work_order_seq, first_ms, last_ms, profile_seq, asset_seq, ${LINE_VALUES}`;
const INSERT_SUBTOTALS = `INSERT INTO cost_subtotals (scope, ${SUBTOTAL_COLUMNS})`;

function buildInsertSubtotals(scope, groupBy) {
  return `${INSERT_SUBTOTALS}
    SELECT '${scope}', org_seq, '', work_order_seq, min(at_ms), max(at_ms),
           (SELECT ${PROFILE_SEQ} FROM work_orders r WHERE r.seq = work_order_seq),
           (SELECT ${ASSET_SEQ} FROM work_orders r WHERE r.seq = work_order_seq),
           ${LINE_VALUE_SUMS}
    FROM cost_lines WHERE ${IN_SEQ_RANGE} GROUP BY ${groupBy}`;
}

// Who an order counts for depends on all of its lines, so these rows span the whole order.
const INSERT_ASSIGNEE_SUBTOTALS = `${INSERT_SUBTOTALS}
  SELECT 'assignee', ${SUBTOTAL_COLUMNS}
  FROM (${buildAssigneeShares(`SELECT * FROM cost_lines WHERE ${IN_SEQ_RANGE}`)})`;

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
  buildInsertProfiles("r.seq BETWEEN @firstSeq AND @lastSeq"),
  buildInsertSubtotals("order", "work_order_seq"),
  buildInsertSubtotals(
    "month",
    "work_order_seq, strftime('%Y-%m', at_ms / 1000.0, 'unixepoch')",
  ),
  INSERT_ASSIGNEE_SUBTOTALS,
  UPDATE_ORDER_TOTALS,
];

/** Replaces the ledger of one order, or of a range of orders, with what their records now say. */
export function writeCostLedger(db, firstSeq, lastSeq = firstSeq) {
  for (const sql of WRITE_STATEMENTS)
    getStatement(db, sql).run({ firstSeq, lastSeq });
}

/** Call after changing one of REPORTED_FIELD_NAMES on the orders `r` that meet `condition`. */
export function refreshLedgerProfiles(db, condition, params) {
  getStatement(db, buildInsertProfiles(condition)).run(params);
  getStatement(
    db,
    `UPDATE cost_subtotals SET profile_seq = ${PROFILE_SEQ}, asset_seq = ${ASSET_SEQ}
     FROM work_orders r WHERE r.seq = work_order_seq AND ${condition}`,
  ).run(params);
}

export function rebuildCostLedger(db, onProgress) {
  const seqs = db
    .prepare("SELECT seq FROM work_orders ORDER BY seq")
    .pluck()
    .all();
  let writtenCount = 0;
  for (const batch of chunk(seqs, REBUILD_BATCH_SIZE)) {
    writeCostLedger(db, batch[0], batch.at(-1));
    writtenCount += batch.length;
    onProgress({ writtenCount, rowCount: seqs.length });
  }
}
