/** How promptly orders were completed. These figures follow the orders' dates, not the ledger's. */
import {
  calculateMedian,
  calculatePercent,
  splitIntoMonths,
} from "@townkeep/domain/reporting.js";
import { DAY_MS } from "@townkeep/domain/timeSpans.js";

import { getStatement } from "../../db/statements.js";
import { buildFieldKey, buildReportFilter } from "./reportGroups.js";

const DAY_HUNDREDTH_SECONDS = DAY_MS / 1000 / 100;
const KEY_SEPARATOR = ";";

// An imported order can end before it begins.
const ENDS_AFTER_REPORT = "r.finished_at >= r.reported_at";

// The value is 1 for an order on time. One finished before the UTC day is so in every time zone.
const DUE_ORDERS = {
  index: "work_orders_by_target_date",
  condition: `r.target_date BETWEEN @from AND @to AND r.status <> 'cancelled'
    AND iif(r.status = 'completed', ${ENDS_AFTER_REPORT}, r.target_date < @today)`,
  value: `CASE WHEN r.finished_at IS NULL THEN 0 WHEN r.finished_at < r.target_date THEN 1
               ELSE r.finished_at < next_day_start(r.target_date, @timeZone) END`,
};

// The value is the seconds from first report to completion.
const COMPLETED_ORDERS = {
  index: "completed_orders_by_time",
  condition: `r.status = 'completed' AND r.finished_at >= @start AND r.finished_at < @end AND ${ENDS_AFTER_REPORT}`,
  value: "unixepoch(r.finished_at) - unixepoch(r.reported_at)",
};

/** The parallel arrays `{ keys, values }`, which are tallied faster than SQLite sorts them by key. */
function selectOrderValues(db, orders, keySql, { conditions, params }) {
  const sql = `
    SELECT group_concat(${keySql}, '${KEY_SEPARATOR}') AS keyList, json_group_array(${orders.value}) AS valuesJson
    FROM work_orders r INDEXED BY ${orders.index}
    WHERE ${["r.org_id = @orgId", ...conditions, orders.condition].join(" AND ")}`;
  const { keyList, valuesJson } = getStatement(db, sql).get(params);
  return {
    keys: keyList?.split(KEY_SEPARATOR) ?? [],
    values: JSON.parse(valuesJson),
  };
}

function createTally() {
  return { dueCount: 0, onTimeCount: 0, durations: [] };
}

function getOrCreateTally(tallies, key) {
  let tally = tallies.get(key);
  if (!tally) {
    tally = createTally();
    tallies.set(key, tally);
  }
  return tally;
}

function addTally(target, { dueCount, onTimeCount, durations }) {
  target.dueCount += dueCount;
  target.onTimeCount += onTimeCount;
  for (const seconds of durations) target.durations.push(seconds);
}

/** Maps each value of `keySql` to the tally of its orders. */
function tallyOrders(db, organization, query, keySql) {
  const { conditions, params } = buildReportFilter(organization, query);
  const filter = {
    conditions,
    params: {
      ...query,
      ...params,
      timeZone: organization.timeZone,
      start: new Date(params.startMs).toISOString(),
      end: new Date(params.endMs).toISOString(),
    },
  };
  const tallies = new Map();

  const due = selectOrderValues(db, DUE_ORDERS, keySql, filter);
  due.keys.forEach((key, index) => {
    const tally = getOrCreateTally(tallies, key);
    tally.dueCount += 1;
    tally.onTimeCount += due.values[index];
  });

  const completed = selectOrderValues(db, COMPLETED_ORDERS, keySql, filter);
  completed.keys.forEach((key, index) => {
    getOrCreateTally(tallies, key).durations.push(completed.values[index]);
  });
  return tallies;
}

/** `[key, tally]` entries that count no order twice. By assignee, a key is a JSON list of assignees. */
function tallyGroups(db, organization, query) {
  const { groupBy } = query;
  if (groupBy === "month") {
    return splitIntoMonths(query).flatMap((month) => [
      ...tallyOrders(db, organization, { ...query, ...month }, "@month"),
    ]);
  }
  const keySql =
    groupBy === "assignee" ? "r.assignee_ids_json" : buildFieldKey(groupBy);
  return tallyOrders(db, organization, query, keySql);
}

function regroupByAssignee(groupTallies) {
  const tallies = new Map();
  for (const [assigneeIdsJson, tally] of groupTallies) {
    const assigneeIds = JSON.parse(assigneeIdsJson);
    for (const key of assigneeIds.length > 0 ? assigneeIds : ["unassigned"])
      addTally(getOrCreateTally(tallies, key), tally);
  }
  return tallies;
}

function summarizeResponse({ dueCount, onTimeCount, durations }) {
  const medianSeconds = calculateMedian(durations);
  return {
    onTimePct: calculatePercent(onTimeCount, dueCount),
    onTimeCount,
    dueCount,
    medianDays:
      medianSeconds === null
        ? null
        : Math.round(medianSeconds / DAY_HUNDREDTH_SECONDS) / 100,
  };
}

/** `{ total, byKey }`. An unfinished order is late once `query.today` is past its target date. */
export function getReportResponse(db, organization, query) {
  const groupTallies = tallyGroups(db, organization, query);
  const totalTally = createTally();
  for (const [, tally] of groupTallies) addTally(totalTally, tally);

  // An order counts for each of its assignees, but once in the total.
  const rowTallies =
    query.groupBy === "assignee"
      ? regroupByAssignee(groupTallies)
      : groupTallies;
  const byKey = new Map();
  for (const [key, tally] of rowTallies)
    byKey.set(key, summarizeResponse(tally));
  return { total: summarizeResponse(totalTally), byKey };
}
