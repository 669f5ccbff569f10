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

const ORDER_COLUMNS = { seqColumn: "r.seq", priorityColumn: "r.priority_key" };

const TABLE_PATH = {
  ...ORDER_COLUMNS,
  from: "work_orders r NOT INDEXED",
  condition: "r.seq BETWEEN @minSeq AND @maxSeq",
};

const NUMBER_PATH = {
  ...ORDER_COLUMNS,
  from: "work_orders r",
  condition: "r.number = @number",
};

const SEARCH_PATH = {
  ...ORDER_COLUMNS,
  from: "work_orders_search CROSS JOIN work_orders r ON r.seq = work_orders_search.rowid",
  seqColumn: "work_orders_search.rowid",
  condition: buildMatchCondition("work_orders"),
};

const ASSIGNEE_PATH = {
  from: "work_order_assignees a CROSS JOIN work_orders r ON a.member_id = @assigneeId AND r.seq = a.work_order_seq",
  seqColumn: "a.work_order_seq",
  priorityColumn: "a.priority_key",
  statusKeyColumn: "a.priority_key",
  leadingField: "assigneeId",
};

function createIndexPath(indexName) {
  return { ...ORDER_COLUMNS, from: `work_orders r INDEXED BY ${indexName}` };
}

const PRIORITY_PATH = {
  ...createIndexPath("work_orders_by_priority"),
  statusKeyColumn: "r.priority_key",
  coveredFields: SORT_INDEX_FIELDS,
};

const DUE_DATE_PATH = {
  ...createIndexPath("work_orders_by_due_date_key"),
  statusKeyColumn: "r.due_date_key",
  coveredFields: [...SORT_INDEX_FIELDS, "assigneeId"],
};

export function isNewestFirst({ sort }) {
  return !sort || sort === "newest";
}

/** Null when the table or the search index is the better path. */
function chooseSecondaryPath(query) {
  const hasDueRange = query.dueFrom || query.dueTo;
  const hasRange = hasDueRange || query.bbox;
  if (isNewestFirst(query) && !hasRange) return null;
  // A project does not grow with the town, and a past one lies deep in every other index.
  if (query.projectId && !query.isUnfinishedOnly) return null;
  if (query.sort === "dueDate" && !hasRange) return DUE_DATE_PATH;

  if (query.assigneeId) return ASSIGNEE_PATH;
  if (query.unassigned) return createIndexPath("unassigned_orders");
  if (query.bbox && query.isUnfinishedOnly)
    return createIndexPath("unfinished_orders_by_position");
  if (query.bbox) return createIndexPath("work_orders_by_position");
  if (hasDueRange) return createIndexPath("work_orders_by_due_date");
  return PRIORITY_PATH;
}

/**
 * Returns `{ from, condition, seqColumn, priorityColumn, statusKeyColumn }`, with work_orders
 * aliased as `r`. The `condition` applies the search text; the caller applies every other filter.
 * An index with a `statusKeyColumn` has the unfinished orders first, in the order of that column.
 */
export function chooseAccessPath(db, query, params) {
  if (query.number) return NUMBER_PATH;
  const path = chooseSecondaryPath(query);
  if (!path) return params.match ? SEARCH_PATH : TABLE_PATH;

  const otherFields = difference(
    listFilteredFields(query).map(({ name }) => name),
    [...BASIC_FIELDS, path.leadingField],
  );
  const needsSearchIndex =
    query.q || difference(otherFields, path.coveredFields).length > 0;
  // A rare value would be looked for along the whole index, whose unfinished part alone is short.
  const mayScanHistory = otherFields.length > 0 && !query.isUnfinishedOnly;
  if (
    (needsSearchIndex || mayScanHistory) &&
    hasFewMatches(db, "work_orders", params)
  )
    return SEARCH_PATH;

  const seqTest = needsSearchIndex
    ? `IN (${buildMatchSubquery("work_orders")})`
    : "BETWEEN @minSeq AND @maxSeq";
  // The unary plus makes the condition filter the index's entries, and not drive the scan.
  return { ...path, condition: `+${path.seqColumn} ${seqTest}` };
}
