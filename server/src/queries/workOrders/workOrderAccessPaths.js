/**
 * Chooses the index through which a work order query reaches its rows. It is chosen here because
 * SQLite's planner cannot tell a rare word from a common one.
 */
import difference from "lodash/difference.js";

import {
  buildMatchCondition,
  buildMatchSubquery,
  hasFewMatches,
} from "../../db/searchIndex.js";
import { listFilteredFields } from "./orderFieldSql.js";
import {
  FINISHED_PARTITION,
  KEY_END,
  UNFINISHED_PARTITION,
} from "./orderPartitions.js";

// The fields that every secondary index tests well enough by itself.
const BASIC_FIELDS = [
  "status",
  "category",
  "unassigned",
  "undated",
  "uninvoiced",
];
// The further fields that the two sort indexes test without reading the rows.
const SORT_INDEX_FIELDS = [
  "workTypeId",
  "assetClassId",
  "projectId",
  "districtId",
  "scheduleId",
];
// About 200 m of latitude, which exceeds any map cluster that the app lists.
const MAX_NARROW_BBOX_DEGREES = 0.002;

export const ORDER_COLUMNS = {
  seqColumn: "r.seq",
  keyColumns: { priority: "r.priority_key", dueDate: "r.due_date_key" },
  conditions: [],
};

const TABLE_PATH = {
  ...ORDER_COLUMNS,
  from: "work_orders r NOT INDEXED",
  conditions: ["r.seq BETWEEN @minSeq AND @maxSeq"],
};

const NUMBER_PATH = {
  ...ORDER_COLUMNS,
  from: "work_orders r",
  conditions: ["r.number = @number"],
};

const SEARCH_PATH = {
  ...ORDER_COLUMNS,
  from: "work_orders_search CROSS JOIN work_orders r ON r.seq = work_orders_search.rowid",
  seqColumn: "work_orders_search.rowid",
  conditions: [buildMatchCondition("work_orders")],
};

const ASSIGNEE_PATH = {
  ...ORDER_COLUMNS,
  from: "work_order_assignees a CROSS JOIN work_orders r ON a.member_id = @assigneeId AND r.seq = a.work_order_seq",
  seqColumn: "a.work_order_seq",
  keyColumns: { ...ORDER_COLUMNS.keyColumns, priority: "a.priority_key" },
  leadingField: "assigneeId",
};

function createIndexPath(indexName, fields) {
  return {
    ...ORDER_COLUMNS,
    from: `work_orders r INDEXED BY ${indexName}`,
    ...fields,
  };
}

const UNASSIGNED_PATH = createIndexPath("unassigned_orders");

const PROJECT_PATH = createIndexPath("work_orders_by_project", {
  leadingField: "projectId",
});

const PRIORITY_PATH = createIndexPath("work_orders_by_priority", {
  coveredFields: SORT_INDEX_FIELDS,
});

const DUE_DATE_PATH = createIndexPath("work_orders_by_due_date_key", {
  coveredFields: [...SORT_INDEX_FIELDS, "assigneeId"],
});

// One range of the index for the unfinished orders, and one for the finished.
const DUE_RANGE_PATH = {
  ...DUE_DATE_PATH,
  from: `(SELECT '${UNFINISHED_PARTITION}' AS prefix UNION ALL SELECT '${FINISHED_PARTITION}')
    CROSS JOIN ${DUE_DATE_PATH.from}
    ON r.due_date_key BETWEEN concat(prefix, @dueFrom) AND concat(prefix, @dueTo, '${KEY_END}')`,
};

export function isNewestFirst({ sort }) {
  return !sort || sort === "newest";
}

/**
 * Adds to `path` the condition on the range of `seq`, and how it suits `query`:
 * - `needsSearchIndex`: only the search index tests the filters without reading the rows.
 * - `mayBeSparse`: few of its entries may match, so that reading the matches can be cheaper than scanning.
 */
function applyQuery(path, query) {
  const fields = difference(
    listFilteredFields(query).map(({ name }) => name),
    [path.leadingField],
  );
  const otherFields = difference(fields, BASIC_FIELDS);
  return {
    ...path,
    // The unary plus makes the condition filter the index's entries, and not drive the scan.
    conditions: [
      ...path.conditions,
      `+${path.seqColumn} BETWEEN @minEntrySeq AND @maxEntrySeq`,
    ],
    needsSearchIndex:
      Boolean(query.q) ||
      difference(otherFields, path.coveredFields).length > 0,
    mayBeSparse:
      Boolean(query.q || query.from || query.to) ||
      otherFields.length > 0 ||
      fields.length > 1,
  };
}

/** Whether the list is read along the index of its sort. A past project lies deep in that, and does not grow with the town. */
export function usesSortIndex(query) {
  return (
    !isNewestFirst(query) && !query.number && !query.bbox && !query.projectId
  );
}

/** Whether each page of the list reads every order of a wide area or of a range of due dates. */
export function readsWideRange(query) {
  const { bbox, dueFrom, dueTo } = query;
  if (bbox) return bbox.north - bbox.south > MAX_NARROW_BBOX_DEGREES;
  return Boolean(dueFrom || dueTo) && !usesSortIndex(query);
}

function chooseSortIndex(query) {
  if (query.sort === "dueDate") return DUE_DATE_PATH;
  if (query.assigneeId) return ASSIGNEE_PATH;
  return query.unassigned ? UNASSIGNED_PATH : PRIORITY_PATH;
}

/** The path whose index holds the keys of `query.sort`. Its `conditions` do not apply the search text. */
export function chooseSortPath(query) {
  return applyQuery(chooseSortIndex(query), query);
}

function createAssigneePath({ isUnfinishedOnly, isFinishedOnly }) {
  return {
    ...ASSIGNEE_PATH,
    conditions: [
      isUnfinishedOnly && `a.priority_key < '${FINISHED_PARTITION}'`,
      isFinishedOnly && `a.priority_key > '${FINISHED_PARTITION}'`,
    ],
  };
}

/** Null when the table or the search index is the better path. */
function chooseSecondaryIndex(query) {
  if (!query.dueFrom && !query.dueTo && !query.bbox)
    return query.projectId && !isNewestFirst(query) ? PROJECT_PATH : null;
  if (query.projectId && !query.isUnfinishedOnly) return null;
  if (query.assigneeId) return createAssigneePath(query);
  if (query.unassigned) return UNASSIGNED_PATH;
  if (!query.bbox) return DUE_RANGE_PATH;
  return createIndexPath(
    query.isUnfinishedOnly
      ? "unfinished_orders_by_position"
      : "work_orders_by_position",
  );
}

/**
 * The path for a filter from describeFilter, as `{ from, conditions, seqColumn, keyColumns }` with work_orders
 * aliased as `r`. Its `conditions` apply the search text; the caller applies every other filter.
 */
export function chooseAccessPath(db, { query, params }) {
  if (query.number) return NUMBER_PATH;
  const index = chooseSecondaryIndex(query);
  if (!index) return params.match ? SEARCH_PATH : TABLE_PATH;

  const path = applyQuery(index, query);
  if (!path.needsSearchIndex) return path;
  if (hasFewMatches(db, "work_orders", params)) return SEARCH_PATH;
  const matchCondition = `+${path.seqColumn} IN (${buildMatchSubquery("work_orders")})`;
  return { ...path, conditions: [...path.conditions, matchCondition] };
}
