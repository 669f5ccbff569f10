/**
 * Chooses the index through which a work order query reaches its rows. The choice changes only the
 * speed. It is made here because SQLite's planner cannot tell a rare word from a common one.
 */
import {
  buildMatchCondition,
  buildMatchSubquery,
  hasFewMatches,
} from "../db/searchIndex.js";

function createIndexPath(indexName) {
  return {
    from: `work_orders r INDEXED BY ${indexName}`,
    seqColumn: "r.seq",
    priorityColumn: "r.priority_key",
  };
}

const TABLE_PATH = {
  from: "work_orders r NOT INDEXED",
  seqColumn: "r.seq",
  priorityColumn: "r.priority_key",
  condition: "r.seq BETWEEN @minSeq AND @maxSeq",
};

const SEARCH_PATH = {
  from: "work_orders_search CROSS JOIN work_orders r ON r.seq = work_orders_search.rowid",
  seqColumn: "work_orders_search.rowid",
  priorityColumn: "r.priority_key",
  condition: buildMatchCondition("work_orders"),
};

const ASSIGNEE_PATH = {
  from: "work_order_assignees a CROSS JOIN work_orders r ON a.member_id = @assigneeId AND r.seq = a.work_order_seq",
  seqColumn: "a.work_order_seq",
  priorityColumn: "a.priority_key",
};

/** Null when the table or the search index already has the rows in the order that is asked for. */
function chooseSecondaryPath(query) {
  const isByPriority = query.sort === "priority";
  const hasDueRange = query.dueFrom || query.dueTo;
  if (!isByPriority && !hasDueRange && !query.bbox) return null;

  if (query.unassigned) return createIndexPath("unassigned_orders");
  if (query.assigneeId && (isByPriority || query.isUnfinishedOnly))
    return ASSIGNEE_PATH;
  if (query.bbox && query.isUnfinishedOnly)
    return createIndexPath("unfinished_orders_by_position");
  if (query.bbox) return createIndexPath("work_orders_by_position");
  if (hasDueRange) return createIndexPath("work_orders_by_due_date");
  return createIndexPath("work_orders_by_priority");
}

/** Returns `{ from, condition, seqColumn, priorityColumn }`, with work_orders aliased as `r`. */
export function chooseAccessPath(db, query, params) {
  const path = chooseSecondaryPath(query);
  if (!path) return params.match ? SEARCH_PATH : TABLE_PATH;

  // The unary plus makes these conditions filter the index's entries, and not drive the scan.
  const hasSelectiveFilter =
    query.q ||
    query.assetId ||
    query.scheduleId ||
    (query.assigneeId && path !== ASSIGNEE_PATH);
  if (!hasSelectiveFilter)
    return {
      ...path,
      condition: `+${path.seqColumn} BETWEEN @minSeq AND @maxSeq`,
    };
  if (hasFewMatches(db, "work_orders", params)) return SEARCH_PATH;
  return {
    ...path,
    condition: `+${path.seqColumn} IN (${buildMatchSubquery("work_orders")})`,
  };
}
