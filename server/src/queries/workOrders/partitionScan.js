/** Reads the keys of one partition along the index of a list's sort. */
import max from "lodash/max.js";
import min from "lodash/min.js";

import { selectRowsAfter } from "../../db/pagination.js";
import { selectMatchesAlongIndex } from "../../db/sortedMatches.js";
import { getStatement } from "../../db/statements.js";
import {
  isFinishedPartition,
  KEY_END,
  UNDATED_KEY,
} from "./orderPartitions.js";
import { buildKeyQuery, CREATION_DAYS } from "./workOrderFilter.js";

// getMinDueDate reads a row for each day, which pays only if it skips more index entries than this.
const MIN_SKIPPED_ENTRIES = 20_000;

/** `range` without the keys before `minKey`. It is not a second condition, because SQLite seeks to only one lower bound. */
export function clampRange({ after, count }, minKey) {
  return { after: after?.[0] >= minKey ? after : [minKey, 0], count };
}

/** No order from `firstSeq` on, within the creation dates of `params`, is due before the result. */
function getMinDueDate(db, params, firstSeq) {
  const sql = `SELECT min(min_due_date) FROM work_order_days WHERE ${CREATION_DAYS} AND last_seq >= ?`;
  return getStatement(db, sql).pluck().get(params, firstSeq);
}

/** `{ minKey, maxKey }` of the entries of `partition` that can match. */
function getKeyBounds(db, { query, params }, { partition, oldestSeqs }) {
  const firstSeq = oldestSeqs?.[0] ?? params.minSeq;
  const startsLate =
    query.from || firstSeq - params.minSeq > MIN_SKIPPED_ENTRIES;
  const minDueDate = max([
    "",
    query.dueFrom,
    query.undated ? UNDATED_KEY : null,
    startsLate ? getMinDueDate(db, params, firstSeq) : null,
  ]);
  const maxDueDate = min([
    KEY_END,
    query.dueTo,
    query.overdue ? params.today : null,
  ]);
  return {
    minKey: `${partition}${minDueDate}`,
    maxKey: `${partition}${maxDueDate}${KEY_END}`,
  };
}

/** The key of the index entry `offset` entries after `startKey`, if there is one. */
function findKeyAtOffset(db, { query, params }, path, { startKey, offset }) {
  const keyColumn = path.keyColumns[query.sort];
  const sql = `SELECT ${keyColumn} FROM ${path.from} WHERE r.org_id = ? AND ${keyColumn} >= ?
               ORDER BY ${keyColumn} LIMIT 1 OFFSET +?`;
  return getStatement(db, sql).pluck().get(params.orgId, startKey, offset);
}

function selectKeysUpTo(db, filter, { path, oldestSeqs, endKey }, range) {
  function selectKeys(matchCondition, params) {
    const conditions = [
      `${path.keyColumns[filter.query.sort]} <= @endKey`,
      ...filter.conditions,
      matchCondition,
    ];
    const boundedFilter = {
      ...filter,
      conditions,
      params: { ...params, endKey },
    };
    return selectRowsAfter(db, buildKeyQuery(boundedFilter, path), range);
  }

  if (!path.needsSearchIndex) return selectKeys(null, filter.params);
  return selectMatchesAlongIndex(
    {
      tableName: "work_orders",
      seqColumn: path.seqColumn,
      params: filter.params,
      leadingSeqs: oldestSeqs,
    },
    selectKeys,
  );
}

/**
 * selectRowsAfter for the keys of `filter` in `scan.partition`, along `scan.path`. `scan.oldestSeqs` are its
 * oldest matches, which a path that `needsSearchIndex` requires. Returns null if the partition is a long one,
 * and `range` is not filled by its first `scan.maxEntryCount` entries.
 */
export function scanPartition(db, filter, scan, listRange) {
  const { path, partition, maxEntryCount } = scan;
  const { minKey, maxKey } = getKeyBounds(db, filter, scan);
  const range = clampRange(listRange, minKey);
  const isLong = isFinishedPartition(partition) && !path.leadingField;
  const limitKey =
    isLong && maxEntryCount
      ? findKeyAtOffset(db, filter, path, {
          startKey: range.after[0],
          offset: maxEntryCount,
        })
      : null;
  const endKey = min([maxKey, limitKey]);

  const keys = selectKeysUpTo(db, filter, { ...scan, endKey }, range);
  return keys.length === range.count || endKey === maxKey ? keys : null;
}
