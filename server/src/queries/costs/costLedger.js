/** Writes the cost ledger: `cost_lines`, `ledger_orders`, `cost_subtotals`, and each order's own totals. */
import chunk from "lodash/chunk.js";

import { getOrgSeq } from "../../db/searchIndex.js";
import { getStatement } from "../../db/statements.js";
import { COST_CENTS, INSERT_LINES } from "./costLineSql.js";
import {
  INSERT_KEYS,
  KEY_COLUMNS,
  REPORTED_FIELD_NAMES,
} from "./ledgerKeys.js";
import { INSERT_ORDERS, REVISE_MONTHS } from "./ledgerOrderSql.js";
import { buildSumLines, SCOPES, SUBTOTAL_VALUES } from "./subtotalSql.js";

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

const ORDER_COLUMNS = `work_order_seq, first_date, last_date, ${KEY_COLUMNS.join(", ")}`;
const MONTH_SEQ =
  "(SELECT seq FROM ledger_months WHERE org_seq = @orgSeq AND start_date = date(last_date, 'start of month'))";

function buildDeleteSubtotals(scope) {
  return `
    DELETE FROM cost_subtotals WHERE scope = '${scope}' AND (month_seq, first_date, work_order_seq) IN (
      SELECT ${MONTH_SEQ}, first_date, work_order_seq FROM ledger_orders WHERE ${IN_SEQ_RANGE})`;
}

function buildInsertSubtotals(scope) {
  return `
    INSERT INTO cost_subtotals (month_seq, scope, scope_key, ${ORDER_COLUMNS}, ${SUBTOTAL_VALUES})
    SELECT ${MONTH_SEQ}, '${scope}', scope_key, ${ORDER_COLUMNS}, ${SUBTOTAL_VALUES}
    FROM (${buildSumLines(scope, IN_SEQ_RANGE)})`;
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
  // Once for the months of the former dates, and once for those of the new dates.
  REVISE_MONTHS,
  ...SCOPES.map(buildDeleteSubtotals),
  `DELETE FROM cost_lines WHERE ${IN_SEQ_RANGE}`,
  `DELETE FROM ledger_orders WHERE ${IN_SEQ_RANGE}`,
  INSERT_KEYS,
  INSERT_LINES,
  INSERT_ORDERS,
  REVISE_MONTHS,
  ...SCOPES.map(buildInsertSubtotals),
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
