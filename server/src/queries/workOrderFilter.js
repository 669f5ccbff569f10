/**
 * Translates the work order filters to SQL. The conditions alone decide which rows match; the
 * access path only chooses the index that reaches them soonest.
 */
import {
  getDayStart,
  getLocalDate,
  getNextDayStart,
} from "@townkeep/domain/calendar.js";
import { UNFINISHED_STATUSES } from "@townkeep/domain/lifecycle.js";

import {
  buildMatchCondition,
  buildMatchExpression,
  buildMatchSubquery,
  getSeqRange,
} from "../db/searchIndex.js";
import { buildBoundsCondition } from "../db/spatial.js";
import { getStatement } from "../db/statements.js";
import { findOrganization } from "./organizations.js";

/** The filter values under which the search index lists an order. */
export function getSearchTags(workOrder) {
  return [
    workOrder.status,
    workOrder.category,
    workOrder.assetId,
    workOrder.scheduleId,
    ...workOrder.assigneeIds,
    workOrder.assigneeIds.length === 0 && "unassigned",
    !workOrder.dueDate && "undated",
    !workOrder.invoiceId && "uninvoiced",
  ];
}

// These three filters describe work that still needs attention.
function impliesUnfinished(query) {
  return query.overdue || query.unassigned || query.undated;
}

function isLimitedToUnfinished(query) {
  return (
    impliesUnfinished(query) ||
    query.status?.every((status) => UNFINISHED_STATUSES.includes(status))
  );
}

function getTagGroups(query) {
  const singleTags = [
    query.category,
    query.assetId,
    query.scheduleId,
    query.assigneeId,
    query.coAssigneeId,
    query.unassigned && "unassigned",
    query.undated && "undated",
    query.uninvoiced && "uninvoiced",
  ];
  const statuses =
    query.status ?? (impliesUnfinished(query) && UNFINISHED_STATUSES);
  return [statuses, ...singleTags.filter(Boolean).map((tag) => [tag])];
}

function getConditions(query) {
  return [
    "r.org_id = @orgId",
    isLimitedToUnfinished(query) && "r.finished_at IS NULL",
    query.status && "r.status IN (SELECT value FROM json_each(@statusesJson))",
    query.category && "r.category = @category",
    query.assetId && "r.asset_id = @assetId",
    query.scheduleId && "r.schedule_id = @scheduleId",
    query.assigneeId && "instr(r.assignee_ids_json, @assigneeId)",
    query.coAssigneeId && "instr(r.assignee_ids_json, @coAssigneeId)",
    query.unassigned && "r.assignee_ids_json = '[]'",
    query.undated && "r.due_date IS NULL",
    query.uninvoiced && "r.invoice_id IS NULL",
    query.overdue && "r.due_date < @today",
    query.dueFrom && "r.due_date >= @dueFrom",
    query.dueTo && "r.due_date <= @dueTo",
    (query.from || query.to) &&
      "r.created_at >= @createdFrom AND r.created_at < @createdBefore",
    query.bbox && buildBoundsCondition(query.bbox),
  ];
}

function getDateParams(db, orgId, query) {
  if (!query.overdue && !query.from && !query.to) return {};
  const { timeZone } = findOrganization(db, orgId);
  const today = getLocalDate(query.now, timeZone);
  if (!query.from && !query.to) return { today };

  const createdFrom = query.from ? getDayStart(query.from, timeZone) : "0000";
  const createdBefore = query.to ? getNextDayStart(query.to, timeZone) : "9999";
  const seqRange = getStatement(
    db,
    `SELECT coalesce(min(first_seq), 0) AS minSeq, coalesce(max(last_seq), 0) AS maxSeq FROM work_order_days
     WHERE org_id = ? AND utc_date BETWEEN substr(?, 1, 10) AND substr(?, 1, 10)`,
  ).get(orgId, createdFrom, createdBefore);
  return { today, createdFrom, createdBefore, ...seqRange };
}

function chooseSecondaryIndex(query) {
  if (query.assetId && (query.bbox || query.sort === "priority"))
    return "work_orders_by_asset";
  if (query.bbox)
    return isLimitedToUnfinished(query)
      ? "unfinished_orders_by_position"
      : "work_orders_by_position";
  if (query.dueFrom && query.dueTo) return "work_orders_by_due_date";
  return null;
}

function chooseAccessPath(query, match) {
  const isByPriority = query.sort === "priority";
  const textCondition =
    query.q && `+r.seq IN (${buildMatchSubquery("work_orders")})`;
  const sortKeys = isByPriority
    ? { priorityKey: "r.priority_key", seq: "r.seq" }
    : { seq: "r.seq" };

  const indexName = chooseSecondaryIndex(query);
  if (indexName)
    return {
      from: `work_orders r INDEXED BY ${indexName}`,
      sortKeys,
      conditions: [textCondition],
    };

  if (isByPriority && query.assigneeId) {
    return {
      from: "work_order_assignees a CROSS JOIN work_orders r ON r.seq = a.work_order_seq",
      sortKeys: { priorityKey: "a.priority_key", seq: "a.work_order_seq" },
      conditions: [
        "a.member_id = @assigneeId",
        isLimitedToUnfinished(query) && "a.priority_key < '1'",
        textCondition,
      ],
    };
  }
  if (isByPriority) {
    return {
      from: "work_orders r INDEXED BY work_orders_by_priority",
      sortKeys,
      conditions: [
        isLimitedToUnfinished(query) && "r.priority_key < '1'",
        textCondition,
      ],
    };
  }
  if (match) {
    return {
      from: "work_orders_search CROSS JOIN work_orders r ON r.seq = work_orders_search.rowid",
      sortKeys: { seq: "work_orders_search.rowid" },
      conditions: [buildMatchCondition("work_orders")],
    };
  }
  return {
    from: "work_orders r NOT INDEXED",
    sortKeys,
    conditions: ["r.seq BETWEEN @minSeq AND @maxSeq"],
  };
}

/** Returns `{ from, conditions, params, sortKeys, descending }`, with work_orders aliased as `r`. */
export function buildWorkOrderFilter(db, orgId, query) {
  const match = buildMatchExpression(query.q, getTagGroups(query));
  const accessPath = chooseAccessPath(query, match);
  return {
    ...accessPath,
    descending: query.sort !== "priority",
    conditions: [...accessPath.conditions, ...getConditions(query)],
    params: {
      ...query,
      ...query.bbox,
      ...getSeqRange(db, orgId),
      ...getDateParams(db, orgId, query),
      orgId,
      match,
      statusesJson: JSON.stringify(query.status),
    },
  };
}
