/**
 * How the cost ledger is stored. An order's record is a list of numbers: a header, the key number of
 * each assignee, and its lines. A block holds the records of up to BLOCK_SIZE consecutive orders,
 * because SQLite reads a year as a few hundred blobs much faster than as tens of thousands of rows.
 */
import { listOrderFields } from "@townkeep/domain/orderFields.js";
import { MINUTE_MS } from "@townkeep/domain/timeSpans.js";
import sumBy from "lodash/sumBy.js";

import { getSeqRange } from "../../db/searchIndex.js";
import { getStatement } from "../../db/statements.js";
import { CENTS_COLUMNS } from "./costLineSql.js";

const DAY_MINUTES = 24 * 60;

/** Divides SEQ_RANGE_SIZE, so that a block belongs to one organization. */
export const BLOCK_SIZE = 32;

/** Stands for null. As a time, it precedes every period. */
export const NO_VALUE = -(2 ** 31);

/** Quantities are stored times this, which makes nearly all of them integers. */
export const QUANTITY_SCALE = 10_000;

export const REPORTED_FIELD_NAMES = listOrderFields(
  (field) => field.grouping || field.filtersReports,
).map(({ name }) => name);

/** Offsets in a record's header. Minutes and days count from the epoch. */
export const HEADER = {
  recordLength: 0,
  indexInBlock: 1,
  createdMinute: 2,
  targetDay: 3,
  completedMinute: 4,
  responseSeconds: 5,
  assigneeCount: 6,
  // The key number of each of REPORTED_FIELD_NAMES.
  fields: 7,
};
export const HEADER_LENGTH = HEADER.fields + REPORTED_FIELD_NAMES.length;

/** Offsets in a line. `cents` is the first of CENTS_COLUMNS. */
export const LINE = {
  minute: 0,
  assignee: 1,
  quantity: 2,
  laborMs: 3,
  cents: 4,
};
export const LINE_LENGTH = LINE.cents + CENTS_COLUMNS.length;

/** FROM and WHERE for the blocks `b` that overlap a period. It takes buildBlockParams. */
export const PERIOD_BLOCKS = `FROM ledger_blocks b INDEXED BY ledger_blocks_by_time
  WHERE b.first_seq BETWEEN @minSeq AND @maxSeq AND b.last_minute >= @startMinute AND b.first_minute < @endMinute`;

export function toEpochMinute(epochMs) {
  return Math.floor(epochMs / MINUTE_MS);
}

export function getFieldOffset(fieldName) {
  return HEADER.fields + REPORTED_FIELD_NAMES.indexOf(fieldName);
}

/** The `first_seq` of the block of the order `seq`. */
export function getBlockSeq(seq) {
  return seq - ((seq - 1) % BLOCK_SIZE);
}

export function buildBlockParams(db, orgId, { startMs, endMs }) {
  return {
    ...getSeqRange(db, orgId),
    startMinute: toEpochMinute(startMs),
    endMinute: toEpochMinute(endMs),
  };
}

function toBlock([blockSeq, valueSize, bytes]) {
  const ArrayType = valueSize === 4 ? Int32Array : Float64Array;
  const { buffer, byteOffset, length } = bytes;
  return {
    blockSeq,
    values: new ArrayType(buffer, byteOffset, length / valueSize),
  };
}

/** Calls `visit(values, start, seq)` for each record. Its header begins at `values[start]`. */
function visitRecords({ blockSeq, values }, visit) {
  let start = 0;
  while (start < values.length) {
    visit(values, start, blockSeq + values[start + HEADER.indexInBlock]);
    start += values[start + HEADER.recordLength];
  }
}

/** visitRecords for every order that has a time in `period`, and for the others of its block. */
export function visitPeriodRecords(db, orgId, period, visit) {
  const sql = `SELECT first_seq, value_size, record_values ${PERIOD_BLOCKS}`;
  const rows = getStatement(db, sql)
    .raw()
    .iterate(buildBlockParams(db, orgId, period));
  for (const row of rows) visitRecords(toBlock(row), visit);
}

/** Each stored record of the block, as `{ seq, record }`. */
export function listBlockRecords(db, blockSeq) {
  const sql =
    "SELECT first_seq, value_size, record_values FROM ledger_blocks WHERE first_seq = ?";
  const row = getStatement(db, sql).raw().get(blockSeq);
  if (!row) return [];
  const records = [];
  visitRecords(toBlock(row), (values, start, seq) => {
    const end = start + values[start + HEADER.recordLength];
    records.push({ seq, record: values.subarray(start, end) });
  });
  return records;
}

/** The minutes at which a report can count `record`. */
function listRecordMinutes(record) {
  const minutes = [record[HEADER.createdMinute]];
  const targetDay = record[HEADER.targetDay];
  // A day to either side covers the target date in every time zone.
  if (targetDay !== NO_VALUE)
    minutes.push((targetDay - 1) * DAY_MINUTES, (targetDay + 2) * DAY_MINUTES);
  if (record[HEADER.completedMinute] !== NO_VALUE)
    minutes.push(record[HEADER.completedMinute]);
  const firstLine = HEADER_LENGTH + record[HEADER.assigneeCount];
  for (let line = firstLine; line < record.length; line += LINE_LENGTH)
    minutes.push(record[line + LINE.minute]);
  return minutes;
}

/** Joins `records` in an Int32Array, or in a Float64Array if a value needs one. */
function joinRecords(records) {
  const values = new Float64Array(sumBy(records, "length"));
  let start = 0;
  for (const record of records) {
    values.set(record, start);
    start += record.length;
  }
  const narrowValues = new Int32Array(values);
  for (let index = 0; index < values.length; index += 1)
    if (narrowValues[index] !== values[index]) return values;
  return narrowValues;
}

/** Replaces the block with `records`, which are in the order of their `seq`. */
export function saveBlock(db, blockSeq, records) {
  if (records.length === 0) {
    getStatement(db, "DELETE FROM ledger_blocks WHERE first_seq = ?").run(
      blockSeq,
    );
    return;
  }
  let firstMinute = Infinity;
  let lastMinute = -Infinity;
  for (const record of records) {
    for (const minute of listRecordMinutes(record)) {
      firstMinute = Math.min(firstMinute, minute);
      lastMinute = Math.max(lastMinute, minute);
    }
  }
  const values = joinRecords(records);
  getStatement(
    db,
    "REPLACE INTO ledger_blocks (first_seq, first_minute, last_minute, value_size, record_values) VALUES (?, ?, ?, ?, ?)",
  ).run(
    blockSeq,
    firstMinute,
    lastMinute,
    values.BYTES_PER_ELEMENT,
    Buffer.from(values.buffer),
  );
}
