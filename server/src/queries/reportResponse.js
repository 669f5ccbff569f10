/** How promptly orders were completed. These figures follow the orders' dates, not the ledger's. */
import {
  calculateMedian,
  calculatePercent,
  splitIntoMonths,
} from "@townkeep/domain/reporting.js";
import { DAY_MS } from "@townkeep/domain/timeSpans.js";
import round from "lodash/round.js";
import sumBy from "lodash/sumBy.js";

import { selectRows } from "../db/statements.js";
import {
  buildFieldKey,
  buildReportFilter,
  summarizeByKey,
} from "./reportGroups.js";

const DAY_SECONDS = DAY_MS / 1000;

// An imported order can end before it begins.
const ENDS_AFTER_REPORT = "r.finished_at >= r.reported_at";

const BY_ASSIGNEE = {
  join: "LEFT JOIN json_each(r.assignee_ids_json) assignee",
  key: "coalesce(assignee.value, 'unassigned')",
};

/** Up to two rows per key: one for the orders that were due, and one for those completed. */
function selectTallies(db, organization, query, { key, join = "" }) {
  const { conditions, params } = buildReportFilter(organization, query);
  const filter = ["r.org_id = @orgId", ...conditions].join(" AND ");
  const sql = `
    WITH target_days AS MATERIALIZED (
      SELECT target_date, next_day_start(target_date, @timeZone) AS end_at
      FROM work_orders INDEXED BY work_orders_by_target_date
      WHERE org_id = @orgId AND target_date BETWEEN @from AND @to GROUP BY target_date
    )
    SELECT ${key} AS key, count(*) AS dueCount, count(*) FILTER (WHERE r.finished_at < d.end_at) AS onTimeCount,
           '[]' AS secondsJson
    FROM target_days d CROSS JOIN work_orders r INDEXED BY work_orders_by_target_date ${join}
    WHERE ${filter} AND r.target_date = d.target_date AND r.status <> 'cancelled'
      AND iif(r.status = 'completed', ${ENDS_AFTER_REPORT}, r.target_date < @today)
    GROUP BY 1
    UNION ALL
    SELECT ${key}, 0, 0, json_group_array(unixepoch(r.finished_at) - unixepoch(r.reported_at))
    FROM work_orders r INDEXED BY completed_orders_by_time ${join}
    WHERE ${filter} AND r.status = 'completed' AND r.finished_at >= @start AND r.finished_at < @end
      AND ${ENDS_AFTER_REPORT}
    GROUP BY 1`;
  return selectRows(db, sql, {
    ...query,
    ...params,
    timeZone: organization.timeZone,
    start: new Date(params.startMs).toISOString(),
    end: new Date(params.endMs).toISOString(),
  });
}

function selectRowTallies(db, organization, query) {
  const { groupBy } = query;
  if (groupBy === "month") {
    return splitIntoMonths(query).flatMap((month) =>
      selectTallies(
        db,
        organization,
        { ...query, ...month },
        { key: "@month" },
      ),
    );
  }
  const grouping =
    groupBy === "assignee" ? BY_ASSIGNEE : { key: buildFieldKey(groupBy) };
  return selectTallies(db, organization, query, grouping);
}

function summarizeResponse(tallies) {
  const dueCount = sumBy(tallies, "dueCount");
  const onTimeCount = sumBy(tallies, "onTimeCount");
  const medianSeconds = calculateMedian(
    tallies.flatMap(({ secondsJson }) => JSON.parse(secondsJson)),
  );
  return {
    onTimePct: calculatePercent(onTimeCount, dueCount),
    onTimeCount,
    dueCount,
    medianDays:
      medianSeconds === null ? null : round(medianSeconds / DAY_SECONDS, 2),
  };
}

/** `{ total, byKey }`. An unfinished order is late once `query.today` is past its target date. */
export function getReportResponse(db, organization, query) {
  const rowTallies = selectRowTallies(db, organization, query);
  // An order counts for each of its assignees, but once in the total.
  const totalTallies =
    query.groupBy === "assignee"
      ? selectTallies(db, organization, query, { key: "NULL" })
      : rowTallies;
  return {
    total: summarizeResponse(totalTallies),
    byKey: summarizeByKey(rowTallies, summarizeResponse),
  };
}
