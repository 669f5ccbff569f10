/**
 * The SQL of a report's "shares": what each order contributes in the report's dates. A "work" share has
 * its costs, hours and quantity. A "response" share is its completion or its target date.
 */
import { FIELDS_BY_GROUPING } from "@townkeep/domain/reporting.js";

import { buildKeyLookup, getKeyColumn, ORG_SEQ } from "../costs/ledgerKeys.js";
import {
  ASSIGNEE_KEY,
  buildSumLines,
  JOIN_ASSIGNEES,
} from "../costs/subtotalSql.js";
import {
  buildOrderFieldFilter,
  listFilteredFields,
} from "../workOrders/orderFieldSql.js";

/** Whether the report reads the `monthly_sums` of the month `m`. The shares then omit what those include. */
export const IS_SUMMED_MONTH = `(@readsMonthlySums AND m.summed_revision = m.revision
  AND m.start_date >= @from AND m.end_date <= @to AND m.end_date < @today)`;

// An order that begins later than this begins in a month that has no day before the report's dates.
const PARTIAL_MONTH_END =
  "date(@from, '-1 day', 'start of month', '+1 month', '-1 day')";

/** The `scope` of the subtotals that a grouping reads, and the shares' column that identifies its rows. */
export function describeGrouping(groupBy) {
  const field = FIELDS_BY_GROUPING[groupBy];
  return field
    ? { scope: "order", groupColumn: getKeyColumn(field.name) }
    : { scope: groupBy, groupColumn: "scope_key" };
}

function buildFilter(query) {
  return [
    `m.org_seq = ${ORG_SEQ} AND m.end_date >= @from`,
    ...listFilteredFields(query).map(
      ({ name }) =>
        `s.${getKeyColumn(name)} = ${buildKeyLookup(name, `@${name}`)}`,
    ),
  ].join(" AND ");
}

function buildSubtotalSource(scope, query) {
  return `ledger_months m CROSS JOIN cost_subtotals s ON s.month_seq = m.seq AND s.scope = '${scope}'
    WHERE ${buildFilter(query)}`;
}

/**
 * Two statements that share no order: the stored subtotals of the orders whose lines all lie inside the
 * report's dates, and new subtotals of those that cross a boundary.
 */
export function buildWorkShares(query) {
  const { scope } = describeGrouping(query.groupBy);
  return [
    `SELECT s.* FROM ${buildSubtotalSource(scope, query)} AND m.start_date <= @to AND s.last_date <= @to
       AND s.first_date BETWEEN @from AND iif(${IS_SUMMED_MONTH}, ${PARTIAL_MONTH_END}, @to)`,
    `WITH boundary_orders AS MATERIALIZED (
       SELECT work_order_seq FROM ${buildSubtotalSource("order", query)}
         AND s.first_date <= iif(m.end_date > @to, @to, @from) AND s.last_date >= @from
         AND (s.first_date < @from OR s.last_date > @to)
     ) ${buildSumLines(scope, "work_order_seq IN boundary_orders AND date BETWEEN @from AND @to")}`,
  ];
}

export function buildResponseShares(query) {
  const isByAssignee = query.groupBy === "assignee";
  const buildSelect = (dateColumn, figures) => `
    SELECT s.*, ${isByAssignee ? ASSIGNEE_KEY : "substr(m.start_date, 1, 7)"} AS scope_key, ${figures}
    FROM ledger_months m CROSS JOIN ledger_orders s ON s.org_seq = m.org_seq
      AND s.${dateColumn} BETWEEN max(m.start_date, @from) AND min(m.end_date, @to)
    ${isByAssignee ? JOIN_ASSIGNEES : ""}
    WHERE ${buildFilter(query)} AND m.start_date <= @to AND NOT ${IS_SUMMED_MONTH}`;
  return [
    buildSelect(
      "completed_date",
      "s.response_seconds AS seconds, NULL AS on_time",
    ),
    // An unfinished order is late only once its target date is past.
    `${buildSelect("target_date", "NULL AS seconds, coalesce(s.completed_date <= s.target_date, 0) AS on_time")}
       AND (s.completed_date IS NOT NULL OR s.target_date < @today)`,
  ];
}

/** The parameters of the statements above, with which they select every share. */
export function buildShareParams(orgId, query) {
  const { from, to, today } = query;
  const { params } = buildOrderFieldFilter(query);
  return { ...params, orgId, from, to, today, readsMonthlySums: 0 };
}
