/** Sums a report's shares, for each of its rows and for its total. */
import { getStatement } from "../../db/statements.js";
import { CENTS_COLUMNS } from "../costs/costLineSql.js";
import { buildSelectMonthlySums, hasMonthlySums } from "./monthlySums.js";
import {
  buildGroupValues,
  getAggregates,
  listShareKinds,
  SUMS_JSON,
} from "./reportAggregates.js";
import {
  buildResponseShares,
  buildShareParams,
  buildWorkShares,
  describeGrouping,
} from "./reportShares.js";

const SHARE_BUILDERS = { work: buildWorkShares, response: buildResponseShares };

/** By kind of share, the groupings in which several rows can count one order. */
const OVERLAPPING_GROUPINGS = {
  work: ["month", "assignee"],
  response: ["assignee"],
};

const ZERO_CENTS = Object.fromEntries(
  CENTS_COLUMNS.map((column) => [column, 0]),
);

/** The sums of no shares. */
export function createSums(groupKey) {
  return {
    groupKey,
    count: 0,
    laborMs: 0,
    quantity: 0,
    quantityCount: 0,
    quantityCents: 0,
    quantityTypeKeys: [],
    dueCount: 0,
    onTimeCount: 0,
    responseSeconds: [],
    ...ZERO_CENTS,
  };
}

/** Both are lists of buildGroupValues, whose first item is the group's key. */
function addValues(target, values, fieldNames) {
  for (let index = 1; index <= fieldNames.length; index += 1) {
    const value = values[index];
    if (Array.isArray(value))
      for (const item of value) target[index].push(item);
    else target[index] += value;
  }
}

function assignValues(sums, values, fieldNames) {
  fieldNames.forEach((name, index) => {
    sums[name] = values[index + 1];
  });
}

function selectSumsTexts(db, orgId, query, shareKind) {
  const { groupColumn } = describeGrouping(query.groupBy);
  const groupValues = buildGroupValues(groupColumn, shareKind, query);
  const statements = SHARE_BUILDERS[shareKind](query).map(
    (shares) =>
      `SELECT ${SUMS_JSON} FROM (SELECT ${groupValues} AS group_values FROM (${shares}) GROUP BY ${groupColumn})`,
  );
  const params = {
    ...buildShareParams(orgId, query),
    readsMonthlySums: Number(hasMonthlySums(query)),
  };
  return [buildSelectMonthlySums(shareKind, query), ...statements].flatMap(
    (sql) => getStatement(db, sql).pluck().all(params),
  );
}

/** `{ fieldNames, groupValues }`: one list of buildGroupValues for each group, and the names of its aggregates. */
function sumShares(db, orgId, query, shareKind) {
  const fieldNames = Object.keys(getAggregates(shareKind, query));
  const valuesByKey = new Map();
  for (const text of selectSumsTexts(db, orgId, query, shareKind)) {
    for (const values of JSON.parse(text)) {
      const target = valuesByKey.get(values[0]);
      if (target) addValues(target, values, fieldNames);
      else valuesByKey.set(values[0], values);
    }
  }
  return { fieldNames, groupValues: [...valuesByKey.values()] };
}

function assignTotal(total, { fieldNames, groupValues }) {
  const totalValues = [null, ...fieldNames.map((name) => total[name])];
  for (const values of groupValues) addValues(totalValues, values, fieldNames);
  assignValues(total, totalValues, fieldNames);
}

function assignGroups(groupsByKey, { fieldNames, groupValues }) {
  for (const values of groupValues) {
    const groupKey = values[0];
    if (!groupsByKey.has(groupKey))
      groupsByKey.set(groupKey, createSums(groupKey));
    assignValues(groupsByKey.get(groupKey), values, fieldNames);
  }
}

/**
 * `{ groups, total }` with the sums that the measures of `query` need. A group has its `groupKey`, and
 * can have a `count` of 0. The total counts each order once.
 */
export function sumGroups(db, orgId, query) {
  const groupsByKey = new Map();
  const total = createSums();
  for (const shareKind of listShareKinds(query)) {
    const sums = sumShares(db, orgId, query, shareKind);
    assignGroups(groupsByKey, sums);
    assignTotal(
      total,
      OVERLAPPING_GROUPINGS[shareKind].includes(query.groupBy)
        ? sumShares(db, orgId, { ...query, groupBy: "status" }, shareKind)
        : sums,
    );
  }
  return { groups: [...groupsByKey.values()], total };
}
