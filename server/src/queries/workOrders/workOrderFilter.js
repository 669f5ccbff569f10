/** Translates the work order filters to SQL, for lists and maps alike. */
import {
  getDayStart,
  getLocalDate,
  getNextDayStart,
} from "@townkeep/domain/calendar.js";
import { UNFINISHED_STATUSES } from "@townkeep/domain/lifecycle.js";
import castArray from "lodash/castArray.js";

import { decodeCursor } from "../../db/pagination.js";
import { buildMatchParams } from "../../db/searchIndex.js";
import { buildBoundsCondition } from "../../db/spatial.js";
import { getStatement } from "../../db/statements.js";
import { buildOrderFieldFilter, listFilteredFields } from "./orderFieldSql.js";
import { findOrganization } from "../accounts/organizations.js";
import {
  buildPartitionTag,
  FINISHED_PARTITION,
  isFinishedPartition,
  UNFINISHED_PARTITION,
} from "./orderPartitions.js";
import { chooseAccessPath, isNewestFirst } from "./workOrderAccessPaths.js";

/** Selects the rows of work_order_days within a filter's creation dates. */
export const CREATION_DAYS =
  "org_id = @orgId AND utc_date BETWEEN substr(@createdFrom, 1, 10) AND substr(@createdBefore, 1, 10)";

const ALL_CREATION_TIMES = { createdFrom: "0000", createdBefore: "9999" };

function impliesUnfinished(query) {
  return (
    query.overdue ||
    listFilteredFields(query).some((field) => field.impliesUnfinished)
  );
}

function describeStatuses(query) {
  const isUnfinishedStatus = (status) => UNFINISHED_STATUSES.includes(status);
  return {
    isUnfinishedOnly:
      impliesUnfinished(query) || query.status?.every(isUnfinishedStatus),
    isFinishedOnly: query.status && !query.status.some(isUnfinishedStatus),
  };
}

/** Whether the `status` filter passes nearly all of `partition`, so that its tags would only slow the search. */
export function passesMostOrders({ status }, partition) {
  const commonStatuses = isFinishedPartition(partition)
    ? ["completed"]
    : UNFINISHED_STATUSES;
  return !status || commonStatuses.every((common) => status.includes(common));
}

function listFieldTags(query) {
  const tags = listFilteredFields(query).map(({ name }) => [
    name,
    castArray(query[name]),
  ]);
  if (query.coAssigneeId) tags.push(["assigneeId", [query.coAssigneeId]]);
  return tags;
}

/** buildMatchParams for at least the orders of `query` in `partition`. */
export function buildPartitionMatch(db, orgId, query, partition) {
  const status = passesMostOrders(query, partition) ? null : query.status;
  const tags = listFieldTags({ ...query, status });
  const hasOtherTerms = query.q || tags.length > 0;
  // Nearly every order is finished, so that tag too would only slow a search for other terms.
  if (partition !== FINISHED_PARTITION || !hasOtherTerms)
    tags.push(buildPartitionTag(partition));
  return buildMatchParams(db, orgId, query.q, tags);
}

function buildListMatch(db, orgId, query) {
  return query.isUnfinishedOnly && passesMostOrders(query, UNFINISHED_PARTITION)
    ? buildPartitionMatch(db, orgId, query, UNFINISHED_PARTITION)
    : buildMatchParams(db, orgId, query.q, listFieldTags(query));
}

function getConditions(query) {
  return [
    "r.org_id = @orgId",
    query.isUnfinishedOnly && "r.finished_at IS NULL",
    query.coAssigneeId && "instr(r.assignee_ids_json, @coAssigneeId)",
    query.excludedNumber && "r.number <> @excludedNumber",
    query.overdue && "r.due_date < @today",
    query.dueFrom && "r.due_date >= @dueFrom",
    query.dueTo && "r.due_date <= @dueTo",
    (query.from || query.to) &&
      "r.created_at >= @createdFrom AND r.created_at < @createdBefore",
    query.bbox && buildBoundsCondition(query.bbox),
  ];
}

function getDateParams(db, orgId, query) {
  const params = { ...ALL_CREATION_TIMES };
  if (!query.overdue && !query.from && !query.to) return params;
  const { timeZone } = findOrganization(db, orgId);
  params.today = getLocalDate(query.now, timeZone);
  if (!query.from && !query.to) return params;

  if (query.from) params.createdFrom = getDayStart(query.from, timeZone);
  if (query.to) params.createdBefore = getNextDayStart(query.to, timeZone);
  const seqRange = getStatement(
    db,
    `SELECT coalesce(min(first_seq), 0) AS minSeq, coalesce(max(last_seq), 0) AS maxSeq
     FROM work_order_days WHERE ${CREATION_DAYS}`,
  ).get({ ...params, orgId });
  return { ...params, ...seqRange };
}

function getParams(db, orgId, query) {
  const params = {
    dueFrom: null,
    dueTo: null,
    ...query,
    ...query.bbox,
    ...buildListMatch(db, orgId, query),
    ...getDateParams(db, orgId, query),
    orgId,
  };
  // SQLite seeks to only one upper bound, so this one has to be as tight as the cursor's.
  if (query.cursor && isNewestFirst(query)) {
    const [cursorSeq] = decodeCursor(query.cursor, 1);
    params.maxSeq = Math.min(params.maxSeq, Number(cursorSeq));
  }
  // selectMatchesAlongIndex narrows minSeq and maxSeq, which must not narrow the scanned index.
  return { ...params, minEntrySeq: params.minSeq, maxEntrySeq: params.maxSeq };
}

/**
 * Returns `{ query, conditions, params }`, with work_orders aliased as `r`. The `conditions` apply
 * every filter but the search text.
 */
export function describeFilter(db, orgId, filters) {
  const query = { ...filters, ...describeStatuses(filters) };
  const fieldFilter = buildOrderFieldFilter(query);
  return {
    query,
    conditions: [...getConditions(query), ...fieldFilter.conditions],
    params: { ...getParams(db, orgId, query), ...fieldFilter.params },
  };
}

/** A query of selectRowsAfter for the `seq` of the orders of a filter, and their `sortKey` unless the newest are first. */
export function buildKeyQuery({ query, conditions, params }, path) {
  const sortKeys = isNewestFirst(query)
    ? { seq: path.seqColumn }
    : { sortKey: path.keyColumns[query.sort], seq: path.seqColumn };
  const columns = Object.entries(sortKeys).map(
    ([field, expression]) => `${expression} AS ${field}`,
  );
  return {
    select: `SELECT ${columns.join(", ")} FROM ${path.from}`,
    conditions: [...path.conditions, ...conditions],
    params,
    sortKeys,
    descending: isNewestFirst(query),
  };
}

/** `{ from, conditions, params }` for all the orders of `filters` in any order, with work_orders aliased as `r`. */
export function buildWorkOrderFilter(db, orgId, filters) {
  const filter = describeFilter(db, orgId, filters);
  const path = chooseAccessPath(db, filter);
  return {
    from: path.from,
    conditions: [...path.conditions, ...filter.conditions],
    params: filter.params,
  };
}
