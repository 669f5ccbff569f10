/**
 * The keys of a list that is sorted by priority or due date, read one partition at a time. Few matches are
 * read and sorted, and many are found by a scan of the sort's index.
 */
import { selectRowsAfter } from "../../db/pagination.js";
import { MAX_SORTED_MATCHES } from "../../db/searchIndex.js";
import {
  buildListedRowsClause,
  listLeadingMatches,
} from "../../db/sortedMatches.js";
import { isFinishedPartition, listPartitions } from "./orderPartitions.js";
import { clampRange, scanPartition } from "./partitionScan.js";
import { chooseSortPath, ORDER_COLUMNS } from "./workOrderAccessPaths.js";
import {
  buildKeyQuery,
  buildPartitionMatch,
  passesMostOrders,
} from "./workOrderFilter.js";

// Up to these counts, matches are read and sorted without trying a scan.
const MAX_SORTED_LIST_ROWS = 500;
const MAX_SORTED_PARTITION_ROWS = 200;
// Scanning this many index entries takes about as long as sorting MAX_SORTED_PARTITION_ROWS.
export const MAX_FIRST_SCAN_ENTRIES = 5000;

const LISTED_PATH = {
  ...ORDER_COLUMNS,
  from: buildListedRowsClause("work_orders"),
};

function sortListedOrders(db, filter, seqs, range) {
  const params = { ...filter.params, seqsJson: JSON.stringify(seqs) };
  return selectRowsAfter(
    db,
    buildKeyQuery({ ...filter, params }, LISTED_PATH),
    range,
  );
}

/** Sorts up to `maxCount` matches, and scans for more. Null if the scan exceeds `scan.maxEntryCount`. */
function sortOrScan(db, filter, { maxCount, ...scan }, range) {
  const oldestSeqs = listLeadingMatches(db, "work_orders", filter.params, {
    maxCount,
  });
  return oldestSeqs.length <= maxCount
    ? sortListedOrders(db, filter, oldestSeqs, range)
    : scanPartition(db, filter, { ...scan, oldestSeqs }, range);
}

/** Scans if there are enough matches to fill `range`. Unfinished orders are mostly new, so the newest show that soonest. */
function scanIfFilled(db, filter, scan, range) {
  const seqs = listLeadingMatches(db, "work_orders", filter.params, {
    maxCount: range.count,
    descending: true,
  });
  return seqs.length <= range.count
    ? sortListedOrders(db, filter, seqs, range)
    : scanPartition(db, filter, scan, range);
}

function selectPartitionKeys(db, listFilter, scan, range) {
  const { query, params } = listFilter;
  const { path, partition } = scan;
  if (!path.mayBeSparse) return scanPartition(db, listFilter, scan, range);

  const { match } = buildPartitionMatch(db, params.orgId, query, partition);
  const filter = { ...listFilter, params: { ...params, match } };
  const isScanShort =
    !isFinishedPartition(partition) &&
    !path.needsSearchIndex &&
    !query.from &&
    passesMostOrders(query, partition);
  if (isScanShort) return scanIfFilled(db, filter, scan, range);

  const selectWithin = (limits) =>
    sortOrScan(db, filter, { ...scan, ...limits }, range);
  return (
    selectWithin({
      maxCount: MAX_SORTED_PARTITION_ROWS,
      maxEntryCount: MAX_FIRST_SCAN_ENTRIES,
    }) ?? selectWithin({ maxCount: MAX_SORTED_MATCHES })
  );
}

/** selectRowsAfter for the keys of `filter`, which comes from describeFilter. */
export function selectSortedKeys(db, filter, range) {
  const { query, params } = filter;
  const path = chooseSortPath(query);
  // A rare word is found with one search, rather than one for each partition.
  if (
    path.needsSearchIndex &&
    !query.isUnfinishedOnly &&
    !query.isFinishedOnly
  ) {
    const seqs = listLeadingMatches(db, "work_orders", params, {
      maxCount: MAX_SORTED_LIST_ROWS,
    });
    if (seqs.length <= MAX_SORTED_LIST_ROWS)
      return sortListedOrders(db, filter, seqs, range);
  }

  const keys = [];
  for (const partition of listPartitions(query, range.after?.[0])) {
    const count = range.count - keys.length;
    if (count === 0) break;
    const partitionRange = clampRange({ ...range, count }, partition);
    keys.push(
      ...selectPartitionKeys(db, filter, { path, partition }, partitionRange),
    );
  }
  return keys;
}
