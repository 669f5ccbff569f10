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
import { chooseAccessPath, isNewestFirst } from "./workOrderAccessPaths.js";

// The first character of priority_key for a completed or cancelled order.
const FINISHED_KEY_PREFIX = "1";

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

function getTags(query) {
  const status =
    query.status ?? (impliesUnfinished(query) && UNFINISHED_STATUSES);
  const filters = { ...query, status };
  const tags = listFilteredFields(filters).map(({ name }) => [
    name,
    castArray(filters[name]),
  ]);
  if (query.coAssigneeId) tags.push(["assigneeId", [query.coAssigneeId]]);
  return tags;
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

function getParams(db, orgId, query) {
  const params = {
    ...query,
    ...query.bbox,
    ...buildMatchParams(db, orgId, query.q, getTags(query)),
    ...getDateParams(db, orgId, query),
    orgId,
  };
  // SQLite seeks to only one upper bound, so this one has to be as tight as the cursor's.
  if (query.cursor && isNewestFirst(query)) {
    const [cursorSeq] = decodeCursor(query.cursor, 1);
    params.maxSeq = Math.min(params.maxSeq, Number(cursorSeq));
  }
  return params;
}

// A finished order's key starts with 1, so these bounds skip one part of the index.
function getStatusBounds(query, { statusKeyColumn }) {
  return [
    query.isUnfinishedOnly && `${statusKeyColumn} < '${FINISHED_KEY_PREFIX}'`,
    query.isFinishedOnly && `${statusKeyColumn} > '${FINISHED_KEY_PREFIX}'`,
  ];
}

function getSortKeys({ sort }, { priorityColumn, seqColumn: seq }) {
  if (sort === "priority") return { priorityKey: priorityColumn, seq };
  if (sort === "dueDate") return { dueDateKey: "r.due_date_key", seq };
  return { seq };
}

/** Returns `{ from, conditions, params, sortKeys, descending }`, with work_orders aliased as `r`. */
export function buildWorkOrderFilter(db, orgId, filters) {
  const query = { ...filters, ...describeStatuses(filters) };
  const params = getParams(db, orgId, query);
  const path = chooseAccessPath(db, query, params);
  const fieldFilter = buildOrderFieldFilter(query);
  return {
    from: path.from,
    conditions: [
      path.condition,
      ...(path.statusKeyColumn ? getStatusBounds(query, path) : []),
      ...getConditions(query),
      ...fieldFilter.conditions,
    ],
    params: { ...params, ...fieldFilter.params },
    sortKeys: getSortKeys(query, path),
    descending: isNewestFirst(query),
  };
}
