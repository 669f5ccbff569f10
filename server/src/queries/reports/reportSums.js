/** Sums a report's shares, for each of its rows and for its total. */
import { hasReportMeasure } from "@townkeep/domain/reporting.js";

import { getStatement } from "../../db/statements.js";
import { CENTS_COLUMNS, COST_CENTS } from "../costs/costLineSql.js";
import {
  buildOrderCount,
  buildShareParams,
  buildShareParts,
  describeGrouping,
} from "./reportShares.js";

const HAS_QUANTITY = "FILTER (WHERE quantity IS NOT NULL)";

/** Aggregates by field name. Each is a number or a list, so that two groups' sums can be added. */
const COUNT_AGGREGATES = { count: "sum(counts_order)" };
const COST_AGGREGATES = {
  laborMs: "sum(labor_ms)",
  ...Object.fromEntries(
    CENTS_COLUMNS.map((column) => [column, `sum(${column})`]),
  ),
};
const QUANTITY_AGGREGATES = {
  quantity: "sum(quantity)",
  quantityTypeKeys: `json_group_array(work_type_key) ${HAS_QUANTITY}`,
};
const UNIT_COST_AGGREGATES = {
  quantityCount: "count(quantity)",
  quantityCents: `sum(${COST_CENTS}) ${HAS_QUANTITY}`,
};
const RESPONSE_AGGREGATES = {
  dueCount: "count(on_time)",
  onTimeCount: "coalesce(sum(on_time), 0)",
  responseSeconds:
    "json_group_array(response_seconds) FILTER (WHERE response_seconds IS NOT NULL)",
};

/** The sums of no shares. */
export function createSums() {
  return {
    count: 0,
    laborMs: 0,
    ...Object.fromEntries(CENTS_COLUMNS.map((column) => [column, 0])),
    quantity: 0,
    quantityCount: 0,
    quantityCents: 0,
    quantityTypeKeys: [],
    dueCount: 0,
    onTimeCount: 0,
    responseSeconds: [],
  };
}

function addSums(target, sums, fieldNames) {
  for (const name of fieldNames) {
    const value = sums[name];
    if (Array.isArray(value)) for (const item of value) target[name].push(item);
    else target[name] += value;
  }
}

function getAggregates(query) {
  const hasQuantity = hasReportMeasure(query, "quantity");
  return {
    ...COUNT_AGGREGATES,
    ...COST_AGGREGATES,
    ...(hasQuantity && QUANTITY_AGGREGATES),
    // One person enters the whole crew's quantity, so their own cost per unit has no meaning.
    ...(hasQuantity && query.groupBy !== "assignee" && UNIT_COST_AGGREGATES),
    ...(hasReportMeasure(query, "response") && RESPONSE_AGGREGATES),
  };
}

/** One object of `aggregates` for each value of the grouping's column, which is its `groupKey`. */
function selectSums(db, orgId, query, { grouping, aggregates }) {
  const { groupColumn } = grouping;
  const fields = Object.entries({ groupKey: groupColumn, ...aggregates });
  // There can be thousands of groups, and one JSON text is parsed faster than that many rows are fetched.
  const sumsJson = `json_object(${fields.map(([name, sql]) => `'${name}', ${sql}`).join(", ")})`;
  const parts = buildShareParts(grouping, query).map(
    (shares) =>
      `SELECT ${sumsJson} AS sums FROM (${shares}) GROUP BY ${groupColumn}`,
  );
  const sql = `SELECT concat('[', group_concat(sums), ']') FROM (${parts.join(" UNION ALL ")})`;
  const partialSums = JSON.parse(
    getStatement(db, sql).pluck().get(buildShareParams(orgId, query)),
  );

  const fieldNames = Object.keys(aggregates);
  const sumsByKey = new Map();
  for (const sums of partialSums) {
    if (sumsByKey.has(sums.groupKey))
      addSums(sumsByKey.get(sums.groupKey), sums, fieldNames);
    else sumsByKey.set(sums.groupKey, sums);
  }
  return [...sumsByKey.values()];
}

/** The sums that the measures of `query` need, for each `groupKey`. A group can have a `count` of 0. */
export function listGroupSums(db, orgId, query) {
  return selectSums(db, orgId, query, {
    grouping: describeGrouping(query.groupBy),
    aggregates: getAggregates(query),
  });
}

/** The plain sum of `groups`, which are from listGroupSums. */
export function addGroupSums(query, groups) {
  const fieldNames = Object.keys(getAggregates(query));
  const total = createSums();
  for (const group of groups) addSums(total, group, fieldNames);
  return total;
}

/** The sums of a total in which an order counts once, although it has several rows by month or assignee. */
export function selectDistinctSums(db, orgId, query, { hasQuantity }) {
  const repeatsResponse =
    query.groupBy === "assignee" && hasReportMeasure(query, "response");
  if (!hasQuantity && !repeatsResponse) {
    const statement = getStatement(db, buildOrderCount(query)).pluck();
    return { count: statement.get(buildShareParams(orgId, query)) };
  }
  const aggregates = {
    ...COUNT_AGGREGATES,
    ...(hasQuantity && UNIT_COST_AGGREGATES),
    ...(repeatsResponse && RESPONSE_AGGREGATES),
  };
  const grouping = { scope: "order", groupColumn: "scope_key" };
  return selectSums(db, orgId, query, { grouping, aggregates })[0];
}
