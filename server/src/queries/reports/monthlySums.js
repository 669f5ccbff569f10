/** A past month's part of each report with at most one filter, summed in advance. */
import { addDays } from "@townkeep/domain/calendar.js";
import {
  GROUPING_LABELS,
  REPORT_FILTER_NAMES,
} from "@townkeep/domain/reporting.js";
import noop from "lodash/noop.js";

import { getStatement, insertRows } from "../../db/statements.js";
import { buildKeyLookup, getKeyColumn, ORG_SEQ } from "../costs/ledgerKeys.js";
import { listFilteredFields } from "../workOrders/orderFieldSql.js";
import {
  buildGroupValues,
  listShareKinds,
  SUMS_JSON,
} from "./reportAggregates.js";
import {
  buildResponseShares,
  buildShareParams,
  describeGrouping,
  IS_SUMMED_MONTH,
} from "./reportShares.js";

const NO_FILTER = "";
export const SUMMED_FILTER_NAMES = [NO_FILTER, ...REPORT_FILTER_NAMES];

/** By kind, the SQL of the shares of the month `@monthSeq`, each with the `start_date` of the month in which it begins. */
const MONTH_SHARE_BUILDERS = {
  work: ({ groupBy }) => `
    SELECT *, substr(first_date, 1, 7) || '-01' AS start_date FROM cost_subtotals
    WHERE month_seq = @monthSeq AND scope = '${describeGrouping(groupBy).scope}'`,
  response: (query) =>
    `SELECT *, @from AS start_date FROM (${buildResponseShares(query).join(" UNION ALL ")})`,
};

/** Unscoped: the job serves every organization. The latest past month whose sums are due at `now`. */
export function findUnsummedMonth(db, now) {
  return getStatement(
    db,
    `SELECT m.seq AS monthSeq, o.id AS orgId, m.revision, m.start_date AS "from", m.end_date AS "to"
     FROM ledger_months m JOIN organizations o ON o.seq = m.org_seq
     WHERE m.summed_revision <> m.revision AND m.end_date < date(@now) AND m.next_sum_at <= @now
     ORDER BY m.end_date DESC LIMIT 1`,
  ).get({ now });
}

function sumMonthShares(db, { shareKind, filterName }, query, params) {
  const { groupColumn } = describeGrouping(query.groupBy);
  const filterKey = filterName ? getKeyColumn(filterName) : "0";
  return getStatement(
    db,
    `SELECT @monthSeq AS monthSeq, '${shareKind}' AS shareKind, '${query.groupBy}' AS groupBy, '${filterName}' AS filterName,
            filterKey, startDate, ${SUMS_JSON} AS sumsJson
     FROM (
       SELECT ${filterKey} AS filterKey, start_date AS startDate, ${buildGroupValues(groupColumn, shareKind, query)} AS group_values
       FROM (${MONTH_SHARE_BUILDERS[shareKind](query)}) ${filterName && "WHERE filterKey <> 0"}
       GROUP BY 1, 2, ${groupColumn}
     ) GROUP BY filterKey, startDate`,
  ).all(params);
}

/** The `sums` for saveMonthlySums. `month` is from findUnsummedMonth, and `filterName` one of SUMMED_FILTER_NAMES. */
export function calculateMonthlySums(
  db,
  month,
  filterName,
  throwIfCancelled = noop,
) {
  const { monthSeq, orgId, from, to } = month;
  const params = {
    ...buildShareParams(orgId, { from, to, today: addDays(to, 1) }),
    monthSeq,
  };
  const rows = Object.keys(GROUPING_LABELS).flatMap((groupBy) => {
    throwIfCancelled();
    const query = { groupBy, hasDefaultMeasures: true };
    return listShareKinds(query).flatMap((shareKind) =>
      sumMonthShares(db, { shareKind, filterName }, query, params),
    );
  });
  return { monthSeq, filterName, rows };
}

export function saveMonthlySums(db, { monthSeq, filterName, rows }) {
  getStatement(
    db,
    "DELETE FROM monthly_sums WHERE month_seq = ? AND filter_name = ?",
  ).run(monthSeq, filterName);
  insertRows(db, "monthly_sums", rows);
}

/** Call it once every filter's sums are saved. Reports ignore them if the month has had a new `revision` meanwhile. */
export function markMonthSummed(db, { monthSeq, revision }, nextSumAt) {
  getStatement(
    db,
    "UPDATE ledger_months SET summed_revision = ?, next_sum_at = ? WHERE seq = ?",
  ).run(revision, nextSumAt, monthSeq);
}

export function hasMonthlySums(query) {
  return listFilteredFields(query).length <= 1;
}

/** Selects the SUMS_JSON texts that stand for the shares that the report `query` omits. */
export function buildSelectMonthlySums(shareKind, query) {
  const filterName = listFilteredFields(query)[0]?.name ?? NO_FILTER;
  return `
    SELECT s.sums_json FROM ledger_months m CROSS JOIN monthly_sums s ON s.month_seq = m.seq
    WHERE m.org_seq = ${ORG_SEQ} AND ${IS_SUMMED_MONTH} AND s.start_date >= @from
      AND s.share_kind = '${shareKind}' AND s.group_by = '${query.groupBy}' AND s.filter_name = '${filterName}'
      AND s.filter_key = ${filterName ? buildKeyLookup(filterName, `@${filterName}`) : 0}`;
}
