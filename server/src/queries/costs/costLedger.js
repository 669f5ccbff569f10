/** Writes the cost ledger, which reports read, and each order's own totals. */
import { DAY_MS } from "@townkeep/domain/timeSpans.js";
import chunk from "lodash/chunk.js";
import groupBy from "lodash/groupBy.js";
import memoize from "lodash/memoize.js";

import { SEQ_RANGE_SIZE } from "../../db/searchIndex.js";
import { getStatement } from "../../db/statements.js";
import { getOrderFieldSql } from "../workOrders/orderFieldSql.js";
import { buildSelectLines, CENTS_COLUMNS, COST_CENTS } from "./costLineSql.js";
import {
  BLOCK_SIZE,
  getBlockSeq,
  HEADER,
  listBlockRecords,
  NO_VALUE,
  QUANTITY_SCALE,
  REPORTED_FIELD_NAMES,
  saveBlock,
} from "./ledgerBlocks.js";
import { getOrCreateKeyNumber } from "./ledgerKeys.js";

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

const ASSET_ORDINAL = `(SELECT seq % ${SEQ_RANGE_SIZE} FROM assets WHERE id = r.asset_id)`;

// An imported order can end before it begins. Like a cancelled one, it has no response figures.
const HAS_RESPONSE =
  "r.status = 'completed' AND r.finished_at >= r.reported_at";
const COUNTS_AS_DUE = `r.status NOT IN ('completed', 'cancelled') OR ${HAS_RESPONSE}`;

// Each statement answers one JSON text, which is parsed faster than its rows are fetched. The
// `values` of an order or a line are in the order of HEADER or LINE, with each key as text.
const SELECT_ORDERS = `
  SELECT json_group_array(json_array(r.seq, r.cost_total_cents, r.unbilled_cents, json_array(
    0,
    (r.seq - 1) % ${BLOCK_SIZE},
    CAST(floor(unixepoch(r.created_at) / 60.0) AS INTEGER),
    iif(${COUNTS_AS_DUE}, unixepoch(r.target_date) / ${DAY_MS / 1000}),
    iif(${HAS_RESPONSE}, CAST(floor(unixepoch(r.finished_at) / 60.0) AS INTEGER)),
    iif(${HAS_RESPONSE}, unixepoch(r.finished_at) - unixepoch(r.reported_at)),
    json_array_length(r.assignee_ids_json),
    ${REPORTED_FIELD_NAMES.map((name) => (name === "assetId" ? ASSET_ORDINAL : getOrderFieldSql(name))).join(", ")}
  ), json(r.assignee_ids_json)))
  FROM work_orders r WHERE r.seq BETWEEN @firstSeq AND @lastSeq`;

const SELECT_LINES = `
  SELECT json_group_array(json_array(work_order_seq, ${COST_CENTS}, unbilled, json_array(
    CAST(floor(at_ms / 60000.0) AS INTEGER), assignee_key, round(quantity * ${QUANTITY_SCALE}, 4), labor_ms, ${CENTS_COLUMNS.join(", ")}
  ))) FROM (${buildSelectLines("w.seq BETWEEN @firstSeq AND @lastSeq")})`;

function selectJson(db, sql, params) {
  return JSON.parse(getStatement(db, sql).pluck().get(params));
}

/** Each order of `seqRange`, with the `values` of its record and its stored and present totals. */
function listLedgerOrders(db, seqRange) {
  const ordersBySeq = new Map();
  for (const row of selectJson(db, SELECT_ORDERS, seqRange)) {
    const [seq, storedCents, storedUnbilledCents, header, assigneeIds] = row;
    const values = header.concat(assigneeIds);
    ordersBySeq.set(seq, {
      seq,
      storedCents,
      storedUnbilledCents,
      values,
      cents: 0,
      unbilledCents: 0,
    });
  }
  for (const row of selectJson(db, SELECT_LINES, seqRange)) {
    const [seq, cents, unbilled, values] = row;
    const order = ordersBySeq.get(seq);
    order.values.push(...values);
    order.cents += cents;
    if (unbilled) order.unbilledCents += cents;
  }
  return [...ordersBySeq.values()];
}

function updateOrderTotals(
  db,
  { seq, cents, unbilledCents, storedCents, storedUnbilledCents },
) {
  if (cents === storedCents && unbilledCents === storedUnbilledCents) return;
  getStatement(
    db,
    "UPDATE work_orders SET cost_total_cents = ?, unbilled_cents = ? WHERE seq = ?",
  ).run(cents, unbilledCents, seq);
}

function buildRecord({ values }, getKeyNumber) {
  const record = values.map((value) =>
    typeof value === "string" ? getKeyNumber(value) : (value ?? NO_VALUE),
  );
  record[HEADER.recordLength] = record.length;
  return record;
}

/** Rewrites the orders of `seqRange`, which lies within one block. */
function writeBlock(db, seqRange, getKeyNumber) {
  const { firstSeq, lastSeq } = seqRange;
  const orders = listLedgerOrders(db, seqRange);
  for (const order of orders) updateOrderTotals(db, order);

  const blockSeq = getBlockSeq(firstSeq);
  const stored = listBlockRecords(db, blockSeq);
  saveBlock(db, blockSeq, [
    ...stored.filter(({ seq }) => seq < firstSeq).map(({ record }) => record),
    ...orders.map((order) => buildRecord(order, getKeyNumber)),
    ...stored.filter(({ seq }) => seq > lastSeq).map(({ record }) => record),
  ]);
}

/** Replaces the ledger of one order, or of a range of one organization's, with what their records now say. */
export function writeCostLedger(db, firstSeq, lastSeq = firstSeq) {
  const getKeyNumber = memoize((key) => getOrCreateKeyNumber(db, key));
  let seq = firstSeq;
  while (seq <= lastSeq) {
    const nextBlockSeq = getBlockSeq(seq) + BLOCK_SIZE;
    const seqRange = {
      firstSeq: seq,
      lastSeq: Math.min(lastSeq, nextBlockSeq - 1),
    };
    writeBlock(db, seqRange, getKeyNumber);
    seq = nextBlockSeq;
  }
}

/** writeCostLedger for any orders, which writes each of their blocks once. */
export function writeOrderLedgers(db, seqs) {
  for (const blockSeqs of Object.values(groupBy(seqs, getBlockSeq)))
    writeCostLedger(db, Math.min(...blockSeqs), Math.max(...blockSeqs));
}

export function rebuildCostLedger(db, onProgress) {
  db.exec("DELETE FROM ledger_blocks");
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
