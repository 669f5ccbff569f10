import { splitIntoMonths } from "@townkeep/domain/reporting.js";

import { selectPage } from "../db/pagination.js";
import { getStatement } from "../db/statements.js";
import { buildPeriod } from "./reportPeriods.js";
import {
  buildFigureColumns,
  ROUNDED_TOTAL_HUNDREDTHS,
  ROWS_BY_GROUPING,
  SHARES_BY_GROUPING,
} from "./reportSql.js";

function listRanges({ groupBy, from, to }) {
  return groupBy === "month" ? splitIntoMonths({ from, to }) : [{ from, to }];
}

/**
 * The rows that count at least one order, costliest first, in cents and hundredths of an hour.
 * Each also has `totalCount`, the number of distinct orders in the whole report.
 */
export function listReportRows(db, { id: orgId, timeZone }, query) {
  const periods = listRanges(query).map((range) => ({
    month: range.month,
    ...buildPeriod(range, timeZone),
  }));
  const figureColumns = buildFigureColumns({
    totalHundredths: ROUNDED_TOTAL_HUNDREDTHS,
    tieBreaker: "key",
  });
  return getStatement(
    db,
    `SELECT key, name, count, total_count AS totalCount, ${figureColumns}
     FROM (${ROWS_BY_GROUPING[query.groupBy]}) ORDER BY costCents DESC, count DESC, name, key`,
  ).all({
    orgId,
    startMs: periods[0].startMs,
    endMs: periods.at(-1).endMs,
    periodsJson: JSON.stringify(periods),
  });
}

/** A page of the orders behind `row`, which is from listReportRows. Costliest first. */
export function listReportRowOrders(db, { id: orgId, timeZone }, query, row) {
  const range =
    listRanges(query).find(({ month }) => month === row.key) ?? query;
  const figureColumns = buildFigureColumns({
    totalHundredths: "@rowHundredths",
    tieBreaker: "seq",
  });
  return selectPage(
    db,
    {
      select: `
        SELECT s.*, w.id, w.number, w.title, w.category, w.status, w.cost_total_cents / 100.0 AS costTotal
        FROM (SELECT seq, ${figureColumns} FROM (${SHARES_BY_GROUPING[query.groupBy]}) WHERE key = @key) s
        CROSS JOIN work_orders w ON w.seq = s.seq`,
      conditions: ["w.org_id = @orgId"],
      params: {
        ...buildPeriod(range, timeZone),
        orgId,
        key: row.key,
        rowHundredths: row.hourHundredths,
      },
      sortKeys: { costCents: "s.costCents", number: "w.number" },
      descending: true,
    },
    query,
  );
}
